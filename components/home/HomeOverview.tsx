import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BusinessNameRow } from '@/components/settings/BusinessNameRow';
import { RowGroup } from '@/components/ui/Card';
import { MonthSwitcher } from '@/components/ui/MonthSwitcher';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Column } from '@/components/ui/Stack';
import { formatMonth } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import { getMonthPeriod } from '@/domain/dates';
import { getSettings } from '@/domain/ledger/merchant';
import { getPendingWork } from '@/domain/sales/pendingWork';
import { useHomeMonth } from '@/hooks/home/useHomeMonth';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { CollectionCard } from './CollectionCard';
import { ExcessPaymentNotice } from './ExcessPaymentNotice';
import { HomeActions } from './HomeActions';
import { MonthTiles } from './MonthTiles';
import { ReviewRows, StatementRow } from './PendingWorkRows';

export function HomeOverview(): ReactNode {
  const { month, setMonth, totals, skippedMonth } = useHomeMonth();
  const pendingWork = useLedgerSelector(getPendingWork);
  const { businessName } = useLedgerSelector(getSettings);
  return (
    <>
      <Column gap="xs" style={styles.month}>
        <MonthSwitcher month={month} onChange={setMonth} />
        <MonthTiles month={month} totals={totals} />
      </Column>
      {skippedMonth && <Notice message={t('home.earlierMonth', { month: formatMonth(skippedMonth) })} />}
      <HomeActions period={getMonthPeriod(month)} />
      <ExcessPaymentNotice />
      <ReviewRows {...pendingWork} />
      <SectionTitle title={t('home.collection.title')} />
      <CollectionCard />
      <StatementRow {...pendingWork} />
      {businessName === null && (
        <RowGroup>
          <BusinessNameRow />
        </RowGroup>
      )}
    </>
  );
}

// Puts the month at the same height as on the Sales tab.
const styles = StyleSheet.create({ month: { marginTop: -SPACING.xs } });
