import { isEqual, pick, uniq } from 'es-toolkit';

import { getSyncSettings, type RecordReader, type RecordWriter } from '@/data/database';
import {
  createEntry,
  createReceiptEntry,
  DEFAULT_CATEGORY,
  findMergedPartner,
  getTransaction,
} from '@/domain/account-book';
import { getAbsoluteAmount, normalizeAmount } from '@/domain/money';
import { type BookEntry, getJobId, type ReceiptCapture } from '@/domain/records';

import { enqueueClear } from '../outbox/enqueue';
import { takeAbsorbedEdits } from './absorbed-edits';
import { changeTransaction, chooseCategory, getBookkeeping, rememberCategory } from './bookkeeping';
import { type BookEditor, createBookEditor, editBook } from './editor';
import { confirmPair, rejectPair, unlinkEntry } from './links';
import { adoptMatchState, markPendingRows, type ParsedRow, parseRow } from './pending-matches';
import { putReceiptEntry } from './receipts';
import type { SheetRow, TransactionRow } from './rows';

interface SheetRecords {
  /** Every readable row of the Transactions tab. */
  transactionRows: readonly SheetRow[];
  /** The receipts that this read added or changed. */
  receipts: readonly ReceiptCapture[];
}

const CAPTURE_ID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;

function getOrigin(reader: RecordReader, { id, values }: SheetRow): BookEntry['origin'] {
  if (reader.get('captures', id)) return 'receipt';
  if (!values.sourceIds.includes(id)) return 'sheet';
  return CAPTURE_ID_PATTERN.test(id) ? 'receipt' : 'alert';
}

function getMoneyValues(
  values: TransactionRow,
): Pick<BookEntry, 'date' | 'amount' | 'currency' | 'account'> {
  const amount = normalizeAmount(getAbsoluteAmount(values.amount), values.currency);
  return { date: values.date, currency: values.currency, account: values.account || null, amount };
}

function importEntry(
  editor: BookEditor,
  id: string,
  origin: BookEntry['origin'],
  values: TransactionRow,
): void {
  const { writer } = editor;
  if (writer.get('bookEntries', id)) return;
  const capture = writer.get('captures', id);
  const receipt = capture?.kind === 'receipt' ? capture.data : null;
  const { merchant, category, note, type, business: isBusiness } = values;
  const bookkeeping = { category, note, type, isBusiness };
  const entry = receipt
    ? createReceiptEntry(id, receipt, bookkeeping)
    : createEntry({ ...getMoneyValues(values), ...bookkeeping, id, origin, merchant });
  editor.put({ ...entry, isImported: true });
  // A category that differs from the suggestion was the user's correction.
  if (category !== chooseCategory(writer, { merchant, items: receipt?.items ?? [] })) {
    rememberCategory(writer, [merchant], category);
  }
}

/** Follows a match or a split that another phone made. */
function adoptLink(
  editor: BookEditor,
  { id, values, matchState }: ParsedRow,
  alertId: string | undefined,
  listedIds: Set<string>,
): void {
  const entries = editor.writer.getCollection('bookEntries');
  const receipt = entries.get(id);
  const partnerId = receipt && findMergedPartner(entries, receipt)?.id;
  if (partnerId === alertId) return;
  if (alertId) {
    importEntry(editor, alertId, 'alert', values);
    confirmPair(editor, id, alertId);
    editor.update(alertId, { hasRow: false });
  } else if (partnerId && listedIds.has(partnerId) && matchState.pending) {
    // A further candidate reopened the match, which the user has not rejected.
    unlinkEntry(editor, id);
  } else if (partnerId && listedIds.has(partnerId)) {
    // A split gives the alert a row. Without one, the other phone wrote before it knew of the match.
    rejectPair(editor, id, partnerId);
  }
}

/** `listedIds` are the ids that any row of the tab has, or lists as a source. */
function adoptRow(editor: BookEditor, row: ParsedRow, listedIds: Set<string>): void {
  const { id, values } = row;
  const origin = editor.writer.get('bookEntries', id)?.origin ?? getOrigin(editor.writer, row);
  importEntry(editor, id, origin, values);
  const messageIds = values.sourceIds.filter((sourceId) => origin === 'alert' || sourceId !== id);
  if (origin === 'receipt') adoptLink(editor, row, messageIds[0], listedIds);

  const transaction = getTransaction(editor.writer.getCollection('bookEntries'), id);
  if (!transaction) return;
  const { alert } = transaction;
  const moneyEntryId = alert?.id ?? id;
  const repeatIds = uniq([...(alert?.repeatIds ?? []), ...messageIds.slice(1)]);
  const money = getMoneyValues(values);
  const isMoneyChanged = !isEqual(
    money,
    pick(transaction, ['date', 'amount', 'currency', 'account']),
  );
  // A retyped amount or date must not undo the match.
  if (alert && origin === 'receipt' && isMoneyChanged) confirmPair(editor, id, alert.id);
  editor.update(moneyEntryId, { ...money, repeatIds });
  editor.update(id, { hasRow: true });
  changeTransaction(editor, id, {
    ...pick(values, ['merchant', 'category', 'note', 'type']),
    isBusiness: values.business,
  });
}

function fillCategory(row: ParsedRow): ParsedRow {
  return { ...row, values: { ...row.values, category: row.values.category || DEFAULT_CATEGORY } };
}

/** Rows that this phone has changed since, or has not been sending, are out of date. */
function isRowCurrent(reader: RecordReader, { id, values }: SheetRow): boolean {
  const isKnown = reader.get('bookEntries', id) !== undefined;
  if (isKnown && !getSyncSettings(reader).accountBookEnabled) return false;
  return [id, ...values.sourceIds].every(
    (key) => !reader.get('jobs', getJobId('Transactions', key)),
  );
}

/**
 * Takes over what a read of the spreadsheet found. It queues a write only when the read changed a
 * receipt, or brought the counterpart of a receipt or an alert that was created or edited here,
 * or found a pending receipt's row without its marker.
 */
export function applySheetRecords(
  writer: RecordWriter,
  { transactionRows, receipts }: SheetRecords,
): void {
  markPendingRows(writer, transactionRows);
  const rows = transactionRows.map(parseRow);
  const knownEntries = writer.getCollection('bookEntries');
  const absorbedIds = new Set(
    rows.flatMap(({ id, values }) => values.sourceIds.filter((sourceId) => sourceId !== id)),
  );
  const listedIds = new Set([...absorbedIds, ...rows.map(({ id }) => id)]);
  const absorbedEdits = takeAbsorbedEdits(writer, rows);
  const currentRows = rows.filter((row) => isRowCurrent(writer, row));
  const importer = createBookEditor(writer);
  for (const row of currentRows) {
    if (!absorbedIds.has(row.id)) adoptRow(importer, fillCategory(row), listedIds);
    // Two phones wrote at once: this phone's alert also has a place in its receipt's row.
    else if (knownEntries.get(row.id)?.isImported === false)
      enqueueClear(writer, 'Transactions', row.id);
  }
  for (const row of currentRows) adoptMatchState(importer, row);
  for (const { id, data } of receipts) {
    if (writer.get('bookEntries', id)) continue;
    const entry = createReceiptEntry(id, data, getBookkeeping(writer, id, data));
    importer.put({ ...entry, isImported: true });
  }

  editBook(writer, (editor) => {
    for (const id of importer.affectedIds) editor.affectedIds.add(id);
    for (const receipt of receipts) {
      if (knownEntries.has(receipt.id)) putReceiptEntry(editor, receipt);
    }
    for (const { transactionId, changes } of absorbedEdits) {
      changeTransaction(editor, transactionId, changes);
    }
  });
}
