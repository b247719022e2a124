import type { ReactElement } from 'react';

import { Button, EmptyState, Header, Screen } from '@/components';
import { captureStrings } from '@/strings/capture';
import { commonStrings } from '@/strings/common';

import type { CameraScreenModel } from '../hooks/useCameraScreen';

const strings = captureStrings.camera;

/** Shown when the permission is missing or the camera does not start. */
export function CameraUnavailable({ model }: { model: CameraScreenModel }): ReactElement {
  const { access, runIfAllowed } = model.permission;
  const needsPermission = access === 'notAsked' || access === 'refused';
  const actionLabels = {
    notAsked: strings.allow,
    refused: commonStrings.allowInSettings,
    allowed: commonStrings.tryAgain,
    unavailable: commonStrings.tryAgain,
  };
  return (
    <Screen header={<Header isForm title={strings.title} onBack={model.close} />}>
      <EmptyState
        illustration="camera"
        title={needsPermission ? strings.deniedTitle : strings.failedTitle}
        message={needsPermission ? strings.deniedMessage : strings.failedMessage}
        action={{
          label: actionLabels[access],
          onPress: () => runIfAllowed(() => model.setStatus('starting')),
        }}
      >
        <Button
          variant="text"
          size="medium"
          label={captureStrings.source.gallery}
          onPress={model.openGallery}
        />
      </EmptyState>
    </Screen>
  );
}
