import { isEqual } from 'es-toolkit';

import type { RecordWriter } from '@/data/database';
import {
  getJobId,
  type Bookkeeping,
  type Capture,
  type CaptureContent,
  type CaptureImage,
} from '@/domain/records';

import { applyReceipt, enqueueTransaction } from '../account-book';
import type { AccountContext } from '../context';
import { restartJob } from '../outbox/retry';
import { getCaptureTarget, queueCapture, queueCaptureEdit, queueNewCapture } from './capture-row';

type CaptureInput = CaptureContent & {
  id: string;
  /** Ignored for an edit: a saved capture keeps its images. */
  images: CaptureImage[];
  bookkeeping?: Bookkeeping;
};

function addCapture(writer: RecordWriter, input: CaptureInput, now: string): Capture {
  const { bookkeeping: _bookkeeping, ...content } = input;
  const capture: Capture = {
    ...content,
    status: 'queued',
    error: null,
    sheetRow: null,
    isRowMissing: false,
    deleteAt: null,
    createdAt: now,
    updatedAt: now,
  };
  queueNewCapture(writer, capture);
  return capture;
}

function editCapture(
  writer: RecordWriter,
  previous: Capture,
  input: CaptureInput,
  now: string,
): Capture {
  if (isEqual(previous.data, input.data)) return previous;
  const capture = { ...previous, data: input.data, updatedAt: now } as Capture;
  queueCaptureEdit(writer, capture, previous);
  return capture;
}

/** Saves a draft or an edit together with its row's job. Rejects if the phone cannot store it. */
export function saveCapture(account: AccountContext, input: CaptureInput): Promise<void> {
  return account.database.write((writer) => {
    const now = new Date().toISOString();
    const previous = writer.get('captures', input.id);
    const capture = previous
      ? editCapture(writer, previous, input, now)
      : addCapture(writer, input, now);
    if (writer.get('drafts', input.id)) writer.remove('drafts', input.id);
    if (capture.kind === 'receipt') applyReceipt(writer, capture, input.bookkeeping);
  });
}

/** Sends a failed capture again, or adds its row again if the spreadsheet lost it. */
export function retryCapture(account: AccountContext, captureId: string): Promise<void> {
  return account.database.write((writer) => {
    const capture = writer.get('captures', captureId);
    if (!capture) return;
    const job = writer.get('jobs', getJobId(getCaptureTarget(capture), captureId));
    if (job && !capture.isRowMissing) restartJob(writer, job);
    else queueCapture(writer, capture);
    // A change of spreadsheet and a deletion on another phone both take the transaction's row too.
    if (capture.isRowMissing && capture.kind === 'receipt') enqueueTransaction(writer, captureId);
  });
}

/**
 * Repairs what a killed process leaves behind: a capture that was being sent, or one whose job was
 * not stored (iOS does not store several keys atomically).
 */
export function recoverCaptures(writer: RecordWriter): void {
  for (const capture of writer.list('captures')) {
    if (capture.status === 'synced') continue;
    const hasJob = writer.get('jobs', getJobId(getCaptureTarget(capture), capture.id));
    if (!hasJob) queueCapture(writer, capture);
    else if (capture.status === 'syncing') writer.put('captures', { ...capture, status: 'queued' });
  }
}
