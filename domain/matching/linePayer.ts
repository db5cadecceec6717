import { listCustomerIds } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import type { BankLine, PayerAlias } from '../ledger/records';
import { readPayer, type Payer } from './payer/payerReader';

interface LinePayer {
  /** The value to store in `PayerAlias.normalizedPayer`. Null if the description names no payer. */
  key: string | null;
  /** The payer in the statement's own spelling, or the whole description if it names none. */
  displayText: string;
}

export function getLinePayer(ledger: Ledger, line: BankLine): LinePayer {
  const { name, keys } = readPayer(ledger, line);
  const key = keys[0] ?? null;
  return { key, displayText: name?.spelling ?? key ?? line.payerText };
}

/** Includes the aliases of the customers who were merged into this one. */
export function listCustomerAliases(ledger: Ledger, customerId: string): PayerAlias[] {
  return listCustomerIds(ledger, customerId).flatMap((id) => ledger.payerAliases.listBy('customerId', id));
}

export function listPayerAliases(ledger: Ledger, { keys }: Payer): PayerAlias[] {
  return keys.flatMap((key) => ledger.payerAliases.listBy('normalizedPayer', key));
}

/** The stored aliases that denote the payer of `line`, for any customer. Use it instead of comparing keys. */
export function listLineAliases(ledger: Ledger, line: BankLine): PayerAlias[] {
  return listPayerAliases(ledger, readPayer(ledger, line));
}

/** The alias as text for the customer's screen. */
export function formatPayerAlias({ normalizedPayer }: PayerAlias): string {
  return normalizedPayer.toUpperCase().replace(/(^| )(عبد(?=ال)|ابو|(?:الشيخ|الحاج)(?=\S{3}))/g, '$1$2 ');
}
