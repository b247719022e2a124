// Renders the app icons and splash images in assets/images/ from the mark's geometry.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/chromium';
import { darkColors, lightColors } from '../src/design-system/colors';
import { MARK_CELLS, MARK_GRID_SIZE, MARK_SLIP_PATH } from '../src/design-system/mark-geometry';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/images');
const IMAGE_SIZE = 1024;

interface Asset {
  fileName: string;
  color: string;
  background?: string;
  /** The side of the mark's grid as a fraction of the image's side. */
  markScale: number;
}

// Android masks an adaptive icon; only a central circle of 61% of its side is sure to show.
const ASSETS: Asset[] = [
  {
    fileName: 'icon.png',
    color: lightColors.onAccent,
    background: lightColors.accent,
    markScale: 0.76,
  },
  { fileName: 'adaptive-icon.png', color: lightColors.onAccent, markScale: 0.52 },
  { fileName: 'monochrome-icon.png', color: lightColors.onAccent, markScale: 0.52 },
  { fileName: 'splash-icon.png', color: lightColors.accent, markScale: 1 },
  { fileName: 'splash-icon-dark.png', color: darkColors.accent, markScale: 1 },
];

function createSvg({ color, background, markScale }: Asset): string {
  const side = MARK_GRID_SIZE / markScale;
  const origin = (MARK_GRID_SIZE - side) / 2;
  const cells = MARK_CELLS.map(
    ({ x, y, width, height, rx, opacity = 1 }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" opacity="${opacity}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
    viewBox="${origin} ${origin} ${side} ${side}" fill="${color}">
    <rect x="${origin}" y="${origin}" width="${side}" height="${side}" fill="${background ?? 'none'}"/>
    <path d="${MARK_SLIP_PATH}" fill-rule="evenodd"/>${cells.join('')}
  </svg>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const asset of ASSETS) {
  await page.setContent(`<body style="margin: 0; line-height: 0">${createSvg(asset)}</body>`);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, asset.fileName),
    omitBackground: true,
  });
}
await browser.close();
