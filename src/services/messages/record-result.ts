import type { RecordWriter } from '@/data/database';
import type { MessageLog } from '@/domain/records';

import { isExpired } from './retention';

export function recordMessageResult(
  writer: RecordWriter,
  messageId: string,
  status: MessageLog['status'],
): void {
  const storedMessage = writer.get('messages', messageId);
  if (!storedMessage) return;
  const message = { ...storedMessage, status };
  if (isExpired(writer, message)) writer.remove('messages', messageId);
  else writer.put('messages', message);
}
