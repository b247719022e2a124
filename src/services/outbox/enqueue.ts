import { isEqual, pickBy } from 'es-toolkit';

import type { RowValues } from '@/api';
import type { RecordWriter } from '@/data/database';
import { getJobId, type CaptureImage, type OutboxJob, type SheetTarget } from '@/domain/records';

function takeSequenceNumber(writer: RecordWriter): number {
  const lastValue = (writer.get('sequences', 'jobs')?.lastValue ?? 0) + 1;
  writer.put('sequences', { id: 'jobs', lastValue });
  return lastValue;
}

type JobContent = Pick<OutboxJob, 'target' | 'recordId' | 'op' | 'payload'> &
  Partial<Pick<OutboxJob, 'isNewRow' | 'changesSinceSent'>>;

/** Replaces the record's job, which keeps its position in the queue and gets new attempts. */
function putJob(writer: RecordWriter, job: JobContent): void {
  const id = getJobId(job.target, job.recordId);
  const revision = takeSequenceNumber(writer);
  const sequence = writer.get('jobs', id)?.sequence ?? revision;
  writer.put('jobs', {
    isNewRow: false,
    changesSinceSent: null,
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

/** An append for a record's first row. Unlike an overwrite, its retry keeps edits in the sheet. */
export function enqueueNewRow<Target extends SheetTarget>(
  writer: RecordWriter,
  target: Target,
  recordId: string,
  values: RowValues[Target],
): void {
  // A pending clear means that an earlier row, with other values, may still exist.
  const isNewRow = !writer.get('jobs', getJobId(target, recordId));
  putJob(writer, { target, recordId, op: 'append', payload: values, isNewRow });
}

/** Writes only the values that changed, so the user's own edits to other columns survive. */
export function enqueueUpdate<Target extends SheetTarget>(
  writer: RecordWriter,
  target: Target,
  recordId: string,
  values: RowValues[Target],
  previousValues: RowValues[Target],
): void {
  const previous: Record<string, unknown> = previousValues;
  const changedValues = pickBy<Record<string, unknown>>(
    values,
    (value, key) => !isEqual(value, previous[key]),
  );
  const pendingJob = writer.get('jobs', getJobId(target, recordId));
  if (!pendingJob || pendingJob.op === 'update') {
    const payload = { ...pendingJob?.payload, ...changedValues };
    putJob(writer, { target, recordId, op: 'update', payload });
  } else {
    const changesSinceSent = pendingJob.changesSinceSent && {
      ...pendingJob.changesSinceSent,
      ...changedValues,
    };
    putJob(writer, { ...pendingJob, op: 'append', payload: values, changesSinceSent });
  }
}

/** Writes `values` into the row of a record that has no pending job, and keeps its other cells. */
export function enqueueCells(
  writer: RecordWriter,
  target: SheetTarget,
  recordId: string,
  values: Record<string, unknown>,
): void {
  putJob(writer, { target, recordId, op: 'update', payload: values });
}

/** Also replaces a pending append, because an attempt whose response was lost may have landed. */
export function enqueueClear(writer: RecordWriter, target: SheetTarget, recordId: string): void {
  putJob(writer, { target, recordId, op: 'clear', payload: {} });
}

export function enqueueMediaDeletion(writer: RecordWriter, mediaKey: string): void {
  writer.put('mediaDeletions', { id: mediaKey });
}

/** Queues the deletion of the server's copy of each of `images` that has one. */
export function enqueueMediaDeletions(writer: RecordWriter, images: CaptureImage[]): void {
  for (const { mediaKey } of images) {
    if (mediaKey !== null) enqueueMediaDeletion(writer, mediaKey);
  }
}
