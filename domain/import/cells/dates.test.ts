import * as fc from 'fast-check';

import { readDateCell, removeTime } from './dates';

function readDate(cell, isDate1904 = false) {
  return readDateCell(removeTime(cell), isDate1904);
}

test.each([
  '03/04/2026',
  '3/4/2026',
  '3/4/26',
  '03-04-2026',
  '03.04.2026',
  '03. 04. 2026',
  '3\\4\\2026',
  '2026-04-03',
  '2026/4/3',
  '2026-04-03T23:50:00',
  '2026-04-03T00:10:00.000+03:00',
  '03/04/2026 11:50 PM',
  '03/04/2026 11:50 م',
  '11:50 03/04/2026',
  '٠٣/٠٤/٢٠٢٦ ٢٣:٥٠',
  '\u200f03\u200f/04\u200f/2026',
  '03/04/2026م',
  'الجمعة 03/04/2026',
  '03-Apr-2026',
  '03APR26',
  '3rd April 2026',
  'Friday, April 3, 2026',
  'Apr 3 2026 11:50PM',
  'Fri Apr 03 23:50:00 IDT 2026',
  '2026-Apr-03',
  '3 نيسان 2026',
  '٣ ابريل، ٢٠٢٦',
  '3 באפריל 2026',
  '20260403',
  '03042026',
  '46115',
  '46115.99',
  20_260_403,
  46_115,
  46_115.9999,
  46_114.9999999999,
])('reads %p as 3 April 2026', (cell) => {
  expect(readDate(cell).dayFirst).toBe('2026-04-03');
});

test.each([
  ['3 كانون الثاني 2026', '2026-01-03'],
  ['3 كانون أول 2026', '2026-12-03'],
  ['3 تشرين ثاني 2026', '2026-11-03'],
  ['3 آب 2026', '2026-08-03'],
])('reads %p as %p', (cell, expected) => {
  expect(readDate(cell).dayFirst).toBe(expected);
});

test('counts serial dates from 1904 in a workbook that says so', () => {
  expect(readDate(46_115 - 1_462, true).dayFirst).toBe('2026-04-03');
});

test('gives both readings of a date that fits either order', () => {
  expect(readDate('03/04/2026')).toMatchObject({ dayFirst: '2026-04-03', monthFirst: '2026-03-04' });
});

test.each([
  '31/02/2026',
  '29/02/2026',
  '13/13/2026',
  '03/04',
  'April 2026',
  '03/04/202',
  '15/10/1447',
  '03/04/1999',
  '1/4/2026 - 30/4/2026',
  'أمس',
  '',
  200,
  -1,
  1e12,
])('reads no date in %p', (cell) => {
  expect(readDate(cell)).toEqual({ dayFirst: null, monthFirst: null, yearFirst: null });
});

test('gives a real date or none for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0122236/-.: T٣', 'Apr', '2026'), maxLength: 30 });
  fc.assert(
    fc.property(fc.oneof(text, fc.string({ unit: 'binary' }), fc.double()), (cell) => {
      for (const date of Object.values(readDate(cell)).filter(Boolean)) {
        expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});
