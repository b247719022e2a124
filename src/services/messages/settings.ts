import { getSyncSettings, updateSyncSettings } from '@/data/database';
import { appendPeriod, getCurrentFilter } from '@/domain/messages';
import type { MessageFilter } from '@/domain/records';

import type { AccountContext } from '../context';
import { getLastRowId, visitInboxPages } from './read-inbox';

/** Turns message sync on, or changes its filter. `filter` applies to messages from now on. */
export async function setMessageFilter(
  account: AccountContext,
  filter: MessageFilter,
): Promise<void> {
  const startedAt = Date.now();
  const lastRowId = await getLastRowId(account);
  const futureTimestamps: number[] = [];
  await visitInboxPages(account, { since: startedAt, untilRowId: lastRowId }, async (messages) => {
    futureTimestamps.push(...messages.map((message) => message.receivedAt));
  });

  await account.database.write((writer) => {
    const { smsConsentPeriods } = getSyncSettings(writer);
    if (!getCurrentFilter(smsConsentPeriods)) {
      updateSyncSettings(writer, {
        lastSmsTimestamp: startedAt,
        lastSmsRowId: lastRowId,
        lastSmsBackgroundRunAt: startedAt,
      });
    }
    const period = { startedAt, filter, lastRowId, futureTimestamps };
    updateSyncSettings(writer, { smsConsentPeriods: appendPeriod(smsConsentPeriods, period) });
  });
}

/** Consent ends where reading stopped, so no unread message is uploaded after a later restart. */
export function stopMessageSync(account: AccountContext): Promise<void> {
  return account.database.write((writer) => {
    const { smsConsentPeriods, lastSmsTimestamp, lastSmsRowId } = getSyncSettings(writer);
    updateSyncSettings(writer, {
      smsConsentPeriods: appendPeriod(smsConsentPeriods, {
        startedAt: lastSmsTimestamp,
        filter: null,
        lastRowId: lastSmsRowId,
        futureTimestamps: [],
      }),
    });
  });
}

/** Keeps the filter, and leaves out for good the messages that arrived since the last pass. */
export async function skipUnreadMessages(account: AccountContext): Promise<void> {
  const filter = getCurrentFilter(getSyncSettings(account.database).smsConsentPeriods);
  if (!filter) return;
  await stopMessageSync(account);
  if ((await account.device.permissions.getStatus('sms')) === 'granted') {
    await setMessageFilter(account, filter);
  }
}
