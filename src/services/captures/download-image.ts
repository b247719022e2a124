import type { RecordWriter } from '@/data/database';

import type { AccountContext } from '../context';
import { createImageFileName } from '../images';

/** Returns false if the capture or its image with `mediaKey` went during the download. */
function storeFileName(
  writer: RecordWriter,
  captureId: string,
  mediaKey: string,
  fileName: string,
): boolean {
  const capture = writer.get('captures', captureId);
  if (!capture?.images.some((image) => image.mediaKey === mediaKey)) return false;
  const images = capture.images.map((image) =>
    image.mediaKey === mediaKey ? { ...image, fileName, mimeType: 'image/jpeg' } : image,
  );
  writer.put('captures', { ...capture, images });
  return true;
}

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

    const { mediaKey } = image;
    const fileName = createImageFileName(account, 'jpg');
    const { url, headers } = api.getMediaDownload(mediaKey);
    await device.files.download(url, headers, fileName);

    let isStored = false;
    try {
      isStored = await database.write((writer) =>
        storeFileName(writer, captureId, mediaKey, fileName),
      );
    } finally {
      const unusedFileName = isStored ? image.fileName : fileName;
      if (unusedFileName !== null) await device.files.remove(unusedFileName);
    }
  });
}
