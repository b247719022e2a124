import { findCardSpans } from './card-numbers';
import { isInvisible, MASK_CHARACTER, normalizeText } from './characters';
import {
  findMachineReadableCodeSpans,
  findRepeatedCodeSpans,
  findStatedCodeSpans,
} from './code-patterns';
import { findCodeSpans, findFallbackCodeSpans, mentionsCode, type Span } from './codes';
import { findFigures } from './figures';
import type { Message } from './message';
import { tokenize } from './tokenize';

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
      const isSeparator = /[ \n-]/.test(text.charAt(textIndex));
      return isMasked[textIndex] && !isSeparator ? MASK_CHARACTER : character;
    })
    .join('');
}

function maskCardNumbers(body: string): string {
  const text = normalizeText(body);
  return applyMask(body, text, findCardSpans(text));
}

function findAnnouncedSpans(message: Message): Span[] {
  const figures = findFigures(message, '');
  const spans = [...findCodeSpans(message, figures), ...findStatedCodeSpans(message)];
  return [...spans, ...findFallbackCodeSpans(message, figures, spans)];
}

function maskCodes(body: string): string {
  const message = tokenize(normalizeText(body));
  const { text } = message;
  const announcedSpans = mentionsCode(message) ? findAnnouncedSpans(message) : [];
  const spans = [...announcedSpans, ...findMachineReadableCodeSpans(text)];
  if (spans.length === 0) return body;
  return applyMask(body, text, [...spans, ...findRepeatedCodeSpans(text, spans)]);
}

/**
 * Replaces one-time codes, and all but the last four digits of full card numbers, with bullets.
 * Every other character of `body` is kept.
 */
export function maskSensitiveText(body: string): string {
  return maskCodes(maskCardNumbers(body));
}
