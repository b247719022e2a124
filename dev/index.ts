import '@expo/metro-runtime';

import { startApp } from '@/features/app';

import { renderControlPanel } from './control-panel/render-control-panel';
import { installPhoneControls } from './phone-controls';
import { createFakeDevice } from './stand-ins/fake-device';

const MIN_CONTROL_PANEL_WINDOW_WIDTH = 820;

async function startPhone(): Promise<void> {
  const fakeDevice = await createFakeDevice();
  startApp(fakeDevice);
  installPhoneControls();
}

// A wide window shows the control panel, which loads this same page in a phone-sized iframe.
if (window === window.top && window.innerWidth >= MIN_CONTROL_PANEL_WINDOW_WIDTH) {
  renderControlPanel();
} else {
  void startPhone();
}
