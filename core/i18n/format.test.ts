import { formatDate, formatMonth, formatPeriod } from './format';

test('a month has its Levantine name and its number', () => {
  expect(formatMonth('2026-03')).toBe('آذار (3) 2026');
});

test('a date of another year shows its year', () => {
  expect(formatDate('2025-12-31', '2026-03-28')).toBe('31 كانون الأول 2025');
});

test('a period inside one month names the month once', () => {
  expect(formatPeriod({ startDate: '2026-03-01', endDate: '2026-03-28' }, '2026-03-28')).toBe('1 – 28 آذار');
});
