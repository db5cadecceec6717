import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatInlineAmount, formatMonth } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import type { RunPreview } from '@/domain/review/runPreview';
import { formatCount } from '@/domain/text';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Stack';
import { StatTile } from '../ui/StatTile';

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
      <Row>
        <StatTile
          icon="help-circle-outline"
          tone={unmatchedLineCount > 0 ? 'danger' : 'neutral'}
          label={t('common.unmatchedLines')}
          figure={formatCount(unmatchedLineCount)}
          caption={formatInlineAmount(unmatchedAmount)}
        />
        <StatTile
          icon="receipt-outline"
          tone="info"
          label={t('review.reconcile.openSales')}
          figure={formatCount(openSaleCount)}
          caption={formatInlineAmount(openAmount)}
        />
      </Row>
      {unmatchedLineCount === 0 && <MissingLinesNotice {...preview} />}
      {openSaleCount === 0 && !isFinished && <MissingSalesNotice />}
    </>
  );
}
