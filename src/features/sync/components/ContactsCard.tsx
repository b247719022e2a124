import type { ReactElement } from 'react';

import { Banner, Button, Dialog } from '@/components';
import { commonStrings } from '@/strings/common';
import { getFailureMessage } from '@/strings/errors';
import { syncStrings } from '@/strings/sync';

import { useContactsCard } from '../hooks/useContactsCard';
import { PassSummary } from './PassSummary';
import { PermissionNote } from './PermissionNote';
import { SyncCard } from './SyncCard';

const strings = syncStrings.contacts;

export function ContactsCard(): ReactElement {
  const card = useContactsCard();
  const { permission, isOn, pass } = card;

  if (permission.status === 'unavailable') {
    return (
      <SyncCard icon="users-round" title={strings.title} description={syncStrings.unavailable} />
    );
  }

  return (
    <SyncCard
      icon="users-round"
      title={strings.title}
      description={strings.description}
      toggle={{
        value: isOn,
        isDisabled: permission.status === 'blocked',
        onValueChange: card.setEnabled,
      }}
    >
      <PermissionNote permission={permission} title={strings.permissionMissing} />
      {isOn && (
        <PassSummary
          pass={pass}
          count={card.syncedCount}
          lastSyncAt={card.lastSyncAt}
          labels={{ count: strings.synced, running: strings.reading, failed: strings.readFailed }}
          onRetry={card.syncNow}
        />
      )}
      {card.failedCount > 0 && (
        <Banner
          tone="error"
          title={strings.formatFailed(card.failedCount)}
          message={getFailureMessage(card.failureCode, 'Contacts')}
          action={{ label: syncStrings.retry, onPress: card.retryFailed }}
        />
      )}
      {isOn && permission.status === 'limited' && (
        <Banner
          tone="info"
          {...strings.limited}
          action={{ label: commonStrings.allowInSettings, onPress: permission.openSystemSettings }}
        />
      )}
      {isOn && pass.status !== 'failed' && (
        <Button
          variant="tinted"
          size="medium"
          icon="refresh-cw"
          label={strings.syncNow}
          isLoading={pass.status === 'running'}
          onPress={card.syncNow}
        />
      )}
      <Dialog
        isVisible={card.isConsentVisible}
        title={strings.consent.title}
        message={strings.consent.message}
        confirm={{ label: strings.consent.confirm, onPress: card.agree }}
        onClose={card.closeConsent}
      />
    </SyncCard>
  );
}
