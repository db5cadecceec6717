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

/** Two phones can each record the same cash, so payments count only up to the sale's amount. */
function listPaymentSettlements(ledger: Ledger, sale: Sale): Settlement[] {
  let unpaidAmount = sale.amount;
  return ledger.payments
    .listBy('saleId', sale.id)
    .sort((first, second) => first.createdAt - second.createdAt || compareStrings(first.id, second.id))
    .map((payment) => {
      const amount = Math.min(payment.amount, unpaidAmount);
      unpaidAmount -= amount;
      return { kind: 'payment', date: payment.date, amount, payment };
    });
}

function listMatchSettlements(ledger: Ledger, sale: Sale, match: Match): Settlement[] {
  const { allocatedAmount, writeOffAmount } = getAllocation(ledger, match);
  const bankLine = ledger.bankLines.get(match.bankLineId);
  const date = bankLine?.date ?? sale.date;
  const writeOff: Settlement = { kind: 'writeOff', date, amount: writeOffAmount, match };
  return bankLine
    ? [{ kind: 'transfer', date, amount: allocatedAmount, match, bankLine }, writeOff]
    : [writeOff];
}

/** The credits of `sale`. Unless it is cancelled, they sum to its amount less its remaining amount. */
export function listSettlements(ledger: Ledger, sale: Sale): Settlement[] {
  if (sale.cancelled) return [];
  const matchSettlements = ledger.matches
    .listBy('saleId', sale.id)
    .filter((match) => match.state === 'Confirmed')
    .sort((first, second) => compareStrings(first.id, second.id))
    .flatMap((match) => listMatchSettlements(ledger, sale, match));
  return [...listPaymentSettlements(ledger, sale), ...matchSettlements].filter(({ amount }) => amount > 0);
}
