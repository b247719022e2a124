import { endsWithDecimals, isUnspacedLetter } from './characters';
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
  'cancelled',
  'toUser',
  'fromUser',
  'oneTimeCode',
  'postposition',
  'auxiliary',
  'possessive',
]);
/** Terms that are also ordinary words of a name. */
const NAME_WORD_TYPES = new Set<TokenType>([
  'outgoing',
  'incoming',
  'movement',
  'qualifier',
  'balance',
  'amount',
  'of',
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
const SEPARATORS = ';|[]<!•·▶■؛';
const QUOTE_CHARACTERS = '"«»“”„';
const MAX_LABEL_TOKEN_COUNT = 5;
const MAX_JOINING_TERM_COUNT = 2;

export function isUnknownWord(type: TokenType): boolean {
  return type === 'word' || type === 'identifier' || type === 'address';
}

/** True when no space separates the tokens at `index - 1` and `index`. */
export function isAttached({ tokens }: Message, index: number): boolean {
  return index > 0 && index < tokens.length && tokens[index - 1]?.end === tokens[index]?.start;
}

export function isCapitalized({ text, tokens }: Message, index: number): boolean {
  const character = text.charAt(tokens[index]?.start ?? -1);
  return character !== character.toLowerCase();
}

/** Whether the label at `index` leads to a value, as in "Avl Bal is Rs 20" or "Ref AB12". */
function leadsToValue(message: Message, index: number): boolean {
  for (let next = index + 1; next <= index + MAX_LABEL_TOKEN_COUNT; next += 1) {
    const type = message.getType(next);
    if (LABEL_TYPES.has(type) || LINK_TYPES.has(type)) continue;
    const runsIntoNumber = message.getType(next + 1) === 'number' && isAttached(message, next + 1);
    return (
      VALUE_TYPES.has(type) ||
      runsIntoNumber ||
      (type === 'word' && /\d/.test(message.getText(next)))
    );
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

function continuesAfterPunctuation(message: Message, index: number, isExplicit: boolean): boolean {
  const character = message.getPunctuation(index);
  // One word in brackets is a branch or a company's legal form: "KITE(UK)", "(주)바다".
  if (character === '(') return message.getPunctuation(index + 2) === ')';
  if (character === ')') return message.getPunctuation(index - 2) === '(';
  if (character === ':') return isAttached(message, index) && isAttached(message, index + 1);
  return QUOTE_CHARACTERS.includes(character) ? isExplicit : !SEPARATORS.includes(character);
}

/** Capitals mark the terms inside most names. In "to udupi cash and carry" the next word must. */
export function joinsLowerCaseWords(message: Message, index: number): boolean {
  for (let next = index; next <= index + MAX_JOINING_TERM_COUNT; next += 1) {
    const type = message.getType(next);
    if (type === 'word') return !isCapitalized(message, next) && !/\d/.test(message.getText(next));
    if (!NAME_WORD_TYPES.has(type)) break;
  }
  return false;
}

/** `isExplicit` says that a lead such as "at" promises a name, so labels may be part of it. */
export function continuesName(message: Message, index: number, isExplicit: boolean): boolean {
  const token = message.tokens[index];
  if (!token) return false;
  const { text } = message;
  const { type, start, end } = token;
  if (type === 'punctuation') return continuesAfterPunctuation(message, index, isExplicit);
  // The label of the next field.
  if (text[end] === ':') return false;
  // The "14.03" of "KITE 14.03 18:22" is a date.
  if (type === 'number')
    return message.getType(index + 1) !== 'date' || !endsWithDecimals(text, end);
  if (isUnknownWord(type)) return true;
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
  if (CLAUSE_TYPES.has(type)) return false;
  if (type === 'copula' && end - start > 1 && message.getType(index + 1) !== 'word') return false;
  // "Café de Flore" and "Marks and Spencer" go on after the small word.
  return isCapitalized(message, type === 'of' ? index + 1 : index);
}
