import type { ActionContext } from './ledger/changes';

export type Yielder = Pick<ActionContext, 'yieldThread'>;

/** The costliest step takes under a millisecond an item without a JIT, so a batch stays far below 100 ms. */
const BATCH_SIZE = 32;
/** This many records sort in about 10 ms. */
const NATIVE_SORT_LENGTH = 2000;

/** Calls `visit` for each item, including those that it appends, and yields the thread before each batch. */
export async function forEachYielding<Item>(
  items: readonly Item[],
  yielder: Yielder,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await yielder.yieldThread();
    for (let index = start; index < start + BATCH_SIZE && index < items.length; index += 1) {
      visit(items[index] as Item, index);
    }
  }
}

/** A sorted copy of `items`, by a merge sort that yields the thread while it sorts a long list. */
export async function sortYielding<Item extends object>(
  items: readonly Item[],
  compare: (first: Item, second: Item) => number,
  yielder: Yielder,
): Promise<Item[]> {
  await yielder.yieldThread();
  if (items.length <= NATIVE_SORT_LENGTH) return [...items].sort(compare);
  const middle = Math.floor(items.length / 2);
  const left = await sortYielding(items.slice(0, middle), compare, yielder);
  const right = await sortYielding(items.slice(middle), compare, yielder);

  const merged: Item[] = [];
  let rightIndex = 0;
  await forEachYielding(left, yielder, (item) => {
    for (let other = right[rightIndex]; other && compare(other, item) < 0; other = right[rightIndex]) {
      merged.push(other);
      rightIndex += 1;
    }
    merged.push(item);
  });
  return merged.concat(right.slice(rightIndex));
}
