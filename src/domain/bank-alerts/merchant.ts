import type { Figure } from './figures';
import { findIntroducedName } from './introduced-name';
import type { NameSearch } from './name-search';
import type { NameMatch } from './name-span';
import { findPositionalName } from './positional-name';

export interface Merchant {
  match: NameMatch;
  /** A word such as "at" or "to" announced it, rather than its position suggesting it. */
  isIntroduced: boolean;
}

/** Below this rank, a name in the usual position is the better guess. */
const MIN_TRUSTED_RANK = 3;

/** Finds the other party: the payee of a debit, or the payer of a credit. */
export function findMerchant(
  { message, amount, direction, footerIndex }: Omit<NameSearch, 'summaryIndex' | 'moneyIndexes'>,
  figures: readonly Figure[],
): Merchant | null {
  const moneyIndexes = new Set<number>();
  for (const figure of figures) {
    if (figure !== amount && figure.currencies.length === 0) continue;
    moneyIndexes.add(figure.firstIndex).add(figure.lastIndex);
  }
  const summary = figures.find(
    ({ index, label }) => index > amount.index && (label === 'balance' || label === 'limit'),
  );
  const summaryIndex = summary?.index ?? footerIndex;
  const search = { message, amount, direction, footerIndex, summaryIndex, moneyIndexes };

  const introduced = findIntroducedName(search);
  if (introduced && introduced.rank >= MIN_TRUSTED_RANK) {
    return { match: introduced.match, isIntroduced: true };
  }
  const match = findPositionalName(search) ?? introduced?.match;
  return match ? { match, isIntroduced: false } : null;
}
