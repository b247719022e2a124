import { toAsciiDigits } from '@/domain/digits';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
/** Digits with separators, and at most a currency symbol or a bracket on either side. */
const NUMBER_TERM = /^[$€£¥₹₩(+]?(\d[\d.,-]*)[$€£¥₹₩)]?$/;

/** Removes case, accents and apostrophes, so that "Joe’s Café" and "joes cafe" are equal. */
export function foldText(text: string): string {
  // normalize() calls into platform code on Hermes, so plain ASCII skips it.
  const decomposed = NON_ASCII.test(text) ? toAsciiDigits(text.normalize('NFKD')) : text;
  return decomposed
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Amounts are stored as "1234.56" and phones as bare digits, however the user types them. */
function getSpellings(term: string): string[] {
  const digits = NUMBER_TERM.exec(term)?.[1];
  if (digits === undefined) return [term];
  const withDecimalPoint = digits.replace(/[,-]/g, '');
  const withDecimalComma = digits.includes(',')
    ? digits.replace(/\./g, '').replace(',', '.')
    : term;
  return [...new Set([term, withDecimalPoint, withDecimalComma])];
}

/** Returns a predicate for folded text that contains every word of `query`, in any order. */
export function createTextMatcher(query: string): (foldedText: string) => boolean {
  const terms = foldText(query).split(/\s+/).filter(Boolean).map(getSpellings);
  return (foldedText) =>
    terms.every((spellings) => spellings.some((spelling) => foldedText.includes(spelling)));
}
