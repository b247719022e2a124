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

function addAlertEntry(editor: BookEditor, entry: BookEntry): void {
  const nearbyAlerts = findNearbyEntries(editor.writer, entry, 'alert');
  if (nearbyAlerts.some(({ repeatIds }) => repeatIds.includes(entry.id))) return;

  const original = nearbyAlerts.find((other) => isRepeatedAlert(other, entry));
  if (original) {
    editor.update(original.id, { repeatIds: [...original.repeatIds, entry.id] });
    return;
  }
  const otherEnds = nearbyAlerts.filter((other) => isOwnTransfer(other, entry));
  for (const { id, type } of otherEnds) {
    if (type !== 'excluded') editor.update(id, { type: 'transfer' });
  }
  editor.put(otherEnds.length > 0 ? { ...entry, type: 'transfer' } : entry);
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
