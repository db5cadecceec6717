import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildMatch,
  buildPayment,
  buildSale,
} from '@/dev/testing/builders';

import type { ChangeSet } from '../ledger/ledger';
import { buildStatement, listStatementEntries } from './statement';
import { getStatementStartDate, selectDefaultPeriod } from './statementPeriods';

const customer = buildCustomer();
const firstSale = buildSale(customer, { date: '2026-03-03' });
const secondSale = buildSale(customer, { date: '2026-03-04', amount: 5_000 });
const sales = [secondSale, firstSale];

function listEntries(changes: ChangeSet) {
  return listStatementEntries(buildLedger({ customers: [customer] }, changes), customer.id);
}

/** Kind, debit, credit and balance. */
function listRows(changes: ChangeSet) {
  return listEntries(changes).map(({ source, debit, credit, balance }) => [
    source.kind,
    debit,
    credit,
    balance,
  ]);
}

describe('listStatementEntries', () => {
  test('a sale precedes a credit of the same day', () => {
    const line = buildBankLine(undefined, { date: secondSale.date });
    expect(listRows({ sales, bankLines: [line], matches: [buildMatch(firstSale, line)] })).toEqual([
      ['sale', 10_000, 0, 10_000],
      ['sale', 5_000, 0, 15_000],
      ['transfer', 0, 10_000, 5_000],
    ]);
  });

  test('a transfer that pays two sales is one row', () => {
    const line = buildBankLine(undefined, { amount: 15_000 });
    const matches = sales.map((sale) => buildMatch(sale, line));
    expect(listRows({ sales, bankLines: [line], matches }).slice(2)).toEqual([['transfer', 0, 15_000, 0]]);
  });

  test('payments recorded together are one row', () => {
    const payments = sales.map((sale) => buildPayment(sale, { date: '2026-03-10', createdAt: 7 }));
    expect(listRows({ sales, payments }).slice(2)).toEqual([['payment', 0, 15_000, 0]]);
  });

  test('payments recorded separately on one day are separate rows', () => {
    const payments = sales.map((sale, index) => buildPayment(sale, { date: '2026-03-10', createdAt: index }));
    expect(listRows({ sales, payments })).toHaveLength(4);
  });

  test('a write-off has its own row after the transfer', () => {
    const line = buildBankLine(undefined, { amount: 9_800 });
    const matches = [buildMatch(firstSale, line, { writeOffAmount: 200 })];
    expect(listRows({ sales: [firstSale], bankLines: [line], matches }).slice(1)).toEqual([
      ['transfer', 0, 9_800, 200],
      ['writeOff', 0, 200, 0],
    ]);
  });

  test('a transfer in advance keeps its own date', () => {
    const line = buildBankLine(undefined, { date: '2026-03-01' });
    expect(
      listRows({ sales: [firstSale], bankLines: [line], matches: [buildMatch(firstSale, line)] }),
    ).toEqual([
      ['transfer', 0, 10_000, -10_000],
      ['sale', 10_000, 0, 0],
    ]);
  });

  test('a suggested match is no credit', () => {
    const line = buildBankLine();
    const matches = [buildMatch(firstSale, line, { state: 'Suggested' })];
    expect(listRows({ sales: [firstSale], bankLines: [line], matches })).toHaveLength(1);
  });

  test('a cancelled sale has no row', () => {
    expect(listRows({ sales: [{ ...firstSale, cancelled: true }] })).toEqual([]);
  });
});

describe('buildStatement', () => {
  const history = listEntries({
    sales,
    payments: [buildPayment(firstSale, { date: '2026-03-10', amount: 3_000 })],
  });

  test('entries before the start date become the opening balance', () => {
    expect(buildStatement(history, '2026-03-04')).toMatchObject({
      openingBalance: 10_000,
      totalDebit: 5_000,
      totalCredit: 3_000,
      closingBalance: 12_000,
    });
  });

  test('a period with no entries still closes at the balance', () => {
    expect(buildStatement(history, '2026-04-01')).toMatchObject({
      openingBalance: 12_000,
      entries: [],
      closingBalance: 12_000,
    });
  });

  test('the whole history opens at zero', () => {
    expect(buildStatement(history, null)).toMatchObject({ openingBalance: 0, entries: history });
  });
});

describe('periods', () => {
  const oldSales = Array.from({ length: 60 }, () => buildSale(customer, { date: '2025-06-01' }));

  test('three months start on the first day of the month before last', () => {
    expect(getStatementStartDate('threeMonths', '2026-01-31')).toBe('2025-11-01');
  });

  test('a short history is shown whole', () => {
    expect(selectDefaultPeriod(listEntries({ sales }), '2030-01-01')).toBe('all');
  });

  test('a long history opens on the longest period that is short', () => {
    expect(selectDefaultPeriod(listEntries({ sales: [...oldSales, firstSale] }), '2026-03-28')).toBe(
      'threeMonths',
    );
  });

  test('the default period is never empty', () => {
    expect(selectDefaultPeriod(listEntries({ sales: oldSales }), '2026-03-28')).toBe('twelveMonths');
  });
});
