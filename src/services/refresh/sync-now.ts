import { outboxResumed } from '@/data/sync-slice';

import type { AccountContext } from '../context';
import { flushOutbox, skipBackoff } from '../outbox';
import { checkSpreadsheet } from '../spreadsheet';
import { refreshFromSpreadsheet } from './refresh';

/** Pull to refresh: sends what waits, then reads the spreadsheet back. */
export async function syncNow(account: AccountContext): Promise<void> {
  await checkSpreadsheet(account);
  account.store.dispatch(outboxResumed(['unreachable', 'storageFull']));
  await skipBackoff(account);
  await flushOutbox(account);
  await refreshFromSpreadsheet(account);
}
