import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildMatch,
  buildPayment,
  buildSale,
} from '@/dev/testing/builders';
import { createTestContext, TEST_TODAY } from '@/dev/testing/testStore';

import { getBankLineStatus, getCustomerBalance, getSaleStatus } from '../ledger/balances';
import { applyChanges } from '../ledger/ledger';
import { createSaleFormValues, toSaleFormValues, validateSaleForm } from './saleForm';
import { createSale, editSale } from './saveSale';

function submitNewSale(ledger, overrides) {
  const values = { ...createSaleFormValues(TEST_TODAY), amount: '150', name: 'محمد', ...overrides };
  const changes = createSale(ledger, validateSaleForm(ledger, values).input, createTestContext());
  applyChanges(ledger, changes);
  return changes.sales[0];
}

function submitSaleEdit(ledger, sale, overrides) {
  const { input } = validateSaleForm(ledger, { ...toSaleFormValues(sale), ...overrides }, sale);
  applyChanges(ledger, editSale(ledger, sale.id, input, createTestContext()));
}

describe('createSale', () => {
  test('stores an Open sale with its new customer', () => {
    const ledger = buildLedger();
    const sale = submitNewSale(ledger, { phone: '0599000001' });
    expect(getSaleStatus(ledger, sale)).toBe('Open');
    expect(ledger.customers.get(sale.customerId)).toMatchObject({ name: 'محمد', phone: '+970599000001' });
  });

  test('adds a second sale for the same name to the same customer', () => {
    const ledger = buildLedger();
    const { customerId } = submitNewSale(ledger, {});
    submitNewSale(ledger, { name: 'مُحمّد ' });
    expect(getCustomerBalance(ledger, customerId)).toBe(30_000);
  });

  test('stores a typed phone on an existing customer who had none', () => {
    const ledger = buildLedger();
    submitNewSale(ledger, {});
    submitNewSale(ledger, { phone: '0599000001' });
    expect(ledger.customers.list()).toMatchObject([{ phone: '+970599000001' }]);
  });

  test('records a payment on the sale date when it is paid now', () => {
    const ledger = buildLedger();
    submitNewSale(ledger, { method: 'Cash', isPaidNow: true, date: '2026-03-20' });
    expect(ledger.payments.list()).toMatchObject([{ amount: 15_000, method: 'Cash', date: '2026-03-20' }]);
  });
});

describe('editSale', () => {
  const customer = buildCustomer();
  const otherCustomer = buildCustomer('سامي');
  const sale = buildSale(customer);
  const line = buildBankLine();
  const buildSaleLedger = (changes) =>
    buildLedger({ customers: [customer, otherCustomer], sales: [sale], bankLines: [line] }, changes);

  test.each([
    ['amount', { amount: '120' }, 'Unmatched'],
    ['customer', { customerId: otherCustomer.id }, 'Unmatched'],
    ['customer to a new one', { customerId: null, name: 'ليلى' }, 'Unmatched'],
    ['note', { note: 'توصيل' }, 'Matched'],
    ['date', { date: '2026-03-01' }, 'Matched'],
  ])('changing the %s with %j leaves the line %s', (_, overrides, expectedStatus) => {
    const ledger = buildSaleLedger({ matches: [buildMatch(sale, line)] });
    submitSaleEdit(ledger, sale, overrides);
    expect(getBankLineStatus(ledger, line)).toBe(expectedStatus);
  });

  test('keeps the match of a sale whose customer was merged', () => {
    const ledger = buildSaleLedger({
      customers: [{ ...customer, mergedIntoId: otherCustomer.id }],
      matches: [buildMatch(sale, line)],
    });
    submitSaleEdit(ledger, sale, { note: 'توصيل' });
    expect(getBankLineStatus(ledger, line)).toBe('Matched');
  });

  test('moves recorded payments to the new customer', () => {
    const ledger = buildSaleLedger({ payments: [buildPayment(sale, { amount: 4000 })] });
    submitSaleEdit(ledger, sale, { customerId: otherCustomer.id });
    expect([customer, otherCustomer].map(({ id }) => getCustomerBalance(ledger, id))).toEqual([0, 6000]);
  });

  test('a paid-now payment follows a corrected date and method', () => {
    const ledger = buildLedger();
    const paidSale = submitNewSale(ledger, { method: 'Cash', isPaidNow: true });
    submitSaleEdit(ledger, paidSale, { method: 'Wallet', date: '2026-03-20' });
    expect(ledger.payments.list()).toMatchObject([{ method: 'Wallet', date: '2026-03-20' }]);
  });

  test('a later payment keeps its date', () => {
    const payment = buildPayment(sale, { date: '2026-03-10', createdAt: 1 });
    const ledger = buildSaleLedger({ payments: [payment] });
    submitSaleEdit(ledger, sale, { date: '2026-03-01' });
    expect(ledger.payments.list()).toEqual([payment]);
  });

  test('throws if a payment that arrived after validation exceeds the amount', () => {
    const { input } = validateSaleForm(
      buildSaleLedger({}),
      { ...toSaleFormValues(sale), amount: '50' },
      sale,
    );
    const ledger = buildSaleLedger({ payments: [buildPayment(sale)] });
    expect(() => editSale(ledger, sale.id, input, createTestContext())).toThrow(RangeError);
  });
});
