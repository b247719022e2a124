import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastProvider } from '@/components';
import { ThemeProvider } from '@/design-system';
import { AppReactContext } from '@/hooks';
import type { AppContext } from '@/services/context';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** What a shared component needs. */
export function UiProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <ThemeProvider>
        <GestureHandlerRootView>
          <ToastProvider>{children}</ToastProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

/** What a screen needs, apart from the router. Pass it as the `wrapper` of `renderRouter`. */
export function createAppWrapper(
  app: AppContext,
): (props: { children: ReactNode }) => ReactElement {
  return function AppWrapper({ children }) {
    return (
      <AppReactContext value={app}>
        <StoreProvider store={app.store}>
          <UiProviders>{children}</UiProviders>
        </StoreProvider>
      </AppReactContext>
    );
  };
}

export function renderWithApp(element: ReactElement, app: AppContext): ReturnType<typeof render> {
  return render(element, { wrapper: createAppWrapper(app) });
}
