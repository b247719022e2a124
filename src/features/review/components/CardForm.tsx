import type { ReactElement } from 'react';

import { Stack } from '@/design-system';
import { reviewStrings } from '@/strings/review';

import type { ReviewForm } from '../hooks/useReviewForm';
import { ListField } from './ListField';
import { TextField } from './TextField';

const strings = reviewStrings.card;

interface CardFormProps {
  form: ReviewForm;
  /** Focuses the first field. */
  autoFocus?: boolean;
}

export function CardForm({ form, autoFocus }: CardFormProps): ReactElement {
  return (
    <Stack gap="lg">
      <TextField
        form={form}
        name="fullName"
        label={strings.fullName}
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <TextField form={form} name="company" label={strings.company} autoCapitalize="words" />
      <TextField form={form} name="title" label={strings.title} autoCapitalize="words" />
      <ListField form={form} name="phones" />
      <ListField form={form} name="emails" />
      <TextField
        form={form}
        name="website"
        label={strings.website}
        inputMode="url"
        autoCapitalize="none"
      />
      <TextField
        form={form}
        name="address"
        label={strings.address}
        autoCapitalize="words"
        multiline
      />
    </Stack>
  );
}
