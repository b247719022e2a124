import { validateYupSchema, yupToFormErrors } from 'formik';

import { FORM_CONTEXT } from '@/testing/draft-fixtures';

import { checkItemSum, createReceiptFormSchema, toReceiptData, toReceiptFormValues } from '..';

const VALID_VALUES = {
  merchant: 'Juniper Lane Cafe',
  date: '2026-09-04',
  total: '18.40',
  currency: 'USD',
  tax: '',
  paymentMethod: '',
  items: [],
};

function getErrors(changes) {
  const schema = createReceiptFormSchema(FORM_CONTEXT);
  return validateYupSchema({ ...VALID_VALUES, ...changes }, schema).then(
    () => ({}),
    yupToFormErrors,
  );
}

describe('receipt form', () => {
  it.each([
    ['a zero total', { total: '0' }],
    ["tomorrow's date", { date: '2026-09-11' }],
    ['no merchant', { merchant: '' }],
    ['a blank item', { items: [{ name: '', qty: '1', amount: '' }] }],
    ['a discount', { items: [{ name: 'Coupon', qty: '', amount: '-2' }] }],
  ])('accepts %s', async (_name, changes) => {
    expect(await getErrors(changes)).toEqual({});
  });

  it.each([
    ['total', '', 'empty'],
    ['total', '-1', 'negativeAmount'],
    ['total', '1.234', 'ambiguousSeparator'],
    ['tax', 'some', 'notANumber'],
    ['date', '', 'dateMissing'],
    ['date', '2026-09-12', 'dateInFuture'],
    ['currency', '', 'currencyMissing'],
  ])('rejects the %s "%s" as %s', async (name, text, expectedProblem) => {
    expect(await getErrors({ [name]: text })).toEqual({ [name]: expectedProblem });
  });

  it('limits decimals by the chosen currency', async () => {
    expect(await getErrors({ currency: 'JPY' })).toEqual({ total: 'tooManyDecimals' });
  });

  it('rejects text past the length limit', async () => {
    expect(await getErrors({ merchant: 'm'.repeat(501) })).toEqual({ merchant: 'textTooLong' });
  });

  it('reports the problems of an item at its index', async () => {
    expect(await getErrors({ items: [{ name: 'Tea', qty: '0', amount: '' }] })).toEqual({
      items: [{ qty: 'quantityInvalid', amount: 'empty' }],
    });
  });
});

describe('quantity', () => {
  it('rejects "1,000" in a locale where the comma groups thousands', async () => {
    expect(await getErrors({ items: [{ name: 'Pens', qty: '1,000', amount: '5' }] })).toEqual({
      items: [{ qty: 'quantityInvalid' }],
    });
  });

  it.each([
    ['1,250', 'de-DE', 1.25],
    ['1.250', 'en-US', 1.25],
    ['٢٫٥', 'ar-EG', 2.5],
  ])('reads %s in %s as %d', (qty, locale, expectedQuantity) => {
    const values = { ...VALID_VALUES, items: [{ name: 'Figs', qty, amount: '5' }] };

    expect(toReceiptData(values, { ...FORM_CONTEXT, locale }).items[0].qty).toBe(expectedQuantity);
  });
});

describe('toReceiptData', () => {
  it('stores typed numbers in their normal form', () => {
    const values = { ...VALID_VALUES, items: [{ name: ' Figs ', qty: '0,5', amount: '$ 12,5' }] };

    expect(toReceiptData(values, FORM_CONTEXT).items).toEqual([
      { name: 'Figs', qty: 0.5, amount: '12.50' },
    ]);
  });

  it('drops blank items', () => {
    const values = { ...VALID_VALUES, items: [{ name: ' ', qty: '1', amount: '' }] };

    expect(toReceiptData(values, FORM_CONTEXT).items).toEqual([]);
  });

  it('inverts toReceiptFormValues for three decimals in a decimal-comma locale', () => {
    const context = { ...FORM_CONTEXT, locale: 'de-DE' };
    const data = {
      ...VALID_VALUES,
      currency: 'KWD',
      total: '1.250',
      tax: null,
      paymentMethod: null,
    };

    expect(toReceiptData(toReceiptFormValues(data, context), context)).toEqual(data);
  });
});

describe('checkItemSum', () => {
  it.each([
    ['10.00', 'matches'],
    ['10.01', 'matches'],
    ['10.02', 'differs'],
    ['12.00', 'taxIncluded'],
    ['14.00', 'differs'],
  ])('rates items of %s against a total of 12.00 with tax 2.00 as %s', (amount, expectedResult) => {
    const items = [{ name: 'Soup', qty: 2, amount }];

    expect(checkItemSum({ items, total: '12.00', tax: '2.00' })?.result).toBe(expectedResult);
  });

  it('has no result without items', () => {
    expect(checkItemSum({ items: [], total: '12.00', tax: null })).toBeNull();
  });
});
