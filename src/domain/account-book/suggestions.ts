import { groupBy, range } from 'es-toolkit';

import type { BookEntry } from '@/domain/records';

import {
  areCompatible,
  type EntryPair,
  getDayDistance,
  getDayNumber,
  hasEqualMoney,
  isMerged,
  MATCH_WINDOW_DAYS,
  selectBestPairs,
} from './matching';
import { areMerchantsSimilar, getMerchantKey } from './merchant-key';

/** A receipt and an alert that may be one purchase, for the user to settle. */
export interface Suggestion extends EntryPair {
  reason: 'equalAmount' | 'tip' | 'foreignCurrency';
}

const MAX_TIP_RATIO = 1.35;

function findReason(pair: EntryPair): Suggestion['reason'] | null {
  const { receipt, alert } = pair;
  if (receipt.type === 'excluded' || alert.type === 'excluded' || !areCompatible(pair)) return null;
  if (hasEqualMoney(pair)) return 'equalAmount';
  const ratio = Number(alert.amount) / Number(receipt.amount);
  const isForeign = receipt.currency !== alert.currency;
  if (!isForeign && !(ratio > 1 && ratio <= MAX_TIP_RATIO)) return null;
  const isPlausibleName =
    getMerchantKey(alert.merchant) === ''
      ? getDayDistance(pair) <= 1
      : areMerchantsSimilar(receipt.merchant, alert.merchant);
  if (!isPlausibleName) return null;
  return isForeign ? 'foreignCurrency' : 'tip';
}

/** At most one suggestion per entry. Rejecting it brings up the next candidate. */
export function findSuggestions(entries: readonly BookEntry[]): Suggestion[] {
  const openEntries = entries.filter((entry) => !isMerged(entry));
  const alertsByDay = groupBy(
    openEntries.filter(({ origin }) => origin === 'alert'),
    ({ date }) => getDayNumber(date),
  );
  const candidates = openEntries
    .filter(({ origin }) => origin === 'receipt')
    .flatMap((receipt) =>
      range(-MATCH_WINDOW_DAYS, MATCH_WINDOW_DAYS + 1)
        .flatMap((offset) => alertsByDay[getDayNumber(receipt.date) + offset] ?? [])
        .flatMap((alert): Suggestion[] => {
          if (receipt.link?.partnerId === alert.id)
            return [{ receipt, alert, reason: 'equalAmount' }];
          const reason = receipt.link || alert.link ? null : findReason({ receipt, alert });
          return reason ? [{ receipt, alert, reason }] : [];
        }),
    );
  return selectBestPairs(candidates);
}
