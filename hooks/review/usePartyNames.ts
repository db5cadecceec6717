import { useCallback } from 'react';

import { t } from '@/core/i18n/translate';
import { getCustomer } from '@/domain/ledger/customerIdentity';
import type { Ledger } from '@/domain/ledger/ledger';
import type { BankLine, Sale } from '@/domain/ledger/records';
import { getLinePayer } from '@/domain/matching/linePayer';

import { useLedgerSelector } from '../useLedgerSelector';

/** The name of a sale's customer or of a bank line's payer. */
export function getPartyName(ledger: Ledger, record: Sale | BankLine): string {
  return 'customerId' in record
    ? (getCustomer(ledger, record.customerId)?.name ?? t('common.unknownCustomer'))
    : getLinePayer(ledger, record).displayText || t('review.line.noDescription');
}

export function usePartyName(record: Sale | BankLine): string {
  return useLedgerSelector(useCallback((ledger: Ledger) => getPartyName(ledger, record), [record]));
}

/** The customer's name if `sales` have one customer, otherwise the number of customers. */
export function useCustomersLabel(sales: readonly Sale[]): string {
  return useLedgerSelector(
    useCallback(
      (ledger: Ledger) => {
        const customers = [...new Set(sales.map((sale) => getCustomer(ledger, sale.customerId)))];
        if (customers.length > 1) return t('common.counts.customers', { count: customers.length });
        return customers[0]?.name ?? t('common.unknownCustomer');
      },
      [sales],
    ),
  );
}
