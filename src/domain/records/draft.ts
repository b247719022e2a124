import * as v from 'valibot';

import { captureImageSchema, cardDataSchema } from './capture';
import { extractionSchema } from './extraction';
import { bookkeepingSchema } from './transaction';

const cropSchema = v.object({
  rotation: v.picklist([0, 90, 180, 270]),
  region: v.object({ left: v.number(), top: v.number(), right: v.number(), bottom: v.number() }),
});

const draftImageSchema = v.object({
  ...captureImageSchema.entries,
  fileName: v.string(),
  /**
   * awaitingCrop: the original, shown on the Crop screen.
   * unconverted: the original, to be cropped by `crop` and downscaled.
   * serverConverted: a PDF or an image that the phone cannot decode, which is uploaded as it is.
   * converted: a JPEG that the phone can show.
   * rejected: a file that the server refused.
   */
  stage: v.picklist(['awaitingCrop', 'unconverted', 'serverConverted', 'converted', 'rejected']),
  crop: cropSchema,
  hasConversionFailed: v.boolean(),
});

const itemFormSchema = v.object({ name: v.string(), qty: v.string(), amount: v.string() });

/** The receipt form holds text as it was typed, valid or not. */
const receiptFormSchema = v.object({
  merchant: v.string(),
  date: v.string(),
  total: v.string(),
  currency: v.string(),
  tax: v.string(),
  paymentMethod: v.string(),
  items: v.array(itemFormSchema),
});

const formEditsSchema = v.partial(
  v.object({
    ...receiptFormSchema.entries,
    ...cardDataSchema.entries,
    bookkeeping: bookkeepingSchema,
  }),
);

/** A capture that the user has not saved. Saving turns it into a Capture with the same id. */
export const draftSchema = v.object({
  id: v.string(),
  kind: v.picklist(['receipt', 'card']),
  /** Shared by the drafts of one pick or one camera session, which are reviewed as a stack. */
  batchId: v.string(),
  images: v.array(draftImageSchema),
  /** `extracting` until conversion, upload and extraction have finished or one has failed. */
  status: v.picklist(['draft', 'extracting']),
  /** The code of that failure. */
  error: v.nullable(v.string()),
  extraction: v.nullable(extractionSchema),
  /** The fields that the user changed. Stored apart, so that no extraction can overwrite them. */
  edits: formEditsSchema,
  createdAt: v.string(),
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type DraftImage = v.InferOutput<typeof draftImageSchema>;
export type ItemFormValues = v.InferOutput<typeof itemFormSchema>;
export type ReceiptFormValues = v.InferOutput<typeof receiptFormSchema>;
export type FormEdits = v.InferOutput<typeof formEditsSchema>;
