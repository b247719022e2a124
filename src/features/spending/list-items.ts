import { groupBy, orderBy } from 'es-toolkit';

import { lacksReceipt, sumSpending, type Transaction } from '@/domain/account-book';
import type { IsoDate } from '@/domain/dates';
import type { Amount } from '@/domain/money';

export interface TransactionFilter {
  scope: 'all' | 'noReceipt' | 'business';
  category: string | null;
}

export type ListItem =
  | { type: 'day'; id: IsoDate; total: Amount }
  | { type: 'transaction'; id: string; transaction: Transaction };

export const NO_FILTER: TransactionFilter = { scope: 'all', category: null };

export function matchesFilter(
  transaction: Transaction,
  { scope, category }: TransactionFilter,
): boolean {
  const isSpendingType = transaction.type === 'expense' || transaction.type === 'refund';
  if (category !== null && !(isSpendingType && transaction.category === category)) return false;
  if (scope === 'noReceipt') return lacksReceipt(transaction);
  return scope === 'all' || transaction.isBusiness;
}

/** Newest first, under one header a day that carries the day's spending in `currency`. */
export function buildListItems(transactions: readonly Transaction[], currency: string): ListItem[] {
  const sorted = orderBy(
    transactions,
    ['date', ({ alert }) => alert?.alert?.receivedAt ?? Infinity, 'id'],
    ['desc'],
  );
  return Object.entries(groupBy(sorted, ({ date }) => date)).flatMap(
    ([date, group]): ListItem[] => [
      { type: 'day', id: date, total: sumSpending(group, currency) },
      ...group.map((transaction): ListItem => ({
        type: 'transaction',
        id: transaction.id,
        transaction,
      })),
    ],
  );
}
