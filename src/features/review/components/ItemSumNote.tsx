import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { formatMoney } from '@/domain/money';
import { checkTypedItemSum } from '@/domain/validation';
import { reviewStrings } from '@/strings/review';

import type { ReviewForm } from '../hooks/useReviewForm';

const strings = reviewStrings.items;

/** Says when the items do not add up to the total less tax. It never blocks the save. */
export function ItemSumNote({
  form: { values, context },
}: {
  form: ReviewForm;
}): ReactElement | null {
  const check = checkTypedItemSum(values, context);
  if (!check || check.result === 'matches') return null;
  const title = strings.sum(formatMoney(check.itemSum, values.currency, context.locale));
  const expectedSum = formatMoney(check.expectedSum, values.currency, context.locale);
  return check.result === 'differs' ? (
    <Banner tone="warning" title={title} message={strings.differs(expectedSum)} />
  ) : (
    <Banner tone="neutral" title={title} message={strings.taxIncluded} />
  );
}
