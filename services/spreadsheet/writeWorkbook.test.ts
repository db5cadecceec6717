import { loadSheetJs } from './loadSheetJs';
import { writeWorkbook } from './writeWorkbook';

test('keeps text as text, even if it looks like a formula or a number', () => {
  const bytes = writeWorkbook([{ name: 'Sheet1', rows: [['=1+1', '0599000001']] }]);
  const { A1, B1 } = loadSheetJs().read(bytes).Sheets.Sheet1;
  expect([A1, B1].map(({ t, v, f }) => [t, v, f])).toEqual([
    ['s', '=1+1', undefined],
    ['s', '0599000001', undefined],
  ]);
});
