import type { ReactElement } from 'react';

import { DateField } from '@/components';
import { getTextStyle, Inline, spacing, Stack, Text, useTheme } from '@/design-system';
import { addDays, formatDate } from '@/domain/dates';
import { formatAmountInput } from '@/domain/money';
import { MAX_DAYS_IN_FUTURE } from '@/domain/validation';
import { reviewStrings } from '@/strings/review';

import type { ReviewForm } from '../hooks/useReviewForm';
import { Alternatives } from './Alternatives';
import { BookkeepingField } from './BookkeepingField';
import { CurrencyField } from './CurrencyField';
import { getWarning } from './input-props';
import { ItemList } from './ItemList';
import { ItemSumWarning } from './ItemSumNote';
import { AmountField, TextField } from './TextField';

const strings = reviewStrings.receipt;

/** A longer total does not fit a small phone at the display size. */
const MAX_DISPLAY_LENGTH = 7;

interface ReceiptFormProps {
  form: ReviewForm;
  captureId: string;
  /** Focuses the total. */
  autoFocus?: boolean;
}

/** Two fields side by side, or one above the other at large text sizes. */
function FieldPair({ first, second }: { first: ReactElement; second: ReactElement }): ReactElement {
  return useTheme().isLargeText ? (
    <Stack gap="lg">
      {first}
      {second}
    </Stack>
  ) : (
    <Inline gap="md" align="flex-start">
      <Stack flex={4}>{first}</Stack>
      <Stack flex={3}>{second}</Stack>
    </Inline>
  );
}

function TotalField({ form, autoFocus }: Omit<ReceiptFormProps, 'captureId'>): ReactElement {
  const { colors } = useTheme();
  const { total, currency } = form.values;
  const variant = total.length > MAX_DISPLAY_LENGTH ? 'title' : 'display';
  const { fontSize, fontWeight } = getTextStyle(variant, 1);
  return (
    <AmountField
      form={form}
      name="total"
      label={strings.total}
      autoFocus={autoFocus}
      placeholder={formatAmountInput('0', currency, form.context.locale)}
      // At this size the usual placeholder colour reads as a typed zero.
      placeholderTextColor={colors.border}
      style={{ fontSize, fontWeight, height: 72, paddingVertical: spacing.none }}
      trailing={
        <Text aria-hidden variant="amount" color="textSecondary" maxScale={1.2}>
          {currency}
        </Text>
      }
    />
  );
}

function DateAndCurrency({ form }: { form: ReviewForm }): ReactElement {
  const { today, locale } = form.context;
  const otherDates = form.isFlagged('date') ? form.getAlternatives('date') : [];
  const dateChoices = form.values.date || otherDates.length > 0 ? otherDates : [today];
  return (
    <Stack>
      <FieldPair
        first={
          <DateField
            label={strings.date}
            value={form.values.date}
            maximumDate={addDays(today, MAX_DAYS_IN_FUTURE)}
            error={form.getError('date')}
            warning={getWarning(form, 'date')}
            onOpen={() => form.markFocused('date')}
            onChange={(date) => form.setValue('date', date)}
          />
        }
        second={<CurrencyField form={form} />}
      />
      <Inline justify="space-between" align="flex-start" wrap>
        <Alternatives
          values={dateChoices}
          getLabel={(date) => (date === today ? strings.today : formatDate(date, locale))}
          onChoose={(date) => form.setValue('date', date)}
        />
        <Stack flex={1} />
        <Alternatives
          values={form.isFlagged('currency') ? form.getAlternatives('currency') : []}
          onChoose={(currency) => form.setValue('currency', currency)}
        />
      </Inline>
    </Stack>
  );
}

export function ReceiptForm({ form, captureId, autoFocus }: ReceiptFormProps): ReactElement {
  return (
    <>
      <Stack gap="lg">
        <TotalField form={form} autoFocus={autoFocus} />
        <TextField form={form} name="merchant" label={strings.merchant} autoCapitalize="words" />
        <DateAndCurrency form={form} />
        <ItemSumWarning form={form} />
        <FieldPair
          first={
            <AmountField
              form={form}
              name="tax"
              label={strings.tax}
              placeholder={strings.optional}
            />
          }
          second={
            <TextField
              form={form}
              name="paymentMethod"
              label={strings.paymentMethod}
              placeholder={strings.optional}
            />
          }
        />
      </Stack>
      <BookkeepingField form={form} captureId={captureId} />
      <ItemList form={form} />
    </>
  );
}
