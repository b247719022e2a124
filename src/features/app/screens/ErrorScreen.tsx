import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { EmptyState, Screen } from '@/components';
import { useDevice } from '@/hooks';
import { appStrings } from '@/strings/app';
import { commonStrings } from '@/strings/common';

/** The root error boundary. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const device = useDevice();
  useEffect(() => device.reportError(error), [device, error]);
  return (
    <Screen>
      <EmptyState
        illustration="error"
        {...appStrings.crash}
        action={{ label: commonStrings.tryAgain, onPress: retry }}
      />
    </Screen>
  );
}
