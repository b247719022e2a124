import { selectSyncBlocker } from '@/data/selectors';
import { connectivityChanged } from '@/data/sync-slice';
import { signIn } from '@/services/session';
import { linkSpreadsheet } from '@/services/spreadsheet';
import { saveCard } from '@/testing/capture-fixtures';
import { refuse } from '@/testing/fake-server';
import { createTestApp } from '@/testing/test-app';

import { retryFailedJobs, startOutboxScheduler } from '..';

const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

async function startApp() {
  const testApp = await createTestApp();
  startOutboxScheduler(testApp.account);
  return testApp;
}

function getStatus(account) {
  return account.database.get('captures', 'c1').status;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a save is sent at once', async () => {
  const { account } = await startApp();

  await saveCard(account, 'c1');
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus(account)).toBe('synced');
});

test('retries back off 30 s, 2 min, 10 min, 1 h, then 6 h, and stop after 8 failures', async () => {
  const { account, server } = await startApp();
  const attemptTimes = [];
  server.interceptor = () => (attemptTimes.push(Date.now()), refuse('google_unavailable'));

  await saveCard(account, 'c1');
  await jest.advanceTimersByTimeAsync(100 * HOUR);

  const delays = attemptTimes.slice(1).map((time, index) => time - attemptTimes[index]);
  expect(delays).toEqual([30 * SECOND, 2 * MINUTE, 10 * MINUTE, HOUR, ...Array(3).fill(6 * HOUR)]);
  expect(getStatus(account)).toBe('failed');
});

test('Retry sends a failed job again', async () => {
  const { account, server } = await startApp();
  server.interceptOnce('POST /sheets/append', () => refuse('invalid_request'));
  await saveCard(account, 'c1');
  await jest.advanceTimersByTimeAsync(0);

  await retryFailedJobs(account);
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus(account)).toBe('synced');
});

test('a job waits while offline and is sent on reconnect', async () => {
  const { account } = await startApp();
  account.store.dispatch(connectivityChanged(false));
  await saveCard(account, 'c1');
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(getStatus(account)).toBe('queued');

  account.store.dispatch(connectivityChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus(account)).toBe('synced');
});

test.each([
  ['unreachable', 'unreachable'],
  ['google_quota_exceeded', 'quota'],
  ['unauthenticated', 'signInExpired'],
  ['google_access_expired', 'signInExpired'],
  ['spreadsheet_not_found', 'accessLost'],
  ['spreadsheet_access_denied', 'accessLost'],
])('%s pauses the queue as %s and uses up no attempt', async (code, blocker) => {
  const { account, server } = await startApp();
  server.interceptor = () => refuse(code);

  await saveCard(account, 'c1');
  await jest.advanceTimersByTimeAsync(HOUR);

  expect(selectSyncBlocker(account.store.getState())).toBe(blocker);
  expect(account.database.list('jobs')).toMatchObject([{ attempts: 0 }]);
  expect(getStatus(account)).toBe('queued');
});

test('a quota pause lasts as long as Retry-After says', async () => {
  const { account, server } = await startApp();
  server.interceptOnce('POST /sheets/append', () => refuse('google_quota_exceeded', 42 * SECOND));
  await saveCard(account, 'c1');

  await jest.advanceTimersByTimeAsync(41 * SECOND);
  expect(getStatus(account)).toBe('queued');
  await jest.advanceTimersByTimeAsync(SECOND);

  expect(getStatus(account)).toBe('synced');
  expect(selectSyncBlocker(account.store.getState())).toBeNull();
});

test('signing in again resumes the queue', async () => {
  const { app, account, server } = await startApp();
  server.interceptOnce('POST /sheets/append', () => refuse('unauthenticated'));
  await saveCard(account, 'c1');
  await jest.advanceTimersByTimeAsync(0);

  await signIn(app);
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus(account)).toBe('synced');
});

test('relinking resumes the queue', async () => {
  const { account, server } = await startApp();
  server.interceptOnce('POST /sheets/append', () => refuse('spreadsheet_not_found'));
  await saveCard(account, 'c1');
  await jest.advanceTimersByTimeAsync(0);

  await linkSpreadsheet(account, 'spreadsheet-1');
  await jest.advanceTimersByTimeAsync(0);

  expect(getStatus(account)).toBe('synced');
});

test('a retry is not postponed when the clock is set back by a year', async () => {
  const { account, server } = await startApp();
  server.interceptOnce('POST /sheets/append', () => refuse('timeout'));
  await saveCard(account, 'c1');
  await jest.advanceTimersByTimeAsync(0);

  jest.setSystemTime(Date.now() - 365 * 24 * HOUR);
  await jest.advanceTimersByTimeAsync(30 * SECOND);

  expect(getStatus(account)).toBe('synced');
});
