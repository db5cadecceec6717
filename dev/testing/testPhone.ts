import type { TestServer } from '@/dev/server/testServer';
import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { createMemoryTokenStore } from '@/dev/standIns/memoryTokenStore';
import type { ChangeOrigin } from '@/domain/ledger/changes';
import type { ChangeSet, Ledger } from '@/domain/ledger/ledger';
import { TABLE_NAMES, type StoredRecord } from '@/domain/ledger/records';
import {
  AccountService,
  type AccountAdapters,
  type LocalDataAction,
  type Session,
} from '@/services/auth/accountService';
import type { LedgerStore } from '@/services/storage/ledgerStore';
import { getBackupStatus, type BackupStatus } from '@/services/sync/backupStatus';

import { openTestStore } from './testStore';

export const TEST_IDENTITY = 'shop@example.com';

type Interceptor = (request: Request, send: () => Promise<Response>) => Promise<Response>;

interface PhoneState {
  storage: MemoryStorage;
  keychain: Map<string, string>;
}

/** The app without its screens, on a network and a clock that the test controls. */
export class TestPhone {
  readonly service: AccountService;
  /** Added to the true time. */
  clockError = 0;
  /** The path of each request that was attempted. */
  readonly requestPaths: string[] = [];
  interceptRequest: Interceptor = (_, send) => send();
  private isOnline = true;
  private connectivityListener: ((isOnline: boolean) => void) | undefined;

  private constructor(
    private readonly server: TestServer,
    readonly storage: MemoryStorage,
    readonly keychain: Map<string, string>,
    readonly store: LedgerStore,
  ) {
    this.service = new AccountService(this.createAdapters(), store);
  }

  /** Nothing runs in the background until `service.start()`. */
  static async open(server: TestServer, state: Partial<PhoneState> = {}): Promise<TestPhone> {
    const { storage = new MemoryStorage(), keychain = new Map() } = state;
    // The store reads the clock only when it commits, which is after `phone` is assigned.
    const store = await openTestStore({ storage, clock: { getTime: () => phone.getTime() } });
    const phone: TestPhone = new TestPhone(server, storage, keychain, store);
    return phone;
  }

  static async openSignedIn(server: TestServer, identity = TEST_IDENTITY): Promise<TestPhone> {
    const phone = await TestPhone.open(server);
    await phone.signIn(identity);
    return phone;
  }

  get ledger(): Ledger {
    return this.store.ledger;
  }

  get backupStatus(): BackupStatus {
    return getBackupStatus(this.store.state.getState(), this.service.syncEngine.state.getState());
  }

  /** The app as it opens after being killed. */
  async restart(): Promise<TestPhone> {
    const phone = await TestPhone.open(this.server, {
      storage: this.storage.clone(),
      keychain: new Map(this.keychain),
    });
    phone.clockError = this.clockError;
    return phone;
  }

  getTime(): number {
    return Date.now() + this.clockError;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.connectivityListener?.(isOnline);
  }

  /** Runs `action` after the server has handled the next request to `path`, and before the response arrives. */
  runDuringRequest(path: string, action: () => Promise<unknown>): void {
    this.interceptRequest = async (request, send) => {
      const response = await send();
      if (new URL(request.url).pathname !== path) return response;
      this.interceptRequest = (_, sendNext) => sendNext();
      await action();
      return response;
    };
  }

  async verifyIdentity(identity = TEST_IDENTITY): Promise<Session> {
    await this.service.requestCode(identity);
    return this.service.verifyCode(identity, await this.server.readCode(identity));
  }

  /** Agrees to any question, and waits for the first sync. */
  async signIn(identity = TEST_IDENTITY): Promise<LocalDataAction> {
    const session = await this.verifyIdentity(identity);
    const localDataAction = await this.service.chooseLocalDataAction(session);
    await this.service.completeSignIn(session, localDataAction);
    await this.sync();
    return localDataAction;
  }

  async save(changes: ChangeSet, origin?: ChangeOrigin): Promise<void> {
    await this.store.commit(() => changes, origin);
  }

  sync(): Promise<void> {
    return this.service.syncEngine.syncNow();
  }

  /** Every stored record by table and id, for comparing two phones. */
  getRecords(): Record<string, StoredRecord> {
    return Object.fromEntries(
      TABLE_NAMES.flatMap((name) =>
        this.ledger[name].stored.map((record) => [`${name}/${record.id}`, record]),
      ),
    );
  }

  createAdapters(): AccountAdapters {
    return {
      config: { serverUrl: this.server.url, supportPhone: '', version: '' },
      storage: this.storage,
      fileSharer: { removeSharedFiles() {} },
      clock: { getTime: () => this.getTime() },
      tokenStore: createMemoryTokenStore(this.keychain),
      connectivity: {
        subscribe: (listener) => {
          this.connectivityListener = listener;
          listener(this.isOnline);
          return () => (this.connectivityListener = undefined);
        },
      },
      fetch: async (request) => {
        this.requestPaths.push(new URL(request.url).pathname);
        if (!this.isOnline) throw new TypeError('Network request failed');
        return this.interceptRequest(request, () => this.server.fetch(request));
      },
    };
  }
}

/** Two rounds, so that each phone also gets what the later ones pushed. */
export async function syncPhones(...phones: TestPhone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
