import { compareStrings } from '../collections';
import { getAllocation, isEffectiveMatch } from '../ledger/balances';
import { markDeleted } from '../ledger/changes';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import type { Agorot, BankLine, Match, Sale } from '../ledger/records';

/** A confirmed match that counts for less than it stores, because another phone settled the same money. */
export interface SettlementConflict {
  match: Match;
  sale: Sale;
  line: BankLine;
  /** What no longer pays the sale. */
  returnedAmount: Agorot;
}

/** Leaves out matches whose sale or line has not arrived yet: the rest of the sync resolves those. */
export function listSettlementConflicts(ledger: Ledger): SettlementConflict[] {
  return [...ledger.conflicts.allocations]
    .flatMap(([matchId, allocation]) => {
      const match = ledger.matches.get(matchId);
      const sale = match && ledger.sales.get(match.saleId);
      const line = match && ledger.bankLines.get(match.bankLineId);
      if (!match || !sale || !line) return [];
      const returnedAmount = match.allocatedAmount - allocation.allocatedAmount;
      return returnedAmount > 0 ? [{ match, sale, line, returnedAmount }] : [];
    })
    .sort((first, second) => compareStrings(first.line.date, second.line.date));
}

export function countSettlementConflicts(ledger: Ledger): number {
  return listSettlementConflicts(ledger).length;
}

/** Stores the amounts that count for each of `matchIds` that is in conflict. No balance changes. */
export function acknowledgeConflicts(ledger: Ledger, matchIds: readonly string[]): ChangeSet {
  const requestedIds = new Set(matchIds);
  return {
    matches: listSettlementConflicts(ledger)
      .filter(({ match }) => requestedIds.has(match.id))
      .map(({ match }) =>
        isEffectiveMatch(ledger, match) ? { ...match, ...getAllocation(ledger, match) } : markDeleted(match),
      ),
  };
}
