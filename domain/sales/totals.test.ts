import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildMatch,
  buildPayment,
  buildSale,
} from '@/dev/testing/builders';
import { TEST_TODAY } from '@/dev/testing/testStore';

import { findLatestActiveMonth, getAgeing, getMonthTotals } from './totals';

const customer = buildCustomer();
const sale = buildSale(customer);

describe('getMonthTotals', () => {
  test('splits a part-paid sale into collected and outstanding', () => {
    const ledger = buildLedger({ sales: [sale], payments: [buildPayment(sale, { amount: 3000 })] });
    expect(getMonthTotals(ledger, '2026-03')).toMatchObject({
      salesAmount: 10_000,
      collectedAmount: 3000,
      outstandingAmount: 7000,
    });
  });

  test("counts a later month's transfer and its write-off as collected in the sale's month", () => {
    const line = buildBankLine(undefined, { amount: 9900, date: '2026-04-02' });
    const match = buildMatch(sale, line, { writeOffAmount: 100 });
    const ledger = buildLedger({ sales: [sale], bankLines: [line], matches: [match] });
    expect(getMonthTotals(ledger, '2026-03').collectedAmount).toBe(10_000);
  });

  test('leaves out cancelled sales and other months', () => {
    const sales = [buildSale(customer, { cancelled: true }), buildSale(customer, { date: '2026-04-01' })];
    expect(getMonthTotals(buildLedger({ sales }), '2026-03').salesAmount).toBe(0);
  });

  test('counts bank lines that are neither matched nor ignored', () => {
    const matchedLine = buildBankLine();
    const bankLines = [matchedLine, buildBankLine(), buildBankLine(undefined, { ignored: true })];
    const ledger = buildLedger({ sales: [sale], bankLines, matches: [buildMatch(sale, matchedLine)] });
    expect(getMonthTotals(ledger, '2026-03').unmatchedLineCount).toBe(1);
  });

  test('does not count a bank line that has a pending suggestion', () => {
    const line = buildBankLine();
    const matches = [buildMatch(sale, line, { state: 'Suggested' })];
    const ledger = buildLedger({ customers: [customer], sales: [sale], bankLines: [line], matches });
    expect(getMonthTotals(ledger, '2026-03').unmatchedLineCount).toBe(0);
  });
});

describe('getAgeing', () => {
  test('sums the remaining amounts of every month by age band', () => {
    const sales = [
      sale,
      buildSale(customer, { date: TEST_TODAY }),
      buildSale(customer, { date: '2025-01-01' }),
    ];
    const ledger = buildLedger({ sales, payments: [buildPayment(sale, { amount: 3000 })] });
    expect(getAgeing(ledger, TEST_TODAY)).toEqual({
      outstandingAmount: 27_000,
      customerCount: 1,
      amountsByBand: { withinWeek: 10_000, withinMonth: 7000, older: 10_000 },
    });
  });

  test('counts merged customers once', () => {
    const duplicate = buildCustomer('احمد', { mergedIntoId: customer.id });
    const ledger = buildLedger({ customers: [customer, duplicate], sales: [sale, buildSale(duplicate)] });
    expect(getAgeing(ledger, TEST_TODAY).customerCount).toBe(1);
  });
});

describe('findLatestActiveMonth', () => {
  const ledger = buildLedger({
    sales: [sale],
    bankLines: [buildBankLine(undefined, { date: '2026-04-02' })],
  });

  test.each([
    [['sales'], '2026-06', '2026-03'],
    [['sales', 'bankLines'], '2026-06', '2026-04'],
    [['sales', 'bankLines'], '2026-02', undefined],
  ])('in %j up to %s is %s', (tableNames, lastMonth, expected) => {
    expect(findLatestActiveMonth(ledger, tableNames, lastMonth)).toBe(expected);
  });
});
