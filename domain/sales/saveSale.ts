import { createCustomer } from '../customers/customerActions';
import { createMetadata, mergeChanges, type ActionContext } from '../ledger/changes';
import { resolveCustomerId } from '../ledger/customerIdentity';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import type { Customer, Payment, Sale } from '../ledger/records';
import { createPayment } from './payments';
import { releaseSale } from './saleActions';
import { getMinimumAmount, type SaleCustomer, type SaleInput } from './saleForm';

/** The sale's `customerId`, and the customer record to store with the sale, if any. */
function saveCustomer(
  ledger: Ledger,
  customer: SaleCustomer,
  context: ActionContext,
): { customerId: string; customers: Customer[] } {
  if (customer.kind === 'new') {
    const newCustomer = createCustomer(customer, context);
    return { customerId: newCustomer.id, customers: [newCustomer] };
  }
  const { customerId, phone } = customer;
  const existingCustomer = ledger.customers.get(customerId);
  return { customerId, customers: existingCustomer && phone ? [{ ...existingCustomer, phone }] : [] };
}

export function createSale(ledger: Ledger, input: SaleInput, context: ActionContext): ChangeSet {
  const { customer, isPaidNow, ...fields } = input;
  const { customerId, customers } = saveCustomer(ledger, customer, context);
  const sale: Sale = {
    ...createMetadata(context.createId()),
    ...fields,
    customerId,
    currency: 'ILS',
    cancelled: false,
    source: 'Manual',
    importBatchId: null,
    rowHash: null,
    createdAt: context.now,
  };
  return { customers, sales: [sale], payments: isPaidNow ? [createPayment(sale.id, sale, context)] : [] };
}

/** True if `input` changes the amount or the customer, on which the sale's matches depend. */
export function isReleasingEdit(ledger: Ledger, sale: Sale, { amount, customer }: SaleInput): boolean {
  return (
    amount !== sale.amount ||
    customer.kind === 'new' ||
    resolveCustomerId(ledger, customer.customerId) !== resolveCustomerId(ledger, sale.customerId)
  );
}

/** A "paid now" payment was created with its sale, so it follows a corrected date or method. */
function updatePaidNowPayments(ledger: Ledger, sale: Sale, { date, method }: SaleInput): Payment[] {
  if (date === sale.date && method === sale.method) return [];
  return ledger.payments
    .listBy('saleId', sale.id)
    .filter((payment) => payment.createdAt === sale.createdAt)
    .map((payment) => ({ ...payment, date, method }));
}

/** Recorded payments stay with the sale. Throws if it is gone or they exceed `input.amount`. */
export function editSale(
  ledger: Ledger,
  saleId: string,
  input: SaleInput,
  context: ActionContext,
): ChangeSet {
  const sale = ledger.sales.get(saleId);
  if (!sale) throw new Error(`saleId ${saleId} is not in the ledger`);
  const { amount, date, method, reference, note } = input;
  const minimumAmount = getMinimumAmount(ledger, sale);
  if (amount < minimumAmount) throw new RangeError(`amount ${amount} is below the paid ${minimumAmount}`);

  const { customerId, customers } = saveCustomer(ledger, input.customer, context);
  return mergeChanges(
    {
      customers,
      sales: [{ ...sale, customerId, amount, date, method, reference, note }],
      payments: updatePaidNowPayments(ledger, sale, input),
    },
    isReleasingEdit(ledger, sale, input) ? releaseSale(ledger, saleId) : {},
  );
}
