import * as v from 'valibot';

import { SHEET_TARGETS } from './outbox-job';

export const userProfileSchema = v.object({
  id: v.string(),
  email: v.string(),
  spreadsheetId: v.nullable(v.string()),
  createdAt: v.string(),
});

const linkedSpreadsheetSchema = v.object({
  spreadsheetId: v.string(),
  title: v.string(),
  url: v.string(),
  tabs: v.array(v.object({ target: v.picklist(SHEET_TARGETS), sheetId: v.number() })),
});

/** What this phone knows about the account, apart from its records. */
export const accountStateSchema = v.object({
  id: v.literal('accountState'),
  spreadsheet: v.nullable(linkedSpreadsheetSchema),
  /** The user has passed the Permissions step on this phone. */
  isSetupComplete: v.boolean(),
  /** Tabs that lost rows which this phone can write again, until the user accepts or declines. */
  refillTargets: v.array(v.picklist(SHEET_TARGETS)),
  /** Rows that a write overwrote while the user was sorting, and that this phone does not hold. */
  displacedRowCount: v.number(),
  /** Rows that the last read of the spreadsheet could not understand. */
  unreadableRows: v.array(v.object({ target: v.picklist(SHEET_TARGETS), row: v.number() })),
  /** Records in the phone's storage that failed validation when the account was last opened. */
  unreadableRecordCount: v.number(),
  /** Set when that count grows, until the user dismisses the notice. */
  hasUnreadableRecordNotice: v.boolean(),
  /** Epoch milliseconds of the last complete read of the spreadsheet. */
  lastRefreshAt: v.nullable(v.number()),
  /** Set from the user's confirmation of "Delete all my data" until the server has finished. */
  pendingDeletion: v.nullable(v.object({ clearRows: v.boolean() })),
});

export type UserProfile = v.InferOutput<typeof userProfileSchema>;
export type LinkedSpreadsheet = v.InferOutput<typeof linkedSpreadsheetSchema>;
export type AccountState = v.InferOutput<typeof accountStateSchema>;

export const DEFAULT_ACCOUNT_STATE: AccountState = {
  id: 'accountState',
  spreadsheet: null,
  isSetupComplete: false,
  refillTargets: [],
  displacedRowCount: 0,
  unreadableRows: [],
  unreadableRecordCount: 0,
  hasUnreadableRecordNotice: false,
  lastRefreshAt: null,
  pendingDeletion: null,
};
