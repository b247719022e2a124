import { useMemo } from 'react';

import { listCurrencies, type MonthSummary, summarizeMonth } from '@/domain/account-book';
import type { MonthKey } from '@/domain/dates';
import { useAppSelector, useDevice, useToday } from '@/hooks';
import { selectTransactionsByMonth } from '@/services/account-book';

const FALLBACK_CURRENCY = 'USD';

/** In `chosenCurrency`, or else in the one that this month, or the latest with any, uses most. */
export function useMonthSummary(month: MonthKey, chosenCurrency: string | null): MonthSummary {
  const book = useAppSelector(selectTransactionsByMonth);
  const today = useToday();
  const localCurrency = useDevice().getLocale().currency ?? FALLBACK_CURRENCY;

  return useMemo(() => {
    const sampleMonth = book.months.includes(month) ? month : (book.months[0] ?? month);
    const [usualCurrency = localCurrency] = listCurrencies(book.getMonth(sampleMonth));
    return summarizeMonth(book, month, chosenCurrency ?? usualCurrency, today);
  }, [book, month, chosenCurrency, localCurrency, today]);
}
