import { minBy, sortBy } from 'es-toolkit';

import type { OutboxJob, SheetTarget } from '@/domain/records';

import { getWaitMs } from './retry-policy';

const MAX_BATCH_JOB_COUNT = 500;
/** At three UTF-8 bytes a character this stays under the request limits of the server and Sheets. */
const MAX_BATCH_CHARACTER_COUNT = 300_000;

/** Lower goes first: a capture that the user just saved never waits behind a backlog. */
const TARGET_PRIORITIES: Record<SheetTarget, number> = {
  Receipts: 0,
  BusinessCards: 0,
  Transactions: 1,
  Messages: 2,
  Contacts: 2,
};

/** Jobs that one request can carry. */
export interface Batch {
  target: SheetTarget;
  op: OutboxJob['op'];
  jobs: OutboxJob[];
}

/** A new row that was sent before is updated, to find out whether it exists. */
export function getRequestOp(job: OutboxJob): Batch['op'] {
  return job.changesSinceSent ? 'update' : job.op;
}

function takeWithinLimits(jobs: OutboxJob[]): OutboxJob[] {
  const taken: OutboxJob[] = [];
  let characterCount = 0;
  for (const job of jobs.slice(0, MAX_BATCH_JOB_COUNT)) {
    characterCount += JSON.stringify(job.payload).length;
    if (characterCount > MAX_BATCH_CHARACTER_COUNT && taken.length > 0) break;
    taken.push(job);
  }
  return taken;
}

export function selectNextBatch(jobs: OutboxJob[], now: number): Batch | null {
  const dueJobs = sortBy(
    jobs.filter((job) => getWaitMs(job, now) === 0),
    ['sequence'],
  );
  const firstJob = minBy(dueJobs, (job) => TARGET_PRIORITIES[job.target]);
  if (!firstJob) return null;
  const { target } = firstJob;
  const op = getRequestOp(firstJob);
  const matchingJobs = dueJobs.filter((job) => job.target === target && getRequestOp(job) === op);
  return { target, op, jobs: takeWithinLimits(matchingJobs) };
}
