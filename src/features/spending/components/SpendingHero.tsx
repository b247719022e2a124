import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Skeleton } from '@/components';
import { ShareBar } from '@/components/charts';
import { selectIsRestoring } from '@/data/selectors';
import { Illustration, Inline, spacing, Stack, Text, Touchable, useTheme } from '@/design-system';
import { formatMonth, getMonthKey } from '@/domain/dates';
import { formatMoney, formatRoundedMoney } from '@/domain/money';
import { useAppSelector, useLocaleTag, useToday } from '@/hooks';
import { selectSuggestions, selectTransactionsByMonth } from '@/services/account-book';
import { spendingStrings as strings } from '@/strings/spending';

import { toChartSegments } from '../appearance';
import { useMonthSummary } from '../hooks/useMonthSummary';
import { ColorDot } from './ColorDot';
import { MonthTotal, type FootnoteProps } from './MonthTotal';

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

function HeroSkeleton(): ReactElement {
  return (
    <Stack gap="md">
      <Skeleton width="35%" height={14} />
      <Skeleton width="60%" height={56} />
      <Skeleton width="70%" height={14} />
      <Skeleton height={10} />
      <Skeleton width="80%" height={14} />
    </Stack>
  );
}

function CurrentMonth(): ReactElement {
  const theme = useTheme();
  const locale = useLocaleTag();
  const month = getMonthKey(useToday());
  const summary = useMonthSummary(month, null);
  const suggestionCount = useAppSelector((state) => selectSuggestions(state, month).length);
  const latestMonth = useAppSelector((state) => selectTransactionsByMonth(state).months[0]);
  const segments = toChartSegments(summary.categories, theme);
  const otherTotals = summary.currencyTotals
    .filter(({ currency, total }) => currency !== summary.currency && Number(total) !== 0)
    .map(({ currency, total }) => formatMoney(total, currency, locale));

  function getFootnote(): FootnoteProps | undefined {
    // After a pile of old receipts, a bare zero would look as if they were lost.
    if (latestMonth && latestMonth < month) {
      return {
        icon: 'calendar',
        text: strings.emptyMonth.latest(formatMonth(latestMonth, locale)),
      };
    }
    if (otherTotals.length === 0) return undefined;
    return { icon: 'globe', text: strings.otherCurrencies(otherTotals) };
  }

  return (
    <Touchable
      accessibilityHint={strings.openSpending}
      onPress={() => router.push('/spending')}
      style={{ gap: spacing.md }}
    >
      <MonthTotal summary={summary} hasChevron footnote={getFootnote()} />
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
  return isRestoring ? <HeroSkeleton /> : <Invitation />;
}
