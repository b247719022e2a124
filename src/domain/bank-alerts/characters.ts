export const MASK_CHARACTER = '•';

/** Code points of zero in the Arabic, Persian, Devanagari, Bengali and Thai scripts. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const UNDERSCORE = 0x5f;
const ARABIC_START = 0x600;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Direction marks, zero-width characters, Arabic vowel signs and the Arabic elongation stroke. */
const INVISIBLE_PATTERN =
  /[\r\u061c\u0640\u064b-\u0652\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;
const VARIANT_PATTERN =
  /[\t\u00a0\u060c\u0660-\u066c\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59\u2009\u2013\u2019\u202f\u2212\u3000\uff01-\uff5e]/;
const IRREGULAR_PATTERN = new RegExp(
  `[${INVISIBLE_PATTERN.source.slice(1, -1)}${VARIANT_PATTERN.source.slice(1, -1)}]`,
  'g',
);

const PUNCTUATION_VARIANTS: Readonly<Record<string, string>> = {
  '،': ',',
  '٪': '%',
  '٫': '.',
  '٬': ',',
  '–': '-',
  '−': '-',
  '’': "'",
};

export function isInvisible(character: string): boolean {
  return INVISIBLE_PATTERN.test(character);
}

function replaceIrregularCharacter(character: string): string {
  if (isInvisible(character)) return '';
  const code = character.charCodeAt(0);
  if (code > 0xff00) return String.fromCharCode(code - FULL_WIDTH_OFFSET);
  const zero = ZERO_CODE_POINTS.find((start) => code >= start && code < start + 10);
  return zero === undefined ? (PUNCTUATION_VARIANTS[character] ?? ' ') : String(code - zero);
}

/** Drops invisible characters and replaces, one for one, variant digits, spaces and punctuation. */
export function normalizeText(text: string): string {
  return text.replace(IRREGULAR_PATTERN, replaceIrregularCharacter);
}

export function isDigit(code: number): boolean {
  return code >= 0x30 && code <= 0x39;
}

/** A letter of a script that separates words with spaces: Latin, Greek, Cyrillic, Arabic, Indic. */
export function isSpacedLetter(code: number): boolean {
  if (code < 0x80) return (code | 0x20) >= 0x61 && (code | 0x20) <= 0x7a;
  return code >= 0xc0 && code < 0x9f0 && code !== 0xd7 && code !== 0x61b && code !== 0x61f;
}

/** Arabic attaches prefixes to Latin words, as in "بSAR", so a change of script ends a word. */
export function continuesWord(previousCode: number, code: number): boolean {
  return isSpacedLetter(code) && previousCode >= ARABIC_START === code >= ARABIC_START;
}

/** A letter of a script in which a phrase can start mid-word: Thai, kana, Han, Hangul. */
export function isUnspacedLetter(code: number): boolean {
  return (code > 0xe00 && code < 0xe5c && code !== 0xe3f) || (code > 0x3040 && code < 0xd7a4);
}

export function skipDigits(text: string, start: number): number {
  let end = start;
  while (end < text.length && isDigit(text.charCodeAt(end))) end += 1;
  return end;
}

/** The end of the run of letters, digits and underscores that starts at `start`. */
export function skipAlphanumerics(text: string, start: number): number {
  const firstCode = text.charCodeAt(start);
  let end = start;
  for (; end < text.length; end += 1) {
    const code = text.charCodeAt(end);
    if (!isDigit(code) && !continuesWord(firstCode, code) && code !== UNDERSCORE) break;
  }
  return end;
}

export function startsWithLowerCase(text: string, index: number): boolean {
  const character = text.charAt(index);
  return character !== character.toUpperCase();
}

/** True when the text before `end` is a full stop and two digits, as in "9.99". */
export function endsWithDecimals(text: string, end: number): boolean {
  return text[end - 3] === '.';
}

export function isAscii(code: number): boolean {
  return code < 0x80;
}
