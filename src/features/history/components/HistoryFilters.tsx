import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Chip, ChipRow, OptionSheet, SearchField, type Option } from '@/components';
import { Stack } from '@/design-system';
import { formatMonth } from '@/domain/dates';
import { listCaptureMonths } from '@/domain/search';
import { useLocaleTag } from '@/hooks';
import { historyStrings as strings } from '@/strings/history';

import type { History } from '../hooks/useHistory';

const KINDS = ['receipt', 'card'] as const;
const STATUSES = ['waiting', 'synced', 'failed'] as const;

interface MenuChipProps<Value> {
  name: string;
  anyLabel: string;
  value: Value | null;
  /** Called when the menu opens, since listing the months reads every capture. */
  listValues: () => readonly Value[];
  getLabel: (value: Value) => string;
  onChange: (value: Value | null) => void;
}

function MenuChip<Value>({
  name,
  anyLabel,
  value,
  listValues,
  getLabel,
  onChange,
}: MenuChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [options, setOptions] = useState<Option<Value | null>[]>([]);

  function openMenu(): void {
    Keyboard.dismiss();
    const valueOptions = listValues().map((other) => ({ value: other, label: getLabel(other) }));
    setOptions([{ value: null, label: anyLabel }, ...valueOptions]);
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        isMenu
        label={value === null ? name : getLabel(value)}
        accessibilityLabel={strings.getFilterLabel(
          name,
          value === null ? anyLabel : getLabel(value),
        )}
        isSelected={value !== null}
        onPress={openMenu}
      />
      <OptionSheet
        isVisible={isOpen}
        title={name}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function HistoryFilters({
  captures,
  filter,
  changeFilter,
}: Pick<History, 'captures' | 'filter' | 'changeFilter'>): ReactElement {
  const locale = useLocaleTag();
  return (
    <Stack gap="xs">
      <SearchField
        label={strings.searchLabel}
        placeholder={strings.searchPlaceholder}
        value={filter.query}
        onChangeText={(query) => changeFilter({ query })}
      />
      <ChipRow>
        {KINDS.map((kind) => (
          <Chip
            key={kind}
            label={strings.kinds[kind]}
            isSelected={filter.kind === kind}
            onPress={() => changeFilter({ kind: filter.kind === kind ? null : kind })}
          />
        ))}
        <MenuChip
          name={strings.month}
          anyLabel={strings.anyMonth}
          value={filter.month}
          listValues={() => listCaptureMonths(captures)}
          getLabel={(month) => formatMonth(month, locale)}
          onChange={(month) => changeFilter({ month })}
        />
        <MenuChip
          name={strings.status}
          anyLabel={strings.anyStatus}
          value={filter.status}
          listValues={() => STATUSES}
          getLabel={(status) => strings.statuses[status]}
          onChange={(status) => changeFilter({ status })}
        />
      </ChipRow>
    </Stack>
  );
}
