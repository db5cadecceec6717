import { markDeleted } from './changes';
import type { ChangeSet, Ledger } from './ledger';
import type { Match } from './records';

/** Rejections stay, so that a rejected pair does not return after a restore. */
function releaseMatches(matches: Match[]): Match[] {
  return matches.filter((match) => match.state !== 'Rejected').map(markDeleted);
}

/** Removes the confirmed and suggested matches of `saleIds`, which frees their bank lines. */
export function releaseSaleMatches(ledger: Ledger, saleIds: readonly string[]): ChangeSet {
  return { matches: releaseMatches(saleIds.flatMap((id) => ledger.matches.listBy('saleId', id))) };
}

/** Removes the confirmed and suggested matches of `bankLineIds`, which reopens their sales. */
export function releaseBankLineMatches(ledger: Ledger, bankLineIds: readonly string[]): ChangeSet {
  return { matches: releaseMatches(bankLineIds.flatMap((id) => ledger.matches.listBy('bankLineId', id))) };
}

export function removeSalePayments(ledger: Ledger, saleIds: readonly string[]): ChangeSet {
  return { payments: saleIds.flatMap((id) => ledger.payments.listBy('saleId', id)).map(markDeleted) };
}
