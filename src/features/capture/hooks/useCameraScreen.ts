import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type RefObject } from 'react';

import { useToast } from '@/components';
import type { CameraHandle } from '@/device/device';
import type { CaptureKind } from '@/domain/records';
import { useAsyncAction } from '@/features/app';
import { useAccount, useGoBack } from '@/hooks';
import { addFiles, createDraftTarget, MAX_BATCH_SIZE } from '@/services/drafts';
import { captureStrings } from '@/strings/capture';

import { getCropRoute, getReviewRoute, type CameraParams } from '../routes';
import { MAX_PAGE_COUNTS, useFileImport, type FileImport } from './useFileImport';
import { usePermissionGate, type PermissionGate } from './usePermissionGate';

/** `several` makes a draft of each photo; `pages` puts all photos into one draft. */
export type CameraMode = 'single' | 'several' | 'pages';

export type CameraStatus = 'starting' | 'ready' | 'failed';

export interface CameraScreenModel {
  kind: CaptureKind;
  permission: PermissionGate;
  status: CameraStatus;
  setStatus(status: CameraStatus): void;
  mode: CameraMode;
  /** Null once a photo is taken, and while a photo is being added to an existing draft. */
  setMode: ((mode: CameraMode) => void) | null;
  isTorchOn: boolean;
  toggleTorch(): void;
  photoCount: number;
  /** The newest photo of a series. */
  lastPhotoUri: string | null;
  canTakePhoto: boolean;
  takePhoto(): void;
  finish(): void;
  close(): void;
  openGallery(): void;
  grouping: FileImport['grouping'];
}

export function useCameraScreen(cameraRef: RefObject<CameraHandle | null>): CameraScreenModel {
  const params = useLocalSearchParams<CameraParams>();
  const kind = params.kind === 'card' ? 'card' : 'receipt';
  const { draftId } = params;
  const account = useAccount();
  const router = useRouter();
  const showToast = useToast();
  const goBack = useGoBack();
  const permission = usePermissionGate('camera');
  const photos = usePermissionGate('photos');
  const fileImport = useFileImport({ kind, draftId, navigate: router.replace, onAdded: goBack });
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [mode, setMode] = useState<CameraMode>('single');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [photoCount, setPhotoCount] = useState(0);
  const [lastPhotoUri, setLastPhotoUri] = useState<string | null>(null);
  const [firstTarget] = useState(() => createDraftTarget(account, kind, draftId));

  function finish(): void {
    router.replace(getReviewRoute({ id: firstTarget.draftId, stack: firstTarget.batchId }));
  }

  const shutter = useAsyncAction(async () => {
    const photo = await cameraRef.current?.takePhoto().catch(() => undefined);
    if (!photo) return showToast({ tone: 'error', message: captureStrings.camera.shotFailed });

    if (mode === 'single') {
      await addFiles(account, firstTarget, [photo], 'awaitingCrop');
      const next = draftId ? 'back' : 'review';
      return router.replace(getCropRoute({ draftId: firstTarget.draftId, source: 'camera', next }));
    }

    // Each photo is stored at once, so a series survives a killed app.
    const startsNewDraft = mode === 'several' && photoCount > 0;
    const target = startsNewDraft
      ? { ...firstTarget, draftId: account.device.crypto.createUuid() }
      : firstTarget;
    await addFiles(account, target, [photo]);
    setPhotoCount(photoCount + 1);
    setLastPhotoUri(photo.uri);
    if (photoCount + 1 === (mode === 'pages' ? MAX_PAGE_COUNTS[kind] : MAX_BATCH_SIZE)) finish();
  });

  return {
    kind,
    permission,
    status,
    setStatus,
    mode,
    setMode: photoCount === 0 && !draftId ? setMode : null,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    photoCount,
    lastPhotoUri,
    canTakePhoto: status === 'ready' && !shutter.isRunning && !fileImport.isImporting,
    takePhoto: shutter.run,
    finish,
    close: goBack,
    openGallery: () => photos.runIfAllowed(fileImport.pickImages),
    grouping: fileImport.grouping,
  };
}
