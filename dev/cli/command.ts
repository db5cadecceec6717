import { createDirectoryStorage } from '@/dev/standIns/directoryStorage';
import { nodeCryptography } from '@/dev/standIns/nodeCryptography';
import { LedgerStore } from '@/services/storage/ledgerStore';

export interface CommandOptions {
  store?: string;
  encoding?: string;
  columns?: string;
}

/** Resolves to the JSON value to print. A value with an `error` field makes the CLI exit with 2. */
export type Command = (operands: string[], options: CommandOptions) => Promise<object>;

/** Wrong arguments. The CLI prints the message and exits with 1. */
export class UsageError extends Error {}

export function openCommandStore({ store }: CommandOptions): Promise<LedgerStore> {
  if (!store) throw new UsageError('--store PATH is required');
  return LedgerStore.open({
    storage: createDirectoryStorage(store),
    clock: { getTime: Date.now },
    cryptography: nodeCryptography,
  });
}
