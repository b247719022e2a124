import type { Schemas } from '@/api';
import { getAccountState, updateAccountState } from '@/data/database';
import { outboxPaused, outboxResumed } from '@/data/sync-slice';
import type { LinkedSpreadsheet, SheetTarget } from '@/domain/records';

import type { AccountContext } from '../context';
import { getPause } from '../outbox/pause';
import { offerRefill } from './refill';

async function storeSpreadsheet(
  { database, store }: AccountContext,
  { recreatedTargets, ...spreadsheet }: Schemas['SpreadsheetInfo'],
): Promise<void> {
  await database.write((writer) => {
    if (getAccountState(writer).spreadsheet?.spreadsheetId === spreadsheet.spreadsheetId) {
      updateAccountState(writer, { spreadsheet });
      offerRefill(writer, recreatedTargets);
    } else {
      const notices = { refillTargets: [], displacedRowCount: 0, unreadableRows: [] };
      updateAccountState(writer, { spreadsheet, lastRefreshAt: null, ...notices });
    }
  });
  store.dispatch(outboxResumed(['accessLost']));
}

export async function createSpreadsheet(account: AccountContext): Promise<void> {
  const { timeZone } = account.device.getLocale();
  await storeSpreadsheet(account, await account.api.createSpreadsheet(timeZone));
}

/** `link` is a spreadsheet's id or any form of its URL. */
export async function linkSpreadsheet(account: AccountContext, link: string): Promise<void> {
  await storeSpreadsheet(account, await account.api.checkSpreadsheet(link));
}

/** Confirms access to the account's spreadsheet, which another phone may have changed. */
export async function checkSpreadsheet(account: AccountContext): Promise<void> {
  try {
    await storeSpreadsheet(account, await account.api.checkSpreadsheet());
  } catch (error) {
    const pause = getPause(error, Date.now());
    const isLinked = getAccountState(account.database).spreadsheet !== null;
    if (isLinked && pause?.reason === 'accessLost') account.store.dispatch(outboxPaused(pause));
    throw error;
  }
}

/** A URL that opens the target's tab, with `row` selected if it is known. */
export function getRowUrl(
  spreadsheet: LinkedSpreadsheet,
  target: SheetTarget,
  row: number | null,
): string {
  const tab = spreadsheet.tabs.find((candidate) => candidate.target === target);
  if (!tab) return spreadsheet.url;
  return `${spreadsheet.url}#gid=${tab.sheetId}${row === null ? '' : `&range=A${row}`}`;
}
