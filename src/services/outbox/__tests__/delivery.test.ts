import { deleteCapture, purgeDeletedCaptures, retryCapture } from '@/services/captures';
import { createLocalImage, saveCard, saveReceipt } from '@/testing/capture-fixtures';
import { refuse } from '@/testing/fake-server';
import { createTestApp, restartTestApp } from '@/testing/test-app';

import { enqueueAppend, flushOutbox, skipBackoff } from '..';

function queueMessages(account, count, body = 'Hello') {
  return account.database.write((writer) => {
    for (let index = 0; index < count; index += 1) {
      const values = { sender: 'BANK', receivedAt: '2027-01-05T10:00:00Z', body };
      enqueueAppend(writer, 'Messages', `message-${index}`, values);
    }
  });
}

async function deleteNow(account, captureId) {
  await deleteCapture(account, captureId);
  await purgeDeletedCaptures(account, Infinity);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a saved receipt becomes a row with its image', async () => {
  const { account, server } = await createTestApp();
  await saveReceipt(account, 'r1', { total: '12.30' }, [await createLocalImage(account)]);

  await flushOutbox(account);

  expect(server.spreadsheet.tabs.Receipts).toMatchObject([
    { id: 'r1', values: { total: '12.30' }, mediaKeys: ['media-1'] },
  ]);
  expect(account.database.get('captures', 'r1')).toMatchObject({ status: 'synced', sheetRow: 2 });
});

test('a receipt saved before the app was killed gets one row with its image', async () => {
  const before = await createTestApp();
  await saveReceipt(before.account, 'r1', {}, [await createLocalImage(before.account)]);

  const { account, server } = await restartTestApp(before);
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.Receipts).toMatchObject([{ id: 'r1', mediaKeys: ['media-1'] }]);
});

test('a queued image is found after the documents directory has moved', async () => {
  const before = await createTestApp();
  await saveReceipt(before.account, 'r1', {}, [await createLocalImage(before.account)]);

  expect([...before.phone.storage.values()].join()).not.toContain('file://');
  before.app.device.files.getUri = (fileName) => `file:///moved/${fileName}`;
  const { account, server } = await restartTestApp(before);
  await flushOutbox(account);

  expect(server.mediaKeys.size).toBe(1);
});

test('a write whose response is lost leaves one row', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1');
  server.interceptOnce('POST /sheets/append', (_request, handle) => (handle(), refuse('timeout')));

  await flushOutbox(account);
  await skipBackoff(account);
  await flushOutbox(account);

  expect(account.database.list('jobs')).toEqual([]);
  expect(server.spreadsheet.tabs.BusinessCards).toHaveLength(1);
});

test('flushes that start together send a job once', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1');

  await Promise.all([flushOutbox(account), flushOutbox(account)]);

  expect(server.listRequests('POST /sheets/append')).toHaveLength(1);
});

test('an edit sends only the changed values', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1');
  await flushOutbox(account);

  await saveCard(account, 'c1', { title: 'Partner' });
  await flushOutbox(account);

  expect(server.listRequests('POST /sheets/update')[0].body.records).toEqual([
    { id: 'c1', values: { title: 'Partner' } },
  ]);
});

test('edits made before a flush merge into one request', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1');
  await flushOutbox(account);

  await saveCard(account, 'c1', { title: 'Partner' });
  await saveCard(account, 'c1', { title: 'Partner', company: 'North' });
  await flushOutbox(account);

  expect(server.listRequests('POST /sheets/update').map(({ body }) => body.records)).toEqual([
    [{ id: 'c1', values: { title: 'Partner', company: 'North' } }],
  ]);
});

test('an edit during the upload reaches the row', async () => {
  const { account, server } = await createTestApp();
  await saveReceipt(account, 'r1', { total: '1.00' }, [await createLocalImage(account)]);
  server.interceptOnce('POST /media', async (_request, handle) => {
    await saveReceipt(account, 'r1', { total: '2.00' });
    return handle();
  });

  await flushOutbox(account);

  expect(server.spreadsheet.tabs.Receipts).toMatchObject([{ values: { total: '2.00' } }]);
});

test('a deletion during the upload leaves no row and no image', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1', {}, [await createLocalImage(account)]);
  server.interceptOnce('POST /media', async (_request, handle) => {
    await deleteNow(account, 'c1');
    return handle();
  });

  await flushOutbox(account);

  expect(server.spreadsheet.tabs.BusinessCards).toEqual([]);
  expect(server.mediaKeys.size).toBe(0);
});

test('a deletion removes the row of an append whose response was lost', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1');
  server.interceptOnce('POST /sheets/append', (_request, handle) => (handle(), refuse('timeout')));
  await flushOutbox(account);

  await deleteNow(account, 'c1');
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.BusinessCards).toEqual([]);
});

test('a rejected record does not fail its batch', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1');
  await saveCard(account, 'c2');
  server.spreadsheet.recordErrors.set('c1', 'range_protected');

  await flushOutbox(account);

  expect(account.database.get('captures', 'c1')).toMatchObject({
    status: 'failed',
    error: 'range_protected',
  });
  expect(account.database.get('captures', 'c2').status).toBe('synced');
});

test('a record that makes the whole request invalid is isolated', async () => {
  const { account, server } = await createTestApp();
  await queueMessages(account, 9);
  server.interceptor = ({ body }, handle) =>
    body.records.some(({ id }) => id === 'message-4') ? refuse('invalid_request') : handle();

  await flushOutbox(account);

  expect(server.spreadsheet.tabs.Messages).toHaveLength(8);
  expect(account.database.list('jobs')).toMatchObject([{ recordId: 'message-4' }]);
});

test('a file that the server cannot read does not keep its row from being written', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1', {}, [await createLocalImage(account)]);
  server.interceptOnce('POST /media', () => refuse('not_an_image'));

  await flushOutbox(account);

  expect(server.spreadsheet.tabs.BusinessCards).toMatchObject([{ id: 'c1', mediaKeys: [] }]);
});

test('a failed upload holds back only its own capture', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1', {}, [await createLocalImage(account)]);
  await saveCard(account, 'c2', {}, [await createLocalImage(account)]);
  server.interceptOnce('POST /media', () => refuse('timeout'));

  await flushOutbox(account);

  expect(server.spreadsheet.tabs.BusinessCards).toMatchObject([{ id: 'c2' }]);
});

test('an image that expired on the server is uploaded again', async () => {
  const { account, server } = await createTestApp();
  const image = { ...(await createLocalImage(account)), mediaKey: 'expired' };
  await saveCard(account, 'c1', {}, [image]);

  await flushOutbox(account);

  expect(server.spreadsheet.tabs.BusinessCards).toMatchObject([{ mediaKeys: ['media-1'] }]);
});

test('a capture goes ahead of a backlog of messages', async () => {
  const { account, server } = await createTestApp();
  await queueMessages(account, 600);
  await saveCard(account, 'c1');

  await flushOutbox(account);

  const targets = server.listRequests('POST /sheets/append').map(({ body }) => body.target);
  expect(targets).toEqual(['BusinessCards', 'Messages', 'Messages']);
});

test('8,000 queued messages are all sent, in order, after a restart', async () => {
  const before = await createTestApp();
  await queueMessages(before.account, 8000, 'x'.repeat(300));

  const { account, server } = await restartTestApp(before);
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.Messages.map(({ id }) => id)).toEqual(
    Array.from({ length: 8000 }, (_, index) => `message-${index}`),
  );
});

test('Retry adds the whole row again after the user deleted it from the sheet', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1');
  await flushOutbox(account);
  server.spreadsheet.tabs.BusinessCards = [];
  await saveCard(account, 'c1', { title: 'Partner' });
  await flushOutbox(account);
  expect(account.database.get('captures', 'c1').error).toBe('row_not_found');

  await retryCapture(account, 'c1');
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.BusinessCards).toMatchObject([
    { values: { fullName: 'Mina Park', title: 'Partner' } },
  ]);
});

test('a write follows a spreadsheet that another phone linked', async () => {
  const { account, server } = await createTestApp();
  await saveCard(account, 'c1');
  server.spreadsheet.id = 'spreadsheet-2';

  await flushOutbox(account);

  expect(account.database.get('captures', 'c1').status).toBe('synced');
});
