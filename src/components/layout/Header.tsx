import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Inline, sizes, spacing, Stack, Text } from '@/design-system';
import { commonStrings } from '@/strings/common';

import { IconButton } from '../core/IconButton';

interface TabHeaderProps {
  title: string;
  caption?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, caption, actions }: TabHeaderProps): ReactElement {
  return (
    <Inline gap="xs" style={styles.tabHeader}>
      <Stack flex={1}>
        <Text role="heading" variant="header">
          {title}
        </Text>
        {caption ? (
          <Text variant="small" color="textSecondary" maxScale={1.5} numberOfLines={1}>
            {caption}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Inline>
  );
}

interface HeaderProps {
  title: string;
  onBack: () => void;
  /** A form closes with X; any other screen goes back with an arrow. */
  isForm?: boolean;
  actions?: ReactNode;
}

/** The header of a pushed screen. A long title wraps instead of being truncated. */
export function Header({ title, onBack, isForm = false, actions }: HeaderProps): ReactElement {
  return (
    <Inline gap="sm" style={styles.header}>
      <Inline style={styles.side}>
        <IconButton
          icon={isForm ? 'x' : 'arrow-left'}
          label={isForm ? commonStrings.close : commonStrings.back}
          onPress={onBack}
        />
      </Inline>
      <Text role="heading" variant="heading" align="center" maxScale={1.3} style={styles.title}>
        {title}
      </Text>
      <Inline justify="flex-end" gap="xs" style={styles.side}>
        {actions}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  header: { paddingHorizontal: spacing.lg - 2, paddingVertical: spacing.sm },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  title: { flexShrink: 1 },
});
