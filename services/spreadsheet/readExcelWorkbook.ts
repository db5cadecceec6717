import type { CellObject, ParsingOptions, WorkBook, WorkSheet } from 'xlsx';

import { memoize } from '@/domain/collections';
import { findCurrency } from '@/domain/import/cells/currency';
import { IMPORT_LIMITS, refuse, type ImportResult } from '@/domain/import/refusals';
import type { Cell, Row, Sheet, Workbook } from '@/domain/import/workbook';
import { forEachYielding, type Yielder } from '@/domain/iteration';

import { extractWorkbookStream } from './compoundFile';
import { inflateWorkbook } from './inflateWorkbook';
import { loadSheetJs } from './loadSheetJs';
import { keepCellRecords } from './xlsRecords';

/** SheetJS's defaults guess dates and numbers in text, and format every cell, which is slow. */
const PARSING_OPTIONS: ParsingOptions = {
  dense: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellStyles: false,
  cellFormula: false,
};

const BLANK_ROW: Row = [];

const CELL_ERROR = '#ERROR';

/** The foreign currency that a number format displays, such as `$` or `JOD`, or an empty string. */
function findForeignLabel(format: string): string {
  // `[$-409]` only selects a locale, and `[$₪-40D]` displays what precedes the hyphen.
  const displayed = (format.split(';')[0] ?? '')
    .replace(/\[\$([^\]-]*)[^\]]*\]/g, ' $1 ')
    .replace(/\[[^\]]*\]|[_*].|[\\"#0?,()]|\.(?=[0#])/g, '')
    .trim();
  return findCurrency(displayed) === 'foreign' ? displayed : '';
}

function createCellConverter(): (cell: CellObject | undefined) => Cell {
  const getForeignLabel = memoize(findForeignLabel);
  return (cell) => {
    if (!cell) return undefined;
    const { t: type, v: value, z: format } = cell;
    if (type === 'e') return CELL_ERROR;
    if (typeof value !== 'number') return value === undefined || value === null ? undefined : String(value);
    const foreignLabel = typeof format === 'string' && format !== 'General' ? getForeignLabel(format) : '';
    return foreignLabel === '' ? value : `${value.toFixed(2)} ${foreignLabel}`;
  };
}

/** Reads the cells that exist, since the range that a sheet declares can be wrong. */
async function convertRows(
  worksheet: WorkSheet,
  yielder: Yielder,
): Promise<Pick<Sheet, 'rows' | 'numberFormats'>> {
  const sourceRows: (CellObject[] | undefined)[] = worksheet['!data'] ?? [];
  if (sourceRows.length > IMPORT_LIMITS.lastRowNumber)
    throw new RangeError(`Row ${sourceRows.length} cannot exist`);
  const convertCell = createCellConverter();
  const rows: Row[] = [];
  const numberFormats: string[][] = [];
  await forEachYielding(sourceRows, yielder, (sourceRow, rowIndex) => {
    const row: Cell[] = [];
    const columnCount = Math.min(sourceRow?.length ?? 0, IMPORT_LIMITS.columnCount);
    for (let index = 0; index < columnCount; index++) {
      const cell = sourceRow?.[index];
      row.push(convertCell(cell));
      if (cell?.t === 'n' && typeof cell.z === 'string' && cell.z !== 'General')
        (numberFormats[index] ??= [])[rowIndex] = cell.z;
    }
    rows.push(sourceRow ? row : BLANK_ROW);
    // Releases SheetJS's cell objects as they are converted.
    if (sourceRow) sourceRows[rowIndex] = undefined;
  });
  return { rows, numberFormats };
}

async function convertWorkbook(workbook: WorkBook, yielder: Yielder): Promise<Workbook> {
  const sheets: Sheet[] = [];
  for (const [sheetIndex, name] of workbook.SheetNames.entries()) {
    const worksheet = workbook.Sheets[name];
    // SheetJS leaves out a sheet that it fails to parse.
    if (!worksheet) throw new Error(`Sheet ${sheetIndex} was not parsed`);
    sheets.push({
      name,
      isHidden: Boolean(workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden),
      isDelimited: false,
      ...(await convertRows(worksheet, yielder)),
      mergedRanges: (worksheet['!merges'] ?? []).map(({ s: start, e: end }) => ({
        startRow: start.r,
        endRow: end.r,
        startColumn: start.c,
        endColumn: end.c,
      })),
    });
  }
  return { sheets, isDate1904: Boolean(workbook.Workbook?.WBProps?.date1904) };
}

/** `zip` holds .xlsx, .xlsb and .ods, `compound` and `records` hold .xls, and `xml` is XML Spreadsheet 2003. */
type ExcelFile =
  { container: 'zip' | 'compound' | 'records'; data: Uint8Array } | { container: 'xml'; data: string };

async function openContainer(file: ExcelFile, yielder: Yielder): Promise<ImportResult<Uint8Array | string>> {
  if (file.container === 'zip') return inflateWorkbook(file.data, yielder);
  if (file.container === 'xml') return { ok: true, value: file.data };
  if (file.container === 'records') return keepCellRecords(file.data);
  const stream = extractWorkbookStream(file.data);
  return stream.ok ? keepCellRecords(stream.value) : stream;
}

/** The inflated archive is local to this function, so it can be collected before the cells are converted. */
async function parseWorkbook(file: ExcelFile, yielder: Yielder): Promise<ImportResult<WorkBook>> {
  const content = await openContainer(file, yielder);
  if (!content.ok) return content;
  const sheetJs = loadSheetJs();
  await yielder.yieldThread();
  const type = typeof content.value === 'string' ? 'string' : 'array';
  return { ok: true, value: sheetJs.read(content.value, { ...PARSING_OPTIONS, type }) };
}

export async function readExcelWorkbook(file: ExcelFile, yielder: Yielder): Promise<ImportResult<Workbook>> {
  try {
    const workbook = await parseWorkbook(file, yielder);
    return workbook.ok ? { ok: true, value: await convertWorkbook(workbook.value, yielder) } : workbook;
  } catch (error) {
    return refuse(/password|encrypt/i.test(String(error)) ? 'password_protected' : 'unreadable_file');
  }
}
