import type { ReactElement } from 'react';

import { HeroAmount } from '@/components';
import { type ColorName, Icon, type IconName, Inline, Stack, Text } from '@/design-system';
import type { MonthSummary } from '@/domain/account-book';
import { formatMonthName } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { useLocaleTag } from '@/hooks';
import { spendingStrings as strings } from '@/strings/spending';

import { describeComparison } from '../labels';

export interface FootnoteProps {
  icon: IconName;
  color?: ColorName;
  text: string;
}

function Footnote({ icon, color = 'textSecondary', text }: FootnoteProps): ReactElement {
  return (
    <Inline gap="sm">
      <Icon isInline name={icon} size={16} color={color} />
      <Text variant="small" color="textSecondary" style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </Inline>
  );
}

interface MonthTotalProps {
  summary: MonthSummary;
  /** Marks the block as a link. */
  hasChevron?: boolean;
  /** A further line under the comparison. */
  footnote?: FootnoteProps;
}

export function MonthTotal({ summary, hasChevron, footnote }: MonthTotalProps): ReactElement {
  const locale = useLocaleTag();
  const { month, total, currency, comparison } = summary;
  const difference = Number(comparison?.difference ?? 0);
  return (
    <Stack>
      <Inline justify="space-between" gap="sm">
        <Text variant="label" color="textSecondary" style={{ flexShrink: 1 }}>
          {strings.spentIn(formatMonthName(month, locale))}
        </Text>
        {hasChevron && <Icon name="chevron-right" size={18} color="textSecondary" />}
      </Inline>
      <HeroAmount text={formatMoney(total, currency, locale)} maxSize={64} />
      <Stack gap="xs">
        {comparison && Number(total) !== 0 && (
          <Footnote
            icon={difference > 0 ? 'trending-up' : 'trending-down'}
            color={difference > 0 ? 'warning' : 'accent'}
            text={describeComparison(comparison, currency, locale)}
          />
        )}
        {footnote && <Footnote {...footnote} />}
      </Stack>
    </Stack>
  );
}
