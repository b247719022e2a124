import type { Href } from 'expo-router';

import { useToast } from '@/components';
import { MAX_BATCH_SIZE, type BatchResult } from '@/services/drafts';
import { captureStrings } from '@/strings/capture';
import { getFailureMessage } from '@/strings/errors';

import { getReviewRoute } from '../routes';

/** Returns a function that opens an imported batch for review and reports the files left out. */
export function useBatchOpener(navigate: (route: Href) => void): (batch: BatchResult) => void {
  const showToast = useToast();
  return ({ batchId, draftIds: [firstDraftId], skippedCount, failureCode }) => {
    if (skippedCount > 0) {
      const reason = failureCode
        ? getFailureMessage(failureCode)
        : captureStrings.batchLimit(MAX_BATCH_SIZE);
      showToast({ tone: 'error', message: captureStrings.skippedFiles(skippedCount, reason) });
    }
    if (firstDraftId) navigate(getReviewRoute({ id: firstDraftId, stack: batchId }));
  };
}
