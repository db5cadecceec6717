import fc from 'fast-check';

import { buildBankLine, buildSale } from '@/dev/testing/builders';
import { openTestStore, TEST_TODAY } from '@/dev/testing/testStore';

import { sumBy } from '../collections';
import { mergeCustomers } from '../customers/customerActions';
import { getCustomerLists } from '../customers/customerSummaries';
import { addDays } from '../dates';
import { runMatching } from '../matching/runMatching';
import { formatAmountInput } from '../money';
import { prepareReminder } from '../reminders/reminders';
import { linkBankLines, unlinkMatches } from '../review/linkActions';
import { confirmSuggestions } from '../review/suggestionActions';
import { getPendingSuggestions } from '../review/suggestions';
import { recordCustomerPayment, removePayment } from '../sales/payments';
import { cancelSale, classifySale, deleteSale, restoreSale } from '../sales/saleActions';
import { createSaleFormValues, toSaleFormValues, validateSaleForm } from '../sales/saleForm';
import { createSale, editSale } from '../sales/saveSale';
import { getAgeing, getMonthTotals } from '../sales/totals';
import { buildStatement, listStatementEntries } from '../statement/statement';
import { getCustomerBalance, getUnallocatedAmount, listOpenSales } from './balances';
import { mergeChanges } from './changes';
import { listCustomers } from './customerIdentity';
import { updateSettings } from './merchant';
import { listSettlements } from './settlements';

const NAMES = ['أحمد خليل', 'سامي يوسف', 'هبة منصور', 'احمد خليل سعيد'];
const MONTHS = ['2026-02', '2026-03'];
const PERIOD = { startDate: '2026-02-01', endDate: TEST_TODAY };

function pick(items, index) {
  return items[index % items.length];
}

/** Runs `action` on the item that the step selects, or changes nothing when there is none. */
function withItem(listItems, action) {
  return (ledger, step, context) => {
    const item = pick(listItems(ledger), step.index);
    return item ? action(ledger, item, step, context) : {};
  };
}

function buildCustomerValues({ otherIndex }) {
  const nameIndex = otherIndex % NAMES.length;
  return { customerId: null, name: NAMES[nameIndex], phone: `059900000${nameIndex}` };
}

const listSales = (ledger) => ledger.sales.list();

const ACTIONS = {
  sale(ledger, step, context) {
    const { input } = validateSaleForm(ledger, {
      ...createSaleFormValues(step.date),
      ...buildCustomerValues(step),
      amount: formatAmountInput(step.amount),
      method: pick(['Bank', 'Bank', 'Cash', 'Wallet'], step.index),
      isPaidNow: step.flag,
    });
    return input ? createSale(ledger, input, context) : {};
  },
  edit: withItem(listSales, (ledger, sale, step, context) => {
    const edits = [
      { amount: formatAmountInput(step.amount) },
      { date: step.date },
      buildCustomerValues(step),
    ];
    const values = { ...toSaleFormValues(sale), ...pick(edits, step.otherIndex) };
    const { input } = validateSaleForm(ledger, values, sale);
    return input ? editSale(ledger, sale.id, input, context) : {};
  }),
  importSales: withItem(listCustomers, (_, customer, { amount, date }) => ({
    sales: [buildSale(customer, { amount, date })],
  })),
  importTransfer: (_, { otherIndex, amount, date }) => ({
    bankLines: [buildBankLine(`حوالة من ${pick(NAMES, otherIndex)}`, { amount, date })],
  }),
  match: (ledger, _, context) => runMatching(ledger, PERIOD, context),
  confirm: (ledger, _, context) =>
    confirmSuggestions(ledger, [...getPendingSuggestions(ledger).values()], context),
  link: withItem(
    (ledger) => ledger.bankLines.list(),
    (ledger, line, { otherIndex }, context) => {
      const saleIds = [0, 1].flatMap((offset) => pick(listOpenSales(ledger), otherIndex + offset)?.id ?? []);
      return linkBankLines(ledger, [{ bankLineId: line.id, saleIds }], context);
    },
  ),
  unlink: withItem(
    (ledger) => ledger.matches.listBy('state', 'Confirmed'),
    (ledger, match, _, context) => unlinkMatches(ledger, [match.id], context),
  ),
  pay: withItem(
    (ledger) => getCustomerLists(ledger).unpaid,
    (ledger, { customer, balance }, { amount }, context) => {
      const input = { customerId: customer.id, amount: Math.min(amount, balance), method: 'Cash' };
      return recordCustomerPayment(ledger, input, context);
    },
  ),
  removePayment: withItem(
    (ledger) => ledger.payments.list(),
    (ledger, payment) => removePayment(ledger, payment.id),
  ),
  classify: withItem(listSales, (ledger, sale, { flag }, context) =>
    classifySale(ledger, { saleId: sale.id, method: 'Wallet', isReceived: flag }, context),
  ),
  cancelOrRestore: withItem(listSales, (ledger, sale) =>
    sale.cancelled ? restoreSale(ledger, sale.id) : cancelSale(ledger, sale.id),
  ),
  delete: withItem(listSales, (ledger, sale) => deleteSale(ledger, sale.id)),
  merge: withItem(listCustomers, (ledger, duplicate, { otherIndex }) =>
    mergeCustomers(ledger, {
      duplicateId: duplicate.id,
      survivorId: pick(listCustomers(ledger), otherIndex).id,
    }),
  ),
  setTolerance: (ledger, { flag }, context) =>
    updateSettings(ledger, { amountTolerance: flag ? 200 : 0 }, context),
};
const AUTOMATIC_ACTIONS = new Set(['importSales', 'importTransfer', 'match']);

const steps = fc.record({
  name: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom('sale', 'importTransfer') },
    { weight: 5, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  index: fc.nat(99),
  otherIndex: fc.nat(99),
  amount: fc.constantFrom(10_000, 10_000, 9900, 5000, 15_000, 3333),
  date: fc.integer({ min: -5, max: 5 }).map((dayCount) => addDays('2026-03-01', dayCount)),
  flag: fc.boolean(),
  isUndone: fc.nat(5).map((value) => value === 5),
});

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
  const settlements = listSales(ledger).flatMap((sale) => listSettlements(ledger, sale));
  const transfers = settlements.filter(({ kind }) => kind === 'transfer');
  const salesAmount = sumBy(listSales(ledger), (sale) => (sale.cancelled ? 0 : sale.amount));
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

test('balances agree and totals add up after every action and every undo', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { maxLength: 60, size: 'max' }), async (sequence) => {
      const store = await openTestStore();
      for (const step of sequence) {
        const balancesBefore = getBalances(store.ledger);
        const origin = AUTOMATIC_ACTIONS.has(step.name) ? 'automatic' : 'edit';
        const commit = await store.commit(
          (ledger, context) => ACTIONS[step.name](ledger, step, context),
          origin,
        );
        if (step.isUndone && origin === 'edit') {
          await store.undo(commit);
          expect(getBalances(store.ledger)).toEqual(balancesBefore);
        }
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
          changeSets.push(await ACTIONS[step.name](store.ledger, step, store.createContext()));
        }
        await store.commit(() => mergeChanges(...changeSets));
        expectEqualCustomerBalances(store.ledger);
        expectConsistentTotals(store.ledger);
      }
    }),
  );
});
