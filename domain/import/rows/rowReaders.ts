import { identifyBank } from '../../banks/recognizeBank';
import { memoize } from '../../collections';
import { LIMITS } from '../../ledger/limits';
import type { Agorot, CalendarDate } from '../../ledger/records';
import { parsePhone } from '../../phones';

import { readAmount, type DecimalStyle } from '../cells/amounts';
import { readOptionalText, readReference } from '../cells/texts';
import type { ImportSettings, ImportSource } from '../settings';
import { getCell, getCellText, type Cell } from '../workbook';
import type { Entry } from './collectEntries';
import type { DirectionReader } from './directions';
import type { BankRow, SaleRow, SkipReason } from './parsedRows';
import {
  findPaymentMethod,
  isCancelledText,
  isCreditDocumentText,
  isInvoiceTotalLabel,
  isPendingText,
} from './rowWords';

/** Applies one kind's own rules to an entry whose date and amount have been read. */
export type RowReader<Row> = (entry: Entry, date: CalendarDate, amount: Agorot) => Row | SkipReason;

/** Cells that could not be read, in rows that are imported without them. */
export interface RowWarnings {
  invalidPhoneRowNumbers: number[];
  unknownMethodRowNumbers: number[];
}

interface BankReaderOptions {
  source: ImportSource;
  settings: ImportSettings;
  style: DecimalStyle;
  readDirection: DirectionReader;
  normalize: (text: string) => string;
}

export function createBankRowReader(options: BankReaderOptions): RowReader<BankRow> {
  const { source, settings, style, readDirection, normalize } = options;
  const { columnMap } = settings;
  const readBank = memoize((cell: Cell) =>
    getCellText(cell) === '' ? settings.bank : identifyBank(getCellText(cell), source.bankSpellings),
  );
  const isIncomplete = memoize((cell: Cell) =>
    [isCancelledText, isPendingText].some((is) => is(getCellText(cell))),
  );

  return (entry, date, amount) => {
    const { row, name } = entry;
    if (amount < 0) return 'debit';
    const debit = readAmount(entry.debit, style);
    if (typeof debit === 'number' && debit !== 0) return 'debit_and_credit';
    const direction = readDirection(entry);
    if (direction !== 'credit') return direction ?? 'unknown_direction';
    if (isIncomplete(getCell(row, columnMap.status))) return 'not_completed';
    if (amount > LIMITS.storedAmount) return 'amount_too_large';
    if (entry.hasAmbiguousName) return 'ambiguous_description';

    const { bankCode, bankName } = readBank(getCell(row, columnMap.bank));
    const reference = readReference(getCell(row, columnMap.reference));
    return {
      rowNumber: entry.rowNumber,
      date,
      amount,
      name,
      normalizedName: normalize(name),
      reference,
      bankCode,
      bankName,
    };
  };
}

/** The first valid number in the cell. Null if it has no digits, and `invalid` if it has no valid number. */
function readPhone(cell: Cell): string | null {
  const text = getCellText(cell).replace(/^'|\.0+$/g, '');
  const wholePhone = parsePhone(text);
  if (wholePhone.ok) return wholePhone.value;
  for (const part of text.split(/[/,،;|\n]| - | أو | او | (?=05\d{8})/)) {
    const phone = parsePhone(part);
    if (phone.ok) return phone.value;
  }
  return /[1-9١-٩۱-۹]/.test(text) ? 'invalid' : null;
}

/** Dashes and ditto marks. */
const PLACEHOLDER_NAME = /^[-–_.?,،"'“”′〃=*/\\ ]*$/;
/** A customer's subtotal: «مجموع أحمد». */
const SUBTOTAL_NAME = /^(?:ال)?(?:مجموع|اجمالي) /;

/** Returns a test for the rows that repeat their invoice's total, as an export with a row per item does. */
function createRepeatedTotalTest(amountLabel: string): (values: (string | number | null)[]) => boolean {
  if (!isInvoiceTotalLabel(amountLabel)) return () => false;
  const seenKeys = new Set<string>();
  return (values) => {
    const key = values.join('|');
    const isRepeated = !values.includes(null) && seenKeys.has(key);
    seenKeys.add(key);
    return isRepeated;
  };
}

export function createSaleRowReader(
  { columnMap }: ImportSettings,
  headerLabels: readonly string[],
  normalize: (text: string) => string,
  warnings: RowWarnings,
): RowReader<SaleRow> {
  const readName = memoize((text: string) => text.replace(/\s+/g, ' '));
  const readCachedPhone = memoize(readPhone);
  const readMethod = memoize((cell: Cell) =>
    getCellText(cell) === '' ? 'Bank' : findPaymentMethod(String(cell)),
  );
  const isCancelled = memoize((cell: Cell) => isCancelledText(getCellText(cell)));
  const isCreditDocument = memoize((cell: Cell) => isCreditDocumentText(getCellText(cell)));
  const isRepeatedTotal = createRepeatedTotalTest(headerLabels[columnMap.amount ?? -1] ?? '');

  return ({ row, rowNumber, name: cellText }, date, amount) => {
    const name = readName(cellText);
    const methodCell = getCell(row, columnMap.method);
    if (isCancelled(getCell(row, columnMap.status)) || isCancelled(methodCell)) return 'not_completed';
    if (isCreditDocument(getCell(row, columnMap.documentType))) return 'not_a_sale';
    if (amount < 0) return 'negative_amount';
    if (amount > LIMITS.saleAmount) return 'amount_too_large';
    if (name.length > LIMITS.nameLength) return 'name_too_long';
    const normalizedName = normalize(name);
    if (PLACEHOLDER_NAME.test(normalizedName)) return 'missing_name';
    if (SUBTOTAL_NAME.test(normalizedName)) return 'summary_row';
    const reference = readReference(getCell(row, columnMap.reference));
    if (isRepeatedTotal([reference, date, amount, normalizedName])) return 'duplicate';

    const phone = readCachedPhone(getCell(row, columnMap.phone));
    const method = readMethod(methodCell);
    if (phone === 'invalid') warnings.invalidPhoneRowNumbers.push(rowNumber);
    if (method === null) warnings.unknownMethodRowNumbers.push(rowNumber);
    return {
      rowNumber,
      date,
      amount,
      name,
      normalizedName,
      reference,
      phone: phone === 'invalid' ? null : phone,
      method: method ?? 'Bank',
      note: readOptionalText(getCell(row, columnMap.note), LIMITS.noteLength),
    };
  };
}
