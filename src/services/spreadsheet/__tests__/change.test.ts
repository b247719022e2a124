import { updateSyncSettings } from '@/data/database';
import { retryCapture } from '@/services/captures';
import { enqueueUpdate, flushOutbox, retryFailedJobs } from '@/services/outbox';
import { refreshFromSpreadsheet } from '@/services/refresh';
import { saveReceipt } from '@/testing/capture-fixtures';
import { FakeSpreadsheet } from '@/testing/fake-spreadsheet';
import { createTestApp } from '@/testing/test-app';

import { copyRecordsToSpreadsheet, linkSpreadsheet } from '..';

/** One receipt is in the previous spreadsheet, and the user has declined the copy. */
async function createAppWithNewSpreadsheet() {
  const testApp = await createTestApp();
  const { account, server } = testApp;
  await saveReceipt(account, 'r1');
  await flushOutbox(account);
  server.spreadsheet = new FakeSpreadsheet(server.mediaKeys);
  server.spreadsheet.id = 'spreadsheet-2';
  await linkSpreadsheet(account, 'spreadsheet-2');
  await refreshFromSpreadsheet(account);
  return testApp;
}

test('an earlier capture stays, flagged as having no row', async () => {
  const { account } = await createAppWithNewSpreadsheet();

  expect(account.database.get('captures', 'r1').isRowMissing).toBe(true);
});

test('adding an earlier receipt again also adds its transaction', async () => {
  const { account, server } = await createAppWithNewSpreadsheet();

  await retryCapture(account, 'r1');
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.Receipts).toMatchObject([{ id: 'r1' }]);
  expect(server.spreadsheet.tabs.Transactions).toMatchObject([{ id: 'r1' }]);
});

test('a later copy replaces the edits that found no row', async () => {
  const { account, server } = await createAppWithNewSpreadsheet();
  await saveReceipt(account, 'r1', { total: '5.00' });
  await flushOutbox(account);

  await copyRecordsToSpreadsheet(account);
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.Receipts).toMatchObject([{ values: { total: '5.00' } }]);
  expect(account.database.list('jobs')).toEqual([]);
});

test('Retry drops an edit that found no row once the account book is off', async () => {
  const { account } = await createAppWithNewSpreadsheet();
  await account.database.write((writer) => {
    enqueueUpdate(writer, 'Transactions', 'r1', { note: 'Lunch' }, { note: '' });
    updateSyncSettings(writer, { accountBookEnabled: false });
  });
  await flushOutbox(account);

  await retryFailedJobs(account);

  expect(account.database.list('jobs')).toEqual([]);
});
