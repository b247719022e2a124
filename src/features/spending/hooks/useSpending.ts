import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { selectIsRestoring } from '@/data/selectors';
import {
  getMonthlyTotals,
  type MonthSummary,
  type Suggestion,
  type Transaction,
} from '@/domain/account-book';
import { getMonthKey, getMonthRange, isIsoDate, type MonthKey } from '@/domain/dates';
import { type Amount, isCurrencyCode } from '@/domain/money';
import { useAppSelector, useToday } from '@/hooks';
import { selectSuggestions, selectTransactionsByMonth } from '@/services/account-book';

import {
  buildListItems,
  type ListItem,
  matchesFilter,
  NO_FILTER,
  type TransactionFilter,
} from '../list-items';
import { useMonthSummary } from './useMonthSummary';

export interface SpendingModel {
  isBookEmpty: boolean;
  isRestoring: boolean;
  summary: MonthSummary;
  /** The current month and those that have transactions, newest first. */
  months: MonthKey[];
  /** The newest month that has transactions. */
  latestMonth: MonthKey | undefined;
  monthlyTotals: { month: MonthKey; total: Amount }[];
  suggestions: Suggestion[];
  /** The month's transactions in the shown currency, before filtering. */
  transactions: Transaction[];
  items: ListItem[];
  filter: TransactionFilter;
  selectMonth(month: MonthKey): void;
  selectCurrency(currency: string): void;
  changeFilter(changes: Partial<TransactionFilter>): void;
}

export function useSpending(): SpendingModel {
  const today = useToday();
  const { date = today, currency: chosenCurrency = '' } = useLocalSearchParams<{
    date?: string;
    currency?: string;
  }>();
  const month = getMonthKey(isIsoDate(date) ? date : today);
  const [filter, setFilter] = useState(NO_FILTER);
  const book = useAppSelector(selectTransactionsByMonth);
  const suggestions = useAppSelector((state) => selectSuggestions(state, month));
  const isRestoring = useAppSelector(selectIsRestoring);
  const summary = useMonthSummary(month, isCurrencyCode(chosenCurrency) ? chosenCurrency : null);
  const { currency } = summary;

  const transactions = useMemo(
    () => book.getMonth(month).filter((transaction) => transaction.currency === currency),
    [book, month, currency],
  );
  const items = useMemo(
    () =>
      buildListItems(
        transactions.filter((item) => matchesFilter(item, filter)),
        currency,
      ),
    [transactions, filter, currency],
  );

  function changeFilter(changes: Partial<TransactionFilter>): void {
    setFilter((previous) => ({ ...previous, ...changes }));
  }

  return {
    isBookEmpty: book.months.length === 0,
    isRestoring,
    summary,
    months: [...new Set([getMonthKey(today), month, ...book.months])].sort().reverse(),
    latestMonth: book.months[0],
    monthlyTotals: getMonthlyTotals(book, month, currency, today),
    suggestions,
    transactions,
    items,
    filter,
    changeFilter,
    selectMonth(nextMonth) {
      router.setParams({ date: getMonthRange(nextMonth).from });
      changeFilter({ category: null });
    },
    selectCurrency(nextCurrency) {
      router.setParams({ currency: nextCurrency });
      changeFilter({ category: null });
    },
  };
}
