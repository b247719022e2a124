import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './colors';
import { useTheme } from './theme';
import { fontWeights, getTextStyle, type FontWeight, type TextVariant } from './typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Tabular figures. The `amount` and `hero` variants always have them. */
  isTabular?: boolean;
  /** Lowers the variant's own limit, for text in a bar of fixed width. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = variant === 'amount' || variant === 'hero',
  maxScale = Infinity,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  return (
    <NativeText
      // getTextStyle has applied the system font scale, with a limit per variant.
      allowFontScaling={false}
      style={[
        getTextStyle(variant, Math.min(fontScale, maxScale)),
        { color: colors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
