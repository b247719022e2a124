import Big from 'big.js';

import { getDecimalCount } from './currencies';

/** A decimal string with a point and no grouping, such as "1234.50" or "-3". */
export type Amount = string;

export function isAmount(text: string): boolean {
  return /^-?\d+(\.\d+)?$/.test(text);
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed();
}

export function subtractAmounts(minuend: Amount, subtrahend: Amount): Amount {
  return new Big(minuend).minus(subtrahend).toFixed();
}

export function negateAmount(amount: Amount): Amount {
  return subtractAmounts('0', amount);
}

export function getAbsoluteAmount(amount: Amount): Amount {
  return new Big(amount).abs().toFixed();
}

export function compareAmounts(left: Amount, right: Amount): -1 | 0 | 1 {
  return new Big(left).cmp(right);
}

export function areAmountsEqual(left: Amount, right: Amount): boolean {
  return new Big(left).eq(right);
}

/** Pads `amount` to the decimal count of `currency`. It never rounds, so no digit is lost. */
export function normalizeAmount(amount: Amount, currency: string): Amount {
  const value = new Big(amount);
  const decimalCount = getDecimalCount(currency);
  return value.round(decimalCount).eq(value) ? value.toFixed(decimalCount) : value.toFixed();
}
