import { pick, pickBy } from 'es-toolkit';

import type { RecordReader, RecordWriter } from '@/data/database';
import {
  DEFAULT_BOOKKEEPING,
  findMergedPartner,
  getDirection,
  getMerchantKey,
  getTransaction,
  type Purchase,
  suggestCategory,
} from '@/domain/account-book';
import type { Bookkeeping } from '@/domain/records';

import type { BookEditor } from './editor';
import { confirmPair } from './links';

export type TransactionChanges = Partial<Bookkeeping & { merchant: string }>;

/** The category that the user last chose for this merchant, or else a suggestion. */
export function chooseCategory(reader: RecordReader, purchase: Purchase): string {
  const rule = reader.get('merchantRules', getMerchantKey(purchase.merchant));
  return rule?.category ?? suggestCategory(purchase);
}

export function rememberCategory(
  writer: RecordWriter,
  merchants: string[],
  category: string,
): void {
  for (const id of merchants.map(getMerchantKey)) {
    if (id !== '') writer.put('merchantRules', { id, category });
  }
}

/** The values of a saved receipt, or the suggested ones for a new receipt. */
export function getBookkeeping(
  reader: RecordReader,
  captureId: string,
  purchase: Purchase,
): Bookkeeping {
  const transaction = getTransaction(reader.getCollection('bookEntries'), captureId);
  return transaction
    ? pick(transaction, ['category', 'note', 'isBusiness', 'type'])
    : { ...DEFAULT_BOOKKEEPING, category: chooseCategory(reader, purchase) };
}

/** Applies the user's `changes` to both entries of a pair, so that they survive a split. */
export function changeTransaction(
  editor: BookEditor,
  id: string,
  changes: TransactionChanges,
): void {
  const entries = editor.writer.getCollection('bookEntries');
  const entry = entries.get(id);
  const transaction = getTransaction(entries, id);
  if (!entry || !transaction) return;
  const partner = findMergedPartner(entries, entry);
  const { merchant = entry.merchant, ...bookkeeping } = pickBy(
    changes,
    (value, key) => value !== transaction[key],
  );
  const { category = transaction.category, type = transaction.type } = bookkeeping;

  if (category !== transaction.category) {
    const merchants = [merchant, entry.sourceMerchant, partner?.sourceMerchant ?? ''];
    rememberCategory(editor.writer, merchants, category);
  }
  // A bank states the direction; on a receipt it follows the type.
  const isUnmatchedReceipt = entry.origin === 'receipt' && !partner;
  const direction = isUnmatchedReceipt ? getDirection(type) : entry.direction;
  editor.update(id, { ...bookkeeping, merchant, direction });
  if (!partner) return;
  editor.update(partner.id, bookkeeping);
  // Another type could otherwise disqualify the pair and count the purchase twice.
  if (type !== transaction.type) confirmPair(editor, id, partner.id);
}
