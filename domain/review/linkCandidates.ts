import type { Yielder } from '../iteration';
import { getRemainingAmount, getUnallocatedAmount } from '../ledger/balances';
import type { Ledger } from '../ledger/ledger';
import type { Agorot, BankLine, Sale } from '../ledger/records';
import { prepareLineRanking, rankLinesForSale, rankSalesForLine } from '../matching/ranking';
import type { MatchReason } from '../matching/reasons';
import type { LinkSource } from './linkSelection';
import { createReviewFilter } from './reviewSearch';
import { getPendingSuggestion } from './suggestions';

/** A sale or a bank line on either side of a manual link. */
export type LinkItem = ({ kind: 'sale'; record: Sale } | { kind: 'line'; record: BankLine }) & {
  openAmount: Agorot;
  /** Why a candidate fits the source. Empty for the source. */
  reasons: MatchReason[];
};

export interface LinkChoices {
  /** Null if the source is gone or has no open amount. */
  sourceItem: LinkItem | null;
  /** Best first. */
  candidates: LinkItem[];
}

function toSaleItem(ledger: Ledger, record: Sale, reasons: MatchReason[]): LinkItem {
  return { kind: 'sale', record, reasons, openAmount: getRemainingAmount(ledger, record.id) };
}

function toLineItem(ledger: Ledger, record: BankLine, reasons: MatchReason[]): LinkItem {
  return { kind: 'line', record, reasons, openAmount: getUnallocatedAmount(ledger, record.id) };
}

function getSourceItem(ledger: Ledger, { kind, id }: LinkSource): LinkItem | undefined {
  if (kind === 'sale') {
    const sale = ledger.sales.get(id);
    return sale && toSaleItem(ledger, sale, []);
  }
  const line = ledger.bankLines.get(id);
  return line && toLineItem(ledger, line, []);
}

/** Fills the caches that `getLinkChoices` reads, without blocking the thread. */
export async function prepareLinkChoices(
  ledger: Ledger,
  source: LinkSource,
  context: Yielder,
): Promise<void> {
  const sourceItem = getSourceItem(ledger, source);
  if (sourceItem?.kind === 'sale') await prepareLineRanking(ledger, sourceItem.record, context);
  await context.yieldThread();
}

export function getLinkChoices(ledger: Ledger, source: LinkSource): LinkChoices {
  const sourceItem = getSourceItem(ledger, source);
  if (!sourceItem || sourceItem.openAmount <= 0) return { sourceItem: null, candidates: [] };
  const candidates =
    sourceItem.kind === 'sale'
      ? rankLinesForSale(ledger, sourceItem.record).map(({ line, reasons }) =>
          toLineItem(ledger, line, reasons),
        )
      : rankSalesForLine(ledger, sourceItem.record).map(({ sale, reasons }) =>
          toSaleItem(ledger, sale, reasons),
        );
  return { sourceItem, candidates };
}

/** True if a pending suggestion pairs `candidate` with another record than the source `sourceId`. */
export function isSuggestedElsewhere(ledger: Ledger, candidate: LinkItem, sourceId: string): boolean {
  return ledger.matches
    .listBy(candidate.kind === 'sale' ? 'saleId' : 'bankLineId', candidate.record.id)
    .some(
      (match) =>
        match.saleId !== sourceId &&
        match.bankLineId !== sourceId &&
        getPendingSuggestion(ledger, match.bankLineId)?.matches.includes(match),
    );
}

/** Keeps `selectedIds` whatever the query, so that the running sum has no hidden part. */
export function searchCandidates(
  ledger: Ledger,
  candidates: LinkItem[],
  query: string,
  selectedIds: readonly string[],
): LinkItem[] {
  const filter = createReviewFilter(ledger, query);
  if (!filter) return candidates;
  return candidates.filter(
    (item) =>
      selectedIds.includes(item.record.id) ||
      (item.kind === 'sale' ? filter.acceptsSale(item.record) : filter.acceptsLine(item.record)),
  );
}
