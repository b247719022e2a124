import { cleanMerchantName } from './merchant-name';
import { continuesName, isCapitalized, UNKNOWN_WORD_TYPES } from './name-boundaries';
import { getTokenText, getTokenType, type Message, type TokenType } from './tokenize';

/** A name and the token range that it was read from, `endIndex` exclusive. */
export interface NameMatch {
  name: string;
  startIndex: number;
  endIndex: number;
  /** It starts with a domain or a payment handle, which are written in lower case. */
  isAddress: boolean;
  /** Some of its words are also in the vocabulary. */
  hasTerms: boolean;
  hasUnknownWord: boolean;
}

const MAX_NAME_TOKEN_COUNT = 24;

/** Tokens that can stand inside a name but not at its end. */
const TRAILER_TYPES = new Set<TokenType | null>([
  'punctuation',
  'sentenceEnd',
  'filler',
  'contact',
  'at',
  'to',
  'from',
  'by',
  'for',
  'of',
]);
const FIELD_BREAK_TYPES = new Set<TokenType | null>(['date', 'masked', 'url']);

function createMatch(
  { text, tokens }: Message,
  startIndex: number,
  stopIndex: number,
): NameMatch | null {
  let endIndex = startIndex;
  let hasUnknownWord = false;
  let hasTerms = false;
  for (let index = startIndex; index < stopIndex; index += 1) {
    const token = tokens[index];
    if (!token) break;
    hasUnknownWord ||= UNKNOWN_WORD_TYPES.has(token.type);
    hasTerms ||= token.isTerm;
    if (!TRAILER_TYPES.has(token.type)) endIndex = index + 1;
  }
  if (endIndex === startIndex) return null;
  const name = cleanMerchantName(text.slice(tokens[startIndex]?.start, tokens[endIndex - 1]?.end));
  const isAddress = tokens[startIndex]?.type === 'address';
  return name === null ? null : { name, startIndex, endIndex, isAddress, hasTerms, hasUnknownWord };
}

/** Reads the name that starts at `startIndex`, as far as it looks like one. */
export function readName(
  message: Message,
  startIndex: number,
  moneyIndexes: ReadonlySet<number>,
  isExplicit = false,
): NameMatch | null {
  let index = startIndex;
  for (; index < startIndex + MAX_NAME_TOKEN_COUNT; index += 1) {
    if (moneyIndexes.has(index) || !continuesName(message, index, isExplicit)) break;
    // After a comma, anything but a capitalized word starts the next clause.
    const isAfterComma = index > startIndex && getTokenText(message, index - 1) === ',';
    if (isAfterComma && !(getTokenType(message, index) === 'word' && isCapitalized(message, index)))
      break;
  }
  return createMatch(message, startIndex, index);
}

/** Reads the rest of a line such as "At: Cafe on the go". Null if the line holds more than a name. */
export function readFieldName(
  message: Message,
  startIndex: number,
  moneyIndexes: ReadonlySet<number>,
): NameMatch | null {
  for (let index = startIndex; index < startIndex + MAX_NAME_TOKEN_COUNT; index += 1) {
    const type = getTokenType(message, index);
    if (type === null || type === 'newline') return createMatch(message, startIndex, index);
    const isSeparator = type === 'punctuation' && ':;|'.includes(getTokenText(message, index));
    if (isSeparator || moneyIndexes.has(index) || FIELD_BREAK_TYPES.has(type)) break;
  }
  return null;
}
