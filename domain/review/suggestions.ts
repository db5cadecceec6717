import { groupBy, sumBy } from '../collections';
import {
  compareSalesByAge,
  getBankLineStatus,
  getRemainingAmount,
  getUnallocatedAmount,
} from '../ledger/balances';
import { resolveCustomerId } from '../ledger/customerIdentity';
import { memoizeByRevision, type Ledger } from '../ledger/ledger';
import { getSettings } from '../ledger/merchant';
import type { Agorot, BankLine, Match, Sale } from '../ledger/records';
import { listStoredSuggestions } from '../matching/matchChanges';
import type { MatchReason } from '../matching/reasons';

/** A bank line and the sales that it probably pays. */
export interface Suggestion {
  line: BankLine;
  /** One for each sale. They share their score, reasons and `createdAt`. */
  matches: [Match, ...Match[]];
  /** Oldest first. */
  sales: Sale[];
}

function isNonEmpty(matches: Match[]): matches is Suggestion['matches'] {
  return matches.length > 0;
}

/** Two phones can each suggest something for one line. The newer suggestion replaces the older. */
function selectNewestMatches(matches: Match[]): Match[] {
  if (matches.length < 2) return matches;
  const newestTime = Math.max(...matches.map((match) => match.createdAt));
  return matches.filter((match) => match.createdAt === newestTime);
}

/** A suggested sum loses a match when one of its sales is cancelled or deleted. */
function isIncompleteSum(ledger: Ledger, { reasons }: Match, excessAmount: Agorot): boolean {
  const hasReason = (reason: MatchReason): boolean => reasons.includes(reason);
  return (
    hasReason('sum_of_sales') &&
    !hasReason('overpayment') &&
    excessAmount > getSettings(ledger).amountTolerance
  );
}

/** Null if the line or one of the sales no longer holds the amount that was suggested for it. */
function buildSuggestion(ledger: Ledger, bankLineId: string, suggestedMatches: Match[]): Suggestion | null {
  const line = ledger.bankLines.get(bankLineId);
  const matches = selectNewestMatches(suggestedMatches);
  if (!line || line.ignored || !isNonEmpty(matches)) return null;
  const excessAmount =
    getUnallocatedAmount(ledger, line.id) - sumBy(matches, (match) => match.allocatedAmount);
  if (excessAmount < 0 || (excessAmount > 0 && isIncompleteSum(ledger, matches[0], excessAmount)))
    return null;

  const sales: Sale[] = [];
  for (const { saleId, allocatedAmount } of matches) {
    const sale = ledger.sales.get(saleId);
    if (!sale || getRemainingAmount(ledger, saleId) < Math.max(1, allocatedAmount)) return null;
    sales.push(sale);
  }
  return { line, matches, sales: sales.sort(compareSalesByAge) };
}

export function getPendingSuggestion(ledger: Ledger, bankLineId: string): Suggestion | null {
  return buildSuggestion(ledger, bankLineId, listStoredSuggestions(ledger, bankLineId));
}

/** The suggestions that wait for the merchant, by bank line id. Settled history adds no cost. */
export const getPendingSuggestions = memoizeByRevision((ledger): ReadonlyMap<string, Suggestion> => {
  const suggestions = new Map<string, Suggestion>();
  groupBy(ledger.matches.listBy('state', 'Suggested'), (match) => match.bankLineId).forEach(
    (matches, bankLineId) => {
      const suggestion = buildSuggestion(ledger, bankLineId, matches);
      if (suggestion) suggestions.set(bankLineId, suggestion);
    },
  );
  return suggestions;
});

/** The Unmatched lines among `lines` that have no pending suggestion. */
export function selectUnmatchedLines(ledger: Ledger, lines: readonly BankLine[]): BankLine[] {
  const suggestions = getPendingSuggestions(ledger);
  return lines.filter((line) => getBankLineStatus(ledger, line) === 'Unmatched' && !suggestions.has(line.id));
}

/** The ids, after merges, of the customers who may already have paid. */
export const getCustomerIdsWithSuggestions = memoizeByRevision((ledger): ReadonlySet<string> => {
  const customerIds = new Set<string>();
  getPendingSuggestions(ledger).forEach(({ sales }) => {
    for (const sale of sales) customerIds.add(resolveCustomerId(ledger, sale.customerId));
  });
  return customerIds;
});
