import { getSyncSettings, updateSyncSettings } from '@/data/database';
import { getCurrentFilter, isConsented, type MaskedMessage } from '@/domain/messages';

import type { AccountContext } from '../context';
import { runPass } from '../run-pass';
import { addToQueuedCount, identifyMessage, queueMessages } from './queue-messages';
import { getLastRowId, visitInboxPages } from './read-inbox';
import { OVERLAP_MS, removeExpiredMessages } from './retention';
import { stopMessageSync } from './settings';

/** Queues the consented `messages`, and moves the row cursor to `lastRowId` in the same commit. */
async function logMessages(
  account: AccountContext,
  messages: MaskedMessage[],
  lastRowId: number,
): Promise<void> {
  const { region } = account.device.getLocale();
  const identifiedMessages = await Promise.all(
    messages.map((message) => identifyMessage(account, message)),
  );
  await account.database.write((writer) => {
    // Read inside the write, because the user can narrow the filter during a pass.
    const { smsConsentPeriods, lastSmsRowId, lastExpiredSmsTimestamp } = getSyncSettings(writer);
    const consentedMessages = identifiedMessages.filter((message) =>
      isConsented(message, smsConsentPeriods, { now: Date.now(), region }),
    );
    // A clock that was set back brings expired messages into the overlap again. They keep their
    // rows, and were counted the first time.
    const uncountedMessages = queueMessages(writer, consentedMessages, region).filter(
      ({ rowId, receivedAt }) => rowId > lastSmsRowId || receivedAt > lastExpiredSmsTimestamp,
    );
    addToQueuedCount(writer, uncountedMessages.length);
    if (lastRowId > lastSmsRowId) updateSyncSettings(writer, { lastSmsRowId: lastRowId });
  });
}

async function readNewMessages(
  account: AccountContext,
  startedAt: number,
  reportProgress: (progress: number) => void,
): Promise<void> {
  const { lastSmsTimestamp, lastSmsRowId } = getSyncSettings(account.database);
  const newRowCount = (await getLastRowId(account)) - lastSmsRowId;

  // By date, for the messages that appeared late or reuse the row id of a deleted one.
  const since = Math.min(lastSmsTimestamp, startedAt) - OVERLAP_MS;
  await visitInboxPages(account, { since, untilRowId: lastSmsRowId }, (messages) =>
    logMessages(account, messages, lastSmsRowId),
  );

  // By row id, for everything that arrived since, whatever the clock said.
  await visitInboxPages(
    account,
    { since: 0, afterRowId: lastSmsRowId },
    async (messages, lastRowId) => {
      await logMessages(account, messages, lastRowId);
      reportProgress((lastRowId - lastSmsRowId) / Math.max(1, newRowCount));
    },
  );
}

/** Queues the messages that arrived since the last pass. Does nothing while message sync is off. */
export function syncMessages(
  account: AccountContext,
  { isBackground }: { isBackground: boolean },
): Promise<void> {
  return runPass(account, 'messages', async (reportProgress) => {
    if (!getCurrentFilter(getSyncSettings(account.database).smsConsentPeriods)) return;
    // Revoking the permission withdraws consent: granting it again must not upload the gap.
    if ((await account.device.permissions.getStatus('sms')) !== 'granted') {
      await stopMessageSync(account);
      return;
    }

    const startedAt = Date.now();
    await readNewMessages(account, startedAt, reportProgress);
    await account.database.write((writer) => {
      updateSyncSettings(writer, {
        lastSmsTimestamp: startedAt,
        lastSmsSyncAt: new Date(startedAt).toISOString(),
        ...(isBackground && { lastSmsBackgroundRunAt: startedAt }),
      });
      removeExpiredMessages(writer);
    });
  });
}
