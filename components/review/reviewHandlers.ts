import type { BankLine, Sale } from '@/domain/ledger/records';
import type { ReviewActions } from '@/hooks/review/useReviewActions';
import type { ReviewSheet, ShowSheet } from '@/hooks/review/useReviewSheet';

/** What every card and sheet of Results can do. Both are stable, so that cards can be memoized. */
export interface ReviewHandlers {
  actions: ReviewActions;
  showSheet: ShowSheet;
}

/** A row that stands for several sales opens its line, whose sheet lists them. */
export function getSalesSheet(line: BankLine, sales: readonly Sale[]): ReviewSheet {
  const [sale] = sales;
  return sale && sales.length === 1 ? { kind: 'sale', sale } : { kind: 'line', line };
}
