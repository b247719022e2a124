import { uniqBy } from 'es-toolkit';

import { getSyncSettings, updateSyncSettings, type RecordWriter } from '@/data/database';
import type { MessageLog } from '@/domain/records';

import { applyMessages } from '../account-book';
import type { AccountContext } from '../context';
import { enqueueAppend } from '../outbox/enqueue';

type MessageContent = Pick<MessageLog, 'sender' | 'body' | 'receivedAt'>;

/** `message.body` must be masked: a hash of the original would give a six-digit code away. */
export async function identifyMessage<Message extends MessageContent>(
  { device }: AccountContext,
  message: Message,
): Promise<Message & { id: string }> {
  const content = JSON.stringify([message.sender, message.receivedAt, message.body]);
  return { ...message, id: await device.crypto.hashText(content, 'hex') };
}

/** Stores and queues the `messages` that are not stored yet, and returns those. */
export function queueMessages<Message extends MessageContent & { id: string }>(
  writer: RecordWriter,
  messages: Message[],
  region: string | null,
): Message[] {
  const newMessages = uniqBy(messages, ({ id }) => id).filter(
    ({ id }) => !writer.get('messages', id),
  );
  const logs = newMessages.map(({ id, sender, body, receivedAt }): MessageLog => ({
    id,
    sender,
    body,
    receivedAt,
    status: 'queued',
  }));
  for (const log of logs) {
    writer.put('messages', log);
    enqueueAppend(writer, 'Messages', log.id, {
      sender: log.sender,
      receivedAt: new Date(log.receivedAt).toISOString(),
      body: log.body,
    });
  }
  applyMessages(writer, logs, region);
  return newMessages;
}

export function addToQueuedCount(writer: RecordWriter, messageCount: number): void {
  if (messageCount === 0) return;
  updateSyncSettings(writer, {
    smsQueuedCount: getSyncSettings(writer).smsQueuedCount + messageCount,
  });
}
