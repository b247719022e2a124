import { orderBy } from 'es-toolkit';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

const PHONE_NUMBER = /^[+(]*\d[\d\s().\/-]*$/;
const BIDI_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** A number copied from the dialer or a contact carries invisible direction marks. */
function cleanSender(text: string): string {
  return text.replace(BIDI_MARKS, '').trim();
}

function isPhoneNumber(text: string): boolean {
  return PHONE_NUMBER.test(cleanSender(text));
}

function isSameNumber(first: string, second: string, region: string | null): boolean {
  if (first.replace(/\D/g, '') === second.replace(/\D/g, '')) return true;

  // A number without a country code is read in the country of the other one.
  const country: CountryCode | undefined =
    parsePhoneNumberFromString(first)?.country ??
    parsePhoneNumberFromString(second)?.country ??
    (region !== null && isSupportedCountry(region) ? region : undefined);
  const firstNumber = parsePhoneNumberFromString(first, country)?.number;
  return (
    firstNumber !== undefined && firstNumber === parsePhoneNumberFromString(second, country)?.number
  );
}

/** A name matches as a substring in any letter case; a number matches whole, in any formatting. */
export function matchesSender(entry: string, sender: string, region: string | null): boolean {
  const cleanEntry = cleanSender(entry);
  if (cleanEntry === '') return false;
  if (isPhoneNumber(cleanEntry)) {
    return isPhoneNumber(sender) && isSameNumber(cleanEntry, cleanSender(sender), region);
  }
  return sender.toLowerCase().includes(cleanEntry.toLowerCase());
}

/** The distinct `recentSenders`: names before numbers, and the most frequent first. */
export function suggestSenders(recentSenders: string[]): string[] {
  const counts = new Map<string, number>();
  for (const sender of recentSenders.map(cleanSender).filter(Boolean)) {
    counts.set(sender, (counts.get(sender) ?? 0) + 1);
  }
  return orderBy(
    [...counts],
    [([sender]) => Number(isPhoneNumber(sender)), ([, count]) => count],
    ['asc', 'desc'],
  ).map(([sender]) => sender);
}
