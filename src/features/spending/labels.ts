import type { ColorName } from '@/design-system';
import type { MonthComparison, Transaction } from '@/domain/account-book';
import { formatMonthName } from '@/domain/dates';
import { type Amount, formatMoney, getAbsoluteAmount } from '@/domain/money';
import { spendingStrings as strings } from '@/strings/spending';

export function getTitle({ merchant, type, alert }: Transaction): string {
  const kind = alert?.alert?.kind;
  if (merchant !== '') return merchant;
  return kind === 'withdrawal' || kind === 'cardBill'
    ? strings.untitledTransfers[kind]
    : strings.untitled[type];
}

export function isMoneyIn({ type }: Pick<Transaction, 'type'>): boolean {
  return type === 'income' || type === 'refund';
}

export function formatSignedAmount(transaction: Transaction, locale: string): string {
  const money = formatMoney(transaction.amount, transaction.currency, locale);
  return isMoneyIn(transaction) ? `+${money}` : money;
}

/** "1,240", "35k" or "1.2M". Hermes lacks Intl's compact notation on iOS. */
export function formatCompactAmount(amount: Amount, locale: string): string {
  const value = Number(amount);
  const magnitude = Math.abs(value);
  const [divisor, suffix] =
    magnitude >= 999_500
      ? [1e6, strings.millions]
      : magnitude >= 10_000
        ? [1e3, strings.thousands]
        : [1, ''];
  const maximumFractionDigits = suffix && magnitude / divisor < 10 ? 1 : 0;
  return (value / divisor).toLocaleString(locale, { maximumFractionDigits }) + suffix;
}

export function formatShare(share: number, locale: string): string {
  return share.toLocaleString(locale, { style: 'percent' });
}

export function describeComparison(
  { previousMonth, difference, isPartial }: MonthComparison,
  currency: string,
  locale: string,
): string {
  const { more, less, same, partialPeriod, wholePeriod } = strings.comparison;
  const period = (isPartial ? partialPeriod : wholePeriod)(formatMonthName(previousMonth, locale));
  if (Number(difference) === 0) return same(period);
  const money = formatMoney(getAbsoluteAmount(difference), currency, locale);
  return (Number(difference) > 0 ? more : less)(money, period);
}

/** Money in is green, and what totals leave out is grey. */
export function getAmountColor(transaction: Transaction): ColorName {
  if (isMoneyIn(transaction)) return 'accent';
  return transaction.type === 'expense' && !transaction.isAwaitingMatch ? 'text' : 'textSecondary';
}

/** "Groceries", "Groceries · Business" or "Transfer". */
export function describeTransaction({ type, category, isBusiness }: Transaction): string {
  const kind = type === 'expense' ? category : strings.types[type];
  return isBusiness ? `${kind} · ${strings.list.business}` : kind;
}
