import { refreshFromSpreadsheet } from '@/services/refresh';
import { copyRecordsToSpreadsheet } from '@/services/spreadsheet';
import { createLocalImage, saveCard, saveReceipt } from '@/testing/capture-fixtures';
import { createTestApp } from '@/testing/test-app';

import { flushOutbox } from '..';

async function createAppWithSyncedReceipt() {
  const testApp = await createTestApp();
  await saveReceipt(testApp.account, 'r1', {}, [await createLocalImage(testApp.account)]);
  await flushOutbox(testApp.account);
  return testApp;
}

test.each([
  ['Receipts', 'Transactions'],
  ['Transactions', 'Receipts'],
])('an image uploaded again for %s is linked from %s too', async (target, otherTarget) => {
  const { account, server } = await createAppWithSyncedReceipt();
  server.mediaKeys.clear();

  await copyRecordsToSpreadsheet(account, [target]);
  await flushOutbox(account);

  expect(server.spreadsheet.tabs[otherTarget]).toMatchObject([{ mediaKeys: ['media-2'] }]);
});

test('a server that loses every upload does not cause a loop of uploads', async () => {
  const { account, server } = await createAppWithSyncedReceipt();
  server.interceptor = (_request, handle) => (server.mediaKeys.clear(), handle());

  await copyRecordsToSpreadsheet(account, ['Receipts']);
  await flushOutbox(account);

  expect(account.database.list('jobs')).toMatchObject([{ attempts: 2 }, { attempts: 2 }]);
});

test('uploading again leaves no copy of the pages that the server still had', async () => {
  const { account, server } = await createTestApp();
  server.mediaKeys.add('kept');
  await saveCard(account, 'c1', {}, [
    { ...(await createLocalImage(account)), mediaKey: 'kept' },
    { ...(await createLocalImage(account)), mediaKey: 'expired' },
  ]);

  await flushOutbox(account);

  expect([...server.mediaKeys]).toEqual(server.spreadsheet.tabs.BusinessCards[0].mediaKeys);
});

test("copying a row of a shared spreadsheet keeps the other account's image link", async () => {
  const { server } = await createAppWithSyncedReceipt();
  const { account } = await createTestApp({ server });
  // The server gives an account only the keys of its own images.
  server.interceptOnce('POST /sheets/read', (_request, handle) => {
    const page = handle();
    return { ...page, records: page.records.map((record) => ({ ...record, mediaKeys: [] })) };
  });
  await refreshFromSpreadsheet(account);

  await copyRecordsToSpreadsheet(account);
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.Receipts).toMatchObject([{ mediaKeys: ['media-1'] }]);
});
