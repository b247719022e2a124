import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FeedCard } from '@/components';
import { formatDate, formatDateTime } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import type { Capture, Draft } from '@/domain/records';
import { useLocaleTag } from '@/hooks';
import { captureStrings } from '@/strings/history';

import { getCaptureBadge, getCaptureTitle, STATUS_BADGES } from '../capture-labels';
import { Thumbnail } from './Thumbnail';

function getCaption(capture: Capture, locale: string): string {
  if (capture.kind === 'receipt') return formatDate(capture.data.date, locale);
  const { fullName, company } = capture.data;
  return fullName && company ? company : formatDate(capture.createdAt, locale);
}

/** A saved capture. It opens Detail. */
export function CaptureCard({ capture }: { capture: Capture }): ReactElement {
  const router = useRouter();
  const locale = useLocaleTag();
  const { kind, data } = capture;
  return (
    <FeedCard
      leading={<Thumbnail kind={kind} image={capture.images[0]} />}
      title={getCaptureTitle(capture)}
      caption={getCaption(capture, locale)}
      amount={kind === 'receipt' ? formatMoney(data.total, data.currency, locale) : undefined}
      badge={getCaptureBadge(capture)}
      onPress={() => router.navigate(`/captures/${encodeURIComponent(capture.id)}`)}
    />
  );
}

/** A capture that has not been saved. It opens Review. */
export function UnsavedCaptureCard({ draft }: { draft: Draft }): ReactElement {
  const router = useRouter();
  const locale = useLocaleTag();
  return (
    <FeedCard
      leading={<Thumbnail kind={draft.kind} image={draft.images[0]} />}
      title={captureStrings.kinds[draft.kind]}
      caption={formatDateTime(draft.createdAt, locale)}
      badge={STATUS_BADGES[draft.status]}
      onPress={() => router.navigate(`/review/${draft.id}`)}
    />
  );
}
