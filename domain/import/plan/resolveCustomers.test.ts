import { buildCustomer } from '@/dev/testing/builders';
import { buildTextFile, importBytes, listOutcomes } from '@/dev/testing/importFiles';
import { openTestStore } from '@/dev/testing/testStore';

const SALES_HEADER = 'الاسم,المبلغ,التاريخ,الجوال,المرجع';
const SALE = 'منى عودة,100,03/03/2026';

let store;
beforeEach(async () => {
  store = await openTestStore();
});

async function importSales(...rows) {
  return listOutcomes(await importBytes(store, buildTextFile(SALES_HEADER, ...rows), 'Sales'));
}

function listSalePhones() {
  return store.ledger.sales.list().map(({ customerId }) => store.ledger.customers.get(customerId).phone);
}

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
