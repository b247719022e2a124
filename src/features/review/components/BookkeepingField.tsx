import type { ReactElement } from 'react';

import { BookkeepingGroup } from '@/features/spending';
import { useAccount } from '@/hooks';
import { getBookkeeping } from '@/services/account-book';

import type { ReviewForm } from '../hooks/useReviewForm';

interface BookkeepingFieldProps {
  form: ReviewForm;
  captureId: string;
}

/** Until the user changes it, this shows the saved choices or the suggestion for the merchant. */
export function BookkeepingField({ form, captureId }: BookkeepingFieldProps): ReactElement {
  const { database } = useAccount();
  const { merchant, items } = form.values;
  return (
    <BookkeepingGroup
      value={form.edits.bookkeeping ?? getBookkeeping(database, captureId, { merchant, items })}
      onChange={(bookkeeping) => form.setValue('bookkeeping', bookkeeping)}
    />
  );
}
