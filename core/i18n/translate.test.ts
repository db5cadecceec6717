import { formatDate, formatMonth, formatPeriod } from './format';
import { t } from './translate';

test.each([
  [0, 'لا فواتير'],
  [1, 'فاتورة واحدة'],
  [2, 'فاتورتان'],
  [3, '3 فواتير'],
  [11, '11 فاتورة'],
  [1103, '1,103 فواتير'],
])('the count %i reads %s', (count, expected) => {
  expect(t('common.counts.sales', { count })).toBe(expected);
});

test('placeholders and replacement patterns in a value stay text', () => {
  expect(t('settings.banks.remove', { alias: '%{alias} $& {{alias}}' })).toBe('حذف %{alias} $& {{alias}}');
});

test('a month has its Levantine name and its number', () => {
  expect(formatMonth('2026-03')).toBe('آذار (3) 2026');
});

test('a date of another year shows its year', () => {
  expect(formatDate('2025-12-31', '2026-03-28')).toBe('31 كانون الأول 2025');
});

test('a period inside one month names the month once', () => {
  expect(formatPeriod({ startDate: '2026-03-01', endDate: '2026-03-28' }, '2026-03-28')).toBe('1 – 28 آذار');
});
