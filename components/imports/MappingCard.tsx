import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/core/i18n/translate';
import { SPACING, TOUCH_TARGET, type ForegroundColor } from '@/core/theme/tokens';
import { FIELDS_BY_KIND, listMissingFields, type ImportField } from '@/domain/import/layout/fields';
import { describeColumns } from '@/domain/import/review';
import { getSheetName, type ImportReview } from '@/hooks/imports/importReview';

import { formatColumnName } from './columnTexts';
import type { SettingName } from './SettingSheet';

type RowState = 'mapped' | 'missing' | 'unmapped' | 'option';

const STATE_ICONS: Record<RowState, { name: IconName; color: ForegroundColor }> = {
  mapped: { name: 'checkmark-circle', color: 'success' },
  missing: { name: 'alert-circle', color: 'warning' },
  unmapped: { name: 'ellipse-outline', color: 'muted' },
  option: { name: 'options-outline', color: 'muted' },
};
/** Columns that only help to read the others. They are listed once the card is expanded. */
const SUPPORTING_FIELDS: readonly ImportField[] = [
  'debit',
  'balance',
  'currency',
  'status',
  'note',
  'reference',
];

interface MappingRowProps {
  label: string;
  value: string;
  state: RowState;
  onPress: () => void;
}

function MappingRow({ label, value, state, onPress }: MappingRowProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.row}>
      <Icon {...STATE_ICONS[state]} />
      <AppText weight="semibold" style={styles.label}>
        {label}
      </AppText>
      <AppText color={state === 'missing' ? 'warning' : 'muted'} numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

function listOptions(review: ImportReview): { name: SettingName; label: string; value: string }[] {
  const { source, settings, plan } = review;
  const { sheetIndex, headerRowIndex, decimalSeparator } = settings;
  const separatorName = decimalSeparator && (decimalSeparator === '.' ? 'point' : 'comma');
  const values = {
    ...(source.workbook.sheets.length > 1 && { sheet: getSheetName(review, sheetIndex) }),
    headerRow:
      headerRowIndex < 0
        ? t('imports.mapping.noHeader')
        : t('imports.rowNumber', { number: headerRowIndex + 1 }),
    dateOrder: t(`imports.mapping.${plan.ok ? plan.value.table.dateFormat.order : 'automatic'}`),
    fillsBlankDates: t(`imports.mapping.${settings.fillsBlankDates ? 'fillDate' : 'skipRow'}`),
    decimalSeparator: t(`imports.mapping.${separatorName ?? 'automatic'}`),
  };
  return (Object.entries(values) as [keyof typeof values, string][]).map(([name, value]) => ({
    name,
    label: t(`imports.mapping.${name}`),
    value,
  }));
}

interface MappingCardProps {
  review: ImportReview;
  onEdit: (name: SettingName) => void;
}

/** The main columns and, on request, every other column and option. */
export function MappingCard({ review, onEdit }: MappingCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { source, settings } = review;
  const columns = useMemo(() => describeColumns(source, settings), [source, settings]);
  const missingFields = listMissingFields(source.kind, settings.columnMap);
  const allFields: readonly ImportField[] = FIELDS_BY_KIND[source.kind];
  const mainFields = allFields.filter(
    (field) =>
      missingFields.includes(field) || (field in settings.columnMap && !SUPPORTING_FIELDS.includes(field)),
  );

  function renderField(field: ImportField): ReactNode {
    const index = settings.columnMap[field];
    const isMissing = missingFields.includes(field);
    const column =
      index === undefined
        ? undefined
        : (columns.find((candidate) => candidate.index === index) ?? { index, label: '' });
    return (
      <MappingRow
        key={field}
        label={t(`imports.fields.${field}`)}
        value={
          column ? formatColumnName(column) : t(`imports.mapping.${isMissing ? 'chooseColumn' : 'noColumn'}`)
        }
        state={column ? 'mapped' : isMissing ? 'missing' : 'unmapped'}
        onPress={() => onEdit(field)}
      />
    );
  }

  return (
    <RowGroup>
      {mainFields.map(renderField)}
      <Touchable
        aria-label={t('imports.review.moreColumns')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Icon name={isExpanded ? 'remove-circle-outline' : 'add-circle-outline'} color="primary" />
        <AppText weight="semibold" color="primary" style={styles.label}>
          {t('imports.review.moreColumns')}
        </AppText>
      </Touchable>
      {isExpanded && allFields.filter((field) => !mainFields.includes(field)).map(renderField)}
      {isExpanded &&
        listOptions(review).map(({ name, ...option }) => (
          <MappingRow key={name} {...option} state="option" onPress={() => onEdit(name)} />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  label: { flexGrow: 1 },
  value: { flexShrink: 1 },
});
