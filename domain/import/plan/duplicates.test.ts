import { buildCustomer, buildSale } from '@/dev/testing/builders';
import { buildTextFile, importBytes, listOutcomes } from '@/dev/testing/importFiles';
import { openTestStore } from '@/dev/testing/testStore';

import { markDeleted } from '../../ledger/changes';

const BANK_HEADER = 'التاريخ,البيان,دائن,المرجع';
const SALES_HEADER = 'الاسم,المبلغ,التاريخ,الجوال,المرجع';
const TRANSFER = '13/04/2026,منى عودة,50';
const SALE = 'منى عودة,100,03/03/2026';

let store;
beforeEach(async () => {
  store = await openTestStore();
});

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
