import { uniqBy } from 'es-toolkit';

export interface ContactDetails {
  name: string;
  phones: string[];
  emails: string[];
}

const PHONE_FORMATTING = /[\s().\/\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function getPhoneKey(phone: string): string {
  return phone.replace(PHONE_FORMATTING, '');
}

function getEmailKey(email: string): string {
  return email.toLowerCase();
}

function cleanValues(values: string[], getKey: (value: string) => string): string[] {
  const trimmedValues = values.map((value) => value.trim());
  return uniqBy(trimmedValues, getKey).filter((value) => getKey(value) !== '');
}

/** Drops blanks and repeats: a contact merged from several accounts lists a number once for each. */
export function normalizeContact({ name, phones, emails }: ContactDetails): ContactDetails {
  return {
    name: name.trim().replace(/\s+/g, ' '),
    phones: cleanValues(phones, getPhoneKey),
    emails: cleanValues(emails, getEmailKey),
  };
}

/** The phone numbers and email addresses of a normalized contact, without formatting. */
export function getAddressKeys({ phones, emails }: ContactDetails): string[] {
  return [
    ...phones.map((phone) => `tel:${getPhoneKey(phone)}`),
    ...emails.map((email) => `mailto:${getEmailKey(email)}`),
  ];
}

/** Equal for two normalized contacts that differ only in the order or formatting of their lists. */
export function getContactFingerprint(contact: ContactDetails): string {
  return JSON.stringify([contact.name, ...getAddressKeys(contact).sort()]);
}
