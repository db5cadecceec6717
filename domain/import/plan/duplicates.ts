import { OTHER_BANK_CODE } from '../../banks/banks';
import { addToTotal, appendToGroup } from '../../collections';
import { listPeriodMonths, type Period } from '../../dates';
import { forEachYielding, type Yielder } from '../../iteration';
import { resolveCustomerId } from '../../ledger/customerIdentity';
import { deriveIdFromHash } from '../../ledger/ids';
import type { Ledger } from '../../ledger/ledger';
import type { BankLine, RecordMetadata, Sale } from '../../ledger/records';
import type { Table } from '../../ledger/table';
import { normalizeReference } from '../cells/texts';
import type { BankRow, ParsedRow, SaleRow } from '../rows/parsedRows';
import { getAmountKey, listReplacedRecords, type ImportedRecord } from './repeatedBatches';

export type DuplicateStatus = 'new' | 'duplicate' | 'probable_duplicate' | 'deleted_earlier';

export interface CheckedRow<Row extends ParsedRow = ParsedRow> {
  row: Row;
  rowHash: string;
  id: string;
  status: DuplicateStatus;
}

/** A row probably repeats a stored record that has the same key. Null is no key. */
interface SimilarityRule<Row, Stored> {
  getRowKey: (row: Row) => string | null;
  getStoredKey: (stored: Stored) => string | null;
  isCompatible?: (row: Row, stored: Stored) => boolean;
}

interface DuplicateCheck<Row, Stored extends RecordMetadata> {
  table: Pick<Table<Stored, 'month'>, 'getStored' | 'listBy'>;
  /** The closest kind of similarity first. */
  rules: SimilarityRule<Row, Stored>[];
  /** Looser rules, for the records of an import that the file is another version of. */
  replacementRules: SimilarityRule<Row, Stored>[];
}

type Referenced = Pick<Sale, 'reference'>;

/** Extends `rule` to references: equal ones first, so that a row without one takes no other row's record. */
function allowAbsentReference<Row extends Referenced, Stored extends Referenced>(
  rule: SimilarityRule<Row, Stored>,
): SimilarityRule<Row, Stored>[] {
  const { getRowKey, getStoredKey } = rule;
  return [
    {
      ...rule,
      getRowKey: (row) => `${getRowKey(row)}|${normalizeReference(row.reference)}`,
      getStoredKey: (stored) => `${getStoredKey(stored)}|${normalizeReference(stored.reference)}`,
    },
    { ...rule, getStoredKey: (stored) => (stored.reference === null ? getStoredKey(stored) : null) },
    { ...rule, getRowKey: (row) => (row.reference === null ? getRowKey(row) : null) },
  ];
}

function getReferenceKey(
  { date, reference }: Pick<Sale, 'date' | 'reference'>,
  detail: string | number,
): string | null {
  return reference === null ? null : `${date}|${normalizeReference(reference)}|${detail}`;
}

function lacksReference(row: Referenced, stored: Referenced): boolean {
  return row.reference === null || stored.reference === null;
}

/** A row whose name or description has changed since its import. */
const SAME_REFERENCE_RULE: SimilarityRule<ParsedRow, Sale | BankLine> = {
  getRowKey: (row) => getReferenceKey(row, row.amount),
  getStoredKey: (stored) => getReferenceKey(stored, stored.amount),
};

/** The same, where there is no reference to tell. */
const SAME_AMOUNT_RULE: SimilarityRule<ParsedRow, Sale | BankLine> = {
  getRowKey: getAmountKey,
  getStoredKey: getAmountKey,
  isCompatible: lacksReference,
};

/** An unknown bank may be any bank. */
function isSameBank(row: BankRow, line: BankLine): boolean {
  return [line.bankCode, OTHER_BANK_CODE].includes(row.bankCode) || line.bankCode === OTHER_BANK_CODE;
}

export function createBankLineCheck(ledger: Ledger): DuplicateCheck<BankRow, BankLine> {
  const rules = allowAbsentReference<BankRow, BankLine>({
    getRowKey: (row) => `${row.date}|${row.amount}|${row.normalizedName}`,
    getStoredKey: (line) => `${line.date}|${line.amount}|${line.normalizedPayer}`,
    isCompatible: isSameBank,
  });
  return {
    table: ledger.bankLines,
    rules: [...rules, { ...SAME_REFERENCE_RULE, isCompatible: isSameBank }],
    replacementRules: [SAME_REFERENCE_RULE, SAME_AMOUNT_RULE],
  };
}

export function createSaleCheck(
  ledger: Ledger,
  getCustomerId: (row: SaleRow) => string,
): DuplicateCheck<SaleRow, Sale> {
  const getSaleCustomerId = (sale: Sale): string => resolveCustomerId(ledger, sale.customerId);
  const rules: SimilarityRule<SaleRow, Sale>[] = [
    ...allowAbsentReference<SaleRow, Sale>({
      getRowKey: (row) => `${row.date}|${row.amount}|${getCustomerId(row)}`,
      getStoredKey: (sale) => `${sale.date}|${sale.amount}|${getSaleCustomerId(sale)}`,
    }),
    // A manual sale to a namesake with another phone number.
    {
      getRowKey: (row) => `${row.date}|${row.amount}|${row.normalizedName}`,
      getStoredKey: ({ source, date, amount, customerId }) =>
        source === 'Manual' ? `${date}|${amount}|${ledger.customers.get(customerId)?.normalizedName}` : null,
      isCompatible: lacksReference,
    },
    SAME_REFERENCE_RULE,
    // A row whose amount was corrected in the sheet after its import.
    {
      getRowKey: (row) => getReferenceKey(row, getCustomerId(row)),
      getStoredKey: (sale) => getReferenceKey(sale, getSaleCustomerId(sale)),
    },
  ];
  const sameCustomerRule: SimilarityRule<SaleRow, Sale> = {
    getRowKey: (row) => `${row.date}|${getCustomerId(row)}`,
    getStoredKey: (sale) => `${sale.date}|${getSaleCustomerId(sale)}`,
    isCompatible: lacksReference,
  };
  return { table: ledger.sales, rules, replacementRules: [sameCustomerRule, SAME_AMOUNT_RULE] };
}

function getExactStatus(stored: RecordMetadata | undefined): DuplicateStatus {
  if (!stored || (stored.deleted && stored.importUndone)) return 'new';
  return stored.deleted ? 'deleted_earlier' : 'duplicate';
}

/** Marks the new rows that `rule` pairs with one of `candidates`, and removes those candidates. */
async function markProbableDuplicates<Row extends ParsedRow, Stored>(
  checkedRows: readonly CheckedRow<Row>[],
  candidates: Set<Stored>,
  { getRowKey, getStoredKey, isCompatible }: SimilarityRule<Row, Stored>,
  yielder: Yielder,
): Promise<void> {
  const candidatesByKey = new Map<string | null, Stored[]>();
  await forEachYielding([...candidates], yielder, (stored) => {
    const key = getStoredKey(stored);
    if (key !== null) appendToGroup(candidatesByKey, key, stored);
  });
  if (candidatesByKey.size === 0) return;
  await forEachYielding(checkedRows, yielder, (checkedRow) => {
    const group = checkedRow.status === 'new' ? candidatesByKey.get(getRowKey(checkedRow.row)) : undefined;
    const index = group?.findIndex((stored) => isCompatible?.(checkedRow.row, stored) ?? true) ?? -1;
    if (!group || index < 0) return;
    candidates.delete(group[index] as Stored);
    // Moving the last candidate into the gap takes constant time.
    group.copyWithin(index, -1).pop();
    checkedRow.status = 'probable_duplicate';
  });
}

/** Compares rows with the ledger. Each stored record accounts for at most one row of the file. */
export async function checkDuplicates<Row extends ParsedRow, Stored extends RecordMetadata & ImportedRecord>(
  { rows, period }: { rows: readonly Row[]; period: Period | null },
  rowHashes: readonly string[],
  { table, rules, replacementRules }: DuplicateCheck<Row, Stored>,
  yielder: Yielder,
): Promise<CheckedRow<Row>[]> {
  const candidates = new Set<Stored>();
  for (const month of period ? listPeriodMonths(period) : []) {
    await forEachYielding(table.listBy('month', month), yielder, (stored) => candidates.add(stored));
  }
  const checkedRows: CheckedRow<Row>[] = [];
  const duplicateCounts = new Map<string | null, number>();
  await forEachYielding(rows, yielder, (row, index) => {
    const rowHash = rowHashes[index] ?? '';
    const id = deriveIdFromHash(rowHash);
    const stored = table.getStored(id);
    if (stored?.deleted === false) {
      candidates.delete(stored);
      addToTotal(duplicateCounts, stored.importBatchId, 1);
    }
    checkedRows.push({ row, rowHash, id, status: getExactStatus(stored) });
  });
  for (const rule of rules) await markProbableDuplicates(checkedRows, candidates, rule, yielder);
  if (!period || candidates.size === 0) return checkedRows;

  const newRows = checkedRows.filter(({ status }) => status === 'new').map(({ row }) => row);
  const replacedRecords = new Set(
    await listReplacedRecords({ period, newRows, absentRecords: candidates, duplicateCounts }, yielder),
  );
  for (const rule of replacementRules)
    await markProbableDuplicates(checkedRows, replacedRecords, rule, yielder);
  return checkedRows;
}
