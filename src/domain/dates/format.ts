import { countDaysBetween, type DateInput, type MonthKey, toLocalDate } from './calendar';

const STYLES = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  shortDate: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'long', month: 'short', day: 'numeric' },
  weekdayWithYear: { weekday: 'long', year: 'numeric', month: 'short', day: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: { year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  // A month key spans two months of the Persian or Islamic calendar, which some locales default to.
  month: { calendar: 'gregory', year: 'numeric', month: 'long' },
  monthName: { calendar: 'gregory', month: 'long' },
  shortMonthName: { calendar: 'gregory', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl formatter crosses into platform code on Hermes, too slowly for a list row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatWithStyle(input: DateInput, locale: string, style: keyof typeof STYLES): string {
  const date = toLocalDate(input);
  // A formatter keeps the time zone that it was built in, and the phone may travel.
  const key = `${locale} ${style} ${date.getTimezoneOffset()}`;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(date);
}

/** "Sep 4, 2026" */
export function formatDate(input: DateInput, locale: string): string {
  return formatWithStyle(input, locale, 'date');
}

/** "Sep 4" */
export function formatShortDate(input: DateInput, locale: string): string {
  return formatWithStyle(input, locale, 'shortDate');
}

/** "2:05 PM" */
export function formatTime(input: DateInput, locale: string): string {
  return formatWithStyle(input, locale, 'time');
}

/** "Sep 4, 2026, 2:05 PM" */
export function formatDateTime(input: DateInput, locale: string): string {
  return formatWithStyle(input, locale, 'dateTime');
}

/** "September 2026" */
export function formatMonth(month: MonthKey, locale: string): string {
  return formatWithStyle(month, locale, 'month');
}

/** "September" */
export function formatMonthName(month: MonthKey, locale: string): string {
  return formatWithStyle(month, locale, 'monthName');
}

/** "Sep" */
export function formatShortMonthName(month: MonthKey, locale: string): string {
  return formatWithStyle(month, locale, 'shortMonthName');
}

/** `labels.today`, `labels.yesterday`, "Friday, Sep 4", or with the year when it is not this one. */
export function formatDayHeader(
  input: DateInput,
  now: DateInput,
  locale: string,
  labels: { today: string; yesterday: string },
): string {
  const ageInDays = countDaysBetween(input, now);
  if (ageInDays === 0) return labels.today;
  if (ageInDays === 1) return labels.yesterday;
  const isSameYear = toLocalDate(input).getFullYear() === toLocalDate(now).getFullYear();
  return formatWithStyle(input, locale, isSameYear ? 'weekday' : 'weekdayWithYear');
}
