import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { Text } from '@/design-system';
import {
  areAmountsEqual,
  compareAmounts,
  formatMoney,
  subtractAmounts,
  type Amount,
} from '@/domain/money';
import { checkTypedItemSum, toItemFormValues } from '@/domain/validation';
import { reviewStrings } from '@/strings/review';

import type { ReviewForm } from '../hooks/useReviewForm';

const strings = reviewStrings.items;

/** Shown below the main fields, so that it hides no flagged one. It never blocks the save. */
export function ItemSumWarning({ form }: { form: ReviewForm }): ReactElement | null {
  const { values, context } = form;
  const check = checkTypedItemSum(values, context);
  if (check?.result !== 'differs') return null;

  function formatAmount(amount: Amount): string {
    return formatMoney(amount, values.currency, context.locale);
  }

  const shortfall = subtractAmounts(check.expectedSum, check.itemSum);
  const missingItem = form.omittedItems.find(({ amount }) => areAmountsEqual(amount, shortfall));
  return (
    <Banner
      tone="warning"
      title={strings.differs(
        formatAmount(check.itemSum),
        formatAmount(check.expectedSum),
        values.tax.trim() !== '',
      )}
      message={compareAmounts(shortfall, '0') > 0 ? strings.sumTooLow : strings.sumTooHigh}
      action={
        missingItem && {
          label: strings.addOmitted(missingItem.name, formatAmount(missingItem.amount)),
          onPress: () =>
            form.setValue('items', [
              ...values.items,
              toItemFormValues(missingItem, values.currency, context),
            ]),
        }
      }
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
