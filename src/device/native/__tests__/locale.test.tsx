import { getCalendars, getLocales } from 'expo-localization';

import { getLocale } from '../locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

const GERMAN = { languageTag: 'de-CH', regionCode: 'CH', currencyCode: 'CHF' };
const ENGLISH = { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' };

beforeEach(() => {
  getLocales.mockReturnValue([GERMAN, ENGLISH]);
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Zurich' }]);
});

it('takes the user’s first language', () => {
  expect(getLocale()).toEqual({
    languageTag: 'de-CH',
    region: 'CH',
    currency: 'CHF',
    timeZone: 'Europe/Zurich',
  });
});

it.each(['419', '', null])('has no region for the region code %j', (regionCode) => {
  getLocales.mockReturnValue([{ ...GERMAN, regionCode }]);
  expect(getLocale().region).toBeNull();
});

it('has no currency for an empty code', () => {
  getLocales.mockReturnValue([{ ...GERMAN, currencyCode: '' }]);
  expect(getLocale().currency).toBeNull();
});

it('uses UTC when the time zone is unknown', () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);
  expect(getLocale().timeZone).toBe('UTC');
});
