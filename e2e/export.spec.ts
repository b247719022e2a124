import { readFile } from 'node:fs/promises';

import { expect, test } from './support';
import { setUpWithRecords } from './support/existing-records';

test.beforeEach(async ({ phone, page, google }) => {
  // The existing records are from late 2026.
  await page.clock.setSystemTime(new Date('2027-01-10T12:00:00Z'));
  await setUpWithRecords(phone, google);
  await phone.openTab('Settings');
  await phone.press(/^Export for the accountant/);
});

test('a period is exported as a ZIP with a CSV', async ({ phone, page }) => {
  await page.getByRole('checkbox', { name: 'Last month' }).click();
  await phone.press('Create export');
  await expect(phone.getText(/^2 receipts\./)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), phone.press('Share ZIP')]);
  expect(download.suggestedFilename()).toMatch(/\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*\.csv/s);
});

test('a period without receipts offers to change it', async ({ phone }) => {
  await phone.press('Create export');
  await phone.press('Change period');
  await expect(phone.getButton('Create export')).toBeEnabled();
});

test('offline, an export cannot be started', async ({ phone }) => {
  await phone.control('updateState', { isAirplaneMode: true });
  await expect(phone.getText('Connect to the internet to create an export.')).toBeVisible();
  await expect(phone.getButton('Create export')).toBeDisabled();
});

test('a failed export says why and can be started again', async ({ phone, google }) => {
  await google.deleteSpreadsheet();
  await phone.press('Create export');
  await expect(
    phone.getText('That spreadsheet does not exist, or it is in the trash.'),
  ).toBeVisible();
  await expect(phone.getButton('Create export')).toBeEnabled();
});
