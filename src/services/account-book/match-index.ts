import { range } from 'es-toolkit';

import type { RecordReader, RecordWriter } from '@/data/database';
import { getDayNumber, MATCH_WINDOW_DAYS } from '@/domain/account-book';
import { normalizeAmount } from '@/domain/money';
import type { BookEntry } from '@/domain/records';

function getMoneyKey(origin: BookEntry['origin'], { currency, amount }: BookEntry): string {
  return `${origin} ${currency} ${normalizeAmount(amount, currency)}`;
}

function getIndexKey(entry: BookEntry): string {
  return `${getMoneyKey(entry.origin, entry)} ${getDayNumber(entry.date)}`;
}

function getIndexedIds(reader: RecordReader, key: string): string[] {
  return reader.get('matchIndex', key)?.entryIds ?? [];
}

/** Moves an entry in the index. `previous` is undefined for a new one, `next` for a removed one. */
export function updateMatchIndex(
  writer: RecordWriter,
  previous: BookEntry | undefined,
  next: BookEntry | undefined,
): void {
  const previousKey = previous && getIndexKey(previous);
  const nextKey = next && getIndexKey(next);
  if (previousKey === nextKey) return;
  if (previous && previousKey) {
    const entryIds = getIndexedIds(writer, previousKey).filter((id) => id !== previous.id);
    if (entryIds.length > 0) writer.put('matchIndex', { id: previousKey, entryIds });
    else writer.remove('matchIndex', previousKey);
  }
  if (next && nextKey) {
    writer.put('matchIndex', {
      id: nextKey,
      entryIds: [...getIndexedIds(writer, nextKey), next.id],
    });
  }
}

/** Entries of `origin` with the currency and amount of `entry`, within the matching window. */
export function findNearbyEntries(
  reader: RecordReader,
  entry: BookEntry,
  origin: BookEntry['origin'],
): BookEntry[] {
  const moneyKey = getMoneyKey(origin, entry);
  const dayNumber = getDayNumber(entry.date);
  return range(dayNumber - MATCH_WINDOW_DAYS, dayNumber + MATCH_WINDOW_DAYS + 1)
    .flatMap((day) => getIndexedIds(reader, `${moneyKey} ${day}`))
    .flatMap((id) => reader.get('bookEntries', id) ?? []);
}
