import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatMonth } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { SPACING, type Tone } from '@/core/theme/tokens';
import type { Agorot } from '@/domain/ledger/records';
import type { RunPreview } from '@/domain/review/runPreview';
import { formatCount } from '@/domain/text';

import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { METHOD_ICONS, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';

interface SideTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  amount: Agorot;
}

function SideTile({ icon, tone, label, count, amount }: SideTileProps): ReactNode {
  return (
    <Card accessible style={styles.tile}>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
          {formatCount(count)}
        </AppText>
      </Row>
      <Column>
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AmountText amount={amount} />
      </Column>
    </Card>
  );
}

function MissingLinesNotice({ lineCount, otherMonths: [otherMonth] }: RunPreview): ReactNode {
  const navigation = useNavigation();
  const subject = lineCount > 0 ? 'allMatched' : 'noStatement';
  return (
    <Notice
      tone={lineCount > 0 ? 'success' : 'warning'}
      title={t(`review.reconcile.${subject}`)}
      message={
        otherMonth
          ? t('review.reconcile.linesElsewhere', { month: formatMonth(otherMonth.month) })
          : t(`review.reconcile.${subject}Hint`)
      }
    >
      <Button
        label={t('common.actions.importStatement')}
        variant="outlined"
        isCompact
        onPress={() => navigation.navigate('Import', { kind: 'Bank' })}
      />
    </Notice>
  );
}

function MissingSalesNotice(): ReactNode {
  const navigation = useNavigation();
  return (
    <Notice tone="warning" title={t('review.reconcile.noSales')} message={t('review.reconcile.noSalesHint')}>
      <Button
        label={t('common.actions.importSales')}
        variant="outlined"
        isCompact
        onPress={() => navigation.navigate('Import', { kind: 'Sales' })}
      />
    </Notice>
  );
}

/** The two sides of a run, and what to import if one is missing. */
export function RunSummary({ preview }: { preview: RunPreview }): ReactNode {
  const { lineCount, unmatchedLineCount, unmatchedAmount, openSaleCount, openAmount } = preview;
  const isFinished = lineCount > 0 && unmatchedLineCount === 0;
  return (
    <>
      <Row style={styles.tiles}>
        <SideTile
          icon={METHOD_ICONS.Bank}
          tone="success"
          label={t('common.unmatchedLines')}
          count={unmatchedLineCount}
          amount={unmatchedAmount}
        />
        <SideTile
          icon="receipt-outline"
          tone="info"
          label={t('review.reconcile.openSales')}
          count={openSaleCount}
          amount={openAmount}
        />
      </Row>
      {unmatchedLineCount === 0 && <MissingLinesNotice {...preview} />}
      {openSaleCount === 0 && !isFinished && <MissingSalesNotice />}
      {unmatchedLineCount > 0 && openSaleCount > 0 && (
        <Notice icon="shield-checkmark-outline" message={t('review.reconcile.explanation')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, gap: SPACING.sm },
  count: { flexShrink: 1 },
});
