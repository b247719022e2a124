import * as fc from 'fast-check';

import { maskSensitiveText, MAX_ALERT_LENGTH, parseBankAlert } from '..';
import { normalizeText } from '../characters';
import { matchTerm } from '../lexicon';
import { splitPhrases, VOCABULARIES } from '../vocabulary';
import { ALERT_EXAMPLES, NON_TRANSACTION_EXAMPLES } from './alert-examples';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };

function parseMasked(body: string, region: string | null = 'US', sender = 'BANK') {
  return parseBankAlert({ sender, body: maskSensitiveText(body), region });
}

describe('parseBankAlert', () => {
  it.each(ALERT_EXAMPLES)('reads (%s) %j', (region, body, expected) => {
    const alert = parseMasked(body, region);
    const fields = [alert?.amount, alert?.currency, alert?.direction, alert?.merchant];

    expect(fields.filter(Boolean).join(' ')).toBe(expected);
  });

  it.each(NON_TRANSACTION_EXAMPLES)('finds no transaction in (%s) %j', (region, body) => {
    expect(parseMasked(body, region)).toBeNull();
  });

  it('reads the account, the balance and the reference', () => {
    expect(
      parseMasked('Rs 640 debited from A/c XX7001, ref 77120. Avl Bal Rs 1,200.50', 'IN'),
    ).toMatchObject({
      accountLast4: '7001',
      balance: '1200.50',
      reference: '77120',
    });
  });

  it('takes the amount that follows a balance and a fee', () => {
    expect(parseMasked('Balance $900.00. Fee $1.50. You sent $40.00 to Ana')?.amount).toBe('40.00');
  });

  it.each([
    ['a word runs into it', 'Cobro de Importe1,540.00 en KITE con tarjeta 4410', '1540.00'],
    ['the euro sign replaces its comma', 'Paiement de 14€90 chez KITE', '14.90'],
    ['it counts in ten thousands', '별빛은행 입금 5만 2천원 잔액 90,000원', '52000'],
    ['a shop is attached to it', 'Txn USD9.99@KITE on card 4410 done. Bal USD1,420.00', '9.99'],
    ['it is Tunisian', 'Achat de 200,000 TND chez KITE', '200.000'],
    ['it is a refunded fee', 'A fee of $2.90 has been refunded for your $200.00 purchase', '2.90'],
    [
      'its field follows a limit',
      'Purchase | At: KITE LIMIT | Amount: $47.50 | Tip $2.50',
      '47.50',
    ],
  ])('reads the amount when %s', (_condition, body, amount) => {
    expect(parseMasked(body)?.amount).toBe(amount);
  });

  it.each([
    ['Rs 400 withdrawn from A/c XX7001. In case of a fault, it will be reversed', 'debit'],
    ['Payment of KES 450.00 to KITE MART has been received. Ref 748120', 'debit'],
    ['Txn Rs 60.00 on card 4410 at KITE. Instant credit for everyone', 'debit'],
    ['You paid Rs 350 to KITE from your account. Txn Code: 0XK47PD', 'debit'],
    ['Meera Rao has received your transfer of Rs 500. Ref 500112', 'debit'],
    ['Your transaction of $20.00 at KITE on card 4410 has been cancelled', 'credit'],
    ['Your payment of $750.00 has posted to your credit card ending in 4410', 'credit'],
    ['Your NEFT of Rs 500 is returned and credited to A/c XX7001', 'credit'],
    ['Muamala wa TZS 5,000 kwenda JUMA SAID umerejeshwa. Salio TZS 9,000', 'credit'],
  ])('reads %j as a %s', (body, direction) => {
    expect(parseMasked(body)?.direction).toBe(direction);
  });

  it.each([
    ['We received Rs 900 towards your card 4410', 'cardBill'],
    ['Payment of $300.00 received on your credit card ending 4410. Thank you', 'cardBill'],
    ['Rs 120 debited to your credit card ending 4410 at KITE', 'payment'],
    ['Credit card payment of $12.00 at KITE on card 4410', 'payment'],
    ['$60.00 withdrawn at ATM HIGH STREET with card 4410', 'withdrawal'],
    ['$60.00 withdrawn with card 4410 at HIGH STREET', 'withdrawal'],
    ['$60.00 withdrawn from account 7001 for KITE', 'payment'],
    ['Your payment of $500.00 to your Harbor card ending 4410 posted on Jan 5', 'cardBill'],
    ['$8.00 has been credited to your credit card 4410 by KITE', 'refund'],
    ['$900.00 deposited to account 7001', 'deposit'],
    ['Rs 2,000 debited from A/c XX7001. Avl Bal Rs 9,000. Info: ATM WDL MG ROAD', 'withdrawal'],
    ['Rs 900 spent on card XX4410 at KITE FUEL. Fuel surcharge waived.', 'payment'],
    ['A $50.00 purchase from KITE was charged to your account 7001', 'payment'],
    ['$120.00 withdrawn from account 7001 for KITE INSURANCE AGENT', 'payment'],
    ['Your card 4410 was charged $35.00 at KITE. Orders can be cancelled for a day.', 'payment'],
    ['We received your transfer of $500.00 into account 7001', 'deposit'],
    ['ATM withdrawal of $60.00 was reversed to account 7001', 'ownTransfer'],
    ['Cash Out of TSh 30,000 from KITE STORE is successful. Balance TSh 5,000', 'withdrawal'],
    ['Ksh 900 withdrawn at Agent 20418 - KITE STORE. Balance Ksh 50', 'withdrawal'],
    ['Confirmed. Withdraw Ksh900 from 431836 - KITE STORE. Balance Ksh50', 'withdrawal'],
    ['You sent TSh 5,000 with CashOut fee TSh 200 to JUMA SAID. Balance TSh 90', 'payment'],
    ['Payment Tk 500 to KITE successful. Balance Tk 90. Cash Out at any ATM', 'payment'],
    ['A credit of $64.50 from KITE was posted to your card ending in 4410', 'refund'],
    ['Rs 3,500 received against your Lotus Credit Card XX4410', 'cardBill'],
    ['An interest deposit of $3.14 was posted to your savings account ending 7001', 'deposit'],
    ['$50.00 transferred from your checking to your savings ending 7001', 'ownTransfer'],
    ['Your payment of $300.00 was received on account 7001', 'cardBill'],
    ['Purchase cancelled: $20.00 at KITE, card 4410', 'refund'],
  ])('classes %j as %s', (body, kind) => {
    expect(parseMasked(body)?.kind).toBe(kind);
  });

  it('prefers a code after the amount to the dollar sign before it', () => {
    expect(parseMasked('You spent $20.00 CAD at KITE')?.currency).toBe('CAD');
  });

  it('keeps an approval whose last line is an advertisement', () => {
    const body = '별빛카드(4410) 승인\n4,500원\n01/05 10:15\n바다서점\n캐시백 응모하세요';

    expect(parseMasked(body, 'KR')?.amount).toBe('4500');
  });

  it('leaves the currency open when neither the message nor the region names one', () => {
    expect(parseMasked('A/c XX7001 debited by 150.00', null)?.currency).toBeNull();
  });

  it("does not take a friend's message for an alert", () => {
    expect(parseMasked('Sent $20 to Sam for the tickets', 'US', '+14155550188')).toBeNull();
  });

  it('refuses text over the length limit', () => {
    expect(parseMasked('You spent $5.00 at KITE.'.padEnd(MAX_ALERT_LENGTH + 1))).toBeNull();
  });
});

describe('properties', () => {
  const phrases = VOCABULARIES.flatMap((vocabulary) =>
    Object.values(vocabulary).flatMap(splitPhrases),
  );
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(...phrases),
    fc.constantFrom('$', 'Rs', '€', '원', '\n', '.', ':', '-', '*', '(', 'KITE'),
    fc.stringMatching(/^\d{1,15}([.,]\d{1,3}){0,2}$/),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );

  it('returns null or a positive decimal amount for any text', async () => {
    await fc.assert(
      fc.property(
        fc.array(fragmentArbitrary, { maxLength: 30 }),
        fc.constantFrom(' ', ''),
        (fragments, separator) => {
          const amount = parseMasked(fragments.join(separator))?.amount ?? '1';

          expect(amount).toMatch(/^\d{1,12}(\.\d{1,4})?$/);
          expect(Number(amount)).toBeGreaterThan(0);
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('reads an amount, and not the balance, in any grouping and digits', async () => {
    const locales = [
      'en-US',
      'en-IN',
      'de-DE',
      'de-CH',
      'fr-FR',
      'ru-RU',
      'ar-EG',
      'fa-IR',
      'th-TH-u-nu-thai',
    ];
    const centsArbitrary = fc.integer({ min: 1, max: 999_999_999 });
    await fc.assert(
      fc.property(
        centsArbitrary,
        centsArbitrary,
        fc.constantFrom(...locales),
        (amount, balance, locale) => {
          const { format } = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
          const body = `EUR ${format(amount / 100)} debited at KITE. Balance EUR ${format(balance / 100)}`;

          expect(parseMasked(body)).toMatchObject({
            amount: (amount / 100).toFixed(2),
            balance: (balance / 100).toFixed(2),
          });
        },
      ),
      RUN_OPTIONS,
    );
  });
});

it('gives every phrase of the vocabulary one role', () => {
  const conflicts = VOCABULARIES.flatMap((vocabulary) => Object.entries(vocabulary)).flatMap(
    ([role, phraseList]) =>
      splitPhrases(phraseList).filter(
        (phrase) => matchTerm(normalizeText(phrase.replace('*', '')), 0)?.term.role !== role,
      ),
  );

  expect(conflicts).toEqual([]);
});
