import type { ApiError } from '@/api';
import { getAccountState } from '@/data/database';
import { eraseRecords, loadRecords } from '@/data/record-storage';
import { recordsChanged } from '@/data/records-reducer';
import { signedIn, signedOut, type SignOutReason } from '@/data/session-slice';
import { removeSession } from '@/data/session-storage';
import { outboxPaused } from '@/data/sync-slice';
import type { UserProfile } from '@/domain/records';

import { recoverCaptures } from '../captures';
import { createAccountContext, type AccountContext, type AppContext } from '../context';
import { runUnattended } from '../errors';
import { eraseImageFiles } from '../images';
import { getPause } from '../outbox/pause';

/** Stops the account's work and empties the store. Its stored records stay. */
export async function closeAccount(
  account: AccountContext,
  reason: SignOutReason | null,
): Promise<void> {
  account.close();
  account.store.dispatch(signedOut(reason));
  await account.database.waitForWrites();
}

/** The session goes last, so an interrupted erasure meets `account_deleted` again and resumes. */
export function eraseAccount(app: AppContext, account: AccountContext): Promise<void> {
  return app.sessionMutex.runExclusive(async () => {
    if (account.signal.aborted) return;
    account.close();
    await account.database.waitForWrites();
    try {
      await eraseImageFiles(account);
      await eraseRecords(app.device.storage, account.accountId);
      await removeSession(app.device);
    } finally {
      app.store.dispatch(signedOut('accountDeleted'));
    }
  });
}

/** Reacts to failures that concern the whole account, whichever call met them. */
function handleApiError(app: AppContext, account: AccountContext, error: ApiError): void {
  if (error.code === 'account_deleted') {
    // The phone that asked for the deletion stays until the server confirms that it has finished.
    if (getAccountState(account.database).pendingDeletion) return;
    void runUnattended(app.device, eraseAccount(app, account));
    return;
  }
  const pause = getPause(error, Date.now());
  if (pause?.reason === 'signInExpired') app.store.dispatch(outboxPaused(pause));
}

/** Loads the account's records into the store. The caller holds `sessionMutex`. */
export async function openAccount(
  app: AppContext,
  profile: UserProfile,
  token: string,
): Promise<AccountContext> {
  const { changes, unreadableCount } = await loadRecords(app.device.storage, profile.id);
  if (unreadableCount > 0) {
    app.device.reportError(new Error(`${unreadableCount} stored records failed validation`));
  }
  const account: AccountContext = createAccountContext(app, profile.id, {
    token,
    onError: (error) => handleApiError(app, account, error),
  });
  app.store.dispatch(recordsChanged(changes));
  await runUnattended(app.device, account.database.write(recoverCaptures));
  app.account = account;
  app.store.dispatch(signedIn(profile));
  return account;
}
