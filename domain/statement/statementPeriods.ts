import { addMonths, getMonth, getMonthPeriod } from '../dates';
import type { CalendarDate } from '../ledger/records';
import type { StatementEntry } from './statement';

/** Each period runs to the last entry. Listed from the longest to the shortest. */
export const STATEMENT_PERIODS = ['all', 'twelveMonths', 'threeMonths', 'thisMonth'] as const;

export type StatementPeriod = (typeof STATEMENT_PERIODS)[number];

const EARLIER_MONTH_COUNTS = { twelveMonths: 11, threeMonths: 2, thisMonth: 0 };
/** About two printed pages. */
const DEFAULT_ENTRY_LIMIT = 50;

export function getStatementStartDate(period: StatementPeriod, today: CalendarDate): CalendarDate | null {
  if (period === 'all') return null;
  return getMonthPeriod(addMonths(getMonth(today), -EARLIER_MONTH_COUNTS[period])).startDate;
}

/** The longest period that stays short enough to read, unless it would hold no entry at all. */
export function selectDefaultPeriod(
  history: readonly StatementEntry[],
  today: CalendarDate,
): StatementPeriod {
  let defaultPeriod: StatementPeriod = 'all';
  for (const period of STATEMENT_PERIODS) {
    const startDate = getStatementStartDate(period, today) ?? '';
    const firstIndex = history.findIndex(({ date }) => date >= startDate);
    if (firstIndex === -1) break;
    defaultPeriod = period;
    if (history.length - firstIndex <= DEFAULT_ENTRY_LIMIT) break;
  }
  return defaultPeriod;
}
