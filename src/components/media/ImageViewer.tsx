import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/design-system';
import { commonStrings } from '@/strings/common';

import { IconButton } from '../core/IconButton';
import { Overlay, type OverlayProps } from '../overlays/Overlay';
import { ZoomableImage } from './ZoomableImage';

interface ImageViewerProps extends OverlayProps {
  uri: string;
  isOriginal?: boolean;
}

function ViewerPanel({
  uri,
  isOriginal,
  title,
  onClose,
  progress,
}: ImageViewerProps & { progress: SharedValue<number> }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const appearance = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.media }, appearance]}>
      <StatusBar style="light" />
      <ZoomableImage uri={uri} label={title} isOriginal={isOriginal} />
      <View style={{ position: 'absolute', top: insets.top + spacing.sm, left: spacing.lg }}>
        <IconButton icon="x" variant="media" label={commonStrings.close} onPress={onClose} />
      </View>
    </Animated.View>
  );
}

/** A full-screen image with pinch and double-tap zoom. */
export function ImageViewer(props: ImageViewerProps): ReactElement {
  return (
    <Overlay {...props}>{(progress) => <ViewerPanel {...props} progress={progress} />}</Overlay>
  );
}
