import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type BadgeProps, FeedCard } from '@/components';
import type { Transaction } from '@/domain/account-book';
import { useLocaleTag } from '@/hooks';
import { spendingStrings as strings } from '@/strings/spending';

import { describeTransaction, formatSignedAmount, getAmountColor, getTitle } from '../labels';
import { TransactionTile } from './CategoryTile';

interface TransactionCardProps {
  transaction: Transaction;
  hasSuggestion: boolean;
}

function getBadge({ transaction, hasSuggestion }: TransactionCardProps): BadgeProps | undefined {
  if (hasSuggestion) return { label: strings.list.awaitingMatch, tone: 'warning' };
  if (transaction.receipt && transaction.alert)
    return { label: strings.list.matched, tone: 'success', icon: 'link' };
  return transaction.receipt ? { label: strings.list.hasReceipt, icon: 'receipt-text' } : undefined;
}

export function TransactionCard(props: TransactionCardProps): ReactElement {
  const { transaction } = props;
  return (
    <FeedCard
      leading={<TransactionTile transaction={transaction} />}
      title={getTitle(transaction)}
      caption={describeTransaction(transaction)}
      amount={formatSignedAmount(transaction, useLocaleTag())}
      amountColor={getAmountColor(transaction)}
      badge={getBadge(props)}
      onPress={() => router.push(`/transactions/${encodeURIComponent(transaction.id)}`)}
    />
  );
}
