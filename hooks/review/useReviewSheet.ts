import { useState } from 'react';

import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import type { BankLine, Sale } from '@/domain/ledger/records';

/** The sheet that is open over Results. */
export type ReviewSheet =
  | { kind: 'line'; line: BankLine }
  | { kind: 'sale'; sale: Sale }
  | { kind: 'classify'; sale: Sale }
  | { kind: 'conflicts' };

/** Null closes the open sheet. */
export type ShowSheet = (sheet: ReviewSheet | null) => void;

/** Starts with the sheet of `bankLineId` open, if that line exists. */
export function useReviewSheet(bankLineId: string | undefined): [ReviewSheet | null, ShowSheet] {
  const store = useLedgerStore();
  return useState<ReviewSheet | null>(() => {
    const line = bankLineId && store.ledger.bankLines.get(bankLineId);
    return line ? { kind: 'line', line } : null;
  });
}
