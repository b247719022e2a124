import type { ReactElement } from 'react';

import { Chip, ChipRow } from '@/components';
import { BarChart } from '@/components/charts';
import { Card, spacing, Stack } from '@/design-system';
import { formatMonth, formatShortMonthName } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { SyncBanner } from '@/features/app';
import { useLocaleTag } from '@/hooks';
import { spendingStrings as strings } from '@/strings/spending';

import type { SpendingModel } from '../hooks/useSpending';
import { formatCompactAmount } from '../labels';
import { CategoryBreakdown } from './CategoryBreakdown';
import { MonthTotal } from './MonthTotal';
import { SuggestionNotice } from './SuggestionNotice';
import { TransactionFilters } from './TransactionFilters';

/** Everything above the list of transactions. */
export function MonthOverview({ model }: { model: SpendingModel }): ReactElement {
  const locale = useLocaleTag();
  const { summary, suggestions, transactions, filter } = model;
  const { month, currency, currencyTotals, income } = summary;

  return (
    <Stack gap="xl" style={{ paddingTop: spacing.md }}>
      <SyncBanner />
      <Stack gap="md">
        <MonthTotal
          summary={summary}
          footnote={
            Number(income) > 0
              ? {
                  icon: 'arrow-down-left',
                  text: strings.income(formatMoney(income, currency, locale)),
                }
              : undefined
          }
        />
        {currencyTotals.length > 1 && (
          <ChipRow>
            {currencyTotals.map((item) => (
              <Chip
                key={item.currency}
                label={formatMoney(item.total, item.currency, locale)}
                isSelected={item.currency === currency}
                onPress={() => model.selectCurrency(item.currency)}
              />
            ))}
          </ChipRow>
        )}
        <SuggestionNotice suggestions={suggestions} />
      </Stack>
      <Card padding="md">
        <BarChart
          label={strings.trend}
          selectedKey={month}
          onSelect={model.selectMonth}
          bars={model.monthlyTotals.map(({ month: key, total }) => ({
            key,
            value: Number(total),
            valueLabel: Number(total) === 0 ? '' : formatCompactAmount(total, locale),
            label: formatShortMonthName(key, locale),
            accessibilityLabel: `${formatMonth(key, locale)}, ${formatMoney(total, currency, locale)}`,
          }))}
        />
      </Card>
      <CategoryBreakdown
        summary={summary}
        selectedCategory={filter.category}
        onSelect={(category) => model.changeFilter({ category })}
      />
      {transactions.length > 0 && (
        <TransactionFilters
          transactions={transactions}
          filter={filter}
          onChange={model.changeFilter}
        />
      )}
    </Stack>
  );
}
