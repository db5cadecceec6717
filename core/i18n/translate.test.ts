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
