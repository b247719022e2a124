import { getAccountState, updateAccountState } from '@/data/database';
import { refreshingChanged } from '@/data/sync-slice';
import type { SheetTarget } from '@/domain/records';

import { applySheetRecords } from '../account-book';
import type { AccountContext } from '../context';
import { holdOutbox } from '../outbox';
import { mergeCaptureRows } from './merge-captures';
import { enqueueMissingCells, fillMissingCells } from './missing-cells';
import { readAllRows } from './read-rows';

const REFRESH_INTERVAL_MS = 15 * 60_000;

function labelRows(target: SheetTarget, rows: number[]): { target: SheetTarget; row: number }[] {
  return rows.map((row) => ({ target, row }));
}

async function readAndMerge(account: AccountContext): Promise<void> {
  const { spreadsheet } = getAccountState(account.database);
  const [receipts, cards, transactions] = await Promise.all([
    readAllRows(account, 'Receipts'),
    readAllRows(account, 'BusinessCards'),
    readAllRows(account, 'Transactions'),
  ]);

  await account.database.write((writer) => {
    // The user linked another spreadsheet during the read.
    if (getAccountState(writer).spreadsheet?.spreadsheetId !== spreadsheet?.spreadsheetId) return;
    mergeCaptureRows(writer, 'card', fillMissingCells(writer, 'BusinessCards', cards));
    const filledReceipts = fillMissingCells(writer, 'Receipts', receipts);
    const changedReceipts = mergeCaptureRows(writer, 'receipt', filledReceipts);
    applySheetRecords(writer, {
      transactionRows: fillMissingCells(writer, 'Transactions', transactions).records,
      receipts: changedReceipts.filter((capture) => capture.kind === 'receipt'),
    });
    enqueueMissingCells(writer, 'Receipts', receipts);
    enqueueMissingCells(writer, 'BusinessCards', cards);
    enqueueMissingCells(writer, 'Transactions', transactions);
    updateAccountState(writer, {
      lastRefreshAt: Date.now(),
      unreadableRows: [
        ...labelRows('Receipts', receipts.unreadableRows),
        ...labelRows('BusinessCards', cards.unreadableRows),
        ...labelRows('Transactions', transactions.unreadableRows),
      ],
    });
  });
}

/**
 * Reads receipts, cards and transactions back from the spreadsheet. The outbox is held meanwhile:
 * a write that finished during the read would otherwise be undone by the older values.
 */
export function refreshFromSpreadsheet(account: AccountContext): Promise<void> {
  return holdOutbox(account, async () => {
    account.store.dispatch(refreshingChanged(true));
    try {
      await readAndMerge(account);
    } finally {
      account.store.dispatch(refreshingChanged(false));
    }
  });
}

/** Refreshes if the last read is older than 15 minutes or was of another spreadsheet. */
export function refreshIfDue(account: AccountContext): Promise<void> {
  return account.getMutex('refresh').runExclusive(async () => {
    const { lastRefreshAt } = getAccountState(account.database);
    if (lastRefreshAt === null || Math.abs(Date.now() - lastRefreshAt) >= REFRESH_INTERVAL_MS) {
      await refreshFromSpreadsheet(account);
    }
  });
}
