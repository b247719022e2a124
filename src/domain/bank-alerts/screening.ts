import type { Figure } from './figures';
import { findFirst, type FirstIndexes, hasAny } from './movement';
import type { Message } from './tokenize';

export interface Evidence {
  amount: Figure;
  types: FirstIndexes;
  /** The message names an account, a balance or a reference, as advertisements and people do not. */
  hasBankDetail: boolean;
  hasMerchant: boolean;
  sender: string;
}

const PERSONAL_NUMBER_PATTERN = /^\+?(?:[ ()-]{0,2}\d){10,15}$/;

function findVerbIndex(types: FirstIndexes): number {
  return findFirst(types, 'debited', 'credited', 'refunded', 'sent');
}

function isFailure({ types }: Evidence): boolean {
  // Money returned for a failed payment did move.
  const isReturned = hasAny(types, 'refunded') && !types.has('future');
  return types.has('failure') && !isReturned;
}

function isFuture({ tokens }: Message, { amount, types }: Evidence): boolean {
  const futureIndex = types.get('future');
  if (futureIndex === undefined || findVerbIndex(types) < futureIndex) return false;
  const isInLaterSentence = tokens
    .slice(amount.index, futureIndex)
    .some(({ type }) => type === 'sentenceEnd' || type === 'newline');
  return !(isInLaterSentence && findFirst(types, 'success') < futureIndex);
}

function isPromotion({ amount, types, hasBankDetail }: Evidence): boolean {
  const promotionIndex = types.get('promotion');
  if (promotionIndex === undefined) return false;
  const isCompleted = Math.min(findVerbIndex(types), findFirst(types, 'success')) < Infinity;
  return !hasBankDetail || (!isCompleted && promotionIndex < amount.index);
}

function lacksEvidence({ amount, types, hasBankDetail, hasMerchant, sender }: Evidence): boolean {
  if (types.has('conversation')) return true;
  const hasVerb = findVerbIndex(types) < Infinity;
  if (amount.label === 'fee' && !hasVerb) return true;
  if (hasBankDetail) return false;
  if (PERSONAL_NUMBER_PATTERN.test(sender) && !hasAny(types, 'account', 'card')) return true;
  if (amount.currencies.length === 0 && !hasAny(types, 'success', 'account', 'card', 'amount'))
    return true;
  return !hasVerb && !hasMerchant && !hasAny(types, 'success', 'amount', 'account', 'card');
}

/** False for declined and scheduled payments, reminders, promotions and personal messages. */
export function reportsCompletedTransaction(message: Message, evidence: Evidence): boolean {
  return !(
    isFailure(evidence) ||
    isFuture(message, evidence) ||
    isPromotion(evidence) ||
    lacksEvidence(evidence)
  );
}
