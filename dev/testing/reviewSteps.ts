import type { Ledger } from '@/domain/ledger/ledger';
import type { BankLine, Sale } from '@/domain/ledger/records';
import { linkBankLines } from '@/domain/review/linkActions';
import { getPendingSuggestions, type Suggestion } from '@/domain/review/suggestions';
import type { Commit, LedgerStore } from '@/services/storage/ledgerStore';

export function listPendingSuggestions(ledger: Ledger): Suggestion[] {
  return [...getPendingSuggestions(ledger).values()];
}

export function linkLine(store: LedgerStore, line: BankLine, sale: Sale): Promise<Commit> {
  const links = [{ bankLineId: line.id, saleIds: [sale.id] }];
  return store.commit((ledger, context) => linkBankLines(ledger, links, context));
}
