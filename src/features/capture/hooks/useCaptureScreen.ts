import { router } from 'expo-router';
import { useState } from 'react';

import { useOverlay, type OverlayControls } from '@/components';
import { selectDrafts } from '@/data/drafts-slice';
import { selectAccountState, selectCaptures, selectIsRestoring } from '@/data/selectors';
import type { Capture, CaptureKind, Draft } from '@/domain/records';
import { useAppSelector } from '@/hooks';

import { ALL_DRAFTS, getReviewRoute } from '../routes';
import { useIncomingFiles } from './useIncomingFiles';

const RECENT_CAPTURE_COUNT = 4;

export interface CaptureScreenModel {
  spreadsheetTitle: string | undefined;
  isFirstRun: boolean;
  /** The first read of the spreadsheet is running and has returned no capture yet. */
  isLoading: boolean;
  /** False when there are drafts or cards but no spending, which calls for no invitation. */
  hasHero: boolean;
  drafts: Draft[];
  recentCaptures: Capture[];
  sourceKind: CaptureKind;
  sourceSheet: OverlayControls;
  startCapture(kind: CaptureKind): void;
  reviewAll(): void;
  openHistory(): void;
}

export function useCaptureScreen(): CaptureScreenModel {
  const { spreadsheet } = useAppSelector(selectAccountState);
  const drafts = useAppSelector(selectDrafts);
  const captures = useAppSelector(selectCaptures);
  const hasSpending = useAppSelector((state) => !state.records.bookEntries.isEmpty());
  const isLoading = useAppSelector(selectIsRestoring) && captures.length === 0;
  const isFirstRun = !isLoading && drafts.length === 0 && captures.length === 0;
  const [sourceKind, setSourceKind] = useState<CaptureKind>('receipt');
  const sourceSheet = useOverlay();
  useIncomingFiles();

  return {
    spreadsheetTitle: spreadsheet?.title,
    isFirstRun,
    isLoading,
    hasHero: isFirstRun || isLoading || hasSpending,
    drafts,
    recentCaptures: captures.slice(0, RECENT_CAPTURE_COUNT),
    sourceKind,
    sourceSheet,
    startCapture(kind) {
      setSourceKind(kind);
      sourceSheet.open();
    },
    reviewAll() {
      if (drafts[0]) router.navigate(getReviewRoute({ id: drafts[0].id, stack: ALL_DRAFTS }));
    },
    openHistory: () => router.navigate('/history'),
  };
}
