import type { ActionContext } from '../../ledger/changes';
import type { Ledger } from '../../ledger/ledger';
import type { Agorot, Customer } from '../../ledger/records';
import type { ParsedTable } from '../parseTable';
import type { BankRow, ParsedRow, SaleRow, SkippedRow } from '../rows/parsedRows';
import { checkDuplicates, createBankLineCheck, createSaleCheck, type CheckedRow } from './duplicates';
import { resolveCustomers, type CustomerResolution } from './resolveCustomers';
import { hashRows } from './rowHashes';

/** A parsed table compared with the ledger: what the review shows and what the commit stores. */
export type ImportPlan = {
  table: ParsedTable;
  /** The ledger that the plan was checked against, and its revision then. */
  ledger: Ledger;
  revision: number;
} & (
  | { kind: 'Bank'; checkedRows: CheckedRow<BankRow>[] }
  | { kind: 'Sales'; checkedRows: CheckedRow<SaleRow>[]; customers: CustomerResolution }
);

export interface ImportSummary {
  importedRows: CheckedRow[];
  importedTotal: Agorot;
  /** In the order of the file. */
  skippedRows: SkippedRow[];
}

export async function planImport(
  ledger: Ledger,
  table: ParsedTable,
  context: ActionContext,
): Promise<ImportPlan> {
  const base = { table, ledger, revision: ledger.revision };
  const rowHashes = await hashRows(table.rows, context);
  if (table.kind === 'Bank') {
    const checkedRows = await checkDuplicates(table, rowHashes, createBankLineCheck(ledger), context);
    return { ...base, kind: 'Bank', checkedRows };
  }
  const customers = await resolveCustomers(ledger, table.rows, rowHashes, context);
  const check = createSaleCheck(ledger, customers.getCustomerId);
  return {
    ...base,
    kind: 'Sales',
    customers,
    checkedRows: await checkDuplicates(table, rowHashes, check, context),
  };
}

/** `forcedRowNumbers` are the probable duplicates that the merchant chose to import. */
export function isImported({ row, status }: CheckedRow, forcedRowNumbers: ReadonlySet<number>): boolean {
  return status === 'new' || (status === 'probable_duplicate' && forcedRowNumbers.has(row.rowNumber));
}

export function summarizePlan(plan: ImportPlan, forcedRowNumbers: ReadonlySet<number>): ImportSummary {
  const summary: ImportSummary = {
    importedRows: [],
    importedTotal: 0,
    skippedRows: [...plan.table.skippedRows],
  };
  for (const checkedRow of plan.checkedRows) {
    const { row, status } = checkedRow;
    if (status === 'new' || isImported(checkedRow, forcedRowNumbers)) {
      summary.importedRows.push(checkedRow);
      summary.importedTotal += row.amount;
    } else {
      const { rowNumber, name, amount, date } = row;
      summary.skippedRows.push({ rowNumber, reason: status, name, amount, date });
    }
  }
  summary.skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return summary;
}

/** The existing customers who have no phone number yet and get one from the file. */
export function listCustomersGainingPhone(plan: ImportPlan): Customer[] {
  if (plan.kind === 'Bank') return [];
  return [...plan.customers.changedCustomers.values()].filter(({ id }) => plan.ledger.customers.get(id));
}

export function listProbableDuplicates({ checkedRows }: ImportPlan): ParsedRow[] {
  const rows: CheckedRow[] = checkedRows;
  return rows.filter(({ status }) => status === 'probable_duplicate').map(({ row }) => row);
}
