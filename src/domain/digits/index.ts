/**
 * Code points of zero in the Arabic, Persian, nine Indic, Thai, Lao, Myanmar, Khmer and full-width
 * digits. A phone's number pad types the digits of its language.
 */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040,
  0x17e0, 0xff10,
];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint < start + 10);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Replaces the digits of other scripts, and the Arabic decimal separator, with ASCII. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u17e9\uff10-\uff19]/g, toAsciiDigit).replace(/٫/g, '.');
}
