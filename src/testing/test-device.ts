import { createHash, randomUUID } from 'node:crypto';

import type { Device, KeyValueStorage } from '@/device/device';

import { createMemoryInbox } from './memory-inbox';

/** The phone's state, which tests read and change. It outlives a restart of the app. */
export interface TestPhone {
  storage: Map<string, string>;
  secureStore: Map<string, string>;
  /** File name to content; a saved file's content is its source URI. */
  files: Map<string, string>;
  isDiskFull: boolean;
  isOnline: boolean;
  reportedErrors: unknown[];
}

export function createTestPhone(): TestPhone {
  return {
    storage: new Map(),
    secureStore: new Map(),
    files: new Map(),
    isDiskFull: false,
    isOnline: true,
    reportedErrors: [],
  };
}

function assertDiskSpace(phone: TestPhone): void {
  if (phone.isDiskFull) throw new Error('database or disk is full');
}

function createMemoryStorage(phone: TestPhone): KeyValueStorage {
  return {
    getAllKeys: async () => [...phone.storage.keys()],
    multiGet: async (keys) => keys.map((key) => [key, phone.storage.get(key) ?? null] as const),
    async multiSet(entries) {
      assertDiskSpace(phone);
      for (const [key, value] of entries) phone.storage.set(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => phone.storage.delete(key)),
  };
}

function createMemoryFiles(phone: TestPhone): Device['files'] {
  async function save(source: string, fileName: string): Promise<void> {
    assertDiskSpace(phone);
    phone.files.set(fileName, source);
  }
  return {
    save,
    download: (url, _headers, fileName) => save(url, fileName),
    remove: async (fileName) => void phone.files.delete(fileName),
    exists: async (fileName) => phone.files.has(fileName),
    listFileNames: async () => [...phone.files.keys()],
    getFreeByteCount: () => (phone.isDiskFull ? 0 : Infinity),
    getUri: (fileName) => `file:///documents/${fileName}`,
    hash: async (fileName) => `hash of ${phone.files.get(fileName)}`,
    createUploadPart: async (fileName) => new Blob([phone.files.get(fileName) ?? '']),
  };
}

/** An in-memory Android phone with every permission granted. */
export function createTestDevice(
  overrides: Partial<Device> = {},
  phone: TestPhone = createTestPhone(),
): Device {
  return {
    platform: 'android',
    config: { apiUrl: 'https://api.sliprow.test', appVersion: '1.0.0' },
    storage: createMemoryStorage(phone),
    secureStore: {
      getItem: async (key) => phone.secureStore.get(key) ?? null,
      setItem: async (key, value) => void phone.secureStore.set(key, value),
      removeItem: async (key) => void phone.secureStore.delete(key),
    },
    crypto: {
      createUuid: randomUUID,
      hashText: async (text, encoding) => createHash('sha256').update(text).digest(encoding),
    },
    connectivity: { isOnline: async () => phone.isOnline, subscribe: () => () => {} },
    appState: { subscribe: () => () => {} },
    consentBrowser: {
      redirectUri: 'sliprow://auth',
      open: async () => ({ code: 'ana', state: 'state' }),
    },
    permissions: {
      getStatus: async () => 'granted',
      request: async () => 'granted',
      openSystemSettings: async () => {},
    },
    files: createMemoryFiles(phone),
    images: {
      getSize: async () => ({ width: 1200, height: 1600 }),
      transform: async (uri) => ({ uri, mimeType: 'image/jpeg', width: 1200, height: 1600 }),
    },
    picker: {
      pickImages: async () => [],
      pickDocuments: async () => [],
      takePendingImages: async () => [],
    },
    sharing: {
      shareText: async () => {},
      shareDownload: async () => {},
      getIncomingFiles: async () => [],
      clearIncomingFiles: () => {},
    },
    inbox: createMemoryInbox(() => []),
    contacts: { listContacts: async () => [] },
    backgroundTask: { define: () => {}, register: async () => {} },
    Camera: () => null,
    DatePicker: () => null,
    getLocale: () => ({ languageTag: 'en-US', region: 'US', currency: 'USD', timeZone: 'UTC' }),
    openUrl: async () => {},
    readClipboard: async () => '',
    reportError: (error) => void phone.reportedErrors.push(error),
    ...overrides,
  };
}
