import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { RowGroupItem } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { LIST_PROPS } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { t } from '@/core/i18n/translate';
import { SPACING } from '@/core/theme/tokens';
import { groupSkippedRows } from '@/domain/import/review';
import type { SkippedRow, SkipReason } from '@/domain/import/rows/parsedRows';

import { ImportRow } from './ImportRow';

interface SkippedRowListProps {
  skippedRows: readonly SkippedRow[];
  header?: ReactElement;
  /** A sheet pads its own content, so the list extends to the sheet's edges. */
  isInSheet?: boolean;
}

/** Every skipped row, those that need attention first, with a filter by reason. */
export function SkippedRowList({ skippedRows, header, isInSheet }: SkippedRowListProps): ReactNode {
  const [selectedReason, setSelectedReason] = useState<SkipReason | null>(null);
  const groups = useMemo(() => groupSkippedRows(skippedRows), [skippedRows]);
  const rows = useMemo(
    () =>
      groups.flatMap(([reason, group]) =>
        selectedReason === null || reason === selectedReason ? group : [],
      ),
    [groups, selectedReason],
  );
  return (
    <FlatList
      {...LIST_PROPS}
      style={isInSheet && styles.sheetList}
      data={rows}
      keyExtractor={({ rowNumber }) => String(rowNumber)}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {header}
          {groups.length > 1 && (
            <ChipRow>
              <Chip
                label={t('common.all')}
                isSelected={selectedReason === null}
                onPress={() => setSelectedReason(null)}
              />
              {groups.map(([reason, group]) => (
                <Chip
                  key={reason}
                  label={t(`imports.reasons.${reason}`)}
                  count={group.length}
                  isSelected={reason === selectedReason}
                  onPress={() => setSelectedReason(reason)}
                />
              ))}
            </ChipRow>
          )}
        </Column>
      }
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <ImportRow row={item} />
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  sheetList: { marginHorizontal: -SPACING.lg },
});
