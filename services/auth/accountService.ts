import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters, FileSharer } from '@/services/adapters/types';
import { ApiClient, type Schemas } from '@/services/api/apiClient';
import { hasApiErrorCode } from '@/services/api/apiError';
import { removeAccountKeys } from '@/services/storage/accountKeys';
import type { LedgerStore } from '@/services/storage/ledgerStore';
import type { SyncMetadata } from '@/services/storage/storageIndex';
import { RetryScheduler } from '@/services/sync/retryScheduler';
import { lowerDeletionRanks, purgeDeletedRecords } from '@/services/sync/rewriteRecords';
import { SyncEngine } from '@/services/sync/syncEngine';

import { hasRecords } from './accountMode';
import { Credentials } from './credentials';

export type AccountAdapters = Pick<
  Adapters,
  'config' | 'fetch' | 'storage' | 'tokenStore' | 'connectivity' | 'clock'
> & { fileSharer: Pick<FileSharer, 'removeSharedFiles'> };

export type Session = Schemas['VerifyCodeResponse'];

/**
 * What a sign-in does with the phone's records. `merge` adds them to an account that has its own,
 * and `replace` removes another account's: both need the merchant's consent. `discard` removes
 * a ledger that is empty, or whose account has been deleted.
 */
export type LocalDataAction = 'keep' | 'merge' | 'replace' | 'discard';

/** `refused`: the server did not accept the token, so the backup may still exist. */
export type DeletionStatus = 'pending' | 'completed' | 'refused' | 'deletedElsewhere';

interface AccountState {
  isOnline: boolean;
  deletionStatus: DeletionStatus | null;
}

/** Sign-in, sign-out and deletion. It owns the sync engine, and is the only code that binds or wipes the ledger. */
export class AccountService {
  readonly state: StoreApi<AccountState> = createStore<AccountState>(() => ({
    isOnline: true,
    deletionStatus: null,
  }));
  readonly syncEngine: SyncEngine;
  private readonly api: ApiClient;
  private readonly credentials: Credentials;
  private readonly deletionScheduler = new RetryScheduler(() => this.attemptDeletion());
  private lastDeletionError: unknown;

  constructor(
    private readonly adapters: AccountAdapters,
    private readonly store: LedgerStore,
  ) {
    this.api = new ApiClient(adapters.config.serverUrl, adapters.fetch);
    this.credentials = new Credentials(adapters.tokenStore);
    this.syncEngine = new SyncEngine({
      store,
      api: this.api,
      clock: adapters.clock,
      readToken: (merchantId) => this.credentials.readSessionToken(merchantId),
      onAccountDeleted: async () => {
        await this.signOut();
        this.state.setState({ deletionStatus: 'deletedElsewhere' });
      },
    });
  }

  /** Starts the background work, until the returned function is called. */
  start(): () => void {
    // iOS keeps keychain items after an uninstall. Whoever reinstalls must sign in.
    if (!this.account) this.credentials.write('session', null).catch(ignoreCleanupFailure);
    this.deletionScheduler.start();
    const stopSync = this.syncEngine.start();
    const unsubscribe = this.adapters.connectivity.subscribe((isOnline) => {
      const hasReconnected = isOnline && !this.state.getState().isOnline;
      this.state.setState({ isOnline });
      if (hasReconnected) void this.resume();
    });
    void this.resume();
    return () => {
      unsubscribe();
      stopSync();
      this.deletionScheduler.stop();
    };
  }

  /** Does the outstanding work: a deletion, the purge and a sync. Never rejects. */
  async resume(): Promise<void> {
    await this.deletionScheduler.runNow();
    await this.syncEngine.syncNow();
    await purgeDeletedRecords(this.store).catch(ignoreCleanupFailure);
  }

  async skipSignIn(): Promise<void> {
    await this.updateMetadata({ hasSkippedSignIn: true });
    const { deletionStatus } = this.state.getState();
    const isFinished = deletionStatus === 'completed' || deletionStatus === 'deletedElsewhere';
    if (isFinished) this.state.setState({ deletionStatus: null });
  }

  /** An outstanding deletion finishes first. Otherwise it would delete the account after this sign-in. */
  async requestCode(identity: string): Promise<Schemas['RequestCodeResponse']> {
    await this.deletionScheduler.runNow();
    if (this.lastDeletionError) throw this.lastDeletionError;
    return this.api.requestCode(identity);
  }

  verifyCode(identity: string, code: string): Promise<Session> {
    return this.api.verifyCode(identity, code);
  }

  async chooseLocalDataAction(session: Session): Promise<LocalDataAction> {
    const { account } = this;
    if (account?.merchantId === session.merchantId) return 'keep';
    if (!hasRecords(this.store.ledger)) return account ? 'discard' : 'keep';
    if (account && account.identity !== session.identity) return 'replace';
    // The identity has a new account: the old one was deleted, or a restored database lacks it.
    if (account && (await this.isAccountDeleted(account.merchantId))) return 'discard';
    return session.hasData ? 'merge' : 'keep';
  }

  /** A cursor from an earlier account stays: the server does not know it, so every record is pushed again. */
  async completeSignIn(session: Session, localDataAction: LocalDataAction): Promise<void> {
    const { merchantId, identity, token, serverTime } = session;
    if (localDataAction === 'replace' || localDataAction === 'discard') await this.signOut();
    if (localDataAction === 'merge' && !this.account) await lowerDeletionRanks(this.store);
    await this.credentials.write('session', { merchantId, token });
    await this.updateMetadata({
      account: { merchantId, identity },
      clockOffset: serverTime - this.adapters.clock.getTime(),
    });
    this.state.setState({ deletionStatus: null });
    this.syncEngine.resetState();
    void this.syncEngine.syncNow();
  }

  /** Removes the merchant's data from this phone, including changes that are still Pending. */
  async signOut(): Promise<void> {
    const { storage, fileSharer } = this.adapters;
    fileSharer.removeSharedFiles();
    await removeAccountKeys(storage);
    await this.store.clear();
    this.syncEngine.resetState();
    await this.credentials.write('session', null).catch(ignoreCleanupFailure);
  }

  /** Resolves once the phone is wiped. The request to the server is stored first, and sent in the background. */
  async deleteData(): Promise<void> {
    const { account } = this;
    const token = account && (await this.credentials.readSessionToken(account.merchantId));
    if (account && token) await this.credentials.write('deletion', { merchantId: account.merchantId, token });
    try {
      await this.signOut();
      if (account) this.state.setState({ deletionStatus: token ? 'pending' : 'refused' });
      else this.state.setState(({ deletionStatus }) => ({ deletionStatus: deletionStatus ?? 'completed' }));
    } finally {
      void this.deletionScheduler.runNow();
    }
  }

  private get account(): SyncMetadata['account'] {
    return this.store.state.getState().sync.account;
  }

  private updateMetadata(metadata: Partial<SyncMetadata>): Promise<void> {
    return this.store.commitUnstamped(({ sync }) => ({ changes: {}, sync: { ...sync, ...metadata } }));
  }

  private async isAccountDeleted(merchantId: string): Promise<boolean> {
    const token = await this.credentials.readSessionToken(merchantId);
    try {
      if (token !== null) await this.api.pullRecords(token, null, 1);
      return false;
    } catch (error) {
      if (!hasApiErrorCode(error, 'account_deleted', 'unauthorized')) throw error;
      return hasApiErrorCode(error, 'account_deleted');
    }
  }

  private async attemptDeletion(): Promise<'done' | 'retry'> {
    try {
      await this.sendStoredDeletion();
      this.lastDeletionError = undefined;
      return 'done';
    } catch (error) {
      this.lastDeletionError = error;
      return 'retry';
    }
  }

  private async sendStoredDeletion(): Promise<void> {
    const deletion = await this.credentials.read('deletion');
    if (!deletion) return;
    // The app was killed, or storage failed, between storing the request and wiping the phone.
    if (this.account?.merchantId === deletion.merchantId) await this.signOut();
    this.state.setState({ deletionStatus: 'pending' });
    let deletionStatus: DeletionStatus = 'completed';
    try {
      await this.api.deleteAccount(deletion.token);
    } catch (error) {
      if (!hasApiErrorCode(error, 'unauthorized')) throw error;
      deletionStatus = 'refused';
    }
    await this.credentials.write('deletion', null);
    this.state.setState({ deletionStatus });
  }
}

/** For work that the next start repeats, and whose failure leaves nothing wrong in the meantime. */
function ignoreCleanupFailure(): void {}
