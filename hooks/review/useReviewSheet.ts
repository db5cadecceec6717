import { useCallback, useState } from 'react';

import { useShowToast } from '@/core/feedback/ToastProvider';
import type { BankLine, Sale } from '@/domain/ledger/records';

/** The sheet that is open over Results. */
export type ReviewSheet =
  | { kind: 'line'; line: BankLine }
  | { kind: 'sale'; sale: Sale }
  | { kind: 'classify'; sale: Sale }
  | { kind: 'conflicts' };

/** Null closes the open sheet. */
export type ShowSheet = (sheet: ReviewSheet | null) => void;

export function useReviewSheet(): [ReviewSheet | null, ShowSheet] {
  const showToast = useShowToast();
  const [sheet, setSheet] = useState<ReviewSheet | null>(null);
  const showSheet = useCallback<ShowSheet>(
    (newSheet) => {
      // The previous action's undo button would cover the sheet's own buttons.
      if (newSheet) showToast(null);
      setSheet(newSheet);
    },
    [showToast],
  );
  return [sheet, showSheet];
}
