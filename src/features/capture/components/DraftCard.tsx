import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FeedCard } from '@/components';
import { selectReadingPause } from '@/data/drafts-slice';
import type { Tone } from '@/design-system';
import { formatDate, formatShortDate, formatTime, isIsoDate } from '@/domain/dates';
import { getCardValues, getReceiptValues } from '@/domain/drafts';
import { formatMoney, parseAmount } from '@/domain/money';
import type { Draft } from '@/domain/records';
import type { FormContext } from '@/domain/validation';
import { Thumbnail } from '@/features/capture-card';
import { useAppSelector, useDevice } from '@/hooks';
import { getFormContext } from '@/services/drafts';
import { captureStrings } from '@/strings/capture';

import { useDraftAssessor } from '../hooks/useDraftAssessor';
import { getReviewRoute } from '../routes';

const strings = captureStrings.drafts;

const TONES: Record<keyof typeof strings.states, Tone> = {
  extracting: 'info',
  waiting: 'neutral',
  failed: 'error',
  incomplete: 'neutral',
  flagged: 'warning',
  duplicate: 'warning',
  ready: 'success',
};

/** Whatever is known so far. Unknown parts are empty. */
function describeDraft(
  draft: Draft,
  context: FormContext,
): { title: string; caption: string; amount: string } {
  if (draft.kind === 'card') {
    const { fullName, company } = getCardValues(draft);
    return { title: fullName || company, caption: fullName && company, amount: '' };
  }
  const { merchant, date, total, currency } = getReceiptValues(draft, context);
  const { amount } = parseAmount(total, currency, context.locale);
  return {
    title: merchant,
    caption: isIsoDate(date) ? formatDate(date, context.locale) : '',
    amount: amount === null ? '' : formatMoney(amount, currency, context.locale),
  };
}

export function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const context = getFormContext(useDevice());
  const isPaused = useAppSelector(selectReadingPause) !== null;
  const { state } = useDraftAssessor()(draft);
  const badgeState = state === 'extracting' && isPaused ? 'waiting' : state;
  const { title, caption, amount } = describeDraft(draft, context);
  const { createdAt } = draft;
  const addedAt = `${formatShortDate(createdAt, context.locale)}, ${formatTime(createdAt, context.locale)}`;
  return (
    <FeedCard
      leading={
        <Thumbnail
          kind={draft.kind}
          image={draft.images.find(({ stage }) => stage === 'converted')}
        />
      }
      title={title || strings.untitled[draft.kind]}
      caption={caption || strings.added(addedAt)}
      amount={amount}
      badge={{ label: strings.states[badgeState], tone: TONES[badgeState] }}
      onPress={() => router.navigate(getReviewRoute({ id: draft.id }))}
    />
  );
}
