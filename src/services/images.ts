import type { Device } from '@/device/device';
import type { CaptureImage } from '@/domain/records';

import type { AccountContext } from './context';
import { enqueueMediaDeletions } from './outbox/enqueue';

function getFileNamePrefix(accountId: string): string {
  return `${accountId}_`;
}

/** The account id in the name lets account deletion find files that no record refers to. */
export function createImageFileName(account: AccountContext, extension: string): string {
  return `${getFileNamePrefix(account.accountId)}${account.device.crypto.createUuid()}.${extension}`;
}

/** Resolves with the media key. */
export async function uploadImage(
  { api, device }: AccountContext,
  image: Pick<CaptureImage, 'fileName' | 'mimeType'>,
): Promise<string> {
  if (image.fileName === null) throw new Error('image.fileName is null, so there is no file');
  const part = await device.files.createUploadPart(image.fileName, image.mimeType);
  return (await api.uploadMedia(part)).key;
}

export async function removeImageFiles(
  { device }: AccountContext,
  images: CaptureImage[],
): Promise<void> {
  for (const { fileName } of images) {
    if (fileName !== null) await device.files.remove(fileName);
  }
}

/** Removes the files now and the server's copies through the outbox. */
export async function removeImages(account: AccountContext, images: CaptureImage[]): Promise<void> {
  await account.database.write((writer) => enqueueMediaDeletions(writer, images));
  await removeImageFiles(account, images);
}

export async function eraseImageFiles({ files }: Device, accountId: string): Promise<void> {
  for (const fileName of await files.listFileNames()) {
    if (fileName.startsWith(getFileNamePrefix(accountId))) await files.remove(fileName);
  }
}
