import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Icon,
  opacities,
  sizes,
  spacing,
  Stack,
  Text,
  Touchable,
  type IconName,
} from '@/design-system';

interface CropToolProps {
  icon: IconName;
  label: string;
  isExpanded?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function CropTool({
  icon,
  label,
  isExpanded,
  isDisabled,
  onPress,
}: CropToolProps): ReactElement {
  return (
    <Touchable
      aria-expanded={isExpanded}
      disabled={isDisabled}
      haptic="tick"
      onPress={onPress}
      style={styles.tool}
    >
      <Stack align="center" gap="xs" style={isDisabled && { opacity: opacities.disabled }}>
        <Icon name={isExpanded ? 'chevron-down' : icon} color="onMedia" />
        <Text variant="caption" weight="medium" color="onMedia" align="center" maxScale={1.3}>
          {label}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
});
