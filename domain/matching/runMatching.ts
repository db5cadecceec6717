import type { Period } from '../dates';
import { getBankLineStatus, getRemainingAmount, listOpenSales } from '../ledger/balances';
import { createMetadata, markDeleted, type ActionContext } from '../ledger/changes';
import { deriveMatchId } from '../ledger/ids';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import { listInPeriod } from '../ledger/periods';
import type { Match } from '../ledger/records';
import { ratePair } from './ranking';

/** Matches the unmatched bank lines of `period`. Commit the result with the origin `automatic`. */
export async function runMatching(
  ledger: Ledger,
  period: Period,
  context: ActionContext,
  onProgress?: (fraction: number) => void,
): Promise<ChangeSet> {
  const lines = listInPeriod(ledger.bankLines, period).filter(
    (line) => getBankLineStatus(ledger, line) === 'Unmatched',
  );
  const sales = listOpenSales(ledger).filter((sale) => sale.method === 'Bank');
  const candidates: Match[] = [];
  for (const [index, line] of lines.entries()) {
    for (const sale of sales) {
      const id = deriveMatchId(sale.id, line.id);
      if (getRemainingAmount(ledger, sale.id) !== line.amount) continue;
      if (ledger.matches.get(id)?.state === 'Rejected') continue;
      const { score, reasons } = ratePair(ledger, line, sale);
      if (score < 60) continue;
      candidates.push({
        ...createMetadata(id),
        saleId: sale.id,
        bankLineId: line.id,
        score,
        state: score >= 85 ? 'Confirmed' : 'Suggested',
        matchedBy: 'Auto',
        allocatedAmount: line.amount,
        writeOffAmount: 0,
        reasons,
        createdAt: context.now,
      });
    }
    onProgress?.((index + 1) / lines.length);
    await context.yieldThread();
  }
  const usedIds = new Set<string>();
  const matches = candidates
    .sort((first, second) => second.score - first.score)
    .filter(({ saleId, bankLineId }) => {
      if (usedIds.has(saleId) || usedIds.has(bankLineId)) return false;
      usedIds.add(saleId).add(bankLineId).add(deriveMatchId(saleId, bankLineId));
      return true;
    });
  const staleMatches = lines
    .flatMap((line) => ledger.matches.listBy('bankLineId', line.id))
    .filter((match) => match.state === 'Suggested' && !usedIds.has(match.id));
  const newMatches = matches.filter((match) => ledger.matches.get(match.id)?.state !== match.state);
  return { matches: [...staleMatches.map(markDeleted), ...newMatches] };
}
