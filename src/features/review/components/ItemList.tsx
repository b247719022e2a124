import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Badge, Button, SectionLabel } from '@/components';
import { Inline, Stack, useTheme } from '@/design-system';
import type { ItemFormValues } from '@/domain/records';
import { reviewStrings } from '@/strings/review';

import type { ReviewForm } from '../hooks/useReviewForm';
import { ItemColumnLabels, ItemRow } from './ItemRow';
import { ItemSumNote } from './ItemSumNote';

const strings = reviewStrings.items;

/** Below this window width a one-line row leaves too little room for the name. */
const MIN_TABLE_WIDTH = 360;

export function ItemList({ form }: { form: ReviewForm }): ReactElement {
  const { items } = form.values;
  const { isLargeText } = useTheme();
  const isStacked = useWindowDimensions().width < MIN_TABLE_WIDTH || isLargeText;
  const [addedIndex, setAddedIndex] = useState<number | null>(null);

  function addItem(): void {
    setAddedIndex(items.length);
    form.setValue('items', [...items, { name: '', qty: '1', amount: '' }]);
  }

  function replaceItem(index: number, replacements: ItemFormValues[]): void {
    form.setValue('items', [...items.slice(0, index), ...replacements, ...items.slice(index + 1)]);
  }

  return (
    <Stack gap="sm">
      <Inline gap="sm" wrap>
        <SectionLabel label={strings.label} />
        {form.isFlagged('items') && (
          <Badge tone="warning" icon="triangle-alert" label={strings.check} />
        )}
      </Inline>
      {items.length > 0 && (
        <Stack gap={isStacked ? 'lg' : 'xs'}>
          {!isStacked && <ItemColumnLabels />}
          {items.map((item, index) => (
            <ItemRow
              key={index}
              form={form}
              item={item}
              index={index}
              isStacked={isStacked}
              isNew={index === addedIndex}
              onChange={(changedItem) => replaceItem(index, [changedItem])}
              onRemove={() => replaceItem(index, [])}
            />
          ))}
        </Stack>
      )}
      <ItemSumNote form={form} />
      <Inline>
        <Button variant="tinted" size="small" icon="plus" label={strings.add} onPress={addItem} />
      </Inline>
    </Stack>
  );
}
