import * as struct from 'superstruct';

import type { TokenStore } from '@/services/adapters/types';
import { StorageError } from '@/services/storage/storageError';

const credentialSchema = struct.object({ merchantId: struct.string(), token: struct.string() });

type Credential = struct.Infer<typeof credentialSchema>;

/** `session` signs requests. `deletion` is the token of an account that the server has yet to delete. */
type CredentialName = 'session' | 'deletion';

/** The format version is part of the key. */
function getKey(name: CredentialName): string {
  return `wislat.${name}.v1`;
}

/** The app's keychain items. Every failure rejects with a `StorageError`. */
export class Credentials {
  constructor(private readonly tokenStore: TokenStore) {}

  async read(name: CredentialName): Promise<Credential | null> {
    try {
      const text = await this.tokenStore.read(getKey(name));
      return text === null ? null : struct.create(JSON.parse(text), credentialSchema);
    } catch (cause) {
      throw new StorageError('read_failed', `Reading ${getKey(name)} from the keychain failed`, { cause });
    }
  }

  /** Null removes the item. */
  async write(name: CredentialName, credential: Credential | null): Promise<void> {
    try {
      if (credential) await this.tokenStore.write(getKey(name), JSON.stringify(credential));
      else await this.tokenStore.remove(getKey(name));
    } catch (cause) {
      throw new StorageError('write_failed', `Writing ${getKey(name)} to the keychain failed`, { cause });
    }
  }

  /** Null unless the session belongs to `merchantId`, so one account's data never goes to another. */
  async readSessionToken(merchantId: string): Promise<string | null> {
    const session = await this.read('session');
    return session?.merchantId === merchantId ? session.token : null;
  }
}
