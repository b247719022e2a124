import { createSelector } from '@reduxjs/toolkit';
import { groupBy, orderBy } from 'es-toolkit';

import type { Collections } from '@/data/collections';
import type { RootState } from '@/data/store';
import {
  findMergedPartner,
  findSuggestions,
  getTransaction,
  isMerged,
  MATCH_WINDOW_DAYS,
  type Suggestion,
  type Transaction,
  type TransactionsByMonth,
} from '@/domain/account-book';
import { addDays, getMonthRange, type MonthKey } from '@/domain/dates';

type Entries = Collections['bookEntries'];

function selectEntries(state: RootState): Entries {
  return state.records.bookEntries;
}

/** In no particular order within a month. */
export const selectTransactionsByMonth = createSelector(
  [selectEntries],
  (entries): TransactionsByMonth =>
    groupBy(
      Array.from(entries.keys()).flatMap((id) => getTransaction(entries, id) ?? []),
      ({ date }) => date.slice(0, 'YYYY-MM'.length),
    ),
);

export const selectTransactionCount = createSelector([selectEntries], (entries): number =>
  entries.count((entry) => entry.origin !== 'alert' || !isMerged(entry)),
);

/** The transaction that the entry `id` is part of. A match changes an alert's transaction id. */
export const selectTransaction = createSelector(
  [selectEntries, (_state: RootState, id: string) => id],
  (entries, id): Transaction | null => {
    const entry = entries.get(id);
    const partner = entry?.origin === 'alert' ? findMergedPartner(entries, entry) : undefined;
    return getTransaction(entries, partner?.id ?? id);
  },
);

/** The open suggestions that involve `month`, newest first. */
export const selectSuggestions = createSelector(
  [selectEntries, (_state: RootState, month: MonthKey) => month],
  (entries, month): Suggestion[] => {
    const { from, to } = getMonthRange(month);
    const [earliest, latest] = [addDays(from, -MATCH_WINDOW_DAYS), addDays(to, MATCH_WINDOW_DAYS)];
    const suggestions = findSuggestions(
      Array.from(entries.values()).filter(({ date }) => date >= earliest && date <= latest),
    ).filter(
      ({ receipt, alert }) => receipt.date.startsWith(month) || alert.date.startsWith(month),
    );
    return orderBy(suggestions, [({ receipt }) => receipt.date], ['desc']);
  },
);
