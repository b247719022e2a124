import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { BareInput, type BareInputProps } from './BareInput';
import { Field, useControlStyle, type FieldProps } from './Field';

export type InputProps = BareInputProps & FieldProps & { trailing?: ReactNode };

export function Input({
  label,
  error,
  warning,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ error, warning }, isFocused);

  return (
    <Field label={label} error={error} warning={warning} hint={hint}>
      <View style={controlStyle}>
        <BareInput
          aria-label={label}
          accessibilityHint={error || warning || hint}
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
        {trailing}
      </View>
    </Field>
  );
}
