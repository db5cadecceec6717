import { sumBy } from '../collections';
import { compareSalesByAge, getRemainingAmount, getUnallocatedAmount } from '../ledger/balances';
import type { Allocation } from '../ledger/conflicts';
import type { Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import type { Agorot, BankLine, Sale } from '../ledger/records';

export interface SaleAllocation extends Allocation {
  sale: Sale;
}

/** A sale and the amount that it still owes. */
export interface Debt {
  sale: Sale;
  remainingAmount: Agorot;
}

/** Divides `transferAmount` among `debts`, oldest first. Sales that receive nothing are left out. */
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

/**
 * Divides what `line` has left among `sales`, oldest first. A shortfall within the tolerance is
 * written off and settles every sale; a larger one is a part payment. Sales that receive nothing
 * are left out, and an excess stays on the line.
 */
export function allocateTransfer(ledger: Ledger, line: BankLine, sales: readonly Sale[]): SaleAllocation[] {
  const debts = [...new Set(sales)].map((sale) => ({
    sale,
    remainingAmount: getRemainingAmount(ledger, sale.id),
  }));
  return allocateAmount(getUnallocatedAmount(ledger, line.id), debts, getSettings(ledger).amountTolerance);
}
