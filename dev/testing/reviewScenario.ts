import type { ChangeSet } from '@/domain/ledger/ledger';
import type { BankLine, Match, Sale } from '@/domain/ledger/records';
import type { LedgerStore } from '@/services/storage/ledgerStore';

import { buildMatch } from './builders';
import { openTestStore } from './testStore';

/** A strong suggestion, unless `overrides` gives other reasons. */
export function buildSuggestedMatch(sale: Sale, line: BankLine, overrides: Partial<Match> = {}): Match {
  return buildMatch(sale, line, {
    state: 'Suggested',
    score: 80,
    reasons: ['latin_spelling', 'same_amount'],
    ...overrides,
  });
}

export async function openSeededStore(changes: ChangeSet): Promise<LedgerStore> {
  const store = await openTestStore();
  await store.commit(() => changes, 'automatic');
  return store;
}
