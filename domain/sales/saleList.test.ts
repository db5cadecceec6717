import { buildCustomer, buildLedger, buildPayment, buildSale } from '@/dev/testing/builders';

import { filterSales, findLatestResultMonth, listMonthSales } from './saleList';

const ahmad = buildCustomer('أحمد خليل');
const hiba = buildCustomer('هبة منصور');
const openSale = buildSale(ahmad, { date: '2026-03-03', reference: 'INV-1042' });
const paidSale = buildSale(hiba, { date: '2026-03-05', amount: 5000, method: 'Cash', createdAt: 1 });
const cancelledSale = buildSale(ahmad, { date: '2026-03-05', cancelled: true, createdAt: 2 });
const ledger = buildLedger({
  customers: [ahmad, hiba],
  sales: [paidSale, openSale, cancelledSale, buildSale(hiba, { date: '2026-01-31' })],
  payments: [buildPayment(paidSale)],
});
const NO_FILTER = { query: '', status: null, method: null };

function filterMarch(filter) {
  return filterSales(ledger, listMonthSales(ledger, '2026-03'), { ...NO_FILTER, ...filter });
}

test("groups the month's sales by day, newest first, and leaves cancelled sales out of the sums", () => {
  expect(filterMarch({}).days).toEqual([
    { date: '2026-03-05', amount: 5000, sales: [cancelledSale, paidSale] },
    { date: '2026-03-03', amount: 10_000, sales: [openSale] },
  ]);
});

test.each([
  [{ status: 'Open' }, [openSale]],
  [{ status: 'Cancelled' }, [cancelledSale]],
  [{ method: 'Cash' }, [paidSale]],
  [{ query: 'هبه' }, [paidSale]],
  [{ query: 'خليل احمد', status: 'Open' }, [openSale]],
  [{ query: 'inv-١٠٤' }, [openSale]],
  [{ query: 'هبة', method: 'Bank' }, []],
])('filters by %j', (filter, expectedSales) => {
  expect(filterMarch(filter).days.flatMap(({ sales }) => sales)).toEqual(expectedSales);
});

test('counts each status under the query, whichever status is selected', () => {
  const { countsByStatus } = filterMarch({ query: 'احمد', status: 'Paid' });
  expect(countsByStatus).toEqual({ Open: 1, Paid: 0, Cancelled: 1 });
});

test.each([
  [{ query: 'هبة' }, '2026-03'],
  [{ query: 'هبة', status: 'Open' }, '2026-01'],
  [{ query: 'سامي' }, undefined],
  [{ query: '' }, undefined],
])('findLatestResultMonth for %j is %s', (filter, expected) => {
  expect(findLatestResultMonth(ledger, { ...NO_FILTER, ...filter })).toBe(expected);
});
