import { getAgeBand, getAgeInDays } from './ageBands';

test.each([
  [0, 'withinWeek'],
  [7, 'withinWeek'],
  [8, 'withinMonth'],
  [30, 'withinMonth'],
  [31, 'older'],
])('getAgeBand(%d) is %s', (ageInDays, expected) => {
  expect(getAgeBand(ageInDays)).toBe(expected);
});

test('getAgeInDays is zero for a sale dated after today', () => {
  expect(getAgeInDays('2026-04-02', '2026-03-28')).toBe(0);
});
