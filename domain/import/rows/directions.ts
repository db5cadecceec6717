import { memoize } from '../../collections';
import { forEachYielding, type Yielder } from '../../iteration';
import type { Agorot } from '../../ledger/records';
import { createAmountTokenizer, readAmount, type DecimalStyle } from '../cells/amounts';
import { findDirectionMark, type Direction } from '../cells/direction';
import type { ColumnMap } from '../layout/fields';
import { getCell, getCellText } from '../workbook';
import type { Entry } from './collectEntries';
import { createPartyDirectionReader } from './parties';
import { isOutgoingText } from './rowWords';

/** The direction of an entry whose amount is positive. Null if the file does not show it. */
export type DirectionReader = (entry: Entry) => Direction | null;

export function isNegative({ amount }: Entry): boolean {
  return typeof amount === 'number' ? amount < 0 : typeof amount === 'object' && amount.isNegative;
}

function hasSign({ amount }: Entry): boolean {
  return typeof amount === 'object' && amount.isSigned;
}

interface BalanceStep {
  entry: Entry;
  amount: Agorot | null;
  balance: Agorot;
}

/** The direction of each step whose amount explains the change from the balance before it. */
function explainSteps(steps: readonly BalanceStep[]): Map<Entry, Direction> {
  const directions = new Map<Entry, Direction>();
  steps.forEach(({ entry, amount, balance }, index) => {
    const change = balance - (steps[index - 1]?.balance ?? NaN);
    if (amount && Math.abs(change) === amount) directions.set(entry, change > 0 ? 'credit' : 'debit');
  });
  return directions;
}

/** Some statements print every amount without a sign, and only the running balance tells them apart. */
async function readBalanceDirections(
  entries: readonly Entry[],
  balanceColumn: number,
  style: DecimalStyle,
  yielder: Yielder,
): Promise<Map<Entry, Direction>> {
  const tokenizeAmount = createAmountTokenizer();
  const steps: BalanceStep[] = [];
  await forEachYielding(entries, yielder, (entry) => {
    const balance = readAmount(tokenizeAmount(entry.row[balanceColumn]), style);
    const amount = readAmount(entry.amount, style);
    if (typeof balance === 'number')
      steps.push({ entry, balance, amount: typeof amount === 'number' ? amount : null });
  });
  const oldestFirst = explainSteps(steps);
  await yielder.yieldThread();
  const newestFirst = explainSteps([...steps].reverse());
  if (oldestFirst.size !== newestFirst.size)
    return oldestFirst.size > newestFirst.size ? oldestFirst : newestFirst;
  const [firstDate = '', lastDate = ''] = [steps[0], steps.at(-1)].map(
    (step) => step?.entry.dateReadings.dayFirst ?? step?.entry.dateReadings.monthFirst ?? undefined,
  );
  return firstDate > lastDate ? newestFirst : oldestFirst;
}

/** Decides, once for the table, what tells money in from money out. */
export async function createDirectionReader(
  entries: readonly Entry[],
  columnMap: ColumnMap,
  headerLabels: readonly string[],
  style: DecimalStyle,
  yielder: Yielder,
): Promise<DirectionReader> {
  if (columnMap.credit !== undefined) return () => 'credit';
  const transactions = entries.filter(({ defect }) => defect === null);
  const findCachedDirection = memoize(findDirectionMark);
  const readMark: DirectionReader = ({ row }) =>
    findCachedDirection(getCellText(getCell(row, columnMap.direction)));
  let unsignedDebitCount = 0;
  await forEachYielding(transactions, yielder, (entry) => {
    if (readMark(entry) === 'debit' && !isNegative(entry)) unsignedDebitCount += 1;
  });
  const readMarkOrSign: DirectionReader = (entry) => readMark(entry) ?? (hasSign(entry) ? 'credit' : null);
  if (unsignedDebitCount > 0) return readMarkOrSign;
  if (transactions.some(isNegative)) return () => 'credit';

  const hasCreditMarks = columnMap.direction !== undefined || transactions.some(hasSign);
  if (columnMap.balance !== undefined) {
    const directions = await readBalanceDirections(entries, columnMap.balance, style, yielder);
    // A CR on every row can be describing the balance. It yields only to a balance without gaps.
    const isTrusted = !hasCreditMarks || directions.size >= transactions.length - 1;
    if (isTrusted && [...directions.values()].includes('debit'))
      return (entry) => directions.get(entry) ?? null;
  }
  // Where only the credits are marked, an amount without a mark may be a debit.
  if (hasCreditMarks) return readMarkOrSign;
  const readPartyDirection = await createPartyDirectionReader(transactions, headerLabels, yielder);
  return (entry) => {
    const direction = readPartyDirection ? readPartyDirection(entry) : 'credit';
    return direction === 'credit' && isOutgoingText(entry.name) ? null : direction;
  };
}
