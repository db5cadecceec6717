import { getRemainingAmount } from '../ledger/balances';
import type { Ledger } from '../ledger/ledger';
import type { Sale } from '../ledger/records';
import { listStatementEntries, type StatementEntry } from './statement';

export interface CustomerAccount {
  history: StatementEntry[];
  /** Open sales oldest first, which is the order that payments settle them in. Paid sales newest first. */
  sales: Record<'Open' | 'Paid', Sale[]>;
}

export function getCustomerAccount(ledger: Ledger, customerId: string): CustomerAccount {
  const history = listStatementEntries(ledger, customerId);
  const sales: CustomerAccount['sales'] = { Open: [], Paid: [] };
  for (const { source } of history) {
    if (source.kind !== 'sale') continue;
    sales[getRemainingAmount(ledger, source.sale.id) > 0 ? 'Open' : 'Paid'].push(source.sale);
  }
  sales.Paid.reverse();
  return { history, sales };
}
