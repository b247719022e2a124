import type { ReactElement } from 'react';

import { IconTile } from '@/components';
import { Icon, Inline, spacing, Stack, Text, Touchable, type IconName } from '@/design-system';
import { captureStrings } from '@/strings/capture';
import { commonStrings } from '@/strings/common';

import type { Access } from '../hooks/usePermissionGate';

interface SourceRowProps {
  icon: IconName;
  title: string;
  caption: string;
  access?: Access;
  onPress: () => void;
}

export function SourceRow({
  icon,
  title,
  caption,
  access = 'allowed',
  onPress,
}: SourceRowProps): ReactElement {
  const isRefused = access === 'refused';
  const isUnavailable = access === 'unavailable';
  const isOff = isRefused || isUnavailable;
  return (
    <Touchable disabled={isUnavailable} onPress={onPress}>
      <Inline gap="md" style={{ paddingVertical: spacing.sm }}>
        <IconTile icon={icon} size={44} tone={isOff ? 'neutral' : 'success'} />
        <Stack flex={1}>
          <Text weight="semibold" color={isOff ? 'textSecondary' : 'text'}>
            {title}
          </Text>
          {isRefused ? (
            <Text variant="small" weight="semibold" color="accent">
              {commonStrings.allowInSettings}
            </Text>
          ) : (
            <Text variant="small" color="textSecondary">
              {isUnavailable ? captureStrings.source.unavailable : caption}
            </Text>
          )}
        </Stack>
        {isRefused && <Icon name="external-link" size={18} color="accent" />}
      </Inline>
    </Touchable>
  );
}
