import * as fc from 'fast-check';

import { maskSensitiveText } from '..';
import { ALERT_EXAMPLES } from './alert-examples';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };

/** `#` stands for the code. */
const CODE_TEMPLATES = [
  '# is your code for a payment of $54.00 at KITE',
  'Your verification code is #. It expires in 10 minutes.',
  'G-# is your Kite verification code.',
  'Use # to verify your account',
  'Enter # to log in to Kite',
  'Your Kite code: #',
  'Code for your account: #',
  'OTP for txn of Rs 2,000.00 at KITE on card XX4410 is #. Call 18001000000 if not you',
  'OTP:#',
  'OTP#',
  'Do not share your OTP # with anyone',
  'Never share this code with anyone. It is #',
  'We will never ask for this code. Code: #',
  'Your one-time password for the approved request is #',
  '[Web발신] 인증번호 [#]를 입력해 주세요',
  'رمز التحقق: # لعملية شراء بمبلغ 90 ريال',
  'رمز پویا # مبلغ 450,000 ریال',
  'รหัส OTP คือ # ห้ามบอกผู้อื่น',
  'Tu código de verificación es #',
  'Seu código é #. Não compartilhe',
  'Votre code de sécurité : #',
  'Ihre TAN für die Überweisung von 100,00 EUR lautet #',
  'Никому не сообщайте код #. Списание 500р',
  'Vash kod: #',
];

describe('one-time codes', () => {
  it.each(CODE_TEMPLATES)('masks any code, and nothing else, in %j', async (template) => {
    await fc.assert(
      fc.property(fc.stringMatching(/^\d{4,8}$/), (code) => {
        expect(maskSensitiveText(template.replace('#', code))).toBe(
          template.replace('#', '•'.repeat(code.length)),
        );
      }),
      { ...RUN_OPTIONS, numRuns: 30 },
    );
  });

  it.each([
    ['رمز التحقق ٤٨٢٩١٣', 'رمز التحقق ••••••'],
    ['کد تایید: ۴۸۲۹۱', 'کد تایید: •••••'],
    ['รหัสยืนยัน ๔๘๒๙๑๓', 'รหัสยืนยัน ••••••'],
    ['Your code is 482\u200b913', 'Your code is •••\u200b•••'],
    ['Your code is 482-913', 'Your code is •••-•••'],
    ['Your code is 482 913', 'Your code is ••• •••'],
    ['Your code is 048 913', 'Your code is ••• •••'],
    ['Your code is A7K9Q2', 'Your code is ••••••'],
    ['OTP 4829 for Rs 5000', 'OTP •••• for Rs 5000'],
  ])('masks %j as %j', (body, expected) => {
    expect(maskSensitiveText(body)).toBe(expected);
  });
});

describe('card numbers', () => {
  it.each([
    ['Card 4111 1111 1111 1111 charged', 'Card •••• •••• •••• 1111 charged'],
    ['Card 4111111111111111 charged', 'Card ••••••••••••1111 charged'],
    ['Card 3782-822463-10005', 'Card ••••-••••••-•0005'],
    ['کارت ۶۰۳۷-۹۹۱۱-۲۲۳۳-۴۴۵۵', 'کارت ••••-••••-••••-۴۴۵۵'],
    ['Card 4111 1111 1111 1111 2500 RUB', 'Card •••• •••• •••• 1111 2500 RUB'],
  ])('masks %j as %j', (body, expected) => {
    expect(maskSensitiveText(body)).toBe(expected);
  });
});

describe('other text', () => {
  it.each([
    'A/c XX7001 debited by 5000 on 05-01-27. Never share your OTP or PIN. Call 18002586',
    'Meter token 1234 5678 9012 3456 7890',
    'Ref 4111111111111112',
    'See you at 1930, flat 4821',
    ...ALERT_EXAMPLES.map(([, body]) => body),
  ])('leaves %j as it is', (body) => {
    expect(maskSensitiveText(body)).toBe(body);
  });

  it('changes nothing on a second pass', async () => {
    await fc.assert(
      fc.property(
        fc.constantFrom(...CODE_TEMPLATES),
        fc.stringMatching(/^\d{4,8}$/),
        (template, code) => {
          const masked = maskSensitiveText(template.replace('#', code));

          expect(maskSensitiveText(masked)).toBe(masked);
        },
      ),
      RUN_OPTIONS,
    );
  });
});
