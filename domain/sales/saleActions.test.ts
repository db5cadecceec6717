import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildMatch,
  buildPayment,
  buildSale,
} from '@/dev/testing/builders';
import { createTestContext } from '@/dev/testing/testStore';

import { getBankLineStatus, getCustomerBalance, getRemainingAmount } from '../ledger/balances';
import { applyChanges } from '../ledger/ledger';
import { linkBankLines } from '../review/linkActions';
import { cancelSale, classifySale, deleteSale, restoreSale } from './saleActions';

const customer = buildCustomer();
const sale = buildSale(customer);
const line = buildBankLine(undefined, { amount: 6000 });

/** ₪60 of the ₪100 sale is paid by transfer and ₪10 in cash. */
function buildPartPaidLedger() {
  return buildLedger({
    customers: [customer],
    sales: [sale],
    bankLines: [line],
    matches: [buildMatch(sale, line)],
    payments: [buildPayment(sale, { amount: 1000 })],
  });
}

describe.each([
  ['cancelSale', cancelSale],
  ['deleteSale', deleteSale],
])('%s', (_, action) => {
  function runAction(ledger = buildPartPaidLedger()) {
    applyChanges(ledger, action(ledger, sale.id));
    return ledger;
  }

  test('takes the sale out of the balance', () => {
    expect(getCustomerBalance(runAction(), customer.id)).toBe(0);
  });

  test('releases the bank line', () => {
    const ledger = runAction();
    expect(ledger.matches.list()).toEqual([]);
    expect(getBankLineStatus(ledger, line)).toBe('Unmatched');
  });

  test('removes the payer alias that the released link taught', async () => {
    const ledger = buildLedger({ customers: [customer], sales: [sale], bankLines: [line] });
    const links = [{ bankLineId: line.id, saleIds: [sale.id] }];
    applyChanges(ledger, await linkBankLines(ledger, links, createTestContext()));
    expect(ledger.payerAliases.list()).toHaveLength(1);
    expect(runAction(ledger).payerAliases.list()).toEqual([]);
  });

  test('removes the payments', () => {
    expect(runAction().payments.list()).toEqual([]);
  });

  test('changes nothing for a missing sale', () => {
    expect(action(buildLedger(), sale.id)).toEqual({});
  });
});

test('restoreSale reopens a cancelled sale for its whole amount', () => {
  const ledger = buildPartPaidLedger();
  applyChanges(ledger, cancelSale(ledger, sale.id));
  applyChanges(ledger, restoreSale(ledger, sale.id));
  expect(getRemainingAmount(ledger, sale.id)).toBe(10_000);
});

describe('classifySale', () => {
  function classifyAsWallet(isReceived) {
    return classifySale(
      buildPartPaidLedger(),
      { saleId: sale.id, method: 'Wallet', isReceived },
      createTestContext(),
    );
  }

  test('only changes the method when the money was not received', () => {
    expect(classifyAsWallet(false)).toEqual({ sales: [{ ...sale, method: 'Wallet' }], payments: [] });
  });

  test('records the remaining amount when the money was received', () => {
    expect(classifyAsWallet(true).payments).toMatchObject([
      { amount: 3000, method: 'Wallet', date: sale.date },
    ]);
  });
});
