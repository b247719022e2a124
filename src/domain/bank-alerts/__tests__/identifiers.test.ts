import { parseBankAlert } from '..';

it.each([
  ['You made a $23.45 purchase at KITE #1234 on Jan 5', null],
  ['You made a $23.45 purchase at KITE #1234 with card ending 4410', '4410'],
  ['Account #4410 was debited $23.45 at KITE', '4410'],
])('reads the account of %j as %j', (body, expected) => {
  expect(parseBankAlert({ sender: 'BANK', body, region: 'US' }).accountLast4).toBe(expected);
});
