import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { radii, spacing, type Spacing } from './metrics';
import { useTheme } from './theme';

const paddings = StyleSheet.create(mapValues(spacing, (padding) => ({ padding })));

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

/** Lays out its children top to bottom. */
export function Stack({
  gap = 'none',
  padding,
  align,
  justify,
  flex,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: ViewStyle = {
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View style={[layout, padding && paddings[padding], style]} {...props} />;
}

/** Lays out its children side by side, centred vertically. */
export function Inline({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack align="center" style={[layout, style]} {...props} />;
}

export function Card({ style, ...props }: StackProps): ReactElement {
  const { colors } = useTheme();
  const surface: ViewStyle = { backgroundColor: colors.card, borderRadius: radii.card };
  return <Stack padding="lg" style={[surface, style]} {...props} />;
}

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: StyleSheet.hairlineWidth,
        marginStart: inset,
        backgroundColor: colors.divider,
      }}
    />
  );
}
