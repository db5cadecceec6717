import type { ReactNode } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { t } from '@/core/i18n/translate';
import type { DecimalSeparator } from '@/domain/import/cells/amounts';
import { DATE_ORDERS } from '@/domain/import/cells/dates';
import { assignColumn, type ImportField } from '@/domain/import/layout/fields';
import { getSheet, listLeadingRowIndexes, proposeLayoutAt } from '@/domain/import/layout/findTable';
import { describeColumns } from '@/domain/import/review';
import type { ImportSettings } from '@/domain/import/settings';
import type { ImportReview } from '@/hooks/imports/importReview';
import type { ImportFlow } from '@/hooks/imports/useImportFlow';

import { BankSheet } from './BankSheet';
import { formatCells, formatColumnName } from './columnTexts';

/** A setting of the review that has its own sheet. */
export type SettingName =
  ImportField | 'fileBank' | 'sheet' | 'headerRow' | 'dateOrder' | 'fillsBlankDates' | 'decimalSeparator';

const MINIMUM_HEADER_OPTION_COUNT = 30;

interface SettingSheetProps {
  name: SettingName;
  flow: ImportFlow;
  review: ImportReview;
  onClose: () => void;
}

interface ChoiceProps {
  review: ImportReview;
  onChange: (settings: Partial<ImportSettings>) => unknown;
  onClose: () => void;
}

function ColumnChoice({ field, review, onChange, onClose }: ChoiceProps & { field: ImportField }): ReactNode {
  const { source, settings } = review;
  const hasHint =
    source.kind === 'Bank' && (field === 'credit' || field === 'amount' || field === 'direction');
  const options = describeColumns(source, settings).map((column) => ({
    value: column.index,
    label: formatColumnName(column),
    description:
      formatCells(column.samples, field === 'date' ? source.workbook.isDate1904 : undefined) || undefined,
  }));
  return (
    <OptionSheet<number | null>
      title={t('imports.mapping.sheetTitle', { field: t(`imports.fields.${field}`) })}
      subtitle={hasHint ? t(`imports.fieldHints.${field}`) : undefined}
      options={[...options, { value: null, label: t('imports.mapping.noColumn') }]}
      selectedValue={settings.columnMap[field]}
      onSelect={(columnIndex) =>
        onChange({ columnMap: assignColumn(settings.columnMap, field, columnIndex) })
      }
      onClose={onClose}
    />
  );
}

function HeaderRowChoice({ review: { source, settings }, onChange, onClose }: ChoiceProps): ReactNode {
  const sheet = getSheet(source.workbook, settings.sheetIndex);
  const rowIndexes = listLeadingRowIndexes(sheet);
  const optionCount = MINIMUM_HEADER_OPTION_COUNT + Math.max(rowIndexes.indexOf(settings.headerRowIndex), 0);
  const options = rowIndexes.slice(0, optionCount).map((rowIndex) => ({
    value: rowIndex,
    label: t('imports.rowNumber', { number: rowIndex + 1 }),
    description: formatCells(sheet.rows[rowIndex] ?? []),
  }));
  return (
    <OptionSheet
      title={t('imports.mapping.headerRow')}
      options={[{ value: -1, label: t('imports.mapping.noHeader') }, ...options]}
      selectedValue={settings.headerRowIndex}
      onSelect={(rowIndex) => onChange(proposeLayoutAt(source, settings.sheetIndex, rowIndex))}
      onClose={onClose}
    />
  );
}

export function SettingSheet({ name, flow, review, onClose }: SettingSheetProps): ReactNode {
  const { source, settings, plan } = review;
  const onChange: ChoiceProps['onChange'] = (changes) => flow.changeSettings(review, changes);
  switch (name) {
    case 'fileBank':
      return (
        <BankSheet
          bank={settings.bank}
          spellings={source.bankSpellings}
          onSelect={(bank) => onChange({ bank })}
          onClose={onClose}
        />
      );
    case 'sheet':
      return (
        <OptionSheet
          title={t('imports.mapping.sheet')}
          options={source.workbook.sheets.map((sheet, value) => ({ value, label: sheet.name }))}
          selectedValue={settings.sheetIndex}
          onSelect={(sheetIndex) => flow.changeSheet(review, sheetIndex)}
          onClose={onClose}
        />
      );
    case 'headerRow':
      return <HeaderRowChoice review={review} onChange={onChange} onClose={onClose} />;
    case 'dateOrder':
      return (
        <OptionSheet
          title={t('imports.mapping.dateOrder')}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: t(`imports.mapping.${value}`),
            description: t(`imports.mapping.${value}Example`),
          }))}
          selectedValue={plan.ok ? plan.value.table.dateFormat.order : undefined}
          onSelect={(dateOrder) => onChange({ dateOrder })}
          onClose={onClose}
        />
      );
    case 'fillsBlankDates':
      return (
        <OptionSheet
          title={t('imports.mapping.fillsBlankDates')}
          options={[
            { value: false, label: t('imports.mapping.skipRow') },
            { value: true, label: t('imports.mapping.fillDate') },
          ]}
          selectedValue={settings.fillsBlankDates}
          onSelect={(fillsBlankDates) => onChange({ fillsBlankDates })}
          onClose={onClose}
        />
      );
    case 'decimalSeparator':
      return (
        <OptionSheet<DecimalSeparator | null>
          title={t('imports.mapping.decimalSeparator')}
          options={[
            { value: null, label: t('imports.mapping.automatic') },
            { value: '.', label: t('imports.mapping.point'), description: '1,250.50' },
            { value: ',', label: t('imports.mapping.comma'), description: '1.250,50' },
          ]}
          selectedValue={settings.decimalSeparator}
          onSelect={(decimalSeparator) => onChange({ decimalSeparator })}
          onClose={onClose}
        />
      );
    default:
      return <ColumnChoice field={name} review={review} onChange={onChange} onClose={onClose} />;
  }
}
