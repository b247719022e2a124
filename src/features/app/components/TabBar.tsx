import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, radii, sizes, spacing, Text, Touchable, useTheme } from '@/design-system';

export function TabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key }, index) => {
        const { title, tabBarIcon } = descriptors[key]?.options ?? {};
        const isActive = index === state.index;
        const color = isActive ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={title}
            aria-selected={isActive}
            onPress={() => {
              // A press on the active tab scrolls its list to the top.
              emitter.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!isActive) navigateToTab(key);
            }}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              {tabBarIcon?.({ focused: isActive, color: colors[color], size: 20 })}
            </View>
            <Text
              variant="caption"
              weight={isActive ? 'semibold' : 'medium'}
              color={color}
              maxScale={1.3}
              numberOfLines={1}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  activeIndicator: { backgroundColor: colors.accentTint },
}));
