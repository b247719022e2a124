import { delay } from 'es-toolkit';

import { maskSensitiveText } from '@/domain/bank-alerts';
import { suggestSenders, type MaskedMessage } from '@/domain/messages';

import type { AccountContext } from '../context';

const PAGE_SIZE = 500;
const RECENT_MESSAGE_COUNT = 200;

interface InboxRange {
  /** Epoch milliseconds, inclusive. */
  since: number;
  /** Exclusive. */
  afterRowId?: number;
  /** Inclusive. */
  untilRowId?: number;
}

/** Visits the inbox in order of arrival. No unmasked body gets past this function. */
export async function visitInboxPages(
  { device, signal }: AccountContext,
  { since, afterRowId = 0, untilRowId = Infinity }: InboxRange,
  visitPage: (messages: MaskedMessage[], lastRowId: number) => Promise<void>,
): Promise<void> {
  let lastRowId = afterRowId;
  while (!signal.aborted) {
    const rows = await device.inbox.listMessages({
      since,
      afterRowId: lastRowId,
      limit: PAGE_SIZE,
    });
    const page = rows.filter((message) => message.rowId <= untilRowId);
    const lastMessage = page.at(-1);
    if (!lastMessage) return;
    lastRowId = lastMessage.rowId;
    await visitPage(
      page.map((message) => ({ ...message, body: maskSensitiveText(message.body) })),
      lastRowId,
    );
    // Lets the UI render between the pages of a long pass.
    if (page.length === PAGE_SIZE) await delay(0);
  }
}

export async function getLastRowId({ device }: AccountContext): Promise<number> {
  const [lastMessage] = await device.inbox.listLatestMessages(1);
  return lastMessage?.rowId ?? 0;
}

export async function listRecentSenders({ device }: AccountContext): Promise<string[]> {
  const messages = await device.inbox.listLatestMessages(RECENT_MESSAGE_COUNT);
  return suggestSenders(messages.map((message) => message.sender));
}
