import { isEqual } from 'es-toolkit';

import type { RowValues } from '@/api';
import { getSyncSettings, type RecordWriter } from '@/data/database';
import {
  type EntryLookup,
  formatMatchMarkers,
  getSourceIds,
  getTransaction,
} from '@/domain/account-book';

import { enqueueAppend, enqueueClear, enqueueNewRow, enqueueUpdate } from '../outbox/enqueue';

export type TransactionRow = RowValues['Transactions'];

export interface SheetRow {
  id: string;
  values: TransactionRow;
}

/** Null when no transaction has that id. */
export function getTransactionRow(entries: EntryLookup, id: string): TransactionRow | null {
  const transaction = getTransaction(entries, id);
  if (!transaction) return null;
  const { date, merchant, amount, currency, category, account, note } = transaction;
  return {
    date,
    merchant,
    amount,
    currency,
    // The Summary tab must leave out what the app's total leaves out.
    type: transaction.isAwaitingMatch ? 'excluded' : transaction.type,
    category,
    account: account ?? '',
    business: transaction.isBusiness,
    note,
    sourceIds: [...getSourceIds(transaction), ...formatMatchMarkers(transaction)],
  };
}

function setHasRow(writer: RecordWriter, id: string, hasRow: boolean): void {
  const entry = writer.get('bookEntries', id);
  if (entry && entry.hasRow !== hasRow) writer.put('bookEntries', { ...entry, hasRow });
}

/** Queues the whole row of one transaction, if the account book is switched on. */
export function enqueueTransaction(writer: RecordWriter, id: string): void {
  const row = getTransactionRow(writer.getCollection('bookEntries'), id);
  if (!row || !getSyncSettings(writer).accountBookEnabled) return;
  const enqueueRow = writer.get('bookEntries', id)?.hasRow ? enqueueAppend : enqueueNewRow;
  enqueueRow(writer, 'Transactions', id, row);
  setHasRow(writer, id, true);
}

/** For a new spreadsheet, an emptied tab, or the account book being switched on. */
export function enqueueAllTransactions(writer: RecordWriter): void {
  const entries = writer.list('bookEntries');
  entries.sort((first, second) => (first.date < second.date ? -1 : 1));
  for (const { id } of entries) enqueueTransaction(writer, id);
}

/** Queues whatever brings the row of `id` from its state in `previousEntries` to its present one. */
export function enqueueRowChange(
  writer: RecordWriter,
  previousEntries: EntryLookup,
  id: string,
): void {
  const previousRow = getTransactionRow(previousEntries, id);
  const row = getTransactionRow(writer.getCollection('bookEntries'), id);
  if (isEqual(row, previousRow)) return;
  const hasRow = previousEntries.get(id)?.hasRow ?? false;
  if (!row) {
    // Also while the account book is off, or switching it on would count the row again.
    if (hasRow) enqueueClear(writer, 'Transactions', id);
    setHasRow(writer, id, false);
  } else if (!hasRow || !previousRow) {
    enqueueTransaction(writer, id);
  } else if (getSyncSettings(writer).accountBookEnabled) {
    enqueueUpdate(writer, 'Transactions', id, row, previousRow);
  }
}
