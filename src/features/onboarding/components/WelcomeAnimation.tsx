import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createStyles, Icon, Inline, radii, spacing, Text, useTheme } from '@/design-system';
import { welcomeStrings } from '@/strings/onboarding';

const DURATION_MS = 2200;
const START_DELAY_MS = 300;
const SLIP = { width: 156, height: 124 };
const SLIP_PATH = `M10 0h136a10 10 0 0 1 10 10v114${'l-9.75-8-9.75 8'.repeat(8)}V10A10 10 0 0 1 10 0z`;

/** The parts of the timeline, as fractions of DURATION_MS. */
const PHASES = { slip: [0, 0.2], scan: [0.2, 0.6], row: [0.6, 0.85], check: [0.85, 1] };

const { sample } = welcomeStrings;

function Slip({ time }: { time: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const arrival = useAnimatedStyle(() => ({
    opacity: interpolate(time.get(), PHASES.slip, [0, 1], 'clamp'),
    transform: [
      { translateY: interpolate(time.get(), PHASES.slip, [-16, 0], 'clamp') },
      { rotate: `${interpolate(time.get(), PHASES.slip, [-9, -3], 'clamp')}deg` },
    ],
  }));
  const scan = useAnimatedStyle(() => {
    const progress = interpolate(time.get(), PHASES.scan, [0, 1], 'clamp');
    return {
      opacity: interpolate(progress, [0, 0.1, 0.9, 1], [0, 1, 1, 0]),
      transform: [{ translateY: progress * SLIP.height }],
    };
  });

  return (
    <Animated.View style={[styles.slip, arrival]}>
      <Svg {...SLIP} style={styles.paper}>
        <Path d={SLIP_PATH} fill={colors.paper} />
      </Svg>
      <View style={styles.slipContent}>
        <Text variant="small" weight="bold" align="center" color="paperInk" maxScale={1}>
          {sample.merchant}
        </Text>
        {(['58%', '42%'] as const).map((width) => (
          <Inline key={width} justify="space-between">
            <View style={[styles.printedLine, { width }]} />
            <View style={[styles.printedLine, { width: '18%' }]} />
          </Inline>
        ))}
        <Inline justify="space-between">
          <Text variant="caption" weight="semibold" color="paperInk" maxScale={1}>
            {sample.totalLabel}
          </Text>
          <Text variant="amount" weight="bold" color="paperInk" isTabular={false} maxScale={1}>
            {sample.total}
          </Text>
        </Inline>
      </View>
      <Animated.View style={[styles.scanLine, scan]} />
    </Animated.View>
  );
}

function Rows({ time }: { time: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const arrival = useAnimatedStyle(() => ({
    opacity: interpolate(time.get(), PHASES.row, [0, 1], 'clamp'),
    transform: [
      { translateY: interpolate(time.get(), PHASES.row, [-28, 0], 'clamp') },
      { scaleX: interpolate(time.get(), PHASES.row, [0.6, 1], 'clamp') },
    ],
  }));
  const check = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(time.get(), PHASES.check, [0, 1], 'clamp') }],
  }));
  const cellText = {
    variant: 'small',
    weight: 'semibold',
    color: 'onAccent',
    maxScale: 1,
  } as const;

  return (
    <View style={styles.rows}>
      <Animated.View style={[styles.row, arrival]}>
        <View style={[styles.cell, styles.firstCell]}>
          <Animated.View style={check}>
            <Icon name="check" size={18} color="onAccent" />
          </Animated.View>
        </View>
        <View style={[styles.cell, styles.middleCell]}>
          <Text {...cellText}>{sample.merchant}</Text>
        </View>
        <View style={[styles.cell, styles.lastCell]}>
          <Text {...cellText}>{sample.total}</Text>
        </View>
      </Animated.View>
      <View style={[styles.row, styles.earlierRow]}>
        <View style={[styles.cell, styles.firstCell]} />
        <View style={[styles.cell, styles.middleCell]} />
        <View style={[styles.cell, styles.lastCell]} />
      </View>
    </View>
  );
}

/** The mark at work: a slip is read and becomes a row. It plays once and keeps its end state. */
export function WelcomeAnimation(): ReactElement {
  const styles = useStyles();
  const time = useSharedValue(0);
  useEffect(() => {
    const timing = withTiming(1, { duration: DURATION_MS, easing: Easing.inOut(Easing.sin) });
    time.set(withDelay(START_DELAY_MS, timing));
  }, [time]);

  return (
    <View aria-hidden style={styles.stage}>
      <Slip time={time} />
      <Rows time={time} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stage: {
    flexGrow: 1,
    maxHeight: 360,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentTint,
  },
  slip: SLIP,
  paper: { position: 'absolute' },
  slipContent: { gap: 10, padding: spacing.lg, paddingTop: 14 },
  printedLine: {
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    opacity: 0.4,
  },
  scanLine: {
    position: 'absolute',
    left: -spacing.md,
    right: -spacing.md,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  rows: { width: '100%', maxWidth: 272, gap: 6 },
  row: { flexDirection: 'row', gap: 6, height: 36 },
  earlierRow: { opacity: 0.18 },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.accent,
  },
  firstCell: { width: 42, alignItems: 'center' },
  middleCell: { flex: 1 },
  lastCell: { width: 66, alignItems: 'flex-end' },
}));
