import { isEqual, pickBy } from 'es-toolkit';

import type { RowValues } from '@/api';
import type { RecordWriter } from '@/data/database';
import { getJobId, type OutboxJob, type SheetTarget } from '@/domain/records';

function takeSequenceNumber(writer: RecordWriter): number {
  const lastValue = (writer.get('sequences', 'jobs')?.lastValue ?? 0) + 1;
  writer.put('sequences', { id: 'jobs', lastValue });
  return lastValue;
}

/** Replaces the record's job, which keeps its position in the queue and gets new attempts. */
function putJob(
  writer: RecordWriter,
  job: Pick<OutboxJob, 'target' | 'recordId' | 'op' | 'payload'>,
): void {
  const id = getJobId(job.target, job.recordId);
  const revision = takeSequenceNumber(writer);
  const sequence = writer.get('jobs', id)?.sequence ?? revision;
  writer.put('jobs', {
    ...job,
    id,
    revision,
    sequence,
    attempts: 0,
    nextAttemptAt: 0,
    error: null,
  });
}

/** Writes the whole row. If the spreadsheet already has the id, that row is overwritten. */
export function enqueueAppend<Target extends SheetTarget>(
  writer: RecordWriter,
  target: Target,
  recordId: string,
  values: RowValues[Target],
): void {
  putJob(writer, { target, recordId, op: 'append', payload: values });
}

/** Writes only the values that changed, so the user's own edits to other columns survive. */
export function enqueueUpdate<Target extends SheetTarget>(
  writer: RecordWriter,
  target: Target,
  recordId: string,
  values: RowValues[Target],
  previousValues: RowValues[Target],
): void {
  const pendingJob = writer.get('jobs', getJobId(target, recordId));
  if (pendingJob && pendingJob.op !== 'update') {
    enqueueAppend(writer, target, recordId, values);
    return;
  }
  const previous: Record<string, unknown> = previousValues;
  const changedValues = pickBy<Record<string, unknown>>(
    values,
    (value, key) => !isEqual(value, previous[key]),
  );
  const payload = { ...pendingJob?.payload, ...changedValues };
  putJob(writer, { target, recordId, op: 'update', payload });
}

/** Also replaces a pending append, because an attempt whose response was lost may have landed. */
export function enqueueClear(writer: RecordWriter, target: SheetTarget, recordId: string): void {
  putJob(writer, { target, recordId, op: 'clear', payload: {} });
}

export function enqueueMediaDeletion(writer: RecordWriter, mediaKey: string): void {
  writer.put('mediaDeletions', { id: mediaKey });
}
