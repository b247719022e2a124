import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components';
import { createStyles, radii, spacing, Stack, Text } from '@/design-system';
import type { Transaction } from '@/domain/account-book';
import type { AlertDetails } from '@/domain/records';
import { formatTime } from '@/domain/dates';
import { useLocaleTag } from '@/hooks';
import { spendingStrings } from '@/strings/spending';

import { EntryRow } from './EntryRow';

const strings = spendingStrings.transaction;

function AlertText({
  details,
  repeatCount,
}: {
  details: AlertDetails;
  repeatCount: number;
}): ReactElement {
  const styles = useStyles();
  const locale = useLocaleTag();
  const captions = [
    details.sender,
    !details.isPasted && formatTime(details.receivedAt, locale),
    repeatCount > 0 && strings.repeats(repeatCount + 1),
  ];
  return (
    <Stack gap="xs" padding="md" style={styles.bubble}>
      <Text variant="small" selectable>
        {details.body}
      </Text>
      <Text variant="caption" color="textSecondary">
        {captions.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

export function TransactionSources({
  transaction: { receipt, alert },
}: {
  transaction: Transaction;
}): ReactElement {
  return (
    <RowGroup label={strings.sources}>
      {receipt && <EntryRow entry={receipt} isLink />}
      {alert && <EntryRow entry={alert} />}
      {alert?.alert && <AlertText details={alert.alert} repeatCount={alert.repeatIds.length} />}
      {!receipt && !alert && <Row icon="file-spreadsheet" title={strings.sheet} />}
    </RowGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { marginBottom: spacing.md, borderRadius: radii.control, backgroundColor: colors.fill },
}));
