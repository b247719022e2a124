import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { selectAppStage } from '@/data/selectors';
import { ThemeProvider } from '@/design-system';
import { AppReactContext, useAppSelector } from '@/hooks';
import type { AppContext } from '@/services/context';
import { startForeground } from '@/services/lifecycle';

/** Keeps the splash screen up until the route guards know where the user belongs. */
function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const isLoading = useAppSelector((state) => selectAppStage(state) === 'loading');
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);
  return isLoading ? null : children;
}

export function AppRoot({ app, children }: { app: AppContext; children: ReactNode }): ReactElement {
  useEffect(() => startForeground(app), [app]);
  return (
    <AppReactContext value={app}>
      <StoreProvider store={app.store}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <KeyboardProvider>
            <ThemeProvider>
              <SessionGate>{children}</SessionGate>
            </ThemeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </AppReactContext>
  );
}
