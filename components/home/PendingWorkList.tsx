import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { METHOD_ICONS } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { getBankName } from '@/domain/banks/banks';
import { getPendingWork } from '@/domain/sales/pendingWork';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';
import { useToday } from '@/hooks/useToday';

/** What can still change the balances: conflicts, suggestions and transfers after the last statement. */
export function PendingWorkList(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { conflicts, suggestions, latestStatement } = useLedgerSelector(getPendingWork);
  return (
    <RowGroup>
      {conflicts && (
        <ListRow
          title={t('home.conflicts.title')}
          subtitle={t('home.conflicts.subtitle', {
            transfers: t('common.counts.transfers', { count: conflicts.count }),
          })}
          leading={<IconTile icon="alert-circle-outline" tone="danger" />}
          hasChevron
          onPress={() => navigation.navigate('Results', { period: conflicts.period, tab: 'matched' })}
        />
      )}
      {suggestions && (
        <ListRow
          title={t('home.suggestions.title', { count: suggestions.count })}
          subtitle={t('home.suggestions.subtitle')}
          leading={<IconTile icon="sparkles-outline" tone="warning" />}
          hasChevron
          onPress={() => navigation.navigate('Results', { period: suggestions.period, tab: 'suggested' })}
        />
      )}
      <ListRow
        title={
          latestStatement
            ? t('home.statement.title', { date: formatDate(latestStatement.endDate, today) })
            : t('home.statement.noneTitle')
        }
        subtitle={
          latestStatement
            ? joinCaption(getBankName(latestStatement), t('home.statement.subtitle'))
            : t('home.statement.noneSubtitle')
        }
        leading={<IconTile icon={METHOD_ICONS.Bank} />}
        hasChevron
        onPress={() => navigation.navigate('Import', { kind: 'Bank' })}
      />
    </RowGroup>
  );
}
