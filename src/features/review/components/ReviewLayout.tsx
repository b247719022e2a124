import type { ReactElement, ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { FormScreen } from '@/components';
import { spacing, useTheme } from '@/design-system';

import { ImagePanel, type ImagePanelProps } from './ImagePanel';

/** On a shorter window a pinned image would leave too little of the form above the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_PINNING = 760;
const PANEL_WINDOW_FRACTION = 0.25;
const MIN_PANEL_HEIGHT = 160;
const PANEL_HEIGHT_WITH_KEYBOARD = 84;

interface ReviewLayoutProps {
  header: ReactNode;
  /** Null if there is no image. */
  image: ImagePanelProps | null;
  footer: ReactNode;
  scrollRef: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Pins the image above the form where it fits, so that a field and its source show together. */
export function ReviewLayout({
  header,
  image,
  footer,
  scrollRef,
  children,
}: ReviewLayoutProps): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const { isLargeText } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isPinned = windowHeight >= MIN_WINDOW_HEIGHT_FOR_PINNING && !isLargeText;
  const height =
    isPinned && isKeyboardVisible
      ? PANEL_HEIGHT_WITH_KEYBOARD
      : Math.max(MIN_PANEL_HEIGHT, Math.round(windowHeight * PANEL_WINDOW_FRACTION));
  const panel = image && <ImagePanel {...image} height={height} />;

  return (
    <FormScreen
      header={
        <>
          {header}
          {isPinned && panel && (
            <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
              {panel}
            </View>
          )}
        </>
      }
      footer={footer}
      scrollRef={scrollRef}
    >
      {!isPinned && panel}
      {children}
    </FormScreen>
  );
}
