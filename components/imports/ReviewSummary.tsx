import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { formatInlineAmount, formatPeriod, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { getBank, type BankIdentity } from '@/domain/banks/banks';
import { getTableBank } from '@/domain/import/plan/importChanges';
import type { ImportSummary } from '@/domain/import/plan/planImport';
import type { ImportKind } from '@/domain/ledger/records';
import { formatCount, isolateUserText } from '@/domain/text';
import type { ImportReview } from '@/hooks/imports/importReview';

import { KIND_ICONS } from './kindIcons';

function formatBank({ bankCode, bankName }: BankIdentity): string | undefined {
  return (
    getBank(bankCode)?.name ??
    (bankName ? t('imports.bank.other', { name: isolateUserText(bankName) }) : undefined)
  );
}

/** Whose file this is and what it covers. */
export function AccountStrip({
  review,
  onChangeBank,
}: {
  review: ImportReview;
  onChangeBank: () => void;
}): ReactNode {
  const { source, settings, plan } = review;
  const table = plan.ok ? plan.value.table : undefined;
  const bankName = formatBank(table ? getTableBank(table) : settings.bank);
  const hasBankColumn = settings.columnMap.bank !== undefined;
  const bankTitle = bankName ?? t(hasBankColumn ? 'imports.bank.perRow' : 'imports.bank.unknown');
  const rowCount = table && t('imports.rowCount', { count: table.rows.length + table.skippedRows.length });
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={KIND_ICONS[source.kind]} size={44} />}
        title={source.kind === 'Bank' ? bankTitle : t('imports.kinds.Sales')}
        subtitle={joinCaption(table?.period && formatPeriod(table.period), rowCount) || undefined}
        trailing={
          source.kind === 'Bank' && (
            <Button
              isCompact
              variant="text"
              label={t(bankName ? 'common.actions.change' : 'imports.bank.choose')}
              accessibilityLabel={t('imports.bank.changeLabel')}
              onPress={onChangeBank}
            />
          )
        }
      />
    </RowGroup>
  );
}

interface ImportTilesProps {
  kind: ImportKind;
  summary: ImportSummary;
  onShowSkipped: () => void;
}

export function ImportTiles({ kind, summary, onShowSkipped }: ImportTilesProps): ReactNode {
  const { importedRows, importedTotal, skippedRows } = summary;
  const hasSkipped = skippedRows.length > 0;
  return (
    <Row>
      <StatTile
        icon="checkmark-outline"
        tone={importedRows.length > 0 ? 'success' : 'neutral'}
        label={t(`imports.review.newRows.${kind}`)}
        figure={formatCount(importedRows.length)}
        caption={formatInlineAmount(importedTotal)}
      />
      <StatTile
        icon="remove-circle-outline"
        tone="neutral"
        label={t('imports.review.skipped')}
        figure={formatCount(skippedRows.length)}
        caption={t(hasSkipped ? 'imports.review.showReasons' : 'imports.review.nothingSkipped')}
        onPress={hasSkipped ? onShowSkipped : undefined}
      />
    </Row>
  );
}
