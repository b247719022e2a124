import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Inline, radii, spacing, Text, Touchable, useTheme } from '@/design-system';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH = 30;
const UNSELECTED_OPACITY = 0.28;

export interface Bar {
  key: string;
  value: number;
  /** Short texts above and below the bar. */
  valueLabel: string;
  label: string;
  /** The same in full, for screen readers. */
  accessibilityLabel: string;
}

interface BarChartProps {
  label: string;
  bars: readonly Bar[];
  selectedKey: string;
  onSelect: (key: string) => void;
}

/** Each bar is a radio button that states its own value. */
export function BarChart({ label, bars, selectedKey, onSelect }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const maxValue = Math.max(...bars.map(({ value }) => value));

  return (
    <Inline role="radiogroup" aria-label={label} align="stretch">
      {bars.map((bar) => {
        const isSelected = bar.key === selectedKey;
        const scaledHeight = bar.value > 0 ? (MAX_BAR_HEIGHT * bar.value) / maxValue : 0;
        const height = Math.max(MIN_BAR_HEIGHT, scaledHeight);
        const textProps = {
          variant: 'caption',
          weight: isSelected ? 'bold' : 'regular',
          color: isSelected ? 'text' : 'textSecondary',
          maxScale: 1.15,
          numberOfLines: 1,
        } as const;
        return (
          <Touchable
            key={bar.key}
            role="radio"
            aria-checked={isSelected}
            aria-label={bar.accessibilityLabel}
            haptic="tick"
            onPress={() => onSelect(bar.key)}
            style={styles.column}
          >
            <Text {...textProps}>{bar.valueLabel}</Text>
            <Svg width={BAR_WIDTH} height={height}>
              <Rect
                width={BAR_WIDTH}
                height={height}
                rx={Math.min(radii.sm, height / 2)}
                fill={bar.value > 0 || isSelected ? colors.accent : colors.border}
                opacity={isSelected ? 1 : UNSELECTED_OPACITY}
              />
            </Svg>
            <Text {...textProps}>{bar.label}</Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
});
