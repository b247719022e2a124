import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components';
import { useAppSelector } from '@/hooks';
import { selectTransaction } from '@/services/account-book';
import { detailStrings as strings } from '@/strings/history';

/** How the account book files a receipt. The row opens its transaction. */
export function BookkeepingDetails({ captureId }: { captureId: string }): ReactElement | null {
  const router = useRouter();
  const transaction = useAppSelector((state) => selectTransaction(state, captureId));
  if (!transaction) return null;

  const { id, category, isBusiness, note } = transaction;
  return (
    <RowGroup label={strings.spending}>
      <Row
        icon="tag"
        title={category}
        subtitle={[isBusiness && strings.business, note].filter(Boolean).join(' · ')}
        onPress={() => router.navigate(`/transactions/${encodeURIComponent(id)}`)}
      />
    </RowGroup>
  );
}
