import { data as isoCurrencies } from 'currency-codes';

export interface Currency {
  /** ISO 4217 code. */
  code: string;
  /** English name from the ISO list, because Hermes has no Intl.DisplayNames. */
  name: string;
  decimalCount: number;
}

const DEFAULT_DECIMAL_COUNT = 2;

/** ISO 4217 also lists metals, funds and test codes, which no receipt is printed in. */
const NON_TENDER_CODE_PATTERN = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: readonly Currency[] = isoCurrencies
  .filter(({ code }) => !NON_TENDER_CODE_PATTERN.test(code))
  .map(({ code, currency, digits }) => ({ code, name: currency, decimalCount: digits }));

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function findCurrency(code: string): Currency | undefined {
  return currenciesByCode.get(code);
}

/** Checks the shape only, so that old receipts in a withdrawn currency stay valid. */
export function isCurrencyCode(code: string): boolean {
  return /^[A-Z]{3}$/.test(code);
}

export function getDecimalCount(currency: string): number {
  return findCurrency(currency)?.decimalCount ?? DEFAULT_DECIMAL_COUNT;
}
