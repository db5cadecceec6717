import { countDaysBetween, getMonth, getMonthPeriod, type Period } from '@/domain/dates';
import type { Agorot, CalendarDate, CalendarMonth } from '@/domain/ledger/records';
import { formatAmount } from '@/domain/money';
import { isolateLeftToRight } from '@/domain/text';

import { t } from './translate';

const MONTH_NAMES = t('common.dates.monthNames').split('،');

/** `₪ 1,250.00`, safe inside an Arabic sentence. */
export function formatInlineAmount(amount: Agorot): string {
  return isolateLeftToRight(formatAmount(amount));
}

/** `آذار (3) 2026`: many merchants know the months by number. */
export function formatMonth(month: CalendarMonth): string {
  const monthNumber = Number(month.slice(5, 7));
  return `${MONTH_NAMES[monthNumber - 1]} (${monthNumber}) ${month.slice(0, 4)}`;
}

/** `3 آذار`, with the year unless it is the year of `today`. */
export function formatDate(date: CalendarDate, today?: CalendarDate): string {
  const year = date.slice(0, 4);
  const dayAndMonth = `${Number(date.slice(8))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]}`;
  return today?.startsWith(year) ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** `اليوم`, `أمس`, or the date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) return t('common.dates.today');
  return dayCount === 1 ? t('common.dates.yesterday') : formatDate(date, today);
}

/** A whole month by its name, and any other period by its two ends. */
export function formatPeriod({ startDate, endDate }: Period, today?: CalendarDate): string {
  const month = getMonth(startDate);
  const monthPeriod = getMonthPeriod(month);
  if (startDate === monthPeriod.startDate && endDate === monthPeriod.endDate) return formatMonth(month);
  if (startDate === endDate) return formatDate(endDate, today);
  const start = month === getMonth(endDate) ? Number(startDate.slice(8)) : formatDate(startDate, endDate);
  return `${start} – ${formatDate(endDate, today)}`;
}

/** Joins the present parts of a caption with a middle dot. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
