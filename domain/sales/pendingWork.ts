import { extendToWholeMonths, type Period } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { BankLine, CalendarDate, ImportBatch } from '../ledger/records';
import { listSettlementConflicts } from '../review/settlementConflicts';
import { getPendingSuggestions } from '../review/suggestions';

/** Items that wait for the merchant, and the whole months that hold their bank lines. */
export interface PendingItems {
  count: number;
  period: Period;
}

export interface PendingWork {
  suggestions: PendingItems | null;
  conflicts: PendingItems | null;
  /** The bank statement that reaches furthest. */
  latestStatement: (ImportBatch & { endDate: CalendarDate }) | null;
}

function summarizeItems(items: readonly { line: BankLine }[]): PendingItems | null {
  const dates = [...new Set(items.map(({ line }) => line.date))].sort();
  const [startDate] = dates;
  if (!startDate) return null;
  return {
    count: items.length,
    period: extendToWholeMonths({ startDate, endDate: dates.at(-1) ?? startDate }),
  };
}

function findLatestStatement(ledger: Ledger): PendingWork['latestStatement'] {
  let latest: PendingWork['latestStatement'] = null;
  for (const batch of ledger.importBatches.list()) {
    const { kind, endDate } = batch;
    if (kind === 'Bank' && endDate && (!latest || endDate > latest.endDate)) latest = { ...batch, endDate };
  }
  return latest;
}

export function getPendingWork(ledger: Ledger): PendingWork {
  return {
    suggestions: summarizeItems([...getPendingSuggestions(ledger).values()]),
    conflicts: summarizeItems(listSettlementConflicts(ledger)),
    latestStatement: findLatestStatement(ledger),
  };
}
