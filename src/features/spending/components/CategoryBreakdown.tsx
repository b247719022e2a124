import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SectionLabel } from '@/components';
import { DonutChart } from '@/components/charts';
import {
  Card,
  createStyles,
  Inline,
  radii,
  sizes,
  spacing,
  Stack,
  Text,
  Touchable,
  useTheme,
} from '@/design-system';
import type { MonthSummary } from '@/domain/account-book';
import { formatRoundedMoney } from '@/domain/money';
import { useLocaleTag } from '@/hooks';
import { spendingStrings } from '@/strings/spending';

import { getCategoryAppearance, toChartSegments } from '../appearance';
import { formatShare } from '../labels';
import { ColorDot } from './ColorDot';

const strings = spendingStrings.categories;

const COLLAPSED_ROW_COUNT = 4;
const MIN_SIDE_BY_SIDE_WIDTH = 360;

interface CategoryBreakdownProps {
  summary: MonthSummary;
  selectedCategory: string | null;
  onSelect: (category: string | null) => void;
}

/** The donut and its legend, whose rows filter the list. Null for a month without spending. */
export function CategoryBreakdown({
  summary: { categories, currency },
  selectedCategory,
  onSelect,
}: CategoryBreakdownProps): ReactElement | null {
  const theme = useTheme();
  const styles = useStyles();
  const locale = useLocaleTag();
  const { width } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const segments = toChartSegments(categories, theme);
  const featured = segments.find(({ key }) => key === selectedCategory) ?? segments[0];
  if (!featured) return null;

  const sum = segments.reduce((total, { value }) => total + value, 0);
  const isStacked = theme.isLargeText || width < MIN_SIDE_BY_SIDE_WIDTH;
  const Layout = isStacked ? Stack : Inline;
  const toggle = {
    label: isExpanded ? strings.showFewer : strings.showAll(categories.length),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Stack gap="sm">
      <SectionLabel
        label={strings.title}
        action={categories.length > COLLAPSED_ROW_COUNT ? toggle : undefined}
      />
      <Card padding="md">
        <Layout gap="md" align="center">
          <DonutChart
            segments={segments}
            selectedKey={selectedCategory}
            label={segments
              .map(({ key, value }) => `${key} ${formatShare(value / sum, locale)}`)
              .join(', ')}
          >
            <Text variant="header" maxScale={1}>
              {formatShare(featured.value / sum, locale)}
            </Text>
            <Text variant="caption" color="textSecondary" maxScale={1.15} numberOfLines={1}>
              {featured.key}
            </Text>
          </DonutChart>
          <Stack style={isStacked ? styles.stackedLegend : styles.legend}>
            {categories
              .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
              .map(({ category, total }) => {
                const isSelected = category === selectedCategory;
                return (
                  <Touchable
                    key={category}
                    role="checkbox"
                    aria-checked={isSelected}
                    haptic="tick"
                    onPress={() => onSelect(isSelected ? null : category)}
                    style={[styles.row, isSelected && styles.selectedRow]}
                  >
                    <ColorDot color={getCategoryAppearance(category, theme).color} />
                    <Text
                      variant="small"
                      weight={isSelected ? 'semibold' : 'regular'}
                      style={styles.legend}
                    >
                      {category}
                    </Text>
                    <Text variant="small" weight="semibold" isTabular>
                      {formatRoundedMoney(total, currency, locale)}
                    </Text>
                  </Touchable>
                );
              })}
          </Stack>
        </Layout>
      </Card>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  legend: { flex: 1 },
  stackedLegend: { alignSelf: 'stretch' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  selectedRow: { backgroundColor: colors.fill },
}));
