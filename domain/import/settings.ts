import { UNKNOWN_BANK, type BankIdentity } from '../banks/banks';
import { listBankSpellings, recognizeTitleBank, type BankSpellings } from '../banks/recognizeBank';
import type { Yielder } from '../iteration';
import type { Ledger } from '../ledger/ledger';
import type { ImportKind } from '../ledger/records';
import type { DecimalSeparator } from './cells/amounts';
import type { DateOrder } from './cells/dates';
import type { TableLayout } from './layout/fields';
import {
  chooseLayout,
  findRememberedBatch,
  getSheet,
  hasImportableTable,
  proposeSheetLayout,
  type TableSource,
} from './layout/findTable';
import { listTitleRows } from './layout/titles';
import { listRowTexts, type Workbook } from './workbook';

/** A file, and what the ledger knows that helps to read it. */
export interface ImportSource extends TableSource {
  bankSpellings: BankSpellings;
}

/** Everything that the merchant can change about how a file is read. */
export interface ImportSettings extends TableLayout {
  /** Applies to the rows that no bank column names. */
  bank: BankIdentity;
  /** Null decides by the column's cells. */
  dateOrder: DateOrder | null;
  /** Null decides by the column's cells. */
  decimalSeparator: DecimalSeparator | null;
  /** Gives a row without a date the date above it, for files that write each date once. */
  fillsBlankDates: boolean;
}

export interface ImportProposal {
  settings: ImportSettings;
  /** The visible sheets that hold a table of this kind. An import reads one sheet. */
  importableSheetIndexes: number[];
}

export function createImportSource(ledger: Ledger, workbook: Workbook, kind: ImportKind): ImportSource {
  const batches = ledger.importBatches
    .list()
    .filter((batch) => batch.kind === kind && batch.headerSignature !== '')
    .sort((first, second) => first.createdAt - second.createdAt);
  return {
    workbook,
    kind,
    rememberedBatches: new Map(batches.map((batch) => [batch.headerSignature, batch])),
    bankSpellings: listBankSpellings(ledger.bankAliases.list()),
  };
}

/** The bank in the title rows, in the sheet's name or on a summary sheet, or else the remembered one. */
function proposeBank(source: ImportSource, { sheetIndex, headerRowIndex }: TableLayout): BankIdentity {
  const { workbook, bankSpellings } = source;
  const sheet = getSheet(workbook, sheetIndex);
  const titles = listTitleRows(sheet, headerRowIndex).flatMap(listRowTexts);
  const titleBank = recognizeTitleBank([...titles, sheet.name], bankSpellings);
  if (titleBank) return titleBank;

  const firstSheet = getSheet(workbook, 0);
  if (sheetIndex > 0 && !hasImportableTable(source, proposeSheetLayout(source, 0))) {
    const summaryTitles = listTitleRows(firstSheet, firstSheet.rows.length).flatMap(listRowTexts);
    const summaryBank = recognizeTitleBank(summaryTitles, bankSpellings);
    if (summaryBank) return summaryBank;
  }
  const batch = findRememberedBatch(source, sheetIndex, headerRowIndex);
  return batch?.bankCode ? { bankCode: batch.bankCode, bankName: batch.bankName } : UNKNOWN_BANK;
}

export function proposeSettings(source: ImportSource, layout: TableLayout): ImportSettings {
  const bank = source.kind === 'Bank' ? proposeBank(source, layout) : UNKNOWN_BANK;
  return { ...layout, bank, dateOrder: null, decimalSeparator: null, fillsBlankDates: false };
}

/** Finds the sheet, the header row, the columns and the bank. `source.workbook` must have a sheet. */
export async function proposeImport(source: ImportSource, { yieldThread }: Yielder): Promise<ImportProposal> {
  const layouts: TableLayout[] = [];
  for (const sheetIndex of source.workbook.sheets.keys()) {
    await yieldThread();
    layouts.push(proposeSheetLayout(source, sheetIndex));
  }
  const layout = chooseLayout(source, layouts);
  if (!layout) throw new RangeError('source.workbook has no sheets');
  const importableSheetIndexes = layouts
    .filter((candidate) => hasImportableTable(source, candidate))
    .map(({ sheetIndex }) => sheetIndex)
    .filter((sheetIndex) => !getSheet(source.workbook, sheetIndex).isHidden);
  return { settings: proposeSettings(source, layout), importableSheetIndexes };
}
