import type { ApiError } from '@/api';
import { getAccountState, updateAccountState, type RecordWriter } from '@/data/database';
import { loadRecords } from '@/data/record-storage';
import { recordsChanged } from '@/data/records-reducer';
import { signedIn, signedOut, type SignOutReason } from '@/data/session-slice';
import { outboxPaused } from '@/data/sync-slice';
import type { UserProfile } from '@/domain/records';

import { recoverCaptures } from '../captures';
import { createAccountContext, type AccountContext, type AppContext } from '../context';
import { runUnattended } from '../errors';
import { skipUnreadMessages } from '../messages';
import { getPause } from '../outbox/pause';
import { eraseAccount, eraseAccountIfDeleted } from './erase-account';

/** Stops the account's work and empties the store. Its stored records stay. */
export async function closeAccount(
  account: AccountContext,
  reason: SignOutReason | null,
): Promise<void> {
  account.close();
  account.store.dispatch(signedOut(reason));
  await account.database.waitForWrites();
}

/** Reacts to failures that concern the whole account, whichever call met them. */
function handleApiError(app: AppContext, account: AccountContext, error: ApiError): void {
  if (error.code === 'account_deleted') {
    // The phone that asked for the deletion stays until the server confirms that it has finished.
    if (getAccountState(account.database).pendingDeletion) return;
    void runUnattended(app.device, eraseAccount(app, account));
    return;
  }
  if (error.code === 'unauthenticated') {
    void runUnattended(app.device, eraseAccountIfDeleted(app, account.accountId));
  }
  const pause = getPause(error, Date.now());
  if (pause?.reason === 'signInExpired') app.store.dispatch(outboxPaused(pause));
}

/** Unreadable records stay in storage, so the user is told only when there are more than before. */
function recordUnreadableCount(writer: RecordWriter, unreadableRecordCount: number): void {
  const previousCount = getAccountState(writer).unreadableRecordCount;
  if (unreadableRecordCount > previousCount) {
    // The next read of the spreadsheet restores those that had been synced.
    updateAccountState(writer, { hasUnreadableRecordNotice: true, lastRefreshAt: null });
  }
  if (unreadableRecordCount !== previousCount)
    updateAccountState(writer, { unreadableRecordCount });
}

/** Loads the account's records into the store. The caller holds `sessionMutex`. */
export async function openAccount(
  app: AppContext,
  profile: UserProfile,
  token: string,
  { wasSignedOut } = { wasSignedOut: false },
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
  const recovery = account.database.write((writer) => {
    recoverCaptures(writer);
    recordUnreadableCount(writer, unreadableCount);
  });
  await runUnattended(app.device, recovery);
  // Before any pass starts: nobody agreed to upload what arrived while the account was signed out.
  if (wasSignedOut) await runUnattended(app.device, skipUnreadMessages(account));
  app.account = account;
  app.store.dispatch(signedIn(profile));
  return account;
}
