import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '@/components';
import { selectDrafts } from '@/data/drafts-slice';
import type { Draft } from '@/domain/records';
import { ALL_DRAFTS, type ReviewParams } from '@/features/capture';
import { useAccount, useAppSelector, useGoBack } from '@/hooks';
import { reviewStrings } from '@/strings/review';

/** Longer than a double tap, whose second half must not save the next draft unseen. */
const SETTLE_MS = 450;

export interface ReviewStack {
  /** The draft on display. After the last one it stays, while the screen closes. */
  draft: Draft | undefined;
  /** Those that are neither saved nor discarded. */
  remainingDrafts: Draft[];
  /** Counts every saved, discarded or skipped draft, so that it tells how many are left. */
  position: number;
  count: number;
  hasNext: boolean;
  /** False just after the stack has moved to another draft. */
  isSettled: boolean;
  isClosing: boolean;
  skip(): void;
  close(): void;
}

/** Walks through the drafts of `stack`, or the single draft `id`. A draft that is gone is passed. */
export function useReviewStack({ id, stack }: ReviewParams): ReviewStack {
  const account = useAccount();
  const showToast = useToast();
  const goBack = useGoBack();
  const drafts = useAppSelector(selectDrafts);
  const [draftIds] = useState(() =>
    drafts
      .filter((draft) => draft.id === id || stack === ALL_DRAFTS || draft.batchId === stack)
      .map((draft) => draft.id),
  );
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [isCloseRequested, setIsCloseRequested] = useState(false);

  const remainingDrafts = drafts.filter((draft) => draftIds.includes(draft.id));
  const pendingDrafts = remainingDrafts.filter((draft) => !skippedIds.includes(draft.id));
  const [currentDraft, nextDraft] = pendingDrafts;
  const [shownDraft, setShownDraft] = useState(currentDraft);
  if (currentDraft && currentDraft !== shownDraft) setShownDraft(currentDraft);

  const shownId = shownDraft?.id;
  const [settledId, setSettledId] = useState(shownId);
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(shownId), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [shownId]);

  const leave = useEffectEvent(() => {
    // Signing out removes the drafts too, and the route guard leaves the screen.
    if (account.signal.aborted) return;
    const saved = draftIds.flatMap((draftId) => account.database.get('captures', draftId) ?? []);
    if (isCloseRequested || !saved[0]) return goBack();
    const message =
      saved.length > 1
        ? reviewStrings.savedCount(saved.length)
        : reviewStrings.saved[saved[0].kind];
    showToast({ message });
    router.dismissTo('/history');
  });
  const isClosing = isCloseRequested || !currentDraft;
  useEffect(() => {
    if (isClosing) leave();
  }, [isClosing]);

  return {
    draft: shownDraft,
    remainingDrafts,
    position: Math.min(draftIds.length - pendingDrafts.length + 1, draftIds.length),
    count: draftIds.length,
    hasNext: nextDraft !== undefined,
    isSettled: settledId === shownId,
    isClosing,
    skip: () => currentDraft && setSkippedIds([...skippedIds, currentDraft.id]),
    close: () => setIsCloseRequested(true),
  };
}
