import { countDaysBetween } from '../../dates';
import { forEachYielding, type Yielder } from '../../iteration';
import type { CalendarDate } from '../../ledger/records';
import { UNDECIDED_STYLE, updateDecimalStyle, type AmountToken, type DecimalStyle } from '../cells/amounts';
import type { DateOrder, DateReadings } from '../cells/dates';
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
/** No statement or sales sheet covers more than two years. */
const MAXIMUM_USUAL_DAY_COUNT = 731;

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

function countFits(readings: readonly DateReadings[], order: DateOrder): number {
  return readings.filter((reading) => reading[order] !== null).length;
}

/** `26/04/03` and `26/04/21` are days of one month, not one day of distant years. */
function isYearFirst(readings: readonly DateReadings[]): boolean {
  const [yearFirstDates = [], dayFirstDates = []] = (['yearFirst', 'dayFirst'] as const).map((order) =>
    readings.flatMap((reading) => reading[order] ?? []),
  );
  if (yearFirstDates.length === 0 || yearFirstDates.length < dayFirstDates.length) return false;
  const dayCount = countDaysSpanned(yearFirstDates);
  return dayCount <= MINIMUM_SCATTERED_DAY_COUNT && countDaysSpanned(dayFirstDates) > MAXIMUM_USUAL_DAY_COUNT;
}

/**
 * The order that fits more of the column's dates. Where both fit as many, the dates in the titles
 * decide, and otherwise the day comes first.
 */
export function decideDateFormat(
  entries: readonly Entry[],
  titleDates: readonly DateReadings[],
  chosenOrder: DateOrder | null,
): DateFormat {
  const readings = [...new Set(entries.map(({ dateReadings }) => dateReadings))].filter(
    ({ dayFirst, monthFirst, yearFirst }) => dayFirst !== monthFirst || dayFirst !== yearFirst,
  );
  const [columnMargin = 0, titleMargin = 0] = [readings, titleDates].map(
    (dates) => countFits(dates, 'monthFirst') - countFits(dates, 'dayFirst'),
  );
  const monthFirstMargin = columnMargin || titleMargin;
  const likelyOrder = monthFirstMargin > 0 ? 'monthFirst' : 'dayFirst';
  const order = chosenOrder ?? (isYearFirst(readings) ? 'yearFirst' : likelyOrder);
  return {
    order: readings.length > 0 ? order : 'dayFirst',
    isAmbiguous:
      monthFirstMargin === 0 && readings.some(({ dayFirst, monthFirst }) => dayFirst !== monthFirst),
    hasSwappedSerials: readings.length > 0 && detectSwappedSerials(entries, order),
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
  let style = UNDECIDED_STYLE;
  for (const readColumn of columnReaders) {
    await forEachYielding(entries, yielder, (entry) => {
      style = updateDecimalStyle(style, readColumn(entry));
    });
    if (style.separator !== 'undecided') break;
  }
  return style;
}
