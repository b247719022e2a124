import * as yup from 'yup';

import { countDaysBetween, isIsoDate } from '@/domain/dates';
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

/** An empty quantity means one. Returns null if `text` is not a positive number. */
function parseQuantity(text: string): number | null {
  const decimalText = text.trim().replace(',', '.') || '1';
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
      qty: createTextSchema((text) => (parseQuantity(text) === null ? 'quantityInvalid' : null)),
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
        qty: parseQuantity(qty) ?? 1,
        amount: readAmount(amount),
      })),
  };
}

export function toReceiptFormValues(data: ReceiptData, { locale }: FormContext): ReceiptFormValues {
  function formatAmount(amount: string | null): string {
    return amount !== null && isAmount(amount)
      ? formatAmountInput(amount, data.currency, locale)
      : '';
  }

  return {
    merchant: data.merchant,
    date: data.date,
    total: formatAmount(data.total),
    currency: data.currency,
    tax: formatAmount(data.tax),
    paymentMethod: data.paymentMethod ?? '',
    items: data.items.map(({ name, qty, amount }) => ({
      name,
      qty: String(qty).replace('.', getDecimalSeparator(locale)),
      amount: formatAmount(amount),
    })),
  };
}
