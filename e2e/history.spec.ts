import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import { setUpWithRecords } from './support/existing-records';

const CAPTURE_CARD = /, (Synced|Queued|Row missing)$/;

async function listMerchants(google) {
  return (await google.getRecords('Receipts')).map((record) => record.Merchant);
}

async function getLastSystemRequest(phone) {
  return (await phone.control('getState')).systemRequests.at(-1);
}

test.beforeEach(({ phone, google }) => setUpWithRecords(phone, google));

test.describe('History', () => {
  test('search ignores case and accents, also offline', async ({ phone, page }) => {
    await phone.control('updateState', { isAirplaneMode: true });
    await page.getByRole('searchbox').fill('BACKEREI');
    await expect(phone.getButton(CAPTURE_CARD)).toHaveText([/Bäckerei Linde/]);
  });

  test('a search without matches offers to clear it', async ({ phone, page }) => {
    await page.getByRole('searchbox').fill('submarine');
    await phone.press('Clear filters');
    await expect(phone.getButton(CAPTURE_CARD)).toHaveCount(4);
  });

  test('the kind and month filters combine', async ({ phone, page }) => {
    await page.getByRole('checkbox', { name: 'Receipts' }).click();
    await phone.press('Month: Any month');
    await page.getByRole('radio', { name: 'December 2026' }).click();
    await expect(phone.getText('2 of 4 captures')).toBeVisible();
  });

  test('the status filter hides synced captures', async ({ phone, page }) => {
    await phone.press('Status: Any status');
    await page.getByRole('radio', { name: 'Failed' }).click();
    await expect(phone.getText('Nothing matches')).toBeVisible();
  });
});

test.describe('Detail', () => {
  test('deleting removes the row', async ({ phone, google }) => {
    await phone.press(/^Millbrook Hardware/);
    await phone.press('Delete');
    await expect(phone.getText('3 captures')).toBeVisible();
    await expect.poll(() => listMerchants(google)).toEqual(['Bäckerei Linde', 'Juniper Lane Cafe']);
  });

  test('Undo brings a deleted capture back', async ({ phone }) => {
    await phone.press(/^Millbrook Hardware/);
    await phone.press('Delete');
    await phone.press('Undo');
    await expect(phone.getButton(/^Millbrook Hardware.*Synced$/)).toBeVisible();
  });

  test('"Open in spreadsheet" goes to the row', async ({ phone, google }) => {
    await phone.press(/^Millbrook Hardware/);
    await phone.press('Open in spreadsheet');
    const { sheetId } = (await google.getSpreadsheet()).tabs.Receipts;
    await expect.poll(() => getLastSystemRequest(phone)).toContain(`#gid=${sheetId}&range=A3`);
  });

  test('a row that was deleted in the spreadsheet can be added again', async ({
    phone,
    page,
    google,
  }) => {
    await google.editSpreadsheet({ kind: 'delete_row', tab: 'Receipts', rowIndex: 2 });
    // The app reads the spreadsheet on open at most every 15 minutes.
    await page.clock.setSystemTime(Date.now() + 16 * 60_000);
    await phone.control('reopenApp');
    await phone.press(/^Millbrook Hardware.*Row missing$/);
    await phone.press('Add it again');
    await expect.poll(() => listMerchants(google)).toContain('Millbrook Hardware');
  });

  for (const [action, url] of [
    ['Call', 'tel:+14155550134'],
    ['Mail', 'mailto:maya@northlight.example'],
    ['Website', 'https://northlight.example'],
  ]) {
    test(`${action} on a card opens ${url}`, async ({ phone }) => {
      await phone.press(/^Maya Okafor/);
      await phone.press(action);
      await expect.poll(() => getLastSystemRequest(phone)).toBe(url);
    });
  }

  test('a card is shared as a vCard', async ({ phone, page }) => {
    await phone.press(/^Maya Okafor/);
    const [download] = await Promise.all([page.waitForEvent('download'), phone.press('Share')]);
    expect(download.suggestedFilename()).toBe('Maya Okafor.vcf');
    expect(await readFile(await download.path(), 'utf8')).toContain('TEL;TYPE=WORK:+14155550134');
  });
});
