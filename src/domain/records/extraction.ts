import * as v from 'valibot';

/** In fractions of the image at `pageIndex`. */
const boundingBoxSchema = v.object({
  pageIndex: v.number(),
  x: v.number(),
  y: v.number(),
  width: v.number(),
  height: v.number(),
});

const readingEntries = { confidence: v.number(), boundingBox: v.nullable(boundingBoxSchema) };

const textFieldSchema = v.object({
  ...readingEntries,
  value: v.nullable(v.string()),
  alternatives: v.array(v.string()),
});

const textListFieldSchema = v.object({
  ...readingEntries,
  value: v.array(v.string()),
  alternatives: v.array(v.string()),
});

const itemListSchema = v.array(v.object({ name: v.string(), qty: v.number(), amount: v.string() }));

const receiptFieldsSchema = v.object({
  merchant: textFieldSchema,
  date: textFieldSchema,
  total: textFieldSchema,
  currency: textFieldSchema,
  tax: textFieldSchema,
  paymentMethod: textFieldSchema,
  items: v.object({
    ...readingEntries,
    value: itemListSchema,
    /** Printed lines that were not taken as items, such as a tip or a service charge. */
    alternatives: v.optional(itemListSchema, []),
  }),
});

const cardFieldsSchema = v.object({
  fullName: textFieldSchema,
  company: textFieldSchema,
  title: textFieldSchema,
  phones: textListFieldSchema,
  emails: textListFieldSchema,
  address: textFieldSchema,
  website: textFieldSchema,
});

/** The response of `POST /extract`, as a draft stores it. */
export const extractionSchema = v.variant('kind', [
  v.object({ kind: v.literal('receipt'), fields: receiptFieldsSchema }),
  v.object({ kind: v.literal('card'), fields: cardFieldsSchema }),
]);

export type BoundingBox = v.InferOutput<typeof boundingBoxSchema>;
export type ReceiptFields = v.InferOutput<typeof receiptFieldsSchema>;
export type CardFields = v.InferOutput<typeof cardFieldsSchema>;
export type Extraction = v.InferOutput<typeof extractionSchema>;
