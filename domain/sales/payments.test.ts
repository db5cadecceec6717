import { buildBankLine, buildCustomer, buildLedger, buildMatch, buildSale } from '@/dev/testing/builders';
import { createTestContext, TEST_TODAY } from '@/dev/testing/testStore';

import { getCustomerBalance, getRemainingAmount } from '../ledger/balances';
import { applyChanges } from '../ledger/ledger';
import { recordCustomerPayment, recordSalePayment, removePayment } from './payments';

const customer = buildCustomer();
const olderSale = buildSale(customer, { date: '2026-02-01' });
const newerSale = buildSale(customer, { date: '2026-03-01' });
const buildUnpaidLedger = () => buildLedger({ customers: [customer], sales: [newerSale, olderSale] });

function payCustomer(ledger, amount) {
  const input = { customerId: customer.id, amount, method: 'Cash' };
  const changes = recordCustomerPayment(ledger, input, createTestContext());
  applyChanges(ledger, changes);
  return changes.payments;
}

describe('recordCustomerPayment', () => {
  test('pays the oldest sale first', () => {
    expect(payCustomer(buildUnpaidLedger(), 13_000)).toMatchObject([
      { saleId: olderSale.id, amount: 10_000, date: TEST_TODAY },
      { saleId: newerSale.id, amount: 3000, date: TEST_TODAY },
    ]);
  });

  test('pays only what a transfer left of a sale', () => {
    const line = buildBankLine(undefined, { amount: 6000 });
    const ledger = buildUnpaidLedger();
    applyChanges(ledger, { bankLines: [line], matches: [buildMatch(olderSale, line)] });
    expect(payCustomer(ledger, 5000).map(({ amount }) => amount)).toEqual([4000, 1000]);
  });

  test('skips a cancelled sale', () => {
    const ledger = buildUnpaidLedger();
    applyChanges(ledger, { sales: [{ ...olderSale, cancelled: true }] });
    expect(payCustomer(ledger, 100)).toMatchObject([{ saleId: newerSale.id }]);
  });

  test('pays the sales of a merged customer', () => {
    const duplicate = buildCustomer('احمد', { mergedIntoId: customer.id });
    const oldestSale = buildSale(duplicate, { date: '2026-01-01' });
    const ledger = buildUnpaidLedger();
    applyChanges(ledger, { customers: [duplicate], sales: [oldestSale] });
    expect(payCustomer(ledger, 100)).toMatchObject([{ saleId: oldestSale.id }]);
  });

  test.each([0, -100, 0.5, 20_001])('throws for the amount %d', (amount) => {
    expect(() => payCustomer(buildUnpaidLedger(), amount)).toThrow(RangeError);
  });
});

describe('recordSalePayment', () => {
  const input = { saleId: newerSale.id, method: 'Wallet' };

  test('pays the given sale although an older one is Open', () => {
    const ledger = buildUnpaidLedger();
    applyChanges(ledger, recordSalePayment(ledger, { ...input, amount: 2500 }, createTestContext()));
    expect([olderSale, newerSale].map(({ id }) => getRemainingAmount(ledger, id))).toEqual([10_000, 7500]);
  });

  test('throws for more than the remaining amount', () => {
    const excessInput = { ...input, amount: 10_001 };
    expect(() => recordSalePayment(buildUnpaidLedger(), excessInput, createTestContext())).toThrow(
      RangeError,
    );
  });
});

test('removePayment removes the payments of one action and no others', () => {
  const ledger = buildUnpaidLedger();
  payCustomer(ledger, 1000);
  const [payment] = payCustomer(ledger, 15_000);
  applyChanges(ledger, removePayment(ledger, payment.id));
  expect(getCustomerBalance(ledger, customer.id)).toBe(19_000);
});
