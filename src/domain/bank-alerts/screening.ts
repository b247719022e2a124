import type { Figure } from './figures';
import type { Merchant } from './merchant';
import type { Message, TokenType } from './message';
import { isCancelledPurchase, isRefund, isReturnedAfterFailure } from './movement';
import type { TypeIndex } from './type-index';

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
const STATEMENT_END_TYPES = new Set<TokenType>(['sentenceEnd', 'newline', 'balance', 'limit']);
/** In tokens. */
const MAX_NOUN_DISTANCE = 6;
const MAX_PROSE_WORD_COUNT = 1;
/** Lower-case Latin and Cyrillic, and Arabic, which has no case. */
const PROSE_LETTER_PATTERN = /[a-zà-ÿа-я\u0620-\u06d3]/;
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
  return tokens.slice(amount.index, index).some(({ type }) => STATEMENT_END_TYPES.has(type));
}

/** "has been debited" in the amount's sentence, which "due" or "scheduled" does not undo. */
function isDefiniteDebit(message: Message, { amount, types }: Evidence): boolean {
  // Statements and requests are also "sent" and "received", so only a debit is beyond doubt.
  const verbIndex = types.findFirst('debited');
  if (verbIndex === Infinity) return false;
  const hasAdverb = message.getType(verbIndex - 1) === 'success';
  const hasAuxiliary = message.getType(verbIndex - 1 - Number(hasAdverb)) === 'auxiliary';
  return hasAuxiliary && !isInLaterSentence(message, amount, verbIndex);
}

/** A timed record of a debit stands, whatever a later line advertises. */
function isExcluded(
  message: Message,
  { amount, types, hasTime, hasBankDetail }: Evidence,
): boolean {
  if (!types.has('exclusion')) return false;
  const isRecord = hasTime && hasBankDetail && types.findFirst('debited') < amount.index;
  return !(isRecord && isInLaterSentence(message, amount, types.findFirst('exclusion')));
}

function isFailure(message: Message, evidence: Evidence): boolean {
  const { amount, types } = evidence;
  if (!types.has('failure')) return false;
  const isAboutOtherPayment =
    (isDefiniteDebit(message, evidence) || types.findFirst('refunded') < amount.index) &&
    isInLaterSentence(message, amount, types.findFirst('failure'));
  if (isAboutOtherPayment) return false;
  // Money returned for a failed payment did move.
  const isReturned =
    types.has('refunded') ||
    ((types.has('credited') || types.has('success')) && types.precedes('refund', 'failure')) ||
    isReturnedAfterFailure(types) ||
    (isCancelledPurchase(types) && types.count('failure') === types.count('cancelled'));
  return !isReturned || types.has('future');
}

function isFuture(message: Message, evidence: Evidence): boolean {
  const { amount, types, hasTime } = evidence;
  const futureIndex = types.findFirst('future');
  if (futureIndex === Infinity || findVerbIndex(types) < futureIndex) return false;
  if (isDefiniteDebit(message, evidence)) return false;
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
  const isPayment =
    types.precedes('debited', 'promotion') ||
    types.precedes('sent', 'promotion') ||
    types.precedes('success', 'promotion');
  return !(isAppended && merchant?.isIntroduced && isPayment);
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

function isField(message: Message, amount: Figure): boolean {
  return amount.label === 'amount' && message.getPunctuation(amount.firstIndex - 1) === ':';
}

/** Counts the unknown, uncapitalized words outside the name, to the end of the amount's sentence. */
function countProseWords({ text, tokens }: Message, { amount, merchant }: Evidence): number {
  const { startIndex = 0, endIndex = 0 } = merchant?.span ?? {};
  let wordCount = 0;
  for (const [index, { type, start }] of tokens.entries()) {
    if (type === 'sentenceEnd' && index > amount.index) break;
    const isInName = index >= startIndex && index < endIndex;
    if (type === 'word' && !isInName && PROSE_LETTER_PATTERN.test(text.charAt(start)))
      wordCount += 1;
  }
  return wordCount;
}

/**
 * An alert without a verb is terse. Sentences around a mere noun, as in "your purchase needs your
 * approval", say something that the vocabulary does not cover.
 */
function isUnknownNotice(message: Message, evidence: Evidence): boolean {
  const { amount, types, hasTime } = evidence;
  const isRecord =
    hasTime ||
    amount.sign !== null ||
    isField(message, amount) ||
    types.has('success') ||
    types.has('reference');
  if (isRecord || findVerbIndex(types) < Infinity || types.has('balance')) return false;
  const hasNoun = NOUN_TYPES.some((type) => types.has(type));
  return countProseWords(message, evidence) > (hasNoun ? MAX_PROSE_WORD_COUNT : 0);
}

/** True for the fee of a transfer whose own amount, in an earlier sentence, was not readable. */
function followsTransfer(message: Message, { amount, types }: Evidence): boolean {
  if (!types.hasSequence('sent', 'to')) return false;
  return message.findIndex('sentenceEnd', types.findFirst('sent')) < amount.index;
}

function lacksEvidence(message: Message, evidence: Evidence): boolean {
  const { amount, types, hasBankDetail, hasTime, merchant, sender } = evidence;
  const hasVerb = findVerbIndex(types) < Infinity;
  const isBooked = types.has('outgoing') && types.has('balance') && hasTime;
  if (amount.label === 'fee' && !hasVerb && !isBooked) return true;
  if (amount.label === 'fee' && followsTransfer(message, evidence)) return true;
  if (hasBankDetail) return !hasVerb && !hasTime && !merchant && !isTelegraphic(evidence);
  // Shops confirm orders with a link; a bank that adds one also names the account or the payee.
  if (!merchant?.isIntroduced && message.tokens.some(({ type }) => type === 'url')) return true;
  const namesAccount = types.has('account') || types.has('card');
  if (!namesAccount && PERSONAL_NUMBER_PATTERN.test(sender)) return true;
  if (isField(message, amount) || types.has('success')) return false;
  if (amount.currencies.length === 0 && !namesAccount) return true;
  // A noun such as "payment" also appears in bills and offers.
  return !hasVerb && !merchant?.isIntroduced && !(hasTime && (namesAccount || merchant !== null));
}

/**
 * A lender or a biller confirms a payment that the user's bank reports too. It is no income, and as
 * spending it would count twice.
 */
function isAcknowledgement(message: Message, { amount, types }: Evidence): boolean {
  const isPayment = types.findFirst('outgoing') < amount.index;
  if (!isPayment || !types.has('credited') || types.has('debited')) return false;
  const isToBiller = types.hasSequence('possessive', 'outgoing') && !types.has('account');
  const isToLender =
    types.has('loan') && !isInLaterSentence(message, amount, types.findFirst('loan'));
  if (types.hasSequence('toUser', 'account')) return false;
  const namesCardOrPayer = types.has('card') || types.has('cardBill') || types.has('from');
  return (isToBiller || isToLender) && !namesCardOrPayer && !isRefund(types);
}

/** False for declined and scheduled payments, reminders, promotions and personal messages. */
export function reportsCompletedTransaction(message: Message, evidence: Evidence): boolean {
  return !(
    isExcluded(message, evidence) ||
    isFailure(message, evidence) ||
    isFuture(message, evidence) ||
    isPromotion(message, evidence) ||
    isUnknownNotice(message, evidence) ||
    isAcknowledgement(message, evidence) ||
    lacksEvidence(message, evidence)
  );
}
