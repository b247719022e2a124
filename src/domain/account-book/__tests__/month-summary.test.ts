import { groupBy } from 'es-toolkit';

import { DEFAULT_BOOKKEEPING, getMonthlyTotals, summarizeMonth, type Transaction } from '..';

const TODAY = '2027-01-11';

function createBook(...overrides: Partial<Transaction>[]) {
  const transactions = overrides.map((values, index): Transaction => ({
    ...DEFAULT_BOOKKEEPING,
    id: String(index),
    date: '2027-01-05',
    merchant: 'Kite',
    amount: '10.00',
    currency: 'USD',
    account: null,
    receipt: null,
    alert: null,
    isAwaitingMatch: false,
    ...values,
  }));
  const groups = groupBy(transactions, ({ date }) => date.slice(0, 7));
  return { months: Object.keys(groups), getMonth: (month: string) => groups[month] ?? [] };
}

describe('summarizeMonth', () => {
  it('totals expenses less refunds, exactly', () => {
    const book = createBook(
      { amount: '0.10' },
      { amount: '0.30' },
      { amount: '0.20', type: 'refund' },
    );

    expect(summarizeMonth(book, '2027-01', 'USD', TODAY).total).toBe('0.2');
  });

  it('leaves income, transfers and excluded transactions out of spending', () => {
    const book = createBook({ type: 'income' }, { type: 'transfer' }, { type: 'excluded' });

    expect(summarizeMonth(book, '2027-01', 'USD', TODAY)).toMatchObject({
      total: '0',
      income: '10',
    });
  });

  it('keeps currencies apart', () => {
    const book = createBook({}, {}, { currency: 'EUR', amount: '7.80' });

    expect(summarizeMonth(book, '2027-01', 'USD', TODAY).currencyTotals).toEqual([
      { currency: 'USD', total: '20' },
      { currency: 'EUR', total: '7.8' },
    ]);
  });

  it("shows the month's own currency when it has nothing in the preferred one", () => {
    expect(summarizeMonth(createBook({ currency: 'EUR' }), '2027-01', 'USD', TODAY).currency).toBe(
      'EUR',
    );
  });

  it('orders categories by their totals', () => {
    const book = createBook({ category: 'Home' }, { category: 'Travel', amount: '90.00' });

    expect(summarizeMonth(book, '2027-01', 'USD', TODAY).categories).toEqual([
      { category: 'Travel', total: '90' },
      { category: 'Home', total: '10' },
    ]);
  });

  it('compares a running month with the same days of the month before', () => {
    const book = createBook({ amount: '25.00' }, { date: '2026-12-11' }, { date: '2026-12-12' });

    expect(summarizeMonth(book, '2027-01', 'USD', TODAY).comparison).toMatchObject({
      difference: '15',
      isPartial: true,
    });
  });

  it('compares a finished month with the whole month before', () => {
    const book = createBook({ date: '2026-12-01' }, { date: '2026-11-01' }, { date: '2026-11-30' });

    expect(summarizeMonth(book, '2026-12', 'USD', TODAY).comparison?.difference).toBe('-10');
  });

  it('makes no comparison with a month that has no records', () => {
    expect(summarizeMonth(createBook({}), '2027-01', 'USD', TODAY).comparison).toBeNull();
  });
});

describe('getMonthlyTotals', () => {
  it.each([
    ['2027-01', '2026-08'],
    ['2026-08', '2026-08'],
    ['2026-07', '2026-02'],
  ])('shows %s in the six months from %s', (month, firstMonth) => {
    const totals = getMonthlyTotals(createBook({}), month, 'USD', TODAY);

    expect([totals.length, totals[0]?.month]).toEqual([6, firstMonth]);
  });
});
