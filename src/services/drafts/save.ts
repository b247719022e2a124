import { partition } from 'es-toolkit';

import { selectDrafts } from '@/data/drafts-slice';
import { assessDraft } from '@/domain/drafts';
import type { Bookkeeping, CaptureContent } from '@/domain/records';

import { saveCapture } from '../captures';
import type { AccountContext } from '../context';
import { FileError } from '../errors';
import { removeImages } from '../images';
import { convertImages, isCropPending } from './convert';
import { lockImages, toCaptureImage } from './draft-records';
import { getFormContext } from './form-context';

/** Turns the draft into a capture and queues its row. A second call finds no draft and does nothing. */
export function saveDraft(
  account: AccountContext,
  draftId: string,
  content: CaptureContent,
  bookkeeping?: Bookkeeping,
): Promise<void> {
  return lockImages(account, async () => {
    // The user can fill in the form before the queue has reached this draft.
    await convertImages(account, draftId);
    const draft = account.database.get('drafts', draftId);
    if (!draft) return;
    // Uploading the original would publish the part that the user cropped away.
    if (draft.images.some(isCropPending)) {
      throw new FileError('crop_failed', `Draft ${draftId} has an image whose crop failed`);
    }
    const [rejectedImages, images] = partition(draft.images, ({ stage }) => stage === 'rejected');
    await saveCapture(account, {
      ...content,
      id: draftId,
      images: images.map(toCaptureImage),
      bookkeeping,
    });
    await removeImages(account, rejectedImages);
  });
}

/** Saves those of `draftIds` that have nothing flagged, and resolves with their count. */
export function saveReadyDrafts(account: AccountContext, draftIds: string[]): Promise<number> {
  const { database, device, store } = account;
  return account.getMutex('saveReadyDrafts').runExclusive(async () => {
    await database.waitForWrites();
    const context = getFormContext(device);
    let savedCount = 0;
    for (const draft of selectDrafts(store.getState())) {
      if (!draftIds.includes(draft.id)) continue;
      // Assessed after the previous save, so that a receipt picked twice is saved once.
      const assessment = assessDraft(draft, database.getCollection('captures').values(), context);
      if (assessment.state !== 'ready') continue;
      await saveDraft(account, draft.id, assessment.content, draft.edits.bookkeeping);
      savedCount += 1;
    }
    return savedCount;
  });
}
