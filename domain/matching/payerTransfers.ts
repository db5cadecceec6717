import { addToTotal, compareStrings, groupBy, memoize } from '../collections';
import type { Agorot } from '../ledger/records';
import type { Transfer } from './transfers';

/** What a transfer costs a customer whose sales it does not fit. */
const MISMATCH_BITS = 1;
/** The caps keep one coincidence, or a busy customer who fits every round amount, from deciding alone. */
const MAXIMUM_TRANSFER_BITS = 5;
const MAXIMUM_TOTAL_BITS = 8;
/** A payer pays for one customer, and rarely for two or three. */
const BEST_CUSTOMER_COUNT = 3;

/** A description that names no payer has nothing in common with another. */
function getPayerKey({ payer, line }: Transfer): string {
  return payer.keys[0] ?? line.id;
}

/**
 * What one payer's transfers say about each other. If several fit the sales of one customer, the
 * payer pays for that customer, whatever the names are.
 */
export class PayerTransfers {
  private readonly transfersByPayer: Map<string, Transfer[]>;
  /** By customer id: the evidence from one transfer, and its sum over a payer's transfers. */
  private readonly fitsByTransfer = new Map<Transfer, Map<string, number>>();
  private readonly fitsByPayer = new Map<string, Map<string, number>>();

  constructor(transfers: readonly Transfer[]) {
    this.transfersByPayer = groupBy(transfers, getPayerKey);
  }

  countOthers(transfer: Transfer): number {
    return (this.transfersByPayer.get(getPayerKey(transfer))?.length ?? 1) - 1;
  }

  private readonly groupByAmount = memoize((payerKey: string) =>
    groupBy(this.transfersByPayer.get(payerKey) ?? [], (transfer) => transfer.amount),
  );

  hasOtherWithAmount(transfer: Transfer, amount: Agorot): boolean {
    if (this.countOthers(transfer) === 0) return false;
    const transfers = this.groupByAmount(getPayerKey(transfer)).get(amount) ?? [];
    return transfers.some((other) => other !== transfer);
  }

  /** Records how well `transfer` fits each customer's sales. Add every fit before the first lookup. */
  addFits(transfer: Transfer, fits: readonly { customerId: string; paymentBits: number }[]): void {
    const ownFits = new Map<string, number>();
    const payerFits = this.fitsByPayer.get(getPayerKey(transfer)) ?? new Map<string, number>();
    for (const { customerId, paymentBits } of fits) {
      const bits = Math.max(0, Math.min(MAXIMUM_TRANSFER_BITS, paymentBits) + MISMATCH_BITS);
      ownFits.set(customerId, bits);
      addToTotal(payerFits, customerId, bits);
    }
    this.fitsByTransfer.set(transfer, ownFits);
    this.fitsByPayer.set(getPayerKey(transfer), payerFits);
  }

  /** The evidence from the payer's other transfers that `transfer` pays the customer. */
  getSupportBits(transfer: Transfer, customerId: string): number {
    const totalBits = this.fitsByPayer.get(getPayerKey(transfer))?.get(customerId) ?? 0;
    const ownBits = this.fitsByTransfer.get(transfer)?.get(customerId) ?? 0;
    const bits = totalBits - ownBits - MISMATCH_BITS * this.countOthers(transfer);
    return Math.max(0, Math.min(MAXIMUM_TOTAL_BITS, bits));
  }

  private readonly listPayerCustomerIds = memoize((payerKey: string) =>
    [...(this.fitsByPayer.get(payerKey) ?? [])]
      .sort((first, second) => second[1] - first[1] || compareStrings(first[0], second[0]))
      .slice(0, BEST_CUSTOMER_COUNT)
      .map(([customerId]) => customerId),
  );

  /** The ids of the customers whom the payer's transfers fit best. */
  listBestCustomerIds(transfer: Transfer): readonly string[] {
    return this.fitsByTransfer.has(transfer) ? this.listPayerCustomerIds(getPayerKey(transfer)) : [];
  }
}
