import { editTransaction, setAccountBookEnabled } from '@/services/account-book';
import { flushOutbox } from '@/services/outbox';
import { listTransactions, receiveAlert } from '@/testing/account-book-fixtures';
import {
  CARD_DATA,
  createLocalImage,
  RECEIPT_DATA,
  saveCard,
  saveReceipt,
} from '@/testing/capture-fixtures';
import { createTestApp, type TestApp } from '@/testing/test-app';

import { refreshFromSpreadsheet } from '..';

const COLUMNS = [
  ['Receipts', 'merchant'],
  ['Receipts', 'total'],
  ['Receipts', 'tax'],
  ['Receipts', 'paymentMethod'],
  ['Receipts', 'items'],
  ['Receipts', 'savedAt'],
  ['Receipts', 'imageLink'],
  ['BusinessCards', 'fullName'],
  ['BusinessCards', 'phones'],
  ['Transactions', 'merchant'],
  ['Transactions', 'type'],
  ['Transactions', 'category'],
  ['Transactions', 'account'],
  ['Transactions', 'business'],
  ['Transactions', 'note'],
  ['Transactions', 'sourceIds'],
  ['Transactions', 'imageLink'],
] as const;

async function createSyncedPhone() {
  const testApp = await createTestApp();
  const { account } = testApp;
  await saveReceipt(account, 'r1', {}, [await createLocalImage(account)]);
  await saveCard(account, 'c1');
  await receiveAlert(account);
  await editTransaction(account, 'r1', { category: 'Office', note: 'Lunch', isBusiness: true });
  await flushOutbox(account);
  return testApp;
}

async function syncPhone({ account }: TestApp) {
  await refreshFromSpreadsheet(account);
  await flushOutbox(account);
}

describe.each(COLUMNS)('without the %s column for %s', (target, field) => {
  test('the phone keeps its values', async () => {
    const { account, server } = await createSyncedPhone();
    const expectedTransactions = listTransactions(account);
    server.spreadsheet.deleteColumn(target, field);

    await refreshFromSpreadsheet(account);

    expect(account.database.get('captures', 'r1').data).toEqual(RECEIPT_DATA);
    expect(account.database.get('captures', 'c1').data).toEqual(CARD_DATA);
    expect(listTransactions(account)).toEqual(expectedTransactions);
  });

  test('the phone writes its values back', async () => {
    const testApp = await createSyncedPhone();
    const { spreadsheet } = testApp.server;
    const expectedTabs = structuredClone(spreadsheet.tabs);
    spreadsheet.deleteColumn(target, field);

    await syncPhone(testApp);

    expect(spreadsheet.tabs).toEqual(expectedTabs);
  });
});

test('a cleared cell clears its field', async () => {
  const { account, server } = await createSyncedPhone();
  server.spreadsheet.tabs.Receipts[0].values.tax = null;

  await refreshFromSpreadsheet(account);

  expect(account.database.get('captures', 'r1').data.tax).toBeNull();
});

test('an edit beside a deleted column shows in the app', async () => {
  const { account, server } = await createSyncedPhone();
  server.spreadsheet.deleteColumn('Receipts', 'tax');
  server.spreadsheet.tabs.Receipts[0].values.total = '99.00';

  await refreshFromSpreadsheet(account);

  expect(account.database.get('captures', 'r1').data).toEqual({ ...RECEIPT_DATA, total: '99.00' });
});

test('a refill keeps a cell that was edited after the read', async () => {
  const { account, server } = await createSyncedPhone();
  server.spreadsheet.deleteColumn('Receipts', 'tax');
  await refreshFromSpreadsheet(account);
  server.spreadsheet.tabs.Receipts[0].values.total = '99.00';

  await flushOutbox(account);

  expect(server.spreadsheet.tabs.Receipts[0].values.total).toBe('99.00');
});

test('a restored capture keeps its images without the ImageLink column', async () => {
  const { server } = await createSyncedPhone();
  const { account } = await createTestApp({ server });
  await refreshFromSpreadsheet(account);
  server.spreadsheet.deleteColumn('Receipts', 'imageLink');

  await refreshFromSpreadsheet(account);

  expect(account.database.get('captures', 'r1').images).toHaveLength(1);
});

test.each([
  ['Receipts', 'tax'],
  ['Receipts', 'imageLink'],
  ['Transactions', 'category'],
  ['Transactions', 'business'],
  ['Transactions', 'type'],
] as const)('a phone that never read the %s column for %s writes nothing', async (...column) => {
  const { server } = await createSyncedPhone();
  server.spreadsheet.deleteColumn(...column);
  const { account } = await createTestApp({ server });

  await refreshFromSpreadsheet(account);
  await refreshFromSpreadsheet(account);

  expect(account.database.list('jobs')).toEqual([]);
});

test('no transaction is refilled while the account book is off', async () => {
  const { account, server } = await createSyncedPhone();
  await setAccountBookEnabled(account, false);
  server.spreadsheet.deleteColumn('Transactions', 'note');

  await refreshFromSpreadsheet(account);

  expect(account.database.list('jobs')).toEqual([]);
});
