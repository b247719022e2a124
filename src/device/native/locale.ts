import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../device';

export function getLocale(): Locale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    languageTag,
    // The phone can also report a numeric area, such as 419 for Latin America.
    region: regionCode && /^[A-Z]{2}$/.test(regionCode) ? regionCode : null,
    currency: currencyCode || null,
    timeZone: timeZone ?? 'UTC',
  };
}
