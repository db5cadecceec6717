import type { ActionContext } from '../../ledger/changes';

/** Bounds the native calls, and their promises, that are outstanding at once. */
const BATCH_SIZE = 200;

/** `context.hashTexts(texts)`, yielding the thread before each batch. */
export async function hashYielding(texts: readonly string[], context: ActionContext): Promise<string[]> {
  const hashes: string[] = [];
  for (let start = 0; start < texts.length; start += BATCH_SIZE) {
    await context.yieldThread();
    hashes.push(...(await context.hashTexts(texts.slice(start, start + BATCH_SIZE))));
  }
  return hashes;
}
