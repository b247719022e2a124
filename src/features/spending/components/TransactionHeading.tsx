import type { ReactElement } from 'react';

import { Badge } from '@/components';
import { Inline, Stack, Text } from '@/design-system';
import type { Transaction } from '@/domain/account-book';
import { formatDate } from '@/domain/dates';
import { useLocaleTag } from '@/hooks';
import { spendingStrings as strings } from '@/strings/spending';

import { formatSignedAmount, getAmountColor, getTitle } from '../labels';
import { TransactionTile } from './CategoryTile';

export function TransactionHeading({ transaction }: { transaction: Transaction }): ReactElement {
  const locale = useLocaleTag();
  const { date, account, receipt, alert } = transaction;
  return (
    <Stack gap="sm" align="center">
      <TransactionTile transaction={transaction} size={56} />
      <Stack align="center">
        <Text role="heading" variant="amount" isTabular={false} align="center">
          {getTitle(transaction)}
        </Text>
        <Text variant="title" color={getAmountColor(transaction)}>
          {formatSignedAmount(transaction, locale)}
        </Text>
        <Text variant="small" color="textSecondary" align="center">
          {[formatDate(date, locale), account && strings.account(account)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Stack>
      {receipt && alert && (
        <Inline>
          <Badge tone="success" icon="link" label={strings.transaction.matched} />
        </Inline>
      )}
    </Stack>
  );
}
