import { deburr } from 'es-toolkit';

import { areAmountsEqual } from '@/domain/money';
import type { Capture, CaptureContent, CardData, ReceiptData } from '@/domain/records';

export type DuplicateReason = 'image' | 'purchase' | 'email' | 'phone';

export interface Duplicate {
  capture: Capture;
  reason: DuplicateReason;
}

export interface DuplicateCandidate {
  images: readonly { hash: string | null }[];
  /** Null while the form is not valid. */
  content: CaptureContent | null;
}

/** Enough trailing digits to identify a line with or without its country code or trunk prefix. */
const COMPARED_DIGIT_COUNT = 9;

function getMerchantKey(merchant: string): string {
  return deburr(merchant)
    .toLowerCase()
    .replace(/[\s.,'’&*#()/-]/g, '');
}

function getPhoneKey(phone: string): string {
  return phone.replace(/\D/g, '').slice(-COMPARED_DIGIT_COUNT);
}

function haveCommonKey(
  left: readonly string[],
  right: readonly string[],
  getKey: (text: string) => string,
): boolean {
  return left.some((entry) => right.some((other) => getKey(entry) === getKey(other)));
}

function isSamePurchase(left: ReceiptData, right: ReceiptData): boolean {
  return (
    left.date === right.date &&
    left.currency === right.currency &&
    areAmountsEqual(left.total, right.total) &&
    getMerchantKey(left.merchant) === getMerchantKey(right.merchant)
  );
}

function findCardReason(left: CardData, right: CardData): DuplicateReason | null {
  if (haveCommonKey(left.emails, right.emails, (email) => email.toLowerCase())) return 'email';
  return haveCommonKey(left.phones, right.phones, getPhoneKey) ? 'phone' : null;
}

function findReason(
  { images, content }: DuplicateCandidate,
  capture: Capture,
): DuplicateReason | null {
  const hasSameImage = images.some(
    ({ hash }) => hash !== null && capture.images.some((image) => image.hash === hash),
  );
  if (hasSameImage) return 'image';
  if (content?.kind === 'receipt' && capture.kind === 'receipt') {
    return isSamePurchase(content.data, capture.data) ? 'purchase' : null;
  }
  if (content?.kind === 'card' && capture.kind === 'card') {
    return findCardReason(content.data, capture.data);
  }
  return null;
}

/** Finds a saved capture that `candidate` appears to repeat. */
export function findDuplicate(
  candidate: DuplicateCandidate,
  captures: Iterable<Capture>,
): Duplicate | null {
  for (const capture of captures) {
    const reason = capture.deleteAt === null ? findReason(candidate, capture) : null;
    if (reason) return { capture, reason };
  }
  return null;
}
