import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles, motion, radii, sizes, spacing, Text, Touchable } from '@/design-system';

import type { Option } from './option';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const segmentWidth = trackWidth / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(selectedIndex * segmentWidth, motion.fade) }],
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={styles.track}
    >
      {trackWidth > 0 && selectedIndex >= 0 && (
        <Animated.View
          style={[styles.thumb, { width: segmentWidth - 2 * THUMB_INSET }, thumbPosition]}
        />
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={index === selectedIndex}
          haptic="tick"
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="small"
            weight="semibold"
            align="center"
            maxScale={1.4}
            color={index === selectedIndex ? 'text' : 'textSecondary'}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.fill },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: THUMB_INSET,
    borderRadius: radii.control - THUMB_INSET,
    backgroundColor: colors.raised,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', padding: spacing.sm },
}));
