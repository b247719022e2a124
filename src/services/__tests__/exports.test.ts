import { refuse } from '@/testing/fake-server';
import { createTestApp } from '@/testing/test-app';

import { runExport } from '../exports';
import { onLiveUpdate } from '../live-updates';

jest.mock('../live-updates');

const REQUEST = { from: '2027-01-01', to: '2027-01-31', businessOnly: false };
const RUNNING = { id: 'export-1', status: 'running', progress: 0.2 };
const READY = { id: 'export-1', status: 'ready', progress: 1 };

/** Starts an export whose polls get `pollResults` in turn. A string is an error code. */
async function startExport(pollResults) {
  const { account, server } = await createTestApp();
  jest.useFakeTimers();
  const closeSocket = jest.fn();
  jest.mocked(onLiveUpdate).mockReset().mockReturnValue(closeSocket);
  server.interceptor = ({ route }) => {
    const response = route === 'POST /exports' ? RUNNING : pollResults.shift();
    return typeof response === 'string' ? refuse(response) : response;
  };
  const getJob = () => account.store.getState().exportJob;
  const outcome = runExport(account, REQUEST).then(getJob);
  await jest.advanceTimersByTimeAsync(0);
  const listener = jest.mocked(onLiveUpdate).mock.calls[0][1];
  return {
    outcome,
    getJob,
    account,
    server,
    closeSocket,
    sendEvent: (event) => listener({ type: 'export_progress', exportId: 'export-1', ...event }),
  };
}

afterEach(() => jest.useRealTimers());

test('polling finishes an export without the socket', async () => {
  const { outcome } = await startExport([RUNNING, READY]);
  await jest.runAllTimersAsync();
  expect(await outcome).toMatchObject({ status: 'ready', info: READY });
});

test('a finished event fetches the result without waiting for the next poll', async () => {
  const { outcome, sendEvent } = await startExport([READY]);
  sendEvent({ status: 'ready', progress: 1 });
  expect(await outcome).toMatchObject({ status: 'ready', info: READY });
});

test('progress does not fall back when a poll is older than an event', async () => {
  const { getJob, sendEvent } = await startExport([RUNNING, READY]);
  sendEvent({ status: 'running', progress: 0.6 });
  await jest.advanceTimersToNextTimerAsync();
  expect(getJob().progress).toBe(0.6);
});

test('the progress of another export is ignored', async () => {
  const { getJob, sendEvent } = await startExport([READY]);
  sendEvent({ exportId: 'export-2', status: 'running', progress: 0.6 });
  expect(getJob().progress).toBe(0);
});

test('a short loss of connection does not fail the export', async () => {
  const { outcome } = await startExport(['unreachable', 'timeout', READY]);
  await jest.runAllTimersAsync();
  expect(await outcome).toMatchObject({ status: 'ready', info: READY });
});

test('a lasting loss of connection fails the export', async () => {
  const { outcome } = await startExport(Array(5).fill('unreachable'));
  await jest.runAllTimersAsync();
  expect(await outcome).toMatchObject({ code: 'unreachable' });
});

test('a failed export keeps its error code', async () => {
  const { outcome } = await startExport([{ status: 'failed', errorCode: 'spreadsheet_not_found' }]);
  await jest.runAllTimersAsync();
  expect(await outcome).toMatchObject({ code: 'spreadsheet_not_found' });
});

test('a second export does not start while one runs', async () => {
  const { account, server } = await startExport([READY]);
  await runExport(account, REQUEST);
  expect(server.listRequests('POST /exports')).toHaveLength(1);
});

test('signing out closes the socket', async () => {
  const { account, closeSocket } = await startExport([RUNNING]);
  account.close();
  await jest.runAllTimersAsync();
  expect(closeSocket).toHaveBeenCalled();
});
