import type { Figure } from './figures';
import type { Message } from './message';

const MIN_ACCOUNT_DIGIT_COUNT = 3;
const MIN_REFERENCE_LENGTH = 5;

function isAccountNumber(message: Message, index: number, amount: Figure): boolean {
  const type = message.getType(index);
  if ((type !== 'number' && type !== 'masked') || index === amount.index) return false;
  const labelType = message.getType(message.findPreviousIndex(index));
  const digits = message.getText(index);
  const hasAccountLabel = labelType === 'account' || labelType === 'card';
  // Without a label, the "#1234" of "KITE #1234" is a store's number.
  if (/^#\d+$/.test(digits)) return hasAccountLabel;
  if (type === 'masked') return labelType !== 'reference';
  const isParenthesized = digits.length === 4 && message.getPunctuation(index - 1) === '(';
  return (hasAccountLabel || isParenthesized) && /^\d+$/.test(digits);
}

/** The last digits, three or four, of the first account or card number. */
export function findAccountLast4(message: Message, amount: Figure): string | null {
  for (let index = 0; index < message.tokens.length; index += 1) {
    if (!isAccountNumber(message, index, amount)) continue;
    const digits = message.getText(index).replace(/\D/g, '');
    if (digits.length >= MIN_ACCOUNT_DIGIT_COUNT) return digits.slice(-4);
  }
  return null;
}

export function findReference(message: Message): string | null {
  const { tokens } = message;
  for (let index = 0; index < tokens.length; index += 1) {
    if (message.getType(index) !== 'reference') continue;
    for (let valueIndex = index + 1; valueIndex <= index + 4; valueIndex += 1) {
      const type = message.getType(valueIndex);
      if (type === 'punctuation' || type === 'filler' || type === 'copula') continue;
      const value = message.getText(valueIndex);
      if (value.length >= MIN_REFERENCE_LENGTH && /^[a-z]*\d[a-z\d]*$/i.test(value)) return value;
      break;
    }
  }
  return null;
}
