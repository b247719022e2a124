import { sortBy } from 'es-toolkit';

import type { RecordReader, RecordWriter } from '@/data/database';
import {
  type AlertMessage,
  createAlertEntry,
  isOwnTransfer,
  isRepeatedAlert,
} from '@/domain/account-book';
import { parseBankAlert } from '@/domain/bank-alerts';
import type { BookEntry } from '@/domain/records';

import { chooseCategory } from './bookkeeping';
import { type BookEditor, editBook } from './editor';
import { findNearbyEntries } from './match-index';

function hasOtherEnd(reader: RecordReader, entry: BookEntry): boolean {
  return (
    entry.type === 'transfer' &&
    findNearbyEntries(reader, entry, 'alert').some(
      (other) => other.type === 'transfer' && isOwnTransfer(entry, other),
    )
  );
}

/** A transfer has two ends, so a further purchase of the same amount stays spending. */
function findOtherEnd(
  reader: RecordReader,
  entry: BookEntry,
  nearbyAlerts: BookEntry[],
): BookEntry | undefined {
  const candidates = nearbyAlerts.filter(
    (other) => isOwnTransfer(other, entry) && !hasOtherEnd(reader, other),
  );
  const [otherEnd] = sortBy(candidates, [
    ({ type }) => (type === 'transfer' ? 0 : 1),
    ({ alert }) => Math.abs((alert?.receivedAt ?? 0) - (entry.alert?.receivedAt ?? 0)),
  ]);
  return otherEnd;
}

function addAlertEntry(editor: BookEditor, entry: BookEntry): void {
  const nearbyAlerts = findNearbyEntries(editor.writer, entry, 'alert');
  if (nearbyAlerts.some(({ repeatIds }) => repeatIds.includes(entry.id))) return;

  const original = nearbyAlerts.find((other) => isRepeatedAlert(other, entry));
  if (original) {
    editor.update(original.id, { repeatIds: [...original.repeatIds, entry.id] });
    return;
  }
  const otherEnd = findOtherEnd(editor.writer, entry, nearbyAlerts);
  if (otherEnd && otherEnd.type !== 'excluded') editor.update(otherEnd.id, { type: 'transfer' });
  editor.put(otherEnd ? { ...entry, type: 'transfer' } : entry);
}

/** The entry that `message` would become. Null unless it reports a transaction in a known currency. */
export function readAlertEntry(
  reader: RecordReader,
  message: AlertMessage,
  region: string | null,
): BookEntry | null {
  const alert = parseBankAlert({ ...message, region });
  if (!alert?.currency) return null;
  const category = chooseCategory(reader, { merchant: alert.merchant ?? '', items: [] });
  return createAlertEntry(message, { ...alert, currency: alert.currency }, category);
}

/** Books the bank alerts among `messages`, whose bodies are masked. Known ids are skipped. */
export function applyMessages(
  writer: RecordWriter,
  messages: readonly AlertMessage[],
  region: string | null,
): void {
  editBook(writer, (editor) => {
    for (const message of messages) {
      if (writer.get('bookEntries', message.id)) continue;
      const entry = readAlertEntry(writer, message, region);
      if (entry) addAlertEntry(editor, entry);
    }
  });
}
