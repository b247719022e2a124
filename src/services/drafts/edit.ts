import { partition } from 'es-toolkit';

import { draftOpened } from '@/data/drafts-slice';
import { type Crop, FULL_CROP } from '@/domain/crop';
import type { CaptureKind, Draft, DraftImage, FormEdits } from '@/domain/records';

import type { AccountContext } from '../context';
import { removeImages } from '../images';
import { lockImages, restartReading, updateDraft } from './draft-records';
import { startReading } from './queue';

export async function storeEdits(
  account: AccountContext,
  draftId: string,
  edits: FormEdits,
): Promise<void> {
  await updateDraft(account, draftId, () => ({ edits }));
}

async function rereadDraft(
  account: AccountContext,
  draftId: string,
  getChanges: (draft: Draft) => Partial<Draft>,
): Promise<void> {
  await updateDraft(account, draftId, getChanges);
  startReading(account);
}

/** False for a file that the server refused: sending it again cannot help. */
export function canRetryDraft({ error, images }: Draft): boolean {
  return error !== null && images.every(({ stage }) => stage !== 'rejected');
}

export function retryDraft(account: AccountContext, draftId: string): Promise<void> {
  return rereadDraft(account, draftId, (draft) => restartReading(draft.images));
}

/** Keeps `edits`: the two forms share no field, so switching back restores what was typed. */
export function changeDraftKind(
  account: AccountContext,
  draftId: string,
  kind: CaptureKind,
): Promise<void> {
  return rereadDraft(account, draftId, (draft) => ({
    ...restartReading(draft.images),
    kind,
    extraction: null,
  }));
}

export function findImageAwaitingCrop(draft: Draft | undefined): DraftImage | undefined {
  return draft?.images.find((image) => image.stage === 'awaitingCrop');
}

export function confirmCrop(account: AccountContext, draftId: string, crop: Crop): Promise<void> {
  return rereadDraft(account, draftId, ({ images }) =>
    restartReading(
      images.map((image) =>
        image.stage === 'awaitingCrop' ? { ...image, stage: 'unconverted', crop } : image,
      ),
    ),
  );
}

/** Moves the draft to the front of the queue. A photo left on Crop by a killed app is used whole. */
export async function openDraft(account: AccountContext, draftId: string): Promise<void> {
  account.store.dispatch(draftOpened(draftId));
  if (findImageAwaitingCrop(account.database.get('drafts', draftId))) {
    await confirmCrop(account, draftId, FULL_CROP);
  }
}

/** Deletes the matching images from the phone and the server, and reads the others again. */
export function removeDraftImages(
  account: AccountContext,
  draftId: string,
  shouldRemove: (image: DraftImage) => boolean,
): Promise<void> {
  return lockImages(account, async () => {
    const images = account.database.get('drafts', draftId)?.images ?? [];
    const [removedImages, keptImages] = partition(images, shouldRemove);
    if (removedImages.length === 0) return;
    await rereadDraft(account, draftId, ({ extraction }) => ({
      ...restartReading(keptImages),
      // The fields stay until the new ones arrive, which offline can take long.
      extraction: keptImages.length > 0 ? extraction : null,
    }));
    await removeImages(account, removedImages);
  });
}

/** Deletes the draft and its files at once. Uploaded copies follow through the outbox. */
export function discardDraft(account: AccountContext, draftId: string): Promise<void> {
  return lockImages(account, async () => {
    const images = account.database.get('drafts', draftId)?.images ?? [];
    await account.database.write((writer) => writer.remove('drafts', draftId));
    await removeImages(account, images);
  });
}
