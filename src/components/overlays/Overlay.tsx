import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { motion, useTheme } from '@/design-system';

import { ModalToastHost } from '../feedback/Toast';

export interface OverlayProps {
  isVisible: boolean;
  title: string;
  /**
   * Called once the overlay has appeared. Focus an input from here: Android opens no keyboard
   * until the modal's window has the focus.
   */
  onShown?: () => void;
  /** Called for the close button, the scrim and Android's back button. */
  onClose: () => void;
  /**
   * Called once the overlay has left the screen. Open a picker or another overlay from here: iOS
   * cannot present one while a modal is closing.
   */
  onHidden?: () => void;
}

/** The modal and scrim behind a sheet or dialog. `children` gets the progress, 0 hidden to 1 shown. */
export function Overlay({
  isVisible,
  title,
  onShown,
  onClose,
  onHidden,
  children,
}: OverlayProps & { children: (progress: SharedValue<number>) => ReactNode }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  const unmount = useEffectEvent(() => {
    setIsMounted(false);
    // Android's Modal has no onDismiss.
    if (Platform.OS === 'android') onHidden?.();
  });

  useEffect(() => {
    if (isVisible) {
      progress.set(withSpring(1, motion.spring));
    } else if (isMounted) {
      progress.set(withTiming(0, motion.fade));
      const timer = setTimeout(unmount, motion.fade.duration);
      return () => clearTimeout(timer);
    }
  }, [isVisible, isMounted, progress]);

  // The second tap of a double tap can land on the scrim of an overlay that is already closing.
  function requestClose(): void {
    if (isVisible) onClose();
  }

  function scheduleOnShown(): void {
    if (onShown) setTimeout(onShown, motion.fade.duration);
  }

  const scrimOpacity = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Modal
      visible={isMounted}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={scheduleOnShown}
      onRequestClose={requestClose}
      onDismiss={onHidden}
    >
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={requestClose}>
        <Animated.View
          onStartShouldSetResponder={() => true}
          onResponderRelease={requestClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimOpacity]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents={isVisible ? 'box-none' : 'none'}
          style={styles.fill}
        >
          {children(progress)}
        </KeyboardAvoidingView>
        {isVisible && <ModalToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
