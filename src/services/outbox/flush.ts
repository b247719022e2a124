import { outboxPaused, outboxResumed } from '@/data/sync-slice';

import type { AccountContext } from '../context';
import { getErrorCode, reportUnexpectedError } from '../errors';
import { selectNextBatch } from './batch';
import { createPause, getBlockedMs, getPause } from './pause';
import { sendBatch } from './send-batch';

/** Runs `work` while no flush is sending, and keeps flushes waiting until it ends. */
export function holdOutbox<Result>(
  account: AccountContext,
  work: () => Promise<Result>,
): Promise<Result> {
  return account.getMutex('outbox').runExclusive(work);
}

function canSend({ store, signal }: AccountContext): boolean {
  return !signal.aborted && getBlockedMs(store.getState(), Date.now()) === 0;
}

/** Resolves with false if no job is due. */
async function sendNextBatch(account: AccountContext): Promise<boolean> {
  const batch = selectNextBatch(account.database.list('jobs'), Date.now());
  if (batch) await sendBatch(account, batch);
  return batch !== null;
}

/** Resolves with false if no image waits for deletion, or if the server refuses it for now. */
async function deleteNextMedia({ api, database }: AccountContext): Promise<boolean> {
  const deletion = database.getCollection('mediaDeletions').first();
  if (!deletion) return false;
  try {
    await api.deleteMedia(deletion.id);
  } catch (error) {
    if (getPause(error, Date.now())) throw error;
    if (getErrorCode(error) !== 'media_not_found') return false;
  }
  await database.write((writer) => writer.remove('mediaDeletions', deletion.id));
  return true;
}

/** Sends everything that is due. Never rejects; the outcome is in the store. */
export function flushOutbox(account: AccountContext): Promise<void> {
  return holdOutbox(account, async () => {
    try {
      while (canSend(account)) {
        const hasSent = (await sendNextBatch(account)) || (await deleteNextMedia(account));
        account.store.dispatch(outboxResumed(['unreachable', 'quota', 'storageFull']));
        if (!hasSent) break;
      }
    } catch (error) {
      if (account.signal.aborted) return;
      reportUnexpectedError(account.device, error);
      // An unexpected error pauses too; otherwise the scheduler would repeat it without delay.
      const now = Date.now();
      account.store.dispatch(outboxPaused(getPause(error, now) ?? createPause('unreachable', now)));
    }
  });
}
