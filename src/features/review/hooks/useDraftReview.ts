import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';

import { useOverlay, type OverlayControls } from '@/components';
import { selectReadingPause, type ReadingPause } from '@/data/drafts-slice';
import { playHaptic } from '@/design-system';
import { getExtractedCardValues, getExtractedReceiptValues } from '@/domain/drafts';
import type { Draft } from '@/domain/records';
import { useAsyncAction } from '@/features/app';
import { useAccount, useAppSelector } from '@/hooks';
import {
  changeDraftKind,
  discardDraft,
  getFormContext,
  openDraft,
  retryDraft,
  saveDraft,
} from '@/services/drafts';
import { runUnattended } from '@/services/errors';

import { useDraftImages, type DraftImages } from './useDraftImages';
import { useDuplicate, type DuplicateWarning } from './useDuplicate';
import { useEditStorage } from './useEditStorage';
import { useReviewForm, type ReviewForm } from './useReviewForm';
import type { ReviewStack } from './useReviewStack';

export interface DraftReviewModel {
  form: ReviewForm;
  images: DraftImages;
  pause: ReadingPause | null;
  /** False while the skeleton stands in for it. */
  isFormShown: boolean;
  /** A manual entry with nothing typed. */
  isEmpty: boolean;
  duplicate: DuplicateWarning | null;
  isBusy: boolean;
  dialogs: Record<'duplicate' | 'discard' | 'leave', OverlayControls>;
  showForm(): void;
  flushEdits(): void;
  retry(): void;
  switchKind(): void;
  /** Asks first if the draft repeats a saved capture. */
  requestSave(): void;
  save(): void;
  /** Asks first unless the draft is empty. */
  requestDiscard(): void;
  discard(): void;
}

export function useDraftReview(
  draft: Draft,
  stack: ReviewStack,
  scrollToTop: () => void,
): DraftReviewModel {
  const account = useAccount();
  const context = getFormContext(account.device);
  const editStorage = useEditStorage(draft.id);
  const form = useReviewForm({
    kind: draft.kind,
    context,
    baseValues: { ...getExtractedReceiptValues(draft, context), ...getExtractedCardValues(draft) },
    extraction: draft.extraction,
    initialEdits: draft.edits,
    onEdit: editStorage.store,
    scrollToTop,
  });
  const duplicate = useDuplicate(draft.id, { images: draft.images, content: form.content });
  const dialogs = { duplicate: useOverlay(), discard: useOverlay(), leave: useOverlay() };

  const pause = useAppSelector(selectReadingPause);
  const isReading = draft.status === 'extracting' && pause === null;
  const hasEdits = Object.keys(form.edits).length > 0;
  const isEmpty = !hasEdits && draft.images.length === 0;
  // Once shown, the form stays: the user may be about to type when reading resumes.
  const [isFormShown, setIsFormShown] = useState(!isReading || hasEdits);
  if (!isReading && !isFormShown) setIsFormShown(true);
  const images = useDraftImages(draft, form.highlight, isReading);

  useEffect(() => {
    void runUnattended(account.device, openDraft(account, draft.id));
  }, [account, draft.id]);

  const saving = useAsyncAction(async (isDuplicateAccepted: boolean) => {
    const content = await form.validate();
    if (!content) return;
    if (duplicate && !isDuplicateAccepted) return dialogs.duplicate.open();
    await saveDraft(account, draft.id, content, form.edits.bookkeeping);
    playHaptic('success');
  });
  const change = useAsyncAction((task: () => Promise<void>) => task());
  const discard = (): void => change.run(() => discardDraft(account, draft.id));

  usePreventRemove(
    (hasEdits || isEmpty) && !stack.isClosing,
    isEmpty ? discard : dialogs.leave.open,
  );

  const otherKind = draft.kind === 'receipt' ? 'card' : 'receipt';
  return {
    form,
    images,
    pause,
    isFormShown,
    isEmpty,
    duplicate,
    isBusy: saving.isRunning || !stack.isSettled || stack.isClosing,
    dialogs,
    showForm: () => setIsFormShown(true),
    flushEdits: editStorage.flush,
    retry: () => change.run(() => retryDraft(account, draft.id)),
    switchKind() {
      scrollToTop();
      change.run(() => changeDraftKind(account, draft.id, otherKind));
    },
    requestSave: () => saving.run(false),
    save: () => saving.run(true),
    requestDiscard: isEmpty ? discard : dialogs.discard.open,
    discard,
  };
}
