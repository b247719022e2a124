import type { ReactElement } from 'react';

import { EmptyState, Screen, Spinner } from '@/components';
import { selectSyncBlocker } from '@/data/selectors';
import { useAsyncAction } from '@/features/app';
import { useApp, useAppSelector } from '@/hooks';
import { signIn } from '@/services/session';
import { deleteAllStrings as strings } from '@/strings/settings';

/** Stays up until the server confirms the deletion, so success is never reported early. */
export function DeletingAccountScreen(): ReactElement {
  const app = useApp();
  const blocker = useAppSelector(selectSyncBlocker);
  const signInAgain = useAsyncAction(() => signIn(app));

  function renderState(): ReactElement {
    if (blocker === 'offline' || blocker === 'unreachable') {
      return <EmptyState illustration="offline" {...strings.offline} />;
    }
    if (blocker === 'signInExpired') {
      const { run, isRunning } = signInAgain;
      const action = { label: strings.signInExpired.action, onPress: run, isLoading: isRunning };
      return <EmptyState illustration="deletion" {...strings.signInExpired} action={action} />;
    }
    return (
      <EmptyState illustration="deletion" {...strings.progress}>
        <Spinner />
      </EmptyState>
    );
  }

  return <Screen>{renderState()}</Screen>;
}
