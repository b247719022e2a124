import { formatShortDate, formatTime, toIsoDate } from '@/domain/dates';
import { useLocaleTag, useToday } from '@/hooks';
import { syncStrings } from '@/strings/sync';

export type FormatSyncTime = (time: number | string | null) => string;

/** Formats epoch milliseconds or an ISO datetime as "Today, 10:05" or "Jan 8, 10:05". */
export function useFormatSyncTime(): FormatSyncTime {
  const locale = useLocaleTag();
  const today = useToday();
  return (time) => {
    if (time === null) return syncStrings.notYet;
    return toIsoDate(time) === today
      ? syncStrings.formatToday(formatTime(time, locale))
      : `${formatShortDate(time, locale)}, ${formatTime(time, locale)}`;
  };
}
