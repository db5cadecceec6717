import { forEachYielding } from '../iteration';
import { getBankLineStatus } from '../ledger/balances';
import { createMetadata, markDeleted, type ActionContext } from '../ledger/changes';
import { sumAllocation } from '../ledger/conflicts';
import { deriveMatchId } from '../ledger/ids';
import type { Ledger } from '../ledger/ledger';
import type { Match, Timestamp } from '../ledger/records';
import type { Debt } from './allocation';
import type { Assigner, Assignment } from './assignment';
import { CONFIRMATION_SCORE } from './formula';
import type { Transfer } from './transfers';

export function listStoredSuggestions(ledger: Ledger, bankLineId: string): Match[] {
  return ledger.matches.listBy('bankLineId', bankLineId).filter((match) => match.state === 'Suggested');
}

function buildMatches({ transfer, allocations, score, reasons }: Assignment, now: Timestamp): Match[] {
  return allocations.map(({ sale, allocatedAmount, writeOffAmount }) => ({
    ...createMetadata(deriveMatchId(sale.id, transfer.line.id)),
    saleId: sale.id,
    bankLineId: transfer.line.id,
    score,
    state: score >= CONFIRMATION_SCORE ? 'Confirmed' : 'Suggested',
    matchedBy: 'Auto',
    allocatedAmount,
    writeOffAmount,
    reasons,
    createdAt: now,
  }));
}

function isSameMatch(first: Match, second: Match): boolean {
  return (
    first.id === second.id &&
    first.state === second.state &&
    first.score === second.score &&
    first.allocatedAmount === second.allocatedAmount &&
    first.writeOffAmount === second.writeOffAmount &&
    first.reasons.join() === second.reasons.join()
  );
}

/**
 * The records that replace the stored suggestions of a line with `assignment`. Empty if they are
 * equal already. A line's matches are always written together, so they share `createdAt`.
 */
function replaceSuggestions(
  ledger: Ledger,
  bankLineId: string,
  assignment: Assignment | undefined,
  now: Timestamp,
): Match[] {
  const storedMatches = listStoredSuggestions(ledger, bankLineId);
  const matches = assignment ? buildMatches(assignment, now) : [];
  if (storedMatches.length === 0) return matches;
  const isUnchanged =
    storedMatches.length === matches.length &&
    storedMatches.every(
      (stored) =>
        stored.createdAt === storedMatches[0]?.createdAt &&
        matches.some((match) => isSameMatch(match, stored)),
    );
  if (isUnchanged) return [];
  const staleMatches = storedMatches.filter((stored) => !matches.some((match) => match.id === stored.id));
  return [...staleMatches.map(markDeleted), ...matches];
}

/** The records that store what `assigner` decided for `transfers`. */
export async function listAssignedMatches(
  ledger: Ledger,
  transfers: readonly Transfer[],
  assigner: Assigner,
  context: ActionContext,
): Promise<Match[]> {
  const matches: Match[] = [];
  await forEachYielding(transfers, context, (transfer) => {
    matches.push(
      ...replaceSuggestions(ledger, transfer.line.id, assigner.assignments.get(transfer), context.now),
    );
  });
  return matches;
}

/**
 * Takes what the stored suggestion of a line allocates out of `debtsBySaleId`, so that no other
 * line is offered it. If the suggestion no longer fits, returns the records that delete it instead.
 */
export function reserveSuggestion(
  ledger: Ledger,
  bankLineId: string,
  debtsBySaleId: ReadonlyMap<string, Debt>,
): Match[] {
  const matches = listStoredSuggestions(ledger, bankLineId);
  const line = ledger.bankLines.get(bankLineId);

  const fits = matches.every(
    (match) => sumAllocation(match) <= (debtsBySaleId.get(match.saleId)?.remainingAmount ?? 0),
  );
  if (!fits || (line && getBankLineStatus(ledger, line) !== 'Unmatched')) return matches.map(markDeleted);
  for (const match of matches) {
    const debt = debtsBySaleId.get(match.saleId);
    if (debt) debt.remainingAmount -= sumAllocation(match);
  }
  return [];
}
