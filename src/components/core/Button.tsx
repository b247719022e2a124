import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  Icon,
  Inline,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useTheme,
  type ColorName,
  type IconName,
} from '@/design-system';

interface ButtonColors {
  ink: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const variants = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'text', fill: 'card', border: 'divider' },
  tinted: { ink: 'accent', fill: 'accentTint' },
  text: { ink: 'accent' },
  destructive: { ink: 'onAccent', fill: 'error' },
  destructiveText: { ink: 'error' },
} satisfies Record<string, ButtonColors>;

const heights = { small: 32, medium: sizes.touchTarget, large: 52 };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof heights;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getColors(variant: keyof typeof variants, isDisabled: boolean): ButtonColors {
  const colors: ButtonColors = variants[variant];
  return isDisabled ? { ink: 'textSecondary', fill: colors.fill && 'fill' } : colors;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ink, fill, border } = getColors(variant, isDisabled);
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic={variant === 'primary' ? 'impact' : undefined}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <Inline
        justify="center"
        style={[
          styles.surface,
          {
            minHeight: heights[size],
            paddingHorizontal: isSmall ? spacing.md : spacing.lg,
            backgroundColor: fill && colors[fill],
          },
          border && { borderWidth: 1, borderColor: colors[border] },
        ]}
      >
        {/* The label keeps its space while loading, so that the button does not change size. */}
        <Inline gap="sm" style={[styles.shrink, isLoading && styles.invisible]}>
          {icon && <Icon name={icon} size={isSmall ? 16 : 20} color={ink} />}
          <Text
            variant={isSmall ? 'small' : 'body'}
            weight="semibold"
            color={ink}
            align="center"
            maxScale={1.6}
            style={styles.shrink}
          >
            {label}
          </Text>
        </Inline>
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} />
        )}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.control },
  surface: { borderRadius: radii.control, paddingVertical: spacing.xs },
  shrink: { flexShrink: 1 },
  invisible: { opacity: 0 },
});
