import { createHash } from 'node:crypto';

import { selectAppStage } from '@/data/selectors';
import { deleteCapture } from '@/services/captures';
import { flushOutbox } from '@/services/outbox';
import { createLocalImage, saveCard } from '@/testing/capture-fixtures';
import { FakeServer, refuse } from '@/testing/fake-server';
import { createSignedOutApp, createTestApp, restartTestApp, signInAs } from '@/testing/test-app';
import { createTestDevice } from '@/testing/test-device';

import { renewSession, signIn, signOut } from '..';

function createAppWithRedirect(redirect) {
  const server = new FakeServer();
  const consentBrowser = { redirectUri: 'sliprow://auth', open: async () => redirect };
  return { app: createSignedOutApp(createTestDevice({ consentBrowser }), server), server };
}

afterEach(() => jest.useRealTimers());

describe('sign-in', () => {
  test('sends the verifier whose hash it sent as the challenge', async () => {
    const { app, server } = createAppWithRedirect({ code: 'ana', state: 'state' });

    await signIn(app);

    const [start, finish] = server.requests.map(({ body }) => body);
    const expected = createHash('sha256').update(finish.codeVerifier).digest('base64url');
    expect(start.codeChallenge).toBe(expected);
  });

  test.each([null, { error: 'access_denied', state: 'state' }])(
    'is cancelled by the redirect %j',
    async (redirect) => {
      await expect(signIn(createAppWithRedirect(redirect).app)).resolves.toBe('cancelled');
    },
  );

  test('refuses a redirect with another state', async () => {
    const { app } = createAppWithRedirect({ code: 'ana', state: 'other' });

    await expect(signIn(app)).rejects.toMatchObject({ code: 'sign_in_failed' });
  });

  test("as another account ends the previous account's session", async () => {
    const { app, server } = await createTestApp();

    await signInAs(app, 'ben');

    expect(server.listRequests('POST /auth/sign-out')).toMatchObject([{ token: 'token-ana' }]);
  });

  test('keeps the token out of AsyncStorage', async () => {
    const { phone } = await createTestApp();

    expect([...phone.storage.values()].join()).not.toContain('token-ana');
  });
});

describe('start-up', () => {
  test('ignores a token that the keychain kept from an earlier installation', async () => {
    const before = await createTestApp();
    before.phone.storage.clear();

    const { app } = await restartTestApp(before);

    expect(selectAppStage(app.store.getState())).toBe('signedOut');
  });

  test('does not treat an unreadable secure store as a sign-out', async () => {
    const before = await createTestApp();
    before.app.device.secureStore.getItem = () => Promise.reject(new Error('locked'));

    const { app } = await restartTestApp(before);

    expect(selectAppStage(app.store.getState())).toBe('unavailable');
  });
});

test('a token older than a day is renewed and stored', async () => {
  const before = await createTestApp();
  jest.useFakeTimers({ now: Date.now() + 25 * 60 * 60_000 });

  await renewSession(before.app, before.account);

  expect((await restartTestApp(before)).account.api.getToken()).toBe('token-ana-renewed');
});

describe('sign-out', () => {
  test('works offline', async () => {
    const { app, phone, server } = await createTestApp();
    server.interceptor = () => refuse('unreachable');

    await signOut(app);

    expect(selectAppStage(app.store.getState())).toBe('signedOut');
    expect(phone.secureStore.size).toBe(0);
  });

  test('keeps queued records for the same account', async () => {
    const { app, account, server } = await createTestApp();
    await saveCard(account, 'c1');
    await signOut(app);

    await flushOutbox(await signInAs(app, 'ana'));

    expect(server.spreadsheet.tabs.BusinessCards).toMatchObject([{ id: 'c1' }]);
  });

  test('removes a capture whose undo window is open from the phone', async () => {
    const { app, account, phone } = await createTestApp();
    await saveCard(account, 'c1', {}, [await createLocalImage(account)]);
    await deleteCapture(account, 'c1');

    await signOut(app);

    expect(phone.storage.has('sliprow/ana/captures/c1')).toBe(false);
    expect(phone.files.size).toBe(0);
  });

  test('never shows or sends queued records as another account', async () => {
    const { app, account, server } = await createTestApp();
    await saveCard(account, 'c1');
    await signOut(app);

    const otherAccount = await signInAs(app, 'ben');
    await flushOutbox(otherAccount);

    expect(otherAccount.database.list('captures')).toEqual([]);
    expect(server.listRequests('POST /sheets/append')).toEqual([]);
  });
});

test('a flush in flight does not touch the account that signs in next', async () => {
  const { app, account, server } = await createTestApp();
  await saveCard(account, 'c1');
  server.interceptOnce('POST /sheets/append', async (_request, handle) => {
    await signInAs(app, 'ben');
    return handle();
  });

  await flushOutbox(account);

  expect(app.account.database.list('captures')).toEqual([]);
  expect(server.listRequests('POST /sheets/append')).toMatchObject([{ token: 'token-ana' }]);
});
