import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import {
  createStyles,
  Icon,
  Inline,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  type IconName,
} from '@/design-system';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. Leave it out for a chip that runs an action. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The chip opens a list of options. `isSelected` then only highlights it. */
  isMenu?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  isMenu = false,
  trailingIcon = isMenu ? 'chevron-down' : undefined,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = isSelected ? 'onAccent' : 'text';
  const isToggle = isSelected !== undefined && !isMenu;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={accessibilityLabel}
      haptic="tick"
      onPress={onPress}
      style={styles.target}
    >
      <Inline gap="xs" style={[styles.surface, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text
          variant="small"
          weight="semibold"
          color={ink}
          maxScale={1.6}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={ink} />}
      </Inline>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. Place it inside the page gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  surface: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
