import { OTHER_BANK_CODE } from '../../banks/banks';
import { addToTotal } from '../../collections';
import { forEachYielding } from '../../iteration';
import type { ActionContext } from '../../ledger/changes';
import { normalizeName } from '../../names/normalizeName';
import { normalizeReference } from '../cells/texts';
import type { ParsedRow } from '../rows/parsedRows';
import { hashYielding } from './hashYielding';

/** Stored ids derive from this text, so a change to it makes every imported row look new. */
function getRowIdentity(row: ParsedRow): string {
  const values = `${row.date}|${row.amount}|${row.normalizedName}|${normalizeReference(row.reference)}`;
  if (!('bankCode' in row)) return `sale|${values}`;
  const isNamedOther = row.bankCode === OTHER_BANK_CODE && row.bankName !== null;
  return `${row.bankCode}${isNamedOther ? `:${normalizeName(row.bankName ?? '')}` : ''}|${values}`;
}

/** Each row's SHA-256. It covers the row's index among identical rows, so two equal transfers both count. */
export async function hashRows(rows: readonly ParsedRow[], context: ActionContext): Promise<string[]> {
  const occurrenceCounts = new Map<string, number>();
  const texts: string[] = [];
  await forEachYielding(rows, context, (row) => {
    const identity = getRowIdentity(row);
    const occurrenceIndex = addToTotal(occurrenceCounts, identity, 1) - 1;
    texts.push(`${identity}|${occurrenceIndex}`);
  });
  return hashYielding(texts, context);
}
