import type { Figure } from './figures';
import type { Message } from './message';
import { type Direction, isRefund } from './movement';
import type { TypeIndex } from './type-index';
import { compileWordStarts } from './vocabulary';
import { KIND_PHRASES } from './vocabulary/purposes';

export type AlertKind =
  'payment' | 'refund' | 'deposit' | 'withdrawal' | 'cardBill' | 'ownTransfer';

export interface KindEvidence {
  message: Message;
  direction: Direction;
  types: TypeIndex;
  hasMerchant: boolean;
  mentionsCash: boolean;
}

const WITHDRAWAL_PATTERN = compileWordStarts(KIND_PHRASES.withdrawal);
const AGENT_PATTERN = compileWordStarts(KIND_PHRASES.agent);
const CREDIT_CARD_PATTERN = compileWordStarts(KIND_PHRASES.creditCard);
const SHOP_CREDIT_PATTERN = compileWordStarts(KIND_PHRASES.shopCredit);
/** Wallets can give an agent by number alone: "from 431836 - KITE STORE". */
const AGENT_NUMBER_PATTERN = /from \d{5,8} - /i;

/**
 * Whether cash is mentioned, in the name too, which for a withdrawal is often "ATM HIGH STREET".
 * A sentence after the balance is an advertisement.
 */
export function hasCashTerm(
  message: Message,
  allTypes: TypeIndex,
  amount: Figure,
  balance: Figure | undefined,
): boolean {
  if (!allTypes.has('cash')) return false;
  if (!balance || balance.index < amount.index) return true;
  return allTypes.findFirst('cash') < message.findIndex('sentenceEnd', balance.index);
}

function isCashWithdrawal({ message: { text }, types, mentionsCash }: KindEvidence): boolean {
  // Purchases are "spent" or "debited" on a card; only cash is "withdrawn" with one.
  if (mentionsCash || (types.has('withdrawn') && types.has('card'))) return true;
  return (
    WITHDRAWAL_PATTERN.test(text) && (AGENT_PATTERN.test(text) || AGENT_NUMBER_PATTERN.test(text))
  );
}

function isOwnTransfer({ direction, types }: KindEvidence): boolean {
  if (types.has('ownTransfer')) return true;
  if (!types.hasSequence('toUser', 'account')) return false;
  // A credit "from A/c XX9876" can be anyone's, but a debit is from the user's account.
  return types.hasSequence('fromUser', 'account') || (direction === 'debit' && types.has('from'));
}

function findDebitKind(evidence: KindEvidence): AlertKind {
  const { types, hasMerchant } = evidence;
  if (isCashWithdrawal(evidence)) return 'withdrawal';
  // "Credit card payment at KITE" is a purchase.
  return types.has('cardBill') && !(hasMerchant && types.has('at')) ? 'cardBill' : 'payment';
}

/** Money that arrives on a credit card repays it, unless it comes from a shop. */
function findCreditKind({ message, types, hasMerchant, mentionsCash }: KindEvidence): AlertKind {
  if (mentionsCash) return 'ownTransfer';
  const isPayment = types.has('outgoing');
  if (types.has('cardBill'))
    return hasMerchant && !isPayment && types.has('by') ? 'refund' : 'cardBill';
  if (types.hasSequence('possessive', 'outgoing') && !types.has('from')) return 'cardBill';
  if (!types.has('card')) return 'deposit';
  if (isPayment) return 'cardBill';
  if (hasMerchant && SHOP_CREDIT_PATTERN.test(message.text)) return 'refund';
  const isUnexplained = !hasMerchant && !types.has('incoming');
  return isUnexplained && CREDIT_CARD_PATTERN.test(message.text) ? 'cardBill' : 'deposit';
}

export function findKind(evidence: KindEvidence): AlertKind {
  const { direction, types, mentionsCash } = evidence;
  // A withdrawal was not spending, so its reversal must not reduce spending.
  if (isRefund(types)) return mentionsCash ? 'ownTransfer' : 'refund';
  if (isOwnTransfer(evidence)) return 'ownTransfer';
  return direction === 'debit' ? findDebitKind(evidence) : findCreditKind(evidence);
}
