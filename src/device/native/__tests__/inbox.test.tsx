import SmsAndroid from 'react-native-get-sms-android';

import { inbox } from '../inbox';
import { permissions } from '../permissions';

jest.mock('react-native-get-sms-android', () => ({ list: jest.fn() }));
jest.mock('../permissions', () => ({ permissions: { getStatus: jest.fn() } }));

const QUERY = { since: 1_800_000_000_000, afterRowId: 41, limit: 500 };

/** As SmsModule.java does: the success callback is last, and the rows are one JSON string. */
function mockRows(rows) {
  SmsAndroid.list.mockImplementation((_filter, _onFailure, onSuccess) =>
    onSuccess(rows.length, JSON.stringify(rows)),
  );
}

beforeEach(() => {
  jest.resetAllMocks();
  permissions.getStatus.mockResolvedValue('granted');
});

it('selects a page in SQL', async () => {
  mockRows([]);
  await inbox.listMessages(QUERY);
  expect(JSON.parse(SmsAndroid.list.mock.calls[0][0])).toEqual({
    box: 'inbox',
    selection: 'date >= 1800000000000 AND _id > 41',
    sortOrder: '_id ASC',
    maxCount: 500,
  });
});

it('maps the provider’s columns', async () => {
  mockRows([
    { _id: 42, thread_id: 3, address: 'VM-HDFCBK', date: 1_800_000_000_123, read: 0, body: 'Hi' },
  ]);
  expect(await inbox.listMessages(QUERY)).toEqual([
    { rowId: 42, sender: 'VM-HDFCBK', body: 'Hi', receivedAt: 1_800_000_000_123 },
  ]);
});

it('accepts omitted columns and unreadable rows', async () => {
  mockRows([null, { _id: 42, date: 5 }]);
  expect(await inbox.listLatestMessages(2)).toEqual([
    { rowId: 42, sender: '', body: '', receivedAt: 5 },
  ]);
});

it('rejects with the library’s failure', async () => {
  SmsAndroid.list.mockImplementation((_filter, onFailure) =>
    onFailure('java.lang.SecurityException'),
  );
  await expect(inbox.listMessages(QUERY)).rejects.toThrow('SecurityException');
});

it('does not call the library without the permission', async () => {
  permissions.getStatus.mockResolvedValue('denied');
  await expect(inbox.listMessages(QUERY)).rejects.toThrow('denied');
  expect(SmsAndroid.list).not.toHaveBeenCalled();
});
