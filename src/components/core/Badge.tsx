import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Icon,
  Inline,
  radii,
  spacing,
  Text,
  tones,
  useTheme,
  type IconName,
  type Tone,
} from '@/design-system';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { ink, tint } = tones[tone];
  return (
    <Inline gap="xs" style={[styles.pill, { backgroundColor: colors[tint] }]}>
      {icon && <Icon isInline name={icon} size={12} color={ink} />}
      <Text variant="caption" weight="semibold" color={ink} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
