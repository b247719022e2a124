import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration, spacing, Stack, Text, type IllustrationName } from '@/design-system';

import type { Action } from '../core/action';
import { Button } from '../core/Button';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: Action & { isLoading?: boolean };
  children?: ReactNode;
}

/** An empty, finished or failed state, centred in the space that is left. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" justify="center" gap="lg" style={styles.container}>
      <Illustration name={illustration} />
      <Stack gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button size="medium" style={styles.action} {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  text: { width: '100%', maxWidth: 320 },
  action: { maxWidth: '100%' },
});
