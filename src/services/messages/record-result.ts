import type { RecordWriter } from '@/data/database';
import type { MessageLog } from '@/domain/records';

import { isExpired, removeExpiredMessage } from './retention';

export function recordMessageResult(
  writer: RecordWriter,
  messageId: string,
  status: MessageLog['status'],
): void {
  const storedMessage = writer.get('messages', messageId);
  if (!storedMessage) return;
  const message = { ...storedMessage, status };
  if (isExpired(writer, message)) removeExpiredMessage(writer, message);
  else writer.put('messages', message);
}
