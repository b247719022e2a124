import { selectAppStage } from '@/data/selectors';
import { flushOutbox } from '@/services/outbox';
import { createLocalImage, saveCard } from '@/testing/capture-fixtures';
import { refuse } from '@/testing/fake-server';
import { createTestApp, restartTestApp, signInAs } from '@/testing/test-app';

import { continueAccountDeletion, deleteAccount, eraseDeletedAccounts } from '..';

async function createAppWithCard() {
  const testApp = await createTestApp();
  await saveCard(testApp.account, 'c1', {}, [await createLocalImage(testApp.account)]);
  return testApp;
}

function countStoredEntries(phone) {
  return phone.storage.size + phone.secureStore.size + phone.files.size;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('deletion leaves nothing on the phone and signs out', async () => {
  const { app, phone } = await createAppWithCard();

  await deleteAccount(app, { clearRows: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(countStoredEntries(phone)).toBe(0);
  expect(app.store.getState().session.signOutReason).toBe('accountDeleted');
});

test("deletion keeps another account's data on the same phone", async () => {
  const { app, phone } = await createAppWithCard();
  await signInAs(app, 'ben');

  await deleteAccount(app, { clearRows: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.storage.has('sliprow/ana/captures/c1')).toBe(true);
  expect(phone.files.size).toBe(1);
});

test('success is not reported while the server is still deleting', async () => {
  const { app, server } = await createAppWithCard();
  server.interceptor = () => ({ status: 'deleting' });

  await deleteAccount(app, { clearRows: true });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectAppStage(app.store.getState())).toBe('deletingAccount');
});

test('an interrupted deletion sends no queued row', async () => {
  const before = await createAppWithCard();
  before.server.interceptor = () => refuse('unreachable');
  await deleteAccount(before.app, { clearRows: true });

  const { account, server } = await restartTestApp(before);
  server.interceptor = null;
  await flushOutbox(account);

  expect(server.listRequests('POST /sheets/append')).toEqual([]);
});

test('an interrupted deletion finishes after a restart', async () => {
  const before = await createAppWithCard();
  before.server.interceptor = () => refuse('unreachable');
  await deleteAccount(before.app, { clearRows: true });

  const { app, account, phone, server } = await restartTestApp(before);
  server.interceptor = null;
  await continueAccountDeletion(app, account);

  expect(countStoredEntries(phone)).toBe(0);
});

test('another phone of a deleted account erases its copy', async () => {
  const { account, phone, server } = await createAppWithCard();
  server.interceptor = () => refuse('account_deleted');

  await flushOutbox(account);
  await jest.advanceTimersByTimeAsync(0);

  expect(countStoredEntries(phone)).toBe(0);
});

describe('a phone whose session has expired', () => {
  async function flushWithExpiredSession({ account, server }) {
    server.interceptOnce('POST /media', () => refuse('unauthenticated'));
    await flushOutbox(account);
    await jest.advanceTimersByTimeAsync(0);
  }

  test('erases its copy of a deleted account', async () => {
    const testApp = await createAppWithCard();
    testApp.server.deletedAccountIds.add('ana');

    await flushWithExpiredSession(testApp);

    expect(countStoredEntries(testApp.phone)).toBe(0);
  });

  test('keeps its copy of an account that exists', async () => {
    const testApp = await createAppWithCard();

    await flushWithExpiredSession(testApp);

    expect(testApp.account.database.list('captures')).toHaveLength(1);
  });
});

test('of the signed-out accounts on a phone, only the deleted one is erased', async () => {
  const { app, phone, server } = await createAppWithCard();
  await saveCard(await signInAs(app, 'ben'), 'c2');
  await signInAs(app, 'cho');
  server.deletedAccountIds.add('ana');

  await eraseDeletedAccounts(app);

  expect([...phone.storage.keys()].filter((key) => key.includes('/captures/'))).toEqual([
    'sliprow/ben/captures/c2',
  ]);
  expect(selectAppStage(app.store.getState())).toBe('home');
});
