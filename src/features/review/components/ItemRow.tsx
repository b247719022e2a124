import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { BareInput, IconButton, useControlStyle, type InputProps } from '@/components';
import { Inline, radii, sizes, spacing, Stack, Text } from '@/design-system';
import type { ItemFormValues } from '@/domain/records';
import { reviewStrings } from '@/strings/review';

import type { ReviewForm } from '../hooks/useReviewForm';
import { getInputProps } from './input-props';

const strings = reviewStrings.items;

/** A discount is negative, and neither platform's decimal pad has a minus key. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function Cell({ label, error, warning, onFocus, onBlur, ...inputProps }: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ error, warning }, isFocused);
  return (
    <View style={[controlStyle, styles.cell]}>
      <BareInput
        aria-label={label}
        accessibilityHint={error || warning}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
    </View>
  );
}

export function ItemColumnLabels(): ReactElement {
  const textProps = { variant: 'caption', color: 'textSecondary' } as const;
  return (
    <Inline aria-hidden gap="xs" style={styles.labels}>
      <Text {...textProps} style={[styles.name, styles.label]}>
        {strings.name}
      </Text>
      <Text {...textProps} align="center" style={styles.qty}>
        {strings.qty}
      </Text>
      <Text {...textProps} align="right" style={[styles.amount, styles.label]}>
        {strings.amount}
      </Text>
    </Inline>
  );
}

interface ItemRowProps {
  form: ReviewForm;
  item: ItemFormValues;
  index: number;
  /** Puts the name on a line of its own, for narrow screens and large text. */
  isStacked: boolean;
  isNew: boolean;
  onChange: (item: ItemFormValues) => void;
  onRemove: () => void;
}

export function ItemRow({
  form,
  item,
  index,
  isStacked,
  isNew,
  onChange,
  onRemove,
}: ItemRowProps): ReactElement {
  const position = index + 1;

  function getCellProps(column: keyof ItemFormValues): Omit<InputProps, 'label'> {
    const path = `items.${index}.${column}`;
    return {
      ...getInputProps(form, 'items', path),
      value: item[column],
      placeholder: isStacked ? strings[column] : undefined,
      error: form.getError(path),
      onChangeText: (text) => onChange({ ...item, [column]: text }),
    };
  }

  const [name, qty, amount] = [getCellProps('name'), getCellProps('qty'), getCellProps('amount')];
  const error = name.error ?? qty.error ?? amount.error;
  return (
    <Stack gap="xs">
      <Inline gap="xs" wrap={isStacked}>
        <View style={isStacked ? styles.fullWidth : styles.name}>
          <Cell {...name} label={strings.nameLabel(position)} autoFocus={isNew} />
        </View>
        <View style={isStacked ? styles.stackedQty : styles.qty}>
          <Cell
            {...qty}
            label={strings.qtyLabel(position)}
            inputMode="decimal"
            style={styles.centered}
          />
        </View>
        <View style={isStacked ? styles.stackedAmount : styles.amount}>
          <Cell
            {...amount}
            label={strings.amountLabel(position)}
            keyboardType={SIGNED_KEYBOARD_TYPE}
            style={styles.figure}
          />
        </View>
        <View style={styles.remove}>
          <IconButton
            icon="x"
            variant="plain"
            label={strings.remove(position)}
            onPress={onRemove}
          />
        </View>
      </Inline>
      {error && (
        <Text role="alert" variant="caption" weight="medium" color="error" style={styles.label}>
          {error}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.sm, borderRadius: radii.control },
  labels: { paddingEnd: sizes.touchTarget - spacing.sm },
  label: { paddingHorizontal: spacing.sm },
  name: { flex: 1 },
  qty: { width: 50 },
  amount: { width: 90 },
  remove: { marginStart: -spacing.xs, marginEnd: -spacing.sm },
  fullWidth: { width: '100%' },
  stackedQty: { flex: 1 },
  stackedAmount: { flex: 2 },
  centered: { textAlign: 'center' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
