import type { IsoDate } from '@/domain/dates';
import type { Amount } from '@/domain/money';
import type { BookEntry, Bookkeeping } from '@/domain/records';

import { DEFAULT_BOOKKEEPING } from './entries';
import { isMerged } from './matching';

/** One line of the account book. Its id is its receipt's if it has one, else its alert's. */
export interface Transaction extends Bookkeeping {
  id: string;
  date: IsoDate;
  merchant: string;
  amount: Amount;
  currency: string;
  account: string | null;
  receipt: BookEntry | null;
  alert: BookEntry | null;
  /** A receipt that one of several alerts already counts. Totals leave it out until it is settled. */
  isAwaitingMatch: boolean;
}

export interface EntryLookup {
  get(id: string): BookEntry | undefined;
}

function mergeBookkeeping(receipt: BookEntry, alert: BookEntry): Bookkeeping {
  return {
    category: receipt.category === DEFAULT_BOOKKEEPING.category ? alert.category : receipt.category,
    note: receipt.note || alert.note,
    isBusiness: receipt.isBusiness || alert.isBusiness,
    type: receipt.type === DEFAULT_BOOKKEEPING.type ? alert.type : receipt.type,
  };
}

export function findMergedPartner(entries: EntryLookup, entry: BookEntry): BookEntry | undefined {
  return entry.link && isMerged(entry) ? entries.get(entry.link.partnerId) : undefined;
}

/**
 * The transaction with that id. Null for an alert that is part of its receipt's transaction.
 * In a pair the bank gives the money and the date, and the receipt gives the name.
 */
export function getTransaction(entries: EntryLookup, id: string): Transaction | null {
  const entry = entries.get(id);
  if (!entry) return null;
  const partner = findMergedPartner(entries, entry);
  if (partner && entry.origin === 'alert') return null;
  const { date, amount, currency, account } = partner ?? entry;
  const { category, note, isBusiness, type } = partner ? mergeBookkeeping(entry, partner) : entry;
  return {
    id,
    date,
    merchant: entry.merchant || (partner?.merchant ?? ''),
    amount,
    currency,
    account,
    category,
    note,
    isBusiness,
    type,
    receipt: entry.origin === 'receipt' ? entry : null,
    alert: entry.origin === 'alert' ? entry : (partner ?? null),
    isAwaitingMatch: entry.origin === 'receipt' && entry.link?.status === 'ambiguous',
  };
}

/** The capture id first, then the message ids. */
export function getSourceIds({ receipt, alert }: Transaction): string[] {
  return [...(receipt ? [receipt.id] : []), ...(alert ? [alert.id, ...alert.repeatIds] : [])];
}

export function lacksReceipt({ type, receipt, alert }: Transaction): boolean {
  return type === 'expense' && alert !== null && receipt === null;
}
