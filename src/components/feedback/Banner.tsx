import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Icon,
  Inline,
  radii,
  spacing,
  Stack,
  Text,
  tones,
  useAnnouncement,
  useTheme,
  type IconName,
  type Tone,
} from '@/design-system';

import type { Action } from '../core/action';
import { Button } from '../core/Button';
import { toneIcons } from './tone-icons';

export interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: Action & { isLoading?: boolean };
  secondaryAction?: Action;
  /** For a banner on a screen that is mounted behind another. */
  isSilent?: boolean;
}

export function Banner({
  tone,
  title,
  message,
  icon = toneIcons[tone],
  action,
  secondaryAction,
  isSilent = false,
}: BannerProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { ink, tint } = tones[tone];
  useAnnouncement(isSilent ? null : title);

  return (
    <Inline
      role={tone === 'error' ? 'alert' : 'status'}
      gap="sm"
      padding="md"
      align="flex-start"
      style={{ borderRadius: radii.card, backgroundColor: colors[tint] }}
    >
      <View style={{ height: 20 * fontScale, justifyContent: 'center' }}>
        <Icon isInline name={icon} size={16} color={ink} />
      </View>
      <Stack flex={1}>
        <Text variant="small" weight="semibold" color={tone === 'neutral' ? 'text' : ink}>
          {title}
        </Text>
        {message ? <Text variant="small">{message}</Text> : null}
        {action && (
          <Inline wrap style={{ columnGap: spacing.sm, marginTop: 2, marginBottom: -6 }}>
            <Button variant="secondary" size="small" style={{ flexShrink: 1 }} {...action} />
            {secondaryAction && <Button variant="text" size="small" {...secondaryAction} />}
          </Inline>
        )}
      </Stack>
    </Inline>
  );
}
