import type { Message, TokenType } from './message';
import type { NameSearch } from './name-candidates';
import { getSpanText, isQuoted, type NameSpan } from './name-span';
import { WEIGHTS } from './name-weights';

const USER_OR_CHANNEL_TYPES = new Set<TokenType>([
  'greeting',
  'possessive',
  'toUser',
  'fromUser',
  'via',
]);
const FIELD_START_TYPES = new Set<TokenType>([
  'date',
  'newline',
  'outgoing',
  'recurring',
  'incoming',
  'debited',
  'withdrawn',
]);
const FIELD_END_TYPES = new Set<TokenType>([
  'sentenceEnd',
  'newline',
  'punctuation',
  'date',
  'none',
]);
const HEADED_TYPES = new Set<TokenType>([
  'date',
  'masked',
  'outgoing',
  'incoming',
  'debited',
  'credited',
]);
const PURCHASE_PATTERN = /^(?:bill|order|purchase|subscription|top-?up|recharge)\b/;
const MAX_APPOSITION_TOKEN_COUNT = 4;

function isAtMessageEdge(message: Message, { startIndex, endIndex }: NameSpan): boolean {
  if (startIndex <= 1) {
    // A name stops before a word with a colon, as in "Lotus Bank:".
    const nextIndex = endIndex + Number(message.getType(endIndex) === 'word');
    return /^[:!\]]$/.test(message.getText(nextIndex));
  }
  const isLast = endIndex >= message.tokens.length - 1;
  return isLast && /^(?:[-.]|bank of)$/i.test(message.getText(startIndex - 1));
}

/** The "Lotus" of "Lotus 01/05 10:15 Deposit $5" and "Lotus Deposit $5". */
function isHeading({ message, amount, firstWordIndex }: NameSearch, span: NameSpan): boolean {
  if (span.startIndex !== firstWordIndex || span.endIndex > amount.index) return false;
  const hasLineBreak = message.getType(span.endIndex) === 'newline';
  return HEADED_TYPES.has(message.getType(span.endIndex + Number(hasLineBreak)));
}

/** "Nothing to do" and "Clear balance $5", unlike "Spent $5. KITE. Balance $9". */
function startsProse({ message, sentenceEndIndex }: NameSearch, span: NameSpan): boolean {
  if (message.getText(span.endIndex) === '?') return true;
  if (span.startIndex < sentenceEndIndex || message.getType(span.startIndex - 1) !== 'sentenceEnd')
    return false;
  const hasLowerCaseWord = / [a-zà-ÿа-я]{3}/.test(getSpanText(message, span));
  return hasLowerCaseWord || !FIELD_END_TYPES.has(message.getType(span.endIndex));
}

/** What stands between a name and its verb in "JANE (0712***678) has sent you". */
function isApposition(message: Message, index: number): boolean {
  const type = message.getType(index);
  return type === 'masked' || type === 'auxiliary' || '()-'.includes(message.getPunctuation(index));
}

function isSubjectOfVerb({ message, amount }: NameSearch, span: NameSpan): boolean {
  const maxIndex = span.endIndex + MAX_APPOSITION_TOKEN_COUNT;
  let index = span.endIndex + Number(isQuoted(message, span));
  while (index < maxIndex && isApposition(message, index)) index += 1;
  const type = message.getType(index);
  if (type !== 'debited')
    return type === 'credited' || type === 'refunded' || type === 'sent' || type === 'toUser';
  // "Kite Books charged $5" and "Kite Books charged your card", unlike "Lotus debited from".
  const hasObject = index + 1 === amount.firstIndex || message.getType(index + 1) === 'possessive';
  return hasObject && span.endIndex - span.startIndex > 1;
}

/** Scores the order of the name, the amount, the date and the balance. */
function scoreOrder(search: NameSearch, { startIndex, endIndex }: NameSpan): number {
  const { amount, dateIndex, summaryIndex, summaryEndIndex } = search;
  const isAfterAmount = startIndex > amount.index;
  let score: number = isAfterAmount ? WEIGHTS.afterAmount : WEIGHTS.beforeAmount;
  if (startIndex > dateIndex || (isAfterAmount && endIndex === dateIndex))
    score += WEIGHTS.besideDate;
  if (startIndex > summaryEndIndex) return score + WEIGHTS.proseAfterSummary;
  return startIndex > summaryIndex ? score + WEIGHTS.afterSummary : score;
}

/** Scores the tokens that touch the name. */
function scoreNeighbors({ message, amount }: NameSearch, span: NameSpan): number {
  const previousIndex = message.findPreviousIndex(span.startIndex);
  const previousType = message.getType(previousIndex);
  let score = 0;
  if (previousIndex === amount.lastIndex || FIELD_START_TYPES.has(previousType))
    score += WEIGHTS.fieldPosition;
  if ('(['.includes(message.getPunctuation(span.startIndex - 1)))
    score += previousType === 'masked' ? WEIGHTS.afterPartyNumber : WEIGHTS.inBrackets;
  if (isQuoted(message, span)) score += WEIGHTS.inQuotes;
  if (USER_OR_CHANNEL_TYPES.has(previousType) || message.getType(span.endIndex) === 'honorific')
    score += WEIGHTS.namesUserOrChannel;
  return score;
}

/** One capitalized word needs more evidence than several do. */
function scoreSingleWord(search: NameSearch, span: NameSpan): number {
  const { message, amount } = search;
  if (isHeading(search, span) || isAtMessageEdge(message, span)) return WEIGHTS.singleWordAtEdge;
  const followingType = message.getType(span.endIndex);
  const endsField = followingType === 'newline' || followingType === 'amount';
  const isWord = message.getType(span.startIndex) !== 'address';
  return isWord && span.endIndex < amount.firstIndex && !endsField ? WEIGHTS.singleWordInClause : 0;
}

/** Scores a name that no word introduces by what surrounds it. */
export function scorePosition(search: NameSearch, span: NameSpan): number {
  const { message } = search;
  if (message.getType(span.endIndex) === 'postposition') return WEIGHTS.beforePostposition;
  const isPossessed = message.getType(span.startIndex - 1) === 'possessive';
  if (isPossessed && PURCHASE_PATTERN.test(message.getText(span.endIndex)))
    return WEIGHTS.beforePurchase;
  let score = scoreOrder(search, span) + scoreNeighbors(search, span);
  if (isSubjectOfVerb(search, span)) return score + WEIGHTS.subjectOfVerb;
  if (span.endIndex - span.startIndex === 1) score += scoreSingleWord(search, span);
  else if (isAtMessageEdge(message, span)) score += WEIGHTS.messageEdge;
  return startsProse(search, span) ? score + WEIGHTS.startsProse : score;
}
