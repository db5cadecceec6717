import type { Ledger } from '../ledger/ledger';
import type { BankLine, PayerAlias } from '../ledger/records';
import { normalizeName } from '../names/normalizeName';

export interface LinePayer {
  /** The value to store in `PayerAlias.normalizedPayer`. Null if the description names no payer. */
  key: string | null;
  /** The payer in the statement's own spelling, or the whole description if it names none. */
  displayText: string;
}

const WORDING = new Set(['', 'من', 'تحويل', 'وارده', 'ايداع', 'نقدي', 'cash', 'deposit']);

export function getLinePayer(_ledger: Ledger, line: BankLine): LinePayer {
  const words = line.payerText.match(/[\p{L}\p{M}]+/gu) ?? [];
  const name = words.filter((word) => !WORDING.has(normalizeName(word))).join(' ');
  return name ? { key: normalizeName(name), displayText: name } : { key: null, displayText: line.payerText };
}

/** The stored aliases that denote the payer of `line`, for any customer. Use it instead of comparing keys. */
export function listLineAliases(ledger: Ledger, line: BankLine): PayerAlias[] {
  const { key } = getLinePayer(ledger, line);
  return key === null ? [] : ledger.payerAliases.listBy('normalizedPayer', key);
}

/** The alias as text for the customer's screen. */
export function formatPayerAlias(alias: PayerAlias): string {
  return alias.normalizedPayer.toUpperCase();
}
