import { getAccountState, getSyncSettings, updateSyncSettings } from '@/data/database';
import { selectAppStage } from '@/data/selectors';
import { deleteCapture } from '@/services/captures';
import { flushOutbox } from '@/services/outbox';
import { signIn, signOut } from '@/services/session';
import { createLocalImage, saveCard } from '@/testing/capture-fixtures';
import { refuse } from '@/testing/fake-server';
import { createTestApp } from '@/testing/test-app';

import { startForeground } from '..';
import { openApp, setUpLifecycleTests } from './harness';

setUpLifecycleTests();

function countChecks({ server }) {
  return server.listRequests('POST /sheets/check').length;
}

test('opening the app sends what was queued', async () => {
  const testApp = await createTestApp();
  await saveCard(testApp.account, 'c1');

  await openApp(testApp);

  expect(testApp.server.spreadsheet.tabs.BusinessCards).toMatchObject([{ id: 'c1' }]);
});

test('opening the app completes a deletion whose undo window was open', async () => {
  const testApp = await createTestApp();
  await saveCard(testApp.account, 'c1');
  await flushOutbox(testApp.account);
  await deleteCapture(testApp.account, 'c1');

  await openApp(testApp);
  await jest.advanceTimersByTimeAsync(10);

  expect(testApp.server.spreadsheet.tabs.BusinessCards).toEqual([]);
});

test('a return to the foreground checks the spreadsheet', async () => {
  const testApp = await createTestApp();
  const { reportAppState } = await openApp(testApp);

  await reportAppState(true);

  expect(countChecks(testApp)).toBe(2);
});

test('a reconnection checks the spreadsheet', async () => {
  const testApp = await createTestApp();
  const { reportConnectivity } = await openApp(testApp);

  await reportConnectivity(false);
  await reportConnectivity(true);

  expect(countChecks(testApp)).toBe(2);
});

test('a network event that leaves the phone online starts no pass', async () => {
  const testApp = await createTestApp();
  const { reportConnectivity } = await openApp(testApp);

  await reportConnectivity(true);

  expect(countChecks(testApp)).toBe(1);
});

test('signing in after an expired sign-in checks the spreadsheet', async () => {
  const testApp = await createTestApp();
  testApp.server.interceptOnce('POST /sheets/check', () => refuse('google_access_expired'));
  const { app } = await openApp(testApp);

  await signIn(app);
  await jest.advanceTimersByTimeAsync(0);

  expect(countChecks(testApp)).toBe(2);
});

test('a recreated React tree does not start the workers again', async () => {
  const { app, sockets } = await openApp(await createTestApp());

  startForeground(app);
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets).toHaveLength(1);
});

test('sign-out stops the socket and every timer', async () => {
  const { app, sockets } = await openApp(await createTestApp());

  await signOut(app);

  expect(sockets).toMatchObject([{ isClosed: true }]);
  expect(jest.getTimerCount()).toBe(0);
});

describe('the first read of a spreadsheet', () => {
  test('is retried after a failure', async () => {
    const testApp = await createTestApp();
    testApp.server.interceptOnce('POST /sheets/read', () => refuse('timeout'));
    const { app } = await openApp(testApp);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(getAccountState(app.account.database).lastRefreshAt).toBe(Date.now());
  });

  test('is not retried while access is lost', async () => {
    const testApp = await createTestApp();
    testApp.server.interceptor = () => refuse('spreadsheet_not_found');
    await openApp(testApp);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(testApp.server.listRequests('POST /sheets/read')).toEqual([]);
  });
});

describe('a live update', () => {
  test("brings another phone's capture", async () => {
    const testApp = await createTestApp();
    const { app, sockets } = await openApp(testApp);
    const { account: otherAccount } = await createTestApp({ server: testApp.server });
    await saveCard(otherAccount, 'c1');
    await flushOutbox(otherAccount);

    sockets[0].receive({ type: 'rows_changed', target: 'BusinessCards' });
    await jest.advanceTimersByTimeAsync(1500);

    expect(app.account.database.list('captures')).toMatchObject([{ id: 'c1' }]);
  });

  test('marks the read of the Contacts tab as stale', async () => {
    const { app, sockets } = await openApp(await createTestApp());
    const { database } = app.account;
    await database.write((writer) => updateSyncSettings(writer, { lastContactRowsReadAt: 1 }));

    sockets[0].receive({ type: 'rows_changed', target: 'Contacts' });
    await jest.advanceTimersByTimeAsync(0);

    expect(getSyncSettings(database).lastContactRowsReadAt).toBeNull();
  });

  test('switches to the spreadsheet that another phone linked', async () => {
    const testApp = await createTestApp();
    const { app, sockets } = await openApp(testApp);
    testApp.server.spreadsheet.id = 'spreadsheet-2';

    sockets[0].receive({ type: 'spreadsheet_changed', spreadsheetId: 'spreadsheet-2' });
    await jest.advanceTimersByTimeAsync(0);

    expect(getAccountState(app.account.database).spreadsheet.spreadsheetId).toBe('spreadsheet-2');
  });

  test('erases a deleted account', async () => {
    const testApp = await createTestApp();
    const { app, sockets } = await openApp(testApp);
    testApp.server.interceptor = () => refuse('account_deleted');

    sockets[0].receive({ type: 'account_deleted' });
    await jest.advanceTimersByTimeAsync(0);

    expect(selectAppStage(app.store.getState())).toBe('signedOut');
    expect(testApp.phone.storage.size).toBe(0);
  });
});

test('opening the app erases a signed-out account that was deleted elsewhere', async () => {
  const testApp = await createTestApp();
  await saveCard(testApp.account, 'c1', {}, [await createLocalImage(testApp.account)]);
  await signOut(testApp.app);
  testApp.server.deletedAccountIds.add('ana');

  await openApp(testApp);

  expect(testApp.phone.storage.size + testApp.phone.files.size).toBe(0);
});
