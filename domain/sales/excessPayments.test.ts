import { buildCustomer, buildLedger, buildPayment, buildSale } from '@/dev/testing/builders';

import { getCustomerBalance } from '../ledger/balances';
import { markDeleted } from '../ledger/changes';
import { discardExcessPayment, listExcessPayments, moveExcessPayment } from './excessPayments';

const customer = buildCustomer();
const sale = buildSale(customer);
const otherSale = buildSale(customer, { amount: 25_000, date: '2026-03-10' });
const firstPayment = buildPayment(sale, { amount: 7000, createdAt: 1 });
const secondPayment = buildPayment(sale, { amount: 7000, createdAt: 2 });
const records = { customers: [customer], sales: [sale, otherSale], payments: [firstPayment, secondPayment] };

function listExcessAmounts(ledger) {
  return listExcessPayments(ledger).map(({ excessAmount }) => excessAmount);
}

test('the later of two payments holds the excess', () => {
  expect(listExcessPayments(buildLedger(records))).toEqual([
    { payment: secondPayment, customerId: customer.id, excessAmount: 4000 },
  ]);
});

test.each([
  ['cancelled', { ...sale, cancelled: true }],
  ['deleted', markDeleted(sale)],
])('a payment on a %s sale is wholly an excess', (_name, changedSale) => {
  expect(listExcessAmounts(buildLedger({ sales: [changedSale], payments: [firstPayment] }))).toEqual([7000]);
});

test('a payment whose sale has not arrived is no excess', () => {
  expect(listExcessAmounts(buildLedger({ payments: [firstPayment] }))).toEqual([]);
});

describe('discarding', () => {
  const ledger = buildLedger(records, discardExcessPayment(buildLedger(records), secondPayment.id));

  test('removes the excess', () => {
    expect(listExcessAmounts(ledger)).toEqual([]);
  });

  test('keeps the balance', () => {
    expect(getCustomerBalance(ledger, customer.id)).toBe(25_000);
  });
});

describe('moving', () => {
  const moveOnOnePhone = (changes) => moveExcessPayment(buildLedger(changes), secondPayment.id);

  test('credits the customer’s other sale', () => {
    expect(getCustomerBalance(buildLedger(records, moveOnOnePhone(records)), customer.id)).toBe(21_000);
  });

  test('on two phones credits it once', () => {
    const ledger = buildLedger(records, moveOnOnePhone(records), moveOnOnePhone(records));
    expect(getCustomerBalance(ledger, customer.id)).toBe(21_000);
  });

  test('leaves what exceeds the balance as an excess', () => {
    const smallDebt = { ...records, sales: [sale, { ...otherSale, amount: 1500 }] };
    expect(listExcessAmounts(buildLedger(smallDebt, moveOnOnePhone(smallDebt)))).toEqual([2500]);
  });
});
