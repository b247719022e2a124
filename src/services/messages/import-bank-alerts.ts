import { getSyncSettings, updateSyncSettings } from '@/data/database';
import {
  getCurrentFilter,
  isBankAlert,
  matchesFilter,
  wasConsentedOnArrival,
  type MaskedMessage,
} from '@/domain/messages';
import type { SyncSettings } from '@/domain/records';

import type { AccountContext } from '../context';
import { runPass } from '../run-pass';
import { addToQueuedCount, identifyMessage, queueMessages } from './queue-messages';
import { visitInboxPages } from './read-inbox';

type TimeRange = NonNullable<SyncSettings['smsImportedRange']>;

function extendRange(previous: TimeRange | null, next: TimeRange): TimeRange {
  const isOverlapping = previous !== null && next.since <= previous.until;
  return isOverlapping ? { since: Math.min(previous.since, next.since), until: next.until } : next;
}

/**
 * Queues the bank alerts since `since` (epoch milliseconds) that the current filter lets through,
 * and returns their count. An alert that is already in the spreadsheet keeps its row.
 */
export function importBankAlerts(account: AccountContext, since: number): Promise<number> {
  return runPass(account, 'messages', async (reportProgress) => {
    const now = Date.now();
    const { region } = account.device.getLocale();
    const settings = getSyncSettings(account.database);
    const importedRange = settings.smsImportedRange;

    // A synced message is not kept on the phone, so its id cannot tell whether it was counted.
    const wasCounted = (message: MaskedMessage): boolean =>
      (importedRange !== null &&
        message.receivedAt >= importedRange.since &&
        message.receivedAt <= importedRange.until) ||
      (message.rowId <= settings.lastSmsRowId &&
        wasConsentedOnArrival(message, settings.smsConsentPeriods, { now, region }));

    let alertCount = 0;
    reportProgress(0);
    await visitInboxPages(account, { since }, async (messages) => {
      const alerts = await Promise.all(
        messages
          .filter((message) => message.receivedAt <= now && isBankAlert(message, region))
          .map((message) => identifyMessage(account, message)),
      );
      alertCount += await account.database.write((writer) => {
        const filter = getCurrentFilter(getSyncSettings(writer).smsConsentPeriods);
        const allowedAlerts = alerts.filter(
          (alert) => filter && matchesFilter(alert, filter, region),
        );
        const queuedAlerts = queueMessages(writer, allowedAlerts, region);
        addToQueuedCount(writer, queuedAlerts.filter((alert) => !wasCounted(alert)).length);
        return allowedAlerts.length;
      });
      reportProgress(((messages.at(-1)?.receivedAt ?? now) - since) / (now - since));
    });

    await account.database.write((writer) =>
      updateSyncSettings(writer, {
        smsImportedRange: extendRange(importedRange, { since, until: now }),
      }),
    );
    return alertCount;
  });
}
