import { createHttpClient } from '@/api';
import type { Device } from '@/device/device';
import { createAppContext, type AccountContext, type AppContext } from '@/services/context';
import { refreshPermissions } from '@/services/permissions';
import { completeSetup, loadSession, signIn } from '@/services/session';
import { createSpreadsheet } from '@/services/spreadsheet';

import { FakeServer } from './fake-server';
import { createTestDevice, createTestPhone, type TestPhone } from './test-device';

/** The app's real services on an in-memory phone and server. Nothing runs until a test calls it. */
export interface TestApp {
  app: AppContext;
  account: AccountContext;
  phone: TestPhone;
  server: FakeServer;
}

export function createSignedOutApp(device: Device, server: FakeServer): AppContext {
  const http = createHttpClient(device.config.apiUrl);
  http.defaults.adapter = server.adapter;
  return createAppContext(device, http);
}

/** Signs in as `accountId` and finishes the setup steps. */
export async function signInAs(app: AppContext, accountId: string): Promise<AccountContext> {
  app.device.consentBrowser.open = async () => ({ code: accountId, state: 'state' });
  await signIn(app);
  const account = app.account as AccountContext;
  await createSpreadsheet(account);
  await completeSetup(account);
  return account;
}

/** Pass the `server` of another TestApp for a second phone of the same account. */
export async function createTestApp(
  options: { device?: Partial<Device>; server?: FakeServer } = {},
): Promise<TestApp> {
  const phone = createTestPhone();
  const server = options.server ?? new FakeServer();
  const app = createSignedOutApp(createTestDevice(options.device, phone), server);
  await refreshPermissions(app);
  return { app, account: await signInAs(app, 'ana'), phone, server };
}

/** Kills the process and starts the app again from the phone's storage. */
export async function restartTestApp(previous: TestApp): Promise<TestApp> {
  previous.account.close();
  await previous.account.database.waitForWrites();
  const app = createSignedOutApp(previous.app.device, previous.server);
  await refreshPermissions(app);
  await loadSession(app);
  return { ...previous, app, account: app.account as AccountContext };
}
