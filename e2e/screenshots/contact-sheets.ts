import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { test } from '@playwright/test';
import { chunk } from 'es-toolkit';

import { clearDirectory, listScreenshots, OUTPUT_DIRECTORY } from './output-files';
import { renderHtml, toDataUrl } from './render-html';
import { ALL_VARIANTS } from './variants';

const COLUMN_COUNT = 5;
const ROW_COUNT = 2;

const STYLE = `<style>
  body { display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto); gap: 16px;
    width: max-content; margin: 0; padding: 16px; background: #77777c; }
  figure { margin: 0; }
  figcaption { padding-bottom: 6px; font: 18px sans-serif; color: white; }
  img { display: block; border-radius: 24px; }
</style>`;

async function createFigure(filePath: string): Promise<string> {
  const caption = `${path.basename(path.dirname(filePath))} ${path.parse(filePath).name}`;
  const image = `<img src="${toDataUrl(await readFile(filePath))}">`;
  return `<figure><figcaption>${caption}</figcaption>${image}</figure>`;
}

// Lays out every screenshot in OUTPUT_DIRECTORY, including those of tours that were not rerun.
test('contact sheets', async ({ browser }) => {
  const sheetDirectory = path.join(OUTPUT_DIRECTORY, 'contact-sheets');
  await clearDirectory(sheetDirectory);
  for (const { name } of ALL_VARIANTS) {
    const sheets = chunk(await listScreenshots(name), COLUMN_COUNT * ROW_COUNT);
    for (const [index, filePaths] of sheets.entries()) {
      const figures = await Promise.all(filePaths.map(createFigure));
      const outputPath = path.join(sheetDirectory, `${name}-${index + 1}.png`);
      await renderHtml(browser, STYLE + figures.join(''), outputPath);
    }
  }
});
