import type { AccountContext } from '../context';
import { flushOutbox, skipBackoff, skipPause } from '../outbox';
import { checkSpreadsheet } from '../spreadsheet';
import { refreshFromSpreadsheet } from './refresh';

/** Pull to refresh: sends what waits, then reads the spreadsheet back. */
export async function syncNow(account: AccountContext): Promise<void> {
  await checkSpreadsheet(account);
  skipPause(account);
  await skipBackoff(account);
  await flushOutbox(account);
  await refreshFromSpreadsheet(account);
}
