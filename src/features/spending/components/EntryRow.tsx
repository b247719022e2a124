import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components';
import { formatShortDate } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import type { BookEntry } from '@/domain/records';
import { useAppSelector, useLocaleTag } from '@/hooks';
import { spendingStrings } from '@/strings/spending';

const strings = spendingStrings.transaction;

/** A receipt, which opens its capture, or an alert, with its own name, date and amount. */
export function EntryRow({
  entry,
  isLink = false,
}: {
  entry: BookEntry;
  isLink?: boolean;
}): ReactElement {
  const locale = useLocaleTag();
  const hasCapture = useAppSelector((state) => state.records.captures.has(entry.id));
  const isReceipt = entry.origin === 'receipt';
  return (
    <Row
      icon={isReceipt ? 'receipt-text' : 'message-square-text'}
      title={isReceipt ? strings.receipt : strings.alert}
      subtitle={[entry.sourceMerchant, formatShortDate(entry.date, locale)]
        .filter(Boolean)
        .join(' · ')}
      value={formatMoney(entry.amount, entry.currency, locale)}
      onPress={isLink && hasCapture ? () => router.push(`/captures/${entry.id}`) : undefined}
    />
  );
}
