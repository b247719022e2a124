import type { Figure } from './figures';
import type { NameMatch } from './name-span';
import { getTokenText, getTokenType, type Message } from './tokenize';

export interface NameSearch {
  message: Message;
  amount: Figure;
  direction: 'debit' | 'credit';
  footerIndex: number;
  /** Prose after the balance is the bank's own. */
  summaryIndex: number;
  /** Tokens that belong to a sum of money, and so end a name. */
  moneyIndexes: ReadonlySet<number>;
}

const ACCOUNT_NUMBER_PATTERN = /[x*]{2}\d{3}|\bbank\b/i;

/** "Lotus Bank Card" and "신한카드" name the user's own bank, and "홍길동님" the user. */
export function namesUserOrIssuer(message: Message, { name, endIndex }: NameMatch): boolean {
  if (ACCOUNT_NUMBER_PATTERN.test(name)) return true;
  const followingType = getTokenType(message, endIndex);
  if (followingType === 'card' || followingType === 'account') {
    return getTokenText(message, endIndex + 1) !== ':';
  }
  return getTokenText(message, endIndex) === '님';
}
