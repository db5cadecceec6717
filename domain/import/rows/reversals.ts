import { groupBy } from '../../collections';
import { forEachYielding, type Yielder } from '../../iteration';
import { normalizeName } from '../../names/normalizeName';
import { containsPhrase, toPhrase } from '../../words';
import { normalizeReference, readReference } from '../cells/texts';
import type { ColumnMap } from '../layout/fields';
import { getCell } from '../workbook';
import type { Entry } from './collectEntries';
import { isNegative } from './directions';
import type { BankRow, SkippedRow } from './parsedRows';
import type { ReadRows } from './readEntries';
import { isReversalText } from './rowWords';

/** A bank reverses a transfer within days, so few equal amounts lie between the two. */
const MAXIMUM_CANDIDATE_COUNT = 50;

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

/** The nearest of `transfers`, which have the reversal's amount, whose reference or description it repeats. */
function findReversedTransfer(reversal: Reversal, transfers: readonly BankRow[]): BankRow | undefined {
  const { date, reference, rowNumber } = reversal;
  const phrase = toPhrase(normalizeName(reversal.name));
  const getDistance = (row: BankRow): number => Math.abs(row.rowNumber - rowNumber);
  const candidates = transfers
    .filter((row) => date !== null && row.date <= date)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAXIMUM_CANDIDATE_COUNT);
  return (
    candidates.find(
      (row) => reference && normalizeReference(row.reference) === normalizeReference(reference),
    ) ??
    candidates.find(
      (row) => row.normalizedName !== '' && containsPhrase(phrase, toPhrase(row.normalizedName)),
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
      transfers.filter((transfer) => !reversedRows.has(transfer)),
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
