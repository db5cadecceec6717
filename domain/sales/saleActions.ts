import { getRemainingAmount } from '../ledger/balances';
import { markDeleted, mergeChanges, type ActionContext } from '../ledger/changes';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import { releaseSaleMatches, removeSalePayments } from '../ledger/release';
import { removeUnsupportedAliases } from '../review/payerAliases';
import { createPayment } from './payments';

export interface ClassificationInput {
  saleId: string;
  method: 'Cash' | 'Wallet';
  /** True records a payment of the remaining amount, on the sale's date. */
  isReceived: boolean;
}

/** Removes the sale's matches and the payer aliases that only they support. */
export function releaseSale(ledger: Ledger, saleId: string): ChangeSet {
  const release = releaseSaleMatches(ledger, [saleId]);
  return mergeChanges(release, removeUnsupportedAliases(ledger, release));
}

function removeSettlements(ledger: Ledger, saleId: string): ChangeSet {
  return mergeChanges(releaseSale(ledger, saleId), removeSalePayments(ledger, [saleId]));
}

/** Also releases the sale's bank lines and removes its payments. */
export function cancelSale(ledger: Ledger, saleId: string): ChangeSet {
  const sale = ledger.sales.get(saleId);
  if (!sale || sale.cancelled) return {};
  return mergeChanges({ sales: [{ ...sale, cancelled: true }] }, removeSettlements(ledger, saleId));
}

/** Reopens a cancelled sale. What the cancellation released or removed does not return. */
export function restoreSale(ledger: Ledger, saleId: string): ChangeSet {
  const sale = ledger.sales.get(saleId);
  return sale?.cancelled ? { sales: [{ ...sale, cancelled: false }] } : {};
}

/** Also releases the sale's bank lines and removes its payments. */
export function deleteSale(ledger: Ledger, saleId: string): ChangeSet {
  const sale = ledger.sales.get(saleId);
  return sale ? mergeChanges({ sales: [markDeleted(sale)] }, removeSettlements(ledger, saleId)) : {};
}

export function classifySale(
  ledger: Ledger,
  { saleId, method, isReceived }: ClassificationInput,
  context: ActionContext,
): ChangeSet {
  const sale = ledger.sales.get(saleId);
  if (!sale || sale.cancelled) return {};
  const amount = isReceived ? getRemainingAmount(ledger, saleId) : 0;
  return {
    sales: sale.method === method ? [] : [{ ...sale, method }],
    payments: amount > 0 ? [createPayment(saleId, { amount, method, date: sale.date }, context)] : [],
  };
}
