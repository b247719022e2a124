import { type Amount, getDecimalCount } from '@/domain/money';

import { type Figure, isFormatted } from './figures';
import type { Message, TokenType } from './message';

/** A longer run of digits is a reference. */
const MAX_INTEGER_DIGIT_COUNT = 12;
const TOP_RANK = 4;
const MAX_UNFORMATTED_DIGIT_COUNT = 8;

const PLAIN_AMOUNT_PATTERN = /^[1-9]\d{0,11}(?:\.\d\d?)?$/;

const AMOUNT_LEAD_TYPES = new Set<TokenType>([
  'amount',
  'debited',
  'withdrawn',
  'credited',
  'refunded',
  'sent',
  'outgoing',
  'incoming',
]);
const LINK_TYPES = new Set<TokenType>(['by', 'for', 'of']);

export function resolveCurrency(figure: Figure, homeCurrency: string): string | null {
  return figure.currencies.includes(homeCurrency) ? homeCurrency : (figure.currencies[0] ?? null);
}

/** Of the currencies with three decimals, only Tunisia's is written with a decimal comma. */
function getDecimalMark(currency: string | null): string {
  return currency === 'TND' ? ',' : '.';
}

/** Whether three digits after `head` and `separator` are a fraction rather than a group. */
function hasThreeDecimals(head: string, separator: string, currency: string | null): boolean {
  return (
    head === '0' ||
    head.includes(separator === '.' ? ',' : '.') ||
    (separator === getDecimalMark(currency) &&
      !head.includes(separator) &&
      getDecimalCount(currency ?? '') === 3) ||
    (head.length > 3 && /^\d+$/.test(head))
  );
}

/** Reads "1,234.56", "1.234,56", "1,23,456" and "1 234,5". Null when it is too long for money. */
export function readAmount(digits: string, currency: string | null): Amount | null {
  if (PLAIN_AMOUNT_PATTERN.test(digits)) return digits;
  const separatorIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const separator = digits.charAt(separatorIndex);
  const head = digits.slice(0, Math.max(separatorIndex, 0));
  const tail = digits.slice(separatorIndex + 1);
  const hasFraction =
    separatorIndex >= 0 && (tail.length !== 3 || hasThreeDecimals(head, separator, currency));
  const integer = (hasFraction ? head : digits).replace(/\D/g, '').replace(/^0+(?=\d)/, '');
  if (integer.length > MAX_INTEGER_DIGIT_COUNT) return null;
  return hasFraction ? `${integer}.${tail}` : integer;
}

/** True after "Amount:", "debited" or "debited by". */
export function followsAmountLead(message: Message, figure: Figure): boolean {
  const previousIndex = message.findPreviousIndex(figure.index);
  const isLinked = LINK_TYPES.has(message.getType(previousIndex));
  return AMOUNT_LEAD_TYPES.has(message.getType(previousIndex - Number(isLinked)));
}

/** "A fee of $2.90 has been refunded for your $200.00 withdrawal". */
function isReturnedSum(message: Message, { lastIndex }: Figure): boolean {
  const hasAuxiliary = message.getType(lastIndex + 1) === 'auxiliary';
  const type = message.getType(lastIndex + 1 + Number(hasAuxiliary));
  return type === 'credited' || type === 'refunded';
}

/** Ranks the evidence that `figure` is the transaction's amount. Zero rules it out. */
function rankFigure(message: Message, figure: Figure, isFirstCandidate: boolean): number {
  const { label, digits, currencies } = figure;
  if (label === 'balance' || label === 'limit' || !/[1-9]/.test(digits)) return 0;
  // In "120,000원 중 100,000원" the first figure is the bill and the second what was paid of it.
  if (message.getText(figure.lastIndex + 1) === '중') return 0;
  // A fee is the amount only when it is returned, or the message reports nothing else.
  const isReported = isFirstCandidate && isReturnedSum(message, figure);
  if (label === 'fee' && !isReported) return currencies.length > 0 ? 1 : 0;
  if (currencies.length > 0) return TOP_RANK;
  const hasLead = followsAmountLead(message, figure);
  if (isFormatted(digits)) return hasLead || figure.sign ? TOP_RANK : 3;
  const isShort = digits.length <= MAX_UNFORMATTED_DIGIT_COUNT;
  return isShort && (hasLead || figure.sign) ? 2 : 0;
}

/** In "USD 10.00 (SAR 37.60)" the account moved by the second figure. */
function findBilledFigure(
  message: Message,
  figure: Figure,
  next: Figure | undefined,
  homeCurrency: string,
): Figure {
  const isConversion =
    next?.firstIndex === figure.lastIndex + 2 &&
    message.getPunctuation(figure.lastIndex + 1) === '(' &&
    next.currencies.includes(homeCurrency) &&
    !figure.currencies.includes(homeCurrency);
  return isConversion ? next : figure;
}

/** In "sent 500 with a fee of 5, a total of 505" the account moved by the last figure. */
export function findTotalFigure(figures: readonly Figure[], amount: Figure): Figure | undefined {
  const fee = figures.find(({ label, index }) => label === 'fee' && index > amount.index);
  return (
    fee &&
    figures.find(
      ({ label, index, digits }) => label === 'total' && index > fee.index && /[1-9]/.test(digits),
    )
  );
}

export function findAmountFigure(
  message: Message,
  figures: readonly Figure[],
  homeCurrency: string,
): Figure | null {
  let bestIndex = -1;
  let bestRank = 0;
  figures.forEach((figure, index) => {
    const rank = bestRank < TOP_RANK ? rankFigure(message, figure, bestRank === 0) : 0;
    if (rank <= bestRank) return;
    bestIndex = index;
    bestRank = rank;
  });
  const best = bestIndex >= 0 ? figures[bestIndex] : undefined;
  return best ? findBilledFigure(message, best, figures[bestIndex + 1], homeCurrency) : null;
}
