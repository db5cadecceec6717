import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { buildCustomer, buildSale } from '@/dev/testing/builders';
import { buildTextFile, importBytes, parseBytes } from '@/dev/testing/importFiles';
import { openTestStore } from '@/dev/testing/testStore';
import { commitImport } from '@/services/spreadsheet/commitImport';

import { markDeleted } from '../../ledger/changes';
import { planImport } from './planImport';

const BANK_HEADER = 'التاريخ,البيان,دائن,المرجع';
const SALES_HEADER = 'الاسم,المبلغ,التاريخ,الجوال,المرجع';
const TRANSFER = '13/04/2026,منى عودة,50';
const SALE = 'منى عودة,100,03/03/2026';

let store;
beforeEach(async () => {
  store = await openTestStore();
});

function listOutcomes({ importedRows, skippedRows }) {
  return [...importedRows.map(() => 'imported'), ...skippedRows.map(({ reason }) => reason)];
}

async function importStatement(...lines) {
  return listOutcomes(await importBytes(store, buildTextFile(...lines)));
}

async function importSales(...rows) {
  return listOutcomes(await importBytes(store, buildTextFile(SALES_HEADER, ...rows), 'Sales'));
}

function listSalePhones() {
  return store.ledger.sales.list().map(({ customerId }) => store.ledger.customers.get(customerId).phone);
}

describe('bank lines', () => {
  test('two identical transfers both count, once', async () => {
    await importStatement(BANK_HEADER, TRANSFER);
    expect(await importStatement(BANK_HEADER, TRANSFER, TRANSFER)).toEqual(['imported', 'duplicate']);
  });

  test('a row in another notation is a duplicate', async () => {
    await importStatement(BANK_HEADER, '13/04/2026,MONA  ODEH,50.00,007');
    expect(await importStatement('Credit;Ref;Details;Date', '50;7;Mona Odeh;2026-04-13')).toEqual([
      'duplicate',
    ]);
  });

  test('equal transfers with different references both count', async () => {
    await importStatement(BANK_HEADER, `${TRANSFER},A1`);
    expect(await importStatement(BANK_HEADER, `${TRANSFER},A2`)).toEqual(['imported']);
  });

  test('equal transfers at two known banks both count', async () => {
    await importStatement('بنك القدس', BANK_HEADER, TRANSFER);
    expect(await importStatement('البنك العربي', BANK_HEADER, TRANSFER)).toEqual(['imported']);
  });

  test('a row that differs only by an unknown bank is a probable duplicate', async () => {
    await importStatement(BANK_HEADER, TRANSFER);
    expect(await importStatement('بنك القدس', BANK_HEADER, TRANSFER)).toEqual(['probable_duplicate']);
  });

  test('a stored line without a reference accounts for one row only', async () => {
    await importStatement(BANK_HEADER, TRANSFER);
    expect(await importStatement(BANK_HEADER, `${TRANSFER},A1`, `${TRANSFER},A2`)).toEqual([
      'imported',
      'probable_duplicate',
    ]);
  });

  test('a row with another description is a probable duplicate by its reference', async () => {
    await importStatement(BANK_HEADER, `${TRANSFER},FT1`);
    expect(await importStatement(BANK_HEADER, '13/04/2026,MONA ODEH,50,FT1')).toEqual(['probable_duplicate']);
  });

  test('a probable duplicate is imported on request', async () => {
    await importStatement(BANK_HEADER, TRANSFER);
    await importBytes(store, buildTextFile(BANK_HEADER, `${TRANSFER},A1`), 'Bank', { forcedRowNumbers: [2] });
    expect(store.ledger.bankLines.list()).toHaveLength(2);
  });

  test('two phones give a row the same id', async () => {
    const otherStore = await openTestStore();
    for (const phone of [store, otherStore]) await importBytes(phone, buildTextFile(BANK_HEADER, TRANSFER));
    expect(otherStore.ledger.bankLines.list()[0].id).toBe(store.ledger.bankLines.list()[0].id);
  });

  test("a row's hash is the same in every release", async () => {
    await importStatement('بنك القدس', BANK_HEADER, `${TRANSFER},A1`);
    expect(store.ledger.bankLines.list()[0].rowHash).toBe(
      'afa04110259c11d24b3804d4c9c738116fc6b1c644303fe14d3cb1b43a513883',
    );
  });
});

describe('sales', () => {
  test("a row's hash is the same in every release", async () => {
    await importSales(`${SALE},,A1`);
    expect(store.ledger.sales.list()[0].rowHash).toBe(
      'e6155fbaf6119949e068720ee8749c11fa7749777445ff9247d8b30dc4d61199',
    );
  });

  test('a phone filled in later adds no sale and reaches the customer', async () => {
    await importSales(SALE);
    await importSales(`${SALE},0599000001`);
    expect(listSalePhones()).toEqual(['+970599000001']);
  });

  test('a row equal to a manual sale is a probable duplicate', async () => {
    const customer = buildCustomer('مُنى عوده');
    await store.commit(() => ({ customers: [customer], sales: [buildSale(customer)] }));
    expect(await importSales(SALE, SALE)).toEqual(['imported', 'probable_duplicate']);
  });

  test("a row equal to a manual sale is a probable duplicate even if the customer's phone differs", async () => {
    const customer = buildCustomer('منى عودة', { phone: '+970599000009' });
    await store.commit(() => ({ customers: [customer], sales: [buildSale(customer)] }));
    expect(await importSales(`${SALE},0599000001`)).toEqual(['probable_duplicate']);
  });

  test('a row whose name was corrected in the sheet is a probable duplicate by its reference', async () => {
    await importSales('منا عودة,100,03/03/2026,,A1');
    expect(await importSales(`${SALE},,A1`)).toEqual(['probable_duplicate']);
  });

  test('a row whose amount was corrected in the sheet is a probable duplicate by its reference', async () => {
    await importSales('منى عودة,10,03/03/2026,,A1');
    expect(await importSales(`${SALE},,A1`)).toEqual(['probable_duplicate']);
  });

  test('a second item on one invoice is new', async () => {
    await importSales(`${SALE},,A1`);
    expect(await importSales(`${SALE},,A1`, 'منى عودة,10,03/03/2026,,A1')).toEqual(['imported', 'duplicate']);
  });

  test('an edited sale is not imported again', async () => {
    await importSales(SALE);
    await store.commit(({ sales }) => ({ sales: [{ ...sales.list()[0], amount: 9_000 }] }));
    expect(await importSales(SALE)).toEqual(['duplicate']);
  });

  test('a sale that the merchant deleted stays deleted', async () => {
    await importSales(SALE);
    await store.commit(({ sales }) => ({ sales: sales.list().map(markDeleted) }));
    expect(await importSales(SALE)).toEqual(['deleted_earlier']);
  });
});

describe('customers', () => {
  test('two spellings of a name are one customer', async () => {
    await importSales('أحمد سلامة,10,03/03/2026', 'احمد  سلامه,20,03/03/2026');
    expect(store.ledger.customers.list().map(({ name }) => name)).toEqual(['أحمد سلامة']);
  });

  test('a row without a phone joins the only namesake', async () => {
    await importSales(SALE, `${SALE},0599000001`);
    expect(listSalePhones()).toEqual(['+970599000001', '+970599000001']);
  });

  test('a row without a phone joins neither of two namesakes', async () => {
    await importSales(SALE, `${SALE},0599000001`, `${SALE},0599000002`);
    expect(listSalePhones()).toEqual([null, '+970599000001', '+970599000002']);
  });

  test("a customer's +972 number is recognized and kept", async () => {
    await store.commit(() => ({ customers: [buildCustomer('منى عودة', { phone: '+972599000001' })] }));
    await importSales(`${SALE},0599000001`);
    expect(listSalePhones()).toEqual(['+972599000001']);
  });

  test('a name that was merged away resolves to the surviving customer', async () => {
    const survivor = buildCustomer('أم سامر');
    await store.commit(() => ({
      customers: [survivor, buildCustomer('منى عودة', { mergedIntoId: survivor.id })],
    }));
    await importSales(SALE);
    expect(store.ledger.sales.list()[0].customerId).toBe(survivor.id);
  });

  test('a typed customer who was renamed is found by the rows imported earlier', async () => {
    const customer = buildCustomer('منى عودة');
    await store.commit(() => ({ customers: [customer] }));
    await importSales(SALE);
    await store.commit(() => ({ customers: [buildCustomer('منى خالد عودة', { id: customer.id })] }));
    await importSales(SALE, 'منى عودة,40,09/03/2026');
    expect(store.ledger.sales.list().map(({ customerId }) => customerId)).toEqual([customer.id, customer.id]);
  });

  test('a customer who was renamed is still found by the name in the sheet', async () => {
    await importSales(SALE);
    await store.commit(({ customers }) => ({
      customers: [{ ...customers.list()[0], name: 'أم سامر', normalizedName: 'ام سامر' }],
    }));
    await importSales('منى عودة,70,04/03/2026');
    expect(store.ledger.customers.list().map(({ name }) => name)).toEqual(['أم سامر']);
  });
});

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
