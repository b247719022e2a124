import type { Figure } from './figures';
import { findPreviousIndex, getTokenText, getTokenType, type Message } from './tokenize';

const MIN_ACCOUNT_DIGIT_COUNT = 3;
const MIN_REFERENCE_LENGTH = 5;

function isAccountNumber(message: Message, index: number, amount: Figure): boolean {
  const type = getTokenType(message, index);
  if ((type !== 'number' && type !== 'masked') || index === amount.index) return false;
  const labelType = getTokenType(message, findPreviousIndex(message, index));
  if (type === 'masked') return labelType !== 'reference';
  const digits = getTokenText(message, index);
  const isParenthesized = digits.length === 4 && getTokenText(message, index - 1) === '(';
  return (
    (labelType === 'account' || labelType === 'card' || isParenthesized) && /^\d+$/.test(digits)
  );
}

/** The last digits, three or four, of the first account or card number. */
export function findAccountLast4(message: Message, amount: Figure): string | null {
  for (let index = 0; index < message.tokens.length; index += 1) {
    if (!isAccountNumber(message, index, amount)) continue;
    const digits = getTokenText(message, index).replace(/\D/g, '');
    if (digits.length >= MIN_ACCOUNT_DIGIT_COUNT) return digits.slice(-4);
  }
  return null;
}

export function findReference(message: Message): string | null {
  const { tokens } = message;
  for (let index = 0; index < tokens.length; index += 1) {
    if (tokens[index]?.type !== 'reference') continue;
    for (let valueIndex = index + 1; valueIndex <= index + 4; valueIndex += 1) {
      const type = getTokenType(message, valueIndex);
      if (type === 'punctuation' || type === 'filler' || type === 'copula') continue;
      const value = getTokenText(message, valueIndex);
      if (value.length >= MIN_REFERENCE_LENGTH && /^[a-z]*\d[a-z\d]*$/i.test(value)) return value;
      break;
    }
  }
  return null;
}
