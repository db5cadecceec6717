import {
  buildBankLine,
  buildCustomer,
  buildMatch,
  buildPayment,
  buildSale,
  buildSuggestedMatch,
} from '@/dev/testing/builders';
import { openSeededStore } from '@/dev/testing/testStore';

import {
  getBankLineStatus,
  getRemainingAmount,
  getSaleStatus,
  getUnallocatedAmount,
} from '../ledger/balances';
import { deriveMatchId } from '../ledger/ids';
import { updateSettings } from '../ledger/merchant';
import { linkBankLines, unlinkBankLines, unlinkMatches } from './linkActions';
import { getPendingSuggestion } from './suggestions';

const customer = buildCustomer('سامي يوسف');
const olderSale = buildSale(customer, { date: '2026-03-01' });
const newerSale = buildSale(customer, { date: '2026-03-02' });
const base = { customers: [customer], sales: [newerSale, olderSale] };

function linkLines(store, lines, sales) {
  const links = lines.map((line) => ({ bankLineId: line.id, saleIds: sales.map((sale) => sale.id) }));
  return store.commit((ledger, context) => linkBankLines(ledger, links, context));
}

function setTolerance(store, amountTolerance) {
  return store.commit((ledger, context) => updateSettings(ledger, { amountTolerance }, context));
}

describe('linkBankLines', () => {
  test('pays the sale with a confirmed manual match', async () => {
    const line = buildBankLine('SAMI YOUSEF');
    const store = await openSeededStore({ ...base, bankLines: [line] });
    await linkLines(store, [line], [olderSale]);
    expect(getSaleStatus(store.ledger, olderSale)).toBe('Paid');
    expect(store.ledger.matches.list()).toMatchObject([{ state: 'Confirmed', matchedBy: 'Manual' }]);
  });

  test('pays the oldest sale first from a smaller transfer', async () => {
    const line = buildBankLine('SAMI YOUSEF', { amount: 13_000 });
    const store = await openSeededStore({ ...base, bankLines: [line] });
    await linkLines(store, [line], [newerSale, olderSale]);
    expect([olderSale, newerSale].map(({ id }) => getRemainingAmount(store.ledger, id))).toEqual([0, 7_000]);
  });

  test('writes off a shortfall within the tolerance', async () => {
    const line = buildBankLine('SAMI YOUSEF', { amount: 19_900 });
    const store = await openSeededStore({ ...base, bankLines: [line] });
    await setTolerance(store, 100);
    await linkLines(store, [line], [newerSale, olderSale]);
    expect(store.ledger.matches.get(deriveMatchId(newerSale.id, line.id))).toMatchObject({
      allocatedAmount: 9_900,
      writeOffAmount: 100,
    });
  });

  test('writes nothing off that a later line of the same action covers', async () => {
    const lines = [9_900, 100].map((amount) => buildBankLine('SAMI YOUSEF', { amount }));
    const store = await openSeededStore({ ...base, bankLines: lines });
    await setTolerance(store, 100);
    await linkLines(store, lines, [olderSale]);
    expect(lines.map(({ id }) => getUnallocatedAmount(store.ledger, id))).toEqual([0, 0]);
  });

  test('leaves the excess of several lines on the last one', async () => {
    const lines = [6_000, 6_000].map((amount) => buildBankLine('SAMI YOUSEF', { amount }));
    const store = await openSeededStore({ ...base, bankLines: lines });
    await linkLines(store, lines, [olderSale]);
    expect(lines.map(({ id }) => getUnallocatedAmount(store.ledger, id))).toEqual([0, 2_000]);
  });

  test('adds a second link of a pair to its allocation', async () => {
    const line = buildBankLine('SAMI YOUSEF');
    const match = buildMatch(olderSale, line, { allocatedAmount: 4_000 });
    const store = await openSeededStore({ ...base, bankLines: [line], matches: [match] });
    await linkLines(store, [line], [olderSale]);
    expect(store.ledger.matches.list()).toMatchObject([{ id: match.id, allocatedAmount: 10_000 }]);
  });

  test('overrides a rejection', async () => {
    const line = buildBankLine('SAMI YOUSEF');
    const matches = [buildMatch(olderSale, line, { state: 'Rejected' })];
    const store = await openSeededStore({ ...base, bankLines: [line], matches });
    await linkLines(store, [line], [olderSale]);
    expect(getSaleStatus(store.ledger, olderSale)).toBe('Paid');
  });

  test('withdraws the suggestion of a line that is linked to another sale', async () => {
    const line = buildBankLine('SAMI YOUSEF', { amount: 20_000 });
    const matches = [buildSuggestedMatch(olderSale, line)];
    const store = await openSeededStore({ ...base, bankLines: [line], matches });
    await linkLines(store, [line], [newerSale]);
    expect(getPendingSuggestion(store.ledger, line.id)).toBeNull();
  });

  test('changes nothing when the sale was paid in the meantime', async () => {
    const line = buildBankLine('SAMI YOUSEF');
    const store = await openSeededStore({ ...base, bankLines: [line], payments: [buildPayment(olderSale)] });
    expect((await linkLines(store, [line], [olderSale])).changes).toEqual({});
  });

  test("suggests, and does not confirm, the same payer's other line", async () => {
    const lines = [buildBankLine('HANI DARWISH'), buildBankLine('HANI DARWISH', { date: '2026-03-05' })];
    const store = await openSeededStore({ ...base, bankLines: lines });
    await linkLines(store, [lines[0]], [olderSale]);
    expect(getPendingSuggestion(store.ledger, lines[1].id)?.sales).toMatchObject([{ id: newerSale.id }]);
  });
});

describe('unlinking', () => {
  const line = buildBankLine('SAMI YOUSEF', { amount: 20_000 });
  const matches = [buildMatch(olderSale, line), buildMatch(newerSale, line)];

  test('reopens every sale of the line and rejects the pairs', async () => {
    const store = await openSeededStore({ ...base, bankLines: [line], matches });
    await store.commit((ledger, context) => unlinkBankLines(ledger, [line.id], context));
    expect(getBankLineStatus(store.ledger, line)).toBe('Unmatched');
    expect(store.ledger.matches.list().map(({ state }) => state)).toEqual(['Rejected', 'Rejected']);
  });

  test("keeps the line's other sales when one match is unlinked", async () => {
    const store = await openSeededStore({ ...base, bankLines: [line], matches });
    await store.commit((ledger, context) => unlinkMatches(ledger, [matches[0].id], context));
    expect([olderSale, newerSale].map((sale) => getSaleStatus(store.ledger, sale))).toEqual(['Open', 'Paid']);
  });
});
