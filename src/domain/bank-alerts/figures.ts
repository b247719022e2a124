import { isAscii } from './characters';
import type { Message, TokenType } from './message';

export type FigureLabel = 'amount' | 'balance' | 'limit' | 'fee' | 'total';

/** A number in a message that could be a sum of money. */
export interface Figure {
  /** Token index of the number. */
  index: number;
  /** Token range that also covers the currency mark, inclusive. */
  firstIndex: number;
  lastIndex: number;
  digits: string;
  /** The ISO codes that its mark can stand for; empty without a mark. */
  currencies: readonly string[];
  label: FigureLabel | null;
  sign: '+' | '-' | null;
}

const IDENTIFIER_LABELS = new Set<TokenType>(['account', 'card', 'reference', 'contact']);
export const COMPLETION_TYPES = new Set<TokenType>([
  'debited',
  'withdrawn',
  'credited',
  'refunded',
  'sent',
  'success',
]);
const NOUN_TYPES = new Set<TokenType>(['outgoing', 'recurring', 'incoming', 'refund', 'movement']);

/** Grouping or decimals, which phone numbers, years and references lack. */
export function isFormatted(digits: string): boolean {
  return digits.includes('.') || digits.includes(',');
}

export function hasIdentifierLabel(message: Message, index: number): boolean {
  return IDENTIFIER_LABELS.has(message.getType(message.findPreviousIndex(index)));
}

/** The index of the number that follows the currency mark at `markIndex`, or -1. */
function findNumberAfter(message: Message, markIndex: number): number {
  if (message.getType(markIndex + 1) === 'number') return markIndex + 1;
  const isSeparated = message.getType(markIndex + 2) === 'number';
  return isSeparated && ':.-+'.includes(message.getText(markIndex + 1)) ? markIndex + 2 : -1;
}

/** In "1234 AED 50.00" the mark belongs to the second number; in "500 р 1234", to the first. */
function ownsFollowingMark(message: Message, index: number): boolean {
  const rivalIndex = findNumberAfter(message, index + 1);
  if (rivalIndex < 0) return true;
  const number = message.getToken(index);
  const mark = message.getToken(index + 1);
  const rival = message.getToken(rivalIndex);
  if (!number || !mark || !rival || number.end === mark.start) return true;
  if (mark.end === rival.start && message.text[mark.end - 1] !== '.') return false;
  if (isFormatted(message.getText(index))) return true;
  if (isFormatted(message.getText(rivalIndex))) return false;
  return !isAscii(message.text.charCodeAt(mark.start)) && !hasIdentifierLabel(message, index);
}

function findMarkIndex(message: Message, index: number, usedIndex: number): number {
  for (let markIndex = index - 1; markIndex > usedIndex && markIndex >= index - 2; markIndex -= 1) {
    const isMark = message.getType(markIndex) === 'currency';
    if (isMark && findNumberAfter(message, markIndex) === index) return markIndex;
  }
  const isFollowedByMark = message.getType(index + 1) === 'currency';
  return isFollowedByMark && ownsFollowingMark(message, index) ? index + 1 : -1;
}

/** A lone letter, as in "N77", is a currency only at home or attached to a formatted number. */
function isPlausibleMark(
  message: Message,
  markIndex: number,
  digits: string,
  home: string,
): boolean {
  const mark = message.tokens[markIndex];
  if (!mark) return false;
  const isLoneLetter = mark.end - mark.start <= 2 && /^[A-Z]\.?$/.test(message.getText(markIndex));
  if (!isLoneLetter || mark.currencies.includes(home)) return true;
  return (
    isFormatted(digits) &&
    /\d/.test(message.text.charAt(mark.start - 1) + message.text.charAt(mark.end))
  );
}

/** A second mark after the number is the more exact one: "$20.00 CAD", "QR 4 750 ₸". */
function readCurrencies(message: Message, index: number, markIndex: number): readonly string[] {
  const currencies = message.getToken(markIndex)?.currencies ?? [];
  const nextToken = message.getToken(index + 1);
  if (
    markIndex >= index ||
    nextToken?.type !== 'currency' ||
    findNumberAfter(message, index + 1) >= 0
  )
    return currencies;
  const isSymbol = !isAscii(message.text.charCodeAt(nextToken.start));
  const isNarrower = nextToken.currencies.every((code) => currencies.includes(code));
  return isSymbol || isNarrower ? nextToken.currencies : currencies;
}

function readSign({ text }: Message, start: number): Figure['sign'] {
  const character = text[start - 1];
  if (character !== '+' && character !== '-') return null;
  const isFreeStanding = start === 1 || /[\s:(\u0600-\u06ff]/.test(text.charAt(start - 2));
  return isFreeStanding ? character : null;
}

function readFigure(
  message: Message,
  index: number,
  usedIndex: number,
  homeCurrency: string,
): Figure | null {
  const { text, tokens } = message;
  const number = tokens[index];
  if (!number || text[number.end] === '%' || message.getType(index + 1) === 'multiplier')
    return null;
  let digits = text.slice(number.start, number.end);
  const foundIndex = findMarkIndex(message, index, usedIndex);
  const hasMark = foundIndex >= 0 && isPlausibleMark(message, foundIndex, digits, homeCurrency);
  if (!hasMark && !isFormatted(digits) && hasIdentifierLabel(message, index)) return null;
  const markIndex = hasMark ? foundIndex : index;
  // "USD .28" and ".28 USD" omit the zero.
  const followsPoint = message.getText(index - 1) === '.' && text[number.start - 1] === '.';
  const isFraction = followsPoint && (markIndex === index - 2 || text[number.start - 2] === ' ');
  if (isFraction && /^\d\d?$/.test(digits)) {
    digits = `0.${digits}`;
  }
  // French puts the mark in place of the comma: "14€90".
  const hasCents =
    text[number.end] === '€' && /^€\d\d$/.test(text.slice(number.end, tokens[index + 2]?.end));
  if (hasCents && !isFormatted(digits)) digits += `.${message.getText(index + 2)}`;
  const firstIndex = Math.min(index, markIndex);
  const trailing = text[number.end];
  const hasTrailingSign =
    (trailing === '+' || trailing === '-') && !(text.charCodeAt(number.end + 1) > 0x20);
  return {
    index,
    firstIndex,
    lastIndex: Math.max(index, markIndex),
    digits,
    currencies: readCurrencies(message, index, markIndex),
    label: null,
    sign: hasTrailingSign
      ? trailing
      : (readSign(message, number.start) ?? readSign(message, tokens[firstIndex]?.start ?? 0)),
  };
}

/** The label that still waits for its number once a token of `type` has been read. */
function advanceLabel(label: FigureLabel | null, type: TokenType): FigureLabel | null {
  if (type === 'limit' || type === 'fee' || type === 'total') return type;
  if (type === 'balance') return label === 'limit' ? label : type;
  if (type === 'amount') return label ?? type;
  if (label === null || type === 'sentenceEnd' || COMPLETION_TYPES.has(type)) return null;
  return label === 'fee' && NOUN_TYPES.has(type) ? null : label;
}

/** Lists the numbers that could be money, each with its currency mark and its label. */
export function findFigures(message: Message, homeCurrency: string): Figure[] {
  const figures: Figure[] = [];
  let label: FigureLabel | null = null;
  let usedIndex = -1;
  message.tokens.forEach(({ type, isTerm }, index) => {
    if (type !== 'number') {
      if (!isTerm && label === null) return;
      // A label reaches into the next line only when it ends its own.
      const isStale = type === 'newline' && label !== null && !endsWithLabel(message, index);
      const startsField = type === 'amount' && isFieldSeparator(message, index - 1);
      label = isStale ? null : advanceLabel(startsField ? null : label, type);
      return;
    }
    // What follows a rate, as in "levy 1% 81.97", is a fee.
    if (message.getPunctuation(index + 1) === '%') label ??= 'fee';
    const figure = readFigure(message, index, usedIndex, homeCurrency);
    if (!figure) return;
    // Both figures of "limit changed from $500 to $900" are limits.
    const endsRange =
      figure.firstIndex === usedIndex + 2 && message.getType(usedIndex + 1) === 'to';
    figure.label = endsRange && figures.at(-1)?.label === 'limit' ? 'limit' : label;
    figures.push(figure);
    usedIndex = figure.lastIndex;
    const isMoney = figure.currencies.length > 0 || isFormatted(figure.digits);
    if (isMoney || endsWithLabel(message, index)) label = null;
  });
  return figures;
}

function isFieldSeparator(message: Message, index: number): boolean {
  return message.getType(index) === 'newline' || ';|▶■'.includes(message.getPunctuation(index));
}

function endsWithLabel(message: Message, index: number): boolean {
  const type = message.getType(message.findPreviousIndex(index));
  return type === 'amount' || type === 'balance' || type === 'limit' || type === 'fee';
}
