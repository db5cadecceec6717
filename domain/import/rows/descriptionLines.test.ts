import { describeStatement, describeTable, parseBytes } from '@/dev/testing/importFiles';
import { writeStatement } from '@/dev/testing/sampleStatement';
import { loadSheetJs } from '@/services/spreadsheet/loadSheetJs';

const HEADER = 'التاريخ,البيان,دائن';
const EXPECTED_TABLE = { rows: ['2026-04-13 20000 منى عودة', '2026-04-14 5000 رامي'], skipped: [] };

describe('a description outside the row of its amount', () => {
  test.each([
    ['above', [',منى,', ',عودة,', '13/04/2026,,200', ',رامي,', '14/04/2026,,50']],
    ['below', ['13/04/2026,,200', ',منى,', ',عودة,', '14/04/2026,,50', ',رامي,']],
    ['above, after a blank row', ['13/04/2026,منى عودة,200', ',,', ',رامي,', '14/04/2026,,50']],
  ])('is read from the rows %s', async (_, rows) => {
    expect(await describeStatement(HEADER, ...rows)).toEqual(EXPECTED_TABLE);
  });

  test('is read once from a merged cell that starts above', async () => {
    const rows = [
      HEADER.split(','),
      ['13/04/2026', 'منى عودة', 200],
      [null, 'رامي'],
      ['14/04/2026', null, 50],
    ];
    const sheetFields = { '!merges': [loadSheetJs().utils.decode_range('B3:B4')] };
    const table = await parseBytes(writeStatement('xlsx', { rows, sheetFields }));
    expect(describeTable(table)).toEqual(EXPECTED_TABLE);
  });

  test.each([
    ['the second has no description', ['13/04/2026,منى,200', ',رامي,', '14/04/2026,,50'], [2, 4]],
    [
      'the first has a line above it',
      [',منى,', '13/04/2026,عودة,200', ',رامي,', '14/04/2026,صالح,50'],
      [3, 5],
    ],
    ['lines are on both sides', [',منى,', '13/04/2026,,200', ',رامي,', '14/04/2026,,50', ',صالح,'], [3, 5]],
  ])('lists both transfers around a line if %s', async (_, rows, rowNumbers) => {
    expect(await describeStatement(HEADER, ...rows)).toEqual({
      rows: [],
      skipped: rowNumbers.map((rowNumber) => `${rowNumber} ambiguous_description`),
    });
  });

  test("does not take the account's currency for a description", async () => {
    const rows = [',حساب جاري شيكل,', '13/04/2026,منى,200', ',عودة,', '14/04/2026,رامي,50'];
    expect(await describeStatement(HEADER, ...rows)).toEqual(EXPECTED_TABLE);
  });
});
