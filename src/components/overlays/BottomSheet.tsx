import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, Inline, motion, radii, sizes, spacing, Text } from '@/design-system';
import { commonStrings } from '@/strings/common';

import { IconButton } from '../core/IconButton';
import { Overlay, type OverlayProps } from './Overlay';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface BottomSheetProps extends OverlayProps {
  /** False if the child is a list that scrolls by itself. The sheet then takes its full height. */
  isScrollable?: boolean;
  children: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  isScrollable = true,
  progress,
  children,
}: BottomSheetProps & { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragDistance = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: (event) => {
      'worklet';
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withSpring(0, motion.spring));
    },
  });
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragDistance.get() }],
  }));
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + spacing.lg }];

  return (
    <View pointerEvents="box-none" style={[styles.host, { paddingTop: insets.top + spacing.xxl }]}>
      <Animated.View
        onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        style={[styles.panel, !isScrollable && styles.fill, position]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <Inline gap="sm" style={styles.titleRow}>
              <Text role="heading" variant="heading" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="x" variant="plain" label={commonStrings.close} onPress={onClose} />
            </Inline>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
            {children}
          </ScrollView>
        ) : (
          <View style={[contentStyle, styles.fill]}>{children}</View>
        )}
      </Animated.View>
    </View>
  );
}

export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <Overlay {...props}>{(progress) => <SheetPanel {...props} progress={progress} />}</Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  titleRow: { paddingStart: spacing.lg, paddingEnd: spacing.xs, paddingVertical: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
}));
