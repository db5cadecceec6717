import type { ReactNode } from 'react';

import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { DIRECTIONAL_ICONS, Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { formatPeriod, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { createStyles } from '@/core/theme/createStyles';
import { getBank, type BankIdentity } from '@/domain/banks/banks';
import { getTableBank } from '@/domain/import/plan/importChanges';
import type { ImportSummary } from '@/domain/import/plan/planImport';

import type { ImportKind } from '@/domain/ledger/records';
import { formatCount, isolateUserText } from '@/domain/text';
import type { ImportReview } from '@/hooks/imports/importReview';

import { KIND_ICONS } from './kindIcons';
import { SkipBreakdown } from './SkipBreakdown';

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

interface CountTilesProps {
  kind: ImportKind;
  summary: ImportSummary;
  onShowSkipped: () => void;
}

export function CountTiles({ kind, summary, onShowSkipped }: CountTilesProps): ReactNode {
  const styles = useStyles();
  const { importedRows, importedTotal, skippedRows } = summary;

  const hasSkipped = skippedRows.length > 0;
  const color = importedRows.length > 0 ? 'success' : 'muted';
  return (
    <Row style={styles.row}>
      <Card style={[styles.tile, importedRows.length > 0 && styles.importedTile]}>
        <AppText variant="label" color={color}>
          {t(`imports.review.newRows.${kind}`)}
        </AppText>
        <AppText variant="title" color={color}>
          {formatCount(importedRows.length)}
        </AppText>
        <AmountText amount={importedTotal} variant="body" color={color} />
      </Card>
      <Card
        style={styles.tile}
        aria-label={`${t('imports.review.skipped')}: ${formatCount(skippedRows.length)}`}
        onPress={hasSkipped ? onShowSkipped : undefined}
      >
        <Row style={styles.tileHeading}>
          <AppText variant="label" color="muted">
            {t('imports.review.skipped')}
          </AppText>
          {hasSkipped && <Icon name={DIRECTIONAL_ICONS.next} size={16} />}
        </Row>
        <AppText variant="title">{formatCount(skippedRows.length)}</AppText>
        <SkipBreakdown skippedRows={skippedRows} />
      </Card>
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: { alignItems: 'stretch' },
  tile: { flex: 1 },
  importedTile: { backgroundColor: tones.success.fill, borderColor: tones.success.fill },
  tileHeading: { justifyContent: 'space-between' },
}));
