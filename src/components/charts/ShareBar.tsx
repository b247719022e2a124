import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/design-system';

import { type ChartSegment, layOutSegments } from './geometry';

const HEIGHT = 10;
const GAP = 3;

/** One bar divided into shares. It is hidden from screen readers, so pair it with a legend. */
export function ShareBar({ segments }: { segments: readonly ChartSegment[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const shares =
    segments.length > 0 ? segments : [{ key: 'empty', value: 1, color: colors.divider }];
  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT}>
        {layOutSegments(shares, width + GAP, GAP, HEIGHT).map(({ key, color, offset, length }) => (
          <Rect key={key} x={offset} width={length} height={HEIGHT} rx={HEIGHT / 2} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
