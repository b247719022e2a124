import { updateAccountState } from '@/data/database';
import { deleteCapture, UNDO_WINDOW_MS } from '@/services/captures';
import { flushOutbox } from '@/services/outbox';
import { saveCard } from '@/testing/capture-fixtures';
import { createTestApp } from '@/testing/test-app';

import { loadBundle, openApp, setUpLifecycleTests } from './harness';

setUpLifecycleTests();

async function createAppWithQueuedCard() {
  const testApp = await createTestApp();
  await saveCard(testApp.account, 'c1');
  return testApp;
}

test('a background-only start sends what was queued, without a socket', async () => {
  const testApp = await createAppWithQueuedCard();
  const { runBackgroundTask, sockets } = loadBundle(testApp);

  await runBackgroundTask();

  expect(testApp.server.spreadsheet.tabs.BusinessCards).toMatchObject([{ id: 'c1' }]);
  expect(sockets).toEqual([]);
});

test('offline, a background run makes no request', async () => {
  const testApp = await createAppWithQueuedCard();
  testApp.phone.isOnline = false;

  await loadBundle(testApp).runBackgroundTask();

  expect(testApp.server.requests).toEqual([]);
});

test('a background run beside the open app sends a job once', async () => {
  const testApp = await createTestApp();
  const { app, runBackgroundTask } = await openApp(testApp);
  await saveCard(app.account, 'c1');

  await Promise.all([runBackgroundTask(), jest.advanceTimersByTimeAsync(0)]);

  expect(testApp.server.listRequests('POST /sheets/append')).toHaveLength(1);
});

test.each([
  [UNDO_WINDOW_MS - 1, 1],
  [UNDO_WINDOW_MS, 0],
])('a background run %i ms after a deletion leaves %i rows', async (elapsedMs, rowCount) => {
  const testApp = await createAppWithQueuedCard();
  await flushOutbox(testApp.account);
  await deleteCapture(testApp.account, 'c1');
  const { runBackgroundTask } = loadBundle(testApp);
  jest.advanceTimersByTime(elapsedMs);

  await runBackgroundTask();

  expect(testApp.server.spreadsheet.tabs.BusinessCards).toHaveLength(rowCount);
});

test('a background run finishes an account deletion that was confirmed offline', async () => {
  const testApp = await createAppWithQueuedCard();
  await testApp.account.database.write((writer) =>
    updateAccountState(writer, { pendingDeletion: { clearRows: true } }),
  );

  await loadBundle(testApp).runBackgroundTask();

  expect(testApp.server.requests).toMatchObject([{ route: 'DELETE /account' }]);
  expect(testApp.phone.storage.size).toBe(0);
});
