import type { ReactElement } from 'react';

import { Dialog, Row, useOverlay } from '@/components';
import { useAsyncAction } from '@/features/app';
import { useApp } from '@/hooks';
import { signOut } from '@/services/session';
import { settingsStrings, signOutStrings as strings } from '@/strings/settings';

export function SignOutRow({ unsyncedCount }: { unsyncedCount: number }): ReactElement {
  const app = useApp();
  const dialog = useOverlay();
  const signOutAction = useAsyncAction(() => signOut(app));
  const hasUnsynced = unsyncedCount > 0;

  return (
    <>
      <Row
        icon="log-out"
        title={settingsStrings.signOut}
        subtitle={settingsStrings.getSignOutCaption(unsyncedCount)}
        isDisabled={signOutAction.isRunning}
        trailing={null}
        onPress={dialog.open}
      />
      <Dialog
        {...dialog.props}
        title={hasUnsynced ? strings.getUnsyncedTitle(unsyncedCount) : strings.title}
        message={hasUnsynced ? strings.unsyncedMessage : strings.message}
        confirm={{
          label: hasUnsynced ? strings.confirmUnsynced : strings.confirm,
          isDestructive: hasUnsynced,
          onPress: () => dialog.closeThen(signOutAction.run),
        }}
      />
    </>
  );
}
