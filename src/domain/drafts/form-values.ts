import { upperFirst } from 'es-toolkit';

import { formatPhone } from '@/domain/phones';
import type {
  CaptureContent,
  CardData,
  CardFields,
  Draft,
  ReceiptFields,
  ReceiptFormValues,
} from '@/domain/records';
import {
  cardFormSchema,
  createReceiptFormSchema,
  type FormContext,
  toCardData,
  toReceiptData,
  toReceiptFormValues,
} from '@/domain/validation';

function getReceiptFields({ extraction }: Draft): ReceiptFields | null {
  return extraction?.kind === 'receipt' ? extraction.fields : null;
}

function getCardFields({ extraction }: Draft): CardFields | null {
  return extraction?.kind === 'card' ? extraction.fields : null;
}

/** The receipt form before the user's edits. */
export function getExtractedReceiptValues(draft: Draft, context: FormContext): ReceiptFormValues {
  const fields = getReceiptFields(draft);
  // A photographed receipt has its own date, and defaulting to today would hide that it is unread.
  const defaultDate = draft.images.length === 0 ? context.today : '';
  return toReceiptFormValues(
    {
      merchant: fields?.merchant.value ?? '',
      date: fields?.date.value ?? defaultDate,
      total: fields?.total.value ?? '',
      currency: fields?.currency.value ?? context.defaultCurrency,
      tax: fields?.tax.value ?? null,
      paymentMethod: upperFirst(fields?.paymentMethod.value ?? ''),
      items: fields?.items.value ?? [],
    },
    context,
  );
}

/** The card form before the user's edits. */
export function getExtractedCardValues(draft: Draft): CardData {
  const fields = getCardFields(draft);
  return {
    fullName: fields?.fullName.value ?? '',
    company: fields?.company.value ?? '',
    title: fields?.title.value ?? '',
    phones: fields?.phones.value.map(formatPhone) ?? [],
    emails: fields?.emails.value ?? [],
    address: fields?.address.value ?? '',
    website: fields?.website.value ?? '',
  };
}

export function getReceiptValues(draft: Draft, context: FormContext): ReceiptFormValues {
  return { ...getExtractedReceiptValues(draft, context), ...draft.edits };
}

export function getCardValues(draft: Draft): CardData {
  return { ...getExtractedCardValues(draft), ...draft.edits };
}

/** Returns null if `values` are not valid. */
export function parseReceiptValues(
  values: ReceiptFormValues,
  context: FormContext,
): CaptureContent | null {
  return createReceiptFormSchema(context).isValidSync(values)
    ? { kind: 'receipt', data: toReceiptData(values, context) }
    : null;
}

/** Returns null if `values` are not valid. */
export function parseCardValues(values: CardData, context: FormContext): CaptureContent | null {
  return cardFormSchema.isValidSync(values)
    ? { kind: 'card', data: toCardData(values, context) }
    : null;
}
