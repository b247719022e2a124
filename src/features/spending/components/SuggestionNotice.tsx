import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { createStyles, Icon, radii, spacing, Stack, Text, Touchable } from '@/design-system';
import type { Suggestion } from '@/domain/account-book';
import { spendingStrings } from '@/strings/spending';

const strings = spendingStrings.suggestion;

/** Stands beside the total while suggestions are open, and leads to the first of them. */
export function SuggestionNotice({
  suggestions,
}: {
  suggestions: readonly Suggestion[];
}): ReactElement | null {
  const styles = useStyles();
  const [first] = suggestions;
  if (!first) return null;
  return (
    <Touchable
      onPress={() => router.push(`/transactions/${first.receipt.id}`)}
      style={styles.notice}
    >
      <Icon name="link" color="warning" />
      <Stack flex={1}>
        <Text variant="small" weight="semibold" color="warning">
          {strings.summary(suggestions.length)}
        </Text>
        <Text variant="small">{strings.summaryMessage(suggestions.length)}</Text>
      </Stack>
      <Icon name="chevron-right" size={18} color="warning" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
}));
