import { suggestCategory } from '..';
import { areMerchantsSimilar, getMerchantKey } from '../merchant-key';

describe('suggestCategory', () => {
  it.each([
    ['SQ *JUNIPER LANE CAFE', 'Eating out'],
    ['Bäckerei Linde', 'Eating out'],
    ['Greenway Market #204', 'Groceries'],
    ['UBER EATS', 'Eating out'],
    ['UBER TRIP', 'Transport'],
    ['OPTICA SOL', 'Health'],
    ['달빛분식', 'Eating out'],
    ['Аптека 24', 'Health'],
    ['Barton & Sons', 'Other'],
    ['', 'Other'],
  ])('files %j under %s', (merchant, category) => {
    expect(suggestCategory({ merchant, items: [] })).toBe(category);
  });

  it('goes by most of the items when the name says nothing', () => {
    const items = [{ name: 'Latte' }, { name: 'Milk 1L' }, { name: 'Eggs' }, { name: 'Bag' }];

    expect(suggestCategory({ merchant: 'Hollis', items })).toBe('Groceries');
  });
});

describe('merchant names', () => {
  it('gives one key regardless of case, accents, processor and branch number', () => {
    expect(getMerchantKey('SQ *JUNIPER CAFE #12')).toBe(getMerchantKey('Juniper Café'));
  });

  it.each([
    ['Bäckerei Linde', 'BAECKEREI LINDE BERLIN', true],
    ['Juniper Lane Cafe', 'JUNIPERLANE', true],
    ['Juniper Cafe', 'Harbor Cafe', false],
    ['Juniper Cafe', '', false],
  ])('rates %j and %j as similar: %s', (first, second, isSimilar) => {
    expect(areMerchantsSimilar(first, second)).toBe(isSimilar);
  });
});
