import type { ReactElement } from 'react';

import { Badge, Button, IconTile, Switch } from '@/components';
import {
  Card,
  Inline,
  spacing,
  Stack,
  Text,
  useTheme,
  type IconName,
  type Tone,
} from '@/design-system';
import type { PermissionName, PermissionStatus } from '@/device/device';
import { useAsyncAction } from '@/features/app';
import { usePermission } from '@/hooks';
import { commonStrings } from '@/strings/common';
import { permissionStrings as strings } from '@/strings/onboarding';

const STATUS_TONES: Record<PermissionStatus, Tone> = {
  undetermined: 'neutral',
  granted: 'success',
  limited: 'info',
  denied: 'warning',
  blocked: 'warning',
  unavailable: 'neutral',
};

function PermissionCard({ name, icon }: { name: PermissionName; icon: IconName }): ReactElement {
  const { isLargeText } = useTheme();
  const { status, request, openSystemSettings } = usePermission(name);
  const { title, reason } = strings[name];
  const isAllowed = status === 'granted' || status === 'limited';
  const isRefused = status === 'denied' || status === 'blocked';
  const openSettings = useAsyncAction(openSystemSettings);
  const requestAccess = useAsyncAction(request);

  return (
    <Card>
      <Inline gap="md" align="flex-start">
        {!isLargeText && (
          <IconTile icon={icon} tone={status === 'unavailable' ? 'neutral' : 'success'} />
        )}
        <Stack flex={1} gap="xs">
          <Inline gap="sm">
            <Inline flex={1} wrap style={{ columnGap: spacing.sm }}>
              <Text weight="semibold">{title}</Text>
              <Badge label={strings.statuses[status]} tone={STATUS_TONES[status]} />
            </Inline>
            <Stack style={{ marginVertical: -spacing.sm }}>
              <Switch
                label={title}
                value={isAllowed}
                isDisabled={status === 'blocked' || status === 'unavailable'}
                // An app cannot take back its own permission; only the system settings can.
                onValueChange={() => (isAllowed ? openSettings.run() : requestAccess.run())}
              />
            </Stack>
          </Inline>
          <Text variant="small" color="textSecondary">
            {status === 'unavailable' ? strings.unavailableReason : reason}
          </Text>
        </Stack>
      </Inline>
      {isRefused && (
        <Button
          variant="tinted"
          size="small"
          label={commonStrings.allowInSettings}
          accessibilityLabel={strings.getSettingsLabel(title)}
          onPress={openSettings.run}
          style={{ marginTop: spacing.sm, marginBottom: -spacing.xs }}
        />
      )}
    </Card>
  );
}

export function PermissionCards(): ReactElement {
  return (
    <Stack gap="sm">
      <PermissionCard name="camera" icon="camera" />
      <PermissionCard name="photos" icon="images" />
      <PermissionCard name="sms" icon="message-square-text" />
      <PermissionCard name="contacts" icon="users-round" />
    </Stack>
  );
}
