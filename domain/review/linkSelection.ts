import { compareStrings, sumBy } from '../collections';
import { getRemainingAmount, getUnallocatedAmount } from '../ledger/balances';
import type { Ledger } from '../ledger/ledger';
import type { Agorot } from '../ledger/records';
import { planLinks, type Link } from './linkPlan';

/** The record that a manual link starts from. The merchant selects records of the other kind. */
export interface LinkSource {
  kind: 'sale' | 'line';
  id: string;
}

/** What linking a selection would do. */
export interface LinkPreview {
  links: Link[];
  /** What the source has open. */
  sourceAmount: Agorot;
  /** What the selected records have open. */
  selectedAmount: Agorot;
  outcome: 'exact' | 'writeOff' | 'partPayment' | 'leftover';
  /** The amount written off, still owed, or left on the lines. */
  differenceAmount: Agorot;
  /** The selected records that the amounts do not reach. They stay unlinked. */
  unusedIds: string[];
}

/** Several lines pay one sale oldest first, so that an excess stays on the newest. */
function buildLinks(ledger: Ledger, source: LinkSource, selectedIds: readonly string[]): Link[] {
  if (source.kind === 'line') return [{ bankLineId: source.id, saleIds: selectedIds }];
  return selectedIds
    .flatMap((id) => ledger.bankLines.get(id) ?? [])
    .sort((first, second) => compareStrings(first.date, second.date))
    .map((line) => ({ bankLineId: line.id, saleIds: [source.id] }));
}

function getOutcome(excessAmount: Agorot, writeOffAmount: Agorot): LinkPreview['outcome'] {
  if (excessAmount === 0) return 'exact';
  if (excessAmount > 0) return 'leftover';
  return writeOffAmount > 0 ? 'writeOff' : 'partPayment';
}

export function previewLink(ledger: Ledger, source: LinkSource, selectedIds: readonly string[]): LinkPreview {
  const isFromLine = source.kind === 'line';
  const transferAmount = sumBy(isFromLine ? [source.id] : selectedIds, (id) =>
    getUnallocatedAmount(ledger, id),
  );
  const debtAmount = sumBy(isFromLine ? selectedIds : [source.id], (id) => getRemainingAmount(ledger, id));
  const links = buildLinks(ledger, source, selectedIds);
  const allocations = planLinks(ledger, links);
  const usedIds = new Set(allocations.map(({ sale, line }) => (isFromLine ? sale.id : line.id)));
  return {
    links,
    sourceAmount: isFromLine ? transferAmount : debtAmount,
    selectedAmount: isFromLine ? debtAmount : transferAmount,
    outcome: getOutcome(
      transferAmount - debtAmount,
      sumBy(allocations, (allocation) => allocation.writeOffAmount),
    ),
    differenceAmount: Math.abs(transferAmount - debtAmount),
    unusedIds: selectedIds.filter((id) => !usedIds.has(id)),
  };
}
