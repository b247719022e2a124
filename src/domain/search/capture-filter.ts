import { getMonthKey, type MonthKey } from '@/domain/dates';
import type { Capture, CaptureKind } from '@/domain/records';

import { createTextMatcher, foldText } from './search-text';

/** `waiting` is queued or syncing. `failed` includes a capture whose row is missing. */
type StatusFilter = 'waiting' | 'synced' | 'failed';

/** Null means any. */
export interface CaptureFilter {
  query: string;
  kind: CaptureKind | null;
  status: StatusFilter | null;
  month: MonthKey | null;
}

export const EMPTY_FILTER: CaptureFilter = { query: '', kind: null, status: null, month: null };

// Records are immutable, so an edit replaces the key and a stale entry is collected.
const foldedTexts = new WeakMap<Capture['data'], string>();

function listSearchableValues({ kind, data }: Capture): string[] {
  return kind === 'receipt'
    ? [data.merchant, data.total, ...data.items.flatMap((item) => [item.name, item.amount])]
    : [data.fullName, data.company, data.title, ...data.emails, ...data.phones];
}

function getFoldedText(capture: Capture): string {
  const text = foldedTexts.get(capture.data) ?? foldText(listSearchableValues(capture).join('\n'));
  foldedTexts.set(capture.data, text);
  return text;
}

/** The month printed on a receipt, or the month in which a card was saved. */
function getCaptureMonth(capture: Capture): MonthKey {
  return capture.kind === 'receipt'
    ? capture.data.date.slice(0, 'YYYY-MM'.length)
    : getMonthKey(capture.createdAt);
}

function getStatusFilter({ status, isRowMissing }: Capture): StatusFilter {
  if (status === 'queued' || status === 'syncing') return 'waiting';
  return isRowMissing ? 'failed' : status;
}

export function isFilterEmpty({ query, kind, status, month }: CaptureFilter): boolean {
  return query.trim() === '' && kind === null && status === null && month === null;
}

/** Keeps the order of `captures`. */
export function filterCaptures(captures: Capture[], filter: CaptureFilter): Capture[] {
  if (isFilterEmpty(filter)) return captures;
  const matchesQuery = createTextMatcher(filter.query);
  return captures.filter(
    (capture) =>
      (filter.kind === null || capture.kind === filter.kind) &&
      (filter.status === null || getStatusFilter(capture) === filter.status) &&
      (filter.month === null || getCaptureMonth(capture) === filter.month) &&
      matchesQuery(getFoldedText(capture)),
  );
}

/** The months that have a capture, newest first. */
export function listCaptureMonths(captures: Capture[]): MonthKey[] {
  return [...new Set(captures.map(getCaptureMonth))].sort().reverse();
}
