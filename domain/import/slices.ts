import type { ActionContext } from '../ledger/changes';

export type Yielder = Pick<ActionContext, 'yieldThread'>;

const SLICE_LENGTH = 200;

/** `items.forEach(visit)`, letting the screen draw between slices. */
export async function visitInSlices<Item>(
  items: readonly Item[],
  { yieldThread }: Yielder,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    await yieldThread();
    const end = Math.min(start + SLICE_LENGTH, items.length);
    for (let index = start; index < end; index++) visit(items[index] as Item, index);
  }
}

/** `context.hashTexts(texts)`, letting the screen draw between slices. */
export async function hashInSlices(texts: readonly string[], context: ActionContext): Promise<string[]> {
  const hashes: string[] = [];
  for (let start = 0; start < texts.length; start += SLICE_LENGTH) {
    await context.yieldThread();
    hashes.push(...(await context.hashTexts(texts.slice(start, start + SLICE_LENGTH))));
  }
  return hashes;
}
