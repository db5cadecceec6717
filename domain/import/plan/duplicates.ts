import { OTHER_BANK_CODE } from '../../banks/banks';
import { appendToGroup } from '../../collections';
import { listPeriodMonths, type Period } from '../../dates';
import { resolveCustomerId } from '../../ledger/customerIdentity';
import { deriveIdFromHash } from '../../ledger/ids';
import type { Ledger } from '../../ledger/ledger';
import type { BankLine, RecordMetadata, Sale } from '../../ledger/records';
import type { Table } from '../../ledger/table';
import { normalizeReference } from '../cells/texts';
import type { BankRow, ParsedRow, SaleRow } from '../rows/parsedRows';
import { visitInSlices, type Yielder } from '../slices';

export type DuplicateStatus = 'new' | 'duplicate' | 'probable_duplicate' | 'deleted_earlier';

export interface CheckedRow<Row extends ParsedRow = ParsedRow> {
  row: Row;
  rowHash: string;
  id: string;
  status: DuplicateStatus;
}

/** How to find the stored records that a row may repeat although their hashes differ. */
interface SimilarityRule<Row, Stored extends RecordMetadata> {
  table: Pick<Table<Stored, 'month'>, 'getStored' | 'listBy'>;
  getRowKey: (row: Row) => string;
  getStoredKey: (stored: Stored) => string;
  isCompatible: (row: Row, stored: Stored) => boolean;
}

function areReferencesCompatible(first: string | null, second: string | null): boolean {
  return first === null || second === null || normalizeReference(first) === normalizeReference(second);
}

export function createBankLineRule(ledger: Ledger): SimilarityRule<BankRow, BankLine> {
  return {
    table: ledger.bankLines,
    getRowKey: (row) => `${row.date}|${row.amount}|${row.normalizedName}`,
    getStoredKey: (line) => `${line.date}|${line.amount}|${line.normalizedPayer}`,
    isCompatible: (row, line) =>
      (row.bankCode === line.bankCode ||
        row.bankCode === OTHER_BANK_CODE ||
        line.bankCode === OTHER_BANK_CODE) &&
      areReferencesCompatible(row.reference, line.reference),
  };
}

export function createSaleRule(
  ledger: Ledger,
  getCustomerId: (row: SaleRow) => string,
): SimilarityRule<SaleRow, Sale> {
  return {
    table: ledger.sales,
    getRowKey: (row) => `${row.date}|${row.amount}|${getCustomerId(row)}`,
    getStoredKey: (sale) => `${sale.date}|${sale.amount}|${resolveCustomerId(ledger, sale.customerId)}`,
    isCompatible: (row, sale) => areReferencesCompatible(row.reference, sale.reference),
  };
}

function getExactStatus(stored: RecordMetadata | undefined): DuplicateStatus {
  if (!stored || (stored.deleted && stored.importUndone)) return 'new';
  return stored.deleted ? 'deleted_earlier' : 'duplicate';
}

/** Compares rows with the ledger. Each stored record accounts for at most one row of the file. */
export async function checkDuplicates<
  Row extends ParsedRow,
  Stored extends RecordMetadata & Pick<Sale, 'reference'>,
>(
  { rows, period }: { rows: readonly Row[]; period: Period | null },
  rowHashes: readonly string[],
  rule: SimilarityRule<Row, Stored>,
  yielder: Yielder,
): Promise<CheckedRow<Row>[]> {
  const checkedRows: CheckedRow<Row>[] = [];
  const repeatedIds = new Set<string>();
  await visitInSlices(rows, yielder, (row, index) => {
    const rowHash = rowHashes[index] ?? '';
    const id = deriveIdFromHash(rowHash);
    const status = getExactStatus(rule.table.getStored(id));
    if (status === 'duplicate') repeatedIds.add(id);
    checkedRows.push({ row, rowHash, id, status });
  });

  const candidatesByKey = new Map<string, Stored[]>();
  for (const month of period ? listPeriodMonths(period) : []) {
    await visitInSlices(rule.table.listBy('month', month), yielder, (stored) => {
      if (!repeatedIds.has(stored.id)) appendToGroup(candidatesByKey, rule.getStoredKey(stored), stored);
    });
  }
  if (candidatesByKey.size === 0) return checkedRows;

  // Equal references pair first, so that a row without one does not take another row's record.
  const hasSameReference = (row: Row, stored: Stored): boolean =>
    normalizeReference(row.reference) === normalizeReference(stored.reference) &&
    rule.isCompatible(row, stored);
  for (const isMatch of [hasSameReference, rule.isCompatible]) {
    await visitInSlices(checkedRows, yielder, (checkedRow) => {
      if (checkedRow.status !== 'new') return;
      const candidates = candidatesByKey.get(rule.getRowKey(checkedRow.row)) ?? [];
      const index = candidates.findIndex((stored) => isMatch(checkedRow.row, stored));
      if (index < 0) return;
      candidates.splice(index, 1);
      checkedRow.status = 'probable_duplicate';
    });
  }
  return checkedRows;
}
