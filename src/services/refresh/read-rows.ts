import type { Schemas, SheetRow } from '@/api';
import type { SheetTarget } from '@/domain/records';

import type { AccountContext } from '../context';

export interface TabContent<Target extends SheetTarget> {
  records: SheetRow<Target>[];
  unreadableRows: number[];
  /** The ids in `unreadableRows`: their rows exist, although they are not in `records`. */
  unreadableIds: string[];
  /** The rows, readable or not, that lost cells with a deleted column. */
  incompleteRows: Schemas['IncompleteRow'][];
}

export async function readAllRows<Target extends SheetTarget>(
  account: AccountContext,
  target: Target,
): Promise<TabContent<Target>> {
  const content: TabContent<Target> = {
    records: [],
    unreadableRows: [],
    unreadableIds: [],
    incompleteRows: [],
  };
  let cursor: string | null = null;
  do {
    const page = await account.api.readRows(target, cursor);
    content.records.push(...page.records);
    content.unreadableRows.push(...page.unreadableRows);
    content.unreadableIds.push(...page.unreadableIds);
    content.incompleteRows.push(...page.incompleteRows);
    cursor = page.nextCursor as string | null;
  } while (cursor !== null);
  return content;
}
