import { callFakeGoogle, expect, GoogleLogin, test } from './support';
import { getTile } from './support/capture';
import { setUpWithRecords, submitSpreadsheetLink } from './support/existing-records';

test('Acceptance check 3: All permissions refused', async ({ phone, page }) => {
  await phone.launch({ promptAnswer: 'denied' });
  await phone.signIn();
  await phone.press('Create spreadsheet');
  await phone.press('Skip');

  await phone.openTab('History');
  await expect(phone.getText('No captures yet')).toBeVisible();

  await phone.press('Start capturing');
  await getTile(phone, 'Receipt').click();
  await expect(phone.getButton(/^Enter manually/)).toBeEnabled();
  await page.keyboard.press('Escape');

  await phone.openTab('Settings');
  await phone.press(/^Permissions/);
  await expect(phone.filterOnScreen(page.getByRole('switch', { checked: false }))).toHaveCount(4);
});

test.describe('Welcome', () => {
  test('a signed-out user who opens a link lands on Welcome', async ({ phone, page }) => {
    await phone.launch();
    await page.goto('/settings/export');
    await expect(phone.getButton('Continue with Google')).toBeVisible();
  });

  test('cancelling the consent page says so', async ({ phone }) => {
    await phone.launch();
    const consentPage = await phone.openConsentPage();
    await consentPage.getByRole('button', { name: 'Cancel' }).click({ noWaitAfter: true });
    await expect(phone.getText('Sign-in was cancelled')).toBeVisible();
  });

  test('an unticked scope is explained, and a second sign-in succeeds', async ({ phone }) => {
    await phone.launch();
    const consentPage = await phone.openConsentPage();
    await consentPage.getByRole('checkbox').first().uncheck();
    await consentPage.getByRole('button', { name: 'Allow' }).click({ noWaitAfter: true });
    await expect(phone.getText('Spreadsheet access is needed')).toBeVisible();

    await phone.signIn();
    await expect(phone.getButton('Create spreadsheet')).toBeVisible();
  });

  test('signing in offline asks the user to check the connection', async ({ phone }) => {
    await phone.launch({ isAirplaneMode: true });
    await phone.press('Continue with Google');
    await expect(phone.getText(/Check your connection/)).toBeVisible();
  });
});

test.describe('Spreadsheet Setup', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launch();
    await phone.signIn();
  });

  for (const [name, link, message] of [
    ['an empty link', '', /Paste the link/],
    ['a link to another site', 'https://example.com/sheet', /not a Google Sheets link/],
    [
      'a published link',
      'https://docs.google.com/spreadsheets/d/e/2PACX-1vQabc/pubhtml',
      /Publish to web/,
    ],
    ['an unknown id', '1BxiMVs0XRA5nFMdKvBdBZjgmUUqptlbs74OgvE2upms', /does not exist/],
  ]) {
    test(`${name} gets its own message`, async ({ phone }) => {
      await submitSpreadsheetLink(phone, link);
      await expect(phone.getText(message)).toBeVisible();
    });
  }

  test('a view-only spreadsheet asks for edit access', async ({ phone, google }) => {
    const { id } = await new GoogleLogin(`owner-${google.email}`).createSpreadsheet();
    await callFakeGoogle('PATCH', `/control/spreadsheets/${id}`, {
      roles: { [google.email]: 'reader' },
    });
    await submitSpreadsheetLink(phone, id);
    await expect(phone.getText(/Ask its owner for edit access/)).toBeVisible();
  });

  test('an Excel file has to be converted', async ({ phone, google }) => {
    const { id } = await google.createSpreadsheet({ isExcelFile: true });
    await submitSpreadsheetLink(phone, id);
    await expect(phone.getText(/Save as Google Sheets/)).toBeVisible();
  });

  test('a tab with other headers is reported and left alone', async ({ phone, google }) => {
    const { id, tabs } = await google.createSpreadsheet({
      tabs: [{ kind: 'add_tab', tab: 'Receipts', rows: [['Shop', 'Price']] }],
    });
    await submitSpreadsheetLink(phone, id);
    await expect(phone.getText(/^The “Receipts” tab doesn’t have the columns/)).toBeVisible();
    expect((await google.getSpreadsheet()).tabs).toEqual(tabs);
  });

  test('creating can be tried again after an outage', async ({ phone, google }) => {
    await google.addFault({ kind: 'outage', count: 100 });
    await phone.press('Create spreadsheet');
    await expect(phone.getText('Couldn’t create the spreadsheet')).toBeVisible();

    await google.clearFaults();
    await phone.press('Create spreadsheet');
    await expect(phone.getText('Step 2 of 2')).toBeVisible();
  });

  test('the user can leave for another account', async ({ phone }) => {
    await phone.press('Use another account');
    await expect(phone.getButton('Continue with Google')).toBeVisible();
  });
});

test('a refused permission offers the system settings', async ({ phone, page }) => {
  await phone.launch({ promptAnswer: 'blocked' });
  await phone.signIn();
  await phone.press('Create spreadsheet');
  await page.getByRole('switch', { name: 'Camera' }).click();
  await phone.press('Allow in system settings: Camera');
  expect((await phone.control('getState')).systemRequests).toEqual(['system-settings']);
});

test('a new phone skips the spreadsheet step and restores', async ({
  phone,
  google,
  secondPhone,
}) => {
  await setUpWithRecords(phone, google);
  await secondPhone.launch();
  await secondPhone.signIn();
  await expect(secondPhone.getText('4 captures restored from your spreadsheet.')).toBeVisible();
});
