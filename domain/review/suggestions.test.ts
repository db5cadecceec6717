import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildMatch,
  buildPayment,
  buildSale,
  buildSuggestedMatch,
} from '@/dev/testing/builders';

import { markDeleted } from '../ledger/changes';
import { getCustomerIdsWithSuggestions, getPendingSuggestion, getPendingSuggestions } from './suggestions';

const customer = buildCustomer();
const sales = [buildSale(customer), buildSale(customer), buildSale(customer)];
const [sale, otherSale] = sales;
const line = buildBankLine();
const otherLine = buildBankLine();
const base = {
  customers: [customer],
  sales,
  bankLines: [line, otherLine],
  matches: [buildSuggestedMatch(sale, line)],
};

describe('pending suggestions', () => {
  const sumLine = buildBankLine('AHMAD KHALIL', { amount: 30_000 });
  const sumMatches = sales.map((summand) =>
    buildSuggestedMatch(summand, sumLine, { reasons: ['sum_of_sales'] }),
  );
  const sumBase = { customers: [customer], sales, bankLines: [sumLine], matches: sumMatches };

  test('counts a suggestion of several sales once', () => {
    expect(getPendingSuggestions(buildLedger(sumBase)).size).toBe(1);
  });

  test('leaves out a sum that lost one of its sales', () => {
    expect(getPendingSuggestions(buildLedger(sumBase, { matches: [markDeleted(sumMatches[0])] })).size).toBe(
      0,
    );
  });

  test.each([
    ['the sale was paid in cash', { payments: [buildPayment(sale)] }],
    ['the sale owes less than was suggested', { payments: [buildPayment(sale, { amount: 1 })] }],
    ['the sale was paid by another line', { matches: [buildMatch(sale, otherLine)] }],
    ['the sale was cancelled', { sales: [{ ...sale, cancelled: true }] }],
    ['the sale was deleted', { sales: [markDeleted(sale)] }],
    ['the line paid another sale', { matches: [buildMatch(otherSale, line)] }],
    ['the line was ignored', { bankLines: [{ ...line, ignored: true }] }],
    ['the line was deleted', { bankLines: [markDeleted(line)] }],
  ])('leaves out a suggestion when %s', (_, changes) => {
    expect(getPendingSuggestions(buildLedger(base, changes)).size).toBe(0);
  });

  test("prefers another phone's newer suggestion for the line", () => {
    const ledger = buildLedger(base, { matches: [buildSuggestedMatch(otherSale, line, { createdAt: 1 })] });
    expect(getPendingSuggestion(ledger, line.id)?.sales).toEqual([otherSale]);
  });

  test('names the surviving customer of a merge', () => {
    const survivor = buildCustomer('أحمد محمد خليل');
    const ledger = buildLedger(base, { customers: [survivor, { ...customer, mergedIntoId: survivor.id }] });
    expect([...getCustomerIdsWithSuggestions(ledger)]).toEqual([survivor.id]);
  });
});
