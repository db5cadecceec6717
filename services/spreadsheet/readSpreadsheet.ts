import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { IMPORT_LIMITS, refuse, type ImportResult } from '@/domain/import/refusals';
import { isBlankRow, type Sheet, type Workbook } from '@/domain/import/workbook';
import { forEachYielding, type Yielder } from '@/domain/iteration';
import type { PickedFile } from '@/services/adapters/types';

import { readDelimitedText } from './readDelimitedText';
import { readExcelWorkbook } from './readExcelWorkbook';
import { hasClosedTable, readHtmlTables } from './readHtmlTables';

export const TEXT_ENCODINGS = ['utf-8', 'windows-1256'] as const;

/** Applies to text formats without a byte-order mark. */
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

const SIGNATURE_LENGTH = 1024;
const MARKUP_START =
  /^<(?:[!?]|(?:html|head|meta|style|body|div|table|form|center|p|h\d|br|span|font|link|script|(?:\w+:)?Workbook)\b)/i;
const ZIP_SIGNATURE = /^PK[\x03\x05]/;
const COMPOUND_FILE_SIGNATURE = /^\xd0\xcf\x11\xe0/;
/** The bare record stream of Excel 2 to 4, which some reporting systems still write. */
const RECORD_STREAM_SIGNATURE = /^\x09[\x00\x02\x04\x08][\x04-\x10]\x00/;
/** Text can hold a stray control character, but not three. */
const BINARY_CONTENT = /(?:[\x00-\x08][^\x00-\x08]*){3}/;
/** A web archive, which is a mail message with an encoded page in it. */
const WEB_ARCHIVE = /^MIME-Version:/i;

function wrapSheet(sheet: Pick<Sheet, 'rows' | 'mergedRanges' | 'isDelimited'>): ImportResult<Workbook> {
  return { ok: true, value: { sheets: [{ name: '', isHidden: false, ...sheet }], isDate1904: false } };
}

async function readText(text: string, yielder: Yielder): Promise<ImportResult<Workbook>> {
  const start = text.slice(0, SIGNATURE_LENGTH).trimStart();
  if (BINARY_CONTENT.test(start.replace(/\0+$/, '')) || WEB_ARCHIVE.test(start))
    return refuse('unreadable_file');
  if (text.includes('\ufffd')) return refuse('invalid_encoding');
  if (!MARKUP_START.test(start)) {
    const rows = await readDelimitedText(text, yielder);
    return rows.ok ? wrapSheet({ rows: rows.value, mergedRanges: [], isDelimited: true }) : rows;
  }
  if (/<(?:\w+:)?(?:Workbook|document)\b/.test(start))
    return readExcelWorkbook({ container: 'xml', data: text.trimStart() }, yielder);
  if (!hasClosedTable(text)) return refuse('unreadable_file');
  const { rows, mergedRanges } = await readHtmlTables(text, yielder);
  return wrapSheet({ rows, mergedRanges, isDelimited: false });
}

/** Tells formats apart by content, since banks name HTML and CSV files `.xls`. */
function readByContent(
  bytes: Uint8Array,
  encoding: TextEncoding,
  yielder: Yielder,
): Promise<ImportResult<Workbook>> {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (ZIP_SIGNATURE.test(signature)) return readExcelWorkbook({ container: 'zip', data: bytes }, yielder);
  if (COMPOUND_FILE_SIGNATURE.test(signature))
    return readExcelWorkbook({ container: 'compound', data: bytes }, yielder);
  if (RECORD_STREAM_SIGNATURE.test(signature))
    return readExcelWorkbook({ container: 'records', data: bytes }, yielder);
  if (signature.includes('%PDF-')) return Promise.resolve(refuse('unsupported_pdf'));
  return readText(legacyHookDecode(bytes, encoding), yielder);
}

/** Reads a file into cells. A workbook that it returns has at least one sheet, and no blank sheet. */
export async function readSpreadsheet(
  file: Pick<PickedFile, 'size' | 'readBytes'>,
  encoding: TextEncoding,
  yielder: Yielder,
): Promise<ImportResult<Workbook>> {
  if (file.size > IMPORT_LIMITS.fileBytes) return refuse('file_too_large');
  const bytes = await file.readBytes();
  if (bytes.length > IMPORT_LIMITS.fileBytes) return refuse('file_too_large');
  const result = await readByContent(bytes, encoding, yielder);
  if (!result.ok) return result;
  const sheets: Sheet[] = [];
  for (const sheet of result.value.sheets) {
    let rowCount = 0;
    await forEachYielding(sheet.rows, yielder, (row) => {
      if (!isBlankRow(row)) rowCount += 1;
    });
    if (rowCount > IMPORT_LIMITS.sheetRowCount) return refuse('too_many_rows');
    if (rowCount > 0) sheets.push(sheet);
  }
  return sheets.length === 0 ? refuse('empty_file') : { ok: true, value: { ...result.value, sheets } };
}
