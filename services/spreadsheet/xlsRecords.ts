import { refuse, type ImportResult } from '@/domain/import/refusals';

const RECORD_HEADER_LENGTH = 4;
/** Record types, by their names in the format's specification. */
const BOF = 0x0809;
const EOF = 0x000a;
const FILE_PASS = 0x002f;
const CONTINUE = 0x003c;
const FORMULA = 0x0006;
/** Printer settings, which SheetJS passes over. */
const PLS = 0x004d;
const CELL_RECORD_TYPES = new Set(
  Object.values({
    BOF,
    EOF,
    FORMULA,
    DATE_1904: 0x0022,
    CODE_PAGE: 0x0042,
    BOUND_SHEET: 0x0085,
    MUL_RK: 0x00bd,
    R_STRING: 0x00d6,
    XF: 0x00e0,
    MERGE_CELLS: 0x00e5,
    SST: 0x00fc,
    LABEL_SST: 0x00fd,
    DIMENSIONS: 0x0200,
    NUMBER: 0x0203,
    LABEL: 0x0204,
    BOOL_ERR: 0x0205,
    STRING: 0x0207,
    RK: 0x027e,
    FORMAT: 0x041e,
  }),
);
/** A formula's stored result precedes the length of its expression. This length means none. */
const EXPRESSION_LENGTH_OFFSET = 20;
const NO_EXPRESSION = 0xffff;

/**
 * A copy of an .xls record stream in which SheetJS sees only cell values. It loops forever on some
 * damaged formulas and records, and reads a stream that was cut off as a shorter sheet.
 */
export function keepCellRecords(stream: Uint8Array): ImportResult<Uint8Array> {
  const bytes = new Uint8Array(stream);
  const view = new DataView(bytes.buffer);
  const firstType = view.getUint16(0, true);
  // Excel 2 to 4 use other types. SheetJS would read any other first byte as text.
  if (bytes[0] !== (BOF & 0xff) || firstType > BOF) return refuse('unreadable_file');

  let depth = 0;
  let isKept = true;
  for (let offset = 0; offset + RECORD_HEADER_LENGTH <= bytes.length;) {
    const type = view.getUint16(offset, true);
    const length = view.getUint16(offset + 2, true);
    if (depth === 0 && type !== firstType) return { ok: true, value: bytes.subarray(0, offset) };
    if (type === FILE_PASS) return refuse('password_protected');
    if (type === firstType) depth += 1;
    if (type === EOF) depth -= 1;
    if (type !== CONTINUE) isKept = firstType !== BOF || CELL_RECORD_TYPES.has(type);
    if (!isKept) view.setUint16(offset, PLS, true);
    if (type === FORMULA && firstType === BOF) {
      if (length < EXPRESSION_LENGTH_OFFSET + 2) return refuse('unreadable_file');
      view.setUint16(offset + RECORD_HEADER_LENGTH + EXPRESSION_LENGTH_OFFSET, NO_EXPRESSION, true);
    }
    offset += RECORD_HEADER_LENGTH + length;
  }
  return depth === 0 ? { ok: true, value: bytes } : refuse('unreadable_file');
}
