import type { BadgeProps } from '@/components';
import type { IconName } from '@/design-system';
import type { Capture, CaptureKind } from '@/domain/records';
import { captureStrings } from '@/strings/history';

const { kinds, statuses } = captureStrings;

export const KIND_ICONS: Record<CaptureKind, IconName> = {
  receipt: 'receipt-text',
  card: 'id-card',
};

const STATUS_BADGES = {
  queued: { label: statuses.queued, tone: 'neutral' },
  syncing: { label: statuses.syncing, tone: 'info' },
  synced: { label: statuses.synced, tone: 'success' },
  failed: { label: statuses.failed, tone: 'error' },
  rowMissing: { label: statuses.rowMissing, tone: 'warning' },
} satisfies Record<string, BadgeProps>;

export function getCaptureTitle({ kind, data }: Capture): string {
  return (kind === 'receipt' ? data.merchant : data.fullName || data.company) || kinds[kind];
}

export function hasMissingRow({ status, error, isRowMissing }: Capture): boolean {
  if (status === 'queued' || status === 'syncing') return false;
  return isRowMissing || error === 'row_not_found';
}

export function getCaptureBadge(capture: Capture): BadgeProps {
  return STATUS_BADGES[hasMissingRow(capture) ? 'rowMissing' : capture.status];
}
