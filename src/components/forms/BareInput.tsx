import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { getTextStyle, spacing, useTheme } from '@/design-system';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInputInstance> };

/** A text input in the theme's type and colours. Its container draws the border and the focus. */
export function BareInput({ style, ...props }: BareInputProps): ReactElement {
  const { colors, fontScale, isDark } = useTheme();
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...textStyle } = getTextStyle('body', fontScale);
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[
        textStyle,
        {
          flex: 1,
          minWidth: 0,
          alignSelf: 'stretch',
          paddingHorizontal: 0,
          paddingVertical: spacing.md,
          color: colors.text,
        },
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}
