import { getAccountStatus } from '@/api';
import { eraseRecords, listStoredAccountIds } from '@/data/record-storage';
import { signedOut } from '@/data/session-slice';
import { removeSession } from '@/data/session-storage';
import type { Device } from '@/device/device';

import { getOpenAccount, type AccountContext, type AppContext } from '../context';
import { eraseImageFiles } from '../images';

/** The records go last, because they are how an interrupted erasure is found again. */
async function eraseStoredData(device: Device, accountId: string): Promise<void> {
  await eraseImageFiles(device, accountId);
  await eraseRecords(device.storage, accountId);
}

/** The session goes last, so an interrupted erasure meets `account_deleted` again and resumes. */
export function eraseAccount(app: AppContext, account: AccountContext): Promise<void> {
  return app.sessionMutex.runExclusive(async () => {
    if (account.signal.aborted) return;
    account.close();
    await account.database.waitForWrites();
    try {
      await eraseStoredData(app.device, account.accountId);
      await removeSession(app.device);
    } finally {
      app.store.dispatch(signedOut('accountDeleted'));
    }
  });
}

/** For an account without a working session, to which the server cannot answer `account_deleted`. */
export async function eraseAccountIfDeleted(app: AppContext, accountId: string): Promise<void> {
  const { isDeleted } = await getAccountStatus(app.http, accountId);
  if (!isDeleted) return;
  const account = getOpenAccount(app);
  if (account?.accountId === accountId) await eraseAccount(app, account);
  else await eraseStoredData(app.device, accountId);
}

/** Erases what the phone keeps for signed-out accounts that have since been deleted elsewhere. */
export async function eraseDeletedAccounts(app: AppContext): Promise<void> {
  for (const accountId of await listStoredAccountIds(app.device.storage)) {
    if (accountId !== getOpenAccount(app)?.accountId) await eraseAccountIfDeleted(app, accountId);
  }
}
