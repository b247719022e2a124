import { createSelector } from '@reduxjs/toolkit';

import { selectOutboxSummary, selectSyncSettings } from '@/data/selectors';
import type { RootState } from '@/data/store';
import { getCurrentFilter } from '@/domain/messages';
import { REMOVED_MARKER, type MessageFilter, type SheetTarget } from '@/domain/records';

/** Android's battery saving delays background work by hours; a whole day means that it stopped. */
const MAX_BACKGROUND_GAP_MS = 24 * 60 * 60_000;
const MAX_LISTED_SENDER_COUNT = 3;

export function selectMessageFilter(state: RootState): MessageFilter | null {
  return getCurrentFilter(selectSyncSettings(state).smsConsentPeriods);
}

export function selectLoggedMessageCount(state: RootState): number {
  const { waiting, failed } = selectOutboxSummary(state);
  return Math.max(0, selectSyncSettings(state).smsQueuedCount - waiting.Messages - failed.Messages);
}

export function selectHasBackgroundStopped(state: RootState): boolean {
  const { lastSmsTimestamp, lastSmsBackgroundRunAt } = selectSyncSettings(state);
  return lastSmsTimestamp - lastSmsBackgroundRunAt > MAX_BACKGROUND_GAP_MS;
}

export const selectFailedSenders = createSelector(
  [(state: RootState) => state.records.messages],
  (messages): string[] => {
    const failedMessages = [...messages.values()].filter(({ status }) => status === 'failed');
    return [...new Set(failedMessages.map(({ sender }) => sender))].slice(
      0,
      MAX_LISTED_SENDER_COUNT,
    );
  },
);

export const selectSyncedContactCount = createSelector(
  [(state: RootState) => state.records.contacts],
  (contacts): number =>
    contacts.count(({ sheetRow, updatedAt }) => sheetRow !== null && updatedAt !== REMOVED_MARKER),
);

/** The error code of one of the failed jobs of `target`. */
export function selectFailureCode(state: RootState, target: SheetTarget): string | null {
  if (selectOutboxSummary(state).failed[target] === 0) return null;
  const failedJob = state.records.jobs.find(
    (job) => job.target === target && job.nextAttemptAt === null,
  );
  return failedJob?.error ?? null;
}
