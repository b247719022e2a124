import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/components';
import { useApp } from '@/hooks';
import { loadSession } from '@/services/lifecycle';
import { appStrings } from '@/strings/app';
import { commonStrings } from '@/strings/common';

import { useAsyncAction } from '../hooks/useAsyncAction';

/** Shown when the phone's storage cannot be read, which must not look like a sign-out. */
export function UnavailableScreen(): ReactElement {
  const app = useApp();
  const reload = useAsyncAction(() => loadSession(app));
  return (
    <Screen>
      <EmptyState
        illustration="error"
        {...appStrings.unavailable}
        action={{ label: commonStrings.tryAgain, onPress: reload.run, isLoading: reload.isRunning }}
      />
    </Screen>
  );
}
