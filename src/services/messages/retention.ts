import {
  getSyncSettings,
  updateSyncSettings,
  type RecordReader,
  type RecordWriter,
} from '@/data/database';
import type { MessageLog } from '@/domain/records';

/** Each pass reads this far back again: Android can hold a message out of the inbox for hours. */
export const OVERLAP_MS = 24 * 60 * 60_000;

/** A synced message stays on the phone only while a pass can read it again, to deduplicate it. */
export function isExpired(reader: RecordReader, { status, receivedAt }: MessageLog): boolean {
  return status === 'synced' && receivedAt < getSyncSettings(reader).lastSmsTimestamp - OVERLAP_MS;
}

export function removeExpiredMessage(writer: RecordWriter, { id, receivedAt }: MessageLog): void {
  writer.remove('messages', id);
  if (receivedAt > getSyncSettings(writer).lastExpiredSmsTimestamp) {
    updateSyncSettings(writer, { lastExpiredSmsTimestamp: receivedAt });
  }
}

export function removeExpiredMessages(writer: RecordWriter): void {
  for (const message of writer.list('messages')) {
    if (isExpired(writer, message)) removeExpiredMessage(writer, message);
  }
}
