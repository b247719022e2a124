import { Directory, File, Paths } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, shareAsync } from 'expo-sharing';

import type { Sharing } from '../device';

/** Keeps only the latest shared file: the receiving app can read it after the share sheet closes. */
function createOutgoingFile(name: string): File {
  const directory = new Directory(Paths.cache, 'outgoing');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, name.replace(/[\\/:*?"<>|#%]/g, '_'));
}

export const sharing: Sharing = {
  async shareText({ name, mimeType, content }) {
    const file = createOutgoingFile(name);
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareDownload({ name, mimeType, url }) {
    const file = await File.downloadFileAsync(url, createOutgoingFile(name));
    await shareAsync(file.uri, { mimeType });
  },
  getIncomingFiles: async () =>
    getSharedPayloads()
      .filter(({ shareType }) => shareType === 'image' || shareType === 'file')
      .map(({ value, mimeType }) => ({
        uri: value,
        mimeType: mimeType ?? 'application/octet-stream',
      })),
  clearIncomingFiles: () => clearSharedPayloads(),
};
