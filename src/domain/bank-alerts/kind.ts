import type { Figure } from './figures';
import type { Message } from './message';
import { type Direction, isRefund } from './movement';
import type { NameSpan } from './name-span';
import type { TypeIndex } from './type-index';
import { compileWordStarts } from './vocabulary';
import { KIND_PHRASES } from './vocabulary/purposes';

export type AlertKind =
  'payment' | 'refund' | 'deposit' | 'withdrawal' | 'cardBill' | 'ownTransfer';

export interface KindEvidence {
  message: Message;
  amount: Figure;
  direction: Direction;
  types: TypeIndex;
  hasMerchant: boolean;
  mentionsCash: boolean;
}

/** An agent's name or number follows the word, unlike in "STATE FARM AGENT". */
const NEXT_WORD = '\\S* \\S';
const WITHDRAWAL_PATTERN = compileWordStarts(KIND_PHRASES.withdrawal);
const AGENT_PATTERN = compileWordStarts(KIND_PHRASES.agent, NEXT_WORD);
const SAVINGS_PATTERN = compileWordStarts(KIND_PHRASES.toSavings);
const DEPOSIT_PATTERN = compileWordStarts(KIND_PHRASES.deposit);
const CREDIT_CARD_PATTERN = compileWordStarts(KIND_PHRASES.creditCard);
const SHOP_CREDIT_PATTERN = compileWordStarts(KIND_PHRASES.shopCredit);
/** Wallets can give an agent by number alone: "from 431836 - KITE STORE". */
const AGENT_NUMBER_PATTERN = / \d{5,8} - /;

/** The end of the sentence that holds the token at `index`, as an offset in the text. */
function findSentenceEnd(message: Message, index: number): number {
  return message.getToken(message.findIndex('sentenceEnd', index))?.start ?? message.text.length;
}

/**
 * Whether cash is mentioned, in the name too, which for a withdrawal is often "ATM HIGH STREET".
 * Any other sentence after the balance is an advertisement.
 */
export function hasCashTerm(
  message: Message,
  allTypes: TypeIndex,
  balance: Figure | undefined,
  name: NameSpan | undefined,
): boolean {
  if (!allTypes.has('cash')) return false;
  const endIndex = balance ? message.findIndex('sentenceEnd', balance.index) : Infinity;
  return allTypes.findFirst('cash') < Math.max(endIndex, name?.endIndex ?? 0);
}

function isCashWithdrawal({ message, amount, types, mentionsCash }: KindEvidence): boolean {
  if (mentionsCash) return true;
  // Only cash is "withdrawn" with a card, unless the message goes on to name a purchase.
  const namesPurchase = types.has('outgoing') && types.precedes('withdrawn', 'outgoing');
  if (types.has('withdrawn') && types.has('card') && !namesPurchase) return true;
  const text = message.text.slice(0, findSentenceEnd(message, amount.index));
  return (
    WITHDRAWAL_PATTERN.test(text) && (AGENT_PATTERN.test(text) || AGENT_NUMBER_PATTERN.test(text))
  );
}

function isOwnTransfer({ message, types }: KindEvidence): boolean {
  if (types.has('ownTransfer')) return true;
  const isTransfer = types.has('sent') || types.has('movement');
  if (!isTransfer || !types.hasSequence('toUser', 'account')) return false;
  // "Credited to your savings" is how many banks report any income.
  const isSaved = !types.has('credited') && SAVINGS_PATTERN.test(message.text);
  return isSaved || types.hasSequence('fromUser', 'account');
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
  if (types.has('card') && isPayment) return 'cardBill';
  const isByUser = types.hasSequence('possessive', 'outgoing') && !types.has('from');
  if (!(isByUser || types.has('card')) || DEPOSIT_PATTERN.test(message.text)) return 'deposit';
  if (isByUser) return 'cardBill';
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
