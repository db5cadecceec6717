import { compareStrings } from '../collections';
import { getAllocation } from './balances';
import type { Ledger } from './ledger';
import type { Agorot, BankLine, CalendarDate, Match, Payment, Sale } from './records';

/** One credit against a sale. */
export type Settlement = { date: CalendarDate; amount: Agorot } & (
  | { kind: 'payment'; payment: Payment }
  | { kind: 'transfer'; match: Match; bankLine: BankLine }
  | { kind: 'writeOff'; match: Match }
);

function comparePayments(first: Payment, second: Payment): number {
  return first.createdAt - second.createdAt || compareStrings(first.id, second.id);
}

function compareMatches(first: Match, second: Match): number {
  return compareStrings(first.id, second.id);
}

/** The credits of `sale`. Unless it is cancelled, they sum to its amount less its remaining amount. */
export function listSettlements(ledger: Ledger, sale: Sale): Settlement[] {
  const settlements: Settlement[] = [];
  if (sale.cancelled) return settlements;

  // Two phones can each record the same cash, so payments count only up to the sale's amount.
  let unpaidAmount = sale.amount;
  for (const payment of ledger.payments.listBy('saleId', sale.id).sort(comparePayments)) {
    const amount = Math.min(payment.amount, unpaidAmount);
    unpaidAmount -= amount;
    if (amount > 0) settlements.push({ kind: 'payment', date: payment.date, amount, payment });
  }

  for (const match of ledger.matches.listBy('saleId', sale.id).sort(compareMatches)) {
    if (match.state !== 'Confirmed') continue;
    const { allocatedAmount, writeOffAmount } = getAllocation(ledger, match);
    const bankLine = ledger.bankLines.get(match.bankLineId);
    const date = bankLine?.date ?? sale.date;
    if (bankLine && allocatedAmount > 0) {
      settlements.push({ kind: 'transfer', date, amount: allocatedAmount, match, bankLine });
    }
    if (writeOffAmount > 0) settlements.push({ kind: 'writeOff', date, amount: writeOffAmount, match });
  }
  return settlements;
}
