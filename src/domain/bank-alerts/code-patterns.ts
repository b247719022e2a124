import { isCodeTerm, type Span } from './codes';
import type { Message } from './message';

/** The line that phones autofill from, "@kite.com #482913", and a link's "?code=482913". */
const MACHINE_READABLE_CODE_PATTERN =
  /(@[\w.-]{3,253} #|[?&](?:code|otp|pin)=)([a-z\d]{4,10})(?![a-z\d])/gi;
/** "48 29 13" and "482.913", which the tokenizer reads as several numbers or as money. */
const SEPARATED_DIGITS_PATTERN = /(?:\d\d?(?:[ -]\d\d?){2,7}|\d{3}\.\d{3})(?![.,]?\d)/y;
/** A word with both a letter and a digit, such as "a7k9q2" or "Xk29!pq7". */
const PASSWORD_PATTERN =
  /(?=[^\s.,]{0,31}\d)(?=[^\s.,]{0,31}[a-z])[a-z\d][\w!@#$%&*?+=]{2,30}[a-z\d]/iy;
/** "482" and "KQZXTP". Only at the end of a clause, unlike in "CODE IS VALID FOR 5 MINUTES". */
const SHORT_OR_ALPHABETIC_PATTERN = /(?:\d{3}|[A-Z]{5,8})(?=[.,]?(?:\n|$)|[.,] )/y;

const STATED_CODE_PATTERNS = [
  SEPARATED_DIGITS_PATTERN,
  PASSWORD_PATTERN,
  SHORT_OR_ALPHABETIC_PATTERN,
];

export function findMachineReadableCodeSpans(text: string): Span[] {
  if (!text.includes(' #') && !text.includes('=')) return [];
  return Array.from(text.matchAll(MACHINE_READABLE_CODE_PATTERN), (match) => {
    const [fullMatch, label = ''] = match;
    return { start: match.index + label.length, end: match.index + fullMatch.length };
  });
}

/** True for the X of "code is X" and "code: X". */
function isStatedCode(message: Message, index: number): boolean {
  const isLinked =
    message.getType(index - 1) === 'copula' || message.getPunctuation(index - 1) === ':';
  return isLinked && isCodeTerm(message.getType(index - 2));
}

/** Finds codes of unusual shapes, which count only directly after a code term. */
export function findStatedCodeSpans(message: Message): Span[] {
  return message.tokens
    .filter((_token, index) => isStatedCode(message, index))
    .flatMap(({ start }) =>
      STATED_CODE_PATTERNS.flatMap((pattern) => {
        pattern.lastIndex = start;
        return pattern.test(message.text) ? [{ start, end: pattern.lastIndex }] : [];
      }),
    );
}

/** Finds every occurrence in `text` of the codes at `codeSpans`: a link often repeats one. */
export function findRepeatedCodeSpans(text: string, codeSpans: readonly Span[]): Span[] {
  const codes = new Set(
    codeSpans.map(({ start, end }) => text.slice(start, end).replace(/[ -]/g, '')),
  );
  return Array.from(text.matchAll(/\d+/g))
    .filter(([digits]) => codes.has(digits))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
}
