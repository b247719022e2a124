import { useOverlay, type OverlayControls } from '@/components';
import type { BoundingBox, Draft, DraftImage } from '@/domain/records';
import { useAsyncAction } from '@/features/app';
import { useAccount } from '@/hooks';
import { isPdf, MAX_IMAGE_COUNT, removeDraftImages } from '@/services/drafts';

import type { ImagePanelProps } from '../components/ImagePanel';
import { usePages } from './usePages';

export interface DraftImages {
  /** Null if the draft has no image. */
  panel: ImagePanelProps | null;
  sourceSheet: OverlayControls;
  removeDialog: OverlayControls;
  removeShownImage(): void;
  removeUnusableFiles(): void;
}

function isUnusable({ stage, hasConversionFailed }: DraftImage): boolean {
  return stage === 'rejected' || (stage === 'unconverted' && hasConversionFailed);
}

export function useDraftImages(
  draft: Draft,
  highlight: BoundingBox | null,
  isScanning: boolean,
): DraftImages {
  const account = useAccount();
  const sourceSheet = useOverlay();
  const removeDialog = useOverlay();
  const pages = usePages(draft.images.length, highlight);
  const image = draft.images[pages.index];
  const removal = useAsyncAction((shouldRemove: (image: DraftImage) => boolean) =>
    removeDraftImages(account, draft.id, shouldRemove),
  );

  return {
    panel: image
      ? {
          uri: isPdf(image) ? null : account.device.files.getUri(image.fileName),
          isOriginal: image.stage !== 'converted',
          pages,
          highlight,
          isScanning,
          onAdd: pages.count < MAX_IMAGE_COUNT ? sourceSheet.open : undefined,
          onRemove: pages.count > 1 ? removeDialog.open : undefined,
        }
      : null,
    sourceSheet,
    removeDialog,
    removeShownImage: () =>
      removeDialog.closeThen(() => removal.run(({ fileName }) => fileName === image?.fileName)),
    removeUnusableFiles: () => removal.run(isUnusable),
  };
}
