import { getMonth } from '../dates';
import { getBankLineStatus, getRemainingAmount, listCustomerSales } from '../ledger/balances';
import { createMetadata, type ActionContext } from '../ledger/changes';
import { deriveMatchId } from '../ledger/ids';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import type { Match } from '../ledger/records';
import { getLinePayer } from './linePayer';

/**
 * Suggests sales for the other unmatched lines of the payers whose matches `confirmation` confirms.
 * `confirmation` is not applied yet. Commit `mergeChanges(confirmation, result)`.
 */
export async function suggestForPayer(
  ledger: Ledger,
  confirmation: ChangeSet,
  context: ActionContext,
): Promise<ChangeSet> {
  const confirmedMatches = (confirmation.matches ?? []).filter(
    (match): match is Match => !match.deleted && match.state === 'Confirmed',
  );
  const usedIds = new Set(confirmedMatches.flatMap((match) => [match.saleId, match.bankLineId]));
  const matches: Match[] = [];
  for (const { saleId, bankLineId } of confirmedMatches) {
    const confirmedLine = ledger.bankLines.get(bankLineId);
    const customerId = ledger.sales.get(saleId)?.customerId;
    const key = confirmedLine && getLinePayer(ledger, confirmedLine).key;
    if (!confirmedLine || !customerId || !key) continue;
    for (const line of ledger.bankLines.listBy('month', getMonth(confirmedLine.date))) {
      if (usedIds.has(line.id) || getBankLineStatus(ledger, line) !== 'Unmatched') continue;
      if (ledger.matches.listBy('bankLineId', line.id).length > 0) continue;
      if (getLinePayer(ledger, line).key !== key) continue;
      const sale = listCustomerSales(ledger, customerId).find(
        ({ id }) =>
          !usedIds.has(id) &&
          getRemainingAmount(ledger, id) === line.amount &&
          ledger.matches.listBy('saleId', id).length === 0,
      );
      if (!sale) continue;
      usedIds.add(sale.id).add(line.id);
      matches.push({
        ...createMetadata(deriveMatchId(sale.id, line.id)),
        saleId: sale.id,
        bankLineId: line.id,
        score: 84,
        state: 'Suggested',
        matchedBy: 'Auto',
        allocatedAmount: line.amount,
        writeOffAmount: 0,
        reasons: ['known_payer', 'same_amount'],
        createdAt: context.now,
      });
    }
    await context.yieldThread();
  }
  return { matches };
}
