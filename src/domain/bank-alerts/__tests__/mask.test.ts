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
  'Use F# as your login code',
  'OTP yako ni namba #',
  'OTP ฝากเงิน #',
  'Código de confirmación # para tu compra de 45,00 EUR en KITE',
  'Use # to complete your login. If you did not request this OTP, please ignore.',
  'Code K#. Valid for 5 minutes',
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
  'Use # for two-factor authentication on Kite',
  'Your verification number is #',
  'Enter # to confirm your payment of $54.00 at KITE',
  'Sign in: https://kite.example/login?code=#',
  '【风筝】验证码#，请勿泄露',
  '您的驗證碼是 #',
  '認証コード：#',
  'ワンタイムパスワードは#です',
  'आपका ओटीपी # है',
  'আপনার যাচাইকরণ কোড #',
  'Il tuo codice di verifica è #',
  'Je verificatiecode is #',
  'Mã xác thực của bạn là #',
  'Ma xac thuc cua ban la #',
  'Kode verifikasi Anda #. JANGAN berikan',
  'Din engångskod är #',
  'Vahvistuskoodisi on #',
  'קוד האימות שלך הוא #',
  'Ο κωδικός σας είναι #',
  'Codul tău este #',
  'Seu token: #',
  'Your token is #. Do not share it',
  'Use token # to complete your transfer of NGN 5,000',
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
    ['Your code is KQZXTP', 'Your code is ••••••'],
    ['Your verification code is 482.', 'Your verification code is •••.'],
    ['OTP 4829 for Rs 5000', 'OTP •••• for Rs 5000'],
    ['Your code is 48 29 13', 'Your code is •• •• ••'],
    ['Your code is 4 8 2 9 1 3', 'Your code is • • • • • •'],
    ['Your code is 482.913', 'Your code is •••••••'],
    ['Your code is a7k9q2.', 'Your code is ••••••.'],
    ['Your temporary password is Xk29!pq7', 'Your temporary password is ••••••••'],
    ['Your code is 482913.\n\n@kite.com #482913', 'Your code is ••••••.\n\n@kite.com #••••••'],
    ['Kite: 482913\n\n@kite.com #482913', 'Kite: ••••••\n\n@kite.com #••••••'],
    ['Code 482-913, or open kite.com/v/482913', 'Code •••-•••, or open kite.com/v/••••••'],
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
    ['Exp 12/2027 4111 1111 1111 1111', 'Exp 12/2027 •••• •••• •••• 1111'],
    ['Card 4111.1111.1111.1111', 'Card •••••••••••••••1111'],
    ['Card 4111/1111/1111/1111', 'Card •••••••••••••••1111'],
    ['Card 4111  1111  1111  1111', 'Card ••••  ••••  ••••  1111'],
    ['Card 4111 - 1111 - 1111 - 1111', 'Card •••• - •••• - •••• - 1111'],
    ['Card 4111 1111-1111 1111', 'Card •••• ••••-•••• 1111'],
    ['Card 4111\n1111\n1111\n1111', 'Card ••••\n••••\n••••\n1111'],
    ['Card 41111111 11111111', 'Card •••••••• ••••1111'],
    ['Card 3782 8224 6310 005', 'Card •••• •••• •••0 005'],
    ['Karta 8600123456789012', 'Karta ••••••••••••9012'],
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
    'Order #482913 has shipped',
    'Your code is on its way',
    'YOUR CODE IS VALID FOR 5 MINUTES',
    'Minimum spend with this code is $25.00',
    'Call +4915112345678903',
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
