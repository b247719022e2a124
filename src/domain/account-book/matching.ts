import { countBy, sortBy } from 'es-toolkit';

import type { IsoDate } from '@/domain/dates';
import { areAmountsEqual } from '@/domain/money';
import type { BookEntry, EntryLink } from '@/domain/records';

import { areMerchantsSimilar } from './merchant-key';

export interface EntryPair {
  receipt: BookEntry;
  alert: BookEntry;
}

export const MATCH_WINDOW_DAYS = 3;

const DAY_MS = 86_400_000;

/** Days since 1970. An ISO date parses as UTC, so daylight saving cannot shift it. */
export function getDayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

export function getDayDistance({ receipt, alert }: EntryPair): number {
  return Math.abs(getDayNumber(receipt.date) - getDayNumber(alert.date));
}

export function isMerged({ link }: BookEntry): boolean {
  return link !== null && link.status !== 'ambiguous';
}

/** Whether the two could be one purchase, amounts aside. */
export function areCompatible(pair: EntryPair): boolean {
  const { receipt, alert } = pair;
  return (
    receipt.origin === 'receipt' &&
    alert.origin === 'alert' &&
    !receipt.isCash &&
    receipt.direction === alert.direction &&
    alert.type !== 'transfer' &&
    alert.type !== 'income' &&
    !receipt.rejectedIds.includes(alert.id) &&
    getDayDistance(pair) <= MATCH_WINDOW_DAYS
  );
}

export function hasEqualMoney({ receipt, alert }: EntryPair): boolean {
  return receipt.currency === alert.currency && areAmountsEqual(receipt.amount, alert.amount);
}

/** Two separate rows in the spreadsheet may be a match that the user split on another phone. */
export function areBothImported({ receipt, alert }: EntryPair): boolean {
  return receipt.isImported && alert.isImported;
}

/** Whether this phone may link the two. An imported pair only keeps the link that its row gave. */
export function isMatchCandidate(pair: EntryPair): boolean {
  const { receipt, alert } = pair;
  const isConfirmed = receipt.link?.status === 'confirmed' || alert.link?.status === 'confirmed';
  const isLinkable = !areBothImported(pair) || receipt.link?.partnerId === alert.id;
  return !isConfirmed && isLinkable && areCompatible(pair) && hasEqualMoney(pair);
}

/** Pairs each entry at most once: nearest dates first, then similar names. */
export function selectBestPairs<Pair extends EntryPair>(pairs: readonly Pair[]): Pair[] {
  const rankedPairs = sortBy(
    pairs.map((pair) => ({
      pair,
      distance: getDayDistance(pair),
      nameRank: areMerchantsSimilar(pair.receipt.merchant, pair.alert.merchant) ? 0 : 1,
      tieBreaker: `${pair.receipt.date} ${pair.alert.date} ${pair.receipt.id} ${pair.alert.id}`,
    })),
    ['distance', 'nameRank', 'tieBreaker'],
  );
  const pairedIds = new Set<string>();
  return rankedPairs.flatMap(({ pair }) => {
    if (pairedIds.has(pair.receipt.id) || pairedIds.has(pair.alert.id)) return [];
    pairedIds.add(pair.receipt.id).add(pair.alert.id);
    return [pair];
  });
}

/**
 * Links for a complete set of candidate pairs, by entry id. Which entries pair up depends on the
 * set alone, so totals do not depend on the order of arrival. A pair is merged when each is the
 * other's only candidate, and it stays merged when a later purchase has the same amount.
 */
export function assignLinks(candidates: readonly EntryPair[]): Map<string, EntryLink> {
  const candidateCounts = countBy(
    candidates.flatMap(({ receipt, alert }) => [receipt.id, alert.id]),
    (id) => id,
  );
  const links = new Map<string, EntryLink>();
  for (const { receipt, alert } of selectBestPairs(candidates)) {
    // A rejected alert was a candidate too, so the one that remains is not the only one.
    const isSingle =
      candidateCounts[receipt.id] === 1 &&
      candidateCounts[alert.id] === 1 &&
      receipt.rejectedIds.length === 0;
    const wasMerged = isMerged(receipt) && receipt.link?.partnerId === alert.id;
    // The phone that made the suggestion may see candidates that this one does not.
    const isSharedSuggestion =
      receipt.link?.status === 'ambiguous' && (receipt.isImported || alert.isImported);
    const status = (isSingle && !isSharedSuggestion) || wasMerged ? 'matched' : 'ambiguous';
    links.set(receipt.id, { partnerId: alert.id, status });
    links.set(alert.id, { partnerId: receipt.id, status });
  }
  return links;
}
