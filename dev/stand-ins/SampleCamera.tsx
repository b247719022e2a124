import { useImperativeHandle, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraProps } from '@/device/device';

import { getPhoneState, subscribeToPhoneState } from '../phone-state';
import { DEFAULT_CAMERA_SAMPLE, getSampleUri } from '../samples';
import { images } from './images';
import { assertPermission } from './permissions';

/** A viewfinder that shows the sample chosen in the control panel. */
export function SampleCamera({
  ref,
  isTorchOn,
  onReady,
  onError,
  style,
}: CameraProps): ReactElement {
  const { cameraSample } = useSyncExternalStore(subscribeToPhoneState, getPhoneState);
  const uri = getSampleUri(cameraSample ?? DEFAULT_CAMERA_SAMPLE);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      assertPermission('camera');
      return images.transform(uri, {});
    },
  }));

  return (
    <View style={style}>
      <img
        src={uri}
        alt=""
        onLoad={onReady}
        onError={onError}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'contain',
          filter: isTorchOn ? 'brightness(1.2)' : undefined,
        }}
      />
    </View>
  );
}
