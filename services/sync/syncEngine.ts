import { createStore, type StoreApi } from 'zustand/vanilla';

import { isCurrentRecord } from '@/domain/sync/batches';
import type { Clock } from '@/services/adapters/types';
import type { ApiClient } from '@/services/api/apiClient';
import { ApiError, hasApiErrorCode } from '@/services/api/apiError';
import type { LedgerStore } from '@/services/storage/ledgerStore';
import { StorageError } from '@/services/storage/storageError';

import type { RejectedRecords } from './recordSets';
import { RetryScheduler } from './retryScheduler';
import { SyncRun } from './syncRun';

/** Lets a series of quick changes share one request. */
const CHANGE_DELAY_MILLISECONDS = 500;
const MAXIMUM_BATCH_SIZE = 500;
/** About 10 KB, which a 2G connection sends within the timeout. */
const MINIMUM_BATCH_SIZE = 20;
const BATCH_SIZE_DIVISOR = 5;

export type SyncFailure = 'unauthorized' | 'network' | 'server' | 'storage';

export interface SyncState {
  isRunning: boolean;
  /** Why the last run failed. */
  failure: SyncFailure | null;
  /** Not sent again until they change, the app restarts or the merchant asks. */
  rejectedRecords: RejectedRecords;
}

interface SyncEngineDependencies {
  store: LedgerStore;
  api: ApiClient;
  clock: Clock;
  readToken: (merchantId: string) => Promise<string | null>;
  onAccountDeleted: () => Promise<void>;
}

/** A refused token stays the cause until a run succeeds, since signing in is then the way forward. */
function classifyFailure(error: unknown, previousFailure: SyncFailure | null): SyncFailure {
  if (previousFailure === 'unauthorized' || hasApiErrorCode(error, 'unauthorized')) return 'unauthorized';
  if (hasApiErrorCode(error, 'network', 'timeout')) return 'network';
  return error instanceof StorageError ? 'storage' : 'server';
}

/** Decides when to sync, and reports how the last run went. It does nothing without an account. */
export class SyncEngine {
  readonly state: StoreApi<SyncState> = createStore<SyncState>(() => ({
    isRunning: false,
    failure: null,
    rejectedRecords: new Map(),
  }));
  private readonly scheduler = new RetryScheduler(() => this.runOnce());
  private batchSize = MAXIMUM_BATCH_SIZE;

  constructor(private readonly dependencies: SyncEngineDependencies) {}

  /** Syncs after each change and retries failures, until the returned function is called. */
  start(): () => void {
    this.scheduler.start();
    const unsubscribe = this.dependencies.store.state.subscribe(() => this.scheduleUnsentChanges());
    return () => {
      unsubscribe();
      this.scheduler.stop();
    };
  }

  /** Never rejects: the outcome is in `state`. */
  syncNow(): Promise<void> {
    return this.scheduler.runNow();
  }

  /** Like `syncNow`, and also sends the rejected records again. */
  retryAll(): Promise<void> {
    this.state.setState({ rejectedRecords: new Map() });
    return this.syncNow();
  }

  /** Forgets the previous account's failure and rejected records. */
  resetState(): void {
    this.state.setState({ failure: null, rejectedRecords: new Map() });
  }

  private scheduleUnsentChanges(): void {
    const { ledger, sync } = this.dependencies.store.state.getState();
    const { isRunning, failure } = this.state.getState();
    if (!sync.account || isRunning || failure === 'unauthorized') return;
    this.dropChangedRejections();
    if (ledger.pendingCount > this.state.getState().rejectedRecords.size) {
      this.scheduler.runAfter(CHANGE_DELAY_MILLISECONDS);
    }
  }

  private dropChangedRejections(): void {
    const { ledger } = this.dependencies.store;
    const { rejectedRecords } = this.state.getState();
    const entries = [...rejectedRecords].filter(([record, tableName]) =>
      isCurrentRecord(ledger, tableName, record),
    );
    if (entries.length < rejectedRecords.size) this.state.setState({ rejectedRecords: new Map(entries) });
  }

  private async runOnce(): Promise<'done' | 'retry'> {
    const { store, api, clock } = this.dependencies;
    const { account } = store.state.getState().sync;
    if (!account) return 'done';

    const { failure: previousFailure, rejectedRecords: previousRejections } = this.state.getState();
    const newRejections: RejectedRecords[] = [];
    const run = new SyncRun({
      store,
      api,
      clock,
      batchSize: this.batchSize,
      isRejected: (record) => previousRejections.has(record),
      onRejected: (records) => newRejections.push(records),
    });
    this.state.setState({ isRunning: true });
    const failure = await this.executeRun(run, account.merchantId).then(
      () => null,
      (error: unknown) => classifyFailure(error, previousFailure),
    );
    if (run.isObsolete) {
      this.state.setState({ isRunning: false });
      return 'done';
    }

    this.state.setState(({ rejectedRecords }) => ({
      isRunning: false,
      failure,
      rejectedRecords: new Map([rejectedRecords, ...newRejections].flatMap((records) => [...records])),
    }));
    if (failure === null) this.scheduleUnsentChanges();
    return failure === null || failure === 'unauthorized' ? 'done' : 'retry';
  }

  private async executeRun(run: SyncRun, merchantId: string): Promise<void> {
    const token = await this.dependencies.readToken(merchantId);
    if (token === null) throw new ApiError('unauthorized', `The keychain has no token for ${merchantId}`);
    try {
      await run.execute(token);
      this.batchSize = MAXIMUM_BATCH_SIZE;
    } catch (error) {
      // A connection too slow for a full batch would otherwise fail in the same way forever.
      if (hasApiErrorCode(error, 'timeout', 'request_too_large')) {
        this.batchSize = Math.max(MINIMUM_BATCH_SIZE, this.batchSize / BATCH_SIZE_DIVISOR);
      }
      if (!hasApiErrorCode(error, 'account_deleted') || run.isObsolete) throw error;
      await this.dependencies.onAccountDeleted();
    }
  }
}
