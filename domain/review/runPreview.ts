import { sumBy } from '../collections';
import { addDays, getMonthPeriod, isInPeriod, type Period } from '../dates';
import {
  getBankLineStatus,
  listOpenSales,
  listUnallocatedLines,
  sumRemainingAmounts,
} from '../ledger/balances';
import type { Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import { listInPeriod } from '../ledger/periods';
import type { Agorot } from '../ledger/records';
import { isPayableByTransfer } from '../matching/debtIndex';
import { countLinesInOtherMonths, type MonthCount } from './results';
import { getPendingSuggestions, selectUnmatchedLines } from './suggestions';

/** What a matching run of one period would work on. */
export interface RunPreview {
  /** The period's lines in any status. */
  lineCount: number;
  matchedLineCount: number;
  suggestionCount: number;
  /** As on Home and Results, without the lines that have a pending suggestion. */
  unmatchedLineCount: number;
  unmatchedAmount: Agorot;
  /** The Open Bank and Wallet sales, from any month, that a transfer of the period could pay. */
  openSaleCount: number;
  openAmount: Agorot;
  /** The unmatched lines that the run would leave out, newest month first. */
  otherMonths: MonthCount[];
}

export function getRunPreview(ledger: Ledger, period: Period): RunPreview {
  const suggestions = getPendingSuggestions(ledger);
  const lines = listInPeriod(ledger.bankLines, period);
  const allUnmatchedLines = selectUnmatchedLines(ledger, listUnallocatedLines(ledger));
  const unmatchedLines = allUnmatchedLines.filter((line) => isInPeriod(line.date, period));
  const lastSaleDate = addDays(period.endDate, getSettings(ledger).dateWindowDays);
  const openSales = listOpenSales(ledger).filter(
    (sale) => isPayableByTransfer(sale) && sale.date <= lastSaleDate,
  );
  return {
    lineCount: lines.length,
    matchedLineCount: lines.filter((line) => getBankLineStatus(ledger, line) === 'Matched').length,
    suggestionCount: lines.filter((line) => suggestions.has(line.id)).length,
    unmatchedLineCount: unmatchedLines.length,
    unmatchedAmount: sumBy(unmatchedLines, (line) => line.amount),
    openSaleCount: openSales.length,
    openAmount: sumRemainingAmounts(ledger, openSales),
    otherMonths: countLinesInOtherMonths(allUnmatchedLines, period),
  };
}

/** The shortest period that covers `period` and every month of `monthCounts`. */
export function extendPeriod(period: Period, monthCounts: readonly MonthCount[]): Period {
  let { startDate, endDate } = period;
  for (const { month } of monthCounts) {
    const monthPeriod = getMonthPeriod(month);
    if (monthPeriod.startDate < startDate) startDate = monthPeriod.startDate;
    if (monthPeriod.endDate > endDate) endDate = monthPeriod.endDate;
  }
  return { startDate, endDate };
}
