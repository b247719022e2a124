import type { Href } from 'expo-router';
import { useState } from 'react';

import { useOverlay, useToast, type OverlayControls } from '@/components';
import { selectDraft } from '@/data/drafts-slice';
import type { SourceFile } from '@/device/device';
import type { CaptureKind } from '@/domain/records';
import { useAsyncAction } from '@/features/app';
import { useAccount, useAppSelector } from '@/hooks';
import {
  addFiles,
  createDraftTarget,
  importBatch,
  isPdf,
  MAX_BATCH_SIZE,
  MAX_IMAGE_COUNT,
} from '@/services/drafts';
import { captureStrings } from '@/strings/capture';

import { getCropRoute, getReviewRoute } from '../routes';
import { useBatchOpener } from './useBatchOpener';

/** The most photos that can plausibly show one document. */
export const MAX_PAGE_COUNTS: Record<CaptureKind, number> = { receipt: MAX_IMAGE_COUNT, card: 2 };

interface FileImportOptions {
  kind: CaptureKind;
  /** The draft to add to. Without it, new drafts are created. */
  draftId?: string;
  navigate: (route: Href) => void;
  /** Called when files were added to `draftId` and no screen follows. */
  onAdded?: () => void;
}

export interface FileImport {
  /** The most files that one pick can add. */
  limit: number;
  isImporting: boolean;
  pickImages(): void;
  pickDocuments(): void;
  grouping: {
    kind: CaptureKind;
    fileCount: number;
    sheet: OverlayControls['props'];
    importSeparately(): void;
    importTogether(): void;
  };
}

/** Picks files and leads to Crop for one photo, or to Review for a PDF or several photos. */
export function useFileImport({ kind, draftId, navigate, onAdded }: FileImportOptions): FileImport {
  const account = useAccount();
  const showToast = useToast();
  const openBatch = useBatchOpener(navigate);
  const groupingSheet = useOverlay();
  const [ungroupedFiles, setUngroupedFiles] = useState<SourceFile[]>([]);
  const imageCount = useAppSelector((state) =>
    draftId ? (selectDraft(state, draftId)?.images.length ?? 0) : 0,
  );
  const limit = draftId ? MAX_IMAGE_COUNT - imageCount : MAX_BATCH_SIZE;

  async function importTogether(files: SourceFile[]): Promise<void> {
    const target = createDraftTarget(account, kind, draftId);
    const needsCrop = files.length === 1 && !files.some(isPdf);
    await addFiles(account, target, files, needsCrop ? 'awaitingCrop' : 'unconverted');
    if (needsCrop) {
      const next = draftId ? 'back' : 'review';
      navigate(getCropRoute({ draftId: target.draftId, source: 'picker', next }));
    } else if (draftId) {
      onAdded?.();
    } else {
      navigate(getReviewRoute({ id: target.draftId }));
    }
  }

  async function importSeparately(files: SourceFile[]): Promise<void> {
    openBatch(await importBatch(account, kind, files));
  }

  async function importPicked(files: SourceFile[]): Promise<void> {
    if (files.length === 0) return;
    if (draftId && files.length > limit) {
      showToast({ tone: 'error', message: captureStrings.tooManyImages(MAX_IMAGE_COUNT) });
    } else if (draftId || files.length === 1) {
      await importTogether(files);
    } else if (files.length > MAX_PAGE_COUNTS[kind] || files.some(isPdf)) {
      await importSeparately(files);
    } else {
      setUngroupedFiles(files);
      groupingSheet.open();
    }
  }

  const { run, isRunning } = useAsyncAction((task: () => Promise<void>) => task());
  const { picker } = account.device;
  return {
    limit,
    isImporting: isRunning,
    pickImages: () => run(() => picker.pickImages(limit).then(importPicked)),
    pickDocuments: () => run(() => picker.pickDocuments().then(importPicked)),
    grouping: {
      kind,
      fileCount: ungroupedFiles.length,
      sheet: groupingSheet.props,
      importSeparately: () =>
        groupingSheet.closeThen(() => run(() => importSeparately(ungroupedFiles))),
      importTogether: () =>
        groupingSheet.closeThen(() => run(() => importTogether(ungroupedFiles))),
    },
  };
}
