import { getTableBank } from '@/domain/import/plan/importChanges';
import { createLedger } from '@/domain/ledger/ledger';

import type { Command } from './command';
import { describeRefusal, parseFile } from './parseFile';

export const runCommand: Command = async (operands, options) => {
  const result = await parseFile(operands, options, createLedger());
  if (!result.ok) return describeRefusal(result);
  const table = result.value;
  const skippedRows = table.skippedRows.map(({ rowNumber, reason }) => ({ rowNumber, reason }));
  if (table.kind === 'Bank') {
    const rows = table.rows.map(({ date, amount, name, reference, bankCode }) => ({
      date,
      amount,
      payerText: name,
      reference,
      bankCode,
    }));
    return { ...getTableBank(table), rows, skippedRows };
  }
  const rows = table.rows.map(({ date, amount, name, phone, method, reference, note }) => ({
    date,
    amount,
    customerName: name,
    phone,
    method,
    reference,
    note,
  }));
  return { rows, skippedRows };
};
