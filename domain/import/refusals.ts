import type { Result } from '../result';

export const IMPORT_LIMITS = {
  fileBytes: 5 * 1024 * 1024,
  rowCount: 20_000,
  /** Rows of any kind, with titles, totals and wrapped lines. Checked before a sheet is interpreted. */
  sheetRowCount: 25_000,
  /** A statement of 20,000 rows inflates to about a fifth of this. */
  inflatedBytes: 50 * 1024 * 1024,
  /** Excel's last row. Blank rows count towards it. */
  lastRowNumber: 1_048_576,
  /** Columns further right are not read. */
  columnCount: 100,
} as const;

/** Why a whole file is refused. */
export type Refusal =
  | 'empty_file'
  | 'unreadable_file'
  | 'unsupported_pdf'
  | 'password_protected'
  | 'invalid_encoding'
  | 'unsupported_currency'
  | 'file_too_large'
  | 'workbook_too_large'
  | 'too_many_rows'
  | 'mapping_required';

export type ImportResult<Value> = Result<Value, Refusal>;

export function refuse(error: Refusal): { ok: false; error: Refusal } {
  return { ok: false, error };
}
