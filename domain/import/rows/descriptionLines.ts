import { forEachYielding, type Yielder } from '../../iteration';
import { joinTexts } from '../cells/texts';
import type { Entry } from './collectEntries';

/** Consecutive rows that hold only a description, and the transactions that they touch. */
export interface DescriptionLines {
  text: string;
  entryAbove: Entry | null;
  entryBelow: Entry | null;
}

/** Whether a table prints such lines above or below their transaction. */
type LinePosition = 'above' | 'below' | 'unknown';

/** Only the ends of a table show the position, since every other line has a transaction on both sides. */
function decideLinePosition(
  groups: readonly DescriptionLines[],
  firstEntry: Entry | undefined,
): LinePosition {
  if (!firstEntry || groups[0]?.entryBelow !== firstEntry) return 'below';
  const hasTrailingLines = groups.some(({ entryBelow }) => entryBelow === null);
  return firstEntry.name === '' && !hasTrailingLines ? 'above' : 'unknown';
}

/** Joins each group to its transaction's description. Marks both transactions if it can belong to either. */
export async function joinDescriptionLines(
  groups: readonly DescriptionLines[],
  entries: readonly Entry[],
  yielder: Yielder,
): Promise<void> {
  const firstEntry = entries.find(({ defect }) => defect === null);
  const position = decideLinePosition(groups, firstEntry);
  const undescribedEntries = new Set(entries.filter(({ name }) => name === ''));
  await forEachYielding(groups, yielder, ({ text, entryAbove, entryBelow }) => {
    const isBelowUndescribed = entryBelow !== null && undescribedEntries.has(entryBelow);
    if (entryBelow && (position === 'above' || (!entryAbove && isBelowUndescribed))) {
      entryBelow.name = joinTexts(text, ' ', entryBelow.name);
      return;
    }
    if (!entryAbove) return;
    entryAbove.name = joinTexts(entryAbove.name, ' ', text);
    const isAmbiguous = position === 'unknown' || (isBelowUndescribed && !undescribedEntries.has(entryAbove));
    if (entryBelow && isAmbiguous) {
      entryAbove.hasAmbiguousName = true;
      entryBelow.hasAmbiguousName = true;
    }
  });
}
