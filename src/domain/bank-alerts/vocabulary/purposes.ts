/** Comma-separated words for a cash machine. */
export const CASH_MACHINE_PHRASES = `atm, صراف, خودپرداز, cajero, caixa eletr, distributeur, geldautomat,
  банкомат, bankomat`;

/**
 * Comma-separated starts of words, keyed by the description of a transaction that names no other
 * party.
 */
export const PURPOSES: Readonly<Record<string, string>> = {
  Salary: 'salary, payroll, راتب, مرتب, nomina, salario, salaire, gehalt, зарплат, 급여',
  Interest: 'interest, ارباح, intereses, juros, zinsen',
  Dividend: 'dividend',
  Cashback: 'cashback, cash back, كاش باك',
  Airtime: 'airtime, muda wa maongezi',
  'Mobile recharge': 'recharge, recarga',
  'Cash deposit': 'cash deposit, deposited in cash, cash in, cash-in, ايداع نقدي, إيداع نقدي',
  'Cash withdrawal': 'cash withdrawal, cash wdl, cash out, cash-out, سحب نقدي',
  'Bill payment': 'bill payment, bill pay',
  'Loan repayment': 'loan repayment, loan emi, loan instal',
  'Bank charges': `sms charge, sms alert charge, annual fee, maintenance fee, maintenance charge,
    late payment fee, monthly fee, ledger fee, stamp duty, excise duty`,
};

/** Comma-separated words, keyed by a description that says only how the money moved. */
export const CHANNELS: Readonly<Record<string, string>> = {
  'UPI transaction': 'upi',
  'IMPS transfer': 'imps',
  'NEFT transfer': 'neft',
  'RTGS transfer': 'rtgs',
  'ACH transfer': 'ach, nach',
  'IBFT transfer': 'ibft',
  'SEPA transfer': 'sepa',
  'SPEI transfer': 'spei',
  'Pix transfer': 'pix',
  'InstaPay transfer': 'instapay, ipn',
  'Instant transfer': 'instant transfer, تحويل لحظي, بتحويل لحظي',
  'Wire transfer': 'wire, swift, telegraphic transfer',
  'Internal transfer': 'internal transfer, حوالة داخلية',
  'Fund transfer': 'fund transfer, funds transfer, fund trf',
  'Inward remittance': 'inward remittance',
  'Outward remittance': 'outward remittance',
  'Card payment': 'card payment, card purchase, card transaction, pos',
  Cheque: 'cheque, chq',
  'Direct debit': 'direct debit, debit order',
  'Standing order': 'standing order, standing instruction',
};

/** Comma-separated starts of words that tell spending and income from other movements. */
export const KIND_PHRASES = {
  // A time can run into the verb: "9:10 AMWithdraw".
  withdrawal: `withdr, amwithdr, pmwithdr, wdl, retiro, retiraste, retrait, levantaste, levantou,
    levantamento, toa, umetoa, سحب`,
  toSavings: 'to your savings',
  deposit: 'deposited, payroll, salary',
  /** A shop that pays out cash for a wallet or a bank. */
  agent: 'agent, wakala, corresponsal, وكيل',
  creditCard: `credit card, ائتماني, tarjeta de cr, cartao de cr, cartão de cr, carte de cr,
    kreditkart`,
  /** A refund that is not called one. */
  shopCredit: 'credit of, merchant credit, statement credit',
} as const;
