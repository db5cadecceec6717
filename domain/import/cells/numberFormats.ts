import { memoize } from '../../collections';
import { fromDayNumber, UNIX_EPOCH_SERIAL } from '../../dates';
import type { Cell } from '../workbook';
import { createAmountTokenizer, readAmount, UNDECIDED_STYLE } from './amounts';
import type { Direction } from './direction';

/** Colors, conditions, locales, currency codes and padding. */
const DIRECTIVES = /\[[^\]]*\]|[_*]./g;
const LITERALS = /"[^"]*"|\\./g;
const DIGIT_PLACEHOLDERS = /general|[#0?](?:[#0?,.]*[#0?])?/i;
/** The serial number of the last day of the year 9999. */
const MAXIMUM_SERIAL = 2_958_465;

/** What one section of an Excel number format adds to the stored number. */
function classifySection(section: string): Direction | 'date' | null {
  const visibleSection = section.replace(DIRECTIVES, '');
  const codes = visibleSection.replace(LITERALS, '').replace(/s\.0+/i, 's');
  if (!DIGIT_PLACEHOLDERS.test(codes)) return /[dmyhs]/i.test(codes) ? 'date' : null;
  const token = createAmountTokenizer()(
    visibleSection.replace(/["\\]/g, '').replace(DIGIT_PLACEHOLDERS, '1'),
  );
  if (typeof token !== 'object' || !token.isSigned) return null;
  return token.isNegative ? 'debit' : 'credit';
}

/** Returns a function that gives an amount cell the direction or the date that its number format displays. */
export function createAmountFormatter(isDate1904: boolean): (value: number, format: string) => Cell {
  const classifyFormat = memoize((format: string) => format.split(';', 2).map(classifySection));
  return (value, format) => {
    const [positiveClass, negativeClass] = classifyFormat(format);
    if (value === 0) return value;
    if (positiveClass === 'date') {
      const dayNumber = Math.floor(value) - UNIX_EPOCH_SERIAL[isDate1904 ? 1904 : 1900];
      return value > 0 && value <= MAXIMUM_SERIAL ? fromDayNumber(dayNumber) : '####';
    }
    const direction = value > 0 ? positiveClass : negativeClass;
    if (direction === 'debit') return -Math.abs(value);
    if (direction !== 'credit') return value;
    return `${(Number(readAmount(Math.abs(value), UNDECIDED_STYLE)) / 100).toFixed(2)} CR`;
  };
}
