import { createHttpClient } from '@/api';
import { connectivityChanged } from '@/data/sync-slice';
import type { Device, Unsubscribe } from '@/device/device';

import { createAppContext, getOpenAccount, type AccountContext, type AppContext } from '../context';
import { runUnattended } from '../errors';
import { refreshPermissions } from '../permissions';
import { eraseDeletedAccounts, loadSession } from '../session';
import { startAccountWorkers } from './account-workers';
import { runBackgroundPass } from './sync-pass';

async function refreshDeviceState(app: AppContext): Promise<void> {
  app.store.dispatch(connectivityChanged(await app.device.connectivity.isOnline()));
  await refreshPermissions(app);
}

/** Runs at start-up and on each return to the foreground. */
async function resumeApp(app: AppContext): Promise<void> {
  await runUnattended(app.device, refreshDeviceState(app));
  await loadSession(app);
  await runUnattended(app.device, eraseDeletedAccounts(app));
}

async function runBackgroundTask(app: AppContext): Promise<void> {
  await runUnattended(app.device, refreshDeviceState(app));
  await loadSession(app);
  const account = getOpenAccount(app);
  if (account) await runBackgroundPass(app, account);
  await runUnattended(app.device, eraseDeletedAccounts(app));
}

/** Call while the bundle loads: it defines the background task, which runs without React. */
export function createApp(device: Device): AppContext {
  const app = createAppContext(device, createHttpClient(device.config.apiUrl));
  device.backgroundTask.define(() => runBackgroundTask(app));
  return app;
}

/** Android can recreate the React tree in a running process; an account's workers start once. */
const startedAccounts = new WeakSet<AccountContext>();

function startWorkersOnce(app: AppContext): void {
  const account = getOpenAccount(app);
  if (!account || startedAccounts.has(account)) return;
  startedAccounts.add(account);
  startAccountWorkers(app, account);
}

/** Loads the session, keeps the store in step with the phone, and syncs each signed-in account. */
export function startForeground(app: AppContext): Unsubscribe {
  const { device, store } = app;
  const subscriptions = [
    device.connectivity.subscribe((isOnline) => store.dispatch(connectivityChanged(isOnline))),
    device.appState.subscribe((isForeground) => {
      if (isForeground) void resumeApp(app);
    }),
    store.subscribe(() => startWorkersOnce(app)),
  ];
  void resumeApp(app);
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
