import { appendToGroup, sumBy } from '../collections';
import { listCustomerSales } from '../ledger/balances';
import type { Ledger } from '../ledger/ledger';
import type { Agorot, BankLine, CalendarDate, Payment, Sale } from '../ledger/records';
import { listSettlements, type Settlement } from '../ledger/settlements';

/** What a row stands for. A `payment` is the first of the payments that were recorded together. */
type EntrySource =
  | { kind: 'sale'; sale: Sale }
  | { kind: 'payment'; payment: Payment }
  | { kind: 'transfer'; bankLine: BankLine }
  | { kind: 'writeOff' };

export interface StatementEntry {
  /** Unique within a statement. */
  key: string;
  date: CalendarDate;
  source: EntrySource;
  debit: Agorot;
  credit: Agorot;
  /** The running balance after this entry. Negative while a transfer precedes the sale that it pays. */
  balance: Agorot;
}

export interface Statement {
  /** Null when the statement covers the whole history. */
  startDate: CalendarDate | null;
  /** The balance before `startDate`. */
  openingBalance: Agorot;
  entries: StatementEntry[];
  totalDebit: Agorot;
  totalCredit: Agorot;
  /** Always the customer's balance: a statement has a start date but no end date. */
  closingBalance: Agorot;
}

/** Settlements with one key are one event to the customer, however many sales it paid. */
function getCreditKey(settlement: Settlement): string {
  if (settlement.kind !== 'payment') return `${settlement.kind}:${settlement.match.bankLineId}`;
  const { createdAt, date, method } = settlement.payment;
  return `payment:${createdAt}:${date}:${method}`;
}

function listCreditEntries(ledger: Ledger, sales: readonly Sale[]): StatementEntry[] {
  const entriesByKey = new Map<string, StatementEntry>();
  for (const sale of sales) {
    for (const settlement of listSettlements(ledger, sale)) {
      const key = getCreditKey(settlement);
      const { date, amount } = settlement;
      const entry = entriesByKey.get(key);
      if (entry) entry.credit += amount;
      else entriesByKey.set(key, { key, date, source: settlement, debit: 0, credit: amount, balance: 0 });
    }
  }
  return [...entriesByKey.values()];
}

function createSaleEntry(sale: Sale): StatementEntry {
  const source = { kind: 'sale', sale } as const;
  return { key: sale.id, date: sale.date, source, debit: sale.amount, credit: 0, balance: 0 };
}

/** Every sale and credit of the customer by date, with sales before credits on one day. */
export function listStatementEntries(ledger: Ledger, customerId: string): StatementEntry[] {
  const sales = listCustomerSales(ledger, customerId).filter((sale) => !sale.cancelled);
  const entriesByDate = new Map<CalendarDate, StatementEntry[]>();
  for (const sale of sales) appendToGroup(entriesByDate, sale.date, createSaleEntry(sale));
  for (const entry of listCreditEntries(ledger, sales)) appendToGroup(entriesByDate, entry.date, entry);

  const entries = [...entriesByDate.keys()].sort().flatMap((date) => entriesByDate.get(date) ?? []);
  let balance = 0;
  for (const entry of entries) {
    balance += entry.debit - entry.credit;
    entry.balance = balance;
  }
  return entries;
}

/** Folds the entries before `startDate` into the opening balance. */
export function buildStatement(
  history: readonly StatementEntry[],
  startDate: CalendarDate | null,
): Statement {
  const entries = history.filter(({ date }) => startDate === null || date >= startDate);
  return {
    startDate,
    openingBalance: history[history.length - entries.length - 1]?.balance ?? 0,
    entries,
    totalDebit: sumBy(entries, ({ debit }) => debit),
    totalCredit: sumBy(entries, ({ credit }) => credit),
    closingBalance: history.at(-1)?.balance ?? 0,
  };
}
