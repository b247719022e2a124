import { maskSensitiveText } from '@/domain/bank-alerts';
import type { MessageLog } from '@/domain/records';

import type { AccountContext } from '../context';
import { addToQueuedCount, identifyMessage, queueMessages } from './queue-messages';

/** Logs a message that the user pasted, whether or not message sync is on, and returns its id. */
export async function logPastedMessage(
  account: AccountContext,
  { sender, body, receivedAt }: Pick<MessageLog, 'sender' | 'body' | 'receivedAt'>,
): Promise<string> {
  const { region } = account.device.getLocale();
  const message = await identifyMessage(account, {
    sender,
    body: maskSensitiveText(body),
    receivedAt,
  });
  await account.database.write((writer) =>
    addToQueuedCount(writer, queueMessages(writer, [message], region).length),
  );
  return message.id;
}
