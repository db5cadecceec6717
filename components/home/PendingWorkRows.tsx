import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { METHOD_ICONS } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate, joinCaption } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { getBankName } from '@/domain/banks/banks';
import type { PendingWork } from '@/domain/sales/pendingWork';
import { useToday } from '@/hooks/useToday';

/** What waits for the merchant's review, from every month. */
export function ReviewRows({ conflicts, suggestions }: PendingWork): ReactNode {
  const navigation = useNavigation();
  if (!conflicts && !suggestions) return null;
  return (
    <RowGroup>
      {conflicts && (
        <ListRow
          title={t('review.conflicts.title')}
          subtitle={t('review.conflicts.notice')}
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
    </RowGroup>
  );
}

/** How far the imported statements reach: a later transfer still looks unpaid. */
export function StatementRow({ latestStatement }: PendingWork): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const texts = latestStatement
    ? {
        title: t('home.statement.title', { date: formatDate(latestStatement.endDate, today) }),
        subtitle:
          joinCaption(
            getBankName(latestStatement),
            latestStatement.endDate < today && t('home.statement.subtitle'),
          ) || undefined,
      }
    : { title: t('common.actions.importStatement'), subtitle: t('home.statement.noneSubtitle') };
  return (
    <RowGroup>
      <ListRow
        {...texts}
        leading={<IconTile icon={METHOD_ICONS.Bank} />}
        hasChevron
        onPress={() => navigation.navigate('Import', { kind: 'Bank' })}
      />
    </RowGroup>
  );
}
