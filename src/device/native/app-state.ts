import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../device';

export const appState: AppState = {
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) => {
      // iOS is `inactive` under a system prompt or the app switcher, with the app still on screen.
      if (status !== 'inactive') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
