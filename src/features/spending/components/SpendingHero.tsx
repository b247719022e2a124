import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Skeleton } from '@/components';
import { ShareBar } from '@/components/charts';
import { selectIsRestoring } from '@/data/selectors';
import { Illustration, Inline, spacing, Stack, Text, Touchable, useTheme } from '@/design-system';
import { getMonthKey } from '@/domain/dates';
import { formatMoney, formatRoundedMoney } from '@/domain/money';
import { useAppSelector, useLocaleTag, useToday } from '@/hooks';
import { selectSuggestions } from '@/services/account-book';
import { spendingStrings as strings } from '@/strings/spending';

import { toChartSegments } from '../appearance';
import { useMonthSummary } from '../hooks/useMonthSummary';
import { ColorDot } from './ColorDot';
import { MonthTotal } from './MonthTotal';

const LEGEND_ITEM_COUNT = 3;

function Invitation(): ReactElement {
  return (
    <Stack gap="sm">
      <Stack align="center">
        <Illustration name="captures" />
      </Stack>
      <Text role="heading" variant="title" align="center">
        {strings.invitation.title}
      </Text>
      <Text color="textSecondary" align="center">
        {strings.invitation.message}
      </Text>
    </Stack>
  );
}

function CurrentMonth(): ReactElement {
  const theme = useTheme();
  const locale = useLocaleTag();
  const month = getMonthKey(useToday());
  const summary = useMonthSummary(month, null);
  const suggestionCount = useAppSelector((state) => selectSuggestions(state, month).length);
  const segments = toChartSegments(summary.categories, theme);
  const otherTotals = summary.currencyTotals
    .filter(({ currency, total }) => currency !== summary.currency && Number(total) !== 0)
    .map(({ currency, total }) => formatMoney(total, currency, locale));

  return (
    <Touchable
      accessibilityHint={strings.openSpending}
      onPress={() => router.push('/spending')}
      style={{ gap: spacing.md }}
    >
      <MonthTotal
        summary={summary}
        hasChevron
        footnote={
          otherTotals.length > 0
            ? { icon: 'globe', text: strings.otherCurrencies(otherTotals) }
            : undefined
        }
      />
      <ShareBar segments={segments} />
      <Inline wrap style={{ columnGap: spacing.md, rowGap: spacing.xs }}>
        {segments.slice(0, LEGEND_ITEM_COUNT).map(({ key, value, color }) => (
          <Inline key={key} gap="xs">
            <ColorDot color={color} />
            <Text variant="caption" color="textSecondary">
              {key}{' '}
              <Text variant="caption" weight="semibold">
                {formatRoundedMoney(String(value), summary.currency, locale)}
              </Text>
            </Text>
          </Inline>
        ))}
      </Inline>
      {suggestionCount > 0 && (
        <Inline>
          <Badge tone="warning" icon="link" label={strings.suggestion.summary(suggestionCount)} />
        </Inline>
      )}
    </Touchable>
  );
}

/** This month's spending, which opens the Spending screen. An empty account book gets an invitation. */
export function SpendingHero(): ReactElement {
  const isBookEmpty = useAppSelector((state) => state.records.bookEntries.isEmpty());
  const isRestoring = useAppSelector(selectIsRestoring);
  if (!isBookEmpty) return <CurrentMonth />;
  return isRestoring ? <Skeleton height={140} /> : <Invitation />;
}
