import { countDaysBetween } from '../dates';
import type { CalendarDate } from '../ledger/records';

export const AGE_BANDS = ['withinWeek', 'withinMonth', 'older'] as const;

export type AgeBand = (typeof AGE_BANDS)[number];

const WEEK_DAYS = 7;
const MONTH_DAYS = 30;

/** Whole days since `saleDate`. Zero for a sale dated after `today`. */
export function getAgeInDays(saleDate: CalendarDate, today: CalendarDate): number {
  return Math.max(0, countDaysBetween(saleDate, today));
}

export function getAgeBand(ageInDays: number): AgeBand {
  if (ageInDays <= WEEK_DAYS) return 'withinWeek';
  return ageInDays <= MONTH_DAYS ? 'withinMonth' : 'older';
}
