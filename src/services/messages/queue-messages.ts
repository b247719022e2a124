import { uniqBy } from 'es-toolkit';

import { getSyncSettings, updateSyncSettings, type RecordWriter } from '@/data/database';
import type { MaskedMessage } from '@/domain/messages';
import type { MessageLog } from '@/domain/records';

import { applyMessages } from '../account-book';
import type { AccountContext } from '../context';
import { enqueueAppend } from '../outbox/enqueue';

export type IdentifiedMessage = MaskedMessage & { id: string };

/** The id hashes the masked body: a hash of the original would give a six-digit code away. */
export function identifyMessages(
  { device }: AccountContext,
  messages: MaskedMessage[],
): Promise<IdentifiedMessage[]> {
  return Promise.all(
    messages.map(async (message) => {
      const content = JSON.stringify([message.sender, message.receivedAt, message.body]);
      return { ...message, id: await device.crypto.hashText(content, 'hex') };
    }),
  );
}

/** Stores and queues the `messages` that are not stored yet, and returns those. */
export function queueMessages(
  writer: RecordWriter,
  messages: IdentifiedMessage[],
  region: string | null,
): IdentifiedMessage[] {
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
