import { createSelector } from '@reduxjs/toolkit';

import {
  DEFAULT_ACCOUNT_STATE,
  DEFAULT_SYNC_SETTINGS,
  type AccountState,
  type Capture,
  type SheetTarget,
  type SyncSettings,
} from '@/domain/records';

import type { RootState } from './store';
import type { PauseReason } from './sync-slice';

export function selectAccountState(state: RootState): AccountState {
  return state.records.accountState.get('accountState') ?? DEFAULT_ACCOUNT_STATE;
}

/** The first read of the spreadsheet on this phone is running. */
export function selectIsRestoring(state: RootState): boolean {
  return state.sync.isRefreshing && selectAccountState(state).lastRefreshAt === null;
}

export function selectSyncSettings(state: RootState): SyncSettings {
  return state.records.syncSettings.get('syncSettings') ?? DEFAULT_SYNC_SETTINGS;
}

/** Saved captures, newest first, without those whose deletion can still be undone. */
export const selectCaptures = createSelector(
  [(state: RootState) => state.records.captures],
  (captures): Capture[] =>
    [...captures.values()]
      .filter((capture) => capture.deleteAt === null)
      .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1)),
);

export const selectMissingRowCount = createSelector(
  [selectCaptures],
  (captures): number => captures.filter((capture) => capture.isRowMissing).length,
);

export function selectCapture(state: RootState, captureId: string): Capture | undefined {
  return state.records.captures.get(captureId);
}

export type JobCounts = Record<SheetTarget | 'total', number>;

export interface OutboxSummary {
  waiting: JobCounts;
  failed: JobCounts;
  /** Epoch milliseconds of the earliest retry after a failed attempt. */
  nextRetryAt: number | null;
}

function createJobCounts(): JobCounts {
  return { Receipts: 0, BusinessCards: 0, Messages: 0, Contacts: 0, Transactions: 0, total: 0 };
}

export const selectOutboxSummary = createSelector(
  [(state: RootState) => state.records.jobs],
  (jobs): OutboxSummary => {
    const waiting = createJobCounts();
    const failed = createJobCounts();
    let nextRetryAt: number | null = null;
    for (const job of jobs.values()) {
      const counts = job.nextAttemptAt === null ? failed : waiting;
      counts[job.target] += 1;
      counts.total += 1;
      if (job.attempts > 0 && job.nextAttemptAt !== null) {
        nextRetryAt = Math.min(nextRetryAt ?? Infinity, job.nextAttemptAt);
      }
    }
    return { waiting, failed, nextRetryAt };
  },
);

/** Includes deletions in their undo window, which have no job yet. */
export const selectUnsyncedCount = createSelector(
  [(state: RootState) => state.records.jobs, (state: RootState) => state.records.captures],
  (jobs, captures): number => jobs.size + captures.count(({ deleteAt }) => deleteAt !== null),
);

export type SyncBlocker = PauseReason | 'offline';

/** What keeps the outbox from sending. A pause that needs the user outranks being offline. */
export function selectSyncBlocker({ sync }: RootState): SyncBlocker | null {
  if (sync.pause?.resumeAt === null) return sync.pause.reason;
  if (!sync.isOnline) return 'offline';
  return sync.pause?.reason ?? null;
}

export type AppStage =
  | 'loading'
  | 'unavailable'
  | 'signedOut'
  | 'deletingAccount'
  | 'spreadsheetSetup'
  | 'permissionsSetup'
  | 'home';

export function selectAppStage(state: RootState): AppStage {
  if (state.session.status !== 'signedIn') return state.session.status;
  const { pendingDeletion, spreadsheet, isSetupComplete } = selectAccountState(state);
  if (pendingDeletion) return 'deletingAccount';
  if (!spreadsheet) return 'spreadsheetSetup';
  return isSetupComplete ? 'home' : 'permissionsSetup';
}
