import { useCallback, useMemo, useState } from 'react';

import type { Ledger } from '@/domain/ledger/ledger';
import { getCustomerAccount, type CustomerAccount } from '@/domain/statement/customerAccount';
import { buildStatement, type Statement } from '@/domain/statement/statement';
import {
  getStatementStartDate,
  selectDefaultPeriod,
  type StatementPeriod,
} from '@/domain/statement/statementPeriods';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

export interface AccountView extends CustomerAccount {
  period: StatementPeriod;
  statement: Statement;
}

/** `account` is null in the first frame, so that the balance paints before years of history are read. */
export function useCustomerAccount(customerId: string): {
  account: AccountView | null;
  setPeriod: (period: StatementPeriod) => void;
} {
  const today = useToday();
  const [chosenPeriod, setPeriod] = useState<StatementPeriod | null>(null);
  const hasPainted = useHasPainted();
  const customerAccount = useLedgerSelector(
    useCallback(
      (ledger: Ledger) => (hasPainted ? getCustomerAccount(ledger, customerId) : null),
      [customerId, hasPainted],
    ),
  );

  const account = useMemo(() => {
    if (!customerAccount) return null;
    const period = chosenPeriod ?? selectDefaultPeriod(customerAccount.history, today);
    const statement = buildStatement(customerAccount.history, getStatementStartDate(period, today));
    return { ...customerAccount, period, statement };
  }, [chosenPeriod, customerAccount, today]);

  return { account, setPeriod };
}
