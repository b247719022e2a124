import type { Schemas } from '@/api';
import { getAccountState, updateAccountState, type RecordWriter } from '@/data/database';
import { SHEET_TARGETS, type OutboxJob } from '@/domain/records';

import type { FailureCode } from '../errors';
import { enqueueStoredRecord, offerRefill } from '../spreadsheet/refill';
import { resetMediaKeys } from './job-images';
import { setRecordStatus } from './record-status';
import { countFailedAttempt } from './retry-policy';

/** False once an edit or a deletion has replaced the job, which then has to be sent again. */
export function isJobCurrent(writer: RecordWriter, job: OutboxJob): boolean {
  return writer.get('jobs', job.id)?.revision === job.revision;
}

export function recordFailure(writer: RecordWriter, job: OutboxJob, error: FailureCode): void {
  if (!isJobCurrent(writer, job)) return;
  const failedJob = countFailedAttempt(job, error, Date.now());
  if (error === 'media_not_found') {
    resetMediaKeys(writer, job);
    if (job.attempts === 0) failedJob.nextAttemptAt = 0;
  }
  writer.put('jobs', failedJob);
  setRecordStatus(writer, failedJob, failedJob.nextAttemptAt === null ? 'failed' : 'queued');
}

function recordSuccess(writer: RecordWriter, job: OutboxJob, row: number | null): void {
  if (!isJobCurrent(writer, job)) return;
  writer.remove('jobs', job.id);
  setRecordStatus(writer, job, 'synced', row);
}

/** Queues the damaged rows that this phone holds, and counts the others for a notice. */
function recoverDisplacedRows(writer: RecordWriter, recordIds: string[]): void {
  let lostCount = 0;
  for (const id of recordIds) {
    // The response does not name the tab, and a receipt shares its id with its transaction.
    const outcomes = SHEET_TARGETS.map((target) => enqueueStoredRecord(writer, target, id));
    if (!outcomes.includes(true)) lostCount += 1;
  }
  if (lostCount === 0) return;
  const displacedRowCount = getAccountState(writer).displacedRowCount + lostCount;
  updateAccountState(writer, { displacedRowCount });
}

export function recordResponse(
  writer: RecordWriter,
  jobs: OutboxJob[],
  response: Schemas['WriteResponse'],
): void {
  // Before the results, so that a record in this batch does not count as lost with the tab.
  offerRefill(writer, response.recreatedTargets);

  const resultsById = new Map(response.results.map((result) => [result.id, result]));
  for (const job of jobs) {
    const result = resultsById.get(job.recordId);
    if (!result) recordFailure(writer, job, 'unexpected_response');
    else if (result.error) recordFailure(writer, job, result.error.code);
    else recordSuccess(writer, job, result.row);
  }
  recoverDisplacedRows(writer, response.displacedIds);
}
