import { useImperativeHandle, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraProps } from '@/device/device';

import { getPhoneState, subscribeToPhoneState } from '../phone-state';
import { DEFAULT_CAMERA_SAMPLE, getSampleUri } from '../samples';
import { images } from './images';
import { assertPermission } from './permissions';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;
/** Centres the sample in the guides, which sit above the shutter. */
const SAMPLE_HEIGHT = '89%';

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
    <View
      style={[style, { overflow: 'hidden', filter: isTorchOn ? 'brightness(1.2)' : undefined }]}
    >
      {/* Fills the frame, as a real viewfinder does, around a sample of another shape. */}
      <img
        src={uri}
        alt=""
        style={{ ...FILL_STYLE, objectFit: 'cover', filter: 'blur(40px) brightness(0.6)' }}
      />
      <img
        src={uri}
        alt=""
        onLoad={onReady}
        onError={onError}
        style={{ ...FILL_STYLE, height: SAMPLE_HEIGHT, objectFit: 'contain' }}
      />
    </View>
  );
}
