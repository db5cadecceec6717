import { compareStrings, groupBy } from '../collections';
import type { ActionContext } from '../ledger/changes';
import type { CalendarDate } from '../ledger/records';

export type Yielder = Pick<ActionContext, 'yieldThread'>;

/** The costliest step takes under a millisecond an item without a JIT, so a batch stays far below 100 ms. */
const BATCH_SIZE = 32;

/** Calls `visit` for each item, and lets the screen draw between batches. */
export async function forEachYielding<Item>(
  items: Iterable<Item>,
  context: Yielder,
  visit: (item: Item) => void,
): Promise<void> {
  let count = 0;
  for (const item of items) {
    visit(item);
    count += 1;
    if (count % BATCH_SIZE === 0) await context.yieldThread();
  }
}

/** Sorts by date, then by `compare`, one day at a time so that a large import does not block the thread. */
export async function sortByDate<Item extends { date: CalendarDate }>(
  items: readonly Item[],
  compare: (first: Item, second: Item) => number,
  context: Yielder,
): Promise<Item[]> {
  const groups = groupBy(items, (item) => item.date);
  const sortedGroups: Item[][] = [];
  for (const date of [...groups.keys()].sort(compareStrings)) {
    sortedGroups.push(groups.get(date)?.sort(compare) ?? []);
    await context.yieldThread();
  }
  return sortedGroups.flat();
}
