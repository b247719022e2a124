import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Device } from '@/device/device';
import { createApp } from '@/services/lifecycle';

import { AppRoot } from './components/AppRoot';

/** Called by an entry point while the bundle loads, with or without a screen to render into. */
export function startApp(device: Device): void {
  const app = createApp(device);
  const routes = require.context('../../../app', true, /\.tsx?$/);
  SplashScreen.preventAutoHideAsync().catch(device.reportError);

  registerRootComponent(() => (
    <AppRoot app={app}>
      <ExpoRoot context={routes} />
    </AppRoot>
  ));
}
