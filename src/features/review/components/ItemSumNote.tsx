import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { Text } from '@/design-system';
import { compareAmounts, formatMoney } from '@/domain/money';
import { checkTypedItemSum } from '@/domain/validation';
import { reviewStrings } from '@/strings/review';

import type { ReviewForm } from '../hooks/useReviewForm';

const strings = reviewStrings.items;

/** Shown beside the total, where it is seen without scrolling. It never blocks the save. */
export function ItemSumWarning({
  form: { values, context },
}: {
  form: ReviewForm;
}): ReactElement | null {
  const check = checkTypedItemSum(values, context);
  if (check?.result !== 'differs') return null;
  const isSumTooLow = compareAmounts(check.itemSum, check.expectedSum) < 0;
  const itemSum = formatMoney(check.itemSum, values.currency, context.locale);
  const expectedSum = formatMoney(check.expectedSum, values.currency, context.locale);
  return (
    <Banner
      tone="warning"
      title={strings.differs(itemSum, expectedSum, values.tax.trim() !== '')}
      message={isSumTooLow ? strings.sumTooLow : strings.sumTooHigh}
    />
  );
}

/** The running sum below the items. */
export function ItemSumNote({
  form: { values, context },
}: {
  form: ReviewForm;
}): ReactElement | null {
  const check = checkTypedItemSum(values, context);
  if (!check) return null;
  const sum = strings.sum(formatMoney(check.itemSum, values.currency, context.locale));
  return (
    <Text variant="small" color={check.result === 'differs' ? 'warning' : 'textSecondary'}>
      {check.result === 'taxIncluded' ? `${sum} ${strings.taxIncluded}` : sum}
    </Text>
  );
}
