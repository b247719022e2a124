import * as v from 'valibot';

export const TRANSACTION_TYPES = ['expense', 'refund', 'income', 'transfer', 'excluded'] as const;

/** What the user decides about a transaction. `category` is free text, as it is in the spreadsheet. */
export const bookkeepingSchema = v.object({
  category: v.string(),
  note: v.string(),
  isBusiness: v.boolean(),
  type: v.picklist(TRANSACTION_TYPES),
});

const alertDetailsSchema = v.object({
  sender: v.string(),
  /** With codes and card numbers masked. */
  body: v.string(),
  /** Epoch milliseconds. */
  receivedAt: v.number(),
  isPasted: v.boolean(),
  kind: v.picklist(['payment', 'refund', 'deposit', 'withdrawal', 'cardBill', 'ownTransfer']),
  reference: v.nullable(v.string()),
  balance: v.nullable(v.string()),
});

const entryLinkSchema = v.object({
  partnerId: v.string(),
  /**
   * `matched` and `confirmed` entries form one transaction, and only the user undoes `confirmed`.
   * `ambiguous` entries stay apart until the user chooses, with the receipt left out of totals.
   */
  status: v.picklist(['ambiguous', 'matched', 'confirmed']),
});

/** One receipt or one bank alert. A transaction is an entry, or a linked pair of them. */
export const bookEntrySchema = v.object({
  ...bookkeepingSchema.entries,
  /** The capture id or the message id. */
  id: v.string(),
  /** `sheet` is a row that the user typed into the spreadsheet. */
  origin: v.picklist(['receipt', 'alert', 'sheet']),
  date: v.string(),
  merchant: v.string(),
  /** The name that the receipt or alert gave, which survives a rename. */
  sourceMerchant: v.string(),
  /** Unsigned. */
  amount: v.string(),
  currency: v.string(),
  direction: v.picklist(['debit', 'credit']),
  /** The last digits of the card or account. */
  account: v.nullable(v.string()),
  isCash: v.boolean(),
  /** Null for a receipt, and for an alert that this phone knows only from the spreadsheet. */
  alert: v.nullable(alertDetailsSchema),
  /** Ids of further messages that reported the same transaction. */
  repeatIds: v.array(v.string()),
  link: v.nullable(entryLinkSchema),
  /** Entries that the user said are a different purchase. */
  rejectedIds: v.array(v.string()),
  /** Read from the spreadsheet rather than created on this phone. */
  isImported: v.boolean(),
  /** A Transactions row with this id was read or queued. */
  hasRow: v.boolean(),
});

/** An index of entries by origin, currency, amount and day, so that matching scans no others. */
export const matchIndexSchema = v.object({ id: v.string(), entryIds: v.array(v.string()) });

/** A category that the user chose, by normalized merchant name. */
export const merchantRuleSchema = v.object({ id: v.string(), category: v.string() });

export type TransactionType = (typeof TRANSACTION_TYPES)[number];
export type Bookkeeping = v.InferOutput<typeof bookkeepingSchema>;
export type AlertDetails = v.InferOutput<typeof alertDetailsSchema>;
export type EntryLink = v.InferOutput<typeof entryLinkSchema>;
export type BookEntry = v.InferOutput<typeof bookEntrySchema>;
