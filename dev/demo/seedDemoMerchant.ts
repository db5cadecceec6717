import { addDays } from '@/domain/dates';
import { mergeChanges } from '@/domain/ledger/changes';
import { updateSettings } from '@/domain/ledger/merchant';
import { runMatching } from '@/domain/matching/runMatching';
import type { LedgerStore } from '@/services/storage/ledgerStore';

import { generateShop, SHOP_NAME } from './generateShop';
import { buildShopRecords } from './shopRecords';

const HISTORY_DAYS = 60;
const UNREVIEWED_DAYS = 20;

/** Fills an empty ledger with two months of trade up to today. The last weeks await review. */
export async function seedDemoMerchant(store: LedgerStore): Promise<void> {
  if (store.ledger.sales.stored.length > 0) return;
  const { today } = store.createContext();
  const period = { startDate: addDays(today, -HISTORY_DAYS), endDate: today };
  const shop = generateShop({ seed: 12, period, customerCount: 60, saleCount: 220 });
  const records = buildShopRecords(shop, addDays(today, -UNREVIEWED_DAYS));

  await store.commit((ledger, context) =>
    mergeChanges(records, updateSettings(ledger, { businessName: SHOP_NAME }, context)),
  );
  await store.commit((ledger, context) => runMatching(ledger, period, context), 'automatic');
}
