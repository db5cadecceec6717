/** Integer count of agorot: ₪1.00 is 100. */
export type Agorot = number;

/** Local calendar date as `yyyy-mm-dd`. */
export type CalendarDate = string;

/** Calendar month as `yyyy-mm`. */
export type CalendarMonth = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export type PaymentMethod = 'Cash' | 'Bank' | 'Wallet';
export type SaleStatus = 'Open' | 'Paid' | 'Cancelled';
export type BankLineStatus = 'Unmatched' | 'Matched' | 'Ignored';
export type ImportKind = 'Sales' | 'Bank';

/** Fields that every synced record has. The store sets `updatedAt`, `edited` and `syncState`. */
export interface RecordMetadata {
  /** Lowercase UUID. */
  id: string;
  updatedAt: Timestamp;
  /** True once the merchant has changed the record. Sync ranks it above an unedited version. */
  edited: boolean;
  deleted: boolean;
  syncState: 'Pending' | 'Synced';
  /** Set on a sale or bank line deleted by undoing its import. Importing the row again restores it. */
  importUndone?: true;
}

/** A deleted record whose content was purged. The id remains so that the deletion still syncs. */
export interface Tombstone extends RecordMetadata {
  deleted: true;
  purged: true;
}

/** The merchant's settings: one record, with the id `MERCHANT_RECORD_ID`. */
export interface Merchant extends RecordMetadata {
  /** Null selects the default name. */
  businessName: string | null;
  phone: string | null;
  /** Null selects the default template. */
  reminderTemplate: string | null;
  amountTolerance: Agorot;
  dateWindowDays: number;
  createdAt: Timestamp;
}

export interface Customer extends RecordMetadata {
  name: string;
  normalizedName: string;
  /** E.164, starting with +970 or +972. */
  phone: string | null;
  /** The surviving customer of a merge. Records keep their `customerId`, and readers resolve it. */
  mergedIntoId: string | null;
  createdAt: Timestamp;
}

export interface Sale extends RecordMetadata {
  customerId: string;
  amount: Agorot;
  currency: 'ILS';
  date: CalendarDate;
  method: PaymentMethod;
  cancelled: boolean;
  reference: string | null;
  note: string | null;
  source: 'Manual' | 'Import';
  importBatchId: string | null;
  /** SHA-256 in hex for an imported sale, otherwise null. */
  rowHash: string | null;
  createdAt: Timestamp;
}

export interface BankLine extends RecordMetadata {
  /** A built-in bank or wallet code, or `Other`. */
  bankCode: string;
  /** The bank's name as typed, when `bankCode` is `Other`. */
  bankName: string | null;
  date: CalendarDate;
  /** The description as the statement has it, trimmed. */
  payerText: string;
  /** `normalizeName(payerText)`. */
  normalizedPayer: string;
  amount: Agorot;
  reference: string | null;
  /** SHA-256 in hex. */
  rowHash: string;
  importBatchId: string;
  ignored: boolean;
}

/** Links one sale to one bank line. Its id is `deriveMatchId(saleId, bankLineId)`. */
export interface Match extends RecordMetadata {
  saleId: string;
  bankLineId: string;
  /** Integer from 0 to 100. */
  score: number;
  state: 'Suggested' | 'Confirmed' | 'Rejected';
  matchedBy: 'Auto' | 'Manual';
  allocatedAmount: Agorot;
  /** The shortfall accepted under the tolerance, fixed at confirmation. */
  writeOffAmount: Agorot;
  /** Reason codes, which the screens translate. */
  reasons: string[];
  /** When the match entered its current state. */
  createdAt: Timestamp;
}

/** Money that the merchant recorded by hand against one sale. */
export interface Payment extends RecordMetadata {
  saleId: string;
  amount: Agorot;
  date: CalendarDate;
  method: PaymentMethod;
  /** Payments recorded in one action share this value. */
  createdAt: Timestamp;
}

/** A payer whom the merchant confirmed for a customer. */
export interface PayerAlias extends RecordMetadata {
  customerId: string;
  normalizedPayer: string;
}

export interface ImportBatch extends RecordMetadata {
  kind: ImportKind;
  fileName: string;
  rowCount: number;
  importedCount: number;
  skippedCount: number;
  /** Field name to zero-based column index. */
  columnMap: Record<string, number>;
  /** Identifies the header row. A file with the same signature reuses `columnMap` and the bank. */
  headerSignature: string;
  bankCode: string | null;
  bankName: string | null;
  /** The first and last date that the file covers. */
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  createdAt: Timestamp;
}

/** The merchant's own spellings of a bank's name. Built-in spellings are not stored. */
export interface BankAlias extends RecordMetadata {
  bankCode: string;
  aliases: string[];
}

export interface Reminder extends RecordMetadata {
  customerId: string;
  saleIds: string[];
  amount: Agorot;
  sentAt: Timestamp;
}

export interface RecordByTable {
  merchants: Merchant;
  customers: Customer;
  importBatches: ImportBatch;
  sales: Sale;
  bankLines: BankLine;
  payments: Payment;
  matches: Match;
  payerAliases: PayerAlias;
  bankAliases: BankAlias;
  reminders: Reminder;
}

export type TableName = keyof RecordByTable;

export type StoredRecord<Name extends TableName = TableName> = RecordByTable[Name] | Tombstone;

/** Every table, with referenced tables before the tables that refer to them. */
export const TABLE_NAMES = [
  'merchants',
  'customers',
  'importBatches',
  'sales',
  'bankLines',
  'payments',
  'matches',
  'payerAliases',
  'bankAliases',
  'reminders',
] as const satisfies readonly TableName[];

export const MERCHANT_RECORD_ID = '00000000-0000-4000-8000-000000000001';

export function isTombstone(record: RecordMetadata): record is Tombstone {
  return 'purged' in record;
}
