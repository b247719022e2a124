import { parseBankAlert } from '@/domain/bank-alerts';
import type { MessageFilter } from '@/domain/records';

import { isPhoneNumber, matchesSender } from './senders';

const MIN_SUBSCRIBER_NUMBER_LENGTH = 10;

/** An inbox message whose one-time codes and card numbers are already masked. */
export interface MaskedMessage {
  rowId: number;
  sender: string;
  body: string;
  receivedAt: number;
}

export function isBankAlert({ sender, body }: MaskedMessage, region: string | null): boolean {
  const alert = parseBankAlert({ sender, body, region });
  if (!alert) return false;

  // "I paid $20 at the bar" from a friend reads like an alert, but names no account or balance.
  const isSubscriberNumber =
    isPhoneNumber(sender) && sender.replace(/\D/g, '').length >= MIN_SUBSCRIBER_NUMBER_LENGTH;
  return !isSubscriberNumber || alert.accountLast4 !== null || alert.balance !== null;
}

export function matchesFilter(
  message: MaskedMessage,
  filter: MessageFilter,
  region: string | null,
): boolean {
  switch (filter.mode) {
    case 'all':
      return true;
    case 'bankAlerts':
      return isBankAlert(message, region);
    case 'senders':
      return filter.senders.some((entry) => matchesSender(entry, message.sender, region));
  }
}
