import { appendToGroup, groupBy, sumBy } from '../collections';
import { resolveCustomerId } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import type { BankLine } from '../ledger/records';
import { getDayNumber } from './debtIndex';

/** The day numbers of the Bank and Wallet payments, by customer id and amount. */
type PaymentDays = ReadonlyMap<string, number[]>;

const caches = new WeakMap<Ledger, { version: string; paymentDays: PaymentDays }>();

/** A payment that was split over several sales counts with its whole amount. */
function indexPayments(ledger: Ledger): PaymentDays {
  const paymentDays = new Map<string, number[]>();
  const payments = ledger.payments.list().filter(({ method }) => method !== 'Cash');
  groupBy(payments, ({ createdAt }) => createdAt).forEach((parts) => {
    const [payment] = parts;
    const sale = payment && ledger.sales.get(payment.saleId);
    if (!sale) return;
    const key = `${resolveCustomerId(ledger, sale.customerId)} ${sumBy(parts, ({ amount }) => amount)}`;
    appendToGroup(paymentDays, key, getDayNumber(payment.date));
  });
  return paymentDays;
}

function getPaymentDays(ledger: Ledger): PaymentDays {
  const version = `${ledger.payments.revision} ${ledger.sales.revision} ${ledger.customers.revision}`;
  const cache = caches.get(ledger);
  if (cache?.version === version) return cache.paymentDays;
  const paymentDays = indexPayments(ledger);
  caches.set(ledger, { version, paymentDays });
  return paymentDays;
}

/**
 * Returns a test of whether the merchant has recorded the line's amount by hand for the customer,
 * within the window. Matching such a line with another sale would count the money twice.
 */
export function createRecordedPaymentTest(ledger: Ledger): (line: BankLine, customerId: string) => boolean {
  const paymentDays = getPaymentDays(ledger);
  const { dateWindowDays } = getSettings(ledger);
  return ({ amount, date }, customerId) =>
    paymentDays.size > 0 &&
    (paymentDays.get(`${customerId} ${amount}`) ?? []).some(
      (dayNumber) => Math.abs(dayNumber - getDayNumber(date)) <= dateWindowDays,
    );
}
