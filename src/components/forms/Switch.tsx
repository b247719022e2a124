import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion, opacities, radii, sizes, Touchable, useTheme } from '@/design-system';

import { RowContent, type RowContentProps } from '../core/Row';

const TRACK = { width: 50, height: 30 };
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK.width - TRACK.height;

interface SwitchState {
  value: boolean;
  isDisabled?: boolean;
}

interface SwitchControl extends SwitchState {
  onValueChange: (value: boolean) => void;
}

function Track({ value, isDisabled }: SwitchState): ReactElement {
  const { colors } = useTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, motion.fade) }],
  }));
  return (
    <View
      style={[
        styles.track,
        value
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { backgroundColor: colors.fill, borderColor: colors.border },
        isDisabled && { opacity: opacities.disabled },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: value ? colors.onAccent : colors.border },
          thumbPosition,
        ]}
      />
    </View>
  );
}

export function Switch({
  label,
  value,
  onValueChange,
  isDisabled,
}: SwitchControl & { label: string }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      haptic="tick"
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <Track value={value} isDisabled={isDisabled} />
    </Touchable>
  );
}

/** A row that is one switch as a whole. */
export function SwitchRow({
  value,
  onValueChange,
  ...content
}: SwitchControl & Pick<RowContentProps, 'title' | 'subtitle' | 'icon'>): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      disabled={content.isDisabled}
      haptic="tick"
      onPress={() => onValueChange(!value)}
    >
      <RowContent {...content} trailing={<Track value={value} isDisabled={content.isDisabled} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { ...TRACK, padding: 3, borderWidth: 1, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
