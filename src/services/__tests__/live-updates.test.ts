import { mockWebSocket } from '@/testing/fake-socket';
import { createTestApp } from '@/testing/test-app';

import { onLiveUpdate } from '../live-updates';

async function subscribe() {
  const sockets = mockWebSocket();
  const { account } = await createTestApp();
  const listener = jest.fn();
  return { account, sockets, listener, unsubscribe: onLiveUpdate(account, listener) };
}

/** Closes the newest socket after `update`, and returns the milliseconds until the next one. */
function measureReconnection(sockets, update = null) {
  const closedAt = Date.now();
  if (update) sockets.at(-1).receive(update);
  sockets.at(-1).close();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the token travels in the first message and not in the URL', async () => {
  const { sockets } = await subscribe();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.sliprow.test/events');
  expect(sockets[0].sentMessages).toEqual([{ token: 'token-ana' }]);
});

test('an update reaches the listener', async () => {
  const { sockets, listener } = await subscribe();

  sockets[0].receive({ type: 'rows_changed', target: 'Receipts' });

  expect(listener).toHaveBeenCalledWith({ type: 'rows_changed', target: 'Receipts' });
});

test('a reconnection uses the renewed token', async () => {
  const { account, sockets } = await subscribe();
  account.api.setToken('renewed');

  measureReconnection(sockets);
  sockets[1].onopen();

  expect(sockets[1].sentMessages).toEqual([{ token: 'renewed' }]);
});

test('reconnections back off up to a minute', async () => {
  const { sockets } = await subscribe();

  const delays = Array.from({ length: 8 }, () => measureReconnection(sockets) / 1000);

  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test.each([
  ['subscribed', 1000],
  ['account_deleted', 2000],
])('after the message %s the second reconnection takes %i ms', async (type, expectedMs) => {
  const { sockets } = await subscribe();
  measureReconnection(sockets);

  expect(measureReconnection(sockets, { type })).toBe(expectedMs);
});

test('unsubscribing closes the socket without a reconnection', async () => {
  const { sockets, unsubscribe } = await subscribe();

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toMatchObject([{ isClosed: true }]);
});

test('a socket that opens after unsubscribing gets no token', async () => {
  const { sockets, unsubscribe } = await subscribe();

  unsubscribe();
  sockets[0].onopen?.();

  expect(sockets[0].sentMessages).toEqual([]);
});
