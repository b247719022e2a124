import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/design-system';

interface CornersProps {
  length: number;
  radius?: number;
}

const THICKNESS = 4;

/** Four brackets around the corners of the parent. */
export function Corners({ length, radius = 0 }: CornersProps): ReactElement {
  const { colors } = useTheme();
  const bracket = { position: 'absolute', width: length, height: length } as const;
  const borderColor = colors.onPaper;
  const top = { top: -THICKNESS, borderTopWidth: THICKNESS };
  const bottom = { bottom: -THICKNESS, borderBottomWidth: THICKNESS };
  const left = { left: -THICKNESS, borderLeftWidth: THICKNESS };
  const right = { right: -THICKNESS, borderRightWidth: THICKNESS };
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <View style={[bracket, top, left, { borderColor, borderTopLeftRadius: radius }]} />
      <View style={[bracket, top, right, { borderColor, borderTopRightRadius: radius }]} />
      <View style={[bracket, bottom, left, { borderColor, borderBottomLeftRadius: radius }]} />
      <View style={[bracket, bottom, right, { borderColor, borderBottomRightRadius: radius }]} />
    </View>
  );
}
