import { stat } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test, type GoogleLogin, type Phone } from '../support';
import { getInput, takePhoto } from '../support/capture';
import {
  importSampleAlerts,
  runTour,
  saveSample,
  setUpWithSamples,
  waitForToastToHide,
  type TourContext,
} from '../tour/tour';
import { renderHtml, toDataUrl } from './render-html';
import { takeStableScreenshot } from './variants';

const IMAGE_PATH = path.join(__dirname, '../../docs/images/screens.png');
const MAX_IMAGE_BYTE_COUNT = 400_000;
const SCREEN_ORDER = ['capture', 'review', 'history', 'spending'];
const SPREADSHEET_VIEWPORT = { width: 1420, height: 346 };

const STYLE = `<style>
  body { display: grid; grid-template-columns: repeat(4, 1fr); gap: 28px; width: 1280px;
    margin: 0; padding: 36px; background: #e3f5ec; }
  img { box-sizing: border-box; width: 100%; border: 5px solid #1a1a1e; border-radius: 36px; }
  figure { position: relative; margin: 0; }
  figure::after { content: ''; position: absolute; top: 16px; left: calc(50% - 7px);
    width: 14px; height: 14px; border-radius: 50%; background: #1a1a1e; }
  .spreadsheet { grid-column: 1 / -1; border: 1px solid #16734c; border-radius: 14px; }
</style>`;

/** Only a spreadsheet that the app created has the app's formatting. */
async function moveToCreatedSpreadsheet(phone: Phone): Promise<void> {
  await phone.openTab('Settings');
  await phone.press(/^Change spreadsheet/);
  await phone.press('Create spreadsheet');
  await phone.press('Copy my records');
}

async function tourMainScreens(context: TourContext): Promise<void> {
  const { phone, visitState } = context;
  await setUpWithSamples(context, { cameraSample: 'receipt-cafe.jpg' });
  await moveToCreatedSpreadsheet(phone);
  await importSampleAlerts(phone);
  await saveSample(phone, 'card-architect.jpg', 'Maya Okafor');
  await phone.openTab('Capture');
  await takePhoto(phone);
  await waitForToastToHide(phone);
  await visitState('review', getInput(phone, 'Total'));
  await phone.press('Save');
  await expect(phone.getButton(/^Juniper Lane Cafe.*Synced/)).toBeVisible();
  await waitForToastToHide(phone);
  await visitState('history', '9 captures');
  await phone.openTab('Capture');
  await visitState('capture', 'Spent in January');
  await phone.press(/^Spent in/);
  await visitState('spending', 'By category');
}

async function takeSpreadsheetScreenshot(page: Page, google: GoogleLogin): Promise<Buffer> {
  const { url, tabs } = await google.getSpreadsheet();
  await page.setViewportSize(SPREADSHEET_VIEWPORT);
  await page.goto(`${url}#gid=${tabs.Receipts?.sheetId}`);
  await expect(page.getByText('Juniper Lane Cafe')).toBeVisible();
  return takeStableScreenshot(page);
}

test('the README’s picture', async ({ browser, page, phone, secondPhone, google }) => {
  const dataUrlsByName = new Map<string, string>();
  await runTour(tourMainScreens, { phone, secondPhone, google }, async ({ name }) => {
    dataUrlsByName.set(name, toDataUrl(await takeStableScreenshot(page)));
  });
  const spreadsheetDataUrl = toDataUrl(await takeSpreadsheetScreenshot(page, google));

  const images = [
    ...SCREEN_ORDER.map((name) => `<figure><img src="${dataUrlsByName.get(name)}"></figure>`),
    `<img class="spreadsheet" src="${spreadsheetDataUrl}">`,
  ];
  await renderHtml(browser, STYLE + images.join(''), IMAGE_PATH);

  expect((await stat(IMAGE_PATH)).size).toBeLessThan(MAX_IMAGE_BYTE_COUNT);
});
