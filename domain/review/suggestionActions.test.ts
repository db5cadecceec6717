import {
  buildBankLine,
  buildCustomer,
  buildLedger,
  buildSale,
  buildSuggestedMatch,
} from '@/dev/testing/builders';
import { listPendingSuggestions } from '@/dev/testing/reviewSteps';
import { openSeededStore } from '@/dev/testing/testStore';

import { getMonthPeriod } from '../dates';
import { getBankLineStatus, getSaleStatus } from '../ledger/balances';
import { updateSettings } from '../ledger/merchant';
import { runMatching } from '../matching/runMatching';
import { confirmSuggestions, rejectSuggestion, selectStrongSuggestions } from './suggestionActions';
import { getPendingSuggestion, getPendingSuggestions } from './suggestions';

const customer = buildCustomer('سامي يوسف');
const sale = buildSale(customer);
const otherSale = buildSale(buildCustomer('لينا حسن'));
const line = buildBankLine('SAMI YOUSEF');
const otherLine = buildBankLine('LINA HASAN');
const match = buildSuggestedMatch(sale, line);
const base = {
  customers: [customer],
  sales: [sale, otherSale],
  bankLines: [line, otherLine],
  matches: [match],
};

function confirmShown(store, shown = listPendingSuggestions(store.ledger)) {
  return store.commit((ledger, context) => confirmSuggestions(ledger, shown, context));
}

function rejectLine(store) {
  return store.commit((ledger, context) =>
    rejectSuggestion(ledger, getPendingSuggestion(ledger, line.id), context),
  );
}

describe('confirmSuggestions', () => {
  test('makes the match Manual and keeps its score and reasons', async () => {
    const store = await openSeededStore(base);
    await confirmShown(store);
    expect(store.ledger.matches.get(match.id)).toMatchObject({
      state: 'Confirmed',
      matchedBy: 'Manual',
      score: match.score,
      reasons: match.reasons,
    });
  });

  test('applies the tolerance of the time of confirmation', async () => {
    const shortLine = buildBankLine('SAMI YOUSEF', { amount: 9_900 });
    const store = await openSeededStore({
      ...base,
      bankLines: [shortLine],
      matches: [buildSuggestedMatch(sale, shortLine)],
    });
    await store.commit((ledger, context) => updateSettings(ledger, { amountTolerance: 100 }, context));
    await confirmShown(store);
    expect(getSaleStatus(store.ledger, sale)).toBe('Paid');
  });

  test('confirms nothing when the suggestion changed after it was shown', async () => {
    const store = await openSeededStore(base);
    const shown = listPendingSuggestions(store.ledger);
    await store.commit(() => ({ matches: [buildSuggestedMatch(otherSale, line, { createdAt: 1 })] }));
    expect((await confirmShown(store, shown)).changes).toEqual({});
  });

  test('gives a sale that is suggested for two lines to the first only', async () => {
    const store = await openSeededStore({ ...base, matches: [match, buildSuggestedMatch(sale, otherLine)] });
    await confirmShown(store);
    expect([line, otherLine].map((row) => getBankLineStatus(store.ledger, row))).toEqual([
      'Matched',
      'Unmatched',
    ]);
  });

  test('confirms two part payments of one sale together', async () => {
    const halves = [line, otherLine].map((row) => ({ ...row, amount: 5_000 }));
    const matches = halves.map((half) => buildSuggestedMatch(sale, half));
    const store = await openSeededStore({ ...base, bankLines: halves, matches });
    await confirmShown(store);
    expect(getSaleStatus(store.ledger, sale)).toBe('Paid');
  });
});

describe('selectStrongSuggestions', () => {
  test('leaves out a suggestion that rests on the family name alone', () => {
    const weakMatch = buildSuggestedMatch(otherSale, otherLine, { reasons: ['same_family', 'same_amount'] });
    const ledger = buildLedger({ ...base, matches: [match, weakMatch] });
    expect(selectStrongSuggestions(ledger, listPendingSuggestions(ledger))).toMatchObject([{ line }]);
  });
});

describe('rejectSuggestion', () => {
  test('keeps the pair from returning in the next run', async () => {
    const store = await openSeededStore(base);
    await rejectLine(store);
    await store.commit(
      (ledger, context) => runMatching(ledger, getMonthPeriod('2026-03'), context),
      'automatic',
    );
    expect(store.ledger.matches.get(match.id)?.state).toBe('Rejected');
  });

  test('does not bring back the suggestion that the rejected one replaced', async () => {
    const store = await openSeededStore({
      ...base,
      matches: [match, buildSuggestedMatch(otherSale, line, { createdAt: 1 })],
    });
    await rejectLine(store);
    expect(getPendingSuggestions(store.ledger).size).toBe(0);
  });
});
