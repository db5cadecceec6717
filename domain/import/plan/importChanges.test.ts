import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { buildTextFile, importBytes, listOutcomes, parseBytes } from '@/dev/testing/importFiles';
import { openTestStore } from '@/dev/testing/testStore';
import { commitImport } from '@/services/spreadsheet/commitImport';

import { planImport } from './planImport';

const BANK_HEADER = 'التاريخ,البيان,دائن,المرجع';
const SALES_HEADER = 'الاسم,المبلغ,التاريخ,الجوال,المرجع';
const TRANSFER = '13/04/2026,منى عودة,50';

let store;
beforeEach(async () => {
  store = await openTestStore();
});

async function importStatement(...lines) {
  return listOutcomes(await importBytes(store, buildTextFile(...lines)));
}

describe('batches', () => {
  test('records the counts, the bank and the dates that the file covers', async () => {
    await importStatement('بنك القدس', BANK_HEADER, TRANSFER, '20/04/2026,عمولة,-5');
    expect(store.ledger.importBatches.list()).toMatchObject([
      {
        kind: 'Bank',
        rowCount: 2,
        importedCount: 1,
        skippedCount: 1,
        bankCode: 'ALDN',
        startDate: '2026-04-13',
        endDate: '2026-04-20',
      },
    ]);
  });

  test('remembers the mapping and the bank for a header, whatever its titles and letter case', async () => {
    const settings = {
      columnMap: { date: 0, payerText: 1, credit: 3 },
      bank: { bankCode: 'TNBC', bankName: null },
    };
    await importBytes(store, buildTextFile('Aa,Bb,Cc,Dd', '12/04/2026,رامي,900,70'), 'Bank', { settings });
    const table = await parseBytes(buildTextFile('نيسان', 'AA,BB,CC,DD', '13/04/2026,منى,950,50'), 'Bank', {
      ledger: store.ledger,
    });
    expect(table.rows).toMatchObject([{ amount: 5_000, bankCode: 'TNBC' }]);
  });

  test('checks again if the rows arrived from another phone during the review', async () => {
    const file = buildTextFile(BANK_HEADER, TRANSFER);
    const plan = await planImport(store.ledger, await parseBytes(file), store.createContext());
    await importBytes(store, file);
    const summary = await commitImport(store, { plan, fileName: 'file.csv', forcedRowNumbers: new Set() });
    expect(listOutcomes(summary)).toEqual(['duplicate']);
  });

  test('is wholly stored or wholly absent, whichever write fails', async () => {
    const file = buildTextFile(
      SALES_HEADER,
      ...Array.from({ length: 450 }, (_, index) => `زبون ${index},10,03/03/2026`),
    );
    const outcomes = new Set();
    for (let writeLimit = 0; writeLimit < 12; writeLimit++) {
      const storage = Object.assign(new MemoryStorage(), { writeLimit });
      await importBytes(await openTestStore({ storage }), file, 'Sales').catch(() => {});
      const { ledger } = await openTestStore({ storage: storage.clone() });
      outcomes.add(
        [ledger.importBatches, ledger.customers, ledger.sales].map((table) => table.list().length).join(),
      );
    }
    expect([...outcomes]).toEqual(['0,0,0', '1,450,450']);
  });
});
