import { buildCustomer, buildLedger, buildPayment, buildSale } from '@/dev/testing/builders';

import { getCustomerLists, getCustomerSummary, searchCustomerLists } from './customerSummaries';

const ahmad = buildCustomer('أحمد');
const mergedAhmad = buildCustomer('Ahmad', { mergedIntoId: ahmad.id });
const khaled = buildCustomer('خالد');
const lina = buildCustomer('لينا أحمد');
const paidSale = buildSale(ahmad, { date: '2026-01-01' });
const partPaidSale = buildSale(mergedAhmad, { date: '2026-02-01' });
const ledger = buildLedger({
  customers: [lina, ahmad, mergedAhmad, khaled],
  sales: [
    paidSale,
    buildSale(ahmad),
    partPaidSale,
    buildSale(khaled, { amount: 90_000 }),
    buildSale(lina, { cancelled: true }),
  ],
  payments: [buildPayment(paidSale), buildPayment(partPaidSale, { amount: 4_000 })],
});

function getNames(summaries) {
  return summaries.map(({ customer }) => customer.name);
}

test('lists the highest balance first', () => {
  expect(getNames(getCustomerLists(ledger).all)).toEqual(['خالد', 'أحمد', 'لينا أحمد']);
});

test('a summary covers the Open sales of merged customers', () => {
  expect(getCustomerSummary(ledger, mergedAhmad.id)).toEqual({
    customer: ahmad,
    balance: 16_000,
    openSaleCount: 2,
    oldestOpenDate: '2026-02-01',
  });
});

test('a search applies to the unpaid and the paid list', () => {
  const { unpaid, paid } = searchCustomerLists(ledger, 'احمد');
  expect([getNames(unpaid), getNames(paid)]).toEqual([['أحمد'], ['لينا أحمد']]);
});
