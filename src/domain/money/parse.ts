import { toAsciiDigits } from '@/domain/digits';

import { type Amount, normalizeAmount } from './arithmetic';
import { CURRENCIES, getDecimalCount } from './currencies';
import { getDecimalSeparator } from './format';

export type AmountProblem =
  | 'empty'
  | 'notANumber'
  | 'misplacedSeparator'
  | 'ambiguousSeparator'
  | 'tooManyDecimals'
  | 'tooLarge';

export type ParsedAmount =
  { amount: Amount; problem: null } | { amount: null; problem: AmountProblem };

interface NumberParts {
  integer: string;
  fraction: string;
}

/** With three decimals this is 15 digits, the most that a spreadsheet cell holds exactly. */
const MAX_INTEGER_DIGIT_COUNT = 12;
const MAX_TEXT_LENGTH = 64;

const CURRENCY_MARK = `(?:${[
  /[A-Z]{0,2}[$¢£¥\u20a0-\u20bf฿﷼円元원]/.source,
  // Only real codes, because "2 LAC" and "5 MIL" are not 2 and 5.
  ...CURRENCIES.map(({ code }) => code),
  /(?:R[SMP]?|KR|FR|ZŁ|KČ|FT)\.?/.source,
].join('|')})`;
/** "12,-" and "500/-" say that there is no fraction. */
const NO_FRACTION_SUFFIX_PATTERN = /(\d)[.,/]-+(?![\d-])/;
const AMOUNT_PATTERN = new RegExp(
  `^([-+]?) ?${CURRENCY_MARK}? ?(-?)([\\d.,][\\d.,' ]*?) ?${CURRENCY_MARK}?$`,
);
/** Groups of three, or the Indian groups of two before a last group of three. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function normalizeCharacters(text: string): string {
  return toAsciiDigits(text)
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/．/g, '.')
    .replace(/[٬’ʼ´`]/g, "'")
    .replace(/[，،]/g, ',')
    .replace(/[−－\u2010-\u2014]/g, '-')
    .replace(NO_FRACTION_SUFFIX_PATTERN, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
}

/** Decides whether "1,234" is a thousand or a fraction. Currency and locale must agree. */
function splitSingleGroup(
  digits: string,
  currency: string,
  locale: string,
): NumberParts | AmountProblem {
  const decimalCount = getDecimalCount(currency);
  const usesDecimalSeparator = digits.includes(getDecimalSeparator(locale));
  if (decimalCount === 0 || (decimalCount < 3 && !usesDecimalSeparator)) {
    return { integer: digits, fraction: '' };
  }
  if (decimalCount >= 3 && usesDecimalSeparator) {
    return { integer: digits.slice(0, -4), fraction: digits.slice(-3) };
  }
  return 'ambiguousSeparator';
}

function splitNumber(
  digits: string,
  currency: string,
  locale: string,
): NumberParts | AmountProblem {
  if (SINGLE_GROUP_PATTERN.test(digits)) return splitSingleGroup(digits, currency, locale);
  if (/^\d+$/.test(digits) || GROUPED_INTEGER_PATTERN.test(digits)) {
    return { integer: digits, fraction: '' };
  }
  const [, integer = '', separator, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER_PATTERN.test(integer);
  if (!separator || !isIntegerValid || integer.includes(separator)) return 'misplacedSeparator';
  return { integer, fraction };
}

function createFailure(problem: AmountProblem): ParsedAmount {
  return { amount: null, problem };
}

/** Reads an amount as people type it: "12,50", "1.234,56", "1,234.56", "$ 12.5" or "-3". */
export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
  if (text.trim() === '') return createFailure('empty');
  if (text.length > MAX_TEXT_LENGTH) return createFailure('tooLarge');

  const [, outerSign, innerSign, digits = ''] =
    AMOUNT_PATTERN.exec(normalizeCharacters(text)) ?? [];
  if (!/\d/.test(digits) || (outerSign && innerSign)) return createFailure('notANumber');

  const parts = splitNumber(digits, currency, locale);
  if (typeof parts === 'string') return createFailure(parts);

  const integer = parts.integer.replace(/\D/g, '').replace(/^0+/, '');
  const fraction = parts.fraction.replace(/0+$/, '');
  if (integer.length > MAX_INTEGER_DIGIT_COUNT) return createFailure('tooLarge');
  if (fraction.length > getDecimalCount(currency)) return createFailure('tooManyDecimals');

  const sign = outerSign === '-' || innerSign === '-' ? '-' : '';
  return { amount: normalizeAmount(`${sign}0${integer}.${fraction}0`, currency), problem: null };
}
