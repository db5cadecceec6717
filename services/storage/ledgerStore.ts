import { createStore, type StoreApi } from 'zustand/vanilla';

import { toCalendarDate } from '@/domain/dates';
import {
  invertChanges,
  isEmptyChangeSet,
  isLatestChange,
  stampChanges,
  type ActionContext,
  type ChangeOrigin,
} from '@/domain/ledger/changes';
import { applyChanges, createLedger, type ChangeSet, type Ledger } from '@/domain/ledger/ledger';
import type { Adapters } from '@/services/adapters/types';
import { createThreadYielder } from '@/services/yieldThread';

import { LedgerStorage } from './ledgerStorage';
import type { SyncMetadata } from './storageIndex';

export type LedgerStoreAdapters = Pick<Adapters, 'storage' | 'clock' | 'cryptography'>;

/** Replaced after every write. `ledger` itself is updated in place. */
export interface LedgerState {
  ledger: Ledger;
  sync: SyncMetadata;
}

/** Computes a change set. The ledger does not change while it runs, even if it is asynchronous. */
export type LedgerAction = (ledger: Ledger, context: ActionContext) => ChangeSet | Promise<ChangeSet>;

export interface Commit {
  changes: ChangeSet;
  inverseChanges: ChangeSet;
}

/**
 * The only writer of the ledger. Writes run one at a time, and each is persisted before it is
 * published. A failed write rejects with a `StorageError` and leaves memory unchanged.
 */
export class LedgerStore {
  readonly state: StoreApi<LedgerState>;
  private lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly adapters: LedgerStoreAdapters,
    private readonly ledgerStorage: LedgerStorage,
    ledger: Ledger,
  ) {
    this.state = createStore(() => ({ ledger, sync: ledgerStorage.syncMetadata }));
  }

  static async open(adapters: LedgerStoreAdapters): Promise<LedgerStore> {
    const { ledgerStorage, ledger } = await LedgerStorage.open(adapters.storage);
    return new LedgerStore(adapters, ledgerStorage, ledger);
  }

  get ledger(): Ledger {
    return this.state.getState().ledger;
  }

  createContext(): ActionContext {
    const phoneTime = this.adapters.clock.getTime();
    return {
      now: phoneTime + this.state.getState().sync.clockOffset,
      today: toCalendarDate(phoneTime),
      createId: () => this.adapters.cryptography.createId(),
      hashTexts: (texts) => this.adapters.cryptography.hashTexts(texts),
      yieldThread: createThreadYielder(),
    };
  }

  /** Runs `action` and stores its records as Pending. Imports and matching runs are `automatic`. */
  commit(action: LedgerAction, origin: ChangeOrigin = 'edit'): Promise<Commit> {
    return this.enqueue(async () => {
      const context = this.createContext();
      const unstampedChanges = await action(this.ledger, context);
      await context.yieldThread();
      const changes = stampChanges(this.ledger, unstampedChanges, context.now, origin);
      await context.yieldThread();
      const inverseChanges = origin === 'edit' ? invertChanges(this.ledger, changes) : {};
      if (!isEmptyChangeSet(changes)) await this.write(changes, this.state.getState().sync);
      return { changes, inverseChanges };
    });
  }

  /** Runs `derive` between writes, so that it sees one state of the ledger even if it yields. */
  read<Value>(derive: (ledger: Ledger, context: ActionContext) => Promise<Value>): Promise<Value> {
    return this.enqueue(() => derive(this.ledger, this.createContext()));
  }

  /** Reverts an edit. Resolves to false, and changes nothing, if its records have changed since. */
  async undo({ changes, inverseChanges }: Commit): Promise<boolean> {
    const undoCommit = await this.commit((ledger) => (isLatestChange(ledger, changes) ? inverseChanges : {}));
    return !isEmptyChangeSet(undoCommit.changes);
  }

  /** Stores records exactly as given, together with the sync metadata. For sync and the purge. */
  commitUnstamped(
    action: (state: LedgerState) => { changes: ChangeSet; sync?: SyncMetadata },
  ): Promise<void> {
    return this.enqueue(async () => {
      const { changes, sync } = action(this.state.getState());
      if (sync || !isEmptyChangeSet(changes)) await this.write(changes, sync ?? this.state.getState().sync);
    });
  }

  /** Removes every record and the binding to an account. */
  clear(): Promise<void> {
    return this.enqueue(async () => {
      await this.ledgerStorage.clear();
      this.state.setState({ ledger: createLedger(), sync: this.ledgerStorage.syncMetadata });
    });
  }

  private enqueue<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = this.lastWrite.then(task, task);
    this.lastWrite = result;
    return result;
  }

  private async write(changes: ChangeSet, sync: SyncMetadata): Promise<void> {
    await this.ledgerStorage.write(this.ledger, changes, sync);
    if (!isEmptyChangeSet(changes)) applyChanges(this.ledger, changes);
    this.state.setState({ sync });
  }
}
