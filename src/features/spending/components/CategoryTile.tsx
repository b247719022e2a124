import type { ReactElement } from 'react';

import { IconTile } from '@/components';
import { Icon, radii, sizes, Stack, useTheme } from '@/design-system';
import type { Transaction } from '@/domain/account-book';

import { getCategoryAppearance, TYPE_ICONS } from '../appearance';
import { isMoneyIn } from '../labels';

interface CategoryTileProps {
  category: string;
  size?: number;
}

export function CategoryTile({
  category,
  size = sizes.thumbnail,
}: CategoryTileProps): ReactElement {
  const { icon, color } = getCategoryAppearance(category, useTheme());
  const surface = {
    width: size,
    height: size,
    borderRadius: radii.control,
    backgroundColor: color,
  };
  return (
    <Stack align="center" justify="center" style={surface}>
      <Icon name={icon} size={size / 2} color="onAccent" />
    </Stack>
  );
}

/** An expense shows its category; anything else shows its type. */
export function TransactionTile({
  transaction,
  size,
}: {
  transaction: Transaction;
  size?: number;
}): ReactElement {
  if (transaction.type === 'expense')
    return <CategoryTile category={transaction.category} size={size} />;
  const tone = isMoneyIn(transaction) ? 'success' : 'neutral';
  return <IconTile icon={TYPE_ICONS[transaction.type]} tone={tone} size={size} />;
}
