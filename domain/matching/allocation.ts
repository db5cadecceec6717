import { sumBy } from '../collections';
import { compareSalesByAge } from '../ledger/balances';
import { sumAllocation, type Allocation } from '../ledger/conflicts';
import type { Agorot, Sale } from '../ledger/records';

export interface SaleAllocation extends Allocation {
  sale: Sale;
}

/** A sale and the amount that it still owes. */
export interface Debt {
  sale: Sale;
  remainingAmount: Agorot;
}

export function sumDebts(debts: readonly Debt[]): Agorot {
  return sumBy(debts, (debt) => debt.remainingAmount);
}

/**
 * Divides `amount` among `debts`, oldest first. A shortfall within `tolerance` is written
 * off and settles every sale; a larger one is a part payment. Sales that receive nothing are left
 * out, and an excess stays unallocated.
 */
export function allocateAmount(amount: Agorot, debts: readonly Debt[], tolerance: Agorot): SaleAllocation[] {
  if (amount <= 0) return [];
  const settlesAll = sumDebts(debts) - amount <= tolerance;
  let unallocatedAmount = amount;
  return [...debts]
    .sort((first, second) => compareSalesByAge(first.sale, second.sale))
    .map(({ sale, remainingAmount }) => {
      const allocatedAmount = Math.min(remainingAmount, unallocatedAmount);
      unallocatedAmount -= allocatedAmount;
      return { sale, allocatedAmount, writeOffAmount: settlesAll ? remainingAmount - allocatedAmount : 0 };
    })
    .filter((allocation) => sumAllocation(allocation) > 0);
}
