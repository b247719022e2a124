import { addMonths, getMonthKey, getMonthRange, type IsoDate, type MonthKey } from '@/domain/dates';

export const PERIOD_NAMES = [
  'thisMonth',
  'lastMonth',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;

export type PeriodName = (typeof PERIOD_NAMES)[number];

/** Both dates are inclusive. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

function getMonthSpan(firstMonth: MonthKey, monthCount: number): Period {
  const lastMonth = addMonths(firstMonth, monthCount - 1);
  return { from: getMonthRange(firstMonth).from, to: getMonthRange(lastMonth).to };
}

/** The whole calendar month, quarter or year that `name` means on `today`. */
export function getNamedPeriod(name: PeriodName, today: IsoDate): Period {
  const month = getMonthKey(today);
  const monthIndex = Number(month.slice(-2)) - 1;
  switch (name) {
    case 'thisMonth':
      return getMonthSpan(month, 1);
    case 'lastMonth':
      return getMonthSpan(addMonths(month, -1), 1);
    case 'lastQuarter':
      return getMonthSpan(addMonths(month, -(monthIndex % 3) - 3), 3);
    case 'thisYear':
      return getMonthSpan(addMonths(month, -monthIndex), 12);
    case 'lastYear':
      return getMonthSpan(addMonths(month, -monthIndex - 12), 12);
  }
}
