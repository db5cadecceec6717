import { generateShop } from '@/dev/demo/generateShop';
import { buildShopRecords } from '@/dev/demo/shopRecords';
import { buildBankWorkbook, buildSalesWorkbook } from '@/dev/demo/shopWorkbooks';
import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { importBytes } from '@/dev/testing/importFiles';
import { openTestStore } from '@/dev/testing/testStore';
import { getMonthPeriod } from '@/domain/dates';
import { TABLE_NAMES } from '@/domain/ledger/records';
import { runMatching } from '@/domain/matching/runMatching';

const period = getMonthPeriod('2026-03');
const storedShop = generateShop({ seed: 1, period, customerCount: 90, saleCount: 500 });
const importedShop = generateShop({ seed: 2, period, customerCount: 90, saleCount: 350 });

async function countStoredRecords(storage) {
  const { ledger } = await openTestStore({ storage: storage.clone() });
  return TABLE_NAMES.map((tableName) => ledger[tableName].list().length).join();
}

/** Runs `action` on a copy of `storage` whose writes fail from `writeLimit` on, as after a kill. */
async function runWithWriteLimit(storage, writeLimit, action) {
  const copy = storage.clone();
  const store = await openTestStore({ storage: copy });
  copy.writeLimit = writeLimit;
  const isReportedStored = await action(store).then(
    () => true,
    () => false,
  );
  return { isReportedStored, writeCount: copy.writeCount, counts: await countStoredRecords(copy) };
}

test.each([
  ['a first import', null, (store) => importBytes(store, buildSalesWorkbook(importedShop), 'Sales')],
  ['a sales import', storedShop, (store) => importBytes(store, buildSalesWorkbook(importedShop), 'Sales')],
  ['a bank import', storedShop, (store) => importBytes(store, buildBankWorkbook(importedShop), 'Bank')],
  [
    'a matching run',
    storedShop,
    (store) => store.commit((ledger, context) => runMatching(ledger, period, context), 'automatic'),
  ],
])('%s that is interrupted at any write is wholly stored or wholly absent', async (_name, shop, action) => {
  const storage = new MemoryStorage();
  if (shop) await (await openTestStore({ storage })).commit(() => buildShopRecords(shop, '2026-03-05'));
  const countsBefore = await countStoredRecords(storage);
  const completeRun = await runWithWriteLimit(storage, Infinity, action);
  expect(completeRun.counts).not.toBe(countsBefore);

  for (let writeLimit = 0; writeLimit < completeRun.writeCount; writeLimit += 1) {
    const { isReportedStored, counts } = await runWithWriteLimit(storage, writeLimit, action);
    expect(counts).toBe(isReportedStored ? completeRun.counts : countsBefore);
  }
});
