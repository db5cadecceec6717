import { getBankLineStatus } from '../ledger/balances';
import type { ChangeSet, Ledger } from '../ledger/ledger';

/** Sets aside the Unmatched lines among `bankLineIds`: they pay no sale and no run matches them. */
export function ignoreBankLines(ledger: Ledger, bankLineIds: readonly string[]): ChangeSet {
  return {
    bankLines: bankLineIds.flatMap((id) => {
      const line = ledger.bankLines.get(id);
      return line && getBankLineStatus(ledger, line) === 'Unmatched' ? [{ ...line, ignored: true }] : [];
    }),
  };
}

export function restoreBankLine(ledger: Ledger, bankLineId: string): ChangeSet {
  const line = ledger.bankLines.get(bankLineId);
  return line?.ignored ? { bankLines: [{ ...line, ignored: false }] } : {};
}
