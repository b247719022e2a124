import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design-system';

import { Footer, Screen, useContentStyle } from './Screen';
import { useScrollEdge } from './useScrollEdge';

interface FormScreenProps {
  header: ReactNode;
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen whose footer rides on the keyboard and whose focused field stays above that footer. */
export function FormScreen({ header, footer, scrollRef, children }: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle(true);
  const scrollEdge = useScrollEdge();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={header} isScrollable={false}>
      {scrollEdge.divider}
      <KeyboardAwareScrollView
        ref={scrollRef}
        // The extra space keeps the caption below the focused field visible.
        bottomOffset={footerHeight + spacing.huge}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={scrollEdge.onScroll}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </Screen>
  );
}
