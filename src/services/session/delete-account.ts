import { delay } from 'es-toolkit';

import { getAccountState, updateAccountState } from '@/data/database';
import { outboxPaused, outboxResumed } from '@/data/sync-slice';

import { getOpenAccount, type AccountContext, type AppContext } from '../context';
import { runUnattended } from '../errors';
import { holdOutbox } from '../outbox';
import { getPause } from '../outbox/pause';
import { eraseAccount } from './erase-account';

const POLL_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 5000;

/** Resolves with the milliseconds to wait before asking again, or null once the server is done. */
async function requestDeletion(
  account: AccountContext,
  clearRows: boolean,
): Promise<number | null> {
  try {
    const { status } = await account.api.deleteAccount(clearRows);
    account.store.dispatch(outboxResumed(['unreachable', 'quota']));
    return status === 'deleted' ? null : POLL_INTERVAL_MS;
  } catch (error) {
    // The pause tells the progress screen what the deletion is waiting for.
    const pause = getPause(error, Date.now());
    if (pause && !account.signal.aborted) account.store.dispatch(outboxPaused(pause));
    return RETRY_INTERVAL_MS;
  }
}

/** Asks the server once, for a background run, which has no time to wait for the purge. */
export async function pollAccountDeletion(app: AppContext, account: AccountContext): Promise<void> {
  const { pendingDeletion } = getAccountState(account.database);
  if (!pendingDeletion) return;
  const waitMs = await requestDeletion(account, pendingDeletion.clearRows);
  if (waitMs === null) await eraseAccount(app, account);
}

/** Asks the server until it has deleted the account, then erases the phone's copy. */
export async function continueAccountDeletion(
  app: AppContext,
  account: AccountContext,
): Promise<void> {
  const { pendingDeletion } = getAccountState(account.database);
  if (!pendingDeletion) return;
  // Holding the outbox lets a write in flight end first, so the server clears its row too.
  await holdOutbox(account, async () => {
    while (!account.signal.aborted) {
      const waitMs = await requestDeletion(account, pendingDeletion.clearRows);
      if (waitMs === null) await eraseAccount(app, account);
      else await delay(waitMs);
    }
  });
}

/** Resolves once the request is stored. The stage is `deletingAccount` until it has finished. */
export async function deleteAccount(
  app: AppContext,
  pendingDeletion: { clearRows: boolean },
): Promise<void> {
  const account = getOpenAccount(app);
  if (!account) return;
  await account.database.write((writer) => updateAccountState(writer, { pendingDeletion }));
  void runUnattended(app.device, continueAccountDeletion(app, account));
}
