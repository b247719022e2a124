import { parseBankAlert } from '@/domain/bank-alerts';
import type { MessageFilter } from '@/domain/records';

import { matchesSender } from './senders';

/** An inbox message whose one-time codes and card numbers are already masked. */
export interface MaskedMessage {
  rowId: number;
  sender: string;
  body: string;
  receivedAt: number;
}

export function isBankAlert({ sender, body }: MaskedMessage, region: string | null): boolean {
  return parseBankAlert({ sender, body, region }) !== null;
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
