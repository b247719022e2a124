import { findCurrency, formatMoney, formatRoundedMoney, normalizeAmount, sumAmounts } from '..';

describe('arithmetic', () => {
  it('sums without binary rounding error', () => {
    expect(sumAmounts(['0.1', '0.2'])).toBe('0.3');
  });

  it('pads to the decimal count of the currency', () => {
    expect(normalizeAmount('1.5', 'KWD')).toBe('1.500');
  });

  it('keeps digits beyond the decimal count of the currency', () => {
    expect(normalizeAmount('12.5', 'JPY')).toBe('12.5');
  });
});

describe('formatMoney', () => {
  it.each([
    ['1234.5', 'USD', 'en-US', '$1,234.50'],
    ['1234.5', 'EUR', 'de-DE', '1.234,50\u00a0€'],
    ['8400', 'KRW', 'en-US', '₩8,400'],
    ['1234.5', '', 'en-US', '1,234.50'],
  ])('formats %s "%s" for %s', (amount, currency, locale, expectedText) => {
    expect(formatMoney(amount, currency, locale)).toBe(expectedText);
  });

  it('rounds chart labels to whole units', () => {
    expect(formatRoundedMoney('1234.5', 'USD', 'en-US')).toBe('$1,235');
  });
});

describe('currencies', () => {
  it('omits metals', () => {
    expect(findCurrency('XAU')).toBeUndefined();
  });

  it('keeps tender whose code starts with X', () => {
    expect(findCurrency('XOF')?.decimalCount).toBe(0);
  });
});
