// The one drawing of the app icon. `npm run assets` renders the platform icons from it.

const PAGE = 'x="322" y="236" width="380" height="500" rx="64"';
const PAGE_GAP = 'stroke="#000" stroke-width="40"';

/** Three fanned pages, the front one with a check mark cut out. White, in a 1024 × 1024 box. */
export const ICON_GLYPH = `
  <mask id="pages" maskUnits="userSpaceOnUse" x="0" y="0" width="1024" height="1024">
    <rect ${PAGE} transform="rotate(-20 512 900)" fill="#777"/>
    <rect ${PAGE} transform="rotate(10 512 900)" ${PAGE_GAP} fill="#fff"/>
  </mask>
  <rect width="1024" height="1024" fill="#fff" mask="url(#pages)"/>`;

export const APP_ICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><rect width="1024" height="1024" rx="256" fill="#405DF0"/>${ICON_GLYPH}</svg>`;
