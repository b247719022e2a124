import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from './colors';
import { icons, type IconName } from './icons';
import { useTheme } from './theme';

const MAX_SCALE = 1.6;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon within a line of text, which grows with the system's text size. */
  isInline?: boolean;
}

/** Hidden from screen readers: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  isInline = false,
}: IconProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const scale = isInline ? Math.min(fontScale, MAX_SCALE) : 1;
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size * scale} color={colors[color]} strokeWidth={2} />
    </View>
  );
}
