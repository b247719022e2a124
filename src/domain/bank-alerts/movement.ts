import type { Figure } from './figures';
import type { NameMatch } from './name-span';
import { getTokenType, type Message, type TokenType } from './tokenize';

export type Direction = 'debit' | 'credit';

export type AlertKind =
  'payment' | 'refund' | 'deposit' | 'withdrawal' | 'cardBill' | 'ownTransfer';

/** The roles of the terms in a part of a message, and where each first occurs. */
export class TypeIndex {
  private readonly firstIndexes = new Map<TokenType, number>();

  /** Call in descending order of `index`. */
  add(type: TokenType, index: number): void {
    this.firstIndexes.set(type, index);
  }

  has(type: TokenType): boolean {
    return this.firstIndexes.has(type);
  }

  /** Infinity when there is none, so that an absent type compares as last. */
  findFirst(type: TokenType): number {
    return this.firstIndexes.get(type) ?? Infinity;
  }

  precedes(type: TokenType, otherType: TokenType): boolean {
    return this.findFirst(type) < this.findFirst(otherType);
  }
}

/** Where advice such as "not you? call…" starts. Nothing after it describes the transaction. */
export function findFooterIndex({ tokens }: Message, amount: Figure): number {
  for (let index = amount.lastIndex + 1; index < tokens.length; index += 1) {
    const type = tokens[index]?.type;
    if (type !== 'warning' && type !== 'contact') continue;
    // "at CALL CENTER SUPPLIES" is a name.
    const previousType = tokens[index - 1]?.type;
    if (type === 'warning' || (previousType !== 'at' && previousType !== 'to')) return index;
  }
  return tokens.length;
}

/** Indexes the terms before the footer, except those of `name`. */
export function indexTokenTypes(
  { tokens }: Message,
  balance: Figure | undefined,
  footerIndex: number,
  name: NameMatch | null,
): TypeIndex {
  const types = new TypeIndex();
  // The "Cr" of "Bal 500.00 Cr" describes the balance.
  const balanceSuffixIndex = (balance?.lastIndex ?? -2) + 1;
  for (let index = footerIndex - 1; index >= 0; index -= 1) {
    const token = tokens[index];
    if (!token?.isTerm || (name && index >= name.startIndex && index < name.endIndex)) continue;
    if (index !== balanceSuffixIndex || token.type !== 'incoming') types.add(token.type, index);
  }
  return types;
}

function isRefund(types: TypeIndex): boolean {
  // In "debited $20. No refund after 30 days" the noun comes too late to count.
  return types.has('refunded') || types.precedes('refund', 'debited');
}

/** Reads a sign, or a two-letter mark as in "50.00 DR" and "CR Amt: 50.00". */
function readMarkedDirection(message: Message, amount: Figure): Direction | null {
  if (amount.sign) return amount.sign === '-' ? 'debit' : 'credit';
  for (const index of [amount.lastIndex + 1, amount.firstIndex - 1, amount.firstIndex - 3]) {
    const token = index >= 0 ? message.tokens[index] : undefined;
    if (!token || token.end - token.start !== 2) continue;
    if (token.type === 'outgoing') return 'debit';
    if (token.type === 'incoming') return 'credit';
  }
  return null;
}

function readVerbDirection(types: TypeIndex): Direction | null {
  const isToUser = types.precedes('toUser', 'fromUser');
  if (types.precedes('debited', 'credited')) return 'debit';
  // "Rs 900 from your account is credited to JANE".
  if (types.has('credited') && types.precedes('fromUser', 'credited') && !types.has('toUser'))
    return 'debit';
  return types.precedes('credited', 'sent') || (types.has('credited') && isToUser)
    ? 'credit'
    : null;
}

function readNounDirection(types: TypeIndex): Direction | null {
  const isToUser = types.precedes('toUser', 'fromUser');
  if (types.has('sent')) return isToUser ? 'credit' : 'debit';
  if (types.precedes('incoming', 'outgoing')) return 'credit';
  if (types.has('outgoing')) return 'debit';
  if (types.has('movement')) return isToUser ? 'credit' : 'debit';
  if (types.has('cardBill')) return 'debit';
  const namesAccount = types.has('card') || types.has('account');
  const namesPlace = types.has('at') || types.has('merchantLabel');
  return types.has('cash') || types.has('ownTransfer') || (namesAccount && namesPlace)
    ? 'debit'
    : null;
}

/** Null when nothing in the message says that money moved. */
export function findDirection(
  message: Message,
  amount: Figure,
  types: TypeIndex,
): Direction | null {
  if (isRefund(types)) return 'credit';
  return (
    readVerbDirection(types) ?? readMarkedDirection(message, amount) ?? readNounDirection(types)
  );
}

/** "Transfer from JANE" names only a payer, although no word in it gives a direction. */
export function isTransferFromPayer(message: Message, types: TypeIndex, name: NameMatch): boolean {
  if (!types.has('movement')) return false;
  const hasDirection =
    types.has('debited') || types.has('outgoing') || types.has('sent') || types.has('cash');
  const leadDistance = name.startIndex - types.findFirst('from');
  const isTransfer = !types.has('card') && getTokenType(message, name.endIndex) !== 'account';
  return !hasDirection && isTransfer && !types.has('to') && leadDistance > 0 && leadDistance <= 2;
}

export interface KindEvidence {
  direction: Direction;
  types: TypeIndex;
  hasMerchant: boolean;
  /** In the name too, which for a withdrawal is often "ATM HIGH STREET". */
  mentionsCash: boolean;
}

export function findKind({ direction, types, hasMerchant, mentionsCash }: KindEvidence): AlertKind {
  if (isRefund(types)) return 'refund';
  if (types.has('ownTransfer')) return 'ownTransfer';
  if (direction === 'debit') {
    if (mentionsCash) return 'withdrawal';
    // "Credit card payment at KITE" is a purchase.
    return types.has('cardBill') && !(hasMerchant && types.has('at')) ? 'cardBill' : 'payment';
  }
  if (mentionsCash) return 'ownTransfer';
  // Money that arrives on a credit card repays it, unless it comes from a shop.
  const isPayment = types.has('outgoing');
  if (types.has('cardBill'))
    return hasMerchant && !isPayment && types.has('by') ? 'refund' : 'cardBill';
  return types.has('card') && isPayment ? 'cardBill' : 'deposit';
}
