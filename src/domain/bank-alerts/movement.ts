import type { Figure } from './figures';
import type { Message } from './message';
import { findParty } from './parties';
import type { TypeIndex } from './type-index';

export type Direction = 'debit' | 'credit';

/** Roles that settle who pays in a transfer to an account. */
const PAYER_ROLE_TYPES = [
  'from',
  'fromUser',
  'toUser',
  'incoming',
  'outgoing',
  'success',
  'fee',
  'card',
] as const;

/** "Cancelled, and the amount is credited to your card". */
export function isReturnedAfterFailure(types: TypeIndex): boolean {
  const isToUser =
    (types.has('toUser') && types.precedes('credited', 'toUser')) ||
    types.hasSequence('to', 'account');
  return types.has('credited') && types.precedes('failure', 'credited') && isToUser;
}

/** A card purchase is called off, unlike a standing order or a transfer that never started. */
export function isCancelledPurchase(types: TypeIndex): boolean {
  if (!types.has('cancelled') || types.has('recurring') || types.has('debited')) return false;
  const isPurchase =
    types.precedes('outgoing', 'cancelled') || types.precedes('movement', 'cancelled');
  return isPurchase && (types.has('card') || types.has('at'));
}

export function isRefund(types: TypeIndex): boolean {
  // In "debited $20. If no cash came out, it will be reversed" nothing has come back yet.
  const isPromised = types.precedes('debited', 'future') && types.precedes('future', 'refunded');
  return (
    (types.has('refunded') && !isPromised) ||
    // In "debited $20. No refund after 30 days" the noun comes too late to count.
    types.precedes('refund', 'debited') ||
    isReturnedAfterFailure(types) ||
    isCancelledPurchase(types)
  );
}

function readNoun(message: Message, index: number): Direction | null {
  const type = message.getType(index);
  if (type === 'outgoing') return 'debit';
  return type === 'incoming' ? 'credit' : null;
}

function readAbbreviation(message: Message, index: number): Direction | null {
  const token = message.getToken(index);
  return token && token.end - token.start === 2 ? readNoun(message, index) : null;
}

/** Reads a sign, a two-letter mark as in "50.00 DR" and "CR Amt: 50.00", or a one-word line above. */
function readMarkedDirection(message: Message, amount: Figure): Direction | null {
  if (amount.sign) return amount.sign === '-' ? 'debit' : 'credit';
  const { firstIndex, lastIndex } = amount;
  const isBelowWord =
    message.getType(firstIndex - 1) === 'newline' && message.getType(firstIndex - 3) === 'newline';
  return (
    readAbbreviation(message, lastIndex + 1) ??
    readAbbreviation(message, firstIndex - 1) ??
    readAbbreviation(message, firstIndex - 3) ??
    (isBelowWord ? readNoun(message, firstIndex - 2) : null)
  );
}

/** "to your account" names the recipient, unless another one or "from your account" came first. */
function isAddressedToUser(types: TypeIndex): boolean {
  return types.precedes('toUser', 'fromUser') && types.precedes('toUser', 'to');
}

function readVerbDirection(types: TypeIndex): Direction | null {
  if (types.precedes('debited', 'credited')) return 'debit';
  if (!types.has('credited')) return null;
  // "Rs 900 from your account is credited to JANE", "JANE has received Rs 900 from your account".
  const isFromUserAccount =
    types.precedes('fromUser', 'credited') ||
    (types.has('fromUser') && types.findFirst('account') === types.findFirst('fromUser') + 1);
  if (isFromUserAccount && !types.has('toUser')) return 'debit';
  return types.precedes('credited', 'sent') || isAddressedToUser(types) ? 'credit' : null;
}

/** A message gives the user's side as an account and the other side by name. */
function isFromNamedPayer(message: Message, types: TypeIndex, footerIndex: number): boolean {
  if (!types.has('from') || types.has('fromUser') || types.has('at')) return false;
  if (findParty(message, 'from', footerIndex) !== 'name') return false;
  const recipient = types.has('toUser') ? 'account' : findParty(message, 'to', footerIndex);
  const isNeutral = !types.has('sent') && !types.has('outgoing') && !types.has('card');
  return recipient === 'account' || (recipient === null && isNeutral && !types.has('cash'));
}

/** "Payment of KES 500 to KITE has been received", "JANE has received your transfer". */
function isReceivedByPayee(message: Message, types: TypeIndex, footerIndex: number): boolean {
  if (!types.has('credited')) return false;
  const verbIndex = types.findFirst('credited');
  const hasNamedSubject =
    message.getType(verbIndex - 1) === 'auxiliary' && message.getType(verbIndex - 2) === 'word';
  const isUsersTransfer =
    message.getType(verbIndex + 1) === 'possessive' &&
    message.getType(verbIndex + 2) === 'movement';
  if (hasNamedSubject && isUsersTransfer) return true;
  return (
    types.precedes('outgoing', 'to') &&
    types.precedes('to', 'credited') &&
    !types.has('toUser') &&
    !types.has('from') &&
    findParty(message, 'to', footerIndex) === 'name'
  );
}

/** "Rs 500 transferred to A/c XX7001" does not say whose account that is. */
function isToUnknownAccount(message: Message, types: TypeIndex, footerIndex: number): boolean {
  if (!types.has('to') || PAYER_ROLE_TYPES.some((type) => types.has(type))) return false;
  return (
    types.precedes('to', 'account') &&
    types.has('account') &&
    findParty(message, 'to', footerIndex) === 'account'
  );
}

/** "Your payment to your Lotus card", which names no shop and no paying account. */
function isCardRepayment(types: TypeIndex): boolean {
  const cardDistance = types.findFirst('card') - types.findFirst('toUser');
  const namesOtherParty = types.has('at') || types.has('from') || types.has('fromUser');
  const isToCard =
    (types.has('cardBill') && types.precedes('outgoing', 'cardBill')) ||
    (cardDistance > 0 && cardDistance <= 3);
  return isToCard && !namesOtherParty;
}

function readNounDirection(types: TypeIndex): Direction | null {
  if (types.has('sent')) {
    const isIncome =
      types.precedes('incoming', 'sent') && !types.has('fromUser') && !types.has('from');
    return isIncome || isAddressedToUser(types) ? 'credit' : 'debit';
  }
  if (types.precedes('incoming', 'outgoing')) return 'credit';
  if (types.has('outgoing')) return isCardRepayment(types) ? 'credit' : 'debit';
  if (types.has('movement')) return isAddressedToUser(types) ? 'credit' : 'debit';
  if (types.has('cardBill') || types.has('cash') || types.has('ownTransfer')) return 'debit';
  const namesAccount = types.has('card') || types.has('account');
  return namesAccount && (types.has('at') || types.has('merchantLabel')) ? 'debit' : null;
}

/** Null when the message does not say that money moved, or which way. */
export function findDirection(
  message: Message,
  amount: Figure,
  types: TypeIndex,
  footerIndex: number,
): Direction | null {
  if (isRefund(types)) return 'credit';
  if (isReceivedByPayee(message, types, footerIndex)) return 'debit';
  const statedDirection = readVerbDirection(types) ?? readMarkedDirection(message, amount);
  if (statedDirection) return statedDirection;
  const isMovement = types.has('movement') || types.has('sent') || types.has('outgoing');
  if (isMovement && isFromNamedPayer(message, types, footerIndex)) return 'credit';
  if (isToUnknownAccount(message, types, footerIndex)) return null;
  // App notifications can be as short as "£4.50 at KITE".
  const isBarePurchase = amount.firstIndex === 0 && types.findFirst('at') === amount.lastIndex + 1;
  return readNounDirection(types) ?? (isBarePurchase ? 'debit' : null);
}
