import type { ReactElement } from 'react';

import { BottomSheet, Row, useOverlay } from '@/components';
import { createStyles, Inline, radii, spacing, Text, Touchable, useTheme } from '@/design-system';
import { CATEGORIES } from '@/domain/account-book';
import { spendingStrings } from '@/strings/spending';

import { CategoryTile } from './CategoryTile';

const strings = spendingStrings.fields;

interface CategoryRowProps {
  value: string;
  onChange: (category: string) => void;
}

export function CategoryRow({ value, onChange }: CategoryRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const sheet = useOverlay();
  // A category typed into the spreadsheet stays on offer.
  const categories = [...new Set([...CATEGORIES, value])];

  return (
    <>
      <Row icon="tag" title={strings.category} value={value} onPress={sheet.open} />
      <BottomSheet {...sheet.props} title={strings.category}>
        <Inline role="radiogroup" aria-label={strings.category} align="stretch" wrap>
          {categories.map((category) => (
            <Touchable
              key={category}
              role="radio"
              aria-checked={category === value}
              haptic="tick"
              onPress={() => {
                onChange(category);
                sheet.props.onClose();
              }}
              style={[
                styles.option,
                { width: isLargeText ? '50%' : '33.33%' },
                category === value && styles.selected,
              ]}
            >
              <CategoryTile category={category} />
              <Text variant="small" weight={category === value ? 'bold' : 'medium'} align="center">
                {category}
              </Text>
            </Touchable>
          ))}
        </Inline>
        <Text variant="caption" color="textSecondary" align="center">
          {strings.categoryHint}
        </Text>
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
