import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';

import type { CameraProps } from '../device';

export function Camera({ ref, isTorchOn, onReady, onError, style }: CameraProps): ReactElement {
  const cameraView = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraView.current?.takePictureAsync({ quality: 0.9 });
      if (!photo) throw new Error('takePhoto was called without a running camera.');
      return { uri: photo.uri, width: photo.width, height: photo.height, mimeType: 'image/jpeg' };
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
