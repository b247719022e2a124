import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { MARK_CELLS, MARK_GRID_SIZE, MARK_SLIP_PATH } from './mark-geometry';
import { useTheme } from './theme';

/** The Sliprow mark: a paper slip whose torn edge turns into spreadsheet rows. */
export function Mark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_GRID_SIZE} ${MARK_GRID_SIZE}`}>
        <Path d={MARK_SLIP_PATH} fill={colors.accent} fillRule="evenodd" />
        {MARK_CELLS.map((cell) => (
          <Rect key={`${cell.x},${cell.y}`} fill={colors.accent} {...cell} />
        ))}
      </Svg>
    </View>
  );
}
