import { getMonthPeriod } from '@/domain/dates';
import { getBankLineStatus, getSaleStatus } from '@/domain/ledger/balances';
import { runMatching } from '@/domain/matching/runMatching';

import { openCommandStore, UsageError, type Command } from './command';

const CALENDAR_MONTH = /^\d{4}-(0[1-9]|1[0-2])$/;

/** `reconcile YYYY-MM`: runs matching for that month and prints the whole ledger. */
export const runCommand: Command = async ([month = ''], options) => {
  if (!CALENDAR_MONTH.test(month)) throw new UsageError('usage: reconcile YYYY-MM --store PATH');
  const store = await openCommandStore(options);
  await store.commit((ledger, context) => runMatching(ledger, getMonthPeriod(month), context), 'automatic');

  const { ledger } = store;
  return {
    sales: ledger.sales.list().map((sale) => ({ ...sale, status: getSaleStatus(ledger, sale) })),
    bankLines: ledger.bankLines.list().map((line) => ({ ...line, status: getBankLineStatus(ledger, line) })),
    matches: ledger.matches.list(),
  };
};
