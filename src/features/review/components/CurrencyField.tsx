import { FlashList } from '@shopify/flash-list';
import { deburr, uniq } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { BottomSheet, SearchField, SelectField, useOverlay } from '@/components';
import { Icon, Inline, sizes, spacing, Text, Touchable } from '@/design-system';
import { CURRENCIES, findCurrency, type Currency } from '@/domain/money';
import { reviewStrings } from '@/strings/review';

import type { ReviewForm } from '../hooks/useReviewForm';
import { getWarning } from './input-props';

const strings = reviewStrings.receipt;
const COMMON_CODES = ['USD', 'EUR', 'GBP'];

function searchCurrencies(query: string, firstCodes: string[]): Currency[] {
  const text = deburr(query.trim()).toUpperCase();
  const firstCurrencies = [text, ...firstCodes].flatMap((code) => findCurrency(code) ?? []);
  return uniq([...firstCurrencies, ...CURRENCIES]).filter(({ code, name }) =>
    `${code} ${deburr(name).toUpperCase()}`.includes(text),
  );
}

interface CurrencyListProps {
  selectedCode: string;
  defaultCode: string;
  onChoose: (code: string) => void;
}

function CurrencyList({ selectedCode, defaultCode, onChoose }: CurrencyListProps): ReactElement {
  const [query, setQuery] = useState('');
  // Fixed while the sheet is open, so that the rows do not move under the finger.
  const [firstCodes] = useState([selectedCode, defaultCode, ...COMMON_CODES]);
  return (
    <>
      <SearchField label={strings.searchCurrencies} value={query} onChangeText={setQuery} />
      <FlashList
        data={searchCurrencies(query, firstCodes)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="textSecondary" align="center">
            {strings.noCurrency}
          </Text>
        }
        renderItem={({ item: { code, name } }) => (
          <Touchable
            role="radio"
            aria-checked={code === selectedCode}
            aria-label={`${code}, ${name}`}
            haptic="tick"
            onPress={() => onChoose(code)}
          >
            <Inline gap="md" style={{ minHeight: sizes.row, paddingHorizontal: spacing.xs }}>
              <Text weight="semibold" style={{ minWidth: sizes.row }}>
                {code}
              </Text>
              <Text color="textSecondary" style={{ flex: 1 }}>
                {name}
              </Text>
              {code === selectedCode && <Icon name="check" color="accent" />}
            </Inline>
          </Touchable>
        )}
      />
    </>
  );
}

export function CurrencyField({ form }: { form: ReviewForm }): ReactElement {
  const sheet = useOverlay();
  return (
    <>
      <SelectField
        label={strings.currency}
        value={form.values.currency}
        error={form.getError('currency')}
        warning={getWarning(form, 'currency')}
        onPress={sheet.open}
      />
      <BottomSheet title={strings.currency} isScrollable={false} {...sheet.props}>
        <CurrencyList
          selectedCode={form.values.currency}
          defaultCode={form.context.defaultCurrency}
          onChoose={(code) => {
            form.setValue('currency', code);
            sheet.props.onClose();
          }}
        />
      </BottomSheet>
    </>
  );
}
