import * as fc from 'fast-check';

import { EMPTY_FILTER, filterCaptures, insertDayHeaders, listCaptureMonths } from '..';

function createReceipt(id, data = {}, overrides = {}) {
  return {
    id,
    kind: 'receipt',
    status: 'synced',
    isRowMissing: false,
    createdAt: '2027-01-10T12:00:00.000Z',
    data: { merchant: 'Shop', date: '2027-01-05', total: '5.00', items: [], ...data },
    ...overrides,
  };
}

const CAPTURES = [
  createReceipt('bakery', { merchant: 'Bäckerei Weiß', total: '7.80', date: '2026-12-30' }),
  createReceipt('cafe', {
    merchant: 'Joe’s Café',
    items: [{ name: 'Flat white', amount: '4.25' }],
  }),
  createReceipt('laptop', { merchant: '달빛전자', total: '1234.56' }, { status: 'syncing' }),
  createReceipt('lost', {}, { isRowMissing: true }),
  {
    ...createReceipt('card', {}, { kind: 'card', status: 'failed' }),
    data: {
      fullName: 'Søren Ødegård',
      company: 'Northlight',
      title: 'Architect',
      emails: ['post@example.com'],
      phones: ['+14155550134'],
    },
  },
];

function findIds(filter) {
  return filterCaptures(CAPTURES, { ...EMPTY_FILTER, ...filter }).map(({ id }) => id);
}

describe('search', () => {
  test.each([
    ['BACKEREI', 'bakery'],
    ['weiss', 'bakery'],
    ['joes cafe', 'cafe'],
    ["  café   joe's ", 'cafe'],
    ['flat white', 'cafe'],
    ['달빛', 'laptop'],
    ['soren odegard', 'card'],
    ['northlight', 'card'],
    ['555-0134', 'card'],
    ['7.80', 'bakery'],
    ['7,80', 'bakery'],
    ['٧٫٨٠', 'bakery'],
    ['$4.25', 'cafe'],
    ['1,234.56', 'laptop'],
    ['1.234,56', 'laptop'],
  ])('%j finds %s', (query, expectedId) => {
    expect(findIds({ query })).toEqual([expectedId]);
  });

  test('every word has to match the same capture', () => {
    expect(findIds({ query: 'cafe northlight' })).toEqual([]);
  });

  test('a regular expression is plain text', () => {
    expect(findIds({ query: '.*' })).toEqual([]);
  });

  test('a capture is found by its own merchant, whatever the text', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (merchant) => {
        const captures = [createReceipt('id', { merchant })];
        expect(filterCaptures(captures, { ...EMPTY_FILTER, query: merchant })).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});

describe('filters', () => {
  test('kind keeps one kind', () => {
    expect(findIds({ kind: 'card' })).toEqual(['card']);
  });

  test('waiting includes a capture that is being sent', () => {
    expect(findIds({ status: 'waiting' })).toEqual(['laptop']);
  });

  test('failed includes a capture whose row is missing', () => {
    expect(findIds({ status: 'failed' })).toEqual(['lost', 'card']);
  });

  test('month uses the date printed on a receipt', () => {
    expect(findIds({ month: '2026-12' })).toEqual(['bakery']);
  });

  test('months are listed once each, newest first', () => {
    expect(listCaptureMonths(CAPTURES)).toEqual(['2027-01', '2026-12']);
  });
});

test('a header precedes the captures of each local day', () => {
  const captures = [
    ['late', new Date(2027, 0, 10, 23, 59)],
    ['midnight', new Date(2027, 0, 10, 0, 0)],
    ['previous', new Date(2027, 0, 9, 23, 59)],
  ].map(([id, date]) => createReceipt(id, {}, { createdAt: date.toISOString() }));

  expect(insertDayHeaders(captures).map(({ id }) => id)).toEqual([
    '2027-01-10',
    'late',
    'midnight',
    '2027-01-09',
    'previous',
  ]);
});
