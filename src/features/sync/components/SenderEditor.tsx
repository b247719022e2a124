import { uniqBy } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, Chip, IconButton, Input, SectionLabel } from '@/components';
import { Inline, spacing, Stack } from '@/design-system';
import { matchesSender } from '@/domain/messages';
import { useDevice } from '@/hooks';
import { syncStrings } from '@/strings/sync';

const MAX_SUGGESTION_COUNT = 8;
const MAX_SENDER_LENGTH = 40;

const strings = syncStrings.senders;

interface SenderEditorProps {
  senders: string[];
  recentSenders: string[];
  isSaving: boolean;
  onChange: (senders: string[]) => void;
  onSave: (senders: string[]) => void;
}

function addSender(senders: string[], text: string): string[] {
  return uniqBy([...senders, text.trim()].filter(Boolean), (sender) => sender.toLowerCase());
}

function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <SectionLabel label={label} />
      <Inline wrap style={{ columnGap: spacing.sm }}>
        {children}
      </Inline>
    </Stack>
  );
}

export function SenderEditor({
  senders,
  recentSenders,
  isSaving,
  onChange,
  onSave,
}: SenderEditorProps): ReactElement {
  const { region } = useDevice().getLocale();
  const [text, setText] = useState('');
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  // A sender that was typed but not added yet is saved too.
  const sendersToSave = addSender(senders, text);
  const suggestions = recentSenders
    .filter((sender) => !senders.some((entry) => matchesSender(entry, sender, region)))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addTypedSender(): void {
    onChange(sendersToSave);
    setText('');
  }

  function save(): void {
    setHasTriedToSave(true);
    if (sendersToSave.length > 0) onSave(sendersToSave);
  }

  return (
    <Stack gap="lg">
      <Input
        label={strings.inputLabel}
        hint={strings.inputHint}
        error={hasTriedToSave && sendersToSave.length === 0 ? strings.emptyError : undefined}
        value={text}
        maxLength={MAX_SENDER_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={addTypedSender}
        trailing={
          <IconButton icon="plus" variant="plain" label={strings.add} onPress={addTypedSender} />
        }
      />
      {senders.length > 0 && (
        <ChipGroup label={strings.chosen}>
          {senders.map((sender) => (
            <Chip
              key={sender}
              label={sender}
              isSelected
              trailingIcon="x"
              onPress={() => onChange(senders.filter((other) => other !== sender))}
            />
          ))}
        </ChipGroup>
      )}
      {suggestions.length > 0 && (
        <ChipGroup label={strings.suggestions}>
          {suggestions.map((sender) => (
            <Chip
              key={sender}
              label={sender}
              trailingIcon="plus"
              accessibilityLabel={strings.formatAdd(sender)}
              onPress={() => onChange(addSender(senders, sender))}
            />
          ))}
        </ChipGroup>
      )}
      <Button label={strings.save} isLoading={isSaving} onPress={save} />
    </Stack>
  );
}
