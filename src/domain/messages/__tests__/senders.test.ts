import * as fc from 'fast-check';

import { matchesSender, suggestSenders } from '..';

describe('matchesSender', () => {
  it.each([
    ['HDFC', 'VM-HDFCBK'],
    ['hdfc', 'VM-HDFCBK'],
    [' Bank ', 'HARBORBANK'],
    ['N26', 'n26 alerts'],
    ['(415) 555-0188', '+14155550188'],
    ['+1 415 555 0188', '4155550188'],
    ['098765 43210', '+919876543210'],
    ['1588-1111', '15881111'],
    ['\u202a+1 415 555 0188\u202c', '+14155550188'],
  ])('matches the entry %j to the sender %j', (entry, sender) => {
    expect(matchesSender(entry, sender, 'US')).toBe(true);
  });

  it.each([
    ['BANK', 'PIZZA'],
    ['24273', '124273'],
    ['555-0188', '+14155550188'],
    ['+44 20 7946 0018', '+1 207 946 0018'],
    ['26', 'N26'],
    ['.*', 'HARBORBANK'],
    [' ', 'HARBORBANK'],
  ])('does not match the entry %j to the sender %j', (entry, sender) => {
    expect(matchesSender(entry, sender, 'US')).toBe(false);
  });

  it('matches a number however its digits are grouped', async () => {
    const separator = fc.constantFrom('', ' ', '-', '.');
    const groupedDigits = fc.array(fc.tuple(fc.nat(9), separator), { minLength: 3, maxLength: 12 });
    await fc.assert(
      fc.property(groupedDigits, (pairs) => {
        const sender = pairs.map(([digit]) => digit).join('');
        expect(matchesSender(pairs.flat().join(''), sender, null)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('suggestSenders', () => {
  it('lists the most frequent sender first, once', () => {
    expect(suggestSenders(['SHOP', 'BANK', 'BANK', ''])).toEqual(['BANK', 'SHOP']);
  });

  it('lists names before numbers', () => {
    expect(suggestSenders(['+14155550188', '+14155550188', 'BANK'])).toEqual([
      'BANK',
      '+14155550188',
    ]);
  });
});
