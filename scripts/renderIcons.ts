/** Renders the icon files that app.json names into assets/icons. */
import path from 'node:path';
import sharp from 'sharp';
import {
  buildIconSvg,
  buildRoundedIconSvg,
  COLOR_GLYPH,
  drawIconBackground,
  ICON_CANVAS_SIZE,
  MONOCHROME_GLYPH,
} from '../app/Constants/appIconSvg';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
/** Keeps the glyph inside the 66 dp circle that every launcher shows of a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.62;
/** Fills the 24 dp status bar icon except for its 1 dp margin. */
const NOTIFICATION_SCALE = 1.36;

function scaleLayer(layer: string, scale: number): string {
  const offset = (ICON_CANVAS_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${layer}</g>`;
}

function buildActionSvg(pathData: string): string {
  return buildIconSvg(
    `<path d="${pathData}" fill="none" stroke="#FFF" stroke-width="52"
      stroke-linecap="round" stroke-linejoin="round"/>`,
  );
}

const ICON_FILES = [
  { name: 'ios-light', size: 1024, svg: buildIconSvg(drawIconBackground(0), COLOR_GLYPH) },
  { name: 'ios-dark', size: 1024, svg: buildIconSvg(COLOR_GLYPH) },
  { name: 'android-background', size: 432, svg: buildIconSvg(drawIconBackground(0)) },
  {
    name: 'android-foreground',
    size: 432,
    svg: buildIconSvg(scaleLayer(COLOR_GLYPH, ADAPTIVE_SCALE)),
  },
  {
    name: 'android-monochrome',
    size: 432,
    svg: buildIconSvg(scaleLayer(MONOCHROME_GLYPH, ADAPTIVE_SCALE)),
  },
  {
    name: 'notification',
    size: 96,
    svg: buildIconSvg(scaleLayer(MONOCHROME_GLYPH, NOTIFICATION_SCALE)),
  },
  { name: 'splash', size: 512, svg: buildRoundedIconSvg() },
  { name: 'action-new-task', size: 432, svg: buildActionSvg('M512 376v272M376 512h272') },
  { name: 'action-check-in', size: 432, svg: buildActionSvg('M376 520l92 92 180-196') },
];

async function renderIcons(): Promise<void> {
  for (const { name, size, svg } of ICON_FILES) {
    await sharp(Buffer.from(svg))
      .resize(size)
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void renderIcons();
