/** Dials the number up to its extension. A card's text cannot add a dialler code such as *#06#. */
export function createPhoneUrl(phone: string): string {
  const number = /\+?[\d(][\d\s().\/-]*/.exec(phone)?.[0] ?? '';
  return `tel:${number.replace(/[^\d+]/g, '')}`;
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
