import {
  continuesWord,
  endsWithDecimals,
  isDigit,
  isSpacedLetter,
  isUnspacedLetter,
  MASK_CHARACTER,
  skipAlphanumerics,
  skipDigits,
  startsWithLowerCase,
} from './characters';
import { matchTerm } from './lexicon';
import { Message, type Token, type TokenType } from './message';

const NEWLINE = 0x0a;
const SPACE = 0x20;
const HASH = 0x23;
const ASTERISK = 0x2a;
const AT_SIGN = 0x40;
const LETTER_X = 0x78;
const BULLET = MASK_CHARACTER.charCodeAt(0);
const COMMA = 0x2c;
const HYPHEN = 0x2d;
const COLON = 0x3a;
const FULL_STOP = 0x2e;
const MAX_NUMBER_DIGIT_COUNT = 24;
const NO_CURRENCIES: readonly string[] = [];

// All patterns are sticky and their repetitions bounded, so tokenizing is linear in the length.
const NUMBER_PATTERN =
  /(?:[1-9]\d{0,2}(?:[ ']\d{3}){1,4}(?![\d/:-])(?:[.,]\d{1,2})?|\d{1,24}(?:,\d{2,3}(?!\d)){0,6}(?:\.\d{3}(?!\d)){0,4}(?:[.,]\d{1,4})?)(?!\d)/y;
const MONEY_PATTERN = /\d{1,3}(?:[.,]\d{3})(?!\d)|\d{1,7}[.,]\d\d(?![\d.,]?\d)/y;
const DATE_PATTERN =
  /\d{4}[-/.]\d\d?[-/.]\d\d?(?!\d)|\d\d?([-/.])\d\d?\1\d\d(?:\d\d)?|\d\d?[-/ ]?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?(?![a-z])(?:[-/ ]?\d{2,4}(?![\d.,]\d))?|\d\d?(?::\d\d){1,2}(?: ?[ap]m\b)?|\d\d?[/-]\d\d?(?![\d.,-]?\d)/iy;
const MONTH_FIRST_DATE_PATTERN =
  /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\.? \d\d?(?:, \d{4})?(?![\d.]\d)/iy;
const MASKED_PATTERN =
  /(?:\d[\d-]{0,15})?(?:[x*•#]|\.{2,4}(?=\d{3}))(?:[x*•#\d]|[-.](?=[x*•]|\d{1,4}(?![\d.,/-]))){1,32}(?![a-z])/iy;
const URL_PATTERN = /https?:\/\/\S{1,300}/iy;
const ADDRESS_PATTERN =
  /[a-z\d][\w.-]{0,48}@[a-z][a-z\d]{1,24}|(?:www\.)?[a-z\d][a-z\d-]{1,40}\.(?:com|net|org|io|co|ly|in|ae|sa|ru|de|fr)(?:\.[a-z]{2})?\b/iy;

/** A full stop after an initial or a title, as in "M. K. Stores", with four characters before it. */
const INITIALS_PATTERN = /(?:.. [A-Z]|. (?:M[RrSs]|Dr|St)| M[Rr/][Ss])\. [A-Z]/y;

const ATTACHED_SENTENCE_PATTERN = /[A-Z][a-z]{2}/y;
const SENTENCE_START_TYPES: ReadonlySet<TokenType> = new Set<TokenType>([
  'balance',
  'limit',
  'fee',
  'promotion',
  'future',
  'warning',
  'contact',
  'filler',
  'possessive',
]);

/** Labels that banks abbreviate, after which a full stop does not end the sentence. */
const ABBREVIATED_TYPES: ReadonlySet<TokenType> = new Set<TokenType>([
  'currency',
  'balance',
  'limit',
  'account',
  'reference',
  'amount',
]);

function createToken(type: TokenType, start: number, end: number): Token {
  return { type, start, end, isTerm: false, currencies: NO_CURRENCIES };
}

function matchPattern(pattern: RegExp, type: TokenType, text: string, start: number): Token | null {
  pattern.lastIndex = start;
  return pattern.test(text) ? createToken(type, start, pattern.lastIndex) : null;
}

/** Extends `token` when it is only the first part of a URL or an address. */
function extendToAddress(text: string, token: Token): Token {
  const { start, end } = token;
  if (end + 1 >= text.length) return token;
  const code = text.charCodeAt(end);
  const canContinue = code === FULL_STOP || code === AT_SIGN || code === HYPHEN || code === COLON;
  if (!canContinue || text.charCodeAt(end + 1) <= SPACE) return token;
  if (code === COLON && text[end + 1] !== '/') return token;
  // The "@" of "spent@KITE" and "9.99@KITE" means "at".
  const isTermOrSum = token.isTerm || (token.type === 'number' && endsWithDecimals(text, end));
  if (code === AT_SIGN && isTermOrSum && !startsWithLowerCase(text, end + 1)) return token;
  return code === COLON
    ? (matchPattern(URL_PATTERN, 'url', text, start) ?? token)
    : (matchPattern(ADDRESS_PATTERN, 'address', text, start) ?? token);
}

function readNumeric(text: string, start: number): Token {
  const digitsEnd = skipDigits(text, start);
  const digitCount = digitsEnd - start;
  const nextCode = digitsEnd < text.length ? text.charCodeAt(digitsEnd) : SPACE;
  // No date or group continues such a run after a space.
  if (nextCode <= SPACE && digitCount >= 4 && digitCount <= MAX_NUMBER_DIGIT_COUNT)
    return createToken('number', start, digitsEnd);
  const canBeDate = (digitCount <= 2 || digitCount === 4) && nextCode !== COMMA;
  const canBeMasked = nextCode === HYPHEN || canStartMask(text, digitsEnd);
  const token =
    (canBeDate ? matchPattern(DATE_PATTERN, 'date', text, start) : null) ??
    (canBeMasked ? matchPattern(MASKED_PATTERN, 'masked', text, start) : null);
  if (token) return token;
  const number = matchPattern(NUMBER_PATTERN, 'number', text, start);
  const end = number?.end ?? start;
  const hasUnknownSuffix =
    end < text.length &&
    continuesWord(text.charCodeAt(start), text.charCodeAt(end)) &&
    !hasTermSuffix(text, end);
  if (number && !hasUnknownSuffix) return number;
  return createToken('identifier', start, skipAlphanumerics(text, end));
}

/** True for "50DR" and "90MT", and false for a reference such as "4DR7K". */
function hasTermSuffix(text: string, index: number): boolean {
  const match = matchTerm(text, index);
  return match !== null && !isDigit(text.charCodeAt(match.end));
}

function readTerm(text: string, start: number): Token | null {
  const match = matchTerm(text, start);
  if (!match) return null;
  const { role, currencies } = match.term;
  const nextCode = match.end < text.length ? text.charCodeAt(match.end) : SPACE;
  // The "A" of "A7K9" is no word.
  const isShortPrefix =
    isDigit(nextCode) && match.end - start < 3 && /[a-z]/i.test(text.charAt(start));
  if (isShortPrefix && role !== 'currency') return null;
  // The "원" of "병원" is no currency.
  if (role === 'currency' && start > 0 && isUnspacedLetter(text.charCodeAt(start))) {
    if (!/\d ?$/.test(text.slice(Math.max(0, start - 2), start))) return null;
  }
  const hasFullStop = nextCode === FULL_STOP && ABBREVIATED_TYPES.has(role);
  return { type: role, start, end: match.end + Number(hasFullStop), isTerm: true, currencies };
}

function readUnspacedWord(text: string, start: number): Token {
  let end = start + 1;
  while (end < text.length && isUnspacedLetter(text.charCodeAt(end)) && !readTerm(text, end))
    end += 1;
  return createToken('word', start, end);
}

/** Digits belong to a word, as in "K9", unless they start a sum of money, as in "Total1,540.00". */
function findWordEnd(text: string, start: number): number {
  const end = skipAlphanumerics(text, start);
  if (!isDigit(text.charCodeAt(end - 1))) return end;
  let digitsStart = end - 1;
  while (isDigit(text.charCodeAt(digitsStart - 1))) digitsStart -= 1;
  MONEY_PATTERN.lastIndex = digitsStart;
  return MONEY_PATTERN.test(text) ? digitsStart : end;
}

function readWord(text: string, start: number): Token {
  const end = findWordEnd(text, start);
  const isBeforeDigit =
    end - start >= 3 && end + 1 < text.length && isDigit(text.charCodeAt(end + 1));
  const date = isBeforeDigit ? matchPattern(MONTH_FIRST_DATE_PATTERN, 'date', text, start) : null;
  return date ?? createToken('word', start, end);
}

function endsInitials(text: string, index: number): boolean {
  INITIALS_PATTERN.lastIndex = index - 4;
  return index >= 4 && INITIALS_PATTERN.test(text);
}

/** To save characters, banks omit the space between sentences: "at KITE.Total due", "4410.Win". */
function startsAttachedSentence(text: string, index: number): boolean {
  ATTACHED_SENTENCE_PATTERN.lastIndex = index;
  if (!ATTACHED_SENTENCE_PATTERN.test(text)) return false;
  const role = matchTerm(text, index)?.term.role;
  return (
    isDigit(text.charCodeAt(index - 2)) || (role !== undefined && SENTENCE_START_TYPES.has(role))
  );
}

function readPunctuation(text: string, start: number): Token {
  const character = text.charAt(start);
  const isTerminator = character === '.' || character === '!' || character === '?';
  const isBeforeSpace = start + 1 === text.length || text.charCodeAt(start + 1) <= SPACE;
  const isSentenceEnd =
    isTerminator &&
    (isBeforeSpace ? !endsInitials(text, start) : startsAttachedSentence(text, start + 1));
  return createToken(isSentenceEnd ? 'sentenceEnd' : 'punctuation', start, start + 1);
}

function canStartMask(text: string, index: number): boolean {
  if (index + 1 >= text.length) return false;
  const code = text.charCodeAt(index);
  if (code === FULL_STOP) return text.charCodeAt(index + 1) === FULL_STOP;
  return (code | 0x20) === LETTER_X || code === ASTERISK || code === HASH || code === BULLET;
}

function readToken(text: string, start: number): Token {
  const code = text.charCodeAt(start);
  if (isDigit(code)) return readNumeric(text, start);
  if (code === NEWLINE) return createToken('newline', start, start + 1);
  if (code === COLON || code === COMMA || code === HYPHEN)
    return createToken('punctuation', start, start + 1);
  const masked = canStartMask(text, start)
    ? matchPattern(MASKED_PATTERN, 'masked', text, start)
    : null;
  const token = masked ?? readTerm(text, start);
  if (token) return token;
  if (isSpacedLetter(code)) return readWord(text, start);
  return isUnspacedLetter(code) ? readUnspacedWord(text, start) : readPunctuation(text, start);
}

/** Splits the output of `normalizeText` into tokens. Spaces produce none. */
export function tokenize(text: string): Message {
  const tokens: Token[] = [];
  let index = 0;
  while (index < text.length) {
    if (text.charCodeAt(index) === SPACE) {
      index += 1;
    } else {
      const token = extendToAddress(text, readToken(text, index));
      tokens.push(token);
      index = token.end;
    }
  }
  return new Message(text, tokens);
}
