import * as v from 'valibot';

const receiptItemSchema = v.object({ name: v.string(), qty: v.number(), amount: v.string() });

/** Amounts are decimal strings, `date` is an ISO date and `currency` is an ISO 4217 code. */
const receiptDataSchema = v.object({
  merchant: v.string(),
  date: v.string(),
  total: v.string(),
  currency: v.string(),
  tax: v.nullable(v.string()),
  paymentMethod: v.nullable(v.string()),
  items: v.array(receiptItemSchema),
});

export const cardDataSchema = v.object({
  fullName: v.string(),
  company: v.string(),
  title: v.string(),
  phones: v.array(v.string()),
  emails: v.array(v.string()),
  address: v.string(),
  website: v.string(),
});

export const captureImageSchema = v.object({
  /** In the documents directory. Null for a restored image that has not been downloaded. */
  fileName: v.nullable(v.string()),
  /** Null until the image is uploaded. */
  mediaKey: v.nullable(v.string()),
  mimeType: v.string(),
  /** A digest of the source file, to detect the same image captured twice. */
  hash: v.nullable(v.string()),
});

const commonEntries = {
  id: v.string(),
  images: v.array(captureImageSchema),
  status: v.picklist(['queued', 'syncing', 'synced', 'failed']),
  /** The error code of the last failed attempt. */
  error: v.nullable(v.string()),
  /** A hint only: users sort and delete rows. */
  sheetRow: v.nullable(v.number()),
  /** The last read of the spreadsheet did not find this capture's row. */
  isRowMissing: v.boolean(),
  /** Epoch milliseconds until which a deletion can be undone. Null unless the user deleted it. */
  deleteAt: v.nullable(v.number()),
  createdAt: v.string(),
  updatedAt: v.string(),
};

/** A capture that the user saved. Until then it is a draft, and no row is written for it. */
export const captureSchema = v.variant('kind', [
  v.object({ ...commonEntries, kind: v.literal('receipt'), data: receiptDataSchema }),
  v.object({ ...commonEntries, kind: v.literal('card'), data: cardDataSchema }),
]);

export type ReceiptData = v.InferOutput<typeof receiptDataSchema>;
export type CardData = v.InferOutput<typeof cardDataSchema>;
export type CaptureImage = v.InferOutput<typeof captureImageSchema>;
export type Capture = v.InferOutput<typeof captureSchema>;
export type CaptureKind = Capture['kind'];
export type ReceiptCapture = Extract<Capture, { kind: 'receipt' }>;
export type CaptureContent =
  { kind: 'receipt'; data: ReceiptData } | { kind: 'card'; data: CardData };
