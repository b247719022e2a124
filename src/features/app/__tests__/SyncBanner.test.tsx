import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { updateAccountState } from '@/data/database';
import { connectivityChanged, outboxPaused } from '@/data/sync-slice';
import { saveCard } from '@/testing/capture-fixtures';
import { createAppWrapper } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { SyncBanner } from '../components/SyncBanner';

function renderBanner(app) {
  return renderRouter({ index: SyncBanner }, { wrapper: createAppWrapper(app) });
}

afterEach(() => jest.useRealTimers());

test('offline, it says that syncing resumes on reconnect', async () => {
  const { app } = await createTestApp();
  app.store.dispatch(connectivityChanged(false));
  await renderBanner(app);
  expect(screen.getByText('Keep capturing. It all syncs when you reconnect.')).toBeOnTheScreen();
});

test.each([
  ['signInExpired', 'Sign in again'],
  ['accessLost', 'Relink'],
  ['unreachable', 'Try again'],
  ['storageFull', 'Try again'],
])('the pause %s offers %j', async (reason, action) => {
  const { app } = await createTestApp();
  app.store.dispatch(outboxPaused({ reason, resumeAt: null }));
  await renderBanner(app);
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
});

test('Try again sends without waiting for the pause to end', async () => {
  const { app, account, server } = await createTestApp();
  await saveCard(account, 'card-1');
  app.store.dispatch(outboxPaused({ reason: 'unreachable', resumeAt: Date.now() + 15_000 }));
  await renderBanner(app);
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await waitFor(() => expect(server.spreadsheet.tabs.BusinessCards).toHaveLength(1));
});

test('an unreadable row is reported by its number', async () => {
  const { app, account } = await createTestApp();
  await account.database.write((writer) =>
    updateAccountState(writer, { unreadableRows: [{ target: 'Receipts', row: 7 }] }),
  );
  await renderBanner(app);
  expect(screen.getByText(/Receipts row 7/)).toBeOnTheScreen();
});

test('stored records that could not be read are reported', async () => {
  const { app, account } = await createTestApp();
  await account.database.write((writer) =>
    updateAccountState(writer, { unreadableRecordCount: 2, hasUnreadableRecordNotice: true }),
  );
  await renderBanner(app);
  expect(screen.getByText('2 items on this phone could not be read')).toBeOnTheScreen();
});
