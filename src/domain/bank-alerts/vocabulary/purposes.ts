/** Comma-separated words for a cash machine. */
export const CASH_MACHINE_PHRASES = `atm, صراف, خودپرداز, cajero, caixa eletr, distributeur, geldautomat,
  банкомат, bankomat`;

/**
 * Comma-separated starts of words, keyed by the description of a transaction that names no other
 * party. A channel such as UPI is not listed, because a category correction applies to every
 * transaction with the same description.
 */
export const PURPOSES: Readonly<Record<string, string>> = {
  Salary: 'salary, payroll, راتب, nomina, salario, salaire, gehalt, зарплат, 급여',
  Interest: 'interest, ارباح, intereses, juros, zinsen',
  Dividend: 'dividend',
  Cashback: 'cashback, cash back, كاش باك',
  Airtime: 'airtime, muda wa maongezi',
  'Mobile recharge': 'recharge, recarga',
  'Cash deposit': 'cash deposit, deposited in cash, cash in, cash-in, ايداع نقدي, إيداع نقدي',
  'Cash withdrawal': 'cash withdrawal, cash wdl, cash out, cash-out, سحب نقدي',
  'Bill payment': 'bill payment, bill pay',
  'Loan repayment': 'loan repayment, loan emi, loan instal',
  'Internal transfer': 'internal transfer',
  'Fund transfer': 'fund transfer, funds transfer, fund trf',
};
