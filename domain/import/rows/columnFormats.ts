import { countDaysBetween } from '../../dates';
import type { CalendarDate } from '../../ledger/records';
import { updateDecimalStyle, type AmountToken, type DecimalStyle } from '../cells/amounts';
import type { DateOrder } from '../cells/dates';
import { visitInSlices, type Yielder } from '../slices';
import type { Entry } from './collectEntries';

export interface DateFormat {
  order: DateOrder;
  /** True if the other order would also fit every date, and change some. */
  isAmbiguous: boolean;
  /** True if Excel, set to the other order, turned the days up to 12 into dates with day and month swapped. */
  hasSwappedSerials: boolean;
}

/** Swapped dates scatter over the year. A column that spans less than this is left as it is. */
const MINIMUM_SCATTERED_DAY_COUNT = 62;

function swapDayAndMonth(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 4)}-${date.slice(8)}-${date.slice(5, 7)}`;
}

function countDaysSpanned(dates: CalendarDate[]): number {
  const sortedDates = [...new Set(dates)].sort();
  return countDaysBetween(sortedDates[0] ?? '', sortedDates.at(-1) ?? '');
}

function detectSwappedSerials(entries: readonly Entry[], order: DateOrder): boolean {
  const serialDates: CalendarDate[] = [];
  const textDates: CalendarDate[] = [];
  for (const { dateCell, dateReadings } of entries) {
    const date = dateReadings[order];
    if (date === null) continue;
    const isSerial = typeof dateCell === 'number';
    if (isSerial !== date.slice(8) <= '12') return false;
    (isSerial ? serialDates : textDates).push(date);
  }
  if (serialDates.length === 0 || textDates.length === 0) return false;
  const dayCount = countDaysSpanned([...textDates, ...serialDates]);
  const swappedDayCount = countDaysSpanned([...textDates, ...serialDates.map(swapDayAndMonth)]);
  return dayCount > MINIMUM_SCATTERED_DAY_COUNT && swappedDayCount <= dayCount / 2;
}

/** The order that fits more of the column's dates, and day first where both fit as many. */
export function decideDateFormat(entries: readonly Entry[], chosenOrder: DateOrder | null): DateFormat {
  let dayFirstCount = 0;
  let monthFirstCount = 0;
  let differingCount = 0;
  for (const { dateReadings } of entries) {
    if (dateReadings.dayFirst === dateReadings.monthFirst) continue;
    differingCount += 1;
    if (dateReadings.dayFirst) dayFirstCount += 1;
    if (dateReadings.monthFirst) monthFirstCount += 1;
  }
  const order = chosenOrder ?? (monthFirstCount > dayFirstCount ? 'monthFirst' : 'dayFirst');
  return {
    order,
    isAmbiguous: differingCount > 0 && dayFirstCount === monthFirstCount,
    hasSwappedSerials: differingCount > 0 && detectSwappedSerials(entries, order),
  };
}

export function readEntryDate({ dateCell, dateReadings }: Entry, format: DateFormat): CalendarDate | null {
  const date = dateReadings[format.order];
  return date && format.hasSwappedSerials && typeof dateCell === 'number' ? swapDayAndMonth(date) : date;
}

/** The style of the first column, in order of preference, whose cells show one. */
export async function decideDecimalStyle(
  entries: readonly Entry[],
  columnReaders: readonly ((entry: Entry) => AmountToken)[],
  yielder: Yielder,
): Promise<DecimalStyle> {
  let style = 'undecided' as DecimalStyle;
  for (const readColumn of columnReaders) {
    await visitInSlices(entries, yielder, (entry) => {
      style = updateDecimalStyle(style, readColumn(entry));
    });
    if (style !== 'undecided') break;
  }
  return style;
}
