import { isInvisible, MASK_CHARACTER, normalizeText } from './characters';
import { findCodeSpans, mentionsCode, type Span } from './codes';
import { findFigures } from './figures';
import { tokenize } from './tokenize';

const VISIBLE_CARD_DIGIT_COUNT = 4;
const CARD_NUMBER_PATTERN =
  /(^|[^\d+])(\d{4}([ -])\d{4}\3\d{4}\3\d{4}|3\d{3}[ -]\d{6}[ -]\d{4,5}|(?:2[2-7]|[3-6]\d)\d{11,17})(?!\d)/g;
const FURTHER_GROUP_PATTERN = /^[ -]\d{4}/;

function passesLuhnCheck(digits: string): boolean {
  const sum = Array.from(digits, Number)
    .reverse()
    .map((digit, index) => (index % 2 === 0 ? digit : digit * 2))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return sum % 10 === 0;
}

/**
 * A number grouped like a card is one. Ungrouped digits must pass the check digit, and so must
 * groups that continue, since a prepaid meter's token has five and the user needs to read it.
 */
function findCardSpans(text: string): Span[] {
  return Array.from(text.matchAll(CARD_NUMBER_PATTERN)).flatMap((match) => {
    const [, prefix = '', cardNumber = ''] = match;
    const start = match.index + prefix.length;
    const end = start + cardNumber.length;
    const digits = cardNumber.replace(/\D/g, '');
    const isDoubtful =
      digits === cardNumber || FURTHER_GROUP_PATTERN.test(text.slice(end, end + 5));
    if (isDoubtful && !passesLuhnCheck(digits)) return [];
    return [{ start, end: end - VISIBLE_CARD_DIGIT_COUNT }];
  });
}

/** Masks `spans` of `text` in `body`, of which `text` is the normalized form. */
function applyMask(body: string, text: string, spans: readonly Span[]): string {
  if (spans.length === 0) return body;
  const isMasked = new Uint8Array(text.length);
  for (const { start, end } of spans) isMasked.fill(1, start, end);
  let textIndex = -1;
  return body
    .split('')
    .map((character) => {
      if (isInvisible(character)) return character;
      textIndex += 1;
      const isSeparator = text[textIndex] === ' ' || text[textIndex] === '-';
      return isMasked[textIndex] && !isSeparator ? MASK_CHARACTER : character;
    })
    .join('');
}

function maskCardNumbers(body: string): string {
  const text = normalizeText(body);
  return applyMask(body, text, findCardSpans(text));
}

function maskCodes(body: string): string {
  const message = tokenize(normalizeText(body));
  if (!mentionsCode(message)) return body;
  return applyMask(body, message.text, findCodeSpans(message, findFigures(message, '')));
}

/**
 * Replaces one-time codes, and all but the last four digits of full card numbers, with bullets.
 * Every other character of `body` is kept.
 */
export function maskSensitiveText(body: string): string {
  return maskCodes(maskCardNumbers(body));
}
