import type { ReactElement } from 'react';

import { HeroAmount } from '@/components';
import { Icon, Inline, Stack, Text } from '@/design-system';
import type { MonthSummary } from '@/domain/account-book';
import { formatMonthName } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { useLocaleTag } from '@/hooks';
import { spendingStrings as strings } from '@/strings/spending';

import { describeComparison } from '../labels';

interface MonthTotalProps {
  summary: MonthSummary;
  /** Marks the block as a link. */
  hasChevron?: boolean;
  /** A further line under the comparison. */
  footnote?: string;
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
        {comparison && (
          <Inline gap="xs">
            {difference !== 0 && (
              <Icon
                name={difference > 0 ? 'arrow-up-right' : 'arrow-down-right'}
                size={16}
                color={difference > 0 ? 'warning' : 'accent'}
              />
            )}
            <Text variant="small" color="textSecondary" style={{ flexShrink: 1 }}>
              {describeComparison(comparison, currency, locale)}
            </Text>
          </Inline>
        )}
        {footnote ? (
          <Text variant="small" color="textSecondary">
            {footnote}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}
