import { updateSyncSettings } from '@/data/database';

import type { AccountContext } from '../context';
import { changeTransaction, type TransactionChanges } from './bookkeeping';
import { type BookEditor, editBook } from './editor';
import { confirmPair, rejectPair } from './links';
import { enqueueAllTransactions } from './rows';

function writeBook(account: AccountContext, change: (editor: BookEditor) => void): Promise<void> {
  return account.database.write((writer) => editBook(writer, change));
}

/** A changed category is remembered for the merchant. */
export function editTransaction(
  account: AccountContext,
  id: string,
  changes: TransactionChanges,
): Promise<void> {
  return writeBook(account, (editor) => changeTransaction(editor, id, changes));
}

/** Makes a receipt and an alert one transaction, whose id is `receiptId`. */
export function confirmMatch(
  account: AccountContext,
  receiptId: string,
  alertId: string,
): Promise<void> {
  return writeBook(account, (editor) => confirmPair(editor, receiptId, alertId));
}

/** Splits a match or dismisses a suggestion. */
export function rejectMatch(
  account: AccountContext,
  receiptId: string,
  alertId: string,
): Promise<void> {
  return writeBook(account, (editor) => rejectPair(editor, receiptId, alertId));
}

/** Switching on writes every transaction, including those booked while it was off. */
export function setAccountBookEnabled(account: AccountContext, isEnabled: boolean): Promise<void> {
  return account.database.write((writer) => {
    updateSyncSettings(writer, { accountBookEnabled: isEnabled });
    if (isEnabled) enqueueAllTransactions(writer);
  });
}
