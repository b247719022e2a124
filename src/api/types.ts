import type { SheetTarget } from '@/domain/records';

import type { components } from './schema';

export type Schemas = components['schemas'];

export interface RowPages {
  Receipts: Schemas['ReceiptPage'];
  BusinessCards: Schemas['CardPage'];
  Messages: Schemas['MessagePage'];
  Contacts: Schemas['ContactPage'];
  Transactions: Schemas['TransactionPage'];
}

export type SheetRow<Target extends SheetTarget> = RowPages[Target]['records'][number];
export type RowValues = { [Target in SheetTarget]: SheetRow<Target>['values'] };

/** The body of an append or an update. `enqueueAppend` has checked the values against `RowValues`. */
export interface WriteRowsRequest {
  spreadsheetId: string;
  target: SheetTarget;
  records: { id: string; values: Record<string, unknown>; mediaKeys?: string[] }[];
}
