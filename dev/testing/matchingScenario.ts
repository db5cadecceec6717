import type { Shop } from '@/dev/demo/generateShop';
import { buildShopRecords } from '@/dev/demo/shopRecords';
import { getMonthPeriod } from '@/domain/dates';
import { createMetadata } from '@/domain/ledger/changes';
import { applyChanges, type ChangeSet, type Ledger } from '@/domain/ledger/ledger';
import type { CalendarMonth, Customer, Match, PayerAlias } from '@/domain/ledger/records';
import { runMatching } from '@/domain/matching/runMatching';

import { buildLedger } from './builders';
import { createTestContext, createTestId } from './testStore';

export function buildPayerAlias(customer: Customer, normalizedPayer: string): PayerAlias {
  return { ...createMetadata(createTestId()), customerId: customer.id, normalizedPayer };
}

/** Runs matching for `month`, applies the result and returns it. */
export async function applyMatching(ledger: Ledger, month: CalendarMonth = '2026-03'): Promise<ChangeSet> {
  const changes = await runMatching(ledger, getMonthPeriod(month), createTestContext());
  applyChanges(ledger, changes);
  return changes;
}

/** The confirmed and suggested matches after a run for March 2026 over `changeSets`. */
export async function listMatchesAfterRun(...changeSets: ChangeSet[]): Promise<Match[]> {
  const ledger = buildLedger(...changeSets);
  await applyMatching(ledger);
  return ledger.matches.list().filter((match) => match.state !== 'Rejected');
}

/** Percentages. A match is correct if its sales belong to the customer who paid. */
interface Accuracy {
  /** Of the customers' payments. */
  confirmedCorrectly: number;
  confirmedOrSuggestedCorrectly: number;
  /** Of the confirmations, and of the suggestions. */
  wrongConfirmations: number;
  wrongSuggestions: number;
}

/** Runs matching on a generated shop with nothing learned, and compares the result with who really paid. */
export async function measureAccuracy(shop: Shop): Promise<Accuracy> {
  const records = buildShopRecords(shop, shop.period.startDate);
  const ledger = buildLedger(records);
  applyChanges(ledger, await runMatching(ledger, shop.period, createTestContext()));

  const counts = { Confirmed: { correct: 0, wrong: 0 }, Suggested: { correct: 0, wrong: 0 } };
  shop.transfers.forEach(({ allocations }, index) => {
    const [match] = ledger.matches.listBy('bankLineId', records.bankLines?.[index]?.id ?? '');
    if (!match || match.state === 'Rejected') return;
    const customer = ledger.customers.get(ledger.sales.get(match.saleId)?.customerId ?? '');
    counts[match.state][customer?.name === allocations[0]?.sale.customer.name ? 'correct' : 'wrong'] += 1;
  });
  const { Confirmed: confirmed, Suggested: suggested } = counts;
  const paymentCount = shop.transfers.filter(({ allocations }) => allocations.length > 0).length;
  return {
    confirmedCorrectly: (100 * confirmed.correct) / paymentCount,
    confirmedOrSuggestedCorrectly: (100 * (confirmed.correct + suggested.correct)) / paymentCount,
    wrongConfirmations: (100 * confirmed.wrong) / (confirmed.correct + confirmed.wrong),
    wrongSuggestions: (100 * suggested.wrong) / (suggested.correct + suggested.wrong),
  };
}
