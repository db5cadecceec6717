import { OTHER_BANK_CODE, UNKNOWN_BANK, type BankIdentity } from '../../banks/banks';
import { forEachYielding } from '../../iteration';
import { createMetadata, type ActionContext } from '../../ledger/changes';
import type { ChangeSet, Ledger } from '../../ledger/ledger';
import { LIMITS } from '../../ledger/limits';
import type { BankLine, Customer, ImportBatch, Sale } from '../../ledger/records';
import { truncateText } from '../../text';
import type { ParsedTable } from '../parseTable';
import type { BankRow, SaleRow } from '../rows/parsedRows';
import type { CheckedRow } from './duplicates';
import { isImported, listCustomersGainingPhone, planImport, type ImportPlan } from './planImport';

export interface ImportConfirmation {
  plan: ImportPlan;
  fileName: string;
  /** The probable duplicates that the merchant chose to import. */
  forcedRowNumbers: ReadonlySet<number>;
}

/** The bank chosen for the file or, failing that, the one bank that its bank column names. */
export function getTableBank(table: ParsedTable): BankIdentity {
  const { bank } = table.settings;
  if (table.kind === 'Sales' || bank.bankCode !== OTHER_BANK_CODE || bank.bankName !== null) return bank;
  const { bankCode, bankName } = table.rows[0] ?? UNKNOWN_BANK;
  const hasOneBank = table.rows.every((row) => row.bankCode === bankCode && row.bankName === bankName);
  return hasOneBank ? { bankCode, bankName } : UNKNOWN_BANK;
}

function buildBatch(
  id: string,
  { plan, fileName }: ImportConfirmation,
  importedCount: number,
  now: number,
): ImportBatch {
  const { table } = plan;
  const rowCount = table.rows.length + table.skippedRows.length;
  return {
    ...createMetadata(id),
    kind: table.kind,
    fileName: truncateText(fileName, LIMITS.fileNameLength),
    rowCount,
    importedCount,
    skippedCount: rowCount - importedCount,
    columnMap: table.settings.columnMap,
    headerSignature: table.headerSignature,
    ...(table.kind === 'Bank' ? getTableBank(table) : { bankCode: null, bankName: null }),
    startDate: table.period?.startDate ?? null,
    endDate: table.period?.endDate ?? null,
    createdAt: now,
  };
}

function buildBankLine({ id, row, rowHash }: CheckedRow<BankRow>, importBatchId: string): BankLine {
  return Object.assign(createMetadata(id), {
    bankCode: row.bankCode,
    bankName: row.bankName,
    date: row.date,
    payerText: row.name,
    normalizedPayer: row.normalizedName,
    amount: row.amount,
    reference: row.reference,
    rowHash,
    importBatchId,
    ignored: false,
  });
}

function buildSale(
  { id, row, rowHash }: CheckedRow<SaleRow>,
  customerId: string,
  importBatchId: string,
  now: number,
): Sale {
  return Object.assign(createMetadata(id), {
    customerId,
    amount: row.amount,
    currency: 'ILS',
    date: row.date,
    method: row.method,
    cancelled: false,
    reference: row.reference,
    note: row.note,
    source: 'Import',
    importBatchId,
    rowHash,
    createdAt: now,
  } as const);
}

/** The one change set of an import. If the ledger has changed since the review, duplicates are checked again. */
export async function buildImportChanges(
  ledger: Ledger,
  confirmation: ImportConfirmation,
  context: ActionContext,
): Promise<{ changes: ChangeSet; plan: ImportPlan }> {
  const { forcedRowNumbers, plan: reviewedPlan } = confirmation;
  const isCurrent = reviewedPlan.ledger === ledger && reviewedPlan.revision === ledger.revision;
  const plan = isCurrent ? reviewedPlan : await planImport(ledger, reviewedPlan.table, context);
  const batchId = context.createId();
  const bankLines: BankLine[] = [];
  const sales: Sale[] = [];
  const customers = new Map<string, Customer>(
    listCustomersGainingPhone(plan).map((customer) => [customer.id, customer]),
  );

  if (plan.kind === 'Bank') {
    await forEachYielding(plan.checkedRows, context, (checkedRow) => {
      if (isImported(checkedRow, forcedRowNumbers)) bankLines.push(buildBankLine(checkedRow, batchId));
    });
  } else {
    await forEachYielding(plan.checkedRows, context, (checkedRow) => {
      if (!isImported(checkedRow, forcedRowNumbers)) return;
      const customerId = plan.customers.getCustomerId(checkedRow.row);
      const customer = plan.customers.changedCustomers.get(customerId);
      if (customer) customers.set(customerId, customer);
      sales.push(buildSale(checkedRow, customerId, batchId, context.now));
    });
  }
  const batch = buildBatch(batchId, confirmation, bankLines.length + sales.length, context.now);
  return { plan, changes: { importBatches: [batch], customers: [...customers.values()], sales, bankLines } };
}
