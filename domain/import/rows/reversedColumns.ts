import type { Agorot } from '../../ledger/records';
import { createAmountTokenizer, readAmount, type AmountToken, type DecimalStyle } from '../cells/amounts';
import type { ColumnMap } from '../layout/fields';
import type { Entry } from './collectEntries';

const SAMPLE_ENTRY_COUNT = 200;

interface Movement {
  /** The credit less the debit. */
  netAmount: Agorot;
  balance: Agorot;
}

/** How many changes of the balance equal `sign` times their row's net amount, in the better of the two row orders. */
function countExplainedChanges(movements: readonly Movement[], sign: 1 | -1): number {
  const counts = [movements, [...movements].reverse()].map(
    (ordered) =>
      ordered.filter(
        ({ netAmount, balance }, index) =>
          netAmount !== 0 && balance - (ordered[index - 1]?.balance ?? NaN) === sign * netAmount,
      ).length,
  );
  return Math.max(...counts);
}

/**
 * True if credits lower the running balance and debits raise it. That is how a ledger has the columns,
 * but also how an overdraft without a sign moves, so the columns are not swapped automatically.
 */
export function hasReversedColumns(
  entries: readonly Entry[],
  columnMap: ColumnMap,
  style: DecimalStyle,
): boolean {
  const { credit: creditColumn, balance: balanceColumn } = columnMap;
  if (creditColumn === undefined || balanceColumn === undefined) return false;
  const tokenizeAmount = createAmountTokenizer();
  const readNumber = (token: AmountToken): Agorot => Number(readAmount(token, style)) || 0;
  const movements = entries.slice(0, SAMPLE_ENTRY_COUNT).flatMap(({ row, amount, debit }): Movement[] => {
    const balance = readAmount(tokenizeAmount(row[balanceColumn]), style);
    const netAmount = readNumber(amount) - Math.abs(readNumber(debit));
    return typeof balance === 'number' ? [{ netAmount, balance }] : [];
  });
  // Rows that an export leaves out can explain a few changes by chance.
  const reversedCount = countExplainedChanges(movements, -1);
  const changeCount = movements.filter(({ netAmount }) => netAmount !== 0).length - 1;
  return reversedCount > countExplainedChanges(movements, 1) && 2 * reversedCount >= changeCount;
}
