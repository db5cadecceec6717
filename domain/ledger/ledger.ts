import { getMonth } from '../dates';
import { resolveConflicts, type ConflictResolution } from './conflicts';
import { NetAmounts } from './netAmounts';
import {
  TABLE_NAMES,
  type BankAlias,
  type BankLine,
  type Customer,
  type ImportBatch,
  type Match,
  type Merchant,
  type PayerAlias,
  type Payment,
  type RecordByTable,
  type Reminder,
  type Sale,
  type StoredRecord,
  type TableName,
} from './records';
import { Table } from './table';

/** Whole records to insert or replace, by table. One user action produces one change set. */
export type ChangeSet = { [Name in TableName]?: StoredRecord<Name>[] };

/**
 * All of one merchant's records. `applyChanges` updates it in place, so that a change costs the
 * same with years of history as with none. Records themselves are immutable.
 */
export interface Ledger {
  /** Increases with every change set. */
  revision: number;
  /** The number of records whose `syncState` is Pending. */
  pendingCount: number;
  readonly merchants: Table<Merchant>;
  readonly customers: Table<Customer, 'normalizedName' | 'mergedIntoId'>;
  readonly importBatches: Table<ImportBatch>;
  readonly sales: Table<Sale, 'customerId' | 'month'>;
  readonly bankLines: Table<BankLine, 'month'>;
  readonly payments: Table<Payment, 'saleId'>;
  readonly matches: Table<Match, 'saleId' | 'bankLineId' | 'state'>;
  readonly payerAliases: Table<PayerAlias, 'customerId' | 'normalizedPayer'>;
  readonly bankAliases: Table<BankAlias>;
  readonly reminders: Table<Reminder, 'customerId'>;
  /** Per sale: its amount less payments and confirmed matches. Read it through `balances.ts`. */
  readonly saleNetAmounts: NetAmounts;
  /** Per bank line: its amount less confirmed allocations. Read it through `balances.ts`. */
  readonly bankLineNetAmounts: NetAmounts;
  conflicts: ConflictResolution;
}

export function createLedger(): Ledger {
  return {
    revision: 0,
    pendingCount: 0,
    merchants: new Table({}),
    customers: new Table({
      normalizedName: (customer) => customer.normalizedName,
      mergedIntoId: (customer) => customer.mergedIntoId ?? '',
    }),
    importBatches: new Table({}),
    sales: new Table({ customerId: (sale) => sale.customerId, month: (sale) => getMonth(sale.date) }),
    bankLines: new Table({ month: (line) => getMonth(line.date) }),
    payments: new Table({ saleId: (payment) => payment.saleId }),
    matches: new Table({
      saleId: (match) => match.saleId,
      bankLineId: (match) => match.bankLineId,
      state: (match) => match.state,
    }),
    payerAliases: new Table({
      customerId: (alias) => alias.customerId,
      normalizedPayer: (alias) => alias.normalizedPayer,
    }),
    bankAliases: new Table({}),
    reminders: new Table({ customerId: (reminder) => reminder.customerId }),
    saleNetAmounts: new NetAmounts(),
    bankLineNetAmounts: new NetAmounts(),
    conflicts: { allocations: new Map(), saleRefunds: new Map(), bankLineRefunds: new Map() },
  };
}

/** The table `tableName`, for code that treats every table alike. */
export function getTable<Name extends TableName>(
  ledger: Ledger,
  tableName: Name,
): Table<RecordByTable[Name]> {
  return ledger[tableName] as unknown as Table<RecordByTable[Name]>;
}

/** Adds a record's effect on the net amounts when `sign` is 1, and removes it when `sign` is -1. */
type NetAmountUpdater<Row> = (ledger: Ledger, record: Row, sign: 1 | -1) => void;

const NET_AMOUNT_UPDATERS: { [Name in TableName]?: NetAmountUpdater<RecordByTable[Name]> } = {
  sales(ledger, sale, sign) {
    if (!sale.cancelled) ledger.saleNetAmounts.add(sale.id, sign * sale.amount);
  },
  bankLines(ledger, line, sign) {
    ledger.bankLineNetAmounts.add(line.id, sign * line.amount);
  },
  payments(ledger, payment, sign) {
    ledger.saleNetAmounts.add(payment.saleId, -sign * payment.amount);
  },
  matches(ledger, match, sign) {
    if (match.state !== 'Confirmed') return;
    ledger.saleNetAmounts.add(match.saleId, -sign * (match.allocatedAmount + match.writeOffAmount));
    ledger.bankLineNetAmounts.add(match.bankLineId, -sign * match.allocatedAmount);
  },
};

function putRecords<Name extends TableName>(
  ledger: Ledger,
  tableName: Name,
  records: readonly StoredRecord<Name>[],
): void {
  const table = getTable(ledger, tableName);
  const updateNetAmounts = NET_AMOUNT_UPDATERS[tableName];
  for (const record of records) {
    const previous = table.put(record);
    if (previous?.syncState === 'Pending') ledger.pendingCount -= 1;
    if (record.syncState === 'Pending') ledger.pendingCount += 1;
    if (previous?.deleted === false) updateNetAmounts?.(ledger, previous, -1);
    if (!record.deleted) updateNetAmounts?.(ledger, record, 1);
  }
}

/** Updates `ledger` in place. The resulting balances do not depend on the order of change sets. */
export function applyChanges(ledger: Ledger, changes: ChangeSet): void {
  for (const tableName of TABLE_NAMES) {
    const records = changes[tableName];
    if (records) putRecords(ledger, tableName, records);
  }
  ledger.conflicts = resolveConflicts(ledger);
  ledger.revision += 1;
}

/** Faster than `applyChanges`, for stored `records` whose ids `ledger` does not have yet. */
export function loadRecords<Name extends TableName>(
  ledger: Ledger,
  tableName: Name,
  records: readonly StoredRecord<Name>[],
): void {
  getTable(ledger, tableName).append(records);
  const updateNetAmounts = NET_AMOUNT_UPDATERS[tableName];
  for (const record of records) {
    if (record.syncState === 'Pending') ledger.pendingCount += 1;
    if (!record.deleted) updateNetAmounts?.(ledger, record, 1);
  }
  ledger.conflicts = resolveConflicts(ledger);
  ledger.revision += 1;
}

/** Builds, in slices, the indexes that a screen would otherwise build when it first opens. */
export async function buildIndexes(ledger: Ledger, yieldThread: () => Promise<void>): Promise<void> {
  for (const tableName of TABLE_NAMES) await getTable(ledger, tableName).buildIndexes(yieldThread);
}

/**
 * Caches `derive(ledger)` until the ledger next changes, or the table `tableName` if `derive` reads
 * no other. Callers must not mutate the result.
 */
export function memoizeByRevision<Value>(
  derive: (ledger: Ledger) => Value,
  tableName?: TableName,
): (ledger: Ledger) => Value {
  const cache = new WeakMap<Ledger, { revision: number; value: Value }>();
  return (ledger) => {
    const entry = cache.get(ledger);
    const { revision } = tableName ? ledger[tableName] : ledger;
    if (entry?.revision === revision) return entry.value;
    const value = derive(ledger);
    cache.set(ledger, { revision, value });
    return value;
  };
}
