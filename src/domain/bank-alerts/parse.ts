import countryToCurrency from 'country-to-currency';

import type { Amount } from '@/domain/money';

import { findAmountFigure, findTotalFigure, readAmount, resolveCurrency } from './amount';
import { normalizeText } from './characters';
import { isCodeMessage } from './codes';
import { describeTransaction } from './description';
import { type Figure, findFigures } from './figures';
import { findAccountLast4, findReference } from './identifiers';
import { type AlertKind, findKind, hasCashTerm } from './kind';
import { findMerchant } from './merchant';
import { type Direction, findDirection } from './movement';
import { expandMyriads } from './myriads';
import { reportsCompletedTransaction } from './screening';
import { tokenize } from './tokenize';
import { findFooterIndex, indexTokenTypes } from './type-index';

export interface BankMessage {
  sender: string;
  body: string;
  /** ISO 3166 code of the phone's region. It settles "$" and "Rs"; a printed code outranks it. */
  region?: string | null;
}

export interface BankAlert {
  /** Always positive. */
  amount: Amount;
  /** Null when neither the message nor the region names one. */
  currency: string | null;
  direction: Direction;
  kind: AlertKind;
  merchant: string | null;
  accountLast4: string | null;
  balance: Amount | null;
  reference: string | null;
}

/** More than ten concatenated SMS parts. Longer text is not an alert and is refused unread. */
export const MAX_ALERT_LENGTH = 2000;

const DIGIT_PATTERN = /\d/;
const TIME_PATTERN = /\d:\d\d/;

const currenciesByRegion: Readonly<Record<string, string | undefined>> = countryToCurrency;

function chooseCurrency(
  amount: Figure,
  balance: Figure | undefined,
  homeCurrency: string,
): string | null {
  const printedCurrency =
    resolveCurrency(amount, homeCurrency) ?? (balance && resolveCurrency(balance, homeCurrency));
  return printedCurrency ?? (homeCurrency || null);
}

function readBalance(figure: Figure | undefined, currency: string | null): Amount | null {
  const balance = figure ? readAmount(figure.digits, figure.currencies[0] ?? currency) : null;
  return balance !== null && figure?.sign === '-' ? `-${balance}` : balance;
}

/** Reads a completed transaction from a bank's message. Null for any other message. */
export function parseBankAlert({ sender, body, region }: BankMessage): BankAlert | null {
  if (body.length > MAX_ALERT_LENGTH) return null;
  const homeCurrency = currenciesByRegion[region?.toUpperCase() ?? ''] ?? '';
  const text = normalizeText(body);
  if (!DIGIT_PATTERN.test(text)) return null;
  const message = tokenize(expandMyriads(text));
  const figures = findFigures(message, homeCurrency);
  const amount = findAmountFigure(message, figures, homeCurrency);
  const balance = figures.find(({ label }) => label === 'balance');
  if (!amount || isCodeMessage(message, figures, balance !== undefined)) return null;

  const footerIndex = findFooterIndex(message, amount);
  const allTypes = indexTokenTypes(message, amount, balance, footerIndex, null);
  const likelyDirection = findDirection(message, amount, allTypes, footerIndex);
  if (!likelyDirection) return null;

  const merchant = findMerchant(
    { message, sender, amount, footerIndex, direction: likelyDirection },
    figures,
  );
  const accountLast4 = findAccountLast4(message, amount);
  const reference = findReference(message);
  const hasBankDetail = Boolean(accountLast4 ?? reference ?? balance);
  const hasTime = TIME_PATTERN.test(message.text);
  // A shop called "Discount Mart" makes no promotion, and "Refund Services" no refund.
  const hidesTerms =
    merchant?.span.hasTerms && (merchant.isIntroduced || (hasTime && merchant.span.hasUnknownWord));
  const types = hidesTerms
    ? indexTokenTypes(message, amount, balance, footerIndex, merchant.span)
    : allTypes;
  const evidence = { amount, types, hasBankDetail, hasTime, merchant, sender };
  if (!reportsCompletedTransaction(message, evidence)) return null;

  const currency = chooseCurrency(amount, balance, homeCurrency);
  const value = readAmount((findTotalFigure(figures, amount) ?? amount).digits, currency);
  if (value === null) return null;
  const direction =
    (hidesTerms ? findDirection(message, amount, types, footerIndex) : null) ?? likelyDirection;
  const name = merchant?.name ?? null;
  const kind = findKind({
    message,
    amount,
    direction,
    types,
    hasMerchant: name !== null,
    mentionsCash: hasCashTerm(message, allTypes, balance, merchant?.span),
  });
  return {
    amount: value,
    currency,
    direction,
    kind,
    merchant: describeTransaction({ message, footerIndex, name, direction, kind }),
    accountLast4,
    balance: readBalance(balance, currency),
    reference,
  };
}
