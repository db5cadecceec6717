import { buildBankLine, buildCustomer, buildLedger, buildMatch, buildSale } from '@/dev/testing/builders';

import { getMonthPeriod } from '../dates';
import { extendPeriod, getRunPreview } from './runPreview';

const MARCH = getMonthPeriod('2026-03');
const customer = buildCustomer();

describe('getRunPreview', () => {
  test('counts only the unmatched lines of the period', () => {
    const sale = buildSale(customer);
    const bankLines = [
      buildBankLine(),
      buildBankLine('x', { ignored: true }),
      buildBankLine('x', { amount: 500 }),
    ];
    const ledger = buildLedger({ sales: [sale], bankLines, matches: [buildMatch(sale, bankLines[0])] });
    expect(getRunPreview(ledger, MARCH)).toMatchObject({
      lineCount: 3,
      unmatchedLineCount: 1,
      unmatchedAmount: 500,
    });
  });

  test('counts a suggested line apart from the unmatched ones', () => {
    const [sale, line] = [buildSale(customer), buildBankLine()];
    const matches = [buildMatch(sale, line, { state: 'Suggested' })];
    expect(getRunPreview(buildLedger({ sales: [sale], bankLines: [line], matches }), MARCH)).toMatchObject({
      suggestionCount: 1,
      unmatchedLineCount: 0,
    });
  });

  test('counts earlier open sales, but no cash sale and none after the date window', () => {
    const sales = [{ date: '2026-01-15' }, { method: 'Cash' }, { date: '2026-04-08' }].map((fields) =>
      buildSale(customer, fields),
    );
    expect(getRunPreview(buildLedger({ sales }), MARCH)).toMatchObject({
      openSaleCount: 1,
      openAmount: 10_000,
    });
  });

  test('lists the other months that have unmatched lines, newest first', () => {
    const bankLines = ['2026-01-02', '2026-02-02', '2026-02-03'].map((date) => buildBankLine('x', { date }));
    expect(getRunPreview(buildLedger({ bankLines }), MARCH).otherMonths).toEqual([
      { month: '2026-02', count: 2 },
      { month: '2026-01', count: 1 },
    ]);
  });
});

describe('extendPeriod', () => {
  test('covers whole months on both sides', () => {
    const monthCounts = ['2026-04', '2025-12'].map((month) => ({ month, count: 1 }));
    expect(extendPeriod(MARCH, monthCounts)).toEqual({ startDate: '2025-12-01', endDate: '2026-04-30' });
  });
});
