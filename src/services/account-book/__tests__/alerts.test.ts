import {
  CAFE_ALERT,
  getSpending,
  listTransactions,
  receiveAlert,
} from '@/testing/account-book-fixtures';
import { createTestApp } from '@/testing/test-app';

describe('repeated alerts', () => {
  it('counts an alert delivered twice, 4 seconds apart, once', async () => {
    const { account } = await createTestApp();
    await receiveAlert(account, 'Rs 640 debited, ref 77120', '2027-01-05T12:00:00');
    const repeatId = await receiveAlert(
      account,
      'Rs 640 debited, ref 77120',
      '2027-01-05T12:00:04',
    );

    expect(listTransactions(account)).toMatchObject([
      { amount: '640.00', alert: { repeatIds: [repeatId] } },
    ]);
  });

  it('ignores a message that is handed over again', async () => {
    const { account } = await createTestApp();
    for (const time of ['12:00:00', '12:00:04', '12:00:00', '12:00:04']) {
      await receiveAlert(account, CAFE_ALERT, `2027-01-05T${time}`);
    }

    expect(listTransactions(account).map(({ alert }) => alert?.repeatIds.length)).toEqual([1]);
  });

  it('counts two wordings with one reference once', async () => {
    const { account } = await createTestApp();
    await receiveAlert(account, '$12.00 debited from account 4410. Ref 88100231');
    await receiveAlert(
      account,
      'You paid $12.00 to KITE. Reference no 88100231',
      '2027-01-05T12:03',
    );

    expect(getSpending(account)).toBe(12);
  });

  it('counts identical text hours apart as two purchases', async () => {
    const { account } = await createTestApp();
    await receiveAlert(account, CAFE_ALERT, '2027-01-05T08:00');
    await receiveAlert(account, CAFE_ALERT, '2027-01-05T13:00');

    expect(getSpending(account)).toBe(36.8);
  });

  it('counts equal amounts seconds apart as two when the balance moved', async () => {
    const { account } = await createTestApp();
    await receiveAlert(account, '$5.00 spent at METRO. Balance $95.00', '2027-01-05T08:00:00');
    await receiveAlert(account, '$5.00 spent at METRO. Balance $90.00', '2027-01-05T08:00:05');

    expect(getSpending(account)).toBe(10);
  });
});

describe('types', () => {
  it.each([
    ['We received Rs 900 towards your card 4410', 'transfer'],
    ['$60.00 withdrawn at ATM with card ending 4410', 'transfer'],
    ['$200.00 transferred between your accounts', 'transfer'],
    ['$1,900.00 credited to account 7001 from NORTHLIGHT', 'income'],
    ['$8.00 refunded by KITE to card ending 4410', 'refund'],
  ])('books "%s" as %s', async (body, type) => {
    const { account } = await createTestApp();
    await receiveAlert(account, body);

    expect(listTransactions(account)).toMatchObject([{ type }]);
  });

  it('reduces spending by a refund', async () => {
    const { account } = await createTestApp();
    await receiveAlert(account);
    await receiveAlert(account, '$8.00 refunded by CORNER CAFE to card ending 4410');

    expect(getSpending(account)).toBe(10.4);
  });

  it('books a debit and a credit between two accounts as a transfer', async () => {
    const { account } = await createTestApp();
    await receiveAlert(account, '$300.00 debited from account 7001', '2027-01-05T12:00');
    await receiveAlert(account, '$300.00 credited to account 7002', '2027-01-05T12:01');

    expect(listTransactions(account)).toMatchObject([{ type: 'transfer' }, { type: 'transfer' }]);
  });

  it('does not count the debit that paid a card bill as spending', async () => {
    const { account } = await createTestApp();
    await receiveAlert(account, '$412.77 debited from account 7001', '2027-01-05T12:00');
    await receiveAlert(account, 'We received $412.77 towards your card 4410', '2027-01-07T09:00');

    expect(getSpending(account)).toBe(0);
  });

  it.each(['2027-01-04T12:00', '2027-01-08T12:00'])(
    'counts a purchase on %s that has the amount of a card bill payment',
    async (purchaseTime) => {
      const { account } = await createTestApp();
      const alerts = [
        [purchaseTime, '$500.00 spent at KITE with card ending 9020'],
        ['2027-01-06T09:00', '$500.00 debited from account 7001'],
        ['2027-01-06T15:00', 'We received $500.00 towards your card 4410'],
      ].sort();
      for (const [time, body] of alerts) await receiveAlert(account, body, time);

      const expenses = listTransactions(account).filter(({ type }) => type === 'expense');
      expect(expenses).toMatchObject([{ merchant: 'KITE' }]);
    },
  );

  it('books nothing for a one-time code', async () => {
    const { account } = await createTestApp();
    await receiveAlert(account, '•••••• is your code for a payment of $54.00 at KITE');

    expect(listTransactions(account)).toEqual([]);
  });
});
