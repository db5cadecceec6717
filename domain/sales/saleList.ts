import { compareStrings, groupBy, memoize, sumBy } from '../collections';
import { createCustomerFilter } from '../customers/customerSearch';
import { getMonth } from '../dates';
import { getRemainingAmount, getSaleStatus, listCustomerSales } from '../ledger/balances';
import { getCustomer, listCustomers } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import type { Agorot, CalendarDate, CalendarMonth, PaymentMethod, Sale, SaleStatus } from '../ledger/records';
import { foldText } from '../names/normalizeName';

/** A sale with what its row shows. */
export interface SaleSummary {
  sale: Sale;
  /** Null until a sync has delivered the customer. */
  customerName: string | null;
  status: SaleStatus;
  remainingAmount: Agorot;
}

export interface SaleFilter {
  /** Part of the customer's name or phone, or of the reference. */
  query: string;
  status: SaleStatus | null;
  method: PaymentMethod | null;
}

export interface SaleDay {
  date: CalendarDate;
  /** The sum of `sales`, without the cancelled ones. */
  amount: Agorot;
  sales: Sale[];
}

export interface SaleList {
  /** Newest first, as are the sales of each day. */
  days: SaleDay[];
  /** How many sales each status would list under the same query and method. */
  countsByStatus: Record<SaleStatus, number>;
}

export function summarizeSale(ledger: Ledger, sale: Sale): SaleSummary {
  return {
    sale,
    customerName: getCustomer(ledger, sale.customerId)?.name ?? null,
    status: getSaleStatus(ledger, sale),
    remainingAmount: getRemainingAmount(ledger, sale.id),
  };
}

/** The sales of one import share `createdAt`, and their references usually count upwards. */
function compareNewestFirst(first: Sale, second: Sale): number {
  return (
    compareStrings(second.date, first.date) ||
    second.createdAt - first.createdAt ||
    compareStrings(second.reference ?? '', first.reference ?? '') ||
    compareStrings(second.id, first.id)
  );
}

/** Newest first. Sort once, then call `filterSales` for each keystroke. */
export function listMonthSales(ledger: Ledger, month: CalendarMonth): Sale[] {
  return ledger.sales.listBy('month', month).sort(compareNewestFirst);
}

const foldedReferences = new WeakMap<Sale, string>();

function getFoldedReference(sale: Sale): string {
  if (sale.reference === null) return '';
  const foldedReference = foldedReferences.get(sale) ?? foldText(sale.reference);
  foldedReferences.set(sale, foldedReference);
  return foldedReference;
}

function createQueryFilter(ledger: Ledger, query: string): (sale: Sale) => boolean {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return () => true;
  const isMatchingCustomer = createCustomerFilter(query);
  const isMatchingCustomerId = memoize((customerId: string) => {
    const customer = getCustomer(ledger, customerId);
    return customer !== undefined && isMatchingCustomer(customer);
  });
  return (sale) => isMatchingCustomerId(sale.customerId) || getFoldedReference(sale).includes(foldedQuery);
}

/** Groups the `sales` that pass `filter` by day, in their given order. */
export function filterSales(ledger: Ledger, sales: readonly Sale[], filter: SaleFilter): SaleList {
  const isMatchingQuery = createQueryFilter(ledger, filter.query);
  const countsByStatus = { Open: 0, Paid: 0, Cancelled: 0 };
  const listedSales: Sale[] = [];
  for (const sale of sales) {
    if ((filter.method && sale.method !== filter.method) || !isMatchingQuery(sale)) continue;
    const status = getSaleStatus(ledger, sale);
    countsByStatus[status] += 1;
    if (!filter.status || status === filter.status) listedSales.push(sale);
  }
  const days = Array.from(
    groupBy(listedSales, (sale) => sale.date),
    ([date, daySales]) => ({
      date,
      amount: sumBy(daySales, (sale) => (sale.cancelled ? 0 : sale.amount)),
      sales: daySales,
    }),
  );
  return { days, countsByStatus };
}

/** Above this many matching customers, a query is too vague to point at one month. */
const MAXIMUM_SEARCHED_CUSTOMER_COUNT = 50;

/** The latest month in which a customer found by `filter.query` has a sale that passes `filter`. */
export function findLatestResultMonth(ledger: Ledger, filter: SaleFilter): CalendarMonth | undefined {
  if (foldText(filter.query) === '') return undefined;
  const customers = listCustomers(ledger).filter(createCustomerFilter(filter.query));
  if (customers.length > MAXIMUM_SEARCHED_CUSTOMER_COUNT) return undefined;
  const sales = customers.flatMap(({ id }) => listCustomerSales(ledger, id)).sort(compareNewestFirst);
  const [latestDay] = filterSales(ledger, sales, filter).days;
  return latestDay && getMonth(latestDay.date);
}
