import type { CalendarDate, CalendarMonth, Timestamp } from './ledger/records';

/** Both ends are inclusive. */
export interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const MILLISECONDS_PER_DAY = 86_400_000;
/** The serial number of 1970-01-01 in each of Excel's date systems. */
export const UNIX_EPOCH_SERIAL = { 1900: 25_569, 1904: 24_107 } as const;

/** Joins date parts without validating them. `month` starts at 1. */
export function formatCalendarDate(year: number, month: number, day: number): CalendarDate {
  return `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

/** The date at `timestamp` in the phone's time zone. */
export function toCalendarDate(timestamp: Timestamp): CalendarDate {
  const date = new Date(timestamp);
  return formatCalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Local noon of `date`: midnight does not exist on some daylight-saving days. */
export function toLocalDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

/** Days since 1970-01-01. A date-only string parses as UTC, so the time zone has no effect. */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): CalendarDate {
  const date = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return formatCalendarDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function addMonths(month: CalendarMonth, monthCount: number): CalendarMonth {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(fromDayNumber(date.getTime() / MILLISECONDS_PER_DAY));
}

export function getMonthPeriod(month: CalendarMonth): Period {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** The whole months that `period` overlaps. */
export function extendToWholeMonths({ startDate, endDate }: Period): Period {
  return {
    startDate: getMonthPeriod(getMonth(startDate)).startDate,
    endDate: getMonthPeriod(getMonth(endDate)).endDate,
  };
}

export function listPeriodMonths({ startDate, endDate }: Period): CalendarMonth[] {
  const months: CalendarMonth[] = [];
  for (let month = getMonth(startDate); month <= getMonth(endDate); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export function isInPeriod(date: CalendarDate, period: Period): boolean {
  return date >= period.startDate && date <= period.endDate;
}
