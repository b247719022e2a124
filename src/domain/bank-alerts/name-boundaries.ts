import { isUnspacedLetter } from './characters';
import type { Message, TokenType } from './message';

const LAYOUT_TYPES = new Set<TokenType>(['newline', 'sentenceEnd', 'url', 'warning']);
/** Labels, which shops also use as words: "VALUE MART", "NEW BALANCE". */
const LABEL_TYPES = new Set<TokenType>([
  'balance',
  'limit',
  'amount',
  'total',
  'account',
  'card',
  'reference',
]);
/** Tokens that end a name however they are capitalized. */
const CLAUSE_TYPES = new Set<TokenType>([
  'date',
  'masked',
  'debited',
  'withdrawn',
  'credited',
  'refunded',
  'success',
  'failure',
  'toUser',
  'fromUser',
  'oneTimeCode',
  'postposition',
  'auxiliary',
  'possessive',
]);
const LINK_TYPES = new Set<TokenType>(['punctuation', 'filler', 'auxiliary', 'copula', 'of']);
const VALUE_TYPES = new Set<TokenType>([
  'number',
  'masked',
  'currency',
  'identifier',
  'toUser',
  'fromUser',
]);
const JOINING_CHARACTERS = '.*/-_#&';
const MAX_LABEL_TOKEN_COUNT = 5;

export function isUnknownWord(type: TokenType): boolean {
  return type === 'word' || type === 'identifier' || type === 'address';
}

/** True when no space separates the tokens at `index - 1` and `index`. */
function isAttached({ tokens }: Message, index: number): boolean {
  return index > 0 && index < tokens.length && tokens[index - 1]?.end === tokens[index]?.start;
}

export function isCapitalized({ text, tokens }: Message, index: number): boolean {
  const code = text.charCodeAt(tokens[index]?.start ?? -1);
  return code >= 0x41 && code <= 0x5a;
}

/** Whether the label at `index` leads to a value, as in "Avl Bal is Rs 20" or "Ref AB12". */
function leadsToValue(message: Message, index: number): boolean {
  for (let next = index + 1; next <= index + MAX_LABEL_TOKEN_COUNT; next += 1) {
    const type = message.getType(next);
    if (LABEL_TYPES.has(type) || LINK_TYPES.has(type)) continue;
    return VALUE_TYPES.has(type) || (type === 'word' && /\d/.test(message.getText(next)));
  }
  return true;
}

/** A one-word term that runs into a word is part of it, as in "승인테크상점" or "대한택배". */
function isInsideUnspacedWord(message: Message, index: number): boolean {
  if (message.getText(index).includes(' ')) return false;
  if (isAttached(message, index + 1) && message.getType(index + 1) === 'word') return true;
  const isSuffix = isAttached(message, index) && message.getType(index - 1) === 'word';
  return isSuffix && message.getType(index) === 'promotion';
}

/** `isExplicit` says that a lead such as "at" promises a name, so labels may be part of it. */
export function continuesName(message: Message, index: number, isExplicit: boolean): boolean {
  const token = message.tokens[index];
  if (!token) return false;
  const { text } = message;
  const { type, start, end } = token;
  if (type === 'punctuation') return !';|[]"'.includes(text.charAt(start));
  // The label of the next field.
  if (text[end] === ':') return false;
  if (isUnknownWord(type) || type === 'number') return true;
  if (LAYOUT_TYPES.has(type)) return false;
  if (isUnspacedLetter(text.charCodeAt(start))) return isInsideUnspacedWord(message, index);

  const joiner = isAttached(message, index) ? text.charAt(start - 1) : ' ';
  const isJoined = JOINING_CHARACTERS.includes(joiner);
  if (LABEL_TYPES.has(type)) {
    return (
      (isJoined || (isExplicit && isCapitalized(message, index))) && !leadsToValue(message, index)
    );
  }
  if (type === 'masked') return joiner !== ' ';
  if (isJoined && type !== 'date') {
    // A full stop without a space may still end the sentence: "KITE.Thank you".
    return type !== 'contact' && !(joiner === '.' && (type === 'filler' || CLAUSE_TYPES.has(type)));
  }
  if (CLAUSE_TYPES.has(type) || (type === 'copula' && end - start > 1)) return false;
  // "Café de Flore" and "Marks and Spencer" go on after the small word.
  return isCapitalized(message, type === 'of' ? index + 1 : index);
}
