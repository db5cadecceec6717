import type { ActionContext } from '../ledger/changes';

export type Yielder = Pick<ActionContext, 'yieldThread'>;

/** The costliest step takes under a millisecond an item without a JIT, so a batch stays far below 100 ms. */
const BATCH_SIZE = 32;
/** This many records sort in about 10 ms. */
const NATIVE_SORT_LENGTH = 2000;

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

/** A sorted copy of `items`, by a merge sort that lets the screen draw during a large one. */
export async function sortYielding<Item extends object>(
  items: readonly Item[],
  compare: (first: Item, second: Item) => number,
  context: Yielder,
): Promise<Item[]> {
  await context.yieldThread();
  if (items.length <= NATIVE_SORT_LENGTH) return [...items].sort(compare);
  const middle = Math.floor(items.length / 2);
  const left = await sortYielding(items.slice(0, middle), compare, context);
  const right = await sortYielding(items.slice(middle), compare, context);

  const merged: Item[] = [];
  let rightIndex = 0;
  await forEachYielding(left, context, (item) => {
    for (let other = right[rightIndex]; other && compare(other, item) < 0; other = right[rightIndex]) {
      merged.push(other);
      rightIndex += 1;
    }
    merged.push(item);
  });
  return merged.concat(right.slice(rightIndex));
}
