import * as fc from 'fast-check';

import { mergeCustomers } from '@/domain/customers/customerActions';
import { getCustomerLists } from '@/domain/customers/customerSummaries';
import { addDays } from '@/domain/dates';
import { listOpenSales } from '@/domain/ledger/balances';
import type { ActionContext, ChangeOrigin } from '@/domain/ledger/changes';
import { listCustomers } from '@/domain/ledger/customerIdentity';
import type { ChangeSet, Ledger } from '@/domain/ledger/ledger';
import { updateSettings } from '@/domain/ledger/merchant';
import type { Agorot, CalendarDate, Sale } from '@/domain/ledger/records';
import { runMatching } from '@/domain/matching/runMatching';
import { formatAmountInput } from '@/domain/money';
import { linkBankLines, unlinkMatches } from '@/domain/review/linkActions';
import { confirmSuggestions } from '@/domain/review/suggestionActions';
import { recordCustomerPayment, removePayment } from '@/domain/sales/payments';
import { cancelSale, classifySale, deleteSale, restoreSale } from '@/domain/sales/saleActions';
import { createSaleFormValues, toSaleFormValues, validateSaleForm } from '@/domain/sales/saleForm';
import { createSale, editSale } from '@/domain/sales/saveSale';

import { buildBankLine, buildSale } from './builders';
import { listPendingSuggestions } from './reviewSteps';
import { TEST_TODAY } from './testStore';

/** One of the merchant's actions, with the random values that it chooses its input from. */
interface Step {
  name: string;
  index: number;
  otherIndex: number;
  amount: Agorot;
  date: CalendarDate;
  flag: boolean;
  isUndone: boolean;
}

type StepAction = (ledger: Ledger, step: Step, context: ActionContext) => ChangeSet | Promise<ChangeSet>;

export const NAMES = ['أحمد خليل', 'سامي يوسف', 'هبة منصور', 'احمد خليل سعيد'];
const PERIOD = { startDate: '2026-02-01', endDate: TEST_TODAY };

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Runs `action` on the item that the step selects, or changes nothing when there is none. */
function withItem<Item>(
  listItems: (ledger: Ledger) => readonly Item[],
  action: (ledger: Ledger, item: Item, step: Step, context: ActionContext) => ChangeSet | Promise<ChangeSet>,
): StepAction {
  return (ledger, step, context) => {
    const item = pickItem(listItems(ledger), step.index);
    return item ? action(ledger, item, step, context) : {};
  };
}

function buildCustomerValues({ otherIndex }: Step): { customerId: null; name: string; phone: string } {
  const nameIndex = otherIndex % NAMES.length;
  return { customerId: null, name: NAMES[nameIndex] ?? '', phone: `059900000${nameIndex}` };
}

const listSales = (ledger: Ledger): Sale[] => ledger.sales.list();

const ACTIONS: Record<string, StepAction> = {
  sale(ledger, step, context) {
    const { input } = validateSaleForm(ledger, {
      ...createSaleFormValues(step.date),
      ...buildCustomerValues(step),
      amount: formatAmountInput(step.amount),
      method: pickItem(['Bank', 'Bank', 'Cash', 'Wallet'] as const, step.index) ?? 'Bank',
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
    const values = { ...toSaleFormValues(sale), ...pickItem(edits, step.otherIndex) };
    const { input } = validateSaleForm(ledger, values, sale);
    return input ? editSale(ledger, sale.id, input, context) : {};
  }),
  importSales: withItem(listCustomers, (_, customer, { amount, date }) => ({
    sales: [buildSale(customer, { amount, date })],
  })),
  importTransfer: (_, { otherIndex, amount, date }) => ({
    bankLines: [buildBankLine(`حوالة من ${pickItem(NAMES, otherIndex)}`, { amount, date })],
  }),
  match: (ledger, _, context) => runMatching(ledger, PERIOD, context),
  confirm: (ledger, _, context) => confirmSuggestions(ledger, listPendingSuggestions(ledger), context),
  link: withItem(
    (ledger) => ledger.bankLines.list(),
    (ledger, line, { otherIndex }, context) => {
      const saleIds = [0, 1].flatMap(
        (offset) => pickItem(listOpenSales(ledger), otherIndex + offset)?.id ?? [],
      );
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
      const input = { customerId: customer.id, amount: Math.min(amount, balance), method: 'Cash' as const };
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
      survivorId: (pickItem(listCustomers(ledger), otherIndex) ?? duplicate).id,
    }),
  ),
  setTolerance: (ledger, { flag }, context) =>
    updateSettings(ledger, { amountTolerance: flag ? 200 : 0 }, context),
};
const AUTOMATIC_ACTIONS = new Set(['importSales', 'importTransfer', 'match']);

export const steps: fc.Arbitrary<Step> = fc.record({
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

export const applyStep: StepAction = (ledger, step, context) =>
  ACTIONS[step.name]?.(ledger, step, context) ?? {};

export function getStepOrigin(step: Step): ChangeOrigin {
  return AUTOMATIC_ACTIONS.has(step.name) ? 'automatic' : 'edit';
}
