import { createSelector } from '@reduxjs/toolkit';

import { selectAppStage } from '@/data/selectors';
import type { RootState } from '@/data/store';

import type { AccountContext } from '../context';
import { flushOutbox } from './flush';
import { getBlockedMs } from './pause';
import { getWaitMs } from './retry-policy';

/** Image deletions have no attempt count, so one that a flush left behind is retried at this pace. */
const MEDIA_DELETION_RETRY_MS = 5 * 60_000;

/** Changes identity exactly when the time of the next flush can have changed. */
const selectScheduleInputs = createSelector(
  [
    (state: RootState) => state.records.jobs,
    (state: RootState) => state.records.mediaDeletions,
    (state: RootState) => state.sync.isOnline,
    (state: RootState) => state.sync.pause,
    selectAppStage,
  ],
  (...inputs) => ({ inputs }),
);

function getFlushDelayMs(state: RootState, mediaDeletionDelayMs: number): number {
  const now = Date.now();
  const blockedMs = getBlockedMs(state, now);
  // A flush also lifts a pause that has run out, so one is due even with nothing to send.
  if (blockedMs === Infinity || state.sync.pause) return blockedMs;
  const { jobs, mediaDeletions } = state.records;
  return jobs.reduce(
    (delayMs, job) => Math.min(delayMs, getWaitMs(job, now)),
    mediaDeletions.isEmpty() ? Infinity : mediaDeletionDelayMs,
  );
}

/** Flushes after a save, on reconnect, when a pause ends and when a retry is due, until sign-out. */
export function startOutboxScheduler(account: AccountContext): void {
  const { store, signal } = account;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isFlushing = false;
  let lastInputs = selectScheduleInputs(store.getState());

  function scheduleFlush(mediaDeletionDelayMs: number): void {
    clearTimeout(timer);
    if (signal.aborted || isFlushing) return;
    const delayMs = getFlushDelayMs(store.getState(), mediaDeletionDelayMs);
    if (delayMs !== Infinity) timer = setTimeout(runFlush, delayMs);
  }

  async function runFlush(): Promise<void> {
    isFlushing = true;
    await flushOutbox(account);
    isFlushing = false;
    scheduleFlush(MEDIA_DELETION_RETRY_MS);
  }

  const unsubscribe = store.subscribe(() => {
    const inputs = selectScheduleInputs(store.getState());
    if (inputs === lastInputs) return;
    lastInputs = inputs;
    scheduleFlush(0);
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
  });
  scheduleFlush(0);
}
