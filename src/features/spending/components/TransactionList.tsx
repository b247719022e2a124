import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, DayHeader, useRefreshControl, useScrollEdge } from '@/components';
import { spacing, Stack, Text } from '@/design-system';
import { formatDayHeader, formatMonth, formatMonthName } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { useSyncRefresh } from '@/features/app';
import { useLocaleTag, useToday } from '@/hooks';
import { commonStrings } from '@/strings/common';
import { spendingStrings as strings } from '@/strings/spending';

import type { SpendingModel } from '../hooks/useSpending';
import type { ListItem } from '../list-items';
import { MonthOverview } from './MonthOverview';
import { TransactionCard } from './TransactionCard';

function EmptyList({ model }: { model: SpendingModel }): ReactElement {
  const locale = useLocaleTag();
  const { latestMonth } = model;
  const isMonthEmpty = model.transactions.length === 0;
  const { allHaveReceipts, noMatches } = strings.list;
  const filterMessage = model.filter.scope === 'noReceipt' ? allHaveReceipts : noMatches;
  return (
    <Stack gap="xs" padding="xxxl">
      {isMonthEmpty && (
        <Text role="heading" variant="heading" align="center">
          {strings.emptyMonth.title(formatMonthName(model.summary.month, locale))}
        </Text>
      )}
      <Text color="textSecondary" align="center">
        {isMonthEmpty ? strings.emptyMonth.message : filterMessage}
      </Text>
      {isMonthEmpty && latestMonth && latestMonth !== model.summary.month && (
        <Button
          variant="tinted"
          size="medium"
          label={strings.emptyMonth.openMonth(formatMonth(latestMonth, locale))}
          onPress={() => model.selectMonth(latestMonth)}
          style={{ alignSelf: 'center', marginTop: spacing.md }}
        />
      )}
    </Stack>
  );
}

export function TransactionList({ model }: { model: SpendingModel }): ReactElement {
  const locale = useLocaleTag();
  const today = useToday();
  const scrollEdge = useScrollEdge();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(useSyncRefresh());
  const suggestedIds = new Set(model.suggestions.map(({ receipt }) => receipt.id));

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return (
      <View style={{ paddingTop: spacing.sm }}>
        {item.type === 'day' ? (
          <DayHeader
            label={formatDayHeader(item.id, today, locale, commonStrings)}
            detail={
              Number(item.total) === 0
                ? undefined
                : formatMoney(item.total, model.summary.currency, locale)
            }
          />
        ) : (
          <TransactionCard
            transaction={item.transaction}
            hasSuggestion={suggestedIds.has(item.id)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      {scrollEdge.divider}
      <FlashList
        data={model.items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={<MonthOverview model={model} />}
        ListEmptyComponent={<EmptyList model={model} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: spacing.xxl + insets.bottom,
        }}
        refreshControl={refreshControl}
        onScroll={scrollEdge.onScroll}
      />
    </>
  );
}
