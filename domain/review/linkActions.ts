import { getAllocation } from '../ledger/balances';
import { createMetadata, markDeleted, mergeChanges, type ActionContext } from '../ledger/changes';
import { deriveMatchId } from '../ledger/ids';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import type { Match } from '../ledger/records';
import { listStoredSuggestions } from '../matching/matchChanges';
import { suggestForPayer } from '../matching/suggestForPayer';
import { planLinks, type Link, type LinkAllocation } from './linkPlan';
import { learnPayerAliases, removeUnsupportedAliases } from './payerAliases';

/** The merchant chose the pair, so the matcher's rating does not apply. */
const MANUAL_LINK_RATING: Pick<Match, 'score' | 'reasons'> = { score: 100, reasons: [] };

/** A pair has one match, so a second link adds to its allocation. A suggestion keeps its rating. */
function buildConfirmedMatch(
  ledger: Ledger,
  { sale, line, allocatedAmount, writeOffAmount }: LinkAllocation,
  previous: Match | undefined,
  context: ActionContext,
): Match {
  const { score, reasons } = previous && previous.state !== 'Rejected' ? previous : MANUAL_LINK_RATING;
  const earlierAllocation = previous?.state === 'Confirmed' ? getAllocation(ledger, previous) : undefined;
  return {
    ...createMetadata(deriveMatchId(sale.id, line.id)),
    saleId: sale.id,
    bankLineId: line.id,
    score,
    state: 'Confirmed',
    matchedBy: 'Manual',
    allocatedAmount: (earlierAllocation?.allocatedAmount ?? 0) + allocatedAmount,
    writeOffAmount: (earlierAllocation?.writeOffAmount ?? 0) + writeOffAmount,
    reasons,
    createdAt: context.now,
  };
}

/**
 * Confirms `links` against the current balances, learns their payers, and suggests sales for those
 * payers' other lines. A link overrides a rejection.
 */
export async function linkBankLines(
  ledger: Ledger,
  links: readonly Link[],
  context: ActionContext,
): Promise<ChangeSet> {
  const allocations = planLinks(ledger, links);
  if (allocations.length === 0) return {};
  await context.yieldThread();
  const matches = allocations.map((allocation) => {
    const previous = ledger.matches.get(deriveMatchId(allocation.sale.id, allocation.line.id));
    return buildConfirmedMatch(ledger, allocation, previous, context);
  });
  await context.yieldThread();

  const matchIds = new Set(matches.map(({ id }) => id));
  const lines = [...new Set(allocations.map(({ line }) => line))];
  const replacedSuggestions = lines
    .flatMap((line) => listStoredSuggestions(ledger, line.id))
    .filter(({ id }) => !matchIds.has(id));
  const confirmation = mergeChanges(
    {
      matches: [...matches, ...replacedSuggestions.map(markDeleted)],
      bankLines: lines.filter((line) => line.ignored).map((line) => ({ ...line, ignored: false })),
    },
    await learnPayerAliases(ledger, matches, context),
  );
  return mergeChanges(confirmation, await suggestForPayer(ledger, confirmation, context));
}

/** No later run proposes a rejected pair. */
export function markRejected(match: Match, context: ActionContext): Match {
  return { ...match, state: 'Rejected', allocatedAmount: 0, writeOffAmount: 0, createdAt: context.now };
}

/** Rejects the confirmed matches among `matchIds` and removes the aliases that only they support. */
export function unlinkMatches(
  ledger: Ledger,
  matchIds: readonly string[],
  context: ActionContext,
): ChangeSet {
  const rejection = {
    matches: [...new Set(matchIds)].flatMap((id) => {
      const match = ledger.matches.get(id);
      return match?.state === 'Confirmed' ? [markRejected(match, context)] : [];
    }),
  };
  return mergeChanges(rejection, removeUnsupportedAliases(ledger, rejection));
}

export function unlinkBankLines(
  ledger: Ledger,
  bankLineIds: readonly string[],
  context: ActionContext,
): ChangeSet {
  const matchIds = bankLineIds.flatMap((id) => ledger.matches.listBy('bankLineId', id)).map(({ id }) => id);
  return unlinkMatches(ledger, matchIds, context);
}
