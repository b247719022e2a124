import type { ReactElement } from 'react';

import { Banner, Button, ChoiceTile, ChoiceTileGroup, Input } from '@/components';
import { spacing } from '@/design-system';
import { spreadsheetChoiceStrings as strings } from '@/strings/onboarding';

import type { SpreadsheetChoiceState } from '../hooks/useSpreadsheetChoice';
import { SpreadsheetPreview } from './SpreadsheetPreview';

export function SpreadsheetChoice({ choice }: { choice: SpreadsheetChoiceState }): ReactElement {
  return (
    <>
      <ChoiceTileGroup label={strings.label}>
        <ChoiceTile
          icon="file-plus"
          {...strings.create}
          isSelected={choice.source === 'create'}
          onPress={() => choice.selectSource('create')}
        />
        <ChoiceTile
          icon="link"
          {...strings.existing}
          isSelected={choice.source === 'existing'}
          onPress={() => choice.selectSource('existing')}
        />
      </ChoiceTileGroup>
      {choice.source === 'create' ? (
        <SpreadsheetPreview />
      ) : (
        <Input
          label={strings.linkLabel}
          placeholder={strings.linkPlaceholder}
          hint={strings.linkHint}
          error={choice.linkError}
          value={choice.link}
          onChangeText={choice.changeLink}
          onSubmitEditing={() => choice.submit.run()}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          enterKeyHint="go"
          trailing={
            <Button
              variant="tinted"
              size="small"
              label={strings.paste}
              onPress={choice.pasteLink}
              style={{ marginEnd: -spacing.sm }}
            />
          }
        />
      )}
    </>
  );
}

/** For the pinned footer, where a failure is in view however far the form is scrolled. */
export function SpreadsheetSubmitButton({
  choice,
}: {
  choice: SpreadsheetChoiceState;
}): ReactElement {
  return (
    <>
      {choice.banner && <Banner {...choice.banner} />}
      <Button
        label={choice.source === 'create' ? strings.createAction : strings.linkAction}
        isLoading={choice.submit.isRunning}
        onPress={choice.submit.run}
        style={choice.banner && { marginTop: spacing.sm }}
      />
    </>
  );
}
