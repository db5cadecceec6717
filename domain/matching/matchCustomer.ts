import { resolveCustomerId } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import type { Match } from '../ledger/records';

/** The customer of the match's sale, after merges. Undefined if the sale is not in the ledger. */
export function getMatchCustomerId(ledger: Ledger, { saleId }: Match): string | undefined {
  const sale = ledger.sales.get(saleId);
  return sale && resolveCustomerId(ledger, sale.customerId);
}
