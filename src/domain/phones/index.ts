import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';

import { toAsciiDigits } from '@/domain/digits';

const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 24;

function parsePhone(text: string, region: string | null): PhoneNumber | undefined {
  const defaultCountry = region !== null && isSupportedCountry(region) ? region : undefined;
  return parsePhoneNumberFromString(text, { defaultCountry, extract: false });
}

/**
 * E.164 where `text` is a valid number, by its own country code or else in `region`.
 * Any other text keeps its formatting, because a guessed country code would be a wrong number.
 */
export function normalizePhone(text: string, region: string | null): string {
  const trimmedText = toAsciiDigits(text.trim());
  const phone = parsePhone(trimmedText, region);
  if (!phone?.isValid()) return trimmedText;
  return phone.ext ? `${phone.number} ext. ${phone.ext}` : phone.number;
}

/** "+44 20 7946 0018" for an E.164 number; other text is returned unchanged. */
export function formatPhone(phone: string): string {
  const parsedPhone = parsePhone(phone, null);
  return parsedPhone?.isValid() ? parsedPhone.formatInternational() : phone;
}

/** A loose check that accepts short codes, extensions and numbers of an unknown country. */
export function isPlausiblePhone(text: string): boolean {
  const digitCount = toAsciiDigits(text).replace(/\D/g, '').length;
  return digitCount >= MIN_DIGIT_COUNT && digitCount <= MAX_DIGIT_COUNT;
}
