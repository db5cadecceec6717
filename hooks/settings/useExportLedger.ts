import { useState } from 'react';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { useLedgerStore } from '@/core/ledger/LedgerProvider';
import { useToday } from '@/hooks/useToday';
import { prepareWorkbook } from '@/services/spreadsheet/writeWorkbook';
import { waitForNextTask } from '@/services/yieldThread';

import { buildExportSheets } from './exportSheets';

export function useExportLedger(): { exportLedger: () => Promise<void>; isExporting: boolean } {
  const store = useLedgerStore();
  const { fileSharer } = useAdapters();
  const showToast = useShowToast();
  const today = useToday();
  const [isExporting, setIsExporting] = useState(false);

  async function exportLedger(): Promise<void> {
    if (store.ledger.sales.list().length === 0)
      return showToast({ message: t('settings.export.empty'), isError: true });
    setIsExporting(true);
    try {
      const writeBytes = await prepareWorkbook(await store.read(buildExportSheets), store.createContext());
      // Writing the workbook blocks the thread, so the spinner is drawn first.
      await waitForNextTask();
      const bytes = writeBytes();
      await fileSharer.shareWorkbook({ fileName: t('settings.export.fileName', { date: today }), bytes });
    } finally {
      setIsExporting(false);
    }
  }

  return { exportLedger, isExporting };
}
