import type { Figure } from './figures';
import type { Merchant } from './merchant';
import type { TypeIndex } from './movement';
import { getTokenText, type Message } from './tokenize';

export interface Evidence {
  amount: Figure;
  types: TypeIndex;
  /** The message names an account, a balance or a reference, as advertisements and people do not. */
  hasBankDetail: boolean;
  merchant: Merchant | null;
  /** It states a time of day, as notices and bills do not. */
  hasTime: boolean;
  sender: string;
}

const NOUN_TYPES = ['outgoing', 'incoming', 'refund', 'movement', 'cash', 'cardBill'] as const;
/** In tokens. */
const MAX_NOUN_DISTANCE = 6;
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

function isFuture(message: Message, { amount, types, hasTime }: Evidence): boolean {
  const futureIndex = types.findFirst('future');
  if (futureIndex === Infinity || findVerbIndex(types) < futureIndex) return false;
  // A purchase alert may go on to say when the card's bill is due.
  const isPurchase =
    types.precedes('success', 'future') ||
    types.precedes('at', 'future') ||
    (hasTime && types.precedes('balance', 'future'));
  return !(isPurchase && isInLaterSentence(message, amount, futureIndex));
}

function isPromotion(
  message: Message,
  { amount, types, hasBankDetail, merchant }: Evidence,
): boolean {
  const promotionIndex = types.findFirst('promotion');
  if (promotionIndex === Infinity) return false;
  // "Get $20", "you can transfer $500".
  if (promotionIndex < amount.index && promotionIndex >= amount.firstIndex - 2) return true;
  const isAppended = isInLaterSentence(message, amount, promotionIndex);
  if (hasBankDetail) {
    const isCompleted = findVerbIndex(types) < Infinity || types.has('success');
    return !isCompleted && !isAppended;
  }
  // Banks append advertisements to real payments; advertisers announce credits that never came.
  return !(isAppended && merchant?.isIntroduced && types.precedes('debited', 'promotion'));
}

/** "Withdrawal 500 THB", unlike a notice that mentions withdrawals somewhere. */
function isTelegraphic({ amount, types }: Evidence): boolean {
  const isNear = NOUN_TYPES.some(
    (type) => Math.abs(types.findFirst(type) - amount.index) <= MAX_NOUN_DISTANCE,
  );
  return (
    isNear ||
    amount.sign !== null ||
    amount.label === 'amount' ||
    types.has('balance') ||
    types.has('success')
  );
}

function lacksEvidence(message: Message, evidence: Evidence): boolean {
  const { amount, types, hasBankDetail, hasTime, merchant, sender } = evidence;
  const hasVerb = findVerbIndex(types) < Infinity;
  if (amount.label === 'fee' && !hasVerb) return true;
  if (hasBankDetail) return !hasVerb && !hasTime && !merchant && !isTelegraphic(evidence);
  // Shops confirm orders with a link; a bank that adds one also names the account or the payee.
  if (!merchant?.isIntroduced && message.tokens.some(({ type }) => type === 'url')) return true;
  const namesAccount = types.has('account') || types.has('card');
  if (!namesAccount && PERSONAL_NUMBER_PATTERN.test(sender)) return true;
  const isField = amount.label === 'amount' && getTokenText(message, amount.firstIndex - 1) === ':';
  if (isField || types.has('success')) return false;
  if (amount.currencies.length === 0 && !namesAccount) return true;
  // A noun such as "payment" also appears in bills and offers.
  return !hasVerb && !merchant?.isIntroduced && !(hasTime && (namesAccount || merchant !== null));
}

/** False for declined and scheduled payments, reminders, promotions and personal messages. */
export function reportsCompletedTransaction(message: Message, evidence: Evidence): boolean {
  return !(
    evidence.types.has('exclusion') ||
    isFailure(evidence) ||
    isFuture(message, evidence) ||
    isPromotion(message, evidence) ||
    lacksEvidence(message, evidence)
  );
}
