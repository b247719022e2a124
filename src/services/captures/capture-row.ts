import type { RowValues } from '@/api';
import type { RecordWriter } from '@/data/database';
import type { Capture } from '@/domain/records';

import { enqueueAppend, enqueueNewRow, enqueueUpdate } from '../outbox/enqueue';

export type CaptureTarget = 'Receipts' | 'BusinessCards';

export function getCaptureTarget({ kind }: Pick<Capture, 'kind'>): CaptureTarget {
  return kind === 'receipt' ? 'Receipts' : 'BusinessCards';
}

export function getRowValues(capture: Capture): RowValues[CaptureTarget] {
  return { ...capture.data, savedAt: capture.createdAt };
}

/** Stores a `capture` that was just saved, with the job that adds its row. */
export function queueNewCapture(writer: RecordWriter, capture: Capture): void {
  writer.put('captures', capture);
  enqueueNewRow(writer, getCaptureTarget(capture), capture.id, getRowValues(capture));
}

/** Stores `capture` as queued, with a job that writes its whole row. */
export function queueCapture(writer: RecordWriter, capture: Capture): void {
  writer.put('captures', { ...capture, status: 'queued', error: null, isRowMissing: false });
  enqueueAppend(writer, getCaptureTarget(capture), capture.id, getRowValues(capture));
}

/** Stores `capture` as queued, with a job that writes what differs from `previous`. */
export function queueCaptureEdit(writer: RecordWriter, capture: Capture, previous: Capture): void {
  const target = getCaptureTarget(capture);
  writer.put('captures', { ...capture, status: 'queued', error: null });
  enqueueUpdate(writer, target, capture.id, getRowValues(capture), getRowValues(previous));
}
