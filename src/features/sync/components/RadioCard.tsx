import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components';
import {
  createStyles,
  Icon,
  Inline,
  radii,
  sizes,
  spacing,
  Stack,
  Text,
  Touchable,
} from '@/design-system';

const INDICATOR_SIZE = 22;

interface RadioCardProps {
  title: string;
  description?: string;
  badge?: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioCard({
  title,
  description,
  badge,
  isSelected,
  onSelect,
}: RadioCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} haptic="tick" onPress={onSelect}>
      <Inline gap="md" style={[styles.card, isSelected && styles.selectedCard]}>
        <Stack flex={1}>
          <Inline wrap style={styles.titleRow}>
            <Text weight="semibold" style={styles.title}>
              {title}
            </Text>
            {badge && <Badge label={badge} tone="success" />}
          </Inline>
          {description && (
            <Text variant="small" color="textSecondary">
              {description}
            </Text>
          )}
        </Stack>
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          {isSelected && <Icon name="check" size={14} color="onAccent" />}
        </View>
      </Inline>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  selectedCard: { borderColor: colors.accent },
  titleRow: { columnGap: spacing.sm },
  title: { flexShrink: 1 },
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  selectedIndicator: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
