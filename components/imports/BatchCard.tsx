import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { formatPeriod, formatRelativeDate, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import { getBankName } from '@/domain/banks/banks';
import { toCalendarDate } from '@/domain/dates';
import type { CalendarDate, ImportBatch } from '@/domain/ledger/records';
import { formatCount, isolateUserText } from '@/domain/text';

import { KIND_ICONS } from './kindIcons';

interface BatchCardProps {
  batch: ImportBatch;
  today: CalendarDate;
  onUndo: (batch: ImportBatch) => Promise<void>;
}

export function BatchCard({ batch, today, onUndo }: BatchCardProps): ReactNode {
  const { kind, fileName, startDate, endDate, importedCount, skippedCount, createdAt } = batch;
  const period = startDate && endDate && formatPeriod({ startDate, endDate }, today);
  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.heading}>
        <IconTile icon={KIND_ICONS[kind]} tone={kind === 'Bank' ? 'success' : 'info'} size={44} />
        <Column isFlexible>
          <AppText variant="rowTitle" numberOfLines={2}>
            {joinCaption(isolateUserText(getBankName(batch) ?? t(`imports.kinds.${kind}`)), period)}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {isolateUserText(fileName)}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row style={styles.footer}>
        <AppText variant="caption" color="muted" style={styles.summary}>
          {t('imports.history.summary', {
            date: formatRelativeDate(toCalendarDate(createdAt), today),
            imported: formatCount(importedCount),
            skipped: formatCount(skippedCount),
          })}
        </AppText>
        <Button
          isCompact
          variant="text"
          tone="danger"
          icon="arrow-undo-outline"
          label={t('common.undo')}
          accessibilityLabel={t('imports.history.undo', { fileName })}
          onPress={() => onUndo(batch)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, marginBottom: SPACING.sm },
  heading: { padding: SPACING.md },
  footer: { paddingStart: SPACING.md },
  summary: { flex: 1 },
});
