import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  opacities,
  radii,
  sizes,
  Touchable,
  useTheme,
  type ColorName,
  type IconName,
} from '@/design-system';

const variants = {
  card: { ink: 'text', fill: 'card' },
  plain: { ink: 'textSecondary', fill: undefined },
  tinted: { ink: 'accent', fill: 'accentTint' },
  /** Over the camera or a photo. */
  media: { ink: 'onMedia', fill: 'mediaScrim' },
} satisfies Record<string, { ink: ColorName; fill: ColorName | undefined }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ink, fill } = variants[variant];
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.circle,
          { backgroundColor: fill && colors[fill] },
          isDisabled && { opacity: opacities.disabled },
        ]}
      >
        <Icon name={icon} color={ink} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderRadius: radii.pill,
  },
  circle: { flex: 1, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
