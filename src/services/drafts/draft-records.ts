import type { CaptureImage, Draft, DraftImage } from '@/domain/records';

import type { AccountContext } from '../context';

/** Does nothing if the draft has been saved or discarded. Resolves with whether it still existed. */
export function updateDraft(
  { database }: AccountContext,
  draftId: string,
  getChanges: (draft: Draft) => Partial<Draft>,
): Promise<boolean> {
  return database.write((writer) => {
    const draft = writer.get('drafts', draftId);
    if (draft) writer.put('drafts', { ...draft, ...getChanges(draft) });
    return draft !== undefined;
  });
}

/** Resolves with false if the draft no longer has an image named `fileName`. */
export function updateImage(
  { database }: AccountContext,
  draftId: string,
  fileName: string,
  changes: Partial<DraftImage>,
): Promise<boolean> {
  return database.write((writer) => {
    const draft = writer.get('drafts', draftId);
    if (!draft?.images.some((image) => image.fileName === fileName)) return false;
    const images = draft.images.map((image) =>
      image.fileName === fileName ? { ...image, ...changes } : image,
    );
    writer.put('drafts', { ...draft, images });
    return true;
  });
}

/**
 * Runs `task` while nothing else changes the drafts' images. Without it, Save could hand a capture
 * a file that a conversion is about to replace. The lock is not reentrant.
 */
export function lockImages<Result>(
  account: AccountContext,
  task: () => Promise<Result>,
): Promise<Result> {
  return account.getMutex('draftImages').runExclusive(task);
}

/** Points the image at the stored JPEG `jpegFileName`, then deletes whichever file is unused. */
export async function replaceImageFile(
  account: AccountContext,
  draftId: string,
  image: DraftImage,
  jpegFileName: string,
): Promise<void> {
  let isReplaced = false;
  try {
    isReplaced = await updateImage(account, draftId, image.fileName, {
      fileName: jpegFileName,
      mimeType: 'image/jpeg',
      stage: 'converted',
    });
  } finally {
    await account.device.files.remove(isReplaced ? image.fileName : jpegFileName);
  }
}

export function toCaptureImage({ fileName, mediaKey, mimeType, hash }: DraftImage): CaptureImage {
  return { fileName, mediaKey, mimeType, hash };
}

/** The changes that give a draft `images` and have it read again. */
export function restartReading(images: DraftImage[]): Partial<Draft> {
  const canBeRead = images.length > 0 && images.every((image) => image.stage !== 'awaitingCrop');
  return { images, status: canBeRead ? 'extracting' : 'draft', error: null };
}
