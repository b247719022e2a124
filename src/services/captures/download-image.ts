import type { AccountContext } from '../context';
import { createImageFileName } from '../images';

/** Downloads an image of a restored capture, unless the phone already has it. */
export function loadCaptureImage(
  account: AccountContext,
  captureId: string,
  imageIndex: number,
): Promise<void> {
  const { api, database, device } = account;
  return account.getMutex('imageDownload').runExclusive(async () => {
    const image = database.get('captures', captureId)?.images[imageIndex];
    if (!image?.mediaKey || image.fileName !== null) return;

    const fileName = createImageFileName(account, 'jpg');
    const { url, headers } = api.getMediaDownload(image.mediaKey);
    await device.files.download(url, headers, fileName);

    const isStored = await database.write((writer) => {
      const capture = writer.get('captures', captureId);
      if (!capture) return false;
      const images = capture.images.map((other) =>
        other.mediaKey === image.mediaKey ? { ...other, fileName } : other,
      );
      writer.put('captures', { ...capture, images });
      return true;
    });
    if (!isStored) await device.files.remove(fileName);
  });
}
