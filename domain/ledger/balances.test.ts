import * as fc from 'fast-check';

import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildMatch,
  buildPayment,
  buildSale,
} from '@/dev/testing/builders';

import { sumBy } from '../collections';
import {
  getAllocation,
  getBankLineStatus,
  getCustomerBalance,
  getRemainingAmount,
  getSaleStatus,
  getUnallocatedAmount,
  listOpenSales,
} from './balances';
import { markDeleted } from './changes';
import { listCustomers } from './customerIdentity';
import { listSettlements } from './settlements';

const customer = buildCustomer();
const sale = buildSale(customer);
const line = buildBankLine();
const records = { customers: [customer], sales: [sale], bankLines: [line] };

test('a confirmed match makes the sale Paid and the line Matched', () => {
  const ledger = buildLedger(records, { matches: [buildMatch(sale, line)] });
  expect([getSaleStatus(ledger, sale), getBankLineStatus(ledger, line)]).toEqual(['Paid', 'Matched']);
});

test('a suggestion settles nothing', () => {
  const ledger = buildLedger(records, { matches: [buildMatch(sale, line, { state: 'Suggested' })] });
  expect(getCustomerBalance(ledger, customer.id)).toBe(10_000);
});

test('deleting a match reopens the sale', () => {
  const match = buildMatch(sale, line);
  const ledger = buildLedger(records, { matches: [match] }, { matches: [markDeleted(match)] });
  expect(listOpenSales(ledger)).toEqual([sale]);
});

test('a part payment and a write-off both reduce the remaining amount', () => {
  const ledger = buildLedger(records, {
    payments: [buildPayment(sale, { amount: 2_000 })],
    matches: [buildMatch(sale, line, { allocatedAmount: 5_000, writeOffAmount: 100 })],
  });
  expect(getRemainingAmount(ledger, sale.id)).toBe(2_900);
});

test('a cancelled sale leaves the balance', () => {
  const ledger = buildLedger(records, { sales: [{ ...sale, cancelled: true }] });
  expect(getCustomerBalance(ledger, customer.id)).toBe(0);
});

test('when cash and a transfer both pay a sale, the excess returns to the line', () => {
  const ledger = buildLedger(records, {
    matches: [buildMatch(sale, line)],
    payments: [buildPayment(sale, { amount: 3_000 })],
  });
  expect(getUnallocatedAmount(ledger, line.id)).toBe(3_000);
});

test('when two matches claim one line, the manual one counts', () => {
  const otherSale = buildSale(customer);
  const ledger = buildLedger(records, {
    sales: [otherSale],
    matches: [buildMatch(sale, line, { createdAt: 9 }), buildMatch(otherSale, line, { matchedBy: 'Manual' })],
  });
  expect(listOpenSales(ledger)).toEqual([sale]);
});

test('a merge adds the merged customer’s sales to the survivor’s balance', () => {
  const duplicate = buildCustomer('احمد خليل', { mergedIntoId: customer.id });
  const ledger = buildLedger(records, { customers: [duplicate], sales: [buildSale(duplicate)] });
  expect(getCustomerBalance(ledger, customer.id)).toBe(20_000);
});

test('two customers merged into each other leave one survivor', () => {
  const duplicate = buildCustomer('احمد خليل', { mergedIntoId: customer.id });
  const ledger = buildLedger({ customers: [duplicate, { ...customer, mergedIntoId: duplicate.id }] });
  expect(listCustomers(ledger)).toHaveLength(1);
});

describe('with arbitrary conflicting records', () => {
  const sales = [100, 150, 200].map((amount) => buildSale(customer, { amount }));
  const lines = [100, 120, 300].map((amount) => buildBankLine('x', { amount }));
  const matchArbitrary = fc
    .tuple(
      fc.constantFrom(...sales),
      fc.constantFrom(...lines),
      fc.record({
        allocatedAmount: fc.nat(200),
        writeOffAmount: fc.nat(20),
        matchedBy: fc.constantFrom('Auto', 'Manual'),
        createdAt: fc.nat(3),
      }),
    )
    .map(([matchSale, matchLine, overrides]) => buildMatch(matchSale, matchLine, overrides));
  const paymentArbitrary = fc
    .tuple(fc.constantFrom(...sales), fc.integer({ min: 1, max: 150 }))
    .map(([paidSale, amount]) => buildPayment(paidSale, { amount }));
  const changeSetsArbitrary = fc
    .tuple(
      fc.subarray(sales),
      fc.subarray(lines),
      fc.uniqueArray(matchArbitrary, { selector: (match) => match.id }),
      fc.array(paymentArbitrary, { maxLength: 3 }),
    )
    .map(([presentSales, bankLines, matches, payments]) => [
      { sales: presentSales },
      { bankLines },
      ...matches.map((match) => ({ matches: [match] })),
      { payments },
    ]);

  test('a sale’s settlements and remaining amount sum to its amount', () => {
    fc.assert(
      fc.property(changeSetsArbitrary, (changeSets) => {
        const ledger = buildLedger(...changeSets);
        for (const storedSale of ledger.sales.list()) {
          const settledAmount = sumBy(listSettlements(ledger, storedSale), ({ amount }) => amount);
          expect(settledAmount + getRemainingAmount(ledger, storedSale.id)).toBe(storedSale.amount);
        }
      }),
      { numRuns: 500 },
    );
  });

  test('allocations never exceed a line', () => {
    fc.assert(
      fc.property(changeSetsArbitrary, (changeSets) => {
        const ledger = buildLedger(...changeSets);
        for (const { id, amount } of ledger.bankLines.list()) {
          const matches = ledger.matches.listBy('bankLineId', id);
          const allocatedAmount = sumBy(matches, (match) => getAllocation(ledger, match).allocatedAmount);
          expect(allocatedAmount).toBeLessThanOrEqual(amount);
        }
      }),
      { numRuns: 500 },
    );
  });

  test('the order in which records arrive does not change a balance', () => {
    fc.assert(
      fc.property(changeSetsArbitrary, (changeSets) => {
        const listRemainingAmounts = (ledger) => sales.map(({ id }) => getRemainingAmount(ledger, id));
        expect(listRemainingAmounts(buildLedger(...[...changeSets].reverse()))).toEqual(
          listRemainingAmounts(buildLedger(...changeSets)),
        );
      }),
      { numRuns: 500 },
    );
  });
});
