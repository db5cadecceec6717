import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { StatementFooter, StatementHeader } from '@/components/statement/StatementFrame';
import { StatementEntryRow, useStatementLayout } from '@/components/statement/StatementRows';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { LIST_PROPS } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import type { Sale } from '@/domain/ledger/records';
import type { StatementEntry } from '@/domain/statement/statement';
import type { StatementPeriod } from '@/domain/statement/statementPeriods';
import type { AccountView } from '@/hooks/statement/useCustomerAccount';
import { useOpenEntry } from '@/hooks/statement/useOpenEntry';
import { useToday } from '@/hooks/useToday';

import { CustomerSaleRow } from './CustomerSaleRow';

const TABS = ['statement', 'Open', 'Paid'] as const;

interface AccountListProps {
  /** Null until the history has been read. */
  account: AccountView | null;
  onChangePeriod: (period: StatementPeriod) => void;
  /** Scrolls with the list, above its tabs. */
  children: ReactNode;
}

/** The customer's statement, unpaid sales or paid sales, in one virtualized list. */
export function AccountList({ account, onChangePeriod, children }: AccountListProps): ReactNode {
  const today = useToday();
  const openEntry = useOpenEntry();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('statement');
  const tab = useDeferredValue(selectedTab);
  const layout = useStatementLayout(account?.statement);
  const rows = useMemo((): readonly (StatementEntry | Sale)[] => {
    if (!account) return [];
    return tab === 'statement' ? account.statement.entries : account.sales[tab];
  }, [account, tab]);
  const showsStatement = account !== null && tab === 'statement' && account.history.length > 0;

  function renderRow({ item, index }: { item: StatementEntry | Sale; index: number }): ReactElement {
    if ('key' in item)
      return <StatementEntryRow entry={item} layout={layout} today={today} onPress={openEntry} />;
    return (
      <CustomerSaleRow sale={item} today={today} isFirst={index === 0} isLast={index === rows.length - 1} />
    );
  }

  return (
    <FlatList
      {...LIST_PROPS}
      initialNumToRender={6}
      data={rows}
      keyExtractor={(item) => ('key' in item ? item.key : item.id)}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          <Column gap="sm" style={styles.header}>
            {children}
            <ChipRow>
              {TABS.map((value) => (
                <Chip
                  key={value}
                  label={t(`customers.detail.tabs.${value}`)}
                  count={value === 'statement' ? undefined : account?.sales[value].length}
                  isSelected={value === selectedTab}
                  onPress={() => setSelectedTab(value)}
                />
              ))}
            </ChipRow>
          </Column>
          {showsStatement && (
            <StatementHeader {...account} layout={layout} today={today} onChangePeriod={onChangePeriod} />
          )}
        </>
      }
      ListFooterComponent={showsStatement ? <StatementFooter statement={account.statement} /> : null}
      ListEmptyComponent={
        account && !showsStatement ? (
          <EmptyState icon="receipt-outline" tone="neutral" title={t(`customers.detail.empty.${tab}`)} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.sm } });
