import type { Vocabulary } from './roles';

/**
 * Languages whose bank alerts are not parsed, but whose one-time codes must still be masked:
 * Chinese, Japanese, Hindi, Bengali, Italian, Dutch, Vietnamese, Indonesian, the Nordic languages,
 * Hebrew, Greek, Romanian and Hungarian.
 */
export const otherLanguages: Vocabulary = {
  oneTimeCode: `验证码, 驗證碼, 校验码, 动态密码, 動態密碼, 認證碼, 認証コード, 認証番号, 確認コード, ワンタイム,
    ओटीपी, ওটিপি, codice di verifica, verificatiecode, bevestigingscode, inlogcode, mã xác thực,
    mã xác minh, mã xác nhận, ma xac thuc, ma xac minh, ma xac nhan, kode verifikasi, engangskod*,
    verifieringskod*, bekreftelseskode*, vahvistuskoodi*, קוד אימות, קוד האימות`,
  possibleCode: `密码, 密碼, コード, パスワード, कोड, কোড, codice, wachtwoord, kode, koodi*, קוד, הקוד, סיסמה,
    κωδικος, κωδικο, codul, kodja`,
};
