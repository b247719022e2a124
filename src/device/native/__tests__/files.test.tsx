import { File, Paths } from 'expo-file-system';
import { getSharedPayloads, shareAsync } from 'expo-sharing';

import { files } from '../files';
import { sharing } from '../sharing';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn(), shareAsync: jest.fn() }));

async function createCacheFile() {
  const file = new File(Paths.cache, 'photo.jpg');
  await file.write('pixels');
  return file;
}

describe('files', () => {
  it('keeps a saved file after the system empties the cache', async () => {
    const cacheFile = await createCacheFile();
    await files.save(cacheFile.uri, 'a.jpg');
    cacheFile.delete();
    expect(await new File(files.getUri('a.jpg')).text()).toBe('pixels');
  });

  it('lists no file that a library wrote to the documents directory', async () => {
    await new File(Paths.document, 'library.log').write('log');
    await files.save((await createCacheFile()).uri, 'a.jpg');
    expect(await files.listFileNames()).toEqual(['a.jpg']);
  });

  it('accepts the removal of a missing file', async () => {
    await expect(files.remove('missing.jpg')).resolves.toBeUndefined();
  });

  it('describes an upload as React Native’s FormData expects', async () => {
    expect(await files.createUploadPart('a.jpg', 'image/jpeg')).toEqual({
      uri: files.getUri('a.jpg'),
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('sharing', () => {
  it('shares text under a name that cannot leave its directory', async () => {
    await sharing.shareText({ name: '../A/B.vcf', mimeType: 'text/vcard', content: 'BEGIN:VCARD' });
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/outgoing\/\.\._A_B\.vcf$/), {
      mimeType: 'text/vcard',
    });
  });

  it('returns shared files and no shared text', async () => {
    getSharedPayloads.mockReturnValue([
      { value: 'content://downloads/7', shareType: 'file', mimeType: 'application/pdf' },
      { value: 'Hello', shareType: 'text', mimeType: 'text/plain' },
    ]);
    expect(await sharing.getIncomingFiles()).toEqual([
      { uri: 'content://downloads/7', mimeType: 'application/pdf' },
    ]);
  });
});
