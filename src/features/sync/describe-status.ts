import type { JobCounts, OutboxSummary, SyncBlocker } from '@/data/selectors';
import type { IconName, Tone } from '@/design-system';
import { SHEET_TARGETS } from '@/domain/records';
import { syncStrings } from '@/strings/sync';

const strings = syncStrings.status;

export interface SyncStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  /** Set if the user can send something sooner. */
  retryLabel?: string;
}

/** "2 receipts, 1 message." */
function listItems(counts: JobCounts): string {
  const targets = SHEET_TARGETS.filter((target) => counts[target] > 0);
  return `${targets.map((target) => strings.formatItems(target, counts[target])).join(', ')}.`;
}

/** What waits in the outbox, and why. */
export function describeStatus(
  { waiting, failed, nextRetryAt }: OutboxSummary,
  blocker: SyncBlocker | null,
  missingRowCount: number,
  formatRetryTime: (time: number) => string,
): SyncStatus {
  if (waiting.total > 0 && blocker) {
    return {
      icon: blocker === 'offline' ? 'cloud-off' : 'clock',
      tone: 'neutral',
      title: strings.formatWaiting(waiting.total),
      detail: `${listItems(waiting)} ${strings.blockers[blocker]}`,
    };
  }
  // The spreadsheet may be gone, so "Everything is in your spreadsheet" could be false.
  if (blocker === 'accessLost') {
    return {
      icon: 'clock',
      tone: 'neutral',
      title: strings.paused,
      detail: strings.blockers[blocker],
    };
  }
  if (failed.total > 0) {
    return {
      icon: 'circle-alert',
      tone: 'error',
      title: strings.formatFailed(failed.total),
      detail: `${listItems(failed)} ${strings.failedDetail}`,
      retryLabel: strings.retryAll,
    };
  }
  if (nextRetryAt !== null) {
    return {
      icon: 'clock',
      tone: 'warning',
      title: strings.formatWaiting(waiting.total),
      detail: `${listItems(waiting)} ${strings.formatRetry(formatRetryTime(nextRetryAt))}`,
      retryLabel: strings.tryNow,
    };
  }
  if (waiting.total > 0) {
    return {
      icon: 'cloud-upload',
      tone: 'info',
      title: strings.formatSending(waiting.total),
      detail: listItems(waiting),
    };
  }
  if (missingRowCount > 0) {
    return {
      icon: 'check',
      tone: 'neutral',
      title: strings.idle,
      detail: strings.formatMissingRows(missingRowCount),
    };
  }
  return {
    icon: 'check',
    tone: 'success',
    title: strings.upToDate,
    detail: strings.upToDateDetail,
  };
}
