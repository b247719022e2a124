import { expect, test } from './support';
import { enterManually, getInput, takePhoto } from './support/capture';
import { setUpWithRecords } from './support/existing-records';

const TOTAL_COLUMN_INDEX = 3;

async function saveReceipt(phone, merchant, total) {
  await phone.openTab('Capture');
  await enterManually(phone, 'Receipt');
  await getInput(phone, 'Total').fill(total);
  await getInput(phone, 'Merchant').fill(merchant);
  await phone.press('Save');
}

function getCaptureCard(phone, pattern) {
  return phone.getButton(pattern).last();
}

function setTotalCell(google, rowIndex, value) {
  const cell = { rowIndex, columnIndex: TOTAL_COLUMN_INDEX, value };
  return google.editSpreadsheet({ kind: 'set_cell', tab: 'Receipts', ...cell });
}

/** The app reads the spreadsheet on open at most every 15 minutes. */
async function reopenLater(phone) {
  await phone.page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await phone.control('reopenApp');
}

test('a write whose response Google loses gives one row', async ({ phone, google }) => {
  await phone.setUp();
  await google.addFault({ kind: 'apply_then_drop', operation: 'write' });
  await saveReceipt(phone, 'Corner Cafe', '18.40');
  await expect.poll(() => google.getRecords('Receipts')).toHaveLength(1);

  await reopenLater(phone);

  await expect(getCaptureCard(phone, /Corner Cafe.*Synced/)).toBeVisible();
  expect(await google.getRecords('Receipts')).toHaveLength(1);
});

test('a retry keeps a total retyped after the lost response', async ({ phone, google, page }) => {
  await phone.setUp();
  await page.route('**/sheets/append', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await saveReceipt(phone, 'Corner Cafe', '18.40');
  await expect(phone.getText('Can’t reach Sliprow right now').last()).toBeVisible();
  await setTotalCell(google, 1, 21.9);

  await reopenLater(phone);

  await expect(getCaptureCard(phone, /Corner Cafe.*Synced/)).toBeVisible();
  expect(await google.getRecords('Receipts')).toMatchObject([{ Total: 21.9 }]);
});

test('a write that never reached the server is sent again', async ({ phone, google, page }) => {
  await phone.setUp();
  await page.route('**/sheets/append', (route) => route.abort(), { times: 1 });
  await saveReceipt(phone, 'Corner Cafe', '18.40');

  await phone.press('Try again');

  await expect.poll(() => google.getRecords('Receipts')).toMatchObject([{ Total: 18.4 }]);
});

test('a quota wait is explained', async ({ phone, google }) => {
  await phone.setUp();
  await google.addFault({ kind: 'quota', operation: 'write', count: 10 });

  await saveReceipt(phone, 'Corner Cafe', '18.40');

  await expect(phone.getText('Syncing is taking a short break').last()).toBeVisible();
});

test('after the user sorts the sheet, an edit changes its own row', async ({ phone, google }) => {
  await setUpWithRecords(phone, google);
  const sort = { columnIndex: TOTAL_COLUMN_INDEX, descending: true };
  await google.editSpreadsheet({ kind: 'sort', tab: 'Receipts', ...sort });

  await getCaptureCard(phone, /Bäckerei Linde/).click();
  await phone.press(/^Edit/);
  await getInput(phone, 'Total').fill('9.10');
  await phone.press('Save changes');

  await expect
    .poll(() => google.getRecords('Receipts'))
    .toMatchObject([
      { Merchant: 'Millbrook Hardware', Total: 143.2 },
      { Merchant: 'Juniper Lane Cafe', Total: 18.4 },
      { Merchant: 'Bäckerei Linde', Total: 9.1 },
    ]);
});

test.describe('edits in the sheet', () => {
  test('a total retyped with a decimal comma shows in the app', async ({ phone, google }) => {
    await setUpWithRecords(phone, google);
    await setTotalCell(google, 3, ' 21,90 ');

    await reopenLater(phone);

    await expect(getCaptureCard(phone, /Juniper Lane Cafe.*21\.90/)).toBeVisible();
  });

  for (const [header, columnIndex] of [
    ['Merchant', 2],
    ['Total', TOTAL_COLUMN_INDEX],
  ] as const) {
    test(`a deleted ${header} column is refilled from the phone`, async ({ phone, google }) => {
      await setUpWithRecords(phone, google);
      const expectedRecords = await google.getRecords('Receipts');
      await google.editSpreadsheet({ kind: 'delete_column', tab: 'Receipts', columnIndex });

      await reopenLater(phone);

      await expect.poll(() => google.getRecords('Receipts')).toMatchObject(expectedRecords);
      await expect(getCaptureCard(phone, /Juniper Lane Cafe.*18\.40/)).toBeVisible();
    });
  }

  test('an unreadable row is reported by its number', async ({ phone, google }) => {
    await setUpWithRecords(phone, google);
    await setTotalCell(google, 3, 'ask Sam');

    await reopenLater(phone);

    await expect(phone.getText(/Receipts row 4/).last()).toBeVisible();
    await expect(getCaptureCard(phone, /Juniper Lane Cafe.*18\.40/)).toBeVisible();
  });
});

test.describe('a second phone', () => {
  test('learns of a new receipt through a live update', async ({ phone, secondPhone }) => {
    await phone.setUp();
    await secondPhone.setUp();
    await secondPhone.openTab('History');

    await saveReceipt(phone, 'Corner Cafe', '18.40');

    await expect(getCaptureCard(secondPhone, /Corner Cafe.*Synced/)).toBeVisible();
  });

  test('restores a receipt with its image and writes nothing', async ({
    phone,
    secondPhone,
    google,
  }) => {
    await phone.setUp({ cameraSample: 'receipt-cafe.jpg' });
    await takePhoto(phone);
    await expect(getInput(phone, 'Total')).toHaveValue('18.40');
    await phone.press('Save');
    await expect.poll(() => google.getRecords('Transactions')).toHaveLength(1);
    const { write: writeCount } = await google.getCallCounts();

    await secondPhone.setUp();
    await secondPhone.openTab('History');
    const download = secondPhone.page.waitForResponse(/\/media\//);
    await getCaptureCard(secondPhone, /18\.40.*Synced/).click();

    await expect(secondPhone.getButton('View image')).toBeVisible();
    expect((await download).ok()).toBe(true);
    expect((await google.getCallCounts()).write).toBe(writeCount);
  });

  test('restores by itself after an outage', async ({ phone, secondPhone, google }) => {
    await setUpWithRecords(phone, google);
    await secondPhone.page.route('**/sheets/read', (route) => route.abort());
    await secondPhone.setUp();
    await secondPhone.openTab('History');

    await secondPhone.page.unroute('**/sheets/read');

    await expect(secondPhone.getText('4 captures')).toBeVisible();
  });

  test('catches up after being offline', async ({ phone, secondPhone, google }) => {
    await phone.setUp();
    await secondPhone.setUp();
    await secondPhone.openTab('History');
    await secondPhone.control('updateState', { isAirplaneMode: true });
    await saveReceipt(phone, 'Corner Cafe', '18.40');
    await expect.poll(() => google.getRecords('Receipts')).toHaveLength(1);

    await secondPhone.control('updateState', { isAirplaneMode: false });
    await reopenLater(secondPhone);

    await expect(getCaptureCard(secondPhone, /Corner Cafe/)).toBeVisible();
  });
});
