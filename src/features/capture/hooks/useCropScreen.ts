import { router, useLocalSearchParams, usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { selectDraft } from '@/data/drafts-slice';
import {
  FULL_CROP,
  moveEdges,
  rotateCrop,
  type Crop,
  type CropEdge,
  type Size,
} from '@/domain/crop';
import { useAsyncAction } from '@/features/app';
import { useAccount, useAppSelector, useGoBack } from '@/hooks';
import {
  confirmCrop,
  discardDraft,
  findImageAwaitingCrop,
  removeDraftImages,
} from '@/services/drafts';

import { getCameraRoute, getReviewRoute, type CropParams } from '../routes';

export type MoveEdges = (edges: readonly CropEdge[], deltaX: number, deltaY: number) => void;

export interface CropScreenModel {
  /** Null until the photo has been measured. */
  photo: { uri: string; size: Size } | null;
  crop: Crop;
  moveEdges: MoveEdges;
  rotate(): void;
  reset(): void;
  isBusy: boolean;
  confirm(): void;
  cancel(): void;
  /** Null for a photo that did not come from the camera. */
  retake: (() => void) | null;
}

type Outcome = 'confirmed' | 'cancelled' | 'retake';

export function useCropScreen(): CropScreenModel {
  const { draftId, source, next } = useLocalSearchParams<CropParams>();
  const account = useAccount();
  const goBack = useGoBack();
  const currentDraft = useAppSelector((state) => selectDraft(state, draftId));
  // Cancelling deletes the draft while this screen is still on display.
  const [draft] = useState(currentDraft);
  const fileName = findImageAwaitingCrop(draft)?.fileName;
  const [photo, setPhoto] = useState<CropScreenModel['photo']>(null);
  const [crop, setCrop] = useState(FULL_CROP);
  const [outcome, setOutcome] = useState<Outcome | null>(fileName ? null : 'cancelled');

  const finish = useAsyncAction(async (result: Outcome) => {
    if (result === 'confirmed') await confirmCrop(account, draftId, crop);
    else if (next === 'back')
      await removeDraftImages(account, draftId, (image) => image.fileName === fileName);
    else await discardDraft(account, draftId);
    setOutcome(result);
  });

  // Android's back button and the iOS swipe must delete the unused photo too.
  usePreventRemove(outcome === null, () => finish.run('cancelled'));

  const leave = useEffectEvent(() => {
    if (outcome === 'retake' && draft) {
      router.replace(getCameraRoute({ kind: draft.kind, ...(next === 'back' && { draftId }) }));
    } else if (outcome === 'confirmed' && next !== 'back') {
      router.replace(getReviewRoute({ id: draftId }));
    } else {
      goBack();
    }
  });
  useEffect(() => {
    if (outcome) leave();
  }, [outcome]);

  // A file that cannot be shown cannot be cropped. Review explains it and offers a retry.
  const skipCrop = useEffectEvent(() => finish.run('confirmed'));
  useEffect(() => {
    if (!fileName) return;
    const uri = account.device.files.getUri(fileName);
    account.device.images.getSize(uri).then(
      (size) => setPhoto({ uri, size }),
      () => skipCrop(),
    );
  }, [account, fileName]);

  return {
    photo,
    crop,
    moveEdges: (edges, deltaX, deltaY) =>
      setCrop(({ rotation, region }) => ({
        rotation,
        region: moveEdges(region, edges, deltaX, deltaY),
      })),
    rotate: () => setCrop(rotateCrop),
    reset: () => setCrop(FULL_CROP),
    isBusy: finish.isRunning || outcome !== null,
    confirm: () => finish.run('confirmed'),
    cancel: () => finish.run('cancelled'),
    retake: source === 'camera' ? () => finish.run('retake') : null,
  };
}
