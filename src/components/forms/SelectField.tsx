import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Icon, spacing, Text, Touchable, type IconName } from '@/design-system';

import { Field, useControlStyle, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  value: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an Input and opens a picker or a sheet. */
export function SelectField({
  value,
  placeholder = '',
  icon = 'chevron-down',
  onPress,
  ...field
}: SelectFieldProps): ReactElement {
  const controlStyle = useControlStyle(field, false);
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}, ${value || placeholder}`}
        accessibilityHint={field.error || field.warning || field.hint}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={controlStyle}
      >
        <Text
          color={value ? 'text' : 'textSecondary'}
          style={{ flex: 1, paddingVertical: spacing.sm }}
        >
          {value || placeholder}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </Field>
  );
}
