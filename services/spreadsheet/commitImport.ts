import { buildImportChanges, type ImportConfirmation } from '@/domain/import/plan/importChanges';
import { summarizePlan, type ImportSummary } from '@/domain/import/plan/planImport';
import type { LedgerStore } from '@/services/storage/ledgerStore';

/** Stores a reviewed import, wholly or not at all, and resolves to what was stored. */
export async function commitImport(
  store: LedgerStore,
  confirmation: ImportConfirmation,
): Promise<ImportSummary> {
  let storedPlan = confirmation.plan;
  await store.commit(async (ledger, context) => {
    const { changes, plan } = await buildImportChanges(ledger, confirmation, context);
    storedPlan = plan;
    return changes;
  }, 'automatic');
  return summarizePlan(storedPlan, confirmation.forcedRowNumbers);
}
