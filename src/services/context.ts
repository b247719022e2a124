import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';

import { createAccountApi, type AccountApi, type AccountApiOptions } from '@/api';
import { createDatabase, type Database } from '@/data/database';
import { createStore, type AppStore } from '@/data/store';
import type { Device } from '@/device/device';

/** Created once per bundle load, and shared by the screens and the background task. */
export interface AppContext {
  device: Device;
  store: AppStore;
  http: AxiosInstance;
  /** The account that is or was last signed in. */
  account: AccountContext | null;
  /** Serializes loading, sign-in and sign-out. */
  sessionMutex: Mutex;
}

/**
 * Everything that work for one account uses. Sign-out aborts `signal`, after which `database` and
 * `api` reject, so unfinished work can never touch the next account.
 */
export interface AccountContext {
  accountId: string;
  device: Device;
  store: AppStore;
  database: Database;
  api: AccountApi;
  signal: AbortSignal;
  /** The account's mutex of that name; it keeps foreground and background runs apart. */
  getMutex(name: string): Mutex;
  close(): void;
}

export function createAppContext(device: Device, http: AxiosInstance): AppContext {
  return { device, store: createStore(), http, account: null, sessionMutex: new Mutex() };
}

export function createAccountContext(
  { device, store, http }: AppContext,
  accountId: string,
  apiOptions: Omit<AccountApiOptions, 'signal'>,
): AccountContext {
  const controller = new AbortController();
  const mutexes = new Map<string, Mutex>();
  return {
    accountId,
    device,
    store,
    database: createDatabase(device.storage, store, accountId, controller.signal),
    api: createAccountApi(http, { ...apiOptions, signal: controller.signal }),
    signal: controller.signal,
    getMutex(name) {
      const mutex = mutexes.get(name) ?? new Mutex();
      mutexes.set(name, mutex);
      return mutex;
    },
    close: () => controller.abort(),
  };
}

export function getOpenAccount({ account }: AppContext): AccountContext | null {
  return account && !account.signal.aborted ? account : null;
}
