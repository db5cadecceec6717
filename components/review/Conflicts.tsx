import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { formatInlineAmount } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import { listSettlementConflicts, type SettlementConflict } from '@/domain/review/settlementConflicts';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { LIST_PROPS } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { LineRow, SalesRow } from './PartyRows';
import { TagRow } from './ReasonTags';
import { ReviewCard } from './ReviewCard';
import type { ReviewHandlers } from './reviewHandlers';

export function ConflictNotice({ count, onPress }: { count: number; onPress: () => void }): ReactNode {
  return (
    <Notice tone="warning" title={t('review.conflicts.title')} message={t('review.conflicts.notice')}>
      <Button label={t('review.conflicts.show', { count })} variant="outlined" isCompact onPress={onPress} />
    </Notice>
  );
}

function ConflictCard({ sale, line, returnedAmount }: SettlementConflict): ReactNode {
  return (
    <ReviewCard tone="warning">
      <SalesRow sales={[sale]} amount={sale.amount} />
      <LineRow line={line} amount={line.amount} isShaded />
      <TagRow>
        <Badge
          tone="warning"
          label={t('review.conflicts.returned', { amount: formatInlineAmount(returnedAmount) })}
        />
      </TagRow>
    </ReviewCard>
  );
}

/** The conflicts of every month. */
export function ConflictsSheet({ actions, showSheet }: ReviewHandlers): ReactNode {
  const conflicts = useLedgerSelector(listSettlementConflicts);

  function acknowledgeAll(): Promise<unknown> {
    showSheet(null);
    return actions.acknowledgeConflicts(conflicts.map(({ match }) => match.id));
  }

  return (
    <Sheet
      title={t('review.conflicts.title')}
      subtitle={t('review.conflicts.explanation')}
      hasList
      onClose={() => showSheet(null)}
      footer={<Button label={t('review.conflicts.acknowledge')} onPress={acknowledgeAll} />}
    >
      <FlatList
        {...LIST_PROPS}
        contentContainerStyle={styles.list}
        data={conflicts}
        keyExtractor={({ match }) => match.id}
        renderItem={({ item }) => <ConflictCard {...item} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: SPACING.xs } });
