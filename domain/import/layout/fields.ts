import type { ImportKind } from '../../ledger/records';

/** The fields that a column can be mapped to, in the order in which the screen lists them. */
export const FIELDS_BY_KIND = {
  Bank: [
    'date',
    'payerText',
    'credit',
    'debit',
    'amount',
    'direction',
    'payerName',
    'reference',
    'bank',
    'currency',
    'balance',
    'status',
  ],
  Sales: [
    'customerName',
    'amount',
    'date',
    'familyName',
    'phone',
    'method',
    'reference',
    'note',
    'currency',
    'status',
    'documentType',
  ],
} as const satisfies Record<ImportKind, readonly string[]>;

export type ImportField = (typeof FIELDS_BY_KIND)[ImportKind][number];

export const AMOUNT_FIELDS: readonly ImportField[] = ['credit', 'debit', 'amount', 'balance'];

/** Field to zero-based column index. */
export type ColumnMap = Partial<Record<ImportField, number>>;

/** Where the table is and what its columns hold. */
export interface TableLayout {
  sheetIndex: number;
  /** The last row of the header, or -1 if the table starts in the first row without one. */
  headerRowIndex: number;
  columnMap: ColumnMap;
}

/** The column of incoming amounts. A credit column outranks an amount column. */
export function getAmountColumn(columnMap: ColumnMap): number | undefined {
  return columnMap.credit ?? columnMap.amount;
}

/** The column that says who paid or bought. */
export function getNameColumn(columnMap: ColumnMap): number | undefined {
  return columnMap.customerName ?? columnMap.payerText ?? columnMap.payerName;
}

export function listMissingFields(kind: ImportKind, columnMap: ColumnMap): ImportField[] {
  const missingFields: ImportField[] = [];
  if (columnMap.date === undefined) missingFields.push('date');
  if (getNameColumn(columnMap) === undefined)
    missingFields.push(kind === 'Bank' ? 'payerText' : 'customerName');
  if (getAmountColumn(columnMap) === undefined) missingFields.push(kind === 'Bank' ? 'credit' : 'amount');
  return missingFields;
}

/** Maps `field` to `columnIndex`, which leaves the field that had it unmapped. Null unmaps `field`. */
export function assignColumn(
  columnMap: ColumnMap,
  field: ImportField,
  columnIndex: number | null,
): ColumnMap {
  const exclusiveField = { credit: 'amount', amount: 'credit' }[field as string];
  const keptEntries = Object.entries(columnMap).filter(
    ([otherField, otherIndex]) =>
      otherField !== field &&
      (columnIndex === null || (otherIndex !== columnIndex && otherField !== exclusiveField)),
  );
  return Object.fromEntries(columnIndex === null ? keptEntries : [...keptEntries, [field, columnIndex]]);
}
