import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from './colors';
import { icons, type IconName } from './icons';
import { useTheme } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={2} />
    </View>
  );
}
