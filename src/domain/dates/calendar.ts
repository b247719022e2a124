import dayjs from 'dayjs';

/** A calendar day with no time zone: "2026-09-04". */
export type IsoDate = string;
/** A calendar month: "2026-09". Keys sort in date order. */
export type MonthKey = string;
/** Epoch milliseconds, an ISO datetime, a Date, or an IsoDate, which means local midnight. */
export type DateInput = number | string | Date;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_KEY_FORMAT = 'YYYY-MM';

/** The day of `input` in the phone's time zone. */
export function toIsoDate(input: DateInput): IsoDate {
  return dayjs(input).format(ISO_DATE_FORMAT);
}

/** Unlike `new Date`, this reads an IsoDate as local midnight and not as UTC. */
export function toLocalDate(input: DateInput): Date {
  return dayjs(input).toDate();
}

export function isIsoDate(text: string): boolean {
  // The round trip rejects days such as February 30, which dayjs rolls over.
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toIsoDate(text) === text;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** Calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: DateInput, end: DateInput): number {
  return Math.round(dayjs(end).startOf('day').diff(dayjs(start).startOf('day'), 'day', true));
}

export function getMonthKey(input: DateInput): MonthKey {
  return dayjs(input).format(MONTH_KEY_FORMAT);
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  return dayjs(month).add(monthCount, 'month').format(MONTH_KEY_FORMAT);
}

/** The first and last day of `month`, both inclusive. */
export function getMonthRange(month: MonthKey): { from: IsoDate; to: IsoDate } {
  return { from: toIsoDate(month), to: dayjs(month).endOf('month').format(ISO_DATE_FORMAT) };
}
