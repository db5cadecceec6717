import { useMemo, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { t } from '@/core/i18n/translate';
import { groupSkippedRows } from '@/domain/import/review';
import type { SkippedRow } from '@/domain/import/rows/parsedRows';
import { formatCount } from '@/domain/text';

interface SkipBreakdownProps {
  skippedRows: readonly SkippedRow[];
  isCentered?: boolean;
}

/** «20 صادرة، 7 مكررة». */
export function SkipBreakdown({ skippedRows, isCentered }: SkipBreakdownProps): ReactNode {
  const groups = useMemo(() => groupSkippedRows(skippedRows), [skippedRows]);
  return (
    <AppText variant="caption" color="muted" numberOfLines={2} isCentered={isCentered}>
      {groups
        .map(([reason, rows]) => `${formatCount(rows.length)}\u00a0${t(`imports.reasons.${reason}`)}`)
        .join(t('imports.notices.listSeparator'))}
    </AppText>
  );
}
