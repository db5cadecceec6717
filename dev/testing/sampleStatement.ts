import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { BookType, WorkBook, WorkSheet } from 'xlsx';

import { loadSheetJs } from '@/services/spreadsheet/loadSheetJs';

import { buildWorkbookFile } from './importFiles';

export const HEADER = ['التاريخ', 'البيان', 'دائن'];
export const ROWS = [HEADER, [46_115, 'منى عودة', 200], [46_133.99, 'Rami Saleh', 1250.5]];
/** `ROWS` as `describeTable` lists them. */
export const EXPECTED_ROWS = ['2026-04-03 20000 منى عودة', '2026-04-21 125050 Rami Saleh'];
export const SHEET_PATH = 'xl/worksheets/sheet1.xml';

interface StatementOptions {
  rows?: unknown[][];
  sheetFields?: WorkSheet;
  workbookFields?: Partial<WorkBook>;
}

export function writeStatement(
  bookType: BookType,
  { rows = ROWS, sheetFields = {}, workbookFields = {} }: StatementOptions = {},
): Uint8Array {
  const { utils, write } = loadSheetJs();
  const sheet = Object.assign(utils.aoa_to_sheet(rows), sheetFields);
  for (const address of ['A2', 'A3']) if (sheet[address]) sheet[address].z = 'dd/mm/yyyy';
  const workbook = Object.assign(utils.book_new(sheet, 'Sheet1'), workbookFields);
  return new Uint8Array(write(workbook, { type: 'buffer', bookType, compression: true }));
}

/** An .xlsx file of `ROWS` whose sheet has passed through `editXml`. */
export function editSheetXml(editXml: (xml: string) => string): Uint8Array {
  const parts = unzipSync(buildWorkbookFile(ROWS));
  const xml = strFromU8(parts[SHEET_PATH] ?? new Uint8Array());
  return zipSync({ ...parts, [SHEET_PATH]: strToU8(editXml(xml)) });
}
