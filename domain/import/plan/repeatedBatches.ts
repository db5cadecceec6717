import { addToTotal, groupBy, sumBy } from '../../collections';
import { isInPeriod, type Period } from '../../dates';
import { forEachYielding, type Yielder } from '../../iteration';
import type { Sale } from '../../ledger/records';
import type { ParsedRow } from '../rows/parsedRows';

export type ImportedRecord = Pick<Sale, 'date' | 'amount' | 'importBatchId'>;

/** Two accounts with round amounts agree on many dates and amounts by chance, but not on this share. */
const MINIMUM_PAIRED_SHARE = 0.9;
/** Fewer different amounts can agree by chance, as in a shop with one price. */
const MINIMUM_AMOUNT_COUNT = 5;

interface FileComparison<Stored> {
  period: Period;
  /** The rows that no stored record accounts for. */
  newRows: readonly ParsedRow[];
  /** The stored records of the file's months that account for no row. */
  absentRecords: Iterable<Stored>;
  /** By `importBatchId`: how many stored records have the hash of one of the file's rows. */
  duplicateCounts: ReadonlyMap<string | null, number>;
}

export function getAmountKey({ date, amount }: Pick<Sale, 'date' | 'amount'>): string {
  return `${date}|${amount}`;
}

/** `rowCounts` counts the new rows by date, and by `getAmountKey`. */
async function hasSameAmounts(
  records: readonly ImportedRecord[],
  rowCounts: ReadonlyMap<string, number>,
  yielder: Yielder,
): Promise<boolean> {
  const recordCounts = new Map<string, number>();
  const dates = new Set<string>();
  const pairedAmounts: number[] = [];
  await forEachYielding(records, yielder, (record) => {
    const key = getAmountKey(record);
    dates.add(record.date);
    if (addToTotal(recordCounts, key, 1) <= (rowCounts.get(key) ?? 0)) pairedAmounts.push(record.amount);
  });
  const rowCount = sumBy(dates, (date) => rowCounts.get(date) ?? 0);
  return (
    new Set(pairedAmounts).size >= MINIMUM_AMOUNT_COUNT &&
    pairedAmounts.length >= MINIMUM_PAIRED_SHARE * Math.max(records.length, rowCount)
  );
}

/**
 * The absent records of the imports that the file is another version of. It holds either half of
 * such an import unchanged, or the same dates and amounts with other texts.
 */
export async function listReplacedRecords<Stored extends ImportedRecord>(
  { period, newRows, absentRecords, duplicateCounts }: FileComparison<Stored>,
  yielder: Yielder,
): Promise<Stored[]> {
  const recordsByBatchId = groupBy(absentRecords, (record) => record.importBatchId);
  recordsByBatchId.delete(null);
  if (recordsByBatchId.size === 0 || newRows.length === 0) return [];

  const rowCounts = new Map<string, number>();
  await forEachYielding(newRows, yielder, (row) => {
    addToTotal(rowCounts, row.date, 1);
    addToTotal(rowCounts, getAmountKey(row), 1);
  });
  const replacedGroups: Stored[][] = [];
  for (const [batchId, records] of recordsByBatchId) {
    const recordsInPeriod = records.filter(({ date }) => isInPeriod(date, period));
    const isRepeated =
      (duplicateCounts.get(batchId) ?? 0) >= records.length ||
      (await hasSameAmounts(recordsInPeriod, rowCounts, yielder));
    if (isRepeated) replacedGroups.push(recordsInPeriod);
  }
  return replacedGroups.flat();
}
