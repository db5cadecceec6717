import { getRemainingAmount } from '../ledger/balances';
import { markDeleted, type ActionContext } from '../ledger/changes';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import type { Agorot } from '../ledger/records';
import { listStoredSuggestions } from '../matching/matchChanges';
import { isStrongSuggestion } from '../matching/reasons';
import { linkBankLines, markRejected } from './linkActions';
import { getPendingSuggestion, type Suggestion } from './suggestions';

/** The pending suggestion of the same line, unless it now names other sales than the merchant saw. */
function refreshSuggestion(ledger: Ledger, shown: Suggestion): Suggestion | null {
  const pending = getPendingSuggestion(ledger, shown.line.id);
  const hasSameSales =
    pending?.sales.length === shown.sales.length &&
    pending.sales.every((sale, index) => sale.id === shown.sales[index]?.id);
  return hasSameSales ? pending : null;
}

/** Runs of two periods can suggest one sale twice. It goes to the earlier of `suggestions`. */
function dropOverlappingSuggestions(ledger: Ledger, suggestions: readonly Suggestion[]): Suggestion[] {
  const claimedAmounts = new Map<string, Agorot>();
  return suggestions.filter(({ matches }) => {
    const claims = matches.map(
      ({ saleId, allocatedAmount }) => [saleId, (claimedAmounts.get(saleId) ?? 0) + allocatedAmount] as const,
    );
    if (claims.some(([saleId, amount]) => amount > getRemainingAmount(ledger, saleId))) return false;
    for (const [saleId, amount] of claims) claimedAmounts.set(saleId, amount);
    return true;
  });
}

/** Those of `suggestions` that one action can confirm together without the merchant reading each. */
export function selectStrongSuggestions(ledger: Ledger, suggestions: readonly Suggestion[]): Suggestion[] {
  const strongSuggestions = suggestions.filter(({ matches }) => matches.every(isStrongSuggestion));
  return dropOverlappingSuggestions(ledger, strongSuggestions);
}

/** Links each of `shown` that is still pending, with its allocation computed from the current balances. */
export async function confirmSuggestions(
  ledger: Ledger,
  shown: readonly Suggestion[],
  context: ActionContext,
): Promise<ChangeSet> {
  const pendingSuggestions = shown.flatMap((suggestion) => refreshSuggestion(ledger, suggestion) ?? []);
  await context.yieldThread();
  const links = dropOverlappingSuggestions(ledger, pendingSuggestions).map(({ line, sales }) => ({
    bankLineId: line.id,
    saleIds: sales.map(({ id }) => id),
  }));
  return linkBankLines(ledger, links, context);
}

/** Also deletes the suggestions that `shown` replaced, which would otherwise become pending. */
export function rejectSuggestion(ledger: Ledger, shown: Suggestion, context: ActionContext): ChangeSet {
  const pending = refreshSuggestion(ledger, shown);
  if (!pending) return {};
  return {
    matches: listStoredSuggestions(ledger, pending.line.id).map((match) =>
      pending.matches.includes(match) ? markRejected(match, context) : markDeleted(match),
    ),
  };
}
