import { listBankSpellings } from '../banks/recognizeBank';
import { parseName, type NameError } from '../customers/customerName';
import { createMetadata, markDeleted, type ActionContext } from '../ledger/changes';
import type { ChangeSet, Ledger } from '../ledger/ledger';
import { LIMITS } from '../ledger/limits';
import type { BankAlias } from '../ledger/records';
import type { Result } from '../result';
import { toPhrase } from '../words';

export type BankAliasError = NameError | 'already_known' | 'too_many';

/** Two phones can each have created a record for one bank, so this reads all of them. */
export function listOwnAliases(records: readonly BankAlias[], bankCode: string): string[] {
  return [
    ...new Set(records.filter((record) => record.bankCode === bankCode).flatMap(({ aliases }) => aliases)),
  ];
}

export function parseBankAlias(
  records: readonly BankAlias[],
  bankCode: string,
  text: string,
): Result<string, BankAliasError> {
  const name = parseName(text);
  if (!name.ok) return name;
  const phrase = toPhrase(name.value);
  if (phrase === '') return { ok: false, error: 'empty' };
  if (listBankSpellings(records).some((spelling) => spelling.phrase === phrase))
    return { ok: false, error: 'already_known' };
  if (listOwnAliases(records, bankCode).length >= LIMITS.bankAliasCount)
    return { ok: false, error: 'too_many' };
  return name;
}

/** Each alias gets its own record, so that aliases added on two phones both survive a sync. */
export function addBankAlias(bankCode: string, alias: string, context: ActionContext): ChangeSet {
  return { bankAliases: [{ ...createMetadata(context.createId()), bankCode, aliases: [alias] }] };
}

export function removeBankAlias(ledger: Ledger, bankCode: string, alias: string): ChangeSet {
  const records = ledger.bankAliases
    .list()
    .filter((record) => record.bankCode === bankCode && record.aliases.includes(alias));
  return { bankAliases: records.map(markDeleted) };
}
