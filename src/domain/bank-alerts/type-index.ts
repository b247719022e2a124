import type { Figure } from './figures';
import type { Message, TokenType } from './message';
import type { NameSpan } from './name-span';

/** The roles of the terms in a part of a message, and where each first occurs. */
export class TypeIndex {
  // A message has about ten terms, so scanning them is faster than building a Map.
  private readonly types: TokenType[] = [];
  private readonly indexes: number[] = [];

  /** Call in ascending order of `index`. */
  add(type: TokenType, index: number): void {
    this.types.push(type);
    this.indexes.push(index);
  }

  has(type: TokenType): boolean {
    return this.findFirst(type) < Infinity;
  }

  count(type: TokenType): number {
    return this.types.filter((current) => current === type).length;
  }

  /** Infinity when there is none, so that an absent type compares as last. */
  findFirst(type: TokenType): number {
    const { types, indexes } = this;
    for (let position = 0; position < types.length; position += 1) {
      if (types[position] === type) return indexes[position] ?? Infinity;
    }
    return Infinity;
  }

  /** Whether a term of `type` directly follows one of `previousType`, as in "your payment". */
  hasSequence(previousType: TokenType, type: TokenType): boolean {
    const { types, indexes } = this;
    return types.some(
      (current, position) =>
        current === type &&
        types[position - 1] === previousType &&
        indexes[position - 1] === (indexes[position] ?? 0) - 1,
    );
  }

  precedes(type: TokenType, otherType: TokenType): boolean {
    const index = this.findFirst(type);
    return index < Infinity && index < this.findFirst(otherType);
  }
}

/** Where advice such as "not you? call…" starts. Nothing after it describes the transaction. */
export function findFooterIndex(message: Message, amount: Figure): number {
  const { tokens } = message;
  for (let index = amount.lastIndex + 1; index < tokens.length; index += 1) {
    const type = message.getType(index);
    if (type !== 'warning' && type !== 'contact') continue;
    // "at CALL CENTER SUPPLIES" is a name.
    const previousType = message.getType(index - 1);
    if (type === 'warning' || (previousType !== 'at' && previousType !== 'to')) return index;
  }
  return tokens.length;
}

/** The "Credit" of the headings "Harbor Credit:" and "Credit Harbor:". */
function isInBankName(message: Message, index: number): boolean {
  if (index === 0) return message.getType(1) === 'word' && message.getPunctuation(2) === ':';
  return (
    index <= 2 && message.getType(index - 1) === 'word' && message.getPunctuation(index + 1) === ':'
  );
}

/** False for the "Cr" of "Bal 500.00 Cr" and of "Cr Crd", and for the "at" of "at 10:15". */
function describesTransaction(
  message: Message,
  index: number,
  balance: Figure | undefined,
): boolean {
  const type = message.getType(index);
  const nextType = message.getType(index + 1);
  if (type === 'incoming') {
    return nextType !== 'card' && index - 1 !== balance?.lastIndex && !isInBankName(message, index);
  }
  if (type !== 'at') return true;
  return message.getType(index + (nextType === 'punctuation' ? 2 : 1)) !== 'date';
}

/** Indexes the terms before the footer, except those of `name`. */
export function indexTokenTypes(
  message: Message,
  amount: Figure,
  balance: Figure | undefined,
  footerIndex: number,
  name: NameSpan | null,
): TypeIndex {
  const types = new TypeIndex();
  let isAfterPurchase = false;
  for (let index = 0; index < footerIndex; index += 1) {
    const token = message.tokens[index];
    if (token?.type === 'sentenceEnd') isAfterPurchase ||= index > amount.index && types.has('at');
    if (!token?.isTerm || (name && index >= name.startIndex && index < name.endIndex)) continue;
    // The "credit" of "Txn of $5 at KITE. Instant credit for all" is an advertisement's.
    const isAdvertised =
      isAfterPurchase && token.type === 'incoming' && message.getPunctuation(index - 1) !== ':';
    if (isAdvertised) continue;
    if (describesTransaction(message, index, balance)) types.add(token.type, index);
    if (token.type === 'withdrawn') types.add('debited', index);
    if (token.type === 'cancelled') types.add('failure', index);
    if (token.type === 'recurring') types.add('outgoing', index);
  }
  return types;
}
