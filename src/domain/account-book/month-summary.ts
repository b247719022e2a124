import { range } from 'es-toolkit';

import { addMonths, getMonthKey, type IsoDate, type MonthKey } from '@/domain/dates';
import { type Amount, subtractAmounts } from '@/domain/money';

import {
  type CategoryTotal,
  listCurrencies,
  sumByCategory,
  sumIncome,
  sumSpending,
} from './totals';
import type { Transaction } from './transaction';

export interface TransactionsByMonth {
  /** The months that have transactions, newest first. */
  months: readonly MonthKey[];
  /** In no particular order. */
  getMonth(month: MonthKey): readonly Transaction[];
}

export interface MonthComparison {
  previousMonth: MonthKey;
  /** Positive when more was spent than in `previousMonth`. */
  difference: Amount;
  /** The month is still running, so it is compared with the same days of `previousMonth`. */
  isPartial: boolean;
}

export interface MonthSummary {
  month: MonthKey;
  currency: string;
  total: Amount;
  income: Amount;
  categories: CategoryTotal[];
  /** Null when nothing was recorded in the month before. */
  comparison: MonthComparison | null;
  /** Every currency of the month with its own total, the most frequent first. */
  currencyTotals: { currency: string; total: Amount }[];
}

const TREND_MONTH_COUNT = 6;

function compareWithPreviousMonth(
  book: TransactionsByMonth,
  month: MonthKey,
  currency: string,
  today: IsoDate,
): MonthComparison | null {
  const previousMonth = addMonths(month, -1);
  const previous = book.getMonth(previousMonth).filter((item) => item.currency === currency);
  if (previous.length === 0) return null;
  const isPartial = month === getMonthKey(today);
  const lastDate = isPartial ? today.replace(month, previousMonth) : month;
  const comparable = previous.filter(({ date }) => date <= lastDate);
  const difference = subtractAmounts(
    sumSpending(book.getMonth(month), currency),
    sumSpending(comparable, currency),
  );
  return { previousMonth, difference, isPartial };
}

/** In `preferredCurrency`, unless the month has transactions and none of them is in it. */
export function summarizeMonth(
  book: TransactionsByMonth,
  month: MonthKey,
  preferredCurrency: string,
  today: IsoDate,
): MonthSummary {
  const transactions = book.getMonth(month);
  const currencies = listCurrencies(transactions);
  const currency = currencies.includes(preferredCurrency)
    ? preferredCurrency
    : (currencies[0] ?? preferredCurrency);
  return {
    month,
    currency,
    total: sumSpending(transactions, currency),
    income: sumIncome(transactions, currency),
    categories: sumByCategory(transactions, currency),
    comparison: compareWithPreviousMonth(book, month, currency, today),
    currencyTotals: currencies.map((code) => ({
      currency: code,
      total: sumSpending(transactions, code),
    })),
  };
}

/** Six months in date order. The window moves only when `month` would fall outside it. */
export function getMonthlyTotals(
  book: TransactionsByMonth,
  month: MonthKey,
  currency: string,
  today: IsoDate,
): { month: MonthKey; total: Amount }[] {
  let lastMonth = month > getMonthKey(today) ? month : getMonthKey(today);
  while (addMonths(lastMonth, -TREND_MONTH_COUNT) >= month) {
    lastMonth = addMonths(lastMonth, -TREND_MONTH_COUNT);
  }
  return range(1 - TREND_MONTH_COUNT, 1)
    .map((offset) => addMonths(lastMonth, offset))
    .map((key) => ({ month: key, total: sumSpending(book.getMonth(key), currency) }));
}
