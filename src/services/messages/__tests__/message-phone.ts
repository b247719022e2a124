import { flushOutbox } from '@/services/outbox';
import { createMemoryInbox } from '@/testing/memory-inbox';
import { createTestApp } from '@/testing/test-app';

import { setMessageFilter, syncMessages } from '..';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const START_TIME = Date.parse('2027-01-11T10:00:00Z');
export const CARD_ALERT = 'Your card ending 4410 was charged $18.40 at JUNIPER LANE CAFE.';

/** A signed-in Android phone with an inbox and a clock that the test moves. */
export async function createMessagePhone() {
  let now = START_TIME;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  const inbox = [];
  const testApp = await createTestApp({
    device: { inbox: createMemoryInbox(() => inbox.filter((message) => !message.isHidden)) },
  });

  const messagePhone = {
    ...testApp,
    inbox,
    advanceClock(durationMs) {
      now += durationMs;
    },
    /** A minute passes before and after the message. */
    receive(body, overrides = {}) {
      now += MINUTE_MS;
      const rowId = (inbox.at(-1)?.rowId ?? 0) + 1;
      inbox.push({ rowId, sender: 'HARBORBANK', body, receivedAt: now, ...overrides });
      now += MINUTE_MS;
      return inbox.at(-1);
    },
    enable: (mode = 'all', senders = []) =>
      setMessageFilter(messagePhone.account, { mode, senders }),
    async sync() {
      await syncMessages(messagePhone.account, { isBackground: false });
      await flushOutbox(messagePhone.account);
    },
    getRows: () => testApp.server.spreadsheet.tabs.Messages,
    getLoggedBodies: () => messagePhone.getRows().map((row) => row.values.body),
  };
  return messagePhone;
}
