import { createStore, del, entries, get, set } from 'idb-keyval';

import type { Files } from '@/device/device';

import { getPhoneState } from '../phone-state';
import { fetchBlob } from './blobs';
import { hashBytes } from './crypto';
import { assertDiskSpace } from './storage';

const fileStore = createStore('sliprow-files', 'entries');

async function readFile(fileName: string): Promise<Blob> {
  const blob = await get<Blob>(fileName, fileStore);
  if (!blob) {
    throw new Error(`File "${fileName}" does not exist.`);
  }
  return blob;
}

/** Asynchronous because `getUri` is not: it needs an object URL for every stored file. */
export async function createFiles(): Promise<Files> {
  const storedFiles = await entries<string, Blob>(fileStore);
  const uris = new Map(storedFiles.map(([name, blob]) => [name, URL.createObjectURL(blob)]));

  async function writeFile(fileName: string, blob: Blob): Promise<void> {
    assertDiskSpace();
    await set(fileName, blob, fileStore);
    uris.set(fileName, URL.createObjectURL(blob));
  }

  return {
    save: async (sourceUri, fileName) => writeFile(fileName, await fetchBlob(sourceUri)),
    download: async (url, headers, fileName) => writeFile(fileName, await fetchBlob(url, headers)),
    async remove(fileName) {
      await del(fileName, fileStore);
      uris.delete(fileName);
    },
    exists: async (fileName) => uris.has(fileName),
    listFileNames: async () => [...uris.keys()],
    getFreeByteCount: () => (getPhoneState().isDiskFull ? 0 : Infinity),
    getUri: (fileName) => uris.get(fileName) ?? `blob:${location.origin}/${fileName}`,
    hash: async (fileName) => hashBytes(await (await readFile(fileName)).arrayBuffer(), 'hex'),
    createUploadPart: async (fileName, mimeType) =>
      new File([await readFile(fileName)], fileName, { type: mimeType }),
  };
}
