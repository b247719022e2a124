import countryToCurrency from 'country-to-currency';

import type { Amount } from '@/domain/money';

import { findAmountFigure, readAmount, resolveCurrency } from './amount';
import { normalizeText } from './characters';
import { isCodeMessage } from './codes';
import { type Figure, findFigures } from './figures';
import { findAccountLast4, findReference } from './identifiers';
import { findMerchant } from './merchant';
import {
  type AlertKind,
  type Direction,
  findDirection,
  findFooterIndex,
  findKind,
  indexTokenTypes,
  isTransferFromPayer,
} from './movement';
import { reportsCompletedTransaction } from './screening';
import { tokenize } from './tokenize';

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

const currenciesByRegion: Readonly<Record<string, string | undefined>> = countryToCurrency;

function readBalance(figure: Figure | undefined, currency: string | null): Amount | null {
  const balance = figure ? readAmount(figure.digits, figure.currencies[0] ?? currency) : null;
  return balance !== null && figure?.sign === '-' ? `-${balance}` : balance;
}

/** Reads a completed transaction from a bank's message. Null for any other message. */
export function parseBankAlert({ sender, body, region }: BankMessage): BankAlert | null {
  if (body.length > MAX_ALERT_LENGTH) return null;
  const homeCurrency = currenciesByRegion[region?.toUpperCase() ?? ''] ?? '';
  const message = tokenize(normalizeText(body));
  const figures = findFigures(message, homeCurrency);
  const amountFigure = findAmountFigure(message, figures, homeCurrency);
  if (!amountFigure) return null;
  const balanceFigure = figures.find(({ label }) => label === 'balance');
  if (isCodeMessage(message, figures, balanceFigure !== undefined)) return null;

  const footerIndex = findFooterIndex(message, amountFigure);
  const allTypes = indexTokenTypes(message, figures, footerIndex, null);
  const likelyDirection = findDirection(message, amountFigure, allTypes);
  if (!likelyDirection) return null;

  const query = { amount: amountFigure, figures, footerIndex, direction: likelyDirection };
  const merchant = findMerchant(message, query);
  // A shop called "Discount Mart" makes no promotion, and "Refund Services" no refund.
  const types = merchant?.hasTerms
    ? indexTokenTypes(message, figures, footerIndex, merchant)
    : allTypes;
  const direction =
    merchant && isTransferFromPayer(message, types, merchant)
      ? 'credit'
      : (findDirection(message, amountFigure, types) ?? likelyDirection);
  const accountLast4 = findAccountLast4(message, amountFigure);
  const reference = findReference(message);
  const isCompleted = reportsCompletedTransaction(message, {
    amount: amountFigure,
    types,
    hasBankDetail: Boolean(accountLast4 ?? reference ?? balanceFigure),
    hasMerchant: merchant !== null,
    sender,
  });
  if (!isCompleted) return null;

  const currency =
    resolveCurrency(amountFigure, homeCurrency) ??
    (balanceFigure && resolveCurrency(balanceFigure, homeCurrency)) ??
    (homeCurrency || null);
  const amount = readAmount(amountFigure.digits, currency);
  if (amount === null) return null;
  return {
    amount,
    currency,
    direction,
    kind: findKind(direction, types, allTypes.has('cash')),
    merchant: merchant?.name ?? null,
    accountLast4,
    balance: readBalance(balanceFigure, currency),
    reference,
  };
}
