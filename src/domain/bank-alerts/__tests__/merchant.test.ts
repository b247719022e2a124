import { parseBankAlert } from '..';

function parseMerchant(body: string) {
  return parseBankAlert({ sender: 'BANK', body, region: 'IN' })?.merchant;
}

describe('the name of the other party', () => {
  it.each([
    [
      'follows an account number',
      'Rs 500 sent from A/c XX7001 to A/c XX9876 (Meera Rao)',
      'Meera Rao',
    ],
    [
      'holds an account',
      'Rs 900 credited to A/c XX7001 from LOTS A/c ***9876 of Meera Rao',
      'Meera Rao',
    ],
    [
      'is in a path after a weak lead',
      'A/c XX7001 credited Rs 900 towards NEFT/LOTSN500112/KITE LTD',
      'KITE LTD',
    ],
    ['is one word before its verb', 'Maya sent you $20.00', 'Maya'],
    ['owns a top-up', 'Your Kite topup of Rs 200.00 is successful. Balance Rs 90', 'Kite'],
    [
      'is a lower-case subject',
      'Acct XX701 debited Rs 950.00 on 23-Jul-26; meera rao credited',
      'meera rao',
    ],
    ['follows a masked IBAN', 'You sent EUR 20.00 to IBAN DE**9876 (Linde GmbH)', 'Linde GmbH'],
    ["follows an agent's number", 'You withdrew Rs 500 at Agent 20418 - KITE STORE', 'KITE STORE'],
    [
      'is quoted',
      'Card 4410. Payment 12.90 EUR. BR N77 "Kite Books". Balance 90.00 EUR',
      'Kite Books',
    ],
    [
      'is the subject of a refund',
      'Dear Customer,NEW ERA OPTICS has refunded Rs 90 to card XX4410',
      'NEW ERA OPTICS',
    ],
    [
      'has terms in lower case',
      'A/c XX7001 debited Rs 72 trf to kite cash and carry.',
      'kite cash and carry',
    ],
    [
      'is Cyrillic and has its own line',
      'Покупка: 870 ₽\nИП Берёзкина\nДоступно: 900 ₽',
      'ИП Берёзкина',
    ],
    [
      'is attached to a verb',
      'Rs 218.75 spent@KITE MART on 19APR26 20:14 Bal Rs 900.40',
      'KITE MART',
    ],
    [
      'is a short segment of a path',
      'A/c XX7001 credited Rs 550 UPI/CR/500112233445/RAVI/LOTS/U',
      'RAVI',
    ],
    [
      'follows a path segment of terms',
      'Debit\nAmt:Rs 500\nDesc:POS PURCHASE/KITE FOODS/LANG',
      'KITE FOODS',
    ],
    ['precedes a reference', 'Rs 250 debited from A/c XX7001 at KITE Ref TXN123', 'KITE'],
    [
      'precedes a sentence without a space',
      'Rs 250 spent on card XX4410 at KITE.Fee Rs 5 applies',
      'KITE',
    ],
    [
      'precedes an Arabic card',
      'تمت عملية شراء بمبلغ 46.50 دينار من مطعم النخيل ببطاقتك 4410',
      'مطعم النخيل',
    ],
  ])('is found when it %s', (_condition, body, expected) => {
    expect(parseMerchant(body)).toBe(expected);
  });

  it.each([
    ['a signature', 'A/c XX7001 is credited for Rs 500.00 on 03-05-2026 -LOTUS'],
    ['a slogan', 'Rs 500 credited to A/c XX7001. Bal Rs 900. Always One Step Ahead!'],
    ['the first word of a later sentence', 'Rs 500 credited to A/c XX7001. Nothing to do.'],
    ['a heading', '별빛 입금 200원\n06/11 22:29\n잔액 200,000원'],
    ['a wallet', 'Local Purchase\nCard: *4410; Samsung Pay\nAmount: 120 SAR'],
    [
      'a purpose in the footer',
      'Acct:421****577\nDR Amt:650.00\nBal:289.69\nDial *966# for airtime',
    ],
  ])('is not %s', (_text, body) => {
    expect(parseMerchant(body)).toBeNull();
  });
});

describe('a transaction without a name', () => {
  it.each([
    ['Rs 250 debited from A/c XX7001 via UPI', 'UPI transaction'],
    ['A $7.44 debit card transaction was debited from account ending 7001', 'Card payment'],
    ['Rs 250 debited from A/c XX7001 to A/c XX9876', 'Transfer to XX9876'],
    [
      'A/c XX7001 is credited for Rs 250 from A/c XX9876 (IMPS Ref 500112)',
      'IMPS transfer from XX9876',
    ],
    ['Salary of Rs 9,000 credited to A/c XX7001 by NEFT', 'Salary'],
    ['A/c XX7001 debited Rs 900 on 20-Jan-27 NFS*CASH WDL*', 'Cash withdrawal'],
  ])('describes %j as %j', (body, expected) => {
    expect(parseMerchant(body)).toBe(expected);
  });
});
