import { findPartitionIndex, groupBy } from '../../collections';
import { forEachYielding, type Yielder } from '../../iteration';
import { normalizeName } from '../../names/normalizeName';
import { containsPhrase } from '../../words';
import { normalizeReference, readReference } from '../cells/texts';
import type { ColumnMap } from '../layout/fields';
import { getCell } from '../workbook';
import type { Entry } from './collectEntries';
import { isNegative } from './directions';
import type { BankRow, SkippedRow } from './parsedRows';
import type { ReadRows } from './readEntries';
import { isReversalText } from './rowWords';

/** A bank reverses a transfer within days, so few equal amounts lie between the two. */
const MAXIMUM_CANDIDATE_COUNT = 100;

interface Reversal extends SkippedRow {
  reference: string | null;
}

/** The debits that say that they are reversals, or that stand in the credit column. */
async function listReversals(
  skippedRows: readonly SkippedRow[],
  entries: readonly Entry[],
  columnMap: ColumnMap,
  yielder: Yielder,
): Promise<Reversal[]> {
  const debits = new Map(
    skippedRows.filter(({ reason }) => reason === 'debit').map((row) => [row.rowNumber, row]),
  );
  const reversals: Reversal[] = [];
  await forEachYielding(entries, yielder, (entry) => {
    const debit = debits.get(entry.rowNumber);
    if (debit && ((columnMap.credit !== undefined && isNegative(entry)) || isReversalText(entry.name))) {
      reversals.push({ ...debit, reference: readReference(getCell(entry.row, columnMap.reference)) });
    }
  });
  return reversals;
}

/** The transfers around `rowNumber`, nearest first. `transfers` is in the order of the file. */
function listNearestTransfers(transfers: readonly BankRow[], rowNumber: number): BankRow[] {
  const index = findPartitionIndex(transfers, (row) => row.rowNumber < rowNumber);
  const getDistance = (row: BankRow): number => Math.abs(row.rowNumber - rowNumber);
  return transfers
    .slice(Math.max(0, index - MAXIMUM_CANDIDATE_COUNT), index + MAXIMUM_CANDIDATE_COUNT)
    .sort((first, second) => getDistance(first) - getDistance(second));
}

/** The first of `transfers`, not dated after `reversal`, whose reference or description it repeats. */
function findReversedTransfer(reversal: Reversal, transfers: readonly BankRow[]): BankRow | undefined {
  const candidates = transfers.filter(({ date }) => reversal.date !== null && date <= reversal.date);
  const reference = normalizeReference(reversal.reference);
  const description = normalizeName(reversal.name);
  return (
    candidates.find((row) => reference !== '' && normalizeReference(row.reference) === reference) ??
    candidates.find(
      ({ normalizedName }) => normalizedName !== '' && containsPhrase(description, normalizedName),
    )
  );
}

/** Moves the transfers that the bank took back to the skipped rows, since they pay no sale. */
export async function skipReversedTransfers(
  table: ReadRows<BankRow>,
  entries: readonly Entry[],
  columnMap: ColumnMap,
  yielder: Yielder,
): Promise<ReadRows<BankRow>> {
  const reversals = await listReversals(table.skippedRows, entries, columnMap, yielder);
  if (reversals.length === 0) return table;

  const rowsByAmount = groupBy(table.rows, (row) => row.amount);
  const reversedRows = new Set<BankRow>();
  for (const reversal of reversals) {
    await yielder.yieldThread();
    const transfers = rowsByAmount.get(Math.abs(Number(reversal.amount))) ?? [];
    const row = findReversedTransfer(
      reversal,
      listNearestTransfers(transfers, reversal.rowNumber).filter((transfer) => !reversedRows.has(transfer)),
    );
    if (row) reversedRows.add(row);
  }
  const skippedRows = [...reversedRows].map(({ rowNumber, name, amount, date }): SkippedRow => ({
    rowNumber,
    name,
    amount,
    date,
    reason: 'not_completed',
  }));
  return {
    ...table,
    rows: table.rows.filter((row) => !reversedRows.has(row)),
    skippedRows: [...table.skippedRows, ...skippedRows].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
  };
}
