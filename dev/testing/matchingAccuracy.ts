import type { Shop } from '@/dev/demo/generateShop';
import { buildShopRecords } from '@/dev/demo/shopRecords';
import { applyChanges } from '@/domain/ledger/ledger';
import { runMatching } from '@/domain/matching/runMatching';

import { buildLedger } from './builders';
import { createTestContext } from './testStore';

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
    const [match] = ledger.matches.listBy('bankLineId', records.bankLines[index]?.id ?? '');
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
