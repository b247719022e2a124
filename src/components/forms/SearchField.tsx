import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, useTheme } from '@/design-system';
import { commonStrings } from '@/strings/common';

import { IconButton } from '../core/IconButton';
import { BareInput } from './BareInput';
import { useControlStyle } from './Field';

interface SearchFieldProps {
  label: string;
  /** A longer hint. At large text sizes, where it would not fit, `label` replaces it. */
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { isLargeText } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({}, isFocused);
  return (
    <View style={[controlStyle, { paddingEnd: 0 }]}>
      <Icon name="search" size={18} color="textSecondary" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? label : placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          variant="plain"
          label={commonStrings.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
