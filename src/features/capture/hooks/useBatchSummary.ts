import { useToast } from '@/components';
import { selectReadingPause } from '@/data/drafts-slice';
import { playHaptic } from '@/design-system';
import type { Draft } from '@/domain/records';
import { useAsyncAction, type AsyncAction } from '@/features/app';
import { useAccount, useAppSelector } from '@/hooks';
import { canRetryDraft, retryDraft, saveReadyDrafts } from '@/services/drafts';
import { captureStrings } from '@/strings/capture';

import { useDraftAssessor } from './useDraftAssessor';

export interface BatchSummaryModel {
  isPaused: boolean;
  unreadCount: number;
  readyCount: number;
  retryableCount: number;
  saveAll: AsyncAction;
  retryAll: AsyncAction;
}

export function useBatchSummary(drafts: Draft[], onBeforeSave?: () => void): BatchSummaryModel {
  const account = useAccount();
  const showToast = useToast();
  const assess = useDraftAssessor();
  const readyIds = drafts.filter((draft) => assess(draft).state === 'ready').map(({ id }) => id);
  const retryableDrafts = drafts.filter(canRetryDraft);

  return {
    isPaused: useAppSelector(selectReadingPause) !== null,
    unreadCount: drafts.filter(({ status }) => status === 'extracting').length,
    readyCount: readyIds.length,
    retryableCount: retryableDrafts.length,
    saveAll: useAsyncAction(async () => {
      onBeforeSave?.();
      const savedCount = await saveReadyDrafts(account, readyIds);
      playHaptic('success');
      showToast({ message: captureStrings.drafts.savedCount(savedCount) });
    }),
    retryAll: useAsyncAction(() =>
      Promise.all(retryableDrafts.map(({ id }) => retryDraft(account, id))),
    ),
  };
}
