import { type Amount, normalizeAmount } from './arithmetic';
import { getDecimalCount, isCurrencyCode } from './currencies';

// Constructing an Intl formatter crosses into platform code on Hermes, too slowly for a list row.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = `${locale} ${JSON.stringify(options)}`;
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(locale, options);
  formatters.set(key, formatter);
  return formatter;
}

function formatCurrency(
  amount: Amount,
  currency: string,
  locale: string,
  decimalCount: number,
): string {
  return getFormatter(locale, {
    ...(isCurrencyCode(currency) && { style: 'currency', currency }),
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  }).format(Number(amount));
}

/** "$1,234.50". Without a well-formed `currency` it gives the bare number. */
export function formatMoney(amount: Amount, currency: string, locale: string): string {
  return formatCurrency(amount, currency, locale, getDecimalCount(currency));
}

/** "$1,235", for chart labels. */
export function formatRoundedMoney(amount: Amount, currency: string, locale: string): string {
  return formatCurrency(amount, currency, locale, 0);
}

export function getDecimalSeparator(locale: string): '.' | ',' {
  // Hermes on iOS lacks NumberFormat.formatToParts, so read the separator from a sample.
  return getFormatter(locale, {}).format(1.5).includes(',') ? ',' : '.';
}

/** The text of an amount field: no symbol, no grouping, and the decimal separator of `locale`. */
export function formatAmountInput(amount: Amount, currency: string, locale: string): string {
  return normalizeAmount(amount, currency).replace('.', getDecimalSeparator(locale));
}
