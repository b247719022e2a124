import { isUnspacedLetter } from './characters';
import { cleanMerchantName } from './merchant-name';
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

const PREPOSITION_TYPES = new Set<TokenType | null>(['at', 'to', 'from', 'by', 'for', 'of']);
const UNKNOWN_WORD_TYPES = new Set<TokenType | null>(['word', 'identifier', 'address']);
/** Tokens that end a name even when they are attached to it. */
const HARD_BOUNDARY_TYPES = new Set<TokenType | null>([
  null,
  'newline',
  'sentenceEnd',
  'url',
  'balance',
  'warning',
  'reference',
]);
/** Tokens that end a name however they are capitalized. */
const BOUNDARY_TYPES = new Set<TokenType | null>([
  'date',
  'masked',
  'limit',
  'amount',
  'account',
  'card',
  'debited',
  'credited',
  'refunded',
  'success',
  'failure',
  'toUser',
  'fromUser',
  'copula',
  'oneTimeCode',
]);
const JOINING_CHARACTERS = '.*/-_#&';

/** True when no space separates the tokens at `index - 1` and `index`. */
function isAttached({ tokens }: Message, index: number): boolean {
  return index > 0 && index < tokens.length && tokens[index - 1]?.end === tokens[index]?.start;
}

function isCapitalized(message: Message, index: number): boolean {
  const code = message.text.charCodeAt(message.tokens[index]?.start ?? -1);
  return code >= 0x41 && code <= 0x5a;
}

function continuesName(message: Message, index: number, isField: boolean): boolean {
  const token = message.tokens[index];
  if (!token || HARD_BOUNDARY_TYPES.has(token.type)) return false;
  const { text } = message;
  const { type, start, end } = token;
  if (type === 'punctuation') return !';|[]"'.includes(text.charAt(start));
  // The label of the next field.
  if (text[end] === ':') return false;
  if (UNKNOWN_WORD_TYPES.has(type) || type === 'number') return true;
  // A term that runs into a word is part of it, as in "승인테크상점" or "7-ELEVEN-CASH".
  if (isUnspacedLetter(text.charCodeAt(start))) {
    return isAttached(message, index + 1) && getTokenType(message, index + 1) === 'word';
  }
  if (isAttached(message, index) && type !== 'date') {
    const isJoined = JOINING_CHARACTERS.includes(text.charAt(start - 1)) || type === 'masked';
    // A full stop without a space may still end the sentence: "KITE.Avl Bal".
    const startsSentence =
      text[start - 1] === '.' && (type === 'filler' || BOUNDARY_TYPES.has(type));
    if (isJoined) return type !== 'contact' && !startsSentence;
  }
  // A labelled field holds nothing but the name: "Desc: Kite Savings Account".
  const endsField = isField && (end === text.length || text[end] === '\n');
  if (BOUNDARY_TYPES.has(type) && !(endsField && type === 'account')) return false;
  // "Café de Flore" and "Marks and Spencer" go on after the small word.
  return isCapitalized(message, type === 'of' ? index + 1 : index);
}

/** Reads the name that starts at `startIndex`. */
export function readName(
  message: Message,
  startIndex: number,
  moneyIndexes: ReadonlySet<number>,
): NameMatch | null {
  const isField = getTokenText(message, startIndex - 1) === ':';
  let endIndex = startIndex;
  let hasUnknownWord = false;
  let hasTerms = false;
  for (let index = startIndex; index < startIndex + MAX_NAME_TOKEN_COUNT; index += 1) {
    if (moneyIndexes.has(index) || !continuesName(message, index, isField)) break;
    const type = getTokenType(message, index);
    // After a comma, a label or a lower-case word starts the next clause.
    const isAfterComma = index > startIndex && getTokenText(message, index - 1) === ',';
    if (isAfterComma && !(type === 'word' && isCapitalized(message, index))) break;
    hasUnknownWord ||= UNKNOWN_WORD_TYPES.has(type);
    hasTerms ||= message.tokens[index]?.isTerm ?? false;
    const isTrailer = type === 'punctuation' || type === 'filler' || type === 'contact';
    if (!isTrailer && !PREPOSITION_TYPES.has(type)) endIndex = index + 1;
  }
  if (endIndex === startIndex) return null;
  const { text, tokens } = message;
  const name = cleanMerchantName(text.slice(tokens[startIndex]?.start, tokens[endIndex - 1]?.end));
  const isAddress = getTokenType(message, startIndex) === 'address';
  return name === null ? null : { name, startIndex, endIndex, isAddress, hasTerms, hasUnknownWord };
}
