import type { ReactElement } from 'react';

import { Chip, ChipRow, SectionLabel } from '@/components';
import { Stack } from '@/design-system';
import type { Transaction } from '@/domain/account-book';
import { spendingStrings } from '@/strings/spending';

import { matchesFilter, type TransactionFilter } from '../list-items';

const strings = spendingStrings.list;

const SCOPES = ['all', 'noReceipt', 'business'] as const;

interface TransactionFiltersProps {
  transactions: readonly Transaction[];
  filter: TransactionFilter;
  onChange: (changes: Partial<TransactionFilter>) => void;
}

export function TransactionFilters({
  transactions,
  filter,
  onChange,
}: TransactionFiltersProps): ReactElement {
  const { category } = filter;
  return (
    <Stack gap="xs">
      <SectionLabel label={strings.title} />
      <ChipRow>
        {category !== null && (
          <Chip
            label={category}
            accessibilityLabel={strings.clearCategory(category)}
            trailingIcon="x"
            onPress={() => onChange({ category: null })}
          />
        )}
        {SCOPES.map((scope) => {
          const count = transactions.filter((item) =>
            matchesFilter(item, { scope, category }),
          ).length;
          return (
            <Chip
              key={scope}
              label={count > 0 ? strings.withCount(strings[scope], count) : strings[scope]}
              isSelected={filter.scope === scope}
              onPress={() => onChange({ scope: filter.scope === scope ? 'all' : scope })}
            />
          );
        })}
      </ChipRow>
    </Stack>
  );
}
