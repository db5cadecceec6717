import { buildTextFile, toPickedFile } from '@/dev/testing/importFiles';
import { createTestContext } from '@/dev/testing/testStore';
import { readSpreadsheet } from '@/services/spreadsheet/readSpreadsheet';

import { createLedger } from '../ledger/ledger';
import { groupSkippedRows, isLikelyOtherKind } from './review';
import { createImportSource, proposeImport } from './settings';

test.each([
  ['Bank', 'الاسم,المبلغ,التاريخ', 'منى,50,03/03/2026', true],
  ['Bank', 'اسم الزبون,البيان,المبلغ,التاريخ', 'منى,زيت,50,03/03/2026', true],
  ['Bank', 'التاريخ,البيان,المبلغ', '03/03/2026,منى,50', false],
  ['Bank', 'التاريخ,اسم المرسل,المبلغ', '03/03/2026,منى,50', false],
  ['Bank', 'التاريخ,الاسم,المبلغ,الرصيد', '03/03/2026,منى,50,900', false],
  ['Sales', 'التاريخ,البيان,مدين,دائن', '03/03/2026,منى,,50', true],
  ['Sales', 'الاسم,المبلغ,التاريخ', 'منى,50,03/03/2026', false],
])('a %s import of %p, %p looks like the other kind: %p', async (kind, header, row, expected) => {
  const context = createTestContext();
  const workbook = await readSpreadsheet(toPickedFile(buildTextFile(header, row)), 'utf-8', context);
  const source = createImportSource(createLedger(), workbook.value, kind);
  expect(isLikelyOtherKind(source, (await proposeImport(source, context)).settings)).toBe(expected);
});

test('skipped rows that need attention come before the routine ones', () => {
  const groups = groupSkippedRows(['debit', 'debit', 'invalid_date'].map((reason) => ({ reason })));
  expect(groups.map(([reason]) => reason)).toEqual(['invalid_date', 'debit']);
});
