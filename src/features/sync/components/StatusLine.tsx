import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, IconTile } from '@/components';
import { Inline, spacing, Stack, Text, useAnnouncement, useTheme } from '@/design-system';

import type { SyncStatus } from '../describe-status';

const ICON_SIZE = 48;

export function StatusLine({
  icon,
  tone,
  title,
  detail,
  retryLabel,
  onRetry,
}: SyncStatus & { onRetry: () => void }): ReactElement {
  const { isLargeText } = useTheme();
  // A running count would interrupt the screen reader after every batch.
  useAnnouncement(useIsFocused() && tone !== 'info' ? title : null);
  return (
    <Stack gap="md" style={{ paddingVertical: spacing.sm }}>
      <Inline role="status" gap="md">
        {!isLargeText && <IconTile icon={icon} tone={tone} size={ICON_SIZE} isRound />}
        <Stack flex={1}>
          <Text variant="heading">{title}</Text>
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        </Stack>
      </Inline>
      {retryLabel && (
        <Button label={retryLabel} size="medium" icon="refresh-cw" onPress={onRetry} />
      )}
    </Stack>
  );
}
