import * as fc from 'fast-check';

import { formatAmountInput, formatMoney, parseAmount } from '..';

describe('parseAmount', () => {
  it.each([
    ['12,50', '12.50'],
    ['1.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['$ 12.5', '12.50'],
    ['12,5 €', '12.50'],
    ['eur 7', '7.00'],
    ['Rs. 1,23,456.70', '123456.70'],
    ["1'234.50", '1234.50'],
    ['1\u202f234,50', '1234.50'],
    ['1.234.567', '1234567.00'],
    ['.5', '0.50'],
    ['12.', '12.00'],
    ['007', '7.00'],
    ['0.500', '0.50'],
    ['-$3', '-3.00'],
    ['$-3', '-3.00'],
    ['-0', '0.00'],
    ['١٢٫٥٠', '12.50'],
    ['١٢،٥٠', '12.50'],
    ['၁၂.၅၀', '12.50'],
    ['૧૨.૫૦', '12.50'],
    ['\u206612.50\u2069', '12.50'],
    ['1´234.50', '1234.50'],
    ['－3', '-3.00'],
    ['—3', '-3.00'],
    ['12,-', '12.00'],
    ['Fr. 12.–', '12.00'],
    ['Rs.1,500/-', '1500.00'],
  ])('reads %s as %s', (text, expectedAmount) => {
    expect(parseAmount(text, 'USD', 'en-US').amount).toBe(expectedAmount);
  });

  it.each([
    ['1,234', 'USD', 'en-US', '1234.00'],
    ['1.234', 'EUR', 'de-DE', '1234.00'],
    ['1.234', 'JPY', 'en-US', '1234'],
    ['1.234', 'KWD', 'en-US', '1.234'],
  ])('resolves the separator of %s in %s for %s', (text, currency, locale, expectedAmount) => {
    expect(parseAmount(text, currency, locale).amount).toBe(expectedAmount);
  });

  it.each([
    [' ', 'USD', 'empty'],
    ['twelve', 'USD', 'notANumber'],
    ['12k', 'USD', 'notANumber'],
    ['2 lac', 'USD', 'notANumber'],
    ['5 mil', 'USD', 'notANumber'],
    ['12.50-', 'USD', 'notANumber'],
    ['1e5', 'USD', 'notANumber'],
    ['.', 'USD', 'notANumber'],
    ['--3', 'USD', 'notANumber'],
    ['1.2.3', 'USD', 'misplacedSeparator'],
    ['12 50', 'USD', 'misplacedSeparator'],
    ['1,23.45', 'USD', 'misplacedSeparator'],
    ['1.234', 'USD', 'ambiguousSeparator'],
    ['1,234', 'KWD', 'ambiguousSeparator'],
    ['12.3456', 'USD', 'tooManyDecimals'],
    ['12.5', 'JPY', 'tooManyDecimals'],
    ['1234567890123', 'USD', 'tooLarge'],
  ])('rejects "%s" in %s as %s', (text, currency, expectedProblem) => {
    expect(parseAmount(text, currency, 'en-US').problem).toBe(expectedProblem);
  });
});

describe('parseAmount properties', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR');
  const minorUnits = fc.integer({ min: 0, max: 99_999_999_999 });
  const currencies = fc.constantFrom(['JPY', 0], ['EUR', 2], ['KWD', 3]);

  it.each([
    ['formatAmountInput', formatAmountInput],
    ['formatMoney', formatMoney],
  ])('inverts %s', async (_name, format) => {
    const property = fc.property(minorUnits, currencies, locales, (units, currency, locale) => {
      const [code, decimalCount] = currency;
      const amount = (units / 10 ** decimalCount).toFixed(decimalCount);

      expect(parseAmount(format(amount, code, locale), code, locale).amount).toBe(amount);
    });
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('returns a normalized amount or a problem for any text', async () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,' -$€x") });
    const property = fc.property(texts, (text) => {
      const { amount, problem } = parseAmount(text, 'USD', 'en-US');

      expect(problem ?? amount).toMatch(/^([a-zA-Z]+|-?(0|[1-9]\d*)\.\d\d)$/);
    });
    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
