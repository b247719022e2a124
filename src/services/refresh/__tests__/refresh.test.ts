import { getAccountState } from '@/data/database';
import { deleteCapture, loadCaptureImage, purgeDeletedCaptures } from '@/services/captures';
import { flushOutbox } from '@/services/outbox';
import { createLocalImage, RECEIPT_DATA, saveCard, saveReceipt } from '@/testing/capture-fixtures';
import { createTestApp } from '@/testing/test-app';

import { refreshFromSpreadsheet, refreshIfDue } from '..';

async function createAppWithSyncedReceipt() {
  const testApp = await createTestApp();
  await saveReceipt(testApp.account, 'r1', {}, [await createLocalImage(testApp.account)]);
  await flushOutbox(testApp.account);
  return testApp;
}

function getReceipt(account) {
  return account.database.get('captures', 'r1');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a new phone', () => {
  async function restoreOnNewPhone() {
    const first = await createAppWithSyncedReceipt();
    await saveCard(first.account, 'c1');
    await flushOutbox(first.account);
    const second = await createTestApp({ server: first.server });
    await refreshFromSpreadsheet(second.account);
    return second;
  }

  test('gets the receipts, cards and transactions', async () => {
    const { account } = await restoreOnNewPhone();

    expect(getReceipt(account)).toMatchObject({ data: RECEIPT_DATA, status: 'synced' });
    expect(account.database.get('captures', 'c1').kind).toBe('card');
    expect(account.database.list('bookEntries')).toHaveLength(1);
  });

  test('queues no write', async () => {
    const { account } = await restoreOnNewPhone();

    expect(account.database.list('jobs')).toEqual([]);
  });

  test('downloads an image only when it is asked for', async () => {
    const { account, phone } = await restoreOnNewPhone();
    expect(phone.files.size).toBe(0);

    await loadCaptureImage(account, 'r1', 0);

    expect([...phone.files.keys()]).toEqual([getReceipt(account).images[0].fileName]);
  });
});

test('a total corrected in the sheet shows in the app', async () => {
  const { account, server } = await createAppWithSyncedReceipt();
  server.spreadsheet.tabs.Receipts[0].values.total = '99.00';

  await refreshFromSpreadsheet(account);

  expect(getReceipt(account).data.total).toBe('99.00');
});

test('an edit that is not sent yet outranks the sheet', async () => {
  const { account } = await createAppWithSyncedReceipt();
  await saveReceipt(account, 'r1', { total: '5.00' });

  await refreshFromSpreadsheet(account);

  expect(getReceipt(account).data.total).toBe('5.00');
});

test('an edit made during the read is not undone by it', async () => {
  const { account, server } = await createAppWithSyncedReceipt();
  let flush;
  server.interceptOnce('POST /sheets/read', async (_request, handle) => {
    const page = JSON.parse(JSON.stringify(handle()));
    await saveReceipt(account, 'r1', { total: '5.00' });
    flush = flushOutbox(account);
    return page;
  });

  await refreshFromSpreadsheet(account);
  await flush;

  expect(getReceipt(account).data.total).toBe('5.00');
});

test('a deletion that is not sent yet does not come back', async () => {
  const { account } = await createAppWithSyncedReceipt();
  await deleteCapture(account, 'r1');
  await purgeDeletedCaptures(account, Infinity);

  await refreshFromSpreadsheet(account);

  expect(getReceipt(account)).toBeUndefined();
});

test('a missing row is flagged, and its record and image stay', async () => {
  const { account, phone, server } = await createAppWithSyncedReceipt();
  server.spreadsheet.tabs.Receipts = [];

  await refreshFromSpreadsheet(account);

  expect(getReceipt(account).isRowMissing).toBe(true);
  expect(phone.files.size).toBe(1);
});

test('an unreadable row is reported by its number and is not missing', async () => {
  const { account, server } = await createAppWithSyncedReceipt();
  server.interceptOnce('POST /sheets/read', (_request, handle) => ({
    ...handle(),
    records: [],
    unreadableRows: [2],
    unreadableIds: ['r1'],
  }));

  await refreshFromSpreadsheet(account);

  expect(getAccountState(account.database).unreadableRows).toEqual([
    { target: 'Receipts', row: 2 },
  ]);
  expect(getReceipt(account).isRowMissing).toBe(false);
});

test('opening the app reads the sheet at most every 15 minutes', async () => {
  const { account, server } = await createTestApp();
  const countReads = () =>
    server.listRequests('POST /sheets/read').filter(({ body }) => body.target === 'Receipts')
      .length;

  await refreshIfDue(account);
  jest.advanceTimersByTime(14 * 60_000);
  await refreshIfDue(account);
  expect(countReads()).toBe(1);

  jest.advanceTimersByTime(60_000);
  await refreshIfDue(account);
  expect(countReads()).toBe(2);
});
