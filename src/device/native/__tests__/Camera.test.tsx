import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { Camera } from '../Camera';

const mockTakePictureAsync = jest.fn();
const mockCameraView = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView(props) {
    jest
      .requireActual('react')
      .useImperativeHandle(props.ref, () => ({ takePictureAsync: mockTakePictureAsync }));
    mockCameraView(props);
    return null;
  },
}));

async function renderCamera(props = {}) {
  const ref = createRef();
  await render(
    <Camera ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} {...props} />,
  );
  return { camera: ref.current, viewProps: mockCameraView.mock.lastCall[0] };
}

it('returns the picture as a JPEG with its size', async () => {
  const picture = { uri: 'file:///cache/a.jpg', width: 3024, height: 4032 };
  mockTakePictureAsync.mockResolvedValue({ ...picture, format: 'jpg' });
  const { camera } = await renderCamera();
  expect(await camera.takePhoto()).toEqual({ ...picture, mimeType: 'image/jpeg' });
});

it('rejects a photo after the preview has closed', async () => {
  const { camera } = await renderCamera();
  await screen.unmount();
  await expect(camera.takePhoto()).rejects.toThrow('without a running camera');
});

it('lights the torch of the back camera', async () => {
  const { viewProps } = await renderCamera({ isTorchOn: true });
  expect(viewProps).toMatchObject({ facing: 'back', enableTorch: true });
});

it.each([
  ['onCameraReady', 'onReady'],
  ['onMountError', 'onError'],
])('reports %s through %s', async (viewEvent, handlerName) => {
  const handler = jest.fn();
  const { viewProps } = await renderCamera({ [handlerName]: handler });
  viewProps[viewEvent]();
  expect(handler).toHaveBeenCalledTimes(1);
});
