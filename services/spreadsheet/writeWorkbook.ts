import type { CellObject } from 'xlsx';

import { loadSheetJs } from './loadSheetJs';

/** A string stays text even if it looks like a formula. `format` is an Excel number format. */
export type OutputCell = string | number | { value: string | number; format: string } | null;

export interface OutputSheet {
  name: string;
  rows: readonly (readonly OutputCell[])[];
  /** In characters. */
  columnWidths?: readonly number[];
}

function toCellObject(cell: OutputCell): CellObject | null {
  if (cell === null) return null;
  const { value, format } = typeof cell === 'object' ? cell : { value: cell, format: undefined };
  return { t: typeof value === 'number' ? 'n' : 's', v: value, ...(format && { z: format }) };
}

/** The bytes of a right-to-left .xlsx workbook. */
export function writeWorkbook(sheets: readonly OutputSheet[]): Uint8Array {
  const { utils, write } = loadSheetJs();
  const workbook = utils.book_new();
  workbook.Workbook = { Views: [{ RTL: true }] };
  for (const { name, rows, columnWidths = [] } of sheets) {
    const worksheet = utils.aoa_to_sheet(
      rows.map((row) => row.map(toCellObject)),
      { dense: true },
    );
    if (columnWidths.length > 0) worksheet['!cols'] = columnWidths.map((width) => ({ wch: width }));
    utils.book_append_sheet(workbook, worksheet, name);
  }
  const options = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true } as const;
  return new Uint8Array(write(workbook, options) as ArrayBuffer);
}
