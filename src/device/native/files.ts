import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../device';

/** A directory of its own, because native libraries also write to the documents directory. */
function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'captures');
  if (!directory.exists) directory.create();
  return directory;
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

export const files: Files = {
  save: async (sourceUri, fileName) =>
    new File(sourceUri).copy(getFile(fileName), { overwrite: true }),
  async download(url, headers, fileName) {
    // Android streams into the destination, so an interrupted download leaves a partial file.
    const temporaryFile = new File(Paths.cache, fileName);
    await File.downloadFileAsync(url, temporaryFile, { headers, idempotent: true });
    await temporaryFile.move(getFile(fileName), { overwrite: true });
  },
  async remove(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
  exists: async (fileName) => getFile(fileName).exists,
  listFileNames: async () =>
    getDirectory()
      .list()
      .map((entry) => entry.name),
  getFreeByteCount: () => Paths.availableDiskSpace,
  getUri: (fileName) => getFile(fileName).uri,
  hash: async (fileName) => getFile(fileName).digest('SHA-256'),
  // React Native's XMLHttpRequest streams a `{uri}` part from disk; the DOM types know only Blob.
  createUploadPart: async (fileName, mimeType) =>
    ({ uri: getFile(fileName).uri, name: fileName, type: mimeType }) as unknown as Blob,
};
