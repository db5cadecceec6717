import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { Divider, RowGroupItem } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { formatDate } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { SPACING, TOUCH_TARGET } from '@/core/theme/tokens';
import type { CalendarDate } from '@/domain/ledger/records';
import type { Statement } from '@/domain/statement/statement';
import {
  getStatementStartDate,
  STATEMENT_PERIODS,
  type StatementPeriod,
} from '@/domain/statement/statementPeriods';

import { StatementColumnLabels, StatementLine, type StatementLayout } from './StatementRows';

interface PeriodButtonProps {
  period: StatementPeriod;
  today: CalendarDate;
  onChangePeriod: (period: StatementPeriod) => void;
}

function PeriodButton({ period, today, onChangePeriod }: PeriodButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const periodLabel = t(`statement.periods.${period}`);

  function describeStart(option: StatementPeriod): string | undefined {
    const startDate = getStatementStartDate(option, today);
    return startDate ? t('statement.since', { date: formatDate(startDate, today) }) : undefined;
  }

  return (
    <>
      <Touchable aria-label={`${t('statement.period')}: ${periodLabel}`} onPress={() => setIsOpen(true)}>
        <Row gap="xs" style={styles.bar}>
          <AppText variant="caption" color="muted" style={styles.flexible}>
            {t('statement.period')}
          </AppText>
          <AppText variant="label" color="primary">
            {periodLabel}
          </AppText>
          <Icon name="chevron-down" size={16} color="primary" />
        </Row>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('statement.period')}
          subtitle={t('statement.periodHint')}
          options={STATEMENT_PERIODS.map((value) => ({
            value,
            label: t(`statement.periods.${value}`),
            description: describeStart(value),
          }))}
          selectedValue={period}
          onSelect={onChangePeriod}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface StatementHeaderProps extends PeriodButtonProps {
  statement: Statement;
  layout: StatementLayout;
}

/** The top of the statement's card: the period, the column labels and the opening balance. */
export function StatementHeader({
  statement,
  layout,
  period,
  today,
  onChangePeriod,
}: StatementHeaderProps): ReactNode {
  return (
    <RowGroupItem isFirst isLast={false}>
      <PeriodButton period={period} today={today} onChangePeriod={onChangePeriod} />
      <Divider />
      <StatementColumnLabels layout={layout} />
      {statement.startDate && (
        <>
          <Divider />
          <StatementLine
            layout={layout}
            description={t('statement.entries.opening')}
            date={formatDate(statement.startDate, today)}
            balance={statement.openingBalance}
          />
        </>
      )}
    </RowGroupItem>
  );
}

export function StatementFooter({ statement }: { statement: Statement }): ReactNode {
  return (
    <>
      <RowGroupItem isFirst={false} isLast>
        <Row style={styles.bar}>
          <AppText variant="rowTitle" style={styles.flexible}>
            {t('common.fields.outstanding')}
          </AppText>
          <AmountText amount={statement.closingBalance} />
        </Row>
      </RowGroupItem>
      <AppText variant="caption" color="muted" isCentered style={styles.hint}>
        {t('statement.hint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md },
  flexible: { flex: 1 },
  hint: { marginTop: SPACING.md },
});
