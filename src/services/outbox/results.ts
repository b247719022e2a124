import type { Schemas } from '@/api';
import { getAccountState, updateAccountState, type RecordWriter } from '@/data/database';
import { getJobId, SHEET_TARGETS, type OutboxJob } from '@/domain/records';

import type { FailureCode } from '../errors';
import { enqueueStoredRecord, offerRefill } from '../spreadsheet/refill';
import { getRequestOp } from './batch';
import { prepareImageReupload } from './job-images';
import { setRecordStatus } from './record-status';
import { countFailedAttempt } from './retry-policy';

/** Undefined once an edit or a deletion has replaced `sentJob`, which is then sent again. */
export function getCurrentJob(writer: RecordWriter, sentJob: OutboxJob): OutboxJob | undefined {
  const job = writer.get('jobs', sentJob.id);
  return job?.revision === sentJob.revision ? job : undefined;
}

export function recordFailure(writer: RecordWriter, sentJob: OutboxJob, error: FailureCode): void {
  const job = getCurrentJob(writer, sentJob);
  if (!job) return;
  if (error === 'row_not_found' && sentJob.changesSinceSent) {
    // The earlier append did not land, so the whole row is sent next.
    writer.put('jobs', { ...job, changesSinceSent: null });
    setRecordStatus(writer, job, 'queued');
    return;
  }
  const failedJob = countFailedAttempt(job, error, Date.now());
  if (error === 'media_not_found') {
    prepareImageReupload(writer, job);
    if (job.attempts === 0) failedJob.nextAttemptAt = 0;
  }
  writer.put('jobs', failedJob);
  setRecordStatus(writer, failedJob, failedJob.nextAttemptAt === null ? 'failed' : 'queued');
}

function recordSuccess(writer: RecordWriter, job: OutboxJob, row: number | null): void {
  if (!getCurrentJob(writer, job)) return;
  writer.remove('jobs', job.id);
  setRecordStatus(writer, job, 'synced', row);
}

/** Queues the damaged rows that this phone holds, and counts the others for a notice. */
function recoverDisplacedRows(
  writer: RecordWriter,
  recordIds: string[],
  sentJobs: OutboxJob[],
): void {
  // Appending these again would repeat the request, and the server would then repeat its report.
  const appendedJobIds = new Set(
    sentJobs.filter((job) => getRequestOp(job) === 'append').map((job) => job.id),
  );
  let lostCount = 0;
  for (const id of recordIds) {
    // The response does not name the tab, and a receipt shares its id with its transaction.
    const outcomes = SHEET_TARGETS.map(
      (target) =>
        appendedJobIds.has(getJobId(target, id)) || enqueueStoredRecord(writer, target, id),
    );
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
  recoverDisplacedRows(writer, response.displacedIds, jobs);
}
