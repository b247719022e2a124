import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useTheme } from '@/design-system';

interface ScrollEdge {
  /** Render it directly above the scroll view. It takes no space. */
  divider: ReactElement;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** A hairline that shows while content is scrolled under what is pinned above it. */
export function useScrollEdge(): ScrollEdge {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    divider: <View style={[styles.divider, isScrolled && { backgroundColor: colors.divider }]} />,
    onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
  };
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginTop: -StyleSheet.hairlineWidth },
});
