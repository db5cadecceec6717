import * as fc from 'fast-check';

import { buildBankLine, buildCustomer, buildSale } from '@/dev/testing/builders';
import { listPendingSuggestions } from '@/dev/testing/reviewSteps';
import { openSeededStore } from '@/dev/testing/testStore';

import { getMonthPeriod } from '../dates';
import { getBankLineStatus, getRemainingAmount, getUnallocatedAmount } from '../ledger/balances';
import { isEmptyChangeSet } from '../ledger/changes';
import { updateSettings } from '../ledger/merchant';
import { runMatching } from '../matching/runMatching';
import { cancelSale, classifySale } from '../sales/saleActions';
import { ignoreBankLines, restoreBankLine } from './ignoreActions';
import { linkBankLines, unlinkBankLines } from './linkActions';
import { getResults } from './results';
import { confirmSuggestions, rejectSuggestion } from './suggestionActions';

const MARCH = getMonthPeriod('2026-03');
const ROW_COUNT = 6;
const customers = ['سامي يوسف', 'لينا حسن', 'رامي صالح'].map((name) => buildCustomer(name));
const PAYERS = ['SAMI YOUSEF', 'لينا عمر حسن', 'خالد صالح', 'ماهر يوسف', 'إيداع نقدي'];

const amountArbitrary = fc.constantFrom(5_000, 9_900, 10_000, 10_000, 15_000, 20_000);
const dateArbitrary = fc.constantFrom('2026-03-03', '2026-03-04', '2026-03-06', '2026-03-20');
const generateRows = (arbitrary) => fc.array(arbitrary, { minLength: ROW_COUNT, maxLength: ROW_COUNT });
const indexesArbitrary = fc.uniqueArray(fc.nat(ROW_COUNT - 1), { minLength: 1, maxLength: 3 });

const ACTIONS = {
  link: (ledger, lineIds, saleIds, context) =>
    linkBankLines(
      ledger,
      lineIds.map((bankLineId) => ({ bankLineId, saleIds })),
      context,
    ),
  confirmOne: (ledger, _lineIds, _saleIds, context) =>
    confirmSuggestions(ledger, listPendingSuggestions(ledger).slice(-1), context),
  confirmAll: (ledger, _lineIds, _saleIds, context) =>
    confirmSuggestions(ledger, listPendingSuggestions(ledger), context),
  reject: (ledger, _lineIds, _saleIds, context) => {
    const [suggestion] = listPendingSuggestions(ledger);
    return suggestion ? rejectSuggestion(ledger, suggestion, context) : {};
  },
  unlink: (ledger, lineIds, _saleIds, context) => unlinkBankLines(ledger, lineIds, context),
  ignore: (ledger, lineIds) => ignoreBankLines(ledger, lineIds),
  restore: (ledger, [lineId]) => restoreBankLine(ledger, lineId),
  cancel: (ledger, _lineIds, [saleId]) => cancelSale(ledger, saleId),
  classify: (ledger, _lineIds, [saleId], context) =>
    classifySale(ledger, { saleId, method: 'Cash', isReceived: true }, context),
  run: (ledger, _lineIds, _saleIds, context) => runMatching(ledger, MARCH, context),
};

const scenarioArbitrary = fc.record({
  amountTolerance: fc.constantFrom(0, 100),
  sales: generateRows(fc.tuple(fc.constantFrom(...customers), amountArbitrary, dateArbitrary)),
  lines: generateRows(fc.tuple(fc.constantFrom(...PAYERS), amountArbitrary, dateArbitrary)),
  steps: fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), indexesArbitrary, indexesArbitrary), {
    minLength: 4,
    maxLength: 14,
  }),
});

/** Calls `runStep(store, action)` for each step of random scenarios, each after a matching run. */
function assertForEachStep(runStep) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const sales = scenario.sales.map(([customer, amount, date]) => buildSale(customer, { amount, date }));
    const bankLines = scenario.lines.map(([payer, amount, date]) => buildBankLine(payer, { amount, date }));
    const store = await openSeededStore({ customers, sales, bankLines });
    await store.commit((ledger, context) =>
      updateSettings(ledger, { amountTolerance: scenario.amountTolerance }, context),
    );
    await store.commit((ledger, context) => runMatching(ledger, MARCH, context), 'automatic');
    for (const [actionName, lineIndexes, saleIndexes] of scenario.steps) {
      const lineIds = lineIndexes.map((index) => bankLines[index].id);
      const saleIds = saleIndexes.map((index) => sales[index].id);
      await runStep(store, (ledger, context) => ACTIONS[actionName](ledger, lineIds, saleIds, context));
    }
  });
  return fc.assert(property, { numRuns: 60 });
}

function captureState(ledger) {
  return {
    sales: ledger.sales.list().map(({ id }) => getRemainingAmount(ledger, id)),
    lines: ledger.bankLines
      .list()
      .map((line) => [getBankLineStatus(ledger, line), getUnallocatedAmount(ledger, line.id)]),
    aliasIds: ledger.payerAliases.list().map(({ id }) => id),
    suggestedMatchIds: listPendingSuggestions(ledger)
      .flatMap(({ matches }) => matches.map(({ id }) => id))
      .sort(),
  };
}

describe('any sequence of review actions', () => {
  test('never allocates more than a sale or a line holds', () =>
    assertForEachStep(async (store, action) => {
      await store.commit(action);
      const { saleNetAmounts, bankLineNetAmounts } = store.ledger;
      expect([...saleNetAmounts.negativeIds, ...bankLineNetAmounts.negativeIds]).toEqual([]);
    }));

  test('can undo each action, which restores balances, aliases and suggestions', () =>
    assertForEachStep(async (store, action) => {
      const expected = captureState(store.ledger);
      const commit = await store.commit(action);
      expect(await store.undo(commit)).toBe(!isEmptyChangeSet(commit.changes));
      expect(captureState(store.ledger)).toEqual(expected);
      await store.commit(action);
    }));

  test('keeps each line in exactly one list of the results', () =>
    assertForEachStep(async (store, action) => {
      await store.commit(action);
      const { matched, suggested, unmatchedLines, ignoredLines } = getResults(store.ledger, MARCH);
      const lines = [...matched, ...suggested.map(({ line }) => line), ...unmatchedLines, ...ignoredLines];
      expect(lines.map(({ id }) => id).sort()).toEqual(
        store.ledger.bankLines
          .list()
          .map(({ id }) => id)
          .sort(),
      );
    }));
});
