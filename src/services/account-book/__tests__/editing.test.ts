import {
  CAFE_ALERT,
  getSpending,
  listTransactions,
  receiveAlert,
  syncTransactionRows,
} from '@/testing/account-book-fixtures';
import { saveReceipt } from '@/testing/capture-fixtures';
import { createTestApp } from '@/testing/test-app';

import { editTransaction, getBookkeeping, setAccountBookEnabled } from '..';

describe('editing a transaction', () => {
  it('sends only the changed column', async () => {
    const testApp = await createTestApp();
    const id = await receiveAlert(testApp.account);
    await syncTransactionRows(testApp);
    await editTransaction(testApp.account, id, { note: 'Client lunch' });

    expect(testApp.account.database.list('jobs').map(({ payload }) => payload)).toEqual([
      { note: 'Client lunch' },
    ]);
  });

  it('remembers a corrected category for the merchant, however it is spelled', async () => {
    const { account } = await createTestApp();
    await editTransaction(account, await receiveAlert(account), { category: 'Office' });

    const purchase = { merchant: 'Corner Café #12', items: [] };
    expect(getBookkeeping(account.database, 'new', purchase).category).toBe('Office');
  });

  it('remembers no category for a description that names only the channel', async () => {
    const { account } = await createTestApp();
    const id = await receiveAlert(account, 'USD 5.00 debited from A/c XX7001 via UPI');
    await editTransaction(account, id, { category: 'Office' });

    const purchase = { merchant: 'UPI transaction', items: [] };
    expect(getBookkeeping(account.database, 'new', purchase).category).toBe('Other');
  });

  it('keeps what was entered on an alert when its receipt arrives', async () => {
    const { account } = await createTestApp();
    const changes = { note: 'Client lunch', isBusiness: true, category: 'Office' };
    await editTransaction(account, await receiveAlert(account), changes);
    await saveReceipt(account, 'receipt');

    expect(listTransactions(account)).toMatchObject([changes]);
  });

  it('keeps a pair together when its type changes', async () => {
    const { account } = await createTestApp();
    await saveReceipt(account, 'receipt');
    await receiveAlert(account);
    await editTransaction(account, 'receipt', { type: 'transfer' });

    expect(listTransactions(account)).toHaveLength(1);
    expect(getSpending(account)).toBe(0);
  });

  it('keeps a new name when another field of the receipt is edited', async () => {
    const { account } = await createTestApp();
    await saveReceipt(account, 'receipt');
    await editTransaction(account, 'receipt', { merchant: 'Team lunch' });
    await saveReceipt(account, 'receipt', { total: '19.00' });

    expect(listTransactions(account)).toMatchObject([{ merchant: 'Team lunch', amount: '19.00' }]);
  });
});

describe('the account book switch', () => {
  it('writes no row while it is off', async () => {
    const testApp = await createTestApp();
    await setAccountBookEnabled(testApp.account, false);
    await receiveAlert(testApp.account);

    expect(await syncTransactionRows(testApp)).toEqual([]);
  });

  it('catches up, counting each purchase once, when it is switched on again', async () => {
    const testApp = await createTestApp();
    await receiveAlert(testApp.account);
    await syncTransactionRows(testApp);
    await setAccountBookEnabled(testApp.account, false);
    await saveReceipt(testApp.account, 'receipt');
    await receiveAlert(testApp.account, CAFE_ALERT, '2027-01-20T12:00');
    await setAccountBookEnabled(testApp.account, true);

    expect(await syncTransactionRows(testApp)).toHaveLength(2);
  });
});
