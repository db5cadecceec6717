import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroupItem } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { LIST_PROPS } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { t } from '@/core/i18n/translate';
import { listProbableDuplicates, type ImportPlan } from '@/domain/import/plan/planImport';

import { ImportRow } from './ImportRow';

interface ProbableDuplicatesSheetProps {
  plan: ImportPlan;
  forcedRowNumbers: ReadonlySet<number>;
  onChange: (forcedRowNumbers: ReadonlySet<number>) => void;
  onClose: () => void;
}

export function ProbableDuplicatesSheet({
  plan,
  forcedRowNumbers,
  onChange,
  onClose,
}: ProbableDuplicatesSheetProps): ReactNode {
  const rows = useMemo(() => listProbableDuplicates(plan), [plan]);
  const isAllForced = forcedRowNumbers.size === rows.length;

  function toggleRow(rowNumber: number): void {
    const rowNumbers = new Set(forcedRowNumbers);
    if (!rowNumbers.delete(rowNumber)) rowNumbers.add(rowNumber);
    onChange(rowNumbers);
  }

  return (
    <Sheet
      hasList
      title={t('imports.probable.title')}
      subtitle={t('imports.probable.subtitle')}
      onClose={onClose}
      footer={
        <Row>
          <Button label={t('common.done')} onPress={onClose} style={styles.button} />
          <Button
            variant="outlined"
            label={t(isAllForced ? 'common.actions.selectNone' : 'common.actions.selectAll')}
            onPress={() => onChange(new Set(isAllForced ? [] : rows.map(({ rowNumber }) => rowNumber)))}
            style={styles.button}
          />
        </Row>
      }
    >
      <FlatList
        {...LIST_PROPS}
        contentContainerStyle={undefined}
        data={rows}
        extraData={forcedRowNumbers}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <ImportRow
              row={item}
              role="checkbox"
              aria-checked={forcedRowNumbers.has(item.rowNumber)}
              leading={<Checkbox isChecked={forcedRowNumbers.has(item.rowNumber)} />}
              onPress={() => toggleRow(item.rowNumber)}
            />
          </RowGroupItem>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
