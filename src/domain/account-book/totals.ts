import { groupBy } from 'es-toolkit';

import { type Amount, compareAmounts, negateAmount, sumAmounts } from '@/domain/money';

import type { Transaction } from './transaction';

export interface CategoryTotal {
  category: string;
  total: Amount;
}

function isSpending({ type, isAwaitingMatch }: Transaction): boolean {
  return !isAwaitingMatch && (type === 'expense' || type === 'refund');
}

function selectSpending(transactions: readonly Transaction[], currency: string): Transaction[] {
  return transactions.filter((item) => item.currency === currency && isSpending(item));
}

/** Expenses less refunds in `currency`. Other currencies are never added in. */
export function sumSpending(transactions: readonly Transaction[], currency: string): Amount {
  return sumAmounts(
    selectSpending(transactions, currency).map(({ type, amount }) =>
      type === 'refund' ? negateAmount(amount) : amount,
    ),
  );
}

export function sumIncome(transactions: readonly Transaction[], currency: string): Amount {
  return sumAmounts(
    transactions
      .filter((item) => item.currency === currency && item.type === 'income')
      .map(({ amount }) => amount),
  );
}

/** Largest first. A category whose refunds exceed its expenses has a negative total. */
export function sumByCategory(
  transactions: readonly Transaction[],
  currency: string,
): CategoryTotal[] {
  const spending = selectSpending(transactions, currency);
  return Array.from(new Set(spending.map(({ category }) => category)), (category) => ({
    category,
    total: sumSpending(
      spending.filter((item) => item.category === category),
      currency,
    ),
  })).sort((first, second) => compareAmounts(second.total, first.total));
}

/** The currencies in use, the most frequent first. */
export function listCurrencies(transactions: readonly Transaction[]): string[] {
  return Object.entries(groupBy(transactions, ({ currency }) => currency))
    .sort(
      ([firstCode, first], [secondCode, second]) =>
        second.length - first.length || firstCode.localeCompare(secondCode),
    )
    .map(([currency]) => currency);
}
