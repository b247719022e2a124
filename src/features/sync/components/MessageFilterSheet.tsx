import type { ReactElement } from 'react';

import { BottomSheet, Button, SectionLabel } from '@/components';
import { Icon, Inline, Stack, Text, type IconName } from '@/design-system';
import { MESSAGE_FILTER_MODES } from '@/domain/records';
import { commonStrings } from '@/strings/common';
import { syncStrings } from '@/strings/sync';

import type { MessageFilterEditor } from '../hooks/useMessageFilterEditor';
import { RadioCard } from './RadioCard';
import { SenderEditor } from './SenderEditor';

const strings = syncStrings.consent;

const DISCLOSURES: { icon: IconName; text: string }[] = [
  { icon: 'cloud-upload', text: strings.upload },
  { icon: 'users-round', text: strings.sharing },
  { icon: 'lock', text: strings.masking },
];

function getConfirmLabel({ isEditing, mode }: MessageFilterEditor): string {
  if (!isEditing) return strings.agree;
  return mode === 'senders' ? commonStrings.continue : strings.save;
}

function ModeStep({ editor }: { editor: MessageFilterEditor }): ReactElement {
  return (
    <Stack gap="lg">
      <Stack gap="sm">
        {DISCLOSURES.map(({ icon, text }) => (
          <Inline key={icon} gap="md" align="flex-start">
            <Icon name={icon} color="accent" />
            <Stack flex={1}>
              <Text variant="small">{text}</Text>
            </Stack>
          </Inline>
        ))}
      </Stack>
      <Stack gap="sm" role="radiogroup" aria-label={strings.question}>
        <SectionLabel label={strings.question} />
        {MESSAGE_FILTER_MODES.map((mode) => (
          <RadioCard
            key={mode}
            {...syncStrings.messages.modes[mode]}
            badge={mode === 'bankAlerts' ? strings.recommended : undefined}
            isSelected={editor.mode === mode}
            onSelect={() => editor.setMode(mode)}
          />
        ))}
        {editor.isEditing && (
          <Text variant="caption" color="textSecondary">
            {strings.changeNote}
          </Text>
        )}
      </Stack>
      <Button
        label={getConfirmLabel(editor)}
        isDisabled={editor.mode === null}
        isLoading={editor.confirmMode.isRunning}
        onPress={() => editor.confirmMode.run()}
      />
    </Stack>
  );
}

export function MessageFilterSheet({ editor }: { editor: MessageFilterEditor }): ReactElement {
  const isModeStep = editor.step === 'mode';
  return (
    <BottomSheet
      isVisible={editor.isVisible}
      title={isModeStep ? strings.title : syncStrings.senders.title}
      onClose={editor.close}
    >
      {isModeStep ? (
        <ModeStep editor={editor} />
      ) : (
        <SenderEditor
          senders={editor.senders}
          recentSenders={editor.recentSenders}
          isSaving={editor.saveSenders.isRunning}
          onChange={editor.setSenders}
          onSave={editor.saveSenders.run}
        />
      )}
    </BottomSheet>
  );
}
