import { findDuplicate } from '@/domain/duplicates';
import type {
  Capture,
  CaptureContent,
  CardFields,
  Draft,
  Extraction,
  FormEdits,
  ReceiptFields,
} from '@/domain/records';
import type { FormContext } from '@/domain/validation';

import {
  getCardValues,
  getReceiptValues,
  parseCardValues,
  parseReceiptValues,
} from './form-values';

export type FieldName = keyof ReceiptFields | keyof CardFields;

const CONFIDENCE_THRESHOLD = 0.6;

/** Every receipt has these. Any other field that is empty was most likely never printed. */
const EXPECTED_FIELDS: readonly string[] = ['merchant', 'date', 'total', 'currency'];

/** The fields under the confidence threshold that the user has not changed. */
export function listFlaggedFields(extraction: Extraction | null, edits: FormEdits): FieldName[] {
  const readings: Record<string, { value: string | unknown[] | null; confidence: number }> =
    extraction?.fields ?? {};
  return Object.entries(readings)
    .filter(([name, { value, confidence }]) => {
      const isRelevant = Boolean(value?.length) || EXPECTED_FIELDS.includes(name);
      return isRelevant && confidence < CONFIDENCE_THRESHOLD && !(name in edits);
    })
    .map(([name]) => name as FieldName);
}

export type DraftAssessment =
  | { state: 'ready'; content: CaptureContent }
  | { state: 'extracting' | 'failed' | 'incomplete' | 'flagged' | 'duplicate' };

/**
 * `ready` means that "Save all" can take the draft unseen. The item sum is not considered: a tip,
 * a fee or a missed line makes it differ on many receipts whose fields are all correct.
 */
export function assessDraft(
  draft: Draft,
  captures: Iterable<Capture>,
  context: FormContext,
): DraftAssessment {
  if (draft.status === 'extracting') return { state: 'extracting' };
  if (draft.error !== null) return { state: 'failed' };
  if (draft.extraction === null) return { state: 'incomplete' };

  const content =
    draft.kind === 'receipt'
      ? parseReceiptValues(getReceiptValues(draft, context), context)
      : parseCardValues(getCardValues(draft), context);
  if (findDuplicate({ images: draft.images, content }, captures)) return { state: 'duplicate' };

  const isFlagged = content === null || listFlaggedFields(draft.extraction, draft.edits).length > 0;
  return isFlagged ? { state: 'flagged' } : { state: 'ready', content };
}
