import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatMonth } from '@/core/i18n/format';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import type { CalendarMonth } from '@/domain/ledger/records';
import { countSettlementConflicts } from '@/domain/review/settlementConflicts';
import { LINE_FILTERS, type ResultsState } from '@/hooks/review/useResults';
import { useLedgerSelector } from '@/hooks/useLedgerSelector';

import { Chip, ChipRow } from '../ui/Chip';
import { DIRECTIONAL_ICONS } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { ConflictNotice } from './Conflicts';

interface ResultsListHeaderProps {
  state: ResultsState;
  onShowConflicts: () => void;
  onSelectMonth: (month: CalendarMonth) => void;
}

/** Conflicts, the other months whose suggestions wait, and the filters of the bank lines' tab. */
export function ResultsListHeader({
  state,
  onShowConflicts,
  onSelectMonth,
}: ResultsListHeaderProps): ReactNode {
  const { results, listName, otherMonths, setLineFilter } = state;
  const conflictCount = useLedgerSelector(countSettlementConflicts);
  const lineFilters = LINE_FILTERS.filter(
    (filter) => filter === 'unmatchedLines' || filter === listName || results[filter].length > 0,
  );
  const hasMonths = listName === 'suggested' && otherMonths.length > 0;
  const hasFilters = lineFilters.length > 1 && lineFilters.some((filter) => filter === listName);
  if (conflictCount === 0 && !hasMonths && !hasFilters) return null;

  return (
    <Column gap="sm" style={styles.header}>
      {conflictCount > 0 && <ConflictNotice count={conflictCount} onPress={onShowConflicts} />}
      {hasMonths && (
        <ChipRow>
          {otherMonths.map(({ month, count }) => (
            <Chip
              key={month}
              label={t('review.results.otherMonth', { count, month: formatMonth(month) })}
              trailingIcon={DIRECTIONAL_ICONS.next}
              onPress={() => onSelectMonth(month)}
            />
          ))}
        </ChipRow>
      )}
      {hasFilters && (
        <ChipRow>
          {lineFilters.map((filter) => (
            <Chip
              key={filter}
              label={t(`review.results.lineFilters.${filter}`)}
              count={results[filter].length}
              isSelected={filter === listName}
              onPress={() => setLineFilter(filter)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
