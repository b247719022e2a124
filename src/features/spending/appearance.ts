import type { ChartSegment } from '@/components/charts';
import type { IconName, Theme } from '@/design-system';
import type { Category, CategoryTotal } from '@/domain/account-book';
import type { TransactionType } from '@/domain/records';

interface CategoryAppearance {
  icon: IconName;
  color: string;
}

export const TYPE_ICONS: Record<TransactionType, IconName> = {
  expense: 'arrow-up-right',
  refund: 'undo-2',
  income: 'arrow-down-left',
  transfer: 'arrow-left-right',
  excluded: 'eye-off',
};

/** A category keeps its colour everywhere. One that the user typed in the spreadsheet is grey. */
export function getCategoryAppearance(category: string, theme: Theme): CategoryAppearance {
  const { colors, chartColors } = theme;
  const [cyan, violet, magenta, blue, rust, olive, gold, teal] = chartColors;
  const appearances = new Map<string, [IconName, string | undefined]>(
    Object.entries({
      Groceries: ['shopping-basket', olive],
      'Eating out': ['utensils', rust],
      Transport: ['car', cyan],
      Shopping: ['shopping-bag', magenta],
      Home: ['house', gold],
      Bills: ['plug-zap', blue],
      Health: ['heart-pulse', teal],
      Leisure: ['ticket', violet],
      Travel: ['plane', colors.accent],
      Office: ['briefcase-business', colors.text],
      Other: ['shapes', colors.border],
    } satisfies Record<Category, [IconName, string | undefined]>),
  );
  const [icon = 'tag', color = colors.border] = appearances.get(category) ?? [];
  return { icon, color };
}

/** A category whose refunds cancel its expenses has no share. */
export function toChartSegments(totals: readonly CategoryTotal[], theme: Theme): ChartSegment[] {
  return totals
    .map(({ category, total }) => ({
      key: category,
      value: Number(total),
      color: getCategoryAppearance(category, theme).color,
    }))
    .filter(({ value }) => value > 0);
}
