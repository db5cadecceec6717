import { addToTotal, compareStrings, groupBy } from '../collections';
import { getMonth, isInPeriod, type Period } from '../dates';
import {
  compareSalesByAge,
  getAllocation,
  getBankLineStatus,
  getRemainingAmount,
  getUnallocatedAmount,
  isEffectiveMatch,
  listUnallocatedLines,
} from '../ledger/balances';
import { resolveCustomerId } from '../ledger/customerIdentity';
import { memoizeByRevision, type Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import type { Agorot, BankLine, CalendarMonth, Match, Sale } from '../ledger/records';
import type { SaleAllocation } from '../matching/allocation';
import { listLinesByDate, listSalesByDate } from './periodRows';
import { getPendingSuggestions, type Suggestion } from './suggestions';

export const RESULTS_TABS = ['matched', 'suggested', 'unmatchedSales', 'unmatchedLines'] as const;

export type ResultsTab = (typeof RESULTS_TABS)[number];

/** Each line of the period is in exactly one of `matched`, `suggested`, `unmatchedLines` and `ignoredLines`. */
export interface Results {
  matched: BankLine[];
  /** Highest score first. Every other list is oldest first. */
  suggested: Suggestion[];
  /** The period's Open Bank sales that no pending suggestion names. */
  unmatchedSales: Sale[];
  unmatchedLines: BankLine[];
  ignoredLines: BankLine[];
  /** The lines of `matched` that have a leftover. */
  leftoverLines: BankLine[];
}

export interface LinkedSale extends SaleAllocation {
  match: Match;
}

export interface MonthCount {
  month: CalendarMonth;
  count: number;
}

/** Linear, since there are at most 101 scores. */
function sortByScore(suggestions: readonly Suggestion[]): Suggestion[] {
  return [...groupBy(suggestions, ({ matches }) => matches[0].score)]
    .sort(([firstScore], [secondScore]) => secondScore - firstScore)
    .flatMap(([, group]) => group);
}

/** What a Matched line has left beyond the tolerance, otherwise zero. */
export function getLeftoverAmount(ledger: Ledger, line: BankLine): Agorot {
  const amount = getUnallocatedAmount(ledger, line.id);
  return amount > 0 && amount < line.amount && amount > getSettings(ledger).amountTolerance ? amount : 0;
}

/** The sales that the line pays, oldest first. */
export function listLinkedSales(ledger: Ledger, bankLineId: string): LinkedSale[] {
  return ledger.matches
    .listBy('bankLineId', bankLineId)
    .flatMap((match) => {
      const sale = ledger.sales.get(match.saleId);
      if (!sale || !isEffectiveMatch(ledger, match)) return [];
      const { allocatedAmount, writeOffAmount } = getAllocation(ledger, match);
      return [{ match, sale, allocatedAmount, writeOffAmount }];
    })
    .sort((first, second) => compareSalesByAge(first.sale, second.sale));
}

/** For each customer, after merges, who has sent more than is linked to their sales: one such line. */
export const getLeftoverLinesByCustomer = memoizeByRevision((ledger): ReadonlyMap<string, BankLine> => {
  const lines = new Map<string, BankLine>();
  for (const line of listUnallocatedLines(ledger)) {
    if (getLeftoverAmount(ledger, line) === 0) continue;
    for (const { sale } of listLinkedSales(ledger, line.id))
      lines.set(resolveCustomerId(ledger, sale.customerId), line);
  }
  return lines;
});

function listUnmatchedSales(ledger: Ledger, period: Period): Sale[] {
  const suggestedSales = new Set<Sale>();
  getPendingSuggestions(ledger).forEach(({ sales }) => {
    for (const sale of sales) suggestedSales.add(sale);
  });
  return listSalesByDate(ledger.sales, period).filter(
    (sale) => sale.method === 'Bank' && !suggestedSales.has(sale) && getRemainingAmount(ledger, sale.id) > 0,
  );
}

export function getResults(ledger: Ledger, period: Period): Results {
  const pendingSuggestions = getPendingSuggestions(ledger);
  const results: Results = {
    matched: [],
    suggested: [],
    unmatchedSales: listUnmatchedSales(ledger, period),
    unmatchedLines: [],
    ignoredLines: [],
    leftoverLines: [],
  };
  for (const line of listLinesByDate(ledger.bankLines, period)) {
    const suggestion = pendingSuggestions.get(line.id);
    const status = getBankLineStatus(ledger, line);
    if (suggestion) results.suggested.push(suggestion);
    else if (status === 'Unmatched') results.unmatchedLines.push(line);
    else if (status === 'Ignored') results.ignoredLines.push(line);
    else {
      results.matched.push(line);
      if (getLeftoverAmount(ledger, line) > 0) results.leftoverLines.push(line);
    }
  }
  return { ...results, suggested: sortByScore(results.suggested) };
}

/** The tab to open on: suggestions if any wait, otherwise the first tab that has rows. */
export function getInitialTab(results: Results): ResultsTab {
  if (results.suggested.length > 0) return 'suggested';
  return RESULTS_TABS.find((tab) => results[tab].length > 0) ?? 'matched';
}

/** Counts the lines dated outside `period` by month, newest month first. */
export function countLinesInOtherMonths(lines: Iterable<BankLine>, period: Period): MonthCount[] {
  const counts = new Map<CalendarMonth, number>();
  for (const { date } of lines) {
    if (!isInPeriod(date, period)) addToTotal(counts, getMonth(date), 1);
  }
  return [...counts]
    .map(([month, count]) => ({ month, count }))
    .sort((first, second) => compareStrings(second.month, first.month));
}

export function countSuggestionsInOtherMonths(ledger: Ledger, period: Period): MonthCount[] {
  const lines = Array.from(getPendingSuggestions(ledger).values(), ({ line }) => line);
  return countLinesInOtherMonths(lines, period);
}
