import type { Inbox, InboxMessage } from '@/device/device';

/** An inbox over `getMessages()`, which must be ordered by ascending `rowId`. */
export function createMemoryInbox(getMessages: () => InboxMessage[]): Inbox {
  return {
    listMessages: async ({ since, afterRowId, limit }) =>
      getMessages()
        .filter((message) => message.rowId > afterRowId && message.receivedAt >= since)
        .slice(0, limit),
    listLatestMessages: async (limit) => getMessages().slice(-limit).reverse(),
  };
}
