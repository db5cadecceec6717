import type { ReactNode } from 'react';

import type { ReviewSheet } from '@/hooks/review/useReviewSheet';

import { ConflictsSheet } from './Conflicts';
import { LineSheet } from './LineSheet';
import type { ReviewHandlers } from './reviewHandlers';
import { ClassifySheet, SaleSheet } from './SaleSheets';

export function ReviewSheetHost({ sheet, ...handlers }: ReviewHandlers & { sheet: ReviewSheet }): ReactNode {
  switch (sheet.kind) {
    case 'line':
      return <LineSheet line={sheet.line} {...handlers} />;
    case 'sale':
      return <SaleSheet sale={sheet.sale} {...handlers} />;
    case 'classify':
      return <ClassifySheet sale={sheet.sale} {...handlers} />;
    case 'conflicts':
      return <ConflictsSheet {...handlers} />;
  }
}
