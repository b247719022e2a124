import { toIsoDate, toLocalDate, type IsoDate } from '@/domain/dates';
import type { Capture } from '@/domain/records';

export type DayListItem =
  { type: 'day'; id: IsoDate } | { type: 'capture'; id: string; capture: Capture };

/** Puts a header before the captures saved on each local day. `captures` are newest first. */
export function insertDayHeaders(captures: Capture[]): DayListItem[] {
  const items: DayListItem[] = [];
  let dayStart = Infinity;
  for (const capture of captures) {
    // Comparing with the day's start formats one date per day instead of one per capture.
    if (Date.parse(capture.createdAt) < dayStart) {
      const day = toIsoDate(capture.createdAt);
      dayStart = toLocalDate(day).getTime();
      items.push({ type: 'day', id: day });
    }
    items.push({ type: 'capture', id: capture.id, capture });
  }
  return items;
}
