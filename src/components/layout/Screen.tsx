import type { ReactElement, ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing, Stack, useTheme } from '@/design-system';

import { useScrollEdge } from './useScrollEdge';

export interface Refresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Returns the `refreshControl` of a scroll view or list, in the theme's colours. */
export function useRefreshControl(
  refresh: Refresh | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  return (
    refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}

/** Returns the gutter, the gap between sections and the bottom clearance of scrolling content. */
export function useContentStyle(hasFooter: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl + (hasFooter ? 0 : insets.bottom),
  };
}

/** Pinned below the content and above the home indicator. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Stack gap="xs" style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>
      {children}
    </Stack>
  );
}

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** False for a screen whose child is a list. The child then supplies the gutter. */
  isScrollable?: boolean;
  refresh?: Refresh;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  refresh,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const contentStyle = useContentStyle(Boolean(footer));
  const refreshControl = useRefreshControl(refresh);
  const scrollEdge = useScrollEdge();

  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>
        {header}
        {isScrollable && scrollEdge.divider}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={contentStyle}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={scrollEdge.onScroll}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
