import type { RecordWriter } from '@/data/database';
import type { Capture } from '@/domain/records';

import { removeReceipt } from '../account-book';
import type { AccountContext } from '../context';
import { runUnattended } from '../errors';
import { removeImageFiles } from '../images';
import { enqueueClear, enqueueMediaDeletions } from '../outbox/enqueue';
import { getCaptureTarget } from './capture-row';

export const UNDO_WINDOW_MS = 6000;

function setDeleteAt(
  account: AccountContext,
  captureId: string,
  deleteAt: number | null,
): Promise<void> {
  return account.database.write((writer) => {
    const capture = writer.get('captures', captureId);
    if (capture) writer.put('captures', { ...capture, deleteAt });
  });
}

/** Hides the capture now; its record, images and row go after `UNDO_WINDOW_MS`. */
export async function deleteCapture(account: AccountContext, captureId: string): Promise<void> {
  const deleteAt = Date.now() + UNDO_WINDOW_MS;
  await setDeleteAt(account, captureId, deleteAt);
  const timer = setTimeout(
    () => runUnattended(account.device, purgeDeletedCaptures(account, deleteAt)),
    UNDO_WINDOW_MS,
  );
  account.signal.addEventListener('abort', () => clearTimeout(timer));
}

export function undoCaptureDeletion(account: AccountContext, captureId: string): Promise<void> {
  return setDeleteAt(account, captureId, null);
}

function purgeCapture(writer: RecordWriter, capture: Capture): void {
  enqueueClear(writer, getCaptureTarget(capture), capture.id);
  enqueueMediaDeletions(writer, capture.images);
  if (capture.kind === 'receipt') removeReceipt(writer, capture.id);
  writer.remove('captures', capture.id);
}

/** Completes the deletions whose undo window ends at or before `time`. */
export async function purgeDeletedCaptures(account: AccountContext, time: number): Promise<void> {
  const images = await account.database.write((writer) => {
    const captures = writer
      .list('captures')
      .filter(({ deleteAt }) => deleteAt !== null && deleteAt <= time);
    for (const capture of captures) purgeCapture(writer, capture);
    return captures.flatMap((capture) => capture.images);
  });
  await removeImageFiles(account, images);
}
