import type { AccountContext } from '../context';
import { createImageFileName } from '../images';

/** Downloads an image that the phone cannot show: a restored one, or the rendering of a PDF. */
export function loadCaptureImage(
  account: AccountContext,
  captureId: string,
  imageIndex: number,
): Promise<void> {
  const { api, database, device } = account;
  return account.getMutex('imageDownload').runExclusive(async () => {
    const image = database.get('captures', captureId)?.images[imageIndex];
    if (!image?.mediaKey) return;
    if (image.fileName !== null && image.mimeType.startsWith('image/')) return;

    const fileName = createImageFileName(account, 'jpg');
    const { url, headers } = api.getMediaDownload(image.mediaKey);
    await device.files.download(url, headers, fileName);

    const isStored = await database.write((writer) => {
      const capture = writer.get('captures', captureId);
      if (!capture) return false;
      const images = capture.images.map((other) =>
        other.mediaKey === image.mediaKey ? { ...other, fileName, mimeType: 'image/jpeg' } : other,
      );
      writer.put('captures', { ...capture, images });
      return true;
    });
    const unusedFileName = isStored ? image.fileName : fileName;
    if (unusedFileName !== null) await device.files.remove(unusedFileName);
  });
}
