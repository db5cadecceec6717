import { buildBankLine, buildCustomer, buildSale, buildSuggestedMatch } from '@/dev/testing/builders';
import { linkLine } from '@/dev/testing/reviewSteps';
import { openSeededStore } from '@/dev/testing/testStore';

import { mergeChanges } from '../ledger/changes';
import { releaseSaleMatches } from '../ledger/release';
import { unlinkBankLines } from './linkActions';
import { removePayerAlias, removeUnsupportedAliases } from './payerAliases';
import { getPendingSuggestions } from './suggestions';

const customer = buildCustomer('سامي يوسف');
const otherCustomer = buildCustomer('لينا حسن');
const sales = [buildSale(customer), buildSale(customer), buildSale(otherCustomer, { amount: 7_000 })];
const lines = [buildBankLine('HANI DARWISH'), buildBankLine('HANI DARWISH', { date: '2026-03-05' })];
const cashDeposit = buildBankLine('إيداع نقدي', { amount: 3_000 });

function openStore() {
  return openSeededStore({ customers: [customer, otherCustomer], sales, bankLines: [...lines, cashDeposit] });
}

function unlinkLine(store, line) {
  return store.commit((ledger, context) => unlinkBankLines(ledger, [line.id], context));
}

function listAliasCustomerIds(store) {
  return store.ledger.payerAliases.list().map(({ customerId }) => customerId);
}

describe('learning an alias', () => {
  test('stores a payer once for a customer', async () => {
    const store = await openStore();
    await linkLine(store, lines[0], sales[0]);
    await linkLine(store, lines[1], sales[1]);
    expect(listAliasCustomerIds(store)).toEqual([customer.id]);
  });

  test('stores a shared payer for each customer', async () => {
    const store = await openStore();
    await linkLine(store, lines[0], sales[0]);
    await linkLine(store, lines[1], sales[2]);
    expect(listAliasCustomerIds(store)).toEqual([customer.id, otherCustomer.id]);
  });

  test('learns nothing from a description with no payer', async () => {
    const store = await openStore();
    await linkLine(store, cashDeposit, sales[0]);
    expect(listAliasCustomerIds(store)).toEqual([]);
  });

  test('is reverted by undo', async () => {
    const store = await openStore();
    await store.undo(await linkLine(store, lines[0], sales[0]));
    expect(listAliasCustomerIds(store)).toEqual([]);
  });
});

describe('removing an alias', () => {
  test('follows unlinking the only match that supports it', async () => {
    const store = await openStore();
    await linkLine(store, lines[0], sales[0]);
    await unlinkLine(store, lines[0]);
    expect(listAliasCustomerIds(store)).toEqual([]);
  });

  test('does not follow an unlink while another confirmed match supports it', async () => {
    const store = await openStore();
    await linkLine(store, lines[0], sales[0]);
    await linkLine(store, lines[1], sales[1]);
    await unlinkLine(store, lines[0]);
    expect(listAliasCustomerIds(store)).toEqual([customer.id]);
  });

  test("keeps another customer's alias for the same payer", async () => {
    const store = await openStore();
    await linkLine(store, lines[0], sales[0]);
    await linkLine(store, lines[1], sales[2]);
    await unlinkLine(store, lines[0]);
    expect(listAliasCustomerIds(store)).toEqual([otherCustomer.id]);
  });

  test('follows releasing all of its matches in one action', async () => {
    const store = await openStore();
    await linkLine(store, lines[0], sales[0]);
    await linkLine(store, lines[1], sales[1]);
    await store.commit((ledger) => {
      const release = releaseSaleMatches(ledger, [sales[0].id, sales[1].id]);
      return mergeChanges(release, removeUnsupportedAliases(ledger, release));
    });
    expect(listAliasCustomerIds(store)).toEqual([]);
  });

  test('follows an unlink after the customer was merged into another', async () => {
    const store = await openStore();
    await linkLine(store, lines[0], sales[0]);
    await store.commit(() => ({ customers: [{ ...customer, mergedIntoId: otherCustomer.id }] }));
    await unlinkLine(store, lines[0]);
    expect(listAliasCustomerIds(store)).toEqual([]);
  });

  test('withdraws the suggestions that rest on it', async () => {
    const store = await openStore();
    await linkLine(store, lines[0], sales[0]);
    await store.commit(() => ({
      matches: [buildSuggestedMatch(sales[1], lines[1], { reasons: ['known_payer'] })],
    }));
    await store.commit((ledger) => removePayerAlias(ledger, ledger.payerAliases.list()[0].id));
    expect(getPendingSuggestions(store.ledger).size).toBe(0);
  });

  test('removes the copy that another phone learned', async () => {
    const store = await openStore();
    await linkLine(store, lines[0], sales[0]);
    const [alias] = store.ledger.payerAliases.list();
    await store.commit((_, context) => ({ payerAliases: [{ ...alias, id: context.createId() }] }));
    await store.commit((ledger) => removePayerAlias(ledger, alias.id));
    expect(listAliasCustomerIds(store)).toEqual([]);
  });
});
