import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { BottomSheet, type OverlayControls } from '@/components';
import { Stack } from '@/design-system';
import type { CaptureKind } from '@/domain/records';
import { useAsyncAction } from '@/features/app';
import { useAccount } from '@/hooks';
import { createManualDraft } from '@/services/drafts';
import { captureStrings } from '@/strings/capture';

import { useFileImport } from '../hooks/useFileImport';
import { usePermissionGate } from '../hooks/usePermissionGate';
import { getCameraRoute, getReviewRoute } from '../routes';
import { GroupingSheet } from './GroupingSheet';
import { SourceRow } from './SourceRow';

const strings = captureStrings.source;

interface SourceSheetProps {
  kind: CaptureKind;
  /** The draft to add a photo to. Without it, the sheet starts a new capture. */
  draftId?: string;
  controls: OverlayControls;
}

export function SourceSheet({ kind, draftId, controls }: SourceSheetProps): ReactElement {
  const account = useAccount();
  const router = useRouter();
  const camera = usePermissionGate('camera');
  const photos = usePermissionGate('photos');
  const fileImport = useFileImport({ kind, draftId, navigate: router.push });
  const manualEntry = useAsyncAction(async () => {
    router.push(getReviewRoute({ id: await createManualDraft(account, kind) }));
  });

  function openCamera(): void {
    router.push(getCameraRoute(draftId ? { kind, draftId } : { kind }));
  }

  return (
    <>
      <BottomSheet
        title={draftId ? strings.addPhotoTitle : strings.titles[kind]}
        {...controls.props}
      >
        <Stack>
          <SourceRow
            icon="camera"
            title={strings.camera}
            caption={draftId ? strings.addPhotoCaptions[kind] : strings.cameraCaption}
            access={camera.access}
            onPress={() => camera.runIfAllowed(() => controls.closeThen(openCamera))}
          />
          <SourceRow
            icon="images"
            title={strings.gallery}
            caption={strings.galleryCaption(fileImport.limit)}
            access={photos.access}
            onPress={() => photos.runIfAllowed(() => controls.closeThen(fileImport.pickImages))}
          />
          <SourceRow
            icon="file-text"
            title={strings.files}
            caption={strings.filesCaption}
            onPress={() => controls.closeThen(fileImport.pickDocuments)}
          />
          {!draftId && (
            <SourceRow
              icon="keyboard"
              title={strings.manual}
              caption={strings.manualCaption}
              onPress={() => controls.closeThen(manualEntry.run)}
            />
          )}
        </Stack>
      </BottomSheet>
      <GroupingSheet {...fileImport.grouping} />
    </>
  );
}
