import * as fc from 'fast-check';

import {
  addDays,
  addMonths,
  countDaysBetween,
  extendToWholeMonths,
  fromDayNumber,
  getMonth,
  getMonthPeriod,
  isInPeriod,
  listPeriodMonths,
  toCalendarDate,
  toDayNumber,
  toLocalDate,
} from './dates';
import { LIMITS } from './ledger/limits';

const calendarDates = fc
  .integer({ min: toDayNumber(LIMITS.minimumDate), max: toDayNumber(LIMITS.maximumDate) })
  .map(fromDayNumber);

describe('toCalendarDate', () => {
  test.each([
    [0, 0],
    [23, 59],
  ])('returns the local date at %d:%d', (hour, minute) => {
    expect(toCalendarDate(new Date(2026, 2, 1, hour, minute).getTime())).toBe('2026-03-01');
  });

  test('inverts toLocalDate', () => {
    fc.assert(fc.property(calendarDates, (date) => toCalendarDate(toLocalDate(date).getTime()) === date));
  });
});

describe('addDays', () => {
  test.each([
    ['2026-03-31', 1, '2026-04-01'],
    ['2026-01-01', -1, '2025-12-31'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2026-02-28', 1, '2026-03-01'],
  ])('%s plus %d days is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('is inverted by countDaysBetween', () => {
    fc.assert(
      fc.property(
        calendarDates,
        fc.integer({ min: -400, max: 400 }),
        (date, dayCount) => countDaysBetween(date, addDays(date, dayCount)) === dayCount,
      ),
    );
  });

  test('returns dates that sort chronologically as strings', () => {
    fc.assert(fc.property(calendarDates, (date) => addDays(date, 1) > date));
  });
});

test('countDaysBetween counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2026-03-20', '2026-04-20')).toBe(31);
});

test.each([
  ['2026-12', 1, '2027-01'],
  ['2026-01', -1, '2025-12'],
  ['2026-01', 1, '2026-02'],
  ['2026-03', -27, '2023-12'],
])('addMonths: %s plus %d months is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

describe('getMonthPeriod', () => {
  test.each(['2026-02-28', '2028-02-29', '2026-04-30', '2026-12-31'])('ends on %s', (endDate) => {
    expect(getMonthPeriod(getMonth(endDate)).endDate).toBe(endDate);
  });

  test('contains every date of its month', () => {
    fc.assert(fc.property(calendarDates, (date) => isInPeriod(date, getMonthPeriod(getMonth(date)))));
  });
});

describe('listPeriodMonths', () => {
  test('includes partly covered months', () => {
    const period = { startDate: '2025-12-31', endDate: '2026-02-01' };
    expect(listPeriodMonths(period)).toEqual(['2025-12', '2026-01', '2026-02']);
  });

  test('is empty when startDate is in a later month than endDate', () => {
    expect(listPeriodMonths({ startDate: '2026-03-01', endDate: '2026-02-01' })).toEqual([]);
  });
});

test.each([
  ['2026-03-09', false],
  ['2026-03-10', true],
  ['2026-03-20', true],
  ['2026-03-21', false],
])('isInPeriod: %s in 10 to 20 March is %s', (date, expected) => {
  expect(isInPeriod(date, { startDate: '2026-03-10', endDate: '2026-03-20' })).toBe(expected);
});

test('a period extends to the whole months that it overlaps', () => {
  const period = extendToWholeMonths({ startDate: '2026-02-20', endDate: '2026-03-05' });
  expect(period).toEqual({ startDate: '2026-02-01', endDate: '2026-03-31' });
});
