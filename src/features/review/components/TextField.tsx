import type { ReactElement } from 'react';

import { Input, type InputProps } from '@/components';
import { Stack } from '@/design-system';
import type { FieldName } from '@/domain/drafts';
import { formatAmountInput } from '@/domain/money';

import type { ReviewForm } from '../hooks/useReviewForm';
import { Alternatives } from './Alternatives';
import { getInputProps, getWarning } from './input-props';

interface TextFieldProps extends InputProps {
  form: ReviewForm;
  name: Exclude<FieldName, 'items' | 'phones' | 'emails'>;
  /** Converts an extracted alternative to the text that the input shows. */
  formatAlternative?: (value: string) => string;
}

export function TextField({
  form,
  name,
  formatAlternative = (value) => value,
  ...inputProps
}: TextFieldProps): ReactElement {
  const alternatives = form.isFlagged(name) ? form.getAlternatives(name) : [];
  return (
    <Stack gap="xs">
      <Input
        {...getInputProps(form, name)}
        value={form.values[name]}
        error={form.getError(name)}
        warning={getWarning(form, name)}
        onChangeText={(text) => form.setValue(name, text)}
        {...inputProps}
      />
      <Alternatives
        values={alternatives.map(formatAlternative)}
        onChoose={(text) => form.setValue(name, text)}
      />
    </Stack>
  );
}

export function AmountField(props: TextFieldProps): ReactElement {
  const { values, context } = props.form;
  return (
    <TextField
      inputMode="decimal"
      formatAlternative={(amount) => formatAmountInput(amount, values.currency, context.locale)}
      {...props}
    />
  );
}
