import type { Href } from 'expo-router';

import { useToast } from '@/components';
import { MAX_BATCH_SIZE, type BatchResult } from '@/services/drafts';
import { captureStrings } from '@/strings/capture';

import { getReviewRoute } from '../routes';

/** Returns a function that opens an imported batch for review and reports the files left out. */
export function useBatchOpener(navigate: (route: Href) => void): (batch: BatchResult) => void {
  const showToast = useToast();
  return ({ batchId, draftIds: [firstDraftId], skippedCount }) => {
    if (skippedCount > 0) {
      showToast({
        tone: 'error',
        message: captureStrings.skippedFiles(skippedCount, MAX_BATCH_SIZE),
      });
    }
    if (firstDraftId) navigate(getReviewRoute({ id: firstDraftId, stack: batchId }));
  };
}
