import { basename } from 'node:path';

import { planImport } from '@/domain/import/plan/planImport';
import { commitImport } from '@/services/spreadsheet/commitImport';

import { openCommandStore, type Command } from './command';
import { describeRefusal, parseFile } from './parseFile';

export const runCommand: Command = async (operands, options) => {
  const store = await openCommandStore(options);
  const table = await parseFile(operands, options, store.ledger);
  if (!table.ok) return describeRefusal(table);
  const plan = await planImport(store.ledger, table.value, store.createContext());
  const fileName = basename(operands[1] ?? '');
  const summary = await commitImport(store, { plan, fileName, forcedRowNumbers: new Set() });
  return { importedCount: summary.importedRows.length, skippedCount: summary.skippedRows.length };
};
