import * as fc from 'fast-check';

import { createMailUrl, createPhoneUrl, createVCard, createWebsiteUrl, getVCardFileName } from '..';

const EMPTY_CARD = {
  fullName: '',
  company: '',
  title: '',
  phones: [],
  emails: [],
  address: '',
  website: '',
};

function listLines(card) {
  return createVCard({ ...EMPTY_CARD, ...card }).split('\r\n');
}

describe('createVCard', () => {
  test('writes every field of a card', () => {
    const card = {
      fullName: 'Maya Ada Okafor',
      company: 'Northlight',
      title: 'Architect',
      phones: ['+14155550134'],
      emails: ['maya@example.com'],
      address: '1 High Street, London',
      website: 'example.com',
    };
    expect(listLines(card)).toEqual([
      'BEGIN:VCARD',
      'VERSION:3.0',
      'N:Okafor;Maya Ada;;;',
      'FN:Maya Ada Okafor',
      'ORG:Northlight',
      'TITLE:Architect',
      'TEL;TYPE=WORK:+14155550134',
      'EMAIL;TYPE=INTERNET,WORK:maya@example.com',
      'ADR;TYPE=WORK:;;1 High Street\\, London;;;;',
      'URL:https://example.com',
      'END:VCARD',
      '',
    ]);
  });

  test('names a card without a person after its company', () => {
    expect(listLines({ company: 'Northlight' })).toContain('FN:Northlight');
  });

  test('keeps a line break in a value from starting a property', () => {
    expect(listLines({ company: 'A\r\nTEL:1' })).toContain('ORG:A\\nTEL:1');
  });

  test.each(['\v', '\f', '\u0085', '\u2028'])('escapes the line separator %j', (separator) => {
    expect(listLines({ company: `A${separator}TEL:1` })).toContain('ORG:A\\nTEL:1');
  });

  test('keeps every line within 75 bytes', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (address) => {
        const byteCounts = listLines({ address }).map((line) => Buffer.byteLength(line));
        expect(Math.max(...byteCounts)).toBeLessThanOrEqual(75);
      }),
      { seed: 1 },
    );
  });

  test('loses no character when it folds a line', () => {
    const title = '건축가'.repeat(30);
    expect(createVCard({ ...EMPTY_CARD, title }).replaceAll('\r\n ', '')).toContain(title);
  });
});

test.each([
  ['../Maya / Okafor', 'Maya Okafor.vcf'],
  ['???', 'contact.vcf'],
])('the file name for %j is %j', (fullName, expected) => {
  expect(getVCardFileName({ ...EMPTY_CARD, fullName })).toBe(expected);
});

test('a phone link stops before an extension', () => {
  expect(createPhoneUrl('+1 (415) 555-0134 ext. 12')).toBe('tel:+14155550134');
});

test.each(['(+44) 20 7946 0018', '+44 (0)20 7946 0018'])('%j is dialled as E.164', (phone) => {
  expect(createPhoneUrl(phone)).toBe('tel:+442079460018');
});

test('a mail link cannot gain a query', () => {
  expect(createMailUrl('a@example.com?bcc=b')).toBe('mailto:a@example.com%3Fbcc%3Db');
});

test.each([
  ['example.com', 'https://example.com'],
  ['http://example.com', 'http://example.com'],
  ['intent://scan', 'https://intent://scan'],
])('the website %j opens as %j', (website, expected) => {
  expect(createWebsiteUrl(website)).toBe(expected);
});
