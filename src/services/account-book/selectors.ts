import { createSelector } from '@reduxjs/toolkit';
import { memoize, orderBy } from 'es-toolkit';

import type { Collections } from '@/data/collections';
import type { RootState } from '@/data/store';
import {
  findMergedPartner,
  findSuggestions,
  getTransaction,
  isMerged,
  type Suggestion,
  type Transaction,
  type TransactionsByMonth,
} from '@/domain/account-book';
import { addMonths, type MonthKey } from '@/domain/dates';
import type { BookEntry } from '@/domain/records';

type Entries = Collections['bookEntries'];

function selectEntries(state: RootState): Entries {
  return state.records.bookEntries;
}

/** A merged receipt is filed with its alert, whose date the transaction takes. */
const selectEntriesByMonth = createSelector([selectEntries], (entries) => {
  const entriesByMonth = new Map<MonthKey, BookEntry[]>();
  entries.forEach((entry) => {
    if (entry.origin === 'receipt' && findMergedPartner(entries, entry)) return;
    const month = entry.date.slice(0, 'YYYY-MM'.length);
    const group = entriesByMonth.get(month);
    if (group) group.push(entry);
    else entriesByMonth.set(month, [entry]);
  });
  return entriesByMonth;
});

/** A match changes the id of an alert's transaction to that of its receipt. */
function findTransaction(entries: Entries, entry: BookEntry): Transaction | null {
  const receipt = entry.origin === 'alert' ? findMergedPartner(entries, entry) : undefined;
  return getTransaction(entries, (receipt ?? entry).id);
}

/** Builds a month's transactions only when it is asked for, since every save runs this again. */
export const selectTransactionsByMonth = createSelector(
  [selectEntries, selectEntriesByMonth],
  (entries, entriesByMonth): TransactionsByMonth => ({
    months: [...entriesByMonth.keys()].sort().reverse(),
    getMonth: memoize((month: MonthKey) =>
      (entriesByMonth.get(month) ?? []).flatMap((entry) => findTransaction(entries, entry) ?? []),
    ),
  }),
);

export const selectTransactionCount = createSelector([selectEntries], (entries): number =>
  entries.count((entry) => entry.origin !== 'alert' || !isMerged(entry)),
);

/** The transaction that the entry `id` is part of. */
export const selectTransaction = createSelector(
  [selectEntries, (_state: RootState, id: string) => id],
  (entries, id): Transaction | null => {
    const entry = entries.get(id);
    return entry ? findTransaction(entries, entry) : null;
  },
);

/** The open suggestions that involve `month`, newest first. */
export const selectSuggestions = createSelector(
  [selectEntriesByMonth, (_state: RootState, month: MonthKey) => month],
  (entriesByMonth, month): Suggestion[] => {
    const nearbyEntries = [-1, 0, 1].flatMap(
      (offset) => entriesByMonth.get(addMonths(month, offset)) ?? [],
    );
    const suggestions = findSuggestions(nearbyEntries).filter(
      ({ receipt, alert }) => receipt.date.startsWith(month) || alert.date.startsWith(month),
    );
    return orderBy(suggestions, [({ receipt }) => receipt.date], ['desc']);
  },
);
