import { appendToGroup } from '../collections';
import { listCustomerSales } from '../ledger/balances';
import { createMetadata, markDeleted, type ActionContext } from '../ledger/changes';
import { resolveCustomerId } from '../ledger/customerIdentity';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import type { Match, PayerAlias } from '../ledger/records';
import { getLinePayer, listCustomerAliases, listLineAliases } from '../matching/linePayer';
import { getMatchCustomerId } from '../matching/matchCustomer';
import type { MatchReason } from '../matching/reasons';

const ALIAS_REASON: MatchReason = 'known_payer';

function listCustomerMatches(ledger: Ledger, customerId: string): Match[] {
  return listCustomerSales(ledger, customerId).flatMap(({ id }) => ledger.matches.listBy('saleId', id));
}

/** The aliases that tie the payer of the match's line to the customer of its sale. */
function listMatchAliases(ledger: Ledger, match: Match): PayerAlias[] {
  const line = ledger.bankLines.get(match.bankLineId);
  if (!line) return [];
  const customerId = getMatchCustomerId(ledger, match);
  return listLineAliases(ledger, line).filter(
    (alias) => resolveCustomerId(ledger, alias.customerId) === customerId,
  );
}

/** The aliases that `confirmedMatches` teach. A description that names no payer teaches none. */
export async function learnPayerAliases(
  ledger: Ledger,
  confirmedMatches: readonly Match[],
  context: ActionContext,
): Promise<ChangeSet> {
  const aliases = new Map<string, PayerAlias>();
  for (const match of confirmedMatches) {
    await context.yieldThread();
    const line = ledger.bankLines.get(match.bankLineId);
    const customerId = getMatchCustomerId(ledger, match);
    const normalizedPayer = line && getLinePayer(ledger, line).key;
    if (!customerId || !normalizedPayer || listMatchAliases(ledger, match).length > 0) continue;
    const alias = { ...createMetadata(context.createId()), customerId, normalizedPayer };
    aliases.set(`${customerId} ${normalizedPayer}`, alias);
  }
  return { payerAliases: [...aliases.values()] };
}

/** Suggestions that rest on `aliases` count as strong, so they must not outlive them. */
function listDependentSuggestions(ledger: Ledger, customerId: string, aliases: Set<PayerAlias>): Match[] {
  return listCustomerMatches(ledger, customerId).filter(
    (match) =>
      match.state === 'Suggested' &&
      match.reasons.includes(ALIAS_REASON) &&
      listMatchAliases(ledger, match).every((alias) => aliases.has(alias)),
  );
}

/** Removes the alias, any copy that another phone learned, and the suggestions that rest on it. */
export function removePayerAlias(ledger: Ledger, aliasId: string): ChangeSet {
  const alias = ledger.payerAliases.get(aliasId);
  if (!alias) return {};
  const copies = listCustomerAliases(ledger, alias.customerId).filter(
    ({ normalizedPayer }) => normalizedPayer === alias.normalizedPayer,
  );
  return {
    payerAliases: copies.map(markDeleted),
    matches: listDependentSuggestions(ledger, alias.customerId, new Set(copies)).map(markDeleted),
  };
}

function findUnsupportedAliases(ledger: Ledger, customerId: string, released: Match[]): Set<PayerAlias> {
  if (listCustomerAliases(ledger, customerId).length === 0) return new Set();
  const aliases = new Set(released.flatMap((match) => listMatchAliases(ledger, match)));
  const releasedMatches = new Set(released);
  for (const match of listCustomerMatches(ledger, customerId).reverse()) {
    if (aliases.size === 0) break;
    if (match.state !== 'Confirmed' || releasedMatches.has(match)) continue;
    for (const alias of listMatchAliases(ledger, match)) aliases.delete(alias);
  }
  return aliases;
}

/**
 * Removes the aliases that only the confirmed matches in `release` support. `release` deletes or
 * rejects those matches and is not applied yet. Commit `mergeChanges(release, result)`.
 */
export function removeUnsupportedAliases(ledger: Ledger, release: ChangeSet): ChangeSet {
  const releasedByCustomerId = new Map<string, Match[]>();
  for (const { id } of release.matches ?? []) {
    const match = ledger.matches.get(id);
    const customerId = match?.state === 'Confirmed' && getMatchCustomerId(ledger, match);
    if (customerId) appendToGroup(releasedByCustomerId, customerId, match);
  }

  const payerAliases: PayerAlias[] = [];
  const matches: Match[] = [];
  releasedByCustomerId.forEach((released, customerId) => {
    const aliases = findUnsupportedAliases(ledger, customerId, released);
    if (aliases.size === 0) return;
    payerAliases.push(...aliases);
    matches.push(...listDependentSuggestions(ledger, customerId, aliases));
  });
  return { payerAliases: payerAliases.map(markDeleted), matches: matches.map(markDeleted) };
}
