import { ApiError } from '@/api';
import { selectAppStage } from '@/data/selectors';
import type { RootState } from '@/data/store';
import type { OutboxPause, PauseReason } from '@/data/sync-slice';

import { getErrorCode, type FailureCode } from '../errors';

const PAUSE_REASONS: Partial<Record<FailureCode, PauseReason>> = {
  unreachable: 'unreachable',
  google_quota_exceeded: 'quota',
  rate_limited: 'quota',
  spreadsheet_busy: 'quota',
  google_api_disabled: 'unreachable',
  storage_full: 'storageFull',
  unauthenticated: 'signInExpired',
  google_access_expired: 'signInExpired',
  scope_not_granted: 'signInExpired',
  spreadsheet_not_found: 'accessLost',
  spreadsheet_access_denied: 'accessLost',
  spreadsheet_not_linked: 'accessLost',
};

/** Reasons that are not listed last until the user acts. */
const PAUSE_DURATIONS_MS: Partial<Record<PauseReason, number>> = {
  unreachable: 15_000,
  quota: 60_000,
  storageFull: 30_000,
};

export function createPause(reason: PauseReason, now: number): OutboxPause {
  const durationMs = PAUSE_DURATIONS_MS[reason];
  return { reason, resumeAt: durationMs === undefined ? null : now + durationMs };
}

/** The pause that `error` calls for, or null if it concerns only the jobs that were sent. */
export function getPause(error: unknown, now: number): OutboxPause | null {
  const reason = PAUSE_REASONS[getErrorCode(error)];
  if (!reason) return null;
  if (error instanceof ApiError && error.retryAfterMs !== null) {
    return { reason, resumeAt: now + error.retryAfterMs };
  }
  return createPause(reason, now);
}

/** Milliseconds until the outbox may send; Infinity while it waits for an event. */
export function getBlockedMs(state: RootState, now: number): number {
  const { isOnline, pause } = state.sync;
  const stage = selectAppStage(state);
  if (!isOnline || (stage !== 'home' && stage !== 'permissionsSetup')) return Infinity;
  return pause ? Math.max((pause.resumeAt ?? Infinity) - now, 0) : 0;
}
