import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components';
import { selectAppStage, type AppStage } from '@/data/selectors';
import { useTheme } from '@/design-system';
import { useAppSelector } from '@/hooks';

const FIRST_ROUTE_BY_STAGE = {
  loading: '/',
  unavailable: '/unavailable',
  signedOut: '/welcome',
  deletingAccount: '/deleting-account',
  spreadsheetSetup: '/setup/spreadsheet',
  permissionsSetup: '/setup/permissions',
  home: '/',
} as const satisfies Record<AppStage, string>;

/** Each stage has its own routes. When the stage changes, its guard redirects to the first one. */
export function RootLayout(): ReactElement {
  const stage = useAppSelector(selectAppStage);
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const redirectTo = FIRST_ROUTE_BY_STAGE[stage];
  const stageOptions = { animation: 'fade' } as const;
  const formOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    // From iOS 26 a swipe anywhere goes back, which would compete with panning a zoomed image.
    fullScreenGestureEnabled: false,
  } as const;
  // The left crop handles lie in the area of the iOS back swipe, and leaving deletes the photo.
  const cropOptions = { ...formOptions, gestureEnabled: false };
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <ToastProvider>
          <Stack
            screenOptions={{
              headerShown: false,
              animation: isMotionReduced ? 'fade' : 'ios_from_right',
            }}
          >
            <Stack.Protected guard={stage === 'home'} redirectTo={redirectTo}>
              <Stack.Screen name="(tabs)" options={stageOptions} />
              <Stack.Screen name="camera" options={formOptions} />
              <Stack.Screen name="crop" options={cropOptions} />
              <Stack.Screen name="review/[id]" options={formOptions} />
              <Stack.Screen name="captures/[id]" />
              <Stack.Screen name="spending" />
              <Stack.Screen name="transactions/[id]" />
              <Stack.Screen name="paste-message" options={formOptions} />
              <Stack.Screen name="settings/spreadsheet" options={formOptions} />
              <Stack.Screen name="settings/export" options={formOptions} />
              <Stack.Screen name="settings/permissions" />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'signedOut'} redirectTo={redirectTo}>
              <Stack.Screen name="welcome" options={stageOptions} />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'spreadsheetSetup'} redirectTo={redirectTo}>
              <Stack.Screen name="setup/spreadsheet" options={stageOptions} />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'permissionsSetup'} redirectTo={redirectTo}>
              <Stack.Screen name="setup/permissions" options={stageOptions} />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'deletingAccount'} redirectTo={redirectTo}>
              <Stack.Screen name="deleting-account" options={stageOptions} />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'unavailable'} redirectTo={redirectTo}>
              <Stack.Screen name="unavailable" options={stageOptions} />
            </Stack.Protected>
          </Stack>
        </ToastProvider>
      </SafeAreaProvider>
    </NavigationThemeProvider>
  );
}
