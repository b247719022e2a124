import {
  CAFE_ALERT,
  getSpending,
  listTransactions,
  receiveAlert,
  syncTransactionRows,
} from '@/testing/account-book-fixtures';
import { saveReceipt } from '@/testing/capture-fixtures';
import { createTestApp } from '@/testing/test-app';

import { confirmMatch, rejectMatch, removeReceipt, selectSuggestions } from '..';
import type { AccountContext } from '../../context';

const OTHER_ALERT = 'You spent $18.40 at KITE BOOKS with card ending 4410';

function listSuggestions(account: AccountContext) {
  return selectSuggestions(account.store.getState(), '2027-01');
}

describe('automatic matching', () => {
  it('adds an alert to the row of its earlier receipt', async () => {
    const testApp = await createTestApp();
    await saveReceipt(testApp.account, 'receipt');
    await syncTransactionRows(testApp);
    const alertId = await receiveAlert(testApp.account);

    expect(await syncTransactionRows(testApp)).toMatchObject([
      {
        merchant: 'Corner Cafe',
        amount: '18.40',
        account: '4410',
        sourceIds: ['receipt', alertId],
      },
    ]);
  });

  it('replaces the row of an earlier alert when its receipt is saved', async () => {
    const testApp = await createTestApp();
    const alertId = await receiveAlert(testApp.account);
    await syncTransactionRows(testApp);
    await saveReceipt(testApp.account, 'receipt');

    expect(await syncTransactionRows(testApp)).toMatchObject([{ sourceIds: ['receipt', alertId] }]);
  });

  it.each([
    ['2027-01-08T23:00', 1],
    ['2027-01-09T01:00', 2],
    ['2027-01-02T01:00', 1],
    ['2027-01-01T23:00', 2],
  ])('gives a receipt of January 5 and an alert at %s %i transactions', async (time, count) => {
    const { account } = await createTestApp();
    await saveReceipt(account, 'receipt');
    await receiveAlert(account, CAFE_ALERT, time);

    expect(listTransactions(account)).toHaveLength(count);
  });

  it('never matches a receipt paid in cash', async () => {
    const { account } = await createTestApp();
    await saveReceipt(account, 'receipt', { paymentMethod: 'Cash' });
    await receiveAlert(account);

    expect(getSpending(account)).toBe(36.8);
    expect(listSuggestions(account)).toEqual([]);
  });

  it('keeps a match when a later purchase has the same amount', async () => {
    const { account } = await createTestApp();
    await saveReceipt(account, 'receipt');
    await receiveAlert(account);
    await receiveAlert(account, CAFE_ALERT, '2027-01-06T12:00');

    expect(listTransactions(account)).toHaveLength(2);
    expect(listSuggestions(account)).toEqual([]);
  });

  it('matches once an edit corrects the total', async () => {
    const { account } = await createTestApp();
    await receiveAlert(account);
    await saveReceipt(account, 'receipt', { total: '78.40' });
    await saveReceipt(account, 'receipt', { total: '18.4' });

    expect(getSpending(account)).toBe(18.4);
  });

  it('keeps the alert when the receipt is deleted', async () => {
    const testApp = await createTestApp();
    await saveReceipt(testApp.account, 'receipt');
    const alertId = await receiveAlert(testApp.account);
    await syncTransactionRows(testApp);
    await testApp.account.database.write((writer) => removeReceipt(writer, 'receipt'));

    expect(await syncTransactionRows(testApp)).toMatchObject([
      { merchant: 'CORNER CAFE', sourceIds: [alertId] },
    ]);
  });

  it('keeps a split pair apart after the receipt is edited', async () => {
    const testApp = await createTestApp();
    await saveReceipt(testApp.account, 'receipt');
    await rejectMatch(testApp.account, 'receipt', await receiveAlert(testApp.account));
    await saveReceipt(testApp.account, 'receipt', { merchant: 'Corner Café' });

    expect(await syncTransactionRows(testApp)).toHaveLength(2);
    expect(listSuggestions(testApp.account)).toEqual([]);
  });
});

describe('a receipt with two candidates', () => {
  async function createAmbiguousBook() {
    const testApp = await createTestApp();
    const otherId = await receiveAlert(testApp.account, OTHER_ALERT, '2027-01-05T09:00');
    const cafeId = await receiveAlert(testApp.account);
    await saveReceipt(testApp.account, 'receipt');
    return { ...testApp, otherId, cafeId };
  }

  it('is suggested for the alert with the similar name', async () => {
    const { account, cafeId } = await createAmbiguousBook();

    expect(listSuggestions(account)).toMatchObject([
      { alert: { id: cafeId }, reason: 'equalAmount' },
    ]);
  });

  it('is left out of the total and of the Summary tab until it is settled', async () => {
    const testApp = await createAmbiguousBook();

    expect(getSpending(testApp.account)).toBe(36.8);
    expect(await syncTransactionRows(testApp)).toContainEqual(
      expect.objectContaining({
        sourceIds: ['receipt', `pending:expense:${testApp.cafeId}`],
        type: 'excluded',
      }),
    );
  });

  it('becomes an expense row again when the suggestion is confirmed', async () => {
    const testApp = await createAmbiguousBook();
    await syncTransactionRows(testApp);
    await confirmMatch(testApp.account, 'receipt', testApp.cafeId);

    expect(await syncTransactionRows(testApp)).toMatchObject([
      { type: 'expense' },
      { type: 'expense' },
    ]);
  });

  it('asks about the other candidate when the first is rejected', async () => {
    const { account, cafeId, otherId } = await createAmbiguousBook();
    await rejectMatch(account, 'receipt', cafeId);

    expect(listSuggestions(account)).toMatchObject([{ alert: { id: otherId } }]);
  });
});

describe('suggestions', () => {
  it('suggests a larger charge at the same merchant as a tip', async () => {
    const { account } = await createTestApp();
    await saveReceipt(account, 'receipt');
    await receiveAlert(account, 'You spent $22.00 at SQ *CORNER CAFE with card ending 4410');

    expect(listSuggestions(account)).toMatchObject([{ reason: 'tip' }]);
  });

  it('does not suggest a larger charge at another merchant', async () => {
    const { account } = await createTestApp();
    await saveReceipt(account, 'receipt');
    await receiveAlert(account, 'You spent $22.00 at KITE BOOKS with card ending 4410');

    expect(listSuggestions(account)).toEqual([]);
  });

  it('suggests an equal amount in another currency without matching it', async () => {
    const { account } = await createTestApp();
    await saveReceipt(account, 'receipt', { currency: 'EUR' });
    await receiveAlert(account);

    expect(listSuggestions(account)).toMatchObject([{ reason: 'foreignCurrency' }]);
  });

  it('counts what the bank charged once a suggestion is confirmed', async () => {
    const { account } = await createTestApp();
    await saveReceipt(account, 'receipt', { currency: 'EUR', total: '17.00' });
    await confirmMatch(account, 'receipt', await receiveAlert(account));

    expect([getSpending(account, 'USD'), getSpending(account, 'EUR')]).toEqual([18.4, 0]);
  });
});
