import type { BankIdentity } from '../../banks/banks';
import type { Agorot, CalendarDate, PaymentMethod } from '../../ledger/records';

interface ParsedRowBase {
  /** As the spreadsheet shows it, starting at 1. */
  rowNumber: number;
  date: CalendarDate;
  amount: Agorot;
  /** The customer's name or the bank's description, as the file has it, trimmed. */
  name: string;
  normalizedName: string;
  reference: string | null;
}

export interface BankRow extends ParsedRowBase, BankIdentity {}

export interface SaleRow extends ParsedRowBase {
  phone: string | null;
  method: PaymentMethod;
  note: string | null;
}

export type ParsedRow = BankRow | SaleRow;

/** The row is as the file meant it, and there is nothing to import in it. */
const ROUTINE_SKIP_REASONS = [
  'debit',
  'summary_row',
  'zero_amount',
  'not_completed',
  'duplicate',
  'deleted_earlier',
] as const;

/** The row may hold money that the merchant expects to see. */
type ProblemSkipReason =
  | 'probable_duplicate'
  | 'foreign_currency'
  | 'missing_date'
  | 'invalid_date'
  | 'missing_amount'
  | 'invalid_amount'
  | 'ambiguous_amount'
  | 'negative_amount'
  | 'amount_too_large'
  | 'unknown_direction'
  | 'debit_and_credit'
  | 'reversed_columns'
  | 'ambiguous_description'
  | 'missing_name'
  | 'name_too_long'
  | 'not_a_sale'
  | 'extra_cells'
  | 'other_table';

export type SkipReason = (typeof ROUTINE_SKIP_REASONS)[number] | ProblemSkipReason;

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  name: string;
  /** The parsed value, or the cell's text if the cell is the cause. */
  amount: Agorot | string;
  date: CalendarDate | null;
  /** The date cell's text, if it could not be read. */
  dateText?: string;
}

export function isRoutineSkip(reason: SkipReason): boolean {
  return ROUTINE_SKIP_REASONS.some((routineReason) => routineReason === reason);
}
