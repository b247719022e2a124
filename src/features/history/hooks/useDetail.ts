import { useRouter } from 'expo-router';

import { useToast, type BannerProps } from '@/components';
import { selectAccountState } from '@/data/selectors';
import type { Capture } from '@/domain/records';
import { useAsyncAction, useOpenUrl } from '@/features/app';
import { getCaptureTitle, hasMissingRow } from '@/features/capture-card';
import { useAccount, useAppSelector, useGoBack } from '@/hooks';
import {
  deleteCapture,
  getCaptureTarget,
  retryCapture,
  UNDO_WINDOW_MS,
  undoCaptureDeletion,
} from '@/services/captures';
import { getRowUrl } from '@/services/spreadsheet';
import { commonStrings } from '@/strings/common';
import { getFailureMessage } from '@/strings/errors';
import { detailStrings as strings } from '@/strings/history';

/** Undo leaves the screen before the deletion becomes final, so that a late tap still works. */
const UNDO_TOAST_DURATION_MS = UNDO_WINDOW_MS - 500;

interface Detail {
  banner: BannerProps | null;
  /** Null while the capture has no row. */
  openRow: (() => void) | null;
  edit: () => void;
  remove: () => void;
}

function getBanner(capture: Capture, retry: () => void): BannerProps | null {
  if (hasMissingRow(capture)) {
    const action = { label: strings.rowMissing.action, onPress: retry };
    return { ...strings.rowMissing, tone: 'warning', action };
  }
  const action = { label: strings.failed.action, onPress: retry };
  if (capture.status === 'failed') {
    const message = getFailureMessage(capture.error, getCaptureTarget(capture));
    return { tone: 'error', title: strings.failed.title, message, action };
  }
  if (capture.status === 'synced' && capture.images.some(({ mediaKey }) => mediaKey === null)) {
    return { ...strings.imageNotLinked, tone: 'warning' };
  }
  const isAwaitingRetry = capture.status === 'queued' && capture.error !== null;
  return isAwaitingRetry ? { ...strings.retrying, tone: 'neutral', icon: 'clock', action } : null;
}

export function useDetail(capture: Capture): Detail {
  const account = useAccount();
  const router = useRouter();
  const goBack = useGoBack();
  const openUrl = useOpenUrl();
  const showToast = useToast();
  const { spreadsheet } = useAppSelector(selectAccountState);

  const retry = useAsyncAction(() => retryCapture(account, capture.id));
  const undo = useAsyncAction(() => undoCaptureDeletion(account, capture.id));
  const remove = useAsyncAction(async () => {
    await deleteCapture(account, capture.id);
    goBack();
    showToast({
      tone: 'neutral',
      message: strings.getDeleted(getCaptureTitle(capture)),
      action: { label: commonStrings.undo, onPress: undo.run },
      durationMs: UNDO_TOAST_DURATION_MS,
    });
  });

  const hasRow = capture.sheetRow !== null && !hasMissingRow(capture);
  return {
    banner: getBanner(capture, retry.run),
    openRow:
      spreadsheet && hasRow
        ? () => openUrl(getRowUrl(spreadsheet, getCaptureTarget(capture), capture.sheetRow))
        : null,
    edit: () => router.navigate(`/review/${encodeURIComponent(capture.id)}`),
    remove: remove.run,
  };
}
