import type { ReactElement } from 'react';

import { Button, RowGroup } from '@/components';
import { Card, Inline, Stack, Text, useTheme } from '@/design-system';
import type { Suggestion } from '@/domain/account-book';
import { spendingStrings } from '@/strings/spending';

import { EntryRow } from './EntryRow';

const strings = spendingStrings.suggestion;

const BUTTON_STYLE = { flexGrow: 1 };

interface SuggestionCardProps {
  suggestion: Suggestion;
  onConfirm: () => void;
  onReject: () => void;
}

export function SuggestionCard({
  suggestion,
  onConfirm,
  onReject,
}: SuggestionCardProps): ReactElement {
  const { colors } = useTheme();
  const { receipt, alert, reason } = suggestion;
  return (
    <Card gap="sm" style={{ borderWidth: 1.5, borderColor: colors.warning }}>
      <Stack gap="xs">
        <Text role="heading" variant="amount" isTabular={false}>
          {strings.title}
        </Text>
        <Text variant="small" color="textSecondary">
          {strings.reasons[reason]} {receipt.link ? strings.receiptLeftOut : strings.bothCounted}
        </Text>
      </Stack>
      <RowGroup isPlain>
        <EntryRow entry={receipt} />
        <EntryRow entry={alert} />
      </RowGroup>
      <Inline gap="sm" wrap>
        <Button
          label={strings.reject}
          variant="secondary"
          size="medium"
          onPress={onReject}
          style={BUTTON_STYLE}
        />
        <Button label={strings.confirm} size="medium" onPress={onConfirm} style={BUTTON_STYLE} />
      </Inline>
    </Card>
  );
}
