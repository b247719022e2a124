import * as yup from 'yup';

import { countDaysBetween, isIsoDate } from '@/domain/dates';
import { toAsciiDigits } from '@/domain/digits';
import {
  type Amount,
  compareAmounts,
  formatAmountInput,
  getDecimalSeparator,
  isAmount,
  isCurrencyCode,
  parseAmount,
} from '@/domain/money';
import type { ItemFormValues, ReceiptData, ReceiptFormValues } from '@/domain/records';

import { createTextSchema, type FormContext, type FormProblem } from './text-rules';

/** A receipt from a time zone ahead of the phone's can carry tomorrow's date. */
export const MAX_DAYS_IN_FUTURE = 1;

/** An empty quantity means one. Returns null if `text` is not an unambiguous positive number. */
function parseQuantity(text: string, locale: string): number | null {
  const digits = toAsciiDigits(text.trim());
  const groupSeparator = /^[1-9]\d{0,2}([.,])\d{3}$/.exec(digits)?.[1];
  if (groupSeparator && groupSeparator !== getDecimalSeparator(locale)) return null;
  const decimalText = digits.replace(',', '.') || '1';
  const isPositive = /^\d{0,6}\.?\d{1,4}$/.test(decimalText) && Number(decimalText) > 0;
  return isPositive ? Number(decimalText) : null;
}

export function isBlankItem(item: Partial<ItemFormValues>): boolean {
  return !item.name?.trim() && !item.amount?.trim();
}

function findDateProblem(date: string, today: string): FormProblem | null {
  if (!isIsoDate(date)) return 'dateMissing';
  return countDaysBetween(today, date) > MAX_DAYS_IN_FUTURE ? 'dateInFuture' : null;
}

function findSumProblem(text: string, currency: string, locale: string): FormProblem | null {
  const { amount, problem } = parseAmount(text, currency, locale);
  if (problem !== null) return problem;
  return compareAmounts(amount, '0') < 0 ? 'negativeAmount' : null;
}

export function createReceiptFormSchema({ locale, today }: FormContext): yup.Lazy<object> {
  // Lazy, because the currency decides how many decimals the amounts can have.
  return yup.lazy(({ currency = '' }: Partial<ReceiptFormValues>) => {
    const itemSchema = yup.object({
      name: createTextSchema(),
      qty: createTextSchema((text) =>
        parseQuantity(text, locale) === null ? 'quantityInvalid' : null,
      ),
      // An item's amount can be negative: a discount or a returned deposit.
      amount: createTextSchema((text) => parseAmount(text, currency, locale).problem),
    });
    return yup.object({
      merchant: createTextSchema(),
      date: createTextSchema((text) => findDateProblem(text, today)),
      total: createTextSchema((text) => findSumProblem(text, currency, locale)),
      currency: createTextSchema((text) => (isCurrencyCode(text) ? null : 'currencyMissing')),
      tax: createTextSchema((text) => (text ? findSumProblem(text, currency, locale) : null)),
      paymentMethod: createTextSchema(),
      items: yup.array(
        yup.lazy((item: Partial<ItemFormValues>) =>
          isBlankItem(item) ? yup.object() : itemSchema,
        ),
      ),
    });
  });
}

/** Converts `values` that have passed `createReceiptFormSchema`. */
export function toReceiptData(values: ReceiptFormValues, { locale }: FormContext): ReceiptData {
  function readAmount(text: string): Amount {
    const { amount, problem } = parseAmount(text, values.currency, locale);
    if (problem !== null) throw new Error(`Unvalidated amount in receipt form: ${problem}`);
    return amount;
  }

  return {
    merchant: values.merchant.trim(),
    date: values.date,
    total: readAmount(values.total),
    currency: values.currency,
    tax: values.tax.trim() ? readAmount(values.tax) : null,
    paymentMethod: values.paymentMethod.trim() || null,
    items: values.items
      .filter((item) => !isBlankItem(item))
      .map(({ name, qty, amount }) => ({
        name: name.trim(),
        qty: parseQuantity(qty, locale) ?? 1,
        amount: readAmount(amount),
      })),
  };
}

function formatOptionalAmount(amount: string | null, currency: string, locale: string): string {
  return amount !== null && isAmount(amount) ? formatAmountInput(amount, currency, locale) : '';
}

export function toItemFormValues(
  { name, qty, amount }: ReceiptData['items'][number],
  currency: string,
  { locale }: FormContext,
): ItemFormValues {
  return {
    name,
    qty: String(qty).replace('.', getDecimalSeparator(locale)),
    amount: formatOptionalAmount(amount, currency, locale),
  };
}

export function toReceiptFormValues(data: ReceiptData, context: FormContext): ReceiptFormValues {
  const { currency } = data;
  return {
    merchant: data.merchant,
    date: data.date,
    total: formatOptionalAmount(data.total, currency, context.locale),
    currency,
    tax: formatOptionalAmount(data.tax, currency, context.locale),
    paymentMethod: data.paymentMethod ?? '',
    items: data.items.map((item) => toItemFormValues(item, currency, context)),
  };
}
