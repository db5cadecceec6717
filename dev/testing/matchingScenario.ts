import { getMonthPeriod } from '@/domain/dates';
import { applyChanges, type ChangeSet, type Ledger } from '@/domain/ledger/ledger';
import type { CalendarMonth, Match } from '@/domain/ledger/records';
import { runMatching } from '@/domain/matching/runMatching';

import { buildLedger } from './builders';
import { createTestContext } from './testStore';

/** Runs matching for `month`, applies the result and returns it. */
export async function applyMatching(ledger: Ledger, month: CalendarMonth = '2026-03'): Promise<ChangeSet> {
  const changes = await runMatching(ledger, getMonthPeriod(month), createTestContext());
  applyChanges(ledger, changes);
  return changes;
}

/** The confirmed and suggested matches after a run for March 2026 over `changeSets`. */
export async function listMatchesAfterRun(...changeSets: ChangeSet[]): Promise<Match[]> {
  const ledger = buildLedger(...changeSets);
  await applyMatching(ledger);
  return ledger.matches.list().filter((match) => match.state !== 'Rejected');
}
