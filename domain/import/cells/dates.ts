import { formatCalendarDate, fromDayNumber, UNIX_EPOCH_SERIAL } from '../../dates';
import { LIMITS } from '../../ledger/limits';
import type { CalendarDate } from '../../ledger/records';
import { foldText } from '../../names/normalizeName';
import { normalizeDashes, normalizeDigits } from '../../text';
import { containsPhrase, listPhrases, toPhrase } from '../../words';
import type { Cell } from '../workbook';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a cell means under each order. Null where that order gives no valid date. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

const NO_DATE: DateReadings = { dayFirst: null, monthFirst: null, yearFirst: null };
const MAXIMUM_TEXT_LENGTH = 60;
/** Less than a second: a computed serial can fall just short of midnight. */
const SERIAL_ROUNDING_MARGIN = 1e-6;

const MONTH_NAMES = [
  'jan|january|يناير|كانون الثاني|ינואר',
  'feb|february|فبراير|شباط|פברואר',
  'mar|march|مارس|آذار|מרץ',
  'apr|april|أبريل|نيسان|אפריל',
  'may|مايو|أيار|מאי',
  'jun|june|يونيو|يونيه|حزيران|יוני',
  'jul|july|يوليو|يوليه|تموز|יולי',
  'aug|august|أغسطس|آب|אוגוסט',
  'sep|sept|september|سبتمبر|أيلول|ספטמבר',
  'oct|october|أكتوبر|تشرين الأول|אוקטובר',
  'nov|november|نوفمبر|تشرين الثاني|נובמבר',
  'dec|december|ديسمبر|كانون الأول|דצמבר',
].map(listPhrases);

const TIME_OF_DAY = /t?\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?(?: ?(?:z|utc|gmt))?(?: ?[+-]\d{2}:?\d{2})?/g;
const TRAILING_TIME = /(\d)[t ,]+\d{1,2}:\d{2}(?!.* 20\d\d$).*$/i;
const NUMERIC_DATE = /^\D*(\d{1,4}) ?[-/.\\ ] ?(\d{1,2}) ?[-/.\\ ] ?(\d{1,4})(?: \d{1,2}\.\d{2}\.\d{2})?\D*$/;

/**
 * Removes the time, so that every row of a day shares one cache entry. The date is taken as written,
 * whatever time zone follows it.
 */
export function removeTime(cell: Cell): Cell {
  if (typeof cell === 'number') return Math.floor(cell + SERIAL_ROUNDING_MARGIN);
  return cell?.includes(':') && cell.length <= MAXIMUM_TEXT_LENGTH ? cell.replace(TRAILING_TIME, '$1') : cell;
}

function isStorableDate(date: CalendarDate): boolean {
  return date >= LIMITS.minimumDate && date <= LIMITS.maximumDate;
}

function buildDate(year: number, month: number, day: number): CalendarDate | null {
  const fullYear = year < 100 ? 2000 + year : year;
  const dayCount = new Date(Date.UTC(fullYear, month, 0)).getUTCDate();
  if (fullYear < 1000 || month < 1 || month > 12 || day < 1 || day > dayCount) return null;
  const date = formatCalendarDate(fullYear, month, day);
  return isStorableDate(date) ? date : null;
}

function readAnyOrder(date: CalendarDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function readNumericDate(first: string, second: string, third: string): DateReadings {
  if (first.length === 4) return readAnyOrder(buildDate(Number(first), Number(second), Number(third)));
  if (third.length !== 2 && third.length !== 4) return NO_DATE;
  return {
    dayFirst: buildDate(Number(third), Number(second), Number(first)),
    monthFirst: buildDate(Number(third), Number(first), Number(second)),
    yearFirst:
      first.length === 2 && third.length === 2
        ? buildDate(Number(first), Number(second), Number(third))
        : null,
  };
}

/** A serial date, or `yyyymmdd` or `ddmmyyyy` without separators. */
function readNumber(value: number, isDate1904: boolean): DateReadings {
  if (value >= 1_000_000 && value < 100_000_000) {
    const digits = String(Math.floor(value)).padStart(8, '0');
    const isoReadings = readNumericDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
    if (isoReadings.dayFirst && digits.startsWith('20')) return isoReadings;
    return readNumericDate(digits.slice(0, 2), digits.slice(2, 4), digits.slice(4));
  }
  if (!(value > 0 && value < 100_000)) return NO_DATE;
  const date = fromDayNumber(Math.floor(value) - UNIX_EPOCH_SERIAL[isDate1904 ? 1904 : 1900]);
  return isStorableDate(date) ? readAnyOrder(date) : NO_DATE;
}

function readMonthNameDate(text: string): DateReadings {
  const phrase = toPhrase(text.replace(/\d+/g, ' ')).replace(/(^| )ב(?=..)/, '$1');
  const month = MONTH_NAMES.findIndex((names) => names.some((name) => containsPhrase(phrase, name))) + 1;
  const [first = '', second = '', ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (otherNumbers.length > 0 || second === '') return NO_DATE;
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return readAnyOrder(year.length < 2 ? null : buildDate(Number(year), month, Number(day)));
}

export function readDateCell(cell: Cell, isDate1904: boolean): DateReadings {
  if (typeof cell === 'number') return readNumber(cell, isDate1904);
  if (cell === undefined || cell.length > MAXIMUM_TEXT_LENGTH) return NO_DATE;
  const text = normalizeDashes(foldText(cell).replace(TIME_OF_DAY, ' ')).trim();
  if (/^'?\d{5,8}(?:[.,]\d+)?$/.test(text))
    return readNumber(parseInt(text.replace("'", ''), 10), isDate1904);
  const [, first, second = '', third = ''] = NUMERIC_DATE.exec(text) ?? [];
  return first ? readNumericDate(first, second, third) : readMonthNameDate(text);
}

export function hasReading({ dayFirst, monthFirst, yearFirst }: DateReadings): boolean {
  return dayFirst !== null || monthFirst !== null || yearFirst !== null;
}

export function isDateCell(cell: Cell, isDate1904: boolean): boolean {
  return hasReading(readDateCell(cell, isDate1904));
}

/** The dates in free text, such as a title's «من 01/04/2026 إلى 30/04/2026». */
export function findTextDates(text: string): DateReadings[] {
  const dates = normalizeDigits(text).match(/\b\d{1,2}[-/.]\d{1,2}[-/.]\d{2,4}\b/g) ?? [];
  return dates.map((date) => readDateCell(date, false));
}

/** True if `word`, from `splitWords`, is a month's name or part of one. */
export function isMonthWord(word: string): boolean {
  return MONTH_NAMES.some((names) => names.some((name) => containsPhrase(name, word)));
}
