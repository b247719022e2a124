import {
  CAFE_ALERT,
  getSpending,
  listTransactions,
  receiveAlert,
  syncTransactionRows,
} from '@/testing/account-book-fixtures';
import { saveReceipt } from '@/testing/capture-fixtures';
import { refuse } from '@/testing/fake-server';
import { createTestApp, type TestApp } from '@/testing/test-app';

import { editTransaction, getBookkeeping, rejectMatch } from '..';
import { flushOutbox } from '../../outbox';
import { refreshFromSpreadsheet } from '../../refresh';
import { copyRecordsToSpreadsheet } from '../../spreadsheet';

async function syncPhone({ account }: TestApp) {
  await flushOutbox(account);
  await refreshFromSpreadsheet(account);
  await flushOutbox(account);
}

async function restoreOnNewPhone(firstPhone: TestApp) {
  await flushOutbox(firstPhone.account);
  const newPhone = await createTestApp({ server: firstPhone.server });
  await refreshFromSpreadsheet(newPhone.account);
  return newPhone;
}

async function createMatchedBook() {
  const testApp = await createTestApp();
  await saveReceipt(testApp.account, 'receipt');
  const alertId = await receiveAlert(testApp.account);
  await flushOutbox(testApp.account);
  return { ...testApp, alertId };
}

describe('restoring on a new phone', () => {
  it('restores a match as one transaction and queues nothing', async () => {
    const { account } = await restoreOnNewPhone(await createMatchedBook());

    expect(listTransactions(account)).toMatchObject([{ amount: '18.40', account: '4410' }]);
    expect(account.database.list('jobs')).toEqual([]);
  });

  it('does not match again what the user split', async () => {
    const firstPhone = await createMatchedBook();
    await rejectMatch(firstPhone.account, 'receipt', firstPhone.alertId);
    const { account } = await restoreOnNewPhone(firstPhone);

    expect(getSpending(account)).toBe(36.8);
    expect(account.database.list('jobs')).toEqual([]);
  });

  it('does not count a restored alert again when past alerts are imported', async () => {
    const firstPhone = await createMatchedBook();
    await receiveAlert(firstPhone.account, CAFE_ALERT, '2027-01-05T12:00:04');
    const { account } = await restoreOnNewPhone(firstPhone);
    await receiveAlert(account);
    await receiveAlert(account, CAFE_ALERT, '2027-01-05T12:00:04');

    expect(getSpending(account)).toBe(18.4);
  });

  it('learns the corrected categories', async () => {
    const firstPhone = await createMatchedBook();
    await editTransaction(firstPhone.account, 'receipt', { category: 'Office' });
    const { account } = await restoreOnNewPhone(firstPhone);

    const purchase = { merchant: 'Corner Cafe', items: [] };
    expect(getBookkeeping(account.database, 'new', purchase).category).toBe('Office');
  });
});

describe('two phones', () => {
  async function createUnmatchedPhones() {
    const receiptPhone = await createTestApp();
    const alertPhone = await createTestApp({ server: receiptPhone.server });
    await saveReceipt(receiptPhone.account, 'receipt');
    const alertId = await receiveAlert(alertPhone.account);
    return { receiptPhone, alertPhone, alertId };
  }

  it.each(['receiptPhone', 'alertPhone'] as const)(
    'match a receipt and its alert when the %s reads first',
    async (name) => {
      const phones = await createUnmatchedPhones();
      const { receiptPhone, alertPhone } = phones;
      await flushOutbox(receiptPhone.account);
      await flushOutbox(alertPhone.account);
      for (const phone of [phones[name], receiptPhone, alertPhone]) await syncPhone(phone);

      expect([getSpending(receiptPhone.account), getSpending(alertPhone.account)]).toEqual([
        18.4, 18.4,
      ]);
      expect(await syncTransactionRows(receiptPhone)).toHaveLength(1);
    },
  );

  it('keep a match whose row is overwritten by the phone that has not read it', async () => {
    const { receiptPhone, alertPhone } = await createUnmatchedPhones();
    const { server } = receiptPhone;
    server.interceptor = ({ body }, handle) =>
      body?.target === 'Transactions' ? refuse('google_unavailable') : handle();
    await flushOutbox(receiptPhone.account);
    server.interceptor = null;
    await syncPhone(alertPhone);
    await copyRecordsToSpreadsheet(receiptPhone.account, ['Transactions']);
    for (const phone of [receiptPhone, alertPhone]) await syncPhone(phone);

    expect(getSpending(alertPhone.account)).toBe(18.4);
  });

  it('move an unsent edit of an alert to the match that the other phone made', async () => {
    const { receiptPhone, alertPhone, alertId } = await createUnmatchedPhones();
    for (const phone of [alertPhone, receiptPhone]) await syncPhone(phone);
    await editTransaction(alertPhone.account, alertId, { note: 'Lunch' });
    await syncPhone(alertPhone);

    expect(await syncTransactionRows(alertPhone)).toMatchObject([{ note: 'Lunch' }]);
  });

  it('follow a split made on the other', async () => {
    const { receiptPhone, alertPhone, alertId } = await createUnmatchedPhones();
    for (const phone of [receiptPhone, alertPhone, receiptPhone]) await syncPhone(phone);
    await rejectMatch(receiptPhone.account, 'receipt', alertId);
    for (const phone of [receiptPhone, alertPhone]) await syncPhone(phone);

    expect(getSpending(alertPhone.account)).toBe(36.8);
    expect(await syncTransactionRows(alertPhone)).toHaveLength(2);
  });
});

describe('edits in the spreadsheet', () => {
  function editFirstRow({ server }: TestApp, target: 'Transactions' | 'Receipts', values: object) {
    Object.assign(server.spreadsheet.tabs[target][0]?.values ?? {}, values);
  }

  it('takes a retyped amount and category without undoing the match', async () => {
    const testApp = await createMatchedBook();
    editFirstRow(testApp, 'Transactions', { amount: '20', category: 'Clients' });
    await syncPhone(testApp);

    expect(listTransactions(testApp.account)).toMatchObject([
      { amount: '20.00', category: 'Clients' },
    ]);
  });

  it('takes a retyped date without undoing the match', async () => {
    const testApp = await createMatchedBook();
    editFirstRow(testApp, 'Transactions', { date: '2027-01-20' });
    await syncPhone(testApp);

    expect(listTransactions(testApp.account)).toMatchObject([{ date: '2027-01-20' }]);
  });

  it('carries a total corrected in Receipts over to Transactions', async () => {
    const testApp = await createTestApp();
    await saveReceipt(testApp.account, 'receipt');
    await flushOutbox(testApp.account);
    editFirstRow(testApp, 'Receipts', { total: '21.00' });
    await syncPhone(testApp);

    expect(await syncTransactionRows(testApp)).toMatchObject([{ amount: '21.00' }]);
  });

  it('keeps an edit that has not been sent yet', async () => {
    const testApp = await createMatchedBook();
    await editTransaction(testApp.account, 'receipt', { note: 'Unsent' });
    await refreshFromSpreadsheet(testApp.account);

    expect(listTransactions(testApp.account)).toMatchObject([{ note: 'Unsent' }]);
  });

  it('keeps a transaction whose row was deleted', async () => {
    const testApp = await createMatchedBook();
    testApp.server.spreadsheet.tabs.Transactions.length = 0;
    await syncPhone(testApp);

    expect(getSpending(testApp.account)).toBe(18.4);
  });
});
