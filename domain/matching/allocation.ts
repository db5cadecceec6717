import { sumBy } from '../collections';
import { compareSalesByAge } from '../ledger/balances';
import type { Allocation } from '../ledger/conflicts';
import type { Agorot, Sale } from '../ledger/records';

export interface SaleAllocation extends Allocation {
  sale: Sale;
}

/** A sale and the amount that it still owes. */
export interface Debt {
  sale: Sale;
  remainingAmount: Agorot;
}

/**
 * Divides `transferAmount` among `debts`, oldest first. A shortfall within `tolerance` is written
 * off and settles every sale; a larger one is a part payment. Sales that receive nothing are left
 * out, and an excess stays unallocated.
 */
export function allocateAmount(
  transferAmount: Agorot,
  debts: readonly Debt[],
  tolerance: Agorot,
): SaleAllocation[] {
  if (transferAmount <= 0) return [];
  const settlesAll = sumBy(debts, (debt) => debt.remainingAmount) - transferAmount <= tolerance;
  let unallocatedAmount = transferAmount;
  return [...debts]
    .sort((first, second) => compareSalesByAge(first.sale, second.sale))
    .map(({ sale, remainingAmount }) => {
      const allocatedAmount = Math.min(remainingAmount, unallocatedAmount);
      unallocatedAmount -= allocatedAmount;
      return { sale, allocatedAmount, writeOffAmount: settlesAll ? remainingAmount - allocatedAmount : 0 };
    })
    .filter(({ allocatedAmount, writeOffAmount }) => allocatedAmount + writeOffAmount > 0);
}
