import { buildMatch, buildPayment } from '@/dev/testing/builders';
import { buildTextFile, importBytes } from '@/dev/testing/importFiles';
import { linkLine } from '@/dev/testing/reviewSteps';
import { openTestStore } from '@/dev/testing/testStore';

import { markDeleted } from '../ledger/changes';
import { getUndoImpact, listImportBatches, undoImport } from './history';

const STATEMENT = buildTextFile('التاريخ,البيان,دائن', '04/03/2026,حوالة من سامر حمدان,100');
const SALES = buildTextFile('الاسم,المبلغ,التاريخ', 'منى عودة,100,03/03/2026', 'رامي صالح,40,03/03/2026');

let store, ledger, salesBatch, bankBatch;
beforeEach(async () => {
  store = await openTestStore();
  await importBytes(store, SALES, 'Sales');
  await importBytes(store, STATEMENT);
  ledger = store.ledger;
  [bankBatch, salesBatch] = listImportBatches(ledger);
});

function undoBatch(batch) {
  return store.commit((currentLedger, context) => undoImport(currentLedger, batch.id, context));
}

function settleSales() {
  const [first, second] = ledger.sales.list();
  return store.commit(() => ({
    matches: [buildMatch(first, ledger.bankLines.list()[0])],
    payments: [buildPayment(second)],
  }));
}

test('counts what undoing a batch would release', async () => {
  await settleSales();
  expect(getUndoImpact(ledger, salesBatch)).toEqual({
    recordCount: 2,
    confirmedMatchCount: 1,
    paymentCount: 1,
  });
});

test('undoing a statement removes its lines and their matches, and keeps the sales', async () => {
  await settleSales();
  await undoBatch(bankBatch);
  expect([ledger.bankLines, ledger.matches, ledger.sales].map((table) => table.list().length)).toEqual([
    0, 0, 2,
  ]);
});

test('undoing a sales sheet removes its sales with their matches and payments', async () => {
  await settleSales();
  await undoBatch(salesBatch);
  expect([ledger.sales, ledger.matches, ledger.payments].flatMap((table) => table.list())).toEqual([]);
});

test('undoing a statement removes the aliases that only its matches support', async () => {
  await linkLine(store, ledger.bankLines.list()[0], ledger.sales.list()[0]);
  expect(ledger.payerAliases.list()).toHaveLength(1);
  await undoBatch(bankBatch);
  expect(ledger.payerAliases.list()).toEqual([]);
});

test('importing the file again restores an undone batch, but not a row deleted before', async () => {
  await store.commit(() => ({ sales: [markDeleted(ledger.sales.list()[1])] }));
  await undoBatch(salesBatch);
  await importBytes(store, SALES, 'Sales');
  expect(ledger.sales.list().map(({ amount }) => amount)).toEqual([10_000]);
});

test('a restored sale can be deleted permanently', async () => {
  await undoBatch(salesBatch);
  await importBytes(store, SALES, 'Sales');
  await store.commit(() => ({ sales: ledger.sales.list().map(markDeleted) }));
  expect((await importBytes(store, SALES, 'Sales')).importedRows).toEqual([]);
});

test('undoing a batch also removes the imports that only repeated it', async () => {
  await importBytes(store, STATEMENT);
  await undoBatch(bankBatch);
  expect(listImportBatches(ledger)).toEqual([salesBatch]);
});
