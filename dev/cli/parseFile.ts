import { readFile, stat } from 'node:fs/promises';

import { FIELDS_BY_KIND, type ColumnMap } from '@/domain/import/layout/fields';
import { parseTable, type ParsedTable } from '@/domain/import/parseTable';
import type { ImportResult } from '@/domain/import/refusals';
import { createImportSource, proposeImport, type ImportSettings } from '@/domain/import/settings';
import type { Ledger } from '@/domain/ledger/ledger';
import type { ImportKind } from '@/domain/ledger/records';
import type { PickedFile } from '@/services/adapters/types';
import { readSpreadsheet, TEXT_ENCODINGS, type TextEncoding } from '@/services/spreadsheet/readSpreadsheet';
import { createThreadYielder } from '@/services/yieldThread';

import { UsageError, type CommandOptions } from './command';

const KIND_BY_OPERAND: Record<string, ImportKind | undefined> = { sales: 'Sales', bank: 'Bank' };

function parseColumnsOption(option: string, kind: ImportKind): ColumnMap {
  const fields: readonly string[] = FIELDS_BY_KIND[kind];
  const entries = option.split(',').map((pair) => {
    const [, field = '', columnIndex] = /^(\w+)=(\d+)$/.exec(pair.trim()) ?? [];
    if (!fields.includes(field))
      throw new UsageError(`--columns takes FIELD=INDEX pairs of: ${fields.join(', ')}`);
    return [field, Number(columnIndex)];
  });
  return Object.fromEntries(entries) as ColumnMap;
}

export interface ParseChoices {
  ledger: Ledger;
  encoding?: TextEncoding;
  /** Replaces parts of the proposed settings. */
  settings?: Partial<ImportSettings>;
}

/** The table that the Import screen's review would show for `file`. */
export async function parseProposedTable(
  file: Pick<PickedFile, 'size' | 'readBytes'>,
  kind: ImportKind,
  { ledger, encoding = 'utf-8', settings }: ParseChoices,
): Promise<ImportResult<ParsedTable>> {
  const yielder = { yieldThread: createThreadYielder() };
  const workbook = await readSpreadsheet(file, encoding, yielder);
  if (!workbook.ok) return workbook;
  const source = createImportSource(ledger, workbook.value, kind);
  const proposal = await proposeImport(source, yielder);
  return parseTable(source, { ...proposal.settings, ...settings }, yielder);
}

/** Parses the operands `sales|bank FILE` as the Import screen would, with `options` as the user's choices. */
export async function parseFile(
  [kindOperand = '', path]: string[],
  options: CommandOptions,
  ledger: Ledger,
): Promise<ImportResult<ParsedTable>> {
  const kind = KIND_BY_OPERAND[kindOperand];
  if (!kind || !path) throw new UsageError('The operands must be: sales|bank FILE');
  const encoding = TEXT_ENCODINGS.find((name) => name === (options.encoding?.toLowerCase() ?? 'utf-8'));
  if (!encoding) throw new UsageError(`--encoding must be one of: ${TEXT_ENCODINGS.join(', ')}`);

  const file = { size: (await stat(path)).size, readBytes: () => readFile(path) };
  const settings = options.columns ? { columnMap: parseColumnsOption(options.columns, kind) } : {};
  return parseProposedTable(file, kind, { ledger, encoding, settings });
}

/** The CLI reports both size limits with one code. */
export function describeRefusal({ error }: { error: string }): object {
  return error === 'workbook_too_large' ? { error: 'file_too_large', cause: error } : { error };
}
