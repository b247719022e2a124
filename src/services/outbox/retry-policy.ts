import type { OutboxJob } from '@/domain/records';

import type { FailureCode } from '../errors';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;

const INITIAL_RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS, HOUR_MS];
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;
const MAX_ATTEMPT_COUNT = 8;

/** Refusals that sending the same request again cannot change. */
const PERMANENT_FAILURES: FailureCode[] = [
  'body_too_large',
  'invalid_request',
  'range_protected',
  'row_not_found',
  'spreadsheet_full',
  'storage_limit_reached',
  'tab_conflict',
];

/** Returns the job after one more failed attempt. */
export function countFailedAttempt(job: OutboxJob, error: FailureCode, now: number): OutboxJob {
  const attempts = job.attempts + 1;
  if (attempts >= MAX_ATTEMPT_COUNT || PERMANENT_FAILURES.includes(error)) {
    return { ...job, attempts, error, nextAttemptAt: null };
  }
  const delayMs = INITIAL_RETRY_DELAYS_MS[attempts - 1] ?? MAX_RETRY_DELAY_MS;
  return { ...job, attempts, error, nextAttemptAt: now + delayMs };
}

/** Milliseconds until the job may be sent; Infinity for a failed job. */
export function getWaitMs({ nextAttemptAt }: OutboxJob, now: number): number {
  if (nextAttemptAt === null) return Infinity;
  const waitMs = nextAttemptAt - now;
  // A wait longer than any backoff means that the phone's clock was set back.
  return waitMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(waitMs, 0);
}
