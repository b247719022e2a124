import { isUnspacedLetter, startsWithLowerCase } from './characters';
import type { Figure } from './figures';
import type { Message, Token, TokenType } from './message';
import type { Direction } from './movement';
import { isAttached, isCapitalized } from './name-boundaries';
import { type NameSpan, readFieldSpan, readNameSpan, readQuotedSpan } from './name-span';

export interface NameSearch {
  message: Message;
  sender: string;
  amount: Figure;
  direction: Direction;
  footerIndex: number;
  /** Index of the first date or time; the token count without one. */
  dateIndex: number;
  /** Index of the end of the amount's sentence. */
  sentenceEndIndex: number;
  /** Index of the balance or limit after the amount. Prose after it is the bank's own. */
  summaryIndex: number;
  /** Index of the end of that balance's or limit's sentence. */
  summaryEndIndex: number;
  /** Index of the first word outside the vocabulary. */
  firstWordIndex: number;
  /** Tokens that belong to a sum of money, and so end a name. */
  moneyIndexes: ReadonlySet<number>;
}

export interface NameCandidate {
  span: NameSpan;
  /** Index of the word that introduces the name, such as "at"; -1 without one. */
  leadIndex: number;
  /** How strongly that word promises the other party; 0 without one. */
  leadScore: number;
  /** It is the value of a field, as in "Merchant KITE" or "To: JANE". */
  isLabelled: boolean;
}

const LEAD_SCORES: Record<Direction, ReadonlyMap<TokenType, number>> = {
  debit: new Map<TokenType, number>([
    ['at', 18],
    ['to', 16],
    ['merchantLabel', 14],
    ['ambiguousTo', 13],
    ['from', 10],
    ['for', 9],
    ['reference', 7],
    ['by', 5],
    ['of', 3],
  ]),
  credit: new Map<TokenType, number>([
    ['from', 18],
    ['at', 15],
    ['merchantLabel', 14],
    ['by', 12],
    ['of', 9],
    ['for', 9],
    ['reference', 7],
    ['to', 2],
  ]),
};
/** From this score on, a lead promises a name, so vocabulary words may be part of it. */
export const MIN_EXPLICIT_SCORE = 14;
const UPPER_CASE_PATTERN = /^[A-Z]{2}/;
const IBAN_START_PATTERN = /^[A-Z]{2}\d{0,2}\*\*/;
/** Terms that can be a name's first word, as in "NEW ERA OPTICALS" and "LA GRACE". */
const NAME_PREFIX_TYPES = new Set<TokenType>(['filler', 'qualifier', 'of', 'possibleCode']);
const MAX_SKIPPED_TOKEN_COUNT = 6;
const MIN_PARTY_NUMBER_LENGTH = 6;

/** A label is a name's first word in "STORE 24" and "Business Supplies", but not in "Agent - JANE". */
function startsName(message: Message, index: number): boolean {
  const nextText = message.getText(index + 1);
  if (!isCapitalized(message, index) || nextText === ':' || nextText === '-') return false;
  if (isPartyNumber(message, index + 1) && !isAttached(message, index + 1)) return false;
  return UPPER_CASE_PATTERN.test(message.getText(index)) || !UPPER_CASE_PATTERN.test(nextText);
}

/** A phone's, an agent's or an account's number, unlike the "7" of "7 ELEVEN". */
function isPartyNumber(message: Message, index: number): boolean {
  const type = message.getType(index);
  if (type === 'masked') return true;
  if (type === 'word')
    return IBAN_START_PATTERN.test(message.getText(index) + message.getText(index + 1));
  const text = message.getText(index);
  const isSetOff = text.length >= 4 && message.getPunctuation(index + 1) === '-';
  return (
    type === 'number' &&
    (text.length >= MIN_PARTY_NUMBER_LENGTH || text.startsWith('0') || isSetOff)
  );
}

/** Skips to the holder in "LOTUS A/c XX9876 of JANE". */
function skipAccountOfHolder(message: Message, index: number): number {
  const isAccountOfHolder =
    message.getType(index + 1) === 'account' &&
    message.getType(index + 2) === 'masked' &&
    message.getType(index + 3) === 'of';
  return isAccountOfHolder ? index + 3 : index;
}

/** Skips the colon after a lead, and what precedes the name, as in "to agent 0712345678 - JANE". */
function findNameStart(message: Message, leadIndex: number, isExplicit: boolean): number {
  let index = isExplicit ? skipAccountOfHolder(message, leadIndex + 1) : leadIndex + 1;
  for (; index <= leadIndex + MAX_SKIPPED_TOKEN_COUNT; index += 1) {
    const type = message.getType(index);
    const text = message.getText(index);
    const isSkipped =
      type === 'punctuation' ||
      isPartyNumber(message, index) ||
      (isExplicit && type === 'account' && isPartyNumber(message, index + 1)) ||
      // A label can have a line of its own.
      (type === 'newline' &&
        index === leadIndex + 1 &&
        message.getType(leadIndex) === 'merchantLabel') ||
      (type === 'of' && startsWithLowerCase(text, 0)) ||
      (type === 'merchantLabel' && !startsName(message, index));
    if (!isSkipped) break;
  }
  return index;
}

function readIntroducedCandidate(
  { message, moneyIndexes }: NameSearch,
  leadIndex: number,
  leadScore: number,
): NameCandidate | null {
  const leadType = message.getType(leadIndex);
  // In "linked to VPA jane@bank" the label is the better lead.
  if (leadScore < MIN_EXPLICIT_SCORE && message.getType(leadIndex + 1) === 'merchantLabel')
    return null;
  const startIndex = findNameStart(message, leadIndex, leadScore >= MIN_EXPLICIT_SCORE);
  // A reference that is words, as in "Ref: J SMITH", names the other party.
  const isReference = leadType === 'reference';
  if (isReference && (startIndex > leadIndex + 2 || /\d/.test(message.getText(startIndex))))
    return null;
  const isLabelled =
    leadType === 'merchantLabel' || (!isReference && message.getPunctuation(leadIndex + 1) === ':');
  const separatorType = message.getType(leadIndex - 1);
  const isField = isLabelled && (separatorType === 'newline' || separatorType === 'sentenceEnd');
  const span =
    readQuotedSpan(message, startIndex - 1) ??
    (isField ? readFieldSpan(message, startIndex, moneyIndexes, separatorType) : null) ??
    readNameSpan(message, startIndex, moneyIndexes, leadScore >= MIN_EXPLICIT_SCORE);
  return span && { span, leadIndex, leadScore, isLabelled };
}

/** True at the start of "UPI/DR/500112/KITE". */
export function isRoutingPath(message: Message, index: number): boolean {
  return message.getType(index) === 'movement' && message.getPunctuation(index + 1) === '/';
}

function canStartName(message: Message, index: number, { type, start, end }: Token): boolean {
  const { text } = message;
  if (type === 'word' || type === 'identifier') {
    // A lower-case name is likely only as a clause's subject: "…; jane doe credited".
    return message.getPunctuation(index - 1) === ';' || !startsWithLowerCase(text, start);
  }
  if (type === 'address') return true;
  if (isRoutingPath(message, index)) return true;
  // The Korean mark of a company.
  if (type === 'punctuation') return text.startsWith('(주)', start);
  if (NAME_PREFIX_TYPES.has(type) && text[end] === ' ' && message.getType(index + 1) === 'word')
    return [index, index + 1].every((position) =>
      UPPER_CASE_PATTERN.test(message.getText(position)),
    );
  // Without spaces, a name can start with a digit or a term: "11번가", "승인테크".
  return message.getType(index + 1) === 'word' && isUnspacedLetter(text.charCodeAt(end));
}

function readBareCandidate(
  { message, moneyIndexes }: NameSearch,
  index: number,
  token: Token,
): NameCandidate | null {
  const span = canStartName(message, index, token)
    ? readNameSpan(message, index, moneyIndexes, false)
    : readQuotedSpan(message, index);
  return span && { span, leadIndex: -1, leadScore: 0, isLabelled: false };
}

/** Lists, in order and without overlaps, what follows each lead and each run of unknown words. */
export function listNameCandidates(search: NameSearch): NameCandidate[] {
  const { message, direction, footerIndex } = search;
  const leadScores = LEAD_SCORES[direction];
  const candidates: NameCandidate[] = [];
  for (let index = 0; index < footerIndex; index += 1) {
    const token = message.tokens[index];
    if (!token) break;
    const leadScore = token.isTerm ? leadScores.get(token.type) : undefined;
    let candidate = leadScore ? readIntroducedCandidate(search, index, leadScore) : null;
    candidate ??= readBareCandidate(search, index, token);
    if (!candidate) continue;
    candidates.push(candidate);
    index = candidate.span.endIndex - 1;
  }
  return candidates;
}
