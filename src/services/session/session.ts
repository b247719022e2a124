import { endSession } from '@/api';
import { updateAccountState } from '@/data/database';
import { sessionLoadFailed, signedOut } from '@/data/session-slice';
import { readSession, removeSession, storeToken } from '@/data/session-storage';

import { purgeDeletedCaptures } from '../captures';
import { getOpenAccount, type AccountContext, type AppContext } from '../context';
import { runUnattended } from '../errors';
import { syncMessages } from '../messages';
import { closeAccount, openAccount } from './open-account';

const RENEWAL_INTERVAL_MS = 24 * 60 * 60_000;

/** Opens the stored session, unless that has already happened. */
export function loadSession(app: AppContext): Promise<void> {
  return app.sessionMutex.runExclusive(async () => {
    const { status } = app.store.getState().session;
    if (status === 'signedIn' || status === 'signedOut') return;
    try {
      const session = await readSession(app.device);
      if (session) await openAccount(app, session.profile, session.token);
      else app.store.dispatch(signedOut(null));
    } catch (error) {
      app.device.reportError(error);
      app.store.dispatch(sessionLoadFailed());
    }
  });
}

/** Replaces a token that is more than a day old, so a session in use does not expire. */
export async function renewSession(app: AppContext, account: AccountContext): Promise<void> {
  const session = await readSession(app.device);
  if (!session || Math.abs(Date.now() - session.issuedAt) < RENEWAL_INTERVAL_MS) return;
  const { token } = await account.api.renewSession();
  await app.sessionMutex.runExclusive(async () => {
    if (account.signal.aborted) return;
    await storeToken(app.device, account.accountId, token);
    account.api.setToken(token);
  });
}

/** Ends this phone's session, also offline. Unsent records stay until the account returns. */
export function signOut(app: AppContext): Promise<void> {
  return app.sessionMutex.runExclusive(async () => {
    const account = getOpenAccount(app);
    if (!account) return;
    // Their undo timers end with the account.
    await runUnattended(app.device, purgeDeletedCaptures(account, Infinity));
    // The next sign-in skips whatever is unread.
    await runUnattended(app.device, syncMessages(account, { isBackground: false }));
    await removeSession(app.device);
    void runUnattended(app.device, endSession(app.http, account.api.getToken()));
    await closeAccount(account, 'requested');
  });
}

export function completeSetup(account: AccountContext): Promise<void> {
  return account.database.write((writer) => updateAccountState(writer, { isSetupComplete: true }));
}

export function dismissUnreadableRecordNotice(account: AccountContext): Promise<void> {
  return account.database.write((writer) =>
    updateAccountState(writer, { hasUnreadableRecordNotice: false }),
  );
}
