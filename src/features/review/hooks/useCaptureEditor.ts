import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOverlay, useToast, type OverlayControls } from '@/components';
import { playHaptic } from '@/design-system';
import { formatPhone } from '@/domain/phones';
import type { Capture } from '@/domain/records';
import { toReceiptFormValues } from '@/domain/validation';
import { useAsyncAction } from '@/features/app';
import { useCaptureImage } from '@/features/capture-card';
import { useAccount, useGoBack } from '@/hooks';
import { saveCapture } from '@/services/captures';
import { getFormContext } from '@/services/drafts';
import { reviewStrings } from '@/strings/review';

import type { ImagePanelProps } from '../components/ImagePanel';
import { usePages } from './usePages';
import { useReviewForm, type FormValues, type ReviewForm } from './useReviewForm';

const EMPTY_VALUES: FormValues = {
  merchant: '',
  date: '',
  total: '',
  currency: '',
  tax: '',
  paymentMethod: '',
  items: [],
  fullName: '',
  company: '',
  title: '',
  phones: [],
  emails: [],
  address: '',
  website: '',
};

export interface CaptureEditorModel {
  form: ReviewForm;
  /** Null if the capture has no image. */
  image: ImagePanelProps | null;
  isBusy: boolean;
  leaveDialog: OverlayControls;
  save(): void;
  requestClose(): void;
  discardChanges(): void;
}

export function useCaptureEditor(capture: Capture, scrollToTop: () => void): CaptureEditorModel {
  const account = useAccount();
  const showToast = useToast();
  const goBack = useGoBack();
  const context = getFormContext(account.device);
  const savedValues =
    capture.kind === 'receipt'
      ? toReceiptFormValues(capture.data, context)
      : { ...capture.data, phones: capture.data.phones.map(formatPhone) };
  const form = useReviewForm({
    kind: capture.kind,
    context,
    baseValues: { ...EMPTY_VALUES, ...savedValues },
    scrollToTop,
  });
  const pages = usePages(capture.images.length);
  const { uri } = useCaptureImage(capture, pages.index);

  const leaveDialog = useOverlay();
  const [isClosing, setIsClosing] = useState(false);
  usePreventRemove(Object.keys(form.edits).length > 0 && !isClosing, leaveDialog.open);
  const leave = useEffectEvent(goBack);
  useEffect(() => {
    if (isClosing) leave();
  }, [isClosing]);

  const saving = useAsyncAction(async () => {
    const content = await form.validate();
    if (!content) return;
    const { id, images } = capture;
    await saveCapture(account, { ...content, id, images, bookkeeping: form.edits.bookkeeping });
    playHaptic('success');
    showToast({ message: reviewStrings.changesSaved });
    setIsClosing(true);
  });

  return {
    form,
    image: pages.count > 0 ? { uri, pages } : null,
    isBusy: saving.isRunning || isClosing,
    leaveDialog,
    save: saving.run,
    requestClose: goBack,
    discardChanges: () => leaveDialog.closeThen(() => setIsClosing(true)),
  };
}
