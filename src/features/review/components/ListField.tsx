import { useState, type ReactElement } from 'react';

import { Button, IconButton, Input } from '@/components';
import { Inline, spacing, Stack } from '@/design-system';
import { reviewStrings } from '@/strings/review';

import { getShownEntries } from '../hooks/useInputFocus';
import type { ReviewForm } from '../hooks/useReviewForm';
import { Alternatives } from './Alternatives';
import { getInputProps, getWarning } from './input-props';

interface ListFieldProps {
  form: ReviewForm;
  name: 'phones' | 'emails';
}

/** One input for each phone number or email address. */
export function ListField({ form, name }: ListFieldProps): ReactElement {
  const strings = reviewStrings.card[name];
  const entries = getShownEntries(form.values[name]);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const alternatives = form.isFlagged(name) ? form.getAlternatives(name) : [];

  function addEntry(): void {
    setAddedIndex(entries.length);
    form.setValue(name, [...entries, '']);
  }

  return (
    <Stack gap="xs">
      <Stack gap="md">
        {entries.map((entry, index) => (
          <Input
            key={index}
            {...getInputProps(form, name, `${name}.${index}`)}
            label={strings.label(index + 1)}
            value={entry}
            error={form.getError(`${name}.${index}`)}
            warning={getWarning(form, name)}
            inputMode={name === 'phones' ? 'tel' : 'email'}
            autoCapitalize="none"
            autoFocus={index === addedIndex}
            onChangeText={(text) =>
              form.setValue(
                name,
                entries.map((other, otherIndex) => (otherIndex === index ? text : other)),
              )
            }
            trailing={
              entries.length > 1 && (
                <Stack style={{ marginEnd: -spacing.md }}>
                  <IconButton
                    icon="x"
                    variant="plain"
                    label={strings.remove(index + 1)}
                    onPress={() =>
                      form.setValue(
                        name,
                        entries.filter((_entry, otherIndex) => otherIndex !== index),
                      )
                    }
                  />
                </Stack>
              )
            }
          />
        ))}
      </Stack>
      <Alternatives
        values={alternatives}
        onChoose={(entry) => form.setValue(name, [...entries, entry])}
      />
      {entries.every(Boolean) && (
        <Inline style={{ marginBottom: -spacing.md }}>
          <Button variant="text" size="small" icon="plus" label={strings.add} onPress={addEntry} />
        </Inline>
      )}
    </Stack>
  );
}
