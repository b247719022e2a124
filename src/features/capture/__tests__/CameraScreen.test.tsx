import { fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { useEffect, useImperativeHandle } from 'react';

import { createAppWrapper } from '@/testing/render-with-app';
import { createTestApp } from '@/testing/test-app';

import { CameraScreen } from '..';

const PHOTO = { uri: 'file:///cache/photo.jpg', mimeType: 'image/jpeg', width: 3, height: 4 };

/** `event` is the callback that the camera calls once it is mounted. */
function createCamera(event, takePhoto = async () => PHOTO) {
  return function TestCamera({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    const callback = props[event];
    useEffect(() => void callback?.(), [callback]);
    return null;
  };
}

async function renderCamera(device) {
  const { app, account } = await createTestApp({ device });
  await renderRouter(
    { camera: CameraScreen, crop: () => null },
    { initialUrl: '/camera?kind=receipt', wrapper: createAppWrapper(app) },
  );
  return account;
}

function getShutter() {
  return screen.getByRole('button', { name: 'Take photo' });
}

afterEach(() => jest.useRealTimers());

test('the shutter is disabled until the camera is ready', async () => {
  await renderCamera({ Camera: createCamera(null) });

  expect(getShutter()).toBeDisabled();
});

test('a single photo is stored before Crop opens', async () => {
  const account = await renderCamera({ Camera: createCamera('onReady') });

  await fireEvent.press(getShutter());

  await waitFor(() =>
    expect(account.database.list('drafts')).toMatchObject([
      { images: [{ stage: 'awaitingCrop' }] },
    ]),
  );
});

test('a failed shot is reported', async () => {
  await renderCamera({ Camera: createCamera('onReady', () => Promise.reject(new Error('busy'))) });

  await fireEvent.press(getShutter());

  expect(await screen.findByText('The photo wasn’t taken. Try again.')).toBeOnTheScreen();
});

test('a camera that does not start offers the gallery', async () => {
  await renderCamera({ Camera: createCamera('onError') });

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
});

test('a blocked camera leads to the system settings', async () => {
  const permissions = { getStatus: async () => 'blocked', openSystemSettings: jest.fn() };
  await renderCamera({ permissions });

  await fireEvent.press(screen.getByRole('button', { name: 'Allow in system settings' }));

  expect(permissions.openSystemSettings).toHaveBeenCalledTimes(1);
});
