import { memoize } from '../../collections';
import { forEachYielding, type Yielder } from '../../iteration';
import { listPhrases, splitWords, toPhrase } from '../../words';
import type { Direction } from '../cells/direction';
import { getCellText, isBlankCell, type Cell } from '../workbook';
import type { Entry } from './collectEntries';

const SENDER_LABELS = listPhrases('من|المرسل|المحول|المحول منه|الدافع|from|sender|payer|remitter');
const RECIPIENT_LABELS = listPhrases(
  'إلى|المرسل إليه|المرسل له|المحول إليه|المحول له|المستفيد|المستلم|المستقبل|to|recipient|receiver|beneficiary|payee',
);
/** Words that say how a party is identified. */
const IDENTIFIER_WORDS = new Set(
  listPhrases('اسم|رقم|حساب|محفظة|جوال|name|number|no|account|wallet|mobile|phone'),
);

function findPartyColumn(headerLabels: readonly string[], partyLabels: readonly string[]): number {
  return headerLabels.findIndex((label) =>
    partyLabels.includes(
      splitWords(label)
        .filter((word) => !IDENTIFIER_WORDS.has(word))
        .join(' '),
    ),
  );
}

/** The most frequent party, if it is in over half of the rows and no other is as frequent. */
function findAccountHolder(
  rowCounts: ReadonlyMap<string, number>,
  totalRowCount: number,
): string | undefined {
  const [first, second] = [...rowCounts]
    .filter(([, rowCount]) => 2 * rowCount > totalRowCount)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
  return first?.[1] === second?.[1] ? undefined : first?.[0];
}

/**
 * Reads a direction from the side on which a row names the account holder, who can be a blank cell.
 * Resolves to null if the table lacks a sender or a recipient column, or has one recipient throughout.
 */
export async function createPartyDirectionReader(
  entries: readonly Entry[],
  headerLabels: readonly string[],
  yielder: Yielder,
): Promise<((entry: Entry) => Direction | null) | null> {
  const columns = [SENDER_LABELS, RECIPIENT_LABELS].map((labels) => findPartyColumn(headerLabels, labels));
  if (columns.some((index) => index < 0 || entries.every(({ row }) => isBlankCell(row[index])))) return null;

  const readParty = memoize((cell: Cell) => toPhrase(getCellText(cell)));
  const readParties = ({ row }: Entry): string[] => columns.map((index) => readParty(row[index]));
  if (new Set(entries.map(({ row }) => row[columns[1] ?? -1])).size === 1) return null;
  const rowCounts = new Map<string, number>();
  await forEachYielding(entries, yielder, (entry) => {
    for (const party of new Set(readParties(entry))) rowCounts.set(party, (rowCounts.get(party) ?? 0) + 1);
  });
  const accountHolder = findAccountHolder(rowCounts, entries.length);
  return (entry) => {
    const [isSender, isRecipient] = readParties(entry).map((party) => party === accountHolder);
    if (isSender === isRecipient) return null;
    return isRecipient ? 'credit' : 'debit';
  };
}
