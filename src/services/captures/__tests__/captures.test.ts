import { selectCaptures, selectUnsyncedCount } from '@/data/selectors';
import { flushOutbox } from '@/services/outbox';
import { createLocalImage, saveCard } from '@/testing/capture-fixtures';
import { createTestApp } from '@/testing/test-app';

import { deleteCapture, UNDO_WINDOW_MS, undoCaptureDeletion } from '..';

async function createAppWithSyncedCard() {
  const testApp = await createTestApp();
  await saveCard(testApp.account, 'c1', {}, [await createLocalImage(testApp.account)]);
  await flushOutbox(testApp.account);
  return testApp;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saving the same values again queues nothing', async () => {
  const { account } = await createAppWithSyncedCard();

  await saveCard(account, 'c1');

  expect(account.database.list('jobs')).toEqual([]);
});

test('a deleted capture leaves the list at once', async () => {
  const { account } = await createAppWithSyncedCard();

  await deleteCapture(account, 'c1');

  expect(selectCaptures(account.store.getState())).toEqual([]);
});

test('a deletion counts as unsynced during its undo window', async () => {
  const { account } = await createAppWithSyncedCard();

  await deleteCapture(account, 'c1');

  expect(selectUnsyncedCount(account.store.getState())).toBe(1);
});

test('after the undo window the row, the file and the uploaded image are gone', async () => {
  const { account, phone, server } = await createAppWithSyncedCard();

  await deleteCapture(account, 'c1');
  await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
  await flushOutbox(account);

  expect(server.spreadsheet.tabs.BusinessCards).toEqual([]);
  expect(phone.files.size).toBe(0);
  expect(server.mediaKeys.size).toBe(0);
});

test('an undone deletion keeps the capture and its row', async () => {
  const { account, server } = await createAppWithSyncedCard();

  await deleteCapture(account, 'c1');
  await undoCaptureDeletion(account, 'c1');
  await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
  await flushOutbox(account);

  expect(selectCaptures(account.store.getState())).toHaveLength(1);
  expect(server.spreadsheet.tabs.BusinessCards).toHaveLength(1);
});
