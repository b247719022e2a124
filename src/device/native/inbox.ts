import SmsAndroid from 'react-native-get-sms-android';

import type { Inbox, InboxMessage } from '../device';
import { permissions } from './permissions';

/** A row of `content://sms/inbox`. The library omits null columns. */
interface InboxRow {
  _id: number;
  address?: string;
  body?: string;
  date?: number;
}

interface InboxFilter {
  selection?: string;
  sortOrder: string;
  maxCount: number;
}

async function queryInbox(filter: InboxFilter): Promise<InboxMessage[]> {
  const status = await permissions.getStatus('sms');
  if (status !== 'granted') throw new Error(`The sms permission is ${status}.`);

  const json = await new Promise<string>((resolve, reject) => {
    SmsAndroid.list(
      JSON.stringify({ box: 'inbox', ...filter }),
      (message) => reject(new Error(message)),
      (_count, rows) => resolve(rows),
    );
  });
  // The library puts null in place of a row that it cannot read.
  const rows: (InboxRow | null)[] = JSON.parse(json);
  return rows
    .filter((row) => row !== null)
    .map(({ _id, address = '', body = '', date = 0 }) => ({
      rowId: _id,
      sender: address,
      body,
      receivedAt: date,
    }));
}

export const inbox: Inbox = {
  // The library's `minDate` scans the whole inbox in Java; `selection` runs in SQLite.
  listMessages: ({ since, afterRowId, limit }) =>
    queryInbox({
      selection: `date >= ${Math.trunc(since)} AND _id > ${Math.trunc(afterRowId)}`,
      sortOrder: '_id ASC',
      maxCount: limit,
    }),
  listLatestMessages: (limit) => queryInbox({ sortOrder: '_id DESC', maxCount: limit }),
};
