import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDate,
  formatDayHeader,
  formatMonth,
  getMonthKey,
  getMonthRange,
  isIsoDate,
} from '..';

describe('calendar', () => {
  it.each(['', '2026-02-30', '2026-9-4', '04.09.2026'])('rejects "%s" as an ISO date', (text) => {
    expect(isIsoDate(text)).toBe(false);
  });

  it('accepts a leap day', () => {
    expect(isIsoDate('2028-02-29')).toBe(true);
  });

  it('adds days across a year boundary', () => {
    expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
  });

  it('subtracts months across a year boundary', () => {
    expect(addMonths('2027-01', -2)).toBe('2026-11');
  });

  it('counts calendar days rather than elapsed hours', () => {
    expect(countDaysBetween(new Date(2026, 8, 4, 23, 59), new Date(2026, 8, 5, 0, 1))).toBe(1);
  });

  it('keeps the first day of a month in that month', () => {
    expect(getMonthKey('2026-09-01')).toBe('2026-09');
  });

  it('gives the inclusive range of a month', () => {
    expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  });
});

describe('formatting', () => {
  it('formats a date in the given locale', () => {
    expect(formatDate('2026-09-04', 'de-DE')).toBe('4. Sept. 2026');
  });

  it('formats a month key', () => {
    expect(formatMonth('2026-09', 'en-US')).toBe('September 2026');
  });

  it('names the Gregorian month in a locale with another calendar', () => {
    expect(formatMonth('2026-09', 'en-US-u-ca-persian')).toBe('September 2026');
  });

  it.each([
    ['2026-09-10', 'Today'],
    ['2026-09-09', 'Yesterday'],
    ['2026-09-04', 'Friday, Sep 4'],
    ['2025-09-04', 'Thursday, Sep 4, 2025'],
  ])('heads %s with "%s"', (date, expectedHeader) => {
    const labels = { today: 'Today', yesterday: 'Yesterday' };

    expect(formatDayHeader(date, '2026-09-10', 'en-US', labels)).toBe(expectedHeader);
  });
});
