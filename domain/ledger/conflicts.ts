import { addToTotal, compareStrings, sumBy } from '../collections';
import type { Ledger } from './ledger';
import type { Agorot, Match } from './records';

export type Allocation = Pick<Match, 'allocatedAmount' | 'writeOffAmount'>;

/**
 * Two offline phones can confirm more than a sale or a bank line holds. The records stay as they
 * are, and every phone derives this same correction from them.
 */
export interface ConflictResolution {
  /** By match id: what counts of each confirmed match that does not fit in full. */
  allocations: Map<string, Allocation>;
  /** By sale id and by bank line id: the stored amounts that do not count. */
  saleRefunds: Map<string, Agorot>;
  bankLineRefunds: Map<string, Agorot>;
}

/** What an allocation settles of its sale. */
export function sumAllocation({ allocatedAmount, writeOffAmount }: Allocation): Agorot {
  return allocatedAmount + writeOffAmount;
}

/** The sale's recorded payments. Those of two phones can exceed its amount. */
export function sumSalePayments(ledger: Ledger, saleId: string): Agorot {
  return sumBy(ledger.payments.listBy('saleId', saleId), (payment) => payment.amount);
}

/** Manual matches first, then the newest, so that a new link takes effect as the merchant made it. */
function compareMatchPriority(first: Match, second: Match): number {
  return (
    Number(second.matchedBy === 'Manual') - Number(first.matchedBy === 'Manual') ||
    second.createdAt - first.createdAt ||
    compareStrings(first.id, second.id)
  );
}

function listContestedMatches(ledger: Ledger): Match[] {
  const matches = new Set([
    ...[...ledger.saleNetAmounts.negativeIds].flatMap((id) => ledger.matches.listBy('saleId', id)),
    ...[...ledger.bankLineNetAmounts.negativeIds].flatMap((id) => ledger.matches.listBy('bankLineId', id)),
  ]);
  return [...matches].filter((match) => match.state === 'Confirmed').sort(compareMatchPriority);
}

/** Recorded payments stand, so matches share only what those leave. */
function getSaleCapacity(ledger: Ledger, saleId: string): Agorot {
  const sale = ledger.sales.get(saleId);
  if (!sale || sale.cancelled) return 0;
  return Math.max(0, sale.amount - sumSalePayments(ledger, saleId));
}

/** Grants the matches of over-allocated sales and bank lines their amounts, in priority order. */
export function resolveConflicts(ledger: Ledger): ConflictResolution {
  const resolution: ConflictResolution = {
    allocations: new Map(),
    saleRefunds: new Map(),
    bankLineRefunds: new Map(),
  };
  const saleCapacities = new Map<string, Agorot>();
  const lineCapacities = new Map<string, Agorot>();

  for (const match of listContestedMatches(ledger)) {
    const { saleId, bankLineId } = match;
    const saleCapacity = saleCapacities.get(saleId) ?? getSaleCapacity(ledger, saleId);
    const lineCapacity = lineCapacities.get(bankLineId) ?? ledger.bankLines.get(bankLineId)?.amount ?? 0;
    const allocatedAmount = Math.min(match.allocatedAmount, saleCapacity, lineCapacity);
    // A write-off was accepted for the whole transfer, so it lapses when the allocation is reduced.
    const writeOffAmount =
      allocatedAmount < match.allocatedAmount
        ? 0
        : Math.min(match.writeOffAmount, saleCapacity - allocatedAmount);
    saleCapacities.set(saleId, saleCapacity - allocatedAmount - writeOffAmount);
    lineCapacities.set(bankLineId, lineCapacity - allocatedAmount);

    const lineRefund = match.allocatedAmount - allocatedAmount;
    const saleRefund = lineRefund + match.writeOffAmount - writeOffAmount;
    if (saleRefund === 0) continue;
    resolution.allocations.set(match.id, { allocatedAmount, writeOffAmount });
    addToTotal(resolution.saleRefunds, saleId, saleRefund);
    addToTotal(resolution.bankLineRefunds, bankLineId, lineRefund);
  }
  return resolution;
}
