import * as fc from 'fast-check';

import { buildTextFile, importBytes } from '@/dev/testing/importFiles';
import { applyStep, getStepOrigin, NAMES, steps } from '@/dev/testing/randomSteps';
import { openTestStore, TEST_TODAY } from '@/dev/testing/testStore';

import { sumBy } from '../collections';
import { getCustomerLists } from '../customers/customerSummaries';
import { listImportBatches, undoImport } from '../import/history';
import { formatAmountInput } from '../money';
import { prepareReminder } from '../reminders/reminders';
import { getAgeing, getMonthTotals } from '../sales/totals';
import { buildStatement, listStatementEntries } from '../statement/statement';
import { getCustomerBalance, getUnallocatedAmount } from './balances';
import { mergeChanges } from './changes';
import { listCustomers } from './customerIdentity';
import { listSettlements } from './settlements';

const MONTHS = ['2026-02', '2026-03'];

function getBalances(ledger) {
  return new Map(listCustomers(ledger).map(({ id }) => [id, getCustomerBalance(ledger, id)]));
}

function expectEqualCustomerBalances(ledger) {
  for (const { customer, balance } of getCustomerLists(ledger).all) {
    const statement = buildStatement(listStatementEntries(ledger, customer.id), '2026-03-01');
    const reminder = prepareReminder(ledger, customer.id, TEST_TODAY);
    expect([
      getCustomerBalance(ledger, customer.id),
      statement.closingBalance,
      statement.openingBalance + statement.totalDebit - statement.totalCredit,
      reminder.ok ? reminder.value.amount : 0,
    ]).toEqual([balance, balance, balance, balance]);
  }
}

function expectConsistentTotals(ledger) {
  const totals = MONTHS.map((month) => getMonthTotals(ledger, month));
  const ageing = getAgeing(ledger, TEST_TODAY);
  const settlements = ledger.sales.list().flatMap((sale) => listSettlements(ledger, sale));
  const transfers = settlements.filter(({ kind }) => kind === 'transfer');
  const salesAmount = sumBy(ledger.sales.list(), (sale) => (sale.cancelled ? 0 : sale.amount));
  const collectedAmount = sumBy(settlements, ({ amount }) => amount);
  const outstandingAmount = salesAmount - collectedAmount;
  const unallocatedAmounts = ledger.bankLines.list().map(({ id }) => getUnallocatedAmount(ledger, id));

  expect({
    sales: sumBy(totals, (total) => total.salesAmount),
    collected: sumBy(totals, (total) => total.collectedAmount),
    outstanding: sumBy(totals, (total) => total.outstandingAmount),
    ageing: sumBy(Object.values(ageing.amountsByBand), Number),
    balances: sumBy(getBalances(ledger).values(), Number),
    debtorCount: ageing.customerCount,
    unallocated: sumBy(unallocatedAmounts, Math.abs),
  }).toEqual({
    sales: salesAmount,
    collected: collectedAmount,
    outstanding: outstandingAmount,
    ageing: outstandingAmount,
    balances: outstandingAmount,
    debtorCount: getCustomerLists(ledger).unpaid.length,
    unallocated:
      sumBy(ledger.bankLines.list(), ({ amount }) => amount) - sumBy(transfers, ({ amount }) => amount),
  });
}

const IMPORT_FILES = {
  importSales: {
    kind: 'Sales',
    header: 'التاريخ,المبلغ,الاسم,الجوال',
    formatCustomer: (index) => `${NAMES[index]},059900000${index}`,
  },
  importTransfer: {
    kind: 'Bank',
    header: 'التاريخ,دائن,البيان',
    formatCustomer: (index) => `حوالة من ${NAMES[index]}`,
  },
};

/** Adds a row to a growing file and imports all of it. Undoing removes any one of the earlier imports. */
async function importFile(store, step, rowsByStepName) {
  const { kind, header, formatCustomer } = IMPORT_FILES[step.name];
  const rows = rowsByStepName[step.name];
  rows.push(
    `${step.date},${formatAmountInput(step.amount)},${formatCustomer(step.otherIndex % NAMES.length)}`,
  );
  await importBytes(store, buildTextFile(header, ...rows), kind);
  if (!step.isUndone) return;
  const batches = listImportBatches(store.ledger);
  await store.commit((ledger, context) =>
    undoImport(ledger, batches[step.index % batches.length].id, context),
  );
}

async function runAction(store, step) {
  const balancesBefore = getBalances(store.ledger);
  const origin = getStepOrigin(step);
  const commit = await store.commit((ledger, context) => applyStep(ledger, step, context), origin);
  if (!step.isUndone || origin === 'automatic') return;
  await store.undo(commit);
  expect(getBalances(store.ledger)).toEqual(balancesBefore);
}

test('balances agree and totals add up after every action and every undo', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { maxLength: 60, size: 'max' }), async (sequence) => {
      const store = await openTestStore();
      const rowsByStepName = { importSales: [], importTransfer: [] };
      for (const step of sequence) {
        await (step.name in IMPORT_FILES ? importFile(store, step, rowsByStepName) : runAction(store, step));
        expectEqualCustomerBalances(store.ledger);
        expectConsistentTotals(store.ledger);
        // One phone alone never settles more than a sale or a bank line holds.
        expect([
          ...store.ledger.saleNetAmounts.negativeIds,
          ...store.ledger.bankLineNetAmounts.negativeIds,
        ]).toEqual([]);
      }
    }),
  );
});

test('balances agree and totals add up when two phones act on the same state', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(steps, steps), { maxLength: 40, size: 'max' }), async (sequence) => {
      const store = await openTestStore();
      for (const stepPair of sequence) {
        const changeSets = [];
        for (const step of stepPair) {
          changeSets.push(await applyStep(store.ledger, step, store.createContext()));
        }
        await store.commit(() => mergeChanges(...changeSets));
        expectEqualCustomerBalances(store.ledger);
        expectConsistentTotals(store.ledger);
      }
    }),
  );
});
