import type { CellObject, WorkSheet } from 'xlsx';

import { forEachYielding, type Yielder } from '@/domain/iteration';

import { loadSheetJs } from './loadSheetJs';

/** A string stays text even if it looks like a formula. `format` is an Excel number format. */
export type OutputCell = string | number | { value: string | number; format: string } | null;

export interface OutputSheet {
  name: string;
  rows: readonly (readonly OutputCell[])[];
  /** In characters. */
  columnWidths?: readonly number[];
}

interface CellSheet extends Omit<OutputSheet, 'rows'> {
  rows: (CellObject | undefined)[][];
}

function toCellObject(cell: OutputCell): CellObject | undefined {
  if (cell === null) return undefined;
  if (typeof cell !== 'object') return { t: typeof cell === 'number' ? 'n' : 's', v: cell };
  return { t: typeof cell.value === 'number' ? 'n' : 's', v: cell.value, z: cell.format };
}

function writeCellSheets(sheets: readonly CellSheet[]): Uint8Array {
  const { utils, write } = loadSheetJs();
  const workbook = utils.book_new();
  workbook.Workbook = { Views: [{ RTL: true }] };
  for (const { name, rows, columnWidths = [] } of sheets) {
    const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 1);

    // SheetJS skips the `undefined` cells of a dense sheet, although its type omits them.
    const worksheet: WorkSheet = { '!data': rows as CellObject[][] };
    if (rows.length > 0)
      worksheet['!ref'] = utils.encode_range({ r: 0, c: 0 }, { r: rows.length - 1, c: columnCount - 1 });
    if (columnWidths.length > 0) worksheet['!cols'] = columnWidths.map((width) => ({ wch: width }));
    utils.book_append_sheet(workbook, worksheet, name);
  }
  const options = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true } as const;
  return new Uint8Array(write(workbook, options) as ArrayBuffer);
}

/** The bytes of a right-to-left .xlsx workbook. */
export function writeWorkbook(sheets: readonly OutputSheet[]): Uint8Array {
  return writeCellSheets(
    sheets.map((sheet) => ({ ...sheet, rows: sheet.rows.map((row) => row.map(toCellObject)) })),
  );
}

/** Converts `sheets` without blocking the thread. The returned function is `writeWorkbook`'s one blocking SheetJS call. */
export async function prepareWorkbook(
  sheets: readonly OutputSheet[],
  context: Yielder,
): Promise<() => Uint8Array> {
  const cellSheets: CellSheet[] = [];
  for (const sheet of sheets) {
    const rows: CellSheet['rows'] = [];
    await forEachYielding(sheet.rows, context, (row) => rows.push(row.map(toCellObject)));
    cellSheets.push({ ...sheet, rows });
  }
  return () => writeCellSheets(cellSheets);
}
