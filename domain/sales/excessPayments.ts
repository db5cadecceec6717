import { compareStrings, sumBy } from '../collections';
import { getRemainingAmount, listCustomerSales } from '../ledger/balances';
import { createMetadata, markDeleted } from '../ledger/changes';
import { deriveMatchId } from '../ledger/ids';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import { isTombstone, type Agorot, type Payment } from '../ledger/records';
import { listSettlements } from '../ledger/settlements';
import { allocateAmount } from '../matching/allocation';

/** A payment that counts for less than its amount, because another phone paid, cancelled or deleted its sale. */
export interface ExcessPayment {
  payment: Payment;
  customerId: string;
  excessAmount: Agorot;
}

function listSaleExcessPayments(ledger: Ledger, saleId: string): ExcessPayment[] {
  const sale = ledger.sales.getStored(saleId);
  // A sale that has not arrived yet is resolved by the rest of the sync.
  if (!sale || isTombstone(sale)) return [];
  const settlements = sale.deleted ? [] : listSettlements(ledger, sale);
  return ledger.payments.listBy('saleId', saleId).flatMap((payment) => {
    const settlement = settlements.find((item) => item.kind === 'payment' && item.payment === payment);
    const excessAmount = payment.amount - (settlement?.amount ?? 0);
    return excessAmount > 0 ? [{ payment, customerId: sale.customerId, excessAmount }] : [];
  });
}

/** In the same order on every phone. */
export function listExcessPayments(ledger: Ledger): ExcessPayment[] {
  return [...ledger.saleNetAmounts.negativeIds]
    .flatMap((saleId) => listSaleExcessPayments(ledger, saleId))
    .sort((first, second) => compareStrings(first.payment.id, second.payment.id));
}

function findExcessPayment(ledger: Ledger, paymentId: string): ExcessPayment | undefined {
  return listExcessPayments(ledger).find(({ payment }) => payment.id === paymentId);
}

function reducePayment(payment: Payment, amount: Agorot): Payment {
  return amount === payment.amount ? markDeleted(payment) : { ...payment, amount: payment.amount - amount };
}

/** For money that was recorded twice or returned. No balance changes. */
export function discardExcessPayment(ledger: Ledger, paymentId: string): ChangeSet {
  const excess = findExcessPayment(ledger, paymentId);
  return excess ? { payments: [reducePayment(excess.payment, excess.excessAmount)] } : {};
}

/** Pays the customer's Open sales, oldest first. What exceeds their balance remains an excess. */
export function moveExcessPayment(ledger: Ledger, paymentId: string): ChangeSet {
  const excess = findExcessPayment(ledger, paymentId);
  if (!excess) return {};
  const { payment, customerId, excessAmount } = excess;
  const debts = listCustomerSales(ledger, customerId).map((sale) => ({
    sale,
    remainingAmount: getRemainingAmount(ledger, sale.id),
  }));
  const allocations = allocateAmount(excessAmount, debts, 0);
  if (allocations.length === 0) return {};

  const movedPayments = allocations.map(({ sale, allocatedAmount }): Payment => {
    // A derived id keeps two phones that both move the payment from crediting it twice.
    const id = deriveMatchId(sale.id, payment.id);
    const amount = allocatedAmount + (ledger.payments.get(id)?.amount ?? 0);
    return { ...payment, ...createMetadata(id), saleId: sale.id, amount };
  });
  const movedAmount = sumBy(allocations, ({ allocatedAmount }) => allocatedAmount);
  return { payments: [reducePayment(payment, movedAmount), ...movedPayments] };
}
