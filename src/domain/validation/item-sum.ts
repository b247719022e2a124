import {
  type Amount,
  compareAmounts,
  getAbsoluteAmount,
  parseAmount,
  subtractAmounts,
  sumAmounts,
} from '@/domain/money';
import type { ReceiptData, ReceiptFormValues } from '@/domain/records';

import { isBlankItem, toReceiptData } from './receipt-form';
import type { FormContext } from './text-rules';

export interface ItemSumCheck {
  result: 'matches' | 'taxIncluded' | 'differs';
  itemSum: Amount;
  /** The total less tax. */
  expectedSum: Amount;
}

const TOLERANCE = '0.01';

function isWithinTolerance(left: Amount, right: Amount): boolean {
  return compareAmounts(getAbsoluteAmount(subtractAmounts(left, right)), TOLERANCE) <= 0;
}

/** Compares the items with the total less tax. Returns null if there are no items. */
export function checkItemSum({
  items,
  total,
  tax,
}: Pick<ReceiptData, 'items' | 'total' | 'tax'>): ItemSumCheck | null {
  if (items.length === 0) return null;
  const itemSum = sumAmounts(items.map((item) => item.amount));
  const expectedSum = subtractAmounts(total, tax ?? '0');
  if (isWithinTolerance(itemSum, expectedSum)) return { result: 'matches', itemSum, expectedSum };
  const result = isWithinTolerance(itemSum, total) ? 'taxIncluded' : 'differs';
  return { result, itemSum, expectedSum };
}

/** `checkItemSum` for a form that is being filled in. Returns null while an amount is unreadable. */
export function checkTypedItemSum(
  values: ReceiptFormValues,
  context: FormContext,
): ItemSumCheck | null {
  const itemAmounts = values.items.filter((item) => !isBlankItem(item)).map((item) => item.amount);
  const areAmountsValid = [values.total, values.tax.trim() || '0', ...itemAmounts].every(
    (text) => parseAmount(text, values.currency, context.locale).problem === null,
  );
  return areAmountsValid ? checkItemSum(toReceiptData(values, context)) : null;
}
