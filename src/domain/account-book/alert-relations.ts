import type { AlertDetails, BookEntry } from '@/domain/records';

const MINUTE_MS = 60_000;
/** Identical text this close together is a second delivery and not a second purchase. */
const REDELIVERY_WINDOW_MS = MINUTE_MS;
/** A bank and a wallet word the same payment differently, but quote the same reference. */
const SHARED_REFERENCE_WINDOW_MS = 60 * MINUTE_MS;
const OWN_TRANSFER_WINDOW_MS = 10 * MINUTE_MS;

function getInterval(first: AlertDetails, second: AlertDetails): number {
  return Math.abs(first.receivedAt - second.receivedAt);
}

function hasSameReference(first: AlertDetails, second: AlertDetails): boolean {
  return first.reference !== null && first.reference === second.reference;
}

/** Whether two alerts of equal amount and currency, days apart at most, report one transaction. */
export function isRepeatedAlert(first: BookEntry, second: BookEntry): boolean {
  if (!first.alert || !second.alert || first.direction !== second.direction) return false;
  const interval = getInterval(first.alert, second.alert);
  if (first.alert.body.trim() === second.alert.body.trim()) {
    // A second purchase would have changed the reference or the balance.
    const isUnique = first.alert.reference !== null || first.alert.balance !== null;
    const isPasted = first.alert.isPasted || second.alert.isPasted;
    return isUnique || interval <= REDELIVERY_WINDOW_MS || (isPasted && first.date === second.date);
  }
  const balances = [first.alert.balance, second.alert.balance];
  const hasBalanceChanged = !balances.includes(null) && balances[0] !== balances[1];
  return (
    hasSameReference(first.alert, second.alert) &&
    interval <= SHARED_REFERENCE_WINDOW_MS &&
    !hasBalanceChanged
  );
}

/** Whether two alerts of equal amount and currency are the two ends of the user's own transfer. */
export function isOwnTransfer(first: BookEntry, second: BookEntry): boolean {
  if (!first.alert || !second.alert || first.direction === second.direction) return false;
  const credit = first.direction === 'credit' ? first : second;
  if (credit.type === 'refund' || (first.account !== null && first.account === second.account)) {
    return false;
  }
  // A card issuer can take days to acknowledge a bill payment.
  if (credit.alert?.kind === 'cardBill' || hasSameReference(first.alert, second.alert)) return true;
  const areBothKnown = first.account !== null && second.account !== null;
  const isTimed = !first.alert.isPasted && !second.alert.isPasted;
  return (
    areBothKnown && isTimed && getInterval(first.alert, second.alert) <= OWN_TRANSFER_WINDOW_MS
  );
}
