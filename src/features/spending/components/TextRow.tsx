import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';

import { BottomSheet, Button, Input, Row, useOverlay } from '@/components';
import type { IconName } from '@/design-system';
import { commonStrings } from '@/strings/common';
import { spendingStrings } from '@/strings/spending';

interface TextRowProps {
  icon: IconName;
  title: string;
  /** The label of the input in the sheet. */
  prompt: string;
  value: string;
  maxLength: number;
  autoCapitalize: 'words' | 'sentences';
  onChange: (value: string) => void;
}

/** A row that edits its text in a sheet. However the sheet is closed, the text is kept. */
export function TextRow({
  icon,
  title,
  prompt,
  value,
  onChange,
  ...inputProps
}: TextRowProps): ReactElement {
  const sheet = useOverlay();
  const inputRef = useRef<TextInputInstance>(null);
  const [text, setText] = useState(value);

  function openSheet(): void {
    setText(value);
    sheet.open();
  }

  function commitText(): void {
    if (text.trim() !== value) onChange(text.trim());
    sheet.props.onClose();
  }

  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={value || spendingStrings.fields.add}
        onPress={openSheet}
      />
      <BottomSheet
        {...sheet.props}
        title={title}
        onShown={() => inputRef.current?.focus()}
        onClose={commitText}
      >
        <Input
          {...inputProps}
          ref={inputRef}
          label={prompt}
          value={text}
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={commitText}
        />
        <Button label={commonStrings.done} onPress={commitText} />
      </BottomSheet>
    </>
  );
}
