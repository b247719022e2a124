import type { CardData } from '@/domain/records';

import { createWebsiteUrl } from './contact-links';

/** RFC 2425 limits a line to 75 octets. */
const MAX_LINE_BYTES = 75;
const MAX_FILE_NAME_LENGTH = 60;

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/g, '\\n');
}

/** Continues a long line on lines that start with a space, never inside a character. */
function foldLine(line: string): string {
  const encoder = new TextEncoder();
  let folded = '';
  let byteCount = 0;
  for (const character of line) {
    const characterBytes = encoder.encode(character).length;
    if (byteCount + characterBytes > MAX_LINE_BYTES) {
      folded += '\r\n ';
      byteCount = 1;
    }
    folded += character;
    byteCount += characterBytes;
  }
  return folded;
}

/** Takes the last word as the family name. The display name, FN, keeps the name as printed. */
function formatStructuredName(fullName: string): string {
  const words = fullName.trim().split(/\s+/);
  const familyName = words.length > 1 ? (words.pop() ?? '') : '';
  return `${escapeText(familyName)};${escapeText(words.join(' '))};;;`;
}

/** vCard 3.0, the version that the contacts apps of both Android and iOS import. */
export function createVCard(card: CardData): string {
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${formatStructuredName(card.fullName)}`,
    `FN:${escapeText(card.fullName || card.company)}`,
    card.company && `ORG:${escapeText(card.company)}`,
    card.title && `TITLE:${escapeText(card.title)}`,
    ...card.phones.map((phone) => `TEL;TYPE=WORK:${escapeText(phone)}`),
    ...card.emails.map((email) => `EMAIL;TYPE=INTERNET,WORK:${escapeText(email)}`),
    card.address && `ADR;TYPE=WORK:;;${escapeText(card.address)};;;;`,
    card.website && `URL:${escapeText(createWebsiteUrl(card.website))}`,
    'END:VCARD',
  ];
  return `${lines.filter(Boolean).map(foldLine).join('\r\n')}\r\n`;
}

export function getVCardFileName(card: CardData): string {
  const name = (card.fullName || card.company).replace(/[\s\\/:*?"<>|#%.]+/g, ' ');
  return `${[...name].slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || 'contact'}.vcf`;
}
