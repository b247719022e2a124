import type { Draft, DraftImage } from '@/domain/records';

import type { AccountContext } from '../context';
import { getErrorCode, type FailureCode } from '../errors';
import { createImageFileName, uploadImage } from '../images';
import { enqueueMediaDeletion } from '../outbox/enqueue';
import { lockImages, replaceImageFile, updateDraft, updateImage } from './draft-records';
import { getFormContext } from './form-context';

/** The server refuses the file itself, so sending it again cannot help. */
const REJECTION_CODES: readonly FailureCode[] = [
  'file_empty',
  'file_too_large',
  'body_too_large',
  'not_an_image',
  'too_many_pixels',
];

async function storeMediaKey(
  account: AccountContext,
  draftId: string,
  image: DraftImage,
  mediaKey: string,
): Promise<void> {
  if (await updateImage(account, draftId, image.fileName, { mediaKey })) return;
  // The draft was discarded during the upload, or saved, and then the outbox uploads its own copy.
  await account.database.write((writer) => enqueueMediaDeletion(writer, mediaKey));
}

async function uploadDraftImage(
  account: AccountContext,
  draftId: string,
  image: DraftImage,
): Promise<string> {
  try {
    const mediaKey = await uploadImage(account, image);
    await lockImages(account, () => storeMediaKey(account, draftId, image, mediaKey));
    return mediaKey;
  } catch (error) {
    if (REJECTION_CODES.includes(getErrorCode(error))) {
      await updateImage(account, draftId, image.fileName, { stage: 'rejected' });
    }
    throw error;
  }
}

/** Replaces a file that the phone cannot show with the JPEG that the server made of it. */
async function downloadJpeg(
  account: AccountContext,
  draftId: string,
  image: DraftImage,
  mediaKey: string,
): Promise<void> {
  const fileName = createImageFileName(account, 'jpg');
  const { url, headers } = account.api.getMediaDownload(mediaKey);
  try {
    await account.device.files.download(url, headers, fileName);
  } catch {
    // The fields can be read without a preview, and the original stays on the phone.
    return;
  }
  await lockImages(account, () => replaceImageFile(account, draftId, image, fileName));
}

/** False once the user has changed the kind or the images, which makes a response stale. */
export function isSameDocument(current: Draft | undefined, requested: Draft): boolean {
  return (
    current?.status === 'extracting' &&
    current.kind === requested.kind &&
    current.images.length === requested.images.length &&
    current.images.every((image, index) => image.hash === requested.images[index]?.hash)
  );
}

async function uploadAndExtract(account: AccountContext, draft: Draft): Promise<void> {
  const mediaKeys: string[] = [];
  for (const image of draft.images) {
    const mediaKey = image.mediaKey ?? (await uploadDraftImage(account, draft.id, image));
    if (!isSameDocument(account.database.get('drafts', draft.id), draft)) return;
    if (image.stage === 'serverConverted') await downloadJpeg(account, draft.id, image, mediaKey);
    mediaKeys.push(mediaKey);
  }

  const [key, ...additionalKeys] = mediaKeys;
  if (key === undefined) throw new Error(`Draft ${draft.id} is extracting but has no image`);
  const { region } = getFormContext(account.device);
  const extraction = await account.api.extractFields({
    key,
    additionalKeys,
    kind: draft.kind,
    region,
  });
  await updateDraft(account, draft.id, (current) =>
    isSameDocument(current, draft) ? { status: 'draft', extraction } : {},
  );
}

/** Uploads the converted images of `draft` and stores what the server reads in them. */
export async function readDraft(account: AccountContext, draft: Draft): Promise<void> {
  try {
    await uploadAndExtract(account, draft);
  } catch (error) {
    const wasUploadedBefore = draft.images.some((image) => image.mediaKey !== null);
    if (getErrorCode(error) !== 'media_not_found' || !wasUploadedBefore) throw error;
    // Unsaved uploads expire on the server. The draft stays in the queue, which uploads it again.
    await updateDraft(account, draft.id, ({ images }) => ({
      images: images.map((image) => ({ ...image, mediaKey: null })),
    }));
  }
}
