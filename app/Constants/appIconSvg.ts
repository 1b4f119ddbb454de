// The only drawing of the app icon. `npm run assets` renders each platform's icon files from it.

export const ICON_CANVAS_SIZE = 1024;

const CANVAS = `width="${ICON_CANVAS_SIZE}" height="${ICON_CANVAS_SIZE}"`;
const PAGE_PATH =
  'M-128-260H52q28 0 48 20l80 80q20 20 20 48V188a72 72 0 0 1-72 72H-128a72 72 0 0 1-72-72V-188a72 72 0 0 1 72-72Z';
const FOLD_PATH = 'M72-257q16 5 28 17l80 80q12 12 17 28H116a44 44 0 0 1-44-44Z';
const CHECK_PATH = 'M-96 56l70 64L94-26';

interface PageColors {
  page: string;
  fold: string;
  check: string;
}

/** Three pages fanned around one pivot, with a check mark on the front page. */
function drawPages({ page, fold, check }: PageColors): string {
  return `
    <g transform="translate(568 494) scale(1.07)">
      <path d="${PAGE_PATH}" transform="rotate(-25 -70 290) scale(.92)" fill="#FFF" opacity=".3"/>
      <path d="${PAGE_PATH}" transform="rotate(-9 -70 290) scale(.945)" fill="#FFF" opacity=".45"/>
      <g transform="rotate(7 -70 290)">
        <path d="${PAGE_PATH}" fill="${page}"/>
        <path d="${FOLD_PATH}" fill="${fold}"/>
        <path d="${CHECK_PATH}" fill="none" stroke="${check}" stroke-width="62"
          stroke-linecap="round" stroke-linejoin="round"/>
      </g>
    </g>`;
}

export const COLOR_GLYPH = drawPages({ page: '#FFF', fold: '#B9C4FF', check: '#3A54E4' });

/** White on transparent, for the icons that the system tints. */
export const MONOCHROME_GLYPH = `
  <mask id="pages">${drawPages({ page: '#FFF', fold: '#888', check: '#000' })}</mask>
  <rect ${CANVAS} fill="#FFF" mask="url(#pages)"/>`;

export function drawIconBackground(cornerRadius: number, gradientId = 'background'): string {
  return `
    <defs>
      <linearGradient id="${gradientId}" x1="0" y1="0" x2="1" y2="1">
        <stop offset="0" stop-color="#5B76FF"/>
        <stop offset="0.5" stop-color="#405DF0"/>
        <stop offset="1" stop-color="#2B3FC4"/>
      </linearGradient>
    </defs>
    <rect ${CANVAS} rx="${cornerRadius}" fill="url(#${gradientId})"/>`;
}

export function buildIconSvg(...layers: string[]): string {
  const viewBox = `0 0 ${ICON_CANVAS_SIZE} ${ICON_CANVAS_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${layers.join('')}</svg>`;
}

export function buildRoundedIconSvg(gradientId?: string): string {
  return buildIconSvg(drawIconBackground(ICON_CANVAS_SIZE / 4, gradientId), COLOR_GLYPH);
}
