import type { Span } from './codes';

const VISIBLE_DIGIT_COUNT = 4;

const PRINTED_CARD_PATTERN =
  /(^|[^\d+])(\d{4}([ -])\d{4}\3\d{4}\3\d{4}|3\d{3}[ -]\d{6}[ -]\d{4,5})(?!\d)([ -]\d{4})?/g;

const SEPARATOR = '[ ./\\n\\u2011-]{1,3}';
/** Thirteen digits, which every layout has and most messages lack. */
const LONG_NUMBER_PATTERN = new RegExp(`\\d{4}(?:(?:${SEPARATOR})?\\d){9}`);
const POSSIBLE_CARD_LAYOUTS = [
  `[2-689]\\d{3}${SEPARATOR}\\d{4}${SEPARATOR}\\d{4}${SEPARATOR}\\d{3,4}`,
  `3\\d{3}${SEPARATOR}\\d{6}${SEPARATOR}\\d{4,5}`,
  `[2-689]\\d{7}${SEPARATOR}\\d{8}`,
  '(?:2[2-7]|[3-6]\\d)\\d{11,17}',
  '[89]\\d{15}',
];
/** The lookahead lets matches overlap, because a year or an amount can precede the first group. */
const POSSIBLE_CARD_PATTERN = new RegExp(
  `(^|[^\\d+])(?=(${POSSIBLE_CARD_LAYOUTS.join('|')})(?!\\d))`,
  'g',
);

function passesLuhnCheck(cardNumber: string): boolean {
  const sum = Array.from(cardNumber.replace(/\D/g, ''), Number)
    .reverse()
    .map((digit, index) => (index % 2 === 0 ? digit : digit * 2))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return sum % 10 === 0;
}

function getHiddenSpan(match: RegExpExecArray): Span {
  const [, prefix = '', cardNumber = ''] = match;
  const start = match.index + prefix.length;
  const digitIndexes = Array.from(cardNumber.matchAll(/\d/g), ({ index }) => index);
  return { start, end: start + (digitIndexes.at(-VISIBLE_DIGIT_COUNT) ?? 0) };
}

/**
 * Finds all but the last four digits of each card number in the normalized `text`. A number grouped
 * as on a card is one; any other layout must pass the check digit.
 */
export function findCardSpans(text: string): Span[] {
  if (!LONG_NUMBER_PATTERN.test(text)) return [];
  // A prepaid meter's token has a fifth group, and the user needs to read it.
  const printedMatches = Array.from(text.matchAll(PRINTED_CARD_PATTERN)).filter(
    ([, , , , fifthGroup]) => !fifthGroup,
  );
  const checkedMatches = Array.from(text.matchAll(POSSIBLE_CARD_PATTERN)).filter(
    ([, , cardNumber = '']) => passesLuhnCheck(cardNumber),
  );
  return [...printedMatches, ...checkedMatches].map(getHiddenSpan);
}
