import type { AlertKind, BankAlert } from '@/domain/bank-alerts';
import { toIsoDate } from '@/domain/dates';
import { normalizeAmount } from '@/domain/money';
import type {
  AlertDetails,
  BookEntry,
  Bookkeeping,
  ReceiptData,
  TransactionType,
} from '@/domain/records';

import { DEFAULT_CATEGORY } from './category-keywords';

export interface AlertMessage {
  id: string;
  sender: string;
  body: string;
  /** Epoch milliseconds. */
  receivedAt: number;
}

/** The sender under which a message that the user pasted is logged. */
export const PASTED_SENDER = 'Pasted';

export const DEFAULT_BOOKKEEPING: Bookkeeping = {
  category: DEFAULT_CATEGORY,
  note: '',
  isBusiness: false,
  type: 'expense',
};

const TYPES_BY_KIND: Record<AlertKind, TransactionType> = {
  payment: 'expense',
  refund: 'refund',
  deposit: 'income',
  withdrawal: 'transfer',
  cardBill: 'transfer',
  ownTransfer: 'transfer',
};

const CASH_PATTERN = /^(?:cash|bar\b|barzahlung|efectivo|dinheiro|esp[eè]ces|contanti|налич|현금)/i;

type RequiredValues = Pick<
  BookEntry,
  'id' | 'origin' | 'date' | 'merchant' | 'amount' | 'currency'
>;

export function getDirection(type: TransactionType): BookEntry['direction'] {
  return type === 'refund' || type === 'income' ? 'credit' : 'debit';
}

export function createEntry(values: RequiredValues & Partial<BookEntry>): BookEntry {
  return {
    ...DEFAULT_BOOKKEEPING,
    sourceMerchant: values.merchant,
    direction: getDirection(values.type ?? DEFAULT_BOOKKEEPING.type),
    account: null,
    isCash: false,
    alert: null,
    repeatIds: [],
    link: null,
    rejectedIds: [],
    isImported: false,
    hasRow: false,
    ...values,
    amount: normalizeAmount(values.amount, values.currency),
  };
}

export function createReceiptEntry(
  captureId: string,
  { merchant, date, total, currency, paymentMethod }: ReceiptData,
  bookkeeping: Bookkeeping,
): BookEntry {
  return createEntry({
    ...bookkeeping,
    id: captureId,
    origin: 'receipt',
    date,
    merchant,
    amount: total,
    currency,
    isCash: CASH_PATTERN.test(paymentMethod?.trim() ?? ''),
  });
}

export function createAlertEntry(
  { id, sender, body, receivedAt }: AlertMessage,
  alert: BankAlert & { currency: string },
  category: string,
): BookEntry {
  const details: AlertDetails = {
    sender,
    body,
    receivedAt,
    isPasted: sender === PASTED_SENDER,
    kind: alert.kind,
    reference: alert.reference,
    balance: alert.balance,
  };
  return createEntry({
    id,
    origin: 'alert',
    date: toIsoDate(receivedAt),
    merchant: alert.merchant ?? '',
    amount: alert.amount,
    currency: alert.currency,
    direction: alert.direction,
    account: alert.accountLast4,
    type: TYPES_BY_KIND[alert.kind],
    category,
    alert: details,
  });
}
