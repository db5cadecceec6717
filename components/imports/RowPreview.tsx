import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { t } from '@/core/i18n/translate';
import { getSheet, listLeadingRowIndexes } from '@/domain/import/layout/findTable';
import type { ImportSummary } from '@/domain/import/plan/planImport';
import { listPreviewRows, PREVIEW_ROW_COUNT } from '@/domain/import/review';
import type { ImportReview } from '@/hooks/imports/importReview';

import { formatCells } from './columnTexts';
import { ImportRow } from './ImportRow';

/** The first rows as they would be stored or, until the mapping is complete, as the file has them. */
export function RowPreview({
  review,
  summary,
}: {
  review: ImportReview;
  summary: ImportSummary | null;
}): ReactNode {
  const sheet = getSheet(review.source.workbook, review.settings.sheetIndex);
  const rows = summary
    ? listPreviewRows(summary).map((row) => <ImportRow key={row.rowNumber} row={row} />)
    : listLeadingRowIndexes(sheet)
        .slice(0, PREVIEW_ROW_COUNT)
        .map((index) => (
          <ListRow
            key={index}
            title={t('imports.rowNumber', { number: index + 1 })}
            subtitle={formatCells(sheet.rows[index] ?? [])}
          />
        ));
  return (
    <>
      <SectionTitle
        title={t(rows.length < PREVIEW_ROW_COUNT ? 'imports.review.allRows' : 'imports.review.preview')}
      />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}
