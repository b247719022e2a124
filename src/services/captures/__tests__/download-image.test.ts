import { signOut } from '@/services/session';
import { createLocalImage, saveCard } from '@/testing/capture-fixtures';
import { createTestApp } from '@/testing/test-app';

import { loadCaptureImage } from '..';

async function createAppWithUploadedPdf() {
  const testApp = await createTestApp();
  const image = await createLocalImage(testApp.account);
  const pdf = { ...image, mimeType: 'application/pdf', mediaKey: 'media-1' };
  await saveCard(testApp.account, 'c1', {}, [pdf]);
  return { ...testApp, pdf };
}

function runDuringDownload({ files }, action) {
  const { download } = files;
  files.download = async (...parameters) => {
    await action();
    await download(...parameters);
  };
}

test("a PDF is replaced by the server's rendering", async () => {
  const { account, phone } = await createAppWithUploadedPdf();

  await loadCaptureImage(account, 'c1', 0);

  const [image] = account.database.get('captures', 'c1').images;
  expect(image.mimeType).toBe('image/jpeg');
  expect([...phone.files.keys()]).toEqual([image.fileName]);
});

test('a PDF whose media key is reset during the download keeps its file', async () => {
  const { account, phone, pdf } = await createAppWithUploadedPdf();
  runDuringDownload(account.device, () =>
    account.database.write((writer) => {
      const images = [{ ...pdf, mediaKey: null }];
      writer.put('captures', { ...writer.get('captures', 'c1'), images });
    }),
  );

  await loadCaptureImage(account, 'c1', 0);

  expect([...phone.files.keys()]).toEqual([pdf.fileName]);
});

test('a download that ends after the account was closed leaves no file', async () => {
  const { app, account, phone, pdf } = await createAppWithUploadedPdf();
  runDuringDownload(account.device, () => signOut(app));

  await expect(loadCaptureImage(account, 'c1', 0)).rejects.toThrow('closed');

  expect([...phone.files.keys()]).toEqual([pdf.fileName]);
});
