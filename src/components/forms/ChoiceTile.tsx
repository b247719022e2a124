import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  createStyles,
  Icon,
  Inline,
  radii,
  spacing,
  Stack,
  Text,
  Touchable,
  useTheme,
  type IconName,
} from '@/design-system';

interface ChoiceTileProps {
  icon: IconName;
  title: string;
  caption: string;
  /** Makes the tile a radio button. Leave it out for a tile that runs an action. */
  isSelected?: boolean;
  /** Fills the tile that is the screen's main action. */
  isPrimary?: boolean;
  onPress: () => void;
}

export function ChoiceTile({
  icon,
  title,
  caption,
  isSelected,
  isPrimary = false,
  onPress,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={`${title}, ${caption}`}
      haptic="tick"
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile, isPrimary && styles.primaryTile]}
    >
      <View style={[styles.iconCircle, isSelected && styles.selectedIconCircle]}>
        <Icon name={icon} color={isSelected ? 'onAccent' : 'accent'} />
      </View>
      <Stack gap="xs" style={styles.text}>
        <Text weight="semibold" color={isPrimary ? 'onAccent' : 'text'}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={isPrimary ? 'onAccent' : isSelected ? 'text' : 'textSecondary'}
        >
          {caption}
        </Text>
      </Stack>
      {isSelected && (
        <View style={styles.check}>
          <Icon name="check" color="accent" />
        </View>
      )}
    </Touchable>
  );
}

interface ChoiceTileGroupProps {
  /** Names the radio group. Leave it out for action tiles. */
  label?: string;
  children: ReactNode;
}

/** Two tiles side by side, or one above the other at large text sizes. */
export function ChoiceTileGroup({ label, children }: ChoiceTileGroupProps): ReactElement {
  const Layout = useTheme().isLargeText ? Stack : Inline;
  return (
    <Layout role={label ? 'radiogroup' : undefined} aria-label={label} gap="md" align="stretch">
      {children}
    </Layout>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  tile: {
    flex: isLargeText ? undefined : 1,
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'flex-start',
    minHeight: 110,
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  text: isLargeText ? { flex: 1, paddingEnd: spacing.lg } : { alignSelf: 'stretch' },
  check: { position: 'absolute', top: spacing.lg, end: spacing.lg },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  primaryTile: { borderColor: colors.accent, backgroundColor: colors.accent },
  iconCircle: { padding: 10, borderRadius: radii.pill, backgroundColor: colors.accentTint },
  selectedIconCircle: { backgroundColor: colors.accent },
}));
