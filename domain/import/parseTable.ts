import { memoize } from '../collections';
import type { Yielder } from '../iteration';
import { normalizeName } from '../names/normalizeName';
import { createAmountTokenizer } from './cells/amounts';
import { findTextDates } from './cells/dates';
import { listMissingFields } from './layout/fields';
import { getSheet } from './layout/findTable';
import { getHeaderSignature, listHeaderLabels } from './layout/header';
import { listTitleRows } from './layout/titles';
import { IMPORT_LIMITS, refuse, type ImportResult, type Refusal } from './refusals';
import { collectEntries, type Entry } from './rows/collectEntries';
import { decideDateFormat, decideDecimalStyle, type DateFormat } from './rows/columnFormats';
import { createDirectionReader } from './rows/directions';
import type { BankRow, ParsedRow, SaleRow } from './rows/parsedRows';
import { readEntries, type EntryFormat, type ReadRows } from './rows/readEntries';
import { skipReversedTransfers } from './rows/reversals';
import { hasReversedColumns } from './rows/reversedColumns';
import { createBankRowReader, createSaleRowReader, type RowWarnings } from './rows/rowReaders';
import type { ImportSettings, ImportSource } from './settings';
import { getCell, listRowTexts } from './workbook';

interface TableDetails {
  settings: ImportSettings;
  headerSignature: string;
  dateFormat: DateFormat;
  warnings: RowWarnings;
}

export type ParsedTable = TableDetails &
  (({ kind: 'Bank' } & ReadRows<BankRow>) | ({ kind: 'Sales' } & ReadRows<SaleRow>));

async function decideFormat(
  entries: readonly Entry[],
  source: ImportSource,
  settings: ImportSettings,
  yielder: Yielder,
): Promise<EntryFormat> {
  const tokenizeAmount = createAmountTokenizer();
  const columnReaders = [
    (entry: Entry) => entry.amount,
    (entry: Entry) => entry.debit,
    (entry: Entry) => tokenizeAmount(getCell(entry.row, settings.columnMap.balance)),
  ];
  const sheet = getSheet(source.workbook, settings.sheetIndex);
  const titleDates = listTitleRows(sheet, settings.headerRowIndex)
    .flatMap(listRowTexts)
    .flatMap(findTextDates);
  const { dateOrder, decimalSeparator: separator } = settings;
  return {
    sheet,
    layout: settings,
    dateFormat: decideDateFormat(entries, titleDates, dateOrder),
    decimalStyle: separator
      ? { separator, hasThreeDecimals: true }
      : await decideDecimalStyle(entries, columnReaders, yielder),
  };
}

function findRefusal({ rows, skippedRows }: ReadRows<ParsedRow>): Refusal | null {
  if (rows.length > 0) return null;
  if (skippedRows.length === 0) return 'empty_file';
  return skippedRows.some(({ reason }) => reason === 'foreign_currency') ? 'unsupported_currency' : null;
}

/** Reads the table that `settings` describes. The result does not depend on what is stored. */
export async function parseTable(
  source: ImportSource,
  settings: ImportSettings,
  yielder: Yielder,
): Promise<ImportResult<ParsedTable>> {
  const { workbook, kind } = source;
  if (listMissingFields(kind, settings.columnMap).length > 0) return refuse('mapping_required');
  const sheet = getSheet(workbook, settings.sheetIndex);
  const normalize = memoize(normalizeName);
  const entries = await collectEntries(
    sheet,
    settings,
    { kind, isDate1904: workbook.isDate1904, normalize, fillsBlankDates: settings.fillsBlankDates },
    yielder,
  );
  const transactionCount = entries.filter(({ defect }) => defect !== 'summary_row').length;
  if (transactionCount > IMPORT_LIMITS.rowCount) return refuse('too_many_rows');

  const format = await decideFormat(entries, source, settings, yielder);
  const headerLabels = listHeaderLabels(sheet, settings.headerRowIndex, kind);
  const details: TableDetails = {
    settings,
    headerSignature: getHeaderSignature(headerLabels),
    dateFormat: format.dateFormat,
    warnings: { invalidPhoneRowNumbers: [], unknownMethodRowNumbers: [] },
  };
  let table: ParsedTable;
  if (kind === 'Bank') {
    const style = format.decimalStyle;
    if (hasReversedColumns(entries, settings.columnMap, style)) {
      for (const entry of entries) entry.defect ??= 'reversed_columns';
    }
    const readDirection = await createDirectionReader(
      entries,
      settings.columnMap,
      headerLabels,
      style,
      yielder,
    );
    const readRow = createBankRowReader({ source, settings, style, readDirection, normalize });
    const rows = await readEntries(entries, format, readRow, yielder);
    table = {
      kind,
      ...details,
      ...(await skipReversedTransfers(rows, entries, settings.columnMap, yielder)),
    };
  } else {
    const readRow = createSaleRowReader(settings, headerLabels, normalize, details.warnings);
    table = { kind, ...details, ...(await readEntries(entries, format, readRow, yielder)) };
  }
  const refusal = findRefusal(table);
  return refusal ? refuse(refusal) : { ok: true, value: table };
}
