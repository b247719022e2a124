import type { Figure } from './figures';
import type { TypeIndex } from './movement';
import type { Message } from './tokenize';

export interface Evidence {
  amount: Figure;
  types: TypeIndex;
  /** The message names an account, a balance or a reference, as advertisements and people do not. */
  hasBankDetail: boolean;
  hasMerchant: boolean;
  sender: string;
}

const PERSONAL_NUMBER_PATTERN = /^\+?(?:[ ()-]{0,2}\d){10,15}$/;

function findVerbIndex(types: TypeIndex): number {
  return Math.min(
    types.findFirst('debited'),
    types.findFirst('credited'),
    types.findFirst('refunded'),
    types.findFirst('sent'),
  );
}

function isInLaterSentence({ tokens }: Message, amount: Figure, index: number): boolean {
  return tokens
    .slice(amount.index, index)
    .some(({ type }) => type === 'sentenceEnd' || type === 'newline');
}

function isFailure({ types }: Evidence): boolean {
  // Money returned for a failed payment did move.
  const isReturned =
    types.has('refunded') || (types.has('credited') && types.precedes('refund', 'failure'));
  return types.has('failure') && (!isReturned || types.has('future'));
}

function isFuture(message: Message, { amount, types }: Evidence): boolean {
  const futureIndex = types.findFirst('future');
  if (futureIndex === Infinity || findVerbIndex(types) < futureIndex) return false;
  // A purchase alert may go on to say when the card's bill is due.
  const isPurchase = types.precedes('success', 'future') || types.precedes('at', 'future');
  return !(isPurchase && isInLaterSentence(message, amount, futureIndex));
}

function isPromotion(
  message: Message,
  { amount, types, hasBankDetail, hasMerchant }: Evidence,
): boolean {
  const promotionIndex = types.findFirst('promotion');
  if (promotionIndex === Infinity) return false;
  const completionIndex = Math.min(findVerbIndex(types), types.findFirst('success'));
  if (hasBankDetail)
    return completionIndex === Infinity && !isInLaterSentence(message, amount, promotionIndex);
  // Banks append advertisements to real payments; advertisers announce credits that never came.
  const isPayment = hasMerchant && types.precedes('debited', 'promotion');
  return !(isPayment && isInLaterSentence(message, amount, promotionIndex));
}

function lacksEvidence({ amount, types, hasBankDetail, hasMerchant, sender }: Evidence): boolean {
  if (types.has('conversation')) return true;
  const hasVerb = findVerbIndex(types) < Infinity;
  if (amount.label === 'fee' && !hasVerb) return true;
  if (hasBankDetail) return false;
  const namesAccount = types.has('account') || types.has('card');
  if (PERSONAL_NUMBER_PATTERN.test(sender) && !namesAccount) return true;
  if (namesAccount || types.has('success') || types.has('amount')) return false;
  return amount.currencies.length === 0 || (!hasVerb && !hasMerchant);
}

/** False for declined and scheduled payments, reminders, promotions and personal messages. */
export function reportsCompletedTransaction(message: Message, evidence: Evidence): boolean {
  return !(
    isFailure(evidence) ||
    isFuture(message, evidence) ||
    isPromotion(message, evidence) ||
    lacksEvidence(evidence)
  );
}
