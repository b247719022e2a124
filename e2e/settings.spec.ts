import { enableContactsSync, enableMessageSync, expect, test } from './support';
import { enterManually, getInput } from './support/capture';
import { setUpWithRecords, submitSpreadsheetLink } from './support/existing-records';

const APP_TABS = ['Receipts', 'BusinessCards', 'Messages', 'Contacts', 'Transactions'];

async function confirmDeleteAll(phone, { clearRows }) {
  await phone.openTab('Settings');
  await phone.press(/^Delete all my data/);
  if (clearRows) await phone.page.getByRole('switch', { name: 'Also clear my rows' }).click();
  await expect(phone.getButton('Delete everything')).toBeDisabled();
  await phone.page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await phone.press('Delete everything');
}

/** Saves a receipt without a photo, which the server then records as written by this account. */
async function saveManualReceipt(phone, merchant) {
  await phone.openTab('Capture');
  await enterManually(phone, 'Receipt');
  await getInput(phone, 'Merchant').fill(merchant);
  await getInput(phone, 'Total').fill('12.50');
  await phone.press('Save');
  await expect(phone.getButton(new RegExp(`^${merchant}`))).toBeVisible();
}

async function saveManualCard(phone) {
  await phone.openTab('Capture');
  await enterManually(phone, 'Business card');
  await getInput(phone, 'Name').fill('Maya Okafor');
  await phone.press('Save');
}

async function setUpWithReceipt(phone) {
  await phone.setUp();
  await saveManualReceipt(phone, 'Corner Shop');
  await expect(phone.getButton(/^Corner Shop.*Synced$/)).toBeVisible();
}

/** Counts the entries of the storage stand-in. */
function countStoredRecords(phone) {
  return phone.page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('sliprow-records');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('entries').objectStore('entries').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}

test('Acceptance check 11: Delete all', async ({ phone, google }) => {
  const countRows = () =>
    Promise.all(APP_TABS.map(async (tab) => (await google.getRecords(tab)).length));
  await setUpWithReceipt(phone);
  await saveManualCard(phone);
  await phone.control('saveContact', { id: '31', name: 'Ana Silva', phones: [], emails: [] });
  await enableContactsSync(phone);
  await enableMessageSync(phone, 'All messages');
  await phone.control('deliverMessage', { sender: 'PIZZA', body: 'Your order is on its way' });
  await phone.control('reopenApp');
  await expect.poll(countRows).toEqual([1, 1, 1, 1, 1]);

  await confirmDeleteAll(phone, { clearRows: true });

  await expect(phone.getText('Your data has been deleted')).toBeVisible();
  await expect(phone.getButton('Continue with Google')).toBeVisible();
  expect(await countRows()).toEqual([0, 0, 0, 0, 0]);
  await expect.poll(() => countStoredRecords(phone)).toBe(0);
  await phone.signIn();
  await phone.press('Create spreadsheet');
  await phone.press('Skip');
  await phone.openTab('History');
  await expect(phone.getText('No captures yet')).toBeVisible();
});

test.describe('Delete all my data', () => {
  test.beforeEach(({ phone }) => setUpWithReceipt(phone));

  test('rows stay unless the user chooses to clear them', async ({ phone, google }) => {
    await confirmDeleteAll(phone, { clearRows: false });
    await expect(phone.getText('Your data has been deleted')).toBeVisible();
    expect(await google.getRecords('Receipts')).toHaveLength(1);
  });

  test('offline, it waits through a restart and then finishes', async ({ phone }) => {
    await phone.control('updateState', { isAirplaneMode: true });
    await confirmDeleteAll(phone, { clearRows: true });
    await expect(phone.getText('Waiting for a connection')).toBeVisible();

    await phone.restart();
    await expect(phone.getText('Waiting for a connection')).toBeVisible();
    await phone.control('updateState', { isAirplaneMode: false });
    await expect(phone.getText('Your data has been deleted')).toBeVisible();
  });

  test('a second phone erases its copy', async ({ phone, secondPhone }) => {
    await secondPhone.setUp();
    await confirmDeleteAll(phone, { clearRows: true });
    await expect(secondPhone.getText('Your data has been deleted')).toBeVisible();
  });

  test('a signed-out phone erases its copy when it next opens', async ({ phone, secondPhone }) => {
    await secondPhone.setUp();
    await secondPhone.openTab('Settings');
    await secondPhone.press(/^Sign out/);
    await secondPhone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await confirmDeleteAll(phone, { clearRows: true });
    await expect(phone.getText('Your data has been deleted')).toBeVisible();
    expect(await countStoredRecords(secondPhone)).toBeGreaterThan(0);

    await secondPhone.restart();

    await expect.poll(() => countStoredRecords(secondPhone)).toBe(0);
  });
});

test('signing out warns of an unsynced item, which syncs on return', async ({ phone, google }) => {
  await phone.setUp();
  await phone.control('updateState', { isAirplaneMode: true });
  await saveManualReceipt(phone, 'Corner Shop');
  await phone.openTab('Settings');
  await phone.press(/^Sign out/);
  await phone.press('Sign out anyway');
  await expect(phone.getButton('Continue with Google')).toBeVisible();

  await phone.control('updateState', { isAirplaneMode: false });
  await phone.signIn();
  await expect
    .poll(() => google.getRecords('Receipts'))
    .toMatchObject([{ Merchant: 'Corner Shop' }]);
});

test('an expired sign-in is renewed from the banner', async ({ phone, google }) => {
  await phone.setUp();
  await google.revokeAccess();
  await saveManualReceipt(phone, 'Corner Shop');
  await phone.signIn('Sign in again');
  await expect(phone.getButton(/^Corner Shop.*Synced$/)).toBeVisible();
});

test.describe('The linked spreadsheet', () => {
  test.beforeEach(({ phone, google }) => setUpWithRecords(phone, google));

  test('after it is deleted, relinking copies the records to a new one', async ({
    phone,
    google,
  }) => {
    await google.deleteSpreadsheet();
    await phone.restart();
    await phone.press('Relink');
    await phone.press('Create spreadsheet');
    await phone.press('Copy my records');
    await expect.poll(() => google.getRecords('Receipts')).toHaveLength(3);
    await expect(phone.getButton('Relink')).toBeHidden();
  });

  test('after a change without copying, only new rows go to the new one', async ({
    phone,
    google,
  }) => {
    const { id } = await google.createSpreadsheet({ title: 'Next year' });
    await phone.openTab('Settings');
    await phone.press(/^Change spreadsheet/);
    await submitSpreadsheetLink(phone, id);
    await phone.press('Only new rows');
    await expect(phone.getText('Next year')).toBeVisible();

    await saveManualReceipt(phone, 'Corner Shop');
    await expect
      .poll(() => google.getRecords('Receipts'))
      .toMatchObject([{ Merchant: 'Corner Shop' }]);
  });

  test('a declined copy can be made later from Settings', async ({ phone, google }) => {
    await phone.openTab('Settings');
    await phone.press(/^Change spreadsheet/);
    await phone.press('Create spreadsheet');
    await phone.press('Only new rows');
    await phone.press(/^Copy my records to it/);
    await expect.poll(() => google.getRecords('Receipts')).toHaveLength(3);
  });

  test('a deleted tab is refilled from the phone', async ({ phone, google }) => {
    await google.editSpreadsheet({ kind: 'delete_tab', tab: 'Receipts' });
    await phone.restart();
    await phone.press('Refill');
    await expect.poll(() => google.getRecords('Receipts')).toHaveLength(3);
  });
});
