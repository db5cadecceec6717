import { getRemainingAmount, getUnallocatedAmount } from '../ledger/balances';
import type { Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import type { Agorot, BankLine } from '../ledger/records';
import { allocateAmount, type SaleAllocation } from '../matching/allocation';

/** One bank line and the sales that the merchant chose for it. */
export interface Link {
  bankLineId: string;
  saleIds: readonly string[];
}

export interface LinkAllocation extends SaleAllocation {
  line: BankLine;
}

/**
 * Allocates each link in order, from what the earlier ones leave. A shortfall is written off only
 * by a sale's last link, since a later transfer may still cover it. Missing records are skipped.
 */
export function planLinks(ledger: Ledger, links: readonly Link[]): LinkAllocation[] {
  const { amountTolerance } = getSettings(ledger);
  const lastLinkBySaleId = new Map(links.flatMap((link) => link.saleIds.map((id) => [id, link] as const)));
  const remainingAmounts = new Map<string, Agorot>();
  const unallocatedAmounts = new Map<string, Agorot>();
  const getRemaining = (id: string): Agorot => remainingAmounts.get(id) ?? getRemainingAmount(ledger, id);
  const getUnallocated = (id: string): Agorot =>
    unallocatedAmounts.get(id) ?? getUnallocatedAmount(ledger, id);

  const allocations: LinkAllocation[] = [];
  for (const link of links) {
    const line = ledger.bankLines.get(link.bankLineId);
    if (!line) continue;
    const debts = [...new Set(link.saleIds)].flatMap((id) => {
      const sale = ledger.sales.get(id);
      return sale ? [{ sale, remainingAmount: getRemaining(id) }] : [];
    });
    const isLastLink = link.saleIds.every((id) => lastLinkBySaleId.get(id) === link);
    for (const allocation of allocateAmount(
      getUnallocated(line.id),
      debts,
      isLastLink ? amountTolerance : 0,
    )) {
      const { sale, allocatedAmount, writeOffAmount } = allocation;
      remainingAmounts.set(sale.id, getRemaining(sale.id) - allocatedAmount - writeOffAmount);
      unallocatedAmounts.set(line.id, getUnallocated(line.id) - allocatedAmount);
      allocations.push({ ...allocation, line });
    }
  }
  return allocations;
}
