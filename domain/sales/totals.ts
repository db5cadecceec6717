import { addToTotal, sumBy } from '../collections';
import { addMonths, getMonth } from '../dates';
import {
  getRemainingAmount,
  groupOpenSalesByCustomer,
  listOpenSales,
  sumRemainingAmounts,
} from '../ledger/balances';
import type { Ledger } from '../ledger/ledger';
import { LIMITS } from '../ledger/limits';
import type { Agorot, CalendarDate, CalendarMonth } from '../ledger/records';
import { selectUnmatchedLines } from '../review/suggestions';
import { getAgeBand, getAgeInDays, type AgeBand } from './ageBands';

export interface MonthTotals {
  /** The month's sales that are not cancelled. Always `collectedAmount + outstandingAmount`. */
  salesAmount: Agorot;
  /** Payments, transfers and write-offs against the month's sales, whenever they arrived. */
  collectedAmount: Agorot;
  outstandingAmount: Agorot;
  saleCount: number;
  openSaleCount: number;
  /** Lines with a pending suggestion are counted as suggestions instead, as in Results. */
  unmatchedLineCount: number;
  unmatchedLineAmount: Agorot;
}

/** What is outstanding from every month. */
export interface Ageing {
  outstandingAmount: Agorot;
  customerCount: number;
  amountsByBand: Record<AgeBand, Agorot>;
}

export function getMonthTotals(ledger: Ledger, month: CalendarMonth): MonthTotals {
  const sales = ledger.sales.listBy('month', month).filter((sale) => !sale.cancelled);
  const salesAmount = sumBy(sales, (sale) => sale.amount);
  const openSales = sales.filter((sale) => getRemainingAmount(ledger, sale.id) > 0);
  const outstandingAmount = sumRemainingAmounts(ledger, openSales);
  const unmatchedLines = selectUnmatchedLines(ledger, ledger.bankLines.listBy('month', month));
  return {
    salesAmount,
    collectedAmount: salesAmount - outstandingAmount,
    outstandingAmount,
    saleCount: sales.length,
    openSaleCount: openSales.length,
    unmatchedLineCount: unmatchedLines.length,
    unmatchedLineAmount: sumBy(unmatchedLines, (line) => line.amount),
  };
}

export function getAgeing(ledger: Ledger, today: CalendarDate): Ageing {
  const amountsByDate = new Map<CalendarDate, Agorot>();
  for (const { id, date } of listOpenSales(ledger)) {
    addToTotal(amountsByDate, date, getRemainingAmount(ledger, id));
  }
  const amountsByBand = { withinWeek: 0, withinMonth: 0, older: 0 };
  amountsByDate.forEach((amount, date) => {
    amountsByBand[getAgeBand(getAgeInDays(date, today))] += amount;
  });
  return {
    outstandingAmount: sumBy(amountsByDate.values(), (amount) => amount),
    customerCount: groupOpenSalesByCustomer(ledger).size,
    amountsByBand,
  };
}

/** The latest month, up to `lastMonth`, that has a record in one of `tableNames`. */
export function findLatestActiveMonth(
  ledger: Ledger,
  tableNames: readonly ('sales' | 'bankLines')[],
  lastMonth: CalendarMonth,
): CalendarMonth | undefined {
  for (let month = lastMonth; month >= getMonth(LIMITS.minimumDate); month = addMonths(month, -1)) {
    if (tableNames.some((tableName) => ledger[tableName].listBy('month', month).length > 0)) return month;
  }
  return undefined;
}

/** True until the first sale or bank line, and again once all of them are deleted. */
export function isLedgerEmpty({ sales, bankLines }: Ledger): boolean {
  return sales.stored.every(({ deleted }) => deleted) && bankLines.stored.every(({ deleted }) => deleted);
}
