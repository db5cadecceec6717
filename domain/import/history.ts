import { forEachYielding, type Yielder } from '../iteration';
import { markDeleted, mergeChanges } from '../ledger/changes';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import type { BankLine, ImportBatch, Sale } from '../ledger/records';
import { releaseBankLineMatches, releaseSaleMatches, removeSalePayments } from '../ledger/release';

import { removeUnsupportedAliases } from '../review/payerAliases';

/** What undoing a batch would remove. */
export interface UndoImpact {
  recordCount: number;

  confirmedMatchCount: number;
  paymentCount: number;
}

/** Newest first. */
export function listImportBatches(ledger: Ledger): ImportBatch[] {
  return ledger.importBatches.list().sort((first, second) => second.createdAt - first.createdAt);
}

function listBatchRecords(ledger: Ledger, batch: ImportBatch): (Sale | BankLine)[] {
  const records: (Sale | BankLine)[] = batch.kind === 'Sales' ? ledger.sales.list() : ledger.bankLines.list();
  return records.filter(({ importBatchId }) => importBatchId === batch.id);
}

function releaseRecords(
  ledger: Ledger,
  batch: ImportBatch,
  records: readonly (Sale | BankLine)[],
): ChangeSet {
  const ids = records.map(({ id }) => id);
  if (batch.kind === 'Bank') return releaseBankLineMatches(ledger, ids);
  return { ...releaseSaleMatches(ledger, ids), ...removeSalePayments(ledger, ids) };
}

export function getUndoImpact(ledger: Ledger, batch: ImportBatch): UndoImpact {
  const records = listBatchRecords(ledger, batch);
  const { matches = [], payments = [] } = releaseRecords(ledger, batch, records);
  return {
    recordCount: records.length,

    confirmedMatchCount: matches.filter((match) => 'state' in match && match.state === 'Confirmed').length,
    paymentCount: payments.length,
  };
}

/** Imports that only repeated rows of `batch` would go on claiming that its dates are covered. */
function listRepeatedBatches(ledger: Ledger, batch: ImportBatch): ImportBatch[] {
  const { kind, startDate, endDate, importedCount } = batch;
  if (importedCount === 0 || startDate === null || endDate === null) return [];
  return ledger.importBatches
    .list()
    .filter((other) => other.kind === kind && other.importedCount === 0)
    .filter((other) => (other.startDate ?? '') <= endDate && (other.endDate ?? '') >= startDate);
}

/**
 * Removes a batch with its rows, their matches and their payments. Importing the file again restores
 * the rows. Customers stay, since another phone may have recorded a sale for them meanwhile.
 */
export async function undoImport(ledger: Ledger, batchId: string, yielder: Yielder): Promise<ChangeSet> {
  const batch = ledger.importBatches.get(batchId);
  if (!batch) return {};
  const records = listBatchRecords(ledger, batch);
  const undoneRecords: (Sale | BankLine)[] = [];
  await forEachYielding(records, yielder, (record) => {
    undoneRecords.push({ ...record, deleted: true, importUndone: true });
  });
  const release = releaseRecords(ledger, batch, records);
  await yielder.yieldThread();
  return mergeChanges(release, removeUnsupportedAliases(ledger, release), {
    importBatches: [batch, ...listRepeatedBatches(ledger, batch)].map(markDeleted),
    [batch.kind === 'Sales' ? 'sales' : 'bankLines']: undoneRecords,
  });
}
