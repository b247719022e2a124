import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/design-system';

const PASS = { duration: 1400, easing: Easing.inOut(Easing.quad) };

/** A line that passes up and down over the image while it is being read. */
export function ScanLine({ height }: { height: number }): ReactElement | null {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withRepeat(withTiming(1, PASS), -1, true)), [progress]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * height }],
  }));
  return isMotionReduced ? null : <Animated.View style={[styles.line, position]} />;
}

const useStyles = createStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 3,
    pointerEvents: 'none',
    backgroundColor: colors.onPaper,
    boxShadow: `0 0 18px 6px ${colors.onPaper}80`,
  },
}));
