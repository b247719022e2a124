import { normalizePhone } from '@/domain/phones';

/** Dials the number up to its extension. A card's text cannot add a dialler code such as *#06#. */
export function createPhoneUrl(phone: string): string {
  const number = /\+?\(?\d[\d\s().\/-]*/.exec(phone)?.[0] ?? '';
  // A row retyped in the spreadsheet can hold a trunk prefix, as in "+44 (0)20".
  return `tel:${normalizePhone(number.replace(/[^\d+]/g, ''), null)}`;
}

/** Encodes the address, so that a "?" in it cannot add recipients or a body. */
export function createMailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email.trim()).replace(/%40/g, '@')}`;
}

/** Always an http or https URL, whatever scheme `website` names. */
export function createWebsiteUrl(website: string): string {
  const address = website.trim();
  return /^https?:\/\//i.test(address) ? address : `https://${address}`;
}
