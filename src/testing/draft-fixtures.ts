import { FULL_CROP } from '@/domain/crop';
import type { Draft, Extraction, ReceiptFields } from '@/domain/records';
import type { FormContext } from '@/domain/validation';

export const FORM_CONTEXT: FormContext = {
  locale: 'en-US',
  region: 'US',
  defaultCurrency: 'USD',
  today: '2026-09-10',
};

export function createField<Value, Alternative = never>(
  value: Value,
  confidence = 0.95,
  alternatives: Alternative[] = [],
): { value: Value; confidence: number; alternatives: Alternative[]; boundingBox: null } {
  return { value, confidence, alternatives, boundingBox: null };
}

export function createReceiptExtraction(fields: Partial<ReceiptFields> = {}): Extraction {
  return {
    kind: 'receipt',
    fields: {
      merchant: createField('Juniper Lane Cafe'),
      date: createField('2026-09-04'),
      total: createField('18.40'),
      currency: createField('USD'),
      tax: createField(null, 0),
      paymentMethod: createField('card'),
      items: createField([], 0),
      ...fields,
    },
  };
}

/** A receipt draft that has been read without any flag. */
export function createDraft(changes: Partial<Draft> = {}): Draft {
  const id = changes.id ?? 'draft-1';
  return {
    id,
    kind: 'receipt',
    batchId: 'batch-1',
    images: [
      {
        fileName: `${id}.jpg`,
        mediaKey: null,
        mimeType: 'image/jpeg',
        hash: `hash-of-${id}`,
        stage: 'converted',
        crop: FULL_CROP,
        hasConversionFailed: false,
      },
    ],
    status: 'draft',
    error: null,
    extraction: createReceiptExtraction(),
    edits: {},
    createdAt: '2026-09-10T09:00:00.000Z',
    ...changes,
  };
}
