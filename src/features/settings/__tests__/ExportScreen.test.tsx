import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { toIsoDate } from '@/domain/dates';
import { saveReceipt } from '@/testing/capture-fixtures';
import { mockWebSocket } from '@/testing/fake-socket';
import { createAppWrapper } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { ExportScreen } from '../screens/ExportScreen';

const READY = { id: 'export-1', status: 'ready', progress: 1, receiptCount: 2, unreadableRows: [] };

function renderExport(app) {
  return renderRouter({ index: ExportScreen }, { wrapper: createAppWrapper(app) });
}

/** Starts an export, leaves the screen and waits until the server has finished. */
async function finishExportWithoutScreen() {
  const { app, server } = await createTestApp();
  mockWebSocket();
  server.interceptor = ({ route }) =>
    route === 'POST /exports' ? { ...READY, status: 'running' } : READY;
  await renderExport(app);
  await fireEvent.press(screen.getByRole('button', { name: 'Create export' }));
  await screen.unmount();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  return app;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('the warning counts only the unsynced receipts of the period', async () => {
  const { app, account } = await createTestApp();
  await saveReceipt(account, 'this-month', { date: toIsoDate(Date.now()) });
  await saveReceipt(account, 'long-ago', { date: '2020-01-01' });
  await renderExport(app);
  expect(screen.getByText('1 receipt not synced yet')).toBeOnTheScreen();
});

test('an export goes on after its screen is left', async () => {
  await renderExport(await finishExportWithoutScreen());
  expect(screen.getByText('Your export is ready')).toBeOnTheScreen();
});

test('an export that the user has seen is not offered again', async () => {
  const app = await finishExportWithoutScreen();
  await renderExport(app);
  await screen.unmount();
  await renderExport(app);
  expect(screen.getByRole('button', { name: 'Create export' })).toBeOnTheScreen();
});

test('an expired export is not offered', async () => {
  const app = await finishExportWithoutScreen();
  jest.setSystemTime(Date.now() + 25 * 60 * 60_000);
  await renderExport(app);
  expect(screen.getByRole('button', { name: 'Create export' })).toBeOnTheScreen();
});
