import { t } from '@/core/i18n/translate';
import { groupSkippedRows } from '@/domain/import/review';
import type { SkippedRow } from '@/domain/import/rows/parsedRows';

/** «صادرة (20)، مكررة (7)». */
export function describeSkippedRows(skippedRows: readonly SkippedRow[]): string {
  return groupSkippedRows(skippedRows)
    .map(([reason, rows]) =>
      t('imports.reasonCount', { reason: t(`imports.reasons.${reason}`), count: rows.length }),
    )
    .join(t('imports.notices.listSeparator'));
}
