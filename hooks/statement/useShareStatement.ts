import { useState } from 'react';

import { useAdapters } from '@/core/adapters/AdaptersProvider';
import { useShowToast } from '@/core/feedback/ToastProvider';
import { t } from '@/core/i18n/translate';
import { buildBrandMarkSvg } from '@/core/theme/brandMark';
import { FONT_ASSETS } from '@/core/theme/fonts';
import { FONT_FAMILIES } from '@/core/theme/tokens';
import type { Customer } from '@/domain/ledger/records';
import type { Statement } from '@/domain/statement/statement';
import { useBusinessName } from '@/hooks/useBusinessName';
import { useToday } from '@/hooks/useToday';
import { renderStatementHtml } from '@/services/statement/statementHtml';

import { buildStatementDocument } from './statementTexts';

interface StatementSharing {
  shareStatement: (customer: Customer, statement: Statement) => Promise<void>;
  isSharing: boolean;
}

export function useShareStatement(): StatementSharing {
  const { fileSharer, fontReader } = useAdapters();
  const showToast = useShowToast();
  const businessName = useBusinessName();
  const today = useToday();
  const [isSharing, setIsSharing] = useState(false);

  async function shareStatement(customer: Customer, statement: Statement): Promise<void> {
    setIsSharing(true);
    try {
      const [regularFontBase64, boldFontBase64] = await Promise.all([
        fontReader.readFontBase64(FONT_ASSETS[FONT_FAMILIES.regular]),
        fontReader.readFontBase64(FONT_ASSETS[FONT_FAMILIES.bold]),
      ]);
      const document = await buildStatementDocument({ statement, customer, businessName, today });
      const html = await renderStatementHtml(document, {
        regularFontBase64,
        boldFontBase64,
        markSvg: buildBrandMarkSvg(),
      });
      await fileSharer.sharePdf({
        fileName: t('statement.fileName', { name: customer.name, date: today }),
        html,
      });
    } catch {
      showToast({ message: t('statement.shareFailed'), isError: true });
    } finally {
      setIsSharing(false);
    }
  }

  return { shareStatement, isSharing };
}
