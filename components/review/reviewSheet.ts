import type { BankLine, Sale } from '@/domain/ledger/records';
import type { ReviewActions } from '@/hooks/review/useReviewActions';

/** The sheet that is open over Results. */
export type ReviewSheet =
  | { kind: 'line'; line: BankLine }
  | { kind: 'sale'; sale: Sale }
  | { kind: 'classify'; sale: Sale }
  | { kind: 'conflicts' };

/** What every card and sheet of Results can do. Both are stable, so that cards can be memoized. */
export interface ReviewHandlers {
  actions: ReviewActions;
  /** Null closes the open sheet. */
  showSheet: (sheet: ReviewSheet | null) => void;
}

/** A row that stands for several sales opens its line, whose sheet lists them. */
export function getSalesSheet(line: BankLine, sales: readonly Sale[]): ReviewSheet {
  const [sale] = sales;
  return sale && sales.length === 1 ? { kind: 'sale', sale } : { kind: 'line', line };
}
