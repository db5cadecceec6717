import * as fc from 'fast-check';

import { createAmountTokenizer, readAmount, UNDECIDED_STYLE, updateDecimalStyle } from './amounts';

function readColumn(...cells) {
  const tokens = cells.map(createAmountTokenizer());
  const style = tokens.reduce(updateDecimalStyle, UNDECIDED_STYLE);
  return tokens.map((token) => readAmount(token, style));
}

test.each([
  ['200', 20_000],
  ['75.5', 7_550],
  ['150,50', 15_050],
  ['1,250', 125_000],
  ['1,250.50', 125_050],
  ['1.250,50', 125_050],
  ['1 250,50', 125_050],
  ['1\u202f250,50', 125_050],
  ["1'250.50", 125_050],
  ['1.250.000', 125_000_000],
  ['1250.500', 125_050],
  ['.5', 50],
  ['200.', 20_000],
  ['+200', 20_000],
  ['000200.00', 20_000],
  ['١٬٢٥٠٫٥٠', 125_050],
  ['۱۲۵۰٫۵', 125_050],
  ['١،٢٥٠', 125_000],
  ['１２５０.５０', 125_050],
  ['\u200f₪\u00a01,250.50\u200e', 125_050],
  ['200 شيكل', 20_000],
  ['200 شيقل جديد', 20_000],
  ['200 ش.ج', 20_000],
  ['ش.200', 20_000],
  ['ILS200', 20_000],
  ['200 ש"ח', 20_000],
  ['200 (ILS)', 20_000],
  ['200.00CR', 20_000],
  ['200.00 C', 20_000],
  ['200 دائن', 20_000],
  ['1.2505E+03', 125_050],
  ["'200", 20_000],
  [1.005, 101],
  [0.1 + 0.2, 30],
  [33.333333, 3_333],
])('reads %p as %p agorot', (cell, expected) => {
  expect(readColumn(cell)).toEqual([expected]);
});

test.each([
  '-40',
  '40-',
  '40.00 -',
  '(40.00)',
  '(₪ 40)',
  '₪ (40)',
  '−40',
  '–40',
  '-₪40',
  '₪-40',
  '40 DR',
  'Dr. 40',
  '40 D',
  '40 مدين',
  '-.4e2',
])('reads %p as negative', (cell) => {
  expect(readColumn(cell)).toEqual([-4_000]);
});

test.each([
  'abc',
  '5 آلاف',
  '2k',
  '15%',
  '100+50',
  '100-50',
  '100 50',
  '1,25,0',
  '1.2.3',
  '12/04/2026',
  '10:30',
  '"1',
  '#ERROR',
  '<5',
  '~200',
  '200?',
])('refuses %p', (cell) => {
  expect(readColumn(cell)).toEqual(['invalid']);
});

test.each(['', ' ', '-', '—', '₪ -', 'N/A', undefined])('takes %p for an empty cell', (cell) => {
  expect(readColumn(cell)).toEqual(['empty']);
});

test('does not guess whether a lone 1.250 has thousands or decimals', () => {
  expect(readColumn('1.250', '200')).toEqual(['ambiguous', 20_000]);
});

test('reads 1.250 as thousands in a column with decimal commas', () => {
  expect(readColumn('1.250', '75,50')).toEqual([125_000, 7_550]);
});

test('reads 200.000 as decimals in a column with three decimals', () => {
  expect(readColumn('200.000', '1,250.500')).toEqual([20_000, 125_050]);
});

test('does not read 1.250 as ₪1.25 beside amounts with two decimals', () => {
  expect(readColumn('1.250', '75.50')).toEqual(['ambiguous', 7_550]);
});

test('does not read 1,250 as ₪1.25 beside an amount typed with a decimal comma', () => {
  expect(readColumn('1,250', '75,5')).toEqual(['ambiguous', 7_550]);
});

test('reads only the unambiguous cells of a column that mixes both conventions', () => {
  expect(readColumn('1,250', '75,50', '20.25')).toEqual(['ambiguous', 7_550, 2_025]);
});

test('gives whole agorot or a named error for any text', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'0123456789.,-+() eE₪$CRD٫٬٣\u200f\ud800'),
    maxLength: 80,
  });
  fc.assert(
    fc.property(fc.oneof(text, fc.string({ unit: 'binary' }), fc.double()), (cell) => {
      const [amount] = readColumn(cell);
      expect(Number.isInteger(amount) || ['empty', 'invalid', 'ambiguous'].includes(amount)).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
