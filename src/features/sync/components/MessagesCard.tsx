import type { ReactElement } from 'react';

import { Banner, Row, RowGroup } from '@/components';
import { Text } from '@/design-system';
import { getFailureMessage } from '@/strings/errors';
import { syncStrings } from '@/strings/sync';

import { useMessagesCard } from '../hooks/useMessagesCard';
import { ImportAlertsSheet } from './ImportAlertsSheet';
import { MessageFilterSheet } from './MessageFilterSheet';
import { PassSummary } from './PassSummary';
import { PermissionNote } from './PermissionNote';
import { SyncCard } from './SyncCard';

const strings = syncStrings.messages;

export function MessagesCard(): ReactElement {
  const card = useMessagesCard();
  const { permission, filter, editor } = card;

  if (permission.status === 'unavailable') {
    return (
      <SyncCard
        icon="message-square-text"
        title={strings.title}
        description={syncStrings.unavailable}
      >
        <Text variant="small" color="textSecondary">
          {strings.unavailableHint}
        </Text>
      </SyncCard>
    );
  }

  return (
    <SyncCard
      icon="message-square-text"
      title={strings.title}
      description={strings.description}
      toggle={{
        value: filter !== null,
        isDisabled: permission.status === 'blocked',
        onValueChange: card.setEnabled,
      }}
    >
      <PermissionNote permission={permission} title={strings.permissionMissing} />
      {filter && (
        <PassSummary
          pass={card.pass}
          count={card.loggedCount}
          lastSyncAt={card.lastSyncAt}
          labels={{ count: strings.logged, running: strings.reading, failed: strings.readFailed }}
          onRetry={card.syncNow}
        />
      )}
      {card.failedCount > 0 && (
        <Banner
          tone="error"
          title={strings.formatFailed(card.failedCount)}
          message={`${strings.formatFailedSenders(card.failedSenders)} ${getFailureMessage(card.failureCode, 'Messages')}`}
          action={{ label: syncStrings.retry, onPress: card.retryFailed }}
        />
      )}
      {filter && card.hasBackgroundStopped && (
        <Banner
          tone="warning"
          icon="battery-low"
          title={strings.backgroundStopped.title}
          message={strings.backgroundStopped.message}
          action={{
            label: strings.backgroundStopped.action,
            onPress: permission.openSystemSettings,
          }}
        />
      )}
      {filter && (
        <RowGroup isPlain>
          <Row
            icon="shield-check"
            title={strings.filterRow}
            subtitle={strings.modes[filter.mode].title}
            onPress={editor.open}
          />
          {filter.mode === 'senders' && (
            <Row
              icon="tag"
              title={strings.sendersRow}
              subtitle={filter.senders.join(', ')}
              onPress={() => editor.editSenders.run()}
            />
          )}
          <Row
            icon="download"
            title={syncStrings.importAlerts.title}
            onPress={() => card.setIsImportVisible(true)}
          />
        </RowGroup>
      )}
      <MessageFilterSheet editor={editor} />
      <ImportAlertsSheet
        isVisible={card.isImportVisible}
        onClose={() => card.setIsImportVisible(false)}
        onImport={card.importAlerts}
      />
    </SyncCard>
  );
}
