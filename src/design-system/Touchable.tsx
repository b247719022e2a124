import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { playHaptic, type HapticKind } from './haptics';
import { opacities } from './metrics';
import { motion } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function Touchable({ onPress, haptic, style, ...props }: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, opacities.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress();
      }}
      onPressIn={() => pressProgress.set(withTiming(1, motion.press))}
      onPressOut={() => pressProgress.set(withTiming(0, motion.press))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
