import { useEffect, useState } from 'react';

import type { Capture } from '@/domain/records';
import { useAccount, useAppSelector } from '@/hooks';
import { loadCaptureImage } from '@/services/captures';

export interface CaptureImageState {
  /** Null while the image is downloading, after a failure, and for a PDF that has not synced. */
  uri: string | null;
  isLoading: boolean;
  hasFailed: boolean;
  retry: () => void;
}

/** The local file of a capture's image. An image that this phone lacks is downloaded first. */
export function useCaptureImage(capture: Capture, imageIndex: number): CaptureImageState {
  const account = useAccount();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number | null>(null);
  const image = capture.images[imageIndex];
  const fileName = image?.mimeType.startsWith('image/') ? image.fileName : null;
  const needsDownload = !fileName && Boolean(image?.mediaKey);

  useEffect(() => {
    if (!needsDownload || !isOnline) return;
    loadCaptureImage(account, capture.id, imageIndex).catch(() => setFailedAttempt(attemptCount));
  }, [account, capture.id, imageIndex, needsDownload, isOnline, attemptCount]);

  const hasFailed = needsDownload && (!isOnline || failedAttempt === attemptCount);
  return {
    uri: fileName ? account.device.files.getUri(fileName) : null,
    isLoading: needsDownload && !hasFailed,
    hasFailed,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
