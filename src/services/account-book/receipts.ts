import { pick } from 'es-toolkit';

import type { RecordWriter } from '@/data/database';
import { createReceiptEntry } from '@/domain/account-book';
import type { Bookkeeping, ReceiptCapture } from '@/domain/records';

import { changeTransaction, getBookkeeping } from './bookkeeping';
import { type BookEditor, editBook } from './editor';
import { unlinkEntry } from './links';

/** Creates the receipt's entry with a suggested category, or updates it from the receipt. */
export function putReceiptEntry(editor: BookEditor, { id, data }: ReceiptCapture): void {
  const entry = createReceiptEntry(id, data, getBookkeeping(editor.writer, id, data));
  const previous = editor.writer.get('bookEntries', id);
  if (!previous) {
    editor.put(entry);
    return;
  }
  editor.update(id, {
    ...pick(entry, ['date', 'amount', 'currency', 'isCash', 'sourceMerchant']),
    // A name that the user gave the transaction stays until the receipt's own name changes.
    merchant: entry.sourceMerchant === previous.sourceMerchant ? previous.merchant : entry.merchant,
  });
}

/** Books a saved or edited receipt. Without `bookkeeping` it keeps or suggests the values. */
export function applyReceipt(
  writer: RecordWriter,
  receipt: ReceiptCapture,
  bookkeeping?: Bookkeeping,
): void {
  editBook(writer, (editor) => {
    putReceiptEntry(editor, receipt);
    if (bookkeeping) changeTransaction(editor, receipt.id, bookkeeping);
  });
}

/** An alert that was matched with the receipt stays, as a transaction of its own. */
export function removeReceipt(writer: RecordWriter, captureId: string): void {
  editBook(writer, (editor) => {
    unlinkEntry(editor, captureId);
    editor.remove(captureId);
  });
}
