import { getRemainingAmount, listCustomerSales, sumRemainingAmounts } from '../ledger/balances';
import { createMetadata, markDeleted, type ActionContext } from '../ledger/changes';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import type { Agorot, CalendarDate, Payment, PaymentMethod, Sale } from '../ledger/records';
import { allocateAmount } from '../matching/allocation';

export interface PaymentInput {
  amount: Agorot;
  method: PaymentMethod;
  /** Defaults to today. */
  date?: CalendarDate;
}

export function createPayment(saleId: string, input: PaymentInput, context: ActionContext): Payment {
  return {
    ...createMetadata(context.createId()),
    saleId,
    amount: input.amount,
    date: input.date ?? context.today,
    method: input.method,
    createdAt: context.now,
  };
}

/** Pays `sales`, oldest first. */
function allocatePayment(
  ledger: Ledger,
  sales: readonly Sale[],
  input: PaymentInput,
  context: ActionContext,
): ChangeSet {
  const remainingAmount = sumRemainingAmounts(ledger, sales);
  if (!Number.isInteger(input.amount) || input.amount <= 0 || input.amount > remainingAmount) {
    throw new RangeError(`amount must be an integer from 1 to ${remainingAmount}, got ${input.amount}`);
  }
  const debts = sales.map((sale) => ({ sale, remainingAmount: getRemainingAmount(ledger, sale.id) }));
  return {
    payments: allocateAmount(input.amount, debts, 0).map(({ sale, allocatedAmount }) =>
      createPayment(sale.id, { ...input, amount: allocatedAmount }, context),
    ),
  };
}

/** Pays the customer's Open sales, oldest first. Throws if `amount` exceeds their balance. */
export function recordCustomerPayment(
  ledger: Ledger,
  input: PaymentInput & { customerId: string },
  context: ActionContext,
): ChangeSet {
  return allocatePayment(ledger, listCustomerSales(ledger, input.customerId), input, context);
}

/** Throws if `amount` exceeds the sale's remaining amount. */
export function recordSalePayment(
  ledger: Ledger,
  input: PaymentInput & { saleId: string },
  context: ActionContext,
): ChangeSet {
  const sale = ledger.sales.get(input.saleId);
  return allocatePayment(ledger, sale ? [sale] : [], input, context);
}

/** The payments that were recorded in one action with `paymentId`, including it: one per sale. */
export function listPaymentGroup(ledger: Ledger, paymentId: string): Payment[] {
  const payment = ledger.payments.get(paymentId);
  const sale = payment && ledger.sales.get(payment.saleId);
  if (!payment || !sale) return [];
  return listCustomerSales(ledger, sale.customerId)
    .flatMap(({ id }) => ledger.payments.listBy('saleId', id))
    .filter(({ createdAt }) => createdAt === payment.createdAt);
}

/** Removes `paymentId` and the payments that were recorded in one action with it. */
export function removePayment(ledger: Ledger, paymentId: string): ChangeSet {
  return { payments: listPaymentGroup(ledger, paymentId).map(markDeleted) };
}
