import { router } from 'expo-router';
import { useState } from 'react';

import { formatDate } from '@/domain/dates';
import { findDuplicate, type DuplicateCandidate } from '@/domain/duplicates';
import { formatMoney } from '@/domain/money';
import type { Capture } from '@/domain/records';
import { useAppSelector, useLocaleTag } from '@/hooks';
import { reviewStrings } from '@/strings/review';

export interface DuplicateWarning {
  title: string;
  /** Names the saved capture. */
  message: string;
  view(): void;
  dismiss(): void;
}

function describeCapture({ kind, data }: Capture, locale: string): string {
  const parts =
    kind === 'receipt'
      ? [
          data.merchant,
          formatDate(data.date, locale),
          formatMoney(data.total, data.currency, locale),
        ]
      : [data.fullName, data.company];
  return parts.filter(Boolean).join(' · ');
}

/** Null if the draft repeats no saved capture, or if the user chose to keep both. */
export function useDuplicate(
  draftId: string,
  candidate: DuplicateCandidate,
): DuplicateWarning | null {
  const locale = useLocaleTag();
  const captures = useAppSelector((state) => state.records.captures);
  const [isDismissed, setIsDismissed] = useState(false);
  // While the screen closes after a save, the draft would match its own capture.
  if (isDismissed || captures.has(draftId)) return null;
  const duplicate = findDuplicate(candidate, captures.values());
  return (
    duplicate && {
      title: reviewStrings.duplicate.titles[duplicate.reason],
      message: describeCapture(duplicate.capture, locale),
      view: () => router.push({ pathname: '/captures/[id]', params: { id: duplicate.capture.id } }),
      dismiss: () => setIsDismissed(true),
    }
  );
}
