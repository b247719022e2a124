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

/** One call at a time, so a slow check cannot undo a link that the user made meanwhile. */
function requestSpreadsheet(
  account: AccountContext,
  request: () => Promise<Schemas['SpreadsheetInfo']>,
): Promise<void> {
  return account
    .getMutex('spreadsheet')
    .runExclusive(async () => storeSpreadsheet(account, await request()));
}

export function createSpreadsheet(account: AccountContext): Promise<void> {
  const { timeZone } = account.device.getLocale();
  return requestSpreadsheet(account, () => account.api.createSpreadsheet(timeZone));
}

/** `link` is a spreadsheet's id or any form of its URL. */
export function linkSpreadsheet(account: AccountContext, link: string): Promise<void> {
  return requestSpreadsheet(account, () => account.api.checkSpreadsheet(link));
}

/** Confirms access to the account's spreadsheet, which another phone may have changed. */
export function checkSpreadsheet(account: AccountContext): Promise<void> {
  return requestSpreadsheet(account, async () => {
    try {
      return await account.api.checkSpreadsheet();
    } catch (error) {
      const pause = getPause(error, Date.now());
      if (pause?.reason === 'accessLost' && getAccountState(account.database).spreadsheet) {
        account.store.dispatch(outboxPaused(pause));
      }
      throw error;
    }
  });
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
