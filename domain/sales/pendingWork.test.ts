import { buildBankLine, buildCustomer, buildLedger, buildMatch, buildSale } from '@/dev/testing/builders';
import { buildTextFile, importBytes } from '@/dev/testing/importFiles';
import { openTestStore } from '@/dev/testing/testStore';

import { getPendingWork } from './pendingWork';

test('nothing is pending in an empty ledger', () => {
  expect(getPendingWork(buildLedger())).toEqual({
    suggestions: null,
    conflicts: null,
    latestStatement: null,
  });
});

test("the suggestions' period covers the whole months of their bank lines", () => {
  const bankLines = ['2026-03-04', '2026-01-20'].map((date) => buildBankLine(undefined, { date }));
  const sales = bankLines.map(() => buildSale(buildCustomer()));
  const matches = bankLines.map((line, index) => buildMatch(sales[index], line, { state: 'Suggested' }));
  expect(getPendingWork(buildLedger({ sales, bankLines, matches })).suggestions).toEqual({
    count: 2,
    period: { startDate: '2026-01-01', endDate: '2026-03-31' },
  });
});

test('the latest statement is the bank file that reaches furthest, not the last import', async () => {
  const store = await openTestStore();
  await importBytes(store, buildTextFile('التاريخ,البيان,دائن', '2026-03-20,حوالة من سامي,100'));
  await importBytes(store, buildTextFile('التاريخ,البيان,دائن', '2026-02-20,حوالة من سامي,100'));
  await importBytes(store, buildTextFile('التاريخ,الاسم,المبلغ', '2026-03-27,سامي,100'), 'Sales');
  expect(getPendingWork(store.ledger).latestStatement.endDate).toBe('2026-03-20');
});
