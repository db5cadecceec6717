import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { t } from '@/core/i18n/translate';
import { writeWorkbook } from '@/services/spreadsheet/writeWorkbook';

const TEMPLATE_FIELDS = ['customerName', 'phone', 'amount', 'date', 'method', 'reference', 'note'] as const;
const COLUMN_WIDTHS = [28, 16, 12, 14, 14, 14, 30];

/** Returns a function that shares a blank sales sheet whose columns import without any mapping. */
export function useShareTemplate(): () => Promise<void> {
  const { fileSharer } = useAdapters();
  return async () => {
    const header = TEMPLATE_FIELDS.map((field) => t(`imports.fields.${field}`));
    const bytes = writeWorkbook([
      { name: t('common.tabs.sales'), rows: [header], columnWidths: COLUMN_WIDTHS },
    ]);
    await fileSharer.shareWorkbook({ fileName: t('imports.template.fileName'), bytes });
  };
}
