import type { Figure } from './figures';
import type { MerchantMatch } from './merchant';
import { getTokenType, type Message, type TokenType } from './tokenize';

export type Direction = 'debit' | 'credit';

export type AlertKind =
  'payment' | 'refund' | 'deposit' | 'withdrawal' | 'cardBill' | 'ownTransfer';

/** The index of the first token of each type. */
export type FirstIndexes = ReadonlyMap<TokenType, number>;

const ABSENT = Number.POSITIVE_INFINITY;

/** Where advice such as "not you? call…" starts. Nothing after it describes the transaction. */
export function findFooterIndex({ tokens }: Message, amount: Figure): number {
  for (let index = amount.lastIndex + 1; index < tokens.length; index += 1) {
    const type = tokens[index]?.type;
    if (type === 'warning' || type === 'contact') return index;
  }
  return tokens.length;
}

export function indexTokenTypes(
  message: Message,
  figures: readonly Figure[],
  footerIndex: number,
  merchant: MerchantMatch | null,
): FirstIndexes {
  const firstIndexes = new Map<TokenType, number>();
  // The "Cr" of "Bal 500.00 Cr" describes the balance.
  const balanceSuffixIndex =
    (figures.find(({ label }) => label === 'balance')?.lastIndex ?? -2) + 1;
  for (let index = footerIndex - 1; index >= 0; index -= 1) {
    const type = getTokenType(message, index);
    const isInName = merchant !== null && index >= merchant.startIndex && index < merchant.endIndex;
    const isBalanceSuffix = index === balanceSuffixIndex && type === 'incoming';
    if (type && !isInName && !isBalanceSuffix) firstIndexes.set(type, index);
  }
  return firstIndexes;
}

export function findFirst(firstIndexes: FirstIndexes, ...types: TokenType[]): number {
  return types.reduce((first, type) => Math.min(first, firstIndexes.get(type) ?? ABSENT), ABSENT);
}

export function hasAny(firstIndexes: FirstIndexes, ...types: TokenType[]): boolean {
  return types.some((type) => firstIndexes.has(type));
}

/** Reads a sign, or a two-letter mark as in "50.00 DR" and "CR Amt: 50.00". */
function readMarkedDirection(message: Message, amount: Figure): Direction | null {
  if (amount.sign) return amount.sign === '-' ? 'debit' : 'credit';
  for (const index of [amount.lastIndex + 1, amount.firstIndex - 1, amount.firstIndex - 3]) {
    const token = message.tokens[index];
    if (!token || token.end - token.start !== 2) continue;
    if (token.type === 'outgoing') return 'debit';
    if (token.type === 'incoming') return 'credit';
  }
  return null;
}

/** Null when nothing in the message says that money moved. */
export function findDirection(
  message: Message,
  amount: Figure,
  types: FirstIndexes,
): Direction | null {
  if (hasAny(types, 'refunded', 'refund')) return 'credit';
  const debitIndex = findFirst(types, 'debited');
  const creditIndex = findFirst(types, 'credited');
  const isToUser = findFirst(types, 'toUser') < findFirst(types, 'fromUser');
  if (debitIndex < creditIndex) return 'debit';
  if (creditIndex < findFirst(types, 'sent') || (creditIndex < ABSENT && isToUser)) return 'credit';
  const markedDirection = readMarkedDirection(message, amount);
  if (markedDirection) return markedDirection;
  if (types.has('sent')) return isToUser ? 'credit' : 'debit';
  if (findFirst(types, 'incoming') < findFirst(types, 'outgoing')) return 'credit';
  if (types.has('outgoing')) return 'debit';
  if (types.has('movement')) return isToUser ? 'credit' : 'debit';
  if (types.has('cardBill')) return 'credit';
  return hasAny(types, 'cash', 'ownTransfer') || (types.has('card') && types.has('at'))
    ? 'debit'
    : null;
}

export function findKind(direction: Direction, types: FirstIndexes): AlertKind {
  if (hasAny(types, 'refunded', 'refund')) return 'refund';
  if (types.has('ownTransfer')) return 'ownTransfer';
  if (types.has('cardBill')) return 'cardBill';
  if (direction === 'debit') return types.has('cash') ? 'withdrawal' : 'payment';
  // A payment that arrives on a card repays it.
  return types.has('card') && types.has('outgoing') ? 'cardBill' : 'deposit';
}
