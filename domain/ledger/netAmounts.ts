import type { Agorot } from './records';

/** A running total per id. Zero totals are dropped, so settled history costs no memory or time. */
export class NetAmounts {
  readonly amountsById = new Map<string, Agorot>();
  readonly negativeIds = new Set<string>();

  get(id: string): Agorot {
    return this.amountsById.get(id) ?? 0;
  }

  add(id: string, amount: Agorot): void {
    const previousTotal = this.amountsById.get(id) ?? 0;
    const total = previousTotal + amount;
    if (total === 0) this.amountsById.delete(id);
    else this.amountsById.set(id, total);
    if (total < 0) this.negativeIds.add(id);
    else if (previousTotal < 0) this.negativeIds.delete(id);
  }
}
