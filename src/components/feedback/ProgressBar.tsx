import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, motion, radii } from '@/design-system';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, motion.fade),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillWidth]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
