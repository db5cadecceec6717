import { parseProposedTable, type ParseChoices } from '@/dev/cli/parseFile';
import type { ParsedTable } from '@/domain/import/parseTable';
import { planImport, type ImportSummary } from '@/domain/import/plan/planImport';
import type { ImportResult, Refusal } from '@/domain/import/refusals';
import { createLedger } from '@/domain/ledger/ledger';
import type { ImportKind } from '@/domain/ledger/records';
import type { PickedFile } from '@/services/adapters/types';
import { commitImport } from '@/services/spreadsheet/commitImport';
import { writeWorkbook, type OutputSheet } from '@/services/spreadsheet/writeWorkbook';
import type { LedgerStore } from '@/services/storage/ledgerStore';

/** A UTF-8 text file with one line for each argument. */
export function buildTextFile(...lines: string[]): Uint8Array {
  return Buffer.from(lines.join('\n'));
}

/** An .xlsx workbook with one sheet. */
export function buildWorkbookFile(rows: OutputSheet['rows']): Uint8Array {
  return writeWorkbook([{ name: 'Sheet1', rows }]);
}

export function toPickedFile(bytes: Uint8Array, name = 'file.xlsx'): PickedFile {
  return { name, size: bytes.length, readBytes: async () => bytes, release() {} };
}

export function tryParseBytes(
  bytes: Uint8Array,
  kind: ImportKind = 'Bank',
  choices: Partial<ParseChoices> = {},
): Promise<ImportResult<ParsedTable>> {
  return parseProposedTable(toPickedFile(bytes), kind, { ledger: createLedger(), ...choices });
}

export async function readRefusal(bytes: Uint8Array): Promise<Refusal | null> {
  const result = await tryParseBytes(bytes);
  return result.ok ? null : result.error;
}

/** Throws if the file is refused. */
export async function parseBytes(...parameters: Parameters<typeof tryParseBytes>): Promise<ParsedTable> {
  const result = await tryParseBytes(...parameters);
  if (!result.ok) throw new Error(`The file was refused with ${result.error}`);
  return result.value;
}

/** Imports a file as the screen's confirm button does. Throws if the file is refused. */
export async function importBytes(
  store: LedgerStore,
  bytes: Uint8Array,
  kind: ImportKind = 'Bank',
  { forcedRowNumbers = [], ...choices }: Omit<ParseChoices, 'ledger'> & { forcedRowNumbers?: number[] } = {},
): Promise<ImportSummary> {
  const table = await parseBytes(bytes, kind, { ledger: store.ledger, ...choices });
  const plan = await planImport(store.ledger, table, store.createContext());
  return commitImport(store, { plan, fileName: 'file.xlsx', forcedRowNumbers: new Set(forcedRowNumbers) });
}

/** Each row as `date amount name` and each skipped row as `rowNumber reason`, for short assertions. */
export function describeTable({ rows, skippedRows }: ParsedTable): { rows: string[]; skipped: string[] } {
  return {
    rows: rows.map(({ date, amount, name }) => `${date} ${amount} ${name}`),
    skipped: skippedRows.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`),
  };
}

/** `describeTable` of a CSV statement with one line for each argument. */
export async function describeStatement(...lines: string[]): Promise<ReturnType<typeof describeTable>> {
  return describeTable(await parseBytes(buildTextFile(...lines)));
}

/** `imported` for each imported row, then the reason of each skipped row. */
export function listOutcomes({ importedRows, skippedRows }: ImportSummary): string[] {
  return [...importedRows.map(() => 'imported'), ...skippedRows.map(({ reason }) => reason)];
}
