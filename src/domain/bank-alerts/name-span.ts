import type { Message, TokenType } from './message';
import {
  continuesName,
  isAttached,
  isCapitalized,
  isUnknownWord,
  joinsLowerCaseWords,
} from './name-boundaries';

/** A token range that could be a name, `endIndex` exclusive. */
export interface NameSpan {
  startIndex: number;
  endIndex: number;
  /** Some of its words are also in the vocabulary. */
  hasTerms: boolean;
  hasUnknownWord: boolean;
}

const MAX_NAME_TOKEN_COUNT = 24;
const MAX_QUOTED_TOKEN_COUNT = 8;
/** Per opening quotation mark, the marks that close it. */
const CLOSING_QUOTES = new Map([
  ['"', '"'],
  ["'", "'"],
  ['«', '»'],
  ['“', '”'],
  ['„', '“”'],
  ['‘', "'"],
]);

/** Tokens that can stand inside a name but not at its end. */
const TRAILER_TYPES = new Set<TokenType>([
  'punctuation',
  'sentenceEnd',
  'filler',
  'auxiliary',
  'contact',
  'at',
  'to',
  'ambiguousTo',
  'from',
  'by',
  'for',
  'of',
  'via',
]);
const FIELD_BREAK_TYPES = new Set<TokenType>(['date', 'masked', 'url']);

function isMoney(message: Message, index: number, moneyIndexes: ReadonlySet<number>): boolean {
  const type = message.getType(index);
  return (type === 'number' || type === 'currency') && moneyIndexes.has(index);
}

function createSpan({ tokens }: Message, startIndex: number, stopIndex: number): NameSpan | null {
  let endIndex = startIndex;
  let hasUnknownWord = false;
  let hasTerms = false;
  for (let index = startIndex; index < stopIndex; index += 1) {
    const token = tokens[index];
    if (!token) break;
    const isUnknown = isUnknownWord(token.type);
    hasUnknownWord ||= isUnknown;
    hasTerms ||= token.isTerm;
    if (isUnknown || !TRAILER_TYPES.has(token.type)) endIndex = index + 1;
  }
  return endIndex === startIndex ? null : { startIndex, endIndex, hasTerms, hasUnknownWord };
}

/** Reads the name that starts at `startIndex`, as far as it looks like one. */
export function readNameSpan(
  message: Message,
  startIndex: number,
  moneyIndexes: ReadonlySet<number>,
  isExplicit: boolean,
): NameSpan | null {
  const isLowerCase = isExplicit && !isCapitalized(message, startIndex);
  let index = startIndex;
  let hasUnknownWord = false;
  for (; index < startIndex + MAX_NAME_TOKEN_COUNT; index += 1) {
    if (isMoney(message, index, moneyIndexes)) break;
    const isJoined = isLowerCase && joinsLowerCaseWords(message, index);
    if (!isJoined && !continuesName(message, index, isExplicit)) break;
    const type = message.getType(index);
    hasUnknownWord ||= isUnknownWord(type);
    if (message.getPunctuation(index) !== ',') continue;
    // A comma continues only "KITE, DUBAI": a name, then a capitalized word.
    const isBeforeWord = message.getType(index + 1) === 'word' && isCapitalized(message, index + 1);
    if (!isBeforeWord || !hasUnknownWord || !isExplicit) break;
  }
  return createSpan(message, startIndex, index);
}

/** Reads the rest of a line or sentence such as "At: Cafe on the go". Null if it holds more than a name. */
export function readFieldSpan(
  message: Message,
  startIndex: number,
  moneyIndexes: ReadonlySet<number>,
  separatorType: TokenType,
): NameSpan | null {
  for (let index = startIndex; index < startIndex + MAX_NAME_TOKEN_COUNT; index += 1) {
    const type = message.getType(index);
    if (type === 'none' || type === 'newline' || type === separatorType)
      return createSpan(message, startIndex, index);
    const isSeparator = type === 'punctuation' && ':;|'.includes(message.getText(index));
    if (isSeparator || isMoney(message, index, moneyIndexes) || FIELD_BREAK_TYPES.has(type)) break;
  }
  return null;
}

/** Reads what the quotation mark at `quoteIndex` encloses. Null for any other token. */
export function readQuotedSpan(message: Message, quoteIndex: number): NameSpan | null {
  if (message.getType(quoteIndex) !== 'punctuation') return null;
  const closingQuotes = CLOSING_QUOTES.get(message.getPunctuation(quoteIndex));
  // An apostrophe follows a letter.
  if (!closingQuotes || (quoteIndex > 0 && isAttached(message, quoteIndex))) return null;
  for (let index = quoteIndex + 1; index <= quoteIndex + MAX_QUOTED_TOKEN_COUNT; index += 1) {
    if (closingQuotes.includes(message.getPunctuation(index)))
      return createSpan(message, quoteIndex + 1, index);
  }
  return null;
}

export function isQuoted(message: Message, { startIndex, endIndex }: NameSpan): boolean {
  const closingQuotes = CLOSING_QUOTES.get(message.getPunctuation(startIndex - 1));
  return closingQuotes?.includes(message.getPunctuation(endIndex)) ?? false;
}

export function getSpanText({ text, tokens }: Message, span: NameSpan): string {
  return text.slice(tokens[span.startIndex]?.start, tokens[span.endIndex - 1]?.end);
}
