import { isEqual } from 'es-toolkit';

import type { RecordReader, RecordWriter } from '@/data/database';
import { assignLinks, type EntryPair, isMatchCandidate } from '@/domain/account-book';
import type { BookEntry } from '@/domain/records';

import { findNearbyEntries, updateMatchIndex } from './match-index';
import { enqueueRowChange } from './rows';

/** Changes entries, keeps the match index current, and remembers which entries were affected. */
export interface BookEditor {
  writer: RecordWriter;
  affectedIds: Set<string>;
  put(entry: BookEntry): void;
  update(id: string, changes: Partial<BookEntry>): void;
  remove(id: string): void;
}

function findCounterparts(reader: RecordReader, entry: BookEntry): BookEntry[] {
  return findNearbyEntries(reader, entry, entry.origin === 'receipt' ? 'alert' : 'receipt');
}

export function createBookEditor(writer: RecordWriter): BookEditor {
  const affectedIds = new Set<string>();

  function replaceEntry(id: string, next: BookEntry | undefined): void {
    const previous = writer.get('bookEntries', id);
    if (isEqual(previous, next)) return;
    affectedIds.add(id);
    if (previous?.link) affectedIds.add(previous.link.partnerId);
    // Its former candidates may now have a single candidate left.
    for (const former of previous ? findCounterparts(writer, previous) : []) {
      affectedIds.add(former.id);
    }
    updateMatchIndex(writer, previous, next);
    if (next) writer.put('bookEntries', next);
    else writer.remove('bookEntries', id);
  }

  return {
    writer,
    affectedIds,
    put: (entry) => replaceEntry(entry.id, entry),
    update(id, changes) {
      const entry = writer.get('bookEntries', id);
      if (entry) replaceEntry(id, { ...entry, ...changes });
    },
    remove: (id) => replaceEntry(id, undefined),
  };
}

/** Grows `ids` to every entry that candidate pairs connect to them, and returns those pairs. */
function collectCandidates(reader: RecordReader, ids: Set<string>): EntryPair[] {
  const candidates: EntryPair[] = [];
  // Iterating over a Set also visits the ids added meanwhile.
  for (const id of ids) {
    const entry = reader.get('bookEntries', id);
    if (!entry) continue;
    if (entry.link) ids.add(entry.link.partnerId);
    const isReceipt = entry.origin === 'receipt';
    for (const other of findCounterparts(reader, entry)) {
      const pair = isReceipt ? { receipt: entry, alert: other } : { receipt: other, alert: entry };
      if (!isMatchCandidate(pair)) continue;
      ids.add(other.id);
      if (isReceipt) candidates.push(pair);
    }
  }
  return candidates;
}

function relinkEntries({ writer, affectedIds }: BookEditor): void {
  const links = assignLinks(collectCandidates(writer, affectedIds));
  for (const id of affectedIds) {
    const entry = writer.get('bookEntries', id);
    if (!entry || entry.link?.status === 'confirmed') continue;
    const link = links.get(id) ?? null;
    if (!isEqual(link, entry.link)) writer.put('bookEntries', { ...entry, link });
  }
}

/**
 * Runs `change`, matches the affected entries again, and queues the rows that differ. The cost
 * depends on how many entries share an amount within days, not on the size of the account book.
 */
export function editBook<Result>(
  writer: RecordWriter,
  change: (editor: BookEditor) => Result,
): Result {
  const previousEntries = writer.getCollection('bookEntries');
  const editor = createBookEditor(writer);
  const result = change(editor);
  relinkEntries(editor);
  for (const id of editor.affectedIds) enqueueRowChange(writer, previousEntries, id);
  return result;
}
