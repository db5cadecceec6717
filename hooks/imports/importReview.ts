import { getSheet } from '@/domain/import/layout/findTable';
import { parseTable } from '@/domain/import/parseTable';
import { planImport, type ImportPlan } from '@/domain/import/plan/planImport';
import type { ImportResult } from '@/domain/import/refusals';
import {
  createImportSource,
  proposeImport,
  type ImportSettings,
  type ImportSource,
} from '@/domain/import/settings';
import type { Workbook } from '@/domain/import/workbook';
import type { ImportKind } from '@/domain/ledger/records';
import type { LedgerStore } from '@/services/storage/ledgerStore';

/** A file that has been read, with the current settings and what they would import. */
export interface ImportReview {
  fileName: string;
  source: ImportSource;
  /** The sheets with a table that have not been imported on this visit. */
  importableSheetIndexes: number[];
  settings: ImportSettings;
  plan: ImportResult<ImportPlan>;
}

export async function applySettings(
  store: LedgerStore,
  review: Omit<ImportReview, 'settings' | 'plan'>,
  settings: ImportSettings,
): Promise<ImportReview> {
  const context = store.createContext();
  const table = await parseTable(review.source, settings, context);
  if (!table.ok) return { ...review, settings, plan: table };
  return {
    ...review,
    settings,
    plan: { ok: true, value: await planImport(store.ledger, table.value, context) },
  };
}

export async function startReview(
  store: LedgerStore,
  fileName: string,
  workbook: Workbook,
  kind: ImportKind,
): Promise<ImportReview> {
  const source = createImportSource(store.ledger, workbook, kind);
  const { settings, importableSheetIndexes } = await proposeImport(source, store.createContext());
  return applySettings(store, { fileName, source, importableSheetIndexes }, settings);
}

export function getSheetName({ source }: ImportReview, sheetIndex: number): string {
  return getSheet(source.workbook, sheetIndex).name;
}
