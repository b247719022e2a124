import type { Schemas } from '@/api';
import { getAccountState, type RecordWriter } from '@/data/database';
import type { OutboxJob } from '@/domain/records';

import type { AccountContext } from '../context';
import { getErrorCode, reportUnexpectedError } from '../errors';
import { checkSpreadsheet } from '../spreadsheet/link';
import type { Batch } from './batch';
import { uploadJobImages } from './job-images';
import { getPause } from './pause';
import { setRecordStatus } from './record-status';
import { getCurrentJob, recordFailure, recordResponse } from './results';

interface PreparedJob {
  job: OutboxJob;
  mediaKeys: string[] | undefined;
}

/** Stored before the request, because the process can be killed while it is in flight. */
function markJobsSending(writer: RecordWriter, jobs: OutboxJob[]): void {
  for (const job of jobs) {
    if (!getCurrentJob(writer, job)) continue;
    if (job.isNewRow && !job.changesSinceSent) writer.put('jobs', { ...job, changesSinceSent: {} });
    setRecordStatus(writer, job, 'syncing');
  }
}

function markJobsPaused(writer: RecordWriter, jobs: OutboxJob[]): void {
  for (const job of jobs) {
    // A job with one more attempt has failed in this batch, and already has its status.
    const isUnsettled = getCurrentJob(writer, job)?.attempts === job.attempts;
    if (isUnsettled) setRecordStatus(writer, job, 'queued');
  }
}

/** Counts a failed attempt for `jobs`, or rethrows an `error` that pauses the whole outbox. */
async function failJobs(account: AccountContext, jobs: OutboxJob[], error: unknown): Promise<void> {
  if (getPause(error, Date.now())) throw error;
  reportUnexpectedError(account.device, error);
  await account.database.write((writer) => {
    for (const job of jobs) recordFailure(writer, job, getErrorCode(error));
  });
}

/** Uploads images, and leaves out the jobs whose upload failed. */
async function prepareJobs(account: AccountContext, jobs: OutboxJob[]): Promise<PreparedJob[]> {
  const preparedJobs: PreparedJob[] = [];
  for (const job of jobs) {
    try {
      preparedJobs.push({ job, mediaKeys: await uploadJobImages(account, job) });
    } catch (error) {
      await failJobs(account, [job], error);
    }
  }
  return preparedJobs;
}

function requestWrite(
  { api, database }: AccountContext,
  { target, op }: Batch,
  preparedJobs: PreparedJob[],
): Promise<Schemas['WriteResponse']> {
  const { spreadsheet } = getAccountState(database);
  if (!spreadsheet) throw new Error('The outbox ran without a linked spreadsheet');
  const { spreadsheetId } = spreadsheet;
  const records = preparedJobs.map(({ job, mediaKeys }) => ({
    id: job.recordId,
    values: job.changesSinceSent ?? job.payload,
    mediaKeys,
  }));
  switch (op) {
    case 'append':
      return api.appendRows({ spreadsheetId, target, records });
    case 'update':
      return api.updateRows({ spreadsheetId, target, records });
    case 'clear':
      return api.clearRows({ spreadsheetId, target, ids: records.map(({ id }) => id) });
  }
}

/** Follows a spreadsheet that the account changed on another phone. */
async function requestWriteToLinkedSpreadsheet(
  account: AccountContext,
  batch: Batch,
  preparedJobs: PreparedJob[],
): Promise<Schemas['WriteResponse']> {
  try {
    return await requestWrite(account, batch, preparedJobs);
  } catch (error) {
    if (getErrorCode(error) !== 'spreadsheet_changed') throw error;
    await checkSpreadsheet(account);
    return requestWrite(account, batch, preparedJobs);
  }
}

async function writeRows(
  account: AccountContext,
  batch: Batch,
  preparedJobs: PreparedJob[],
): Promise<void> {
  const jobs = preparedJobs.map(({ job }) => job);
  try {
    const response = await requestWriteToLinkedSpreadsheet(account, batch, preparedJobs);
    await account.database.write((writer) => recordResponse(writer, jobs, response));
  } catch (error) {
    const code = getErrorCode(error);
    if (jobs.length > 1 && (code === 'invalid_request' || code === 'body_too_large')) {
      // The refusal does not name its record, so halving the batch isolates it.
      const middleIndex = Math.ceil(jobs.length / 2);
      await writeRows(account, batch, preparedJobs.slice(0, middleIndex));
      await writeRows(account, batch, preparedJobs.slice(middleIndex));
    } else {
      await failJobs(account, jobs, error);
    }
  }
}

/** Settles every job of `batch`, or rejects with an error that pauses the outbox. */
export async function sendBatch(account: AccountContext, batch: Batch): Promise<void> {
  await account.database.write((writer) => markJobsSending(writer, batch.jobs));
  try {
    const preparedJobs = await prepareJobs(account, batch.jobs);
    if (preparedJobs.length > 0) await writeRows(account, batch, preparedJobs);
  } catch (error) {
    await account.database.write((writer) => markJobsPaused(writer, batch.jobs));
    throw error;
  }
}
