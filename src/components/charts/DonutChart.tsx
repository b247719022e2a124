import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Stack } from '@/design-system';

import { type ChartSegment, layOutSegments } from './geometry';

const SIZE = 128;
const THICKNESS = 16;
const GAP = 3;
const MIN_ARC_LENGTH = 3;
const DIMMED_OPACITY = 0.25;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface DonutChartProps {
  segments: readonly ChartSegment[];
  /** Read out in place of the picture. */
  label: string;
  /** Dims the other segments. */
  selectedKey: string | null;
  /** Shown in the hole. */
  children: ReactNode;
}

export function DonutChart({
  segments,
  label,
  selectedKey,
  children,
}: DonutChartProps): ReactElement {
  const arcs = layOutSegments(
    segments,
    CIRCUMFERENCE,
    segments.length > 1 ? GAP : 0,
    MIN_ARC_LENGTH,
  );
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE}>
        <G transform={`rotate(-90 ${CENTER} ${CENTER})`}>
          {arcs.map(({ key, color, offset, length }) => (
            <Circle
              key={key}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={THICKNESS}
              strokeDasharray={[length, CIRCUMFERENCE]}
              strokeDashoffset={-offset}
              opacity={selectedKey === null || selectedKey === key ? 1 : DIMMED_OPACITY}
            />
          ))}
        </G>
      </Svg>
      <Stack align="center" justify="center" padding="xxl" style={StyleSheet.absoluteFill}>
        {children}
      </Stack>
    </View>
  );
}
