import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { FeedCard } from '@/components';
import { formatDate } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import type { Capture } from '@/domain/records';
import { useLocaleTag } from '@/hooks';

import { getCaptureBadge, getCaptureTitle } from '../capture-labels';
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
