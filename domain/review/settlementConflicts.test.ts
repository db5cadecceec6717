import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildMatch,
  buildPayment,
  buildSale,
} from '@/dev/testing/builders';

import { getRemainingAmount, getUnallocatedAmount } from '../ledger/balances';
import { applyChanges } from '../ledger/ledger';
import {
  acknowledgeConflicts,
  countSettlementConflicts,
  listSettlementConflicts,
} from './settlementConflicts';

const customer = buildCustomer();
const sale = buildSale(customer);
const line = buildBankLine();
const match = buildMatch(sale, line);

function buildTwiceSettledLedger(cashAmount) {
  const payments = [buildPayment(sale, { amount: cashAmount })];
  return buildLedger({ customers: [customer], sales: [sale], bankLines: [line], matches: [match], payments });
}

describe('settlement conflicts', () => {
  test('reports the amount that returned to the line', () => {
    expect(listSettlementConflicts(buildTwiceSettledLedger(3_000))).toEqual([
      { match, sale, line, returnedAmount: 3_000 },
    ]);
  });

  test('does not report a match whose sale has not arrived yet', () => {
    expect(countSettlementConflicts(buildLedger({ bankLines: [line], matches: [match] }))).toBe(0);
  });

  test.each([3_000, 10_000])(
    'acknowledging %i agorot ends the conflict and keeps the balances',
    (cashAmount) => {
      const ledger = buildTwiceSettledLedger(cashAmount);
      applyChanges(ledger, acknowledgeConflicts(ledger, [match.id]));
      expect(countSettlementConflicts(ledger)).toBe(0);
      expect([getRemainingAmount(ledger, sale.id), getUnallocatedAmount(ledger, line.id)]).toEqual([
        0,
        cashAmount,
      ]);
    },
  );
});
