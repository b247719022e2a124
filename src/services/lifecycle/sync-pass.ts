import { getAccountState } from '@/data/database';

import { purgeDeletedCaptures } from '../captures';
import { syncContacts } from '../contacts';
import type { AccountContext, AppContext } from '../context';
import { resumeDrafts } from '../drafts';
import { runUnattended } from '../errors';
import { syncMessages } from '../messages';
import { flushOutbox } from '../outbox';
import { refreshIfDue } from '../refresh';
import { continueAccountDeletion, pollAccountDeletion, renewSession } from '../session';
import { checkSpreadsheet } from '../spreadsheet';

/** Follows the account's spreadsheet, and reads it back if that is due. */
async function syncSpreadsheet(account: AccountContext): Promise<void> {
  await checkSpreadsheet(account);
  await refreshIfDue(account);
}

/** The work of one app open or reconnect. A step that fails does not stop the others. */
export async function runForegroundPass(app: AppContext, account: AccountContext): Promise<void> {
  if (getAccountState(account.database).pendingDeletion) {
    await continueAccountDeletion(app, account);
    return;
  }
  const steps = [
    renewSession(app, account),
    syncSpreadsheet(account),
    resumeDrafts(account),
    syncMessages(account, { isBackground: false }),
    syncContacts(account),
  ];
  await Promise.all(steps.map((step) => runUnattended(app.device, step)));
}

/** The system allows a background run little time, so what already waits is sent first. */
export async function runBackgroundPass(app: AppContext, account: AccountContext): Promise<void> {
  if (getAccountState(account.database).pendingDeletion) {
    await pollAccountDeletion(app, account);
    return;
  }
  // The undo timer does not run in a suspended or a killed process.
  await runUnattended(app.device, purgeDeletedCaptures(account, Date.now()));
  await runUnattended(app.device, renewSession(app, account));
  await flushOutbox(account);
  await runUnattended(app.device, syncMessages(account, { isBackground: true }));
  await flushOutbox(account);
  await runUnattended(app.device, syncContacts(account));
  await flushOutbox(account);
}
