import type { ChangeSet, Ledger } from '@/domain/ledger/ledger';
import type { StoredRecord } from '@/domain/ledger/records';
import { selectCurrentRecords, visitBatches } from '@/domain/sync/batches';
import type { Clock } from '@/services/adapters/types';
import type { ApiClient } from '@/services/api/apiClient';
import { hasApiErrorCode } from '@/services/api/apiError';
import type { LedgerStore } from '@/services/storage/ledgerStore';
import type { SyncMetadata } from '@/services/storage/storageIndex';
import { createThreadYielder } from '@/services/yieldThread';

import { resolvePushedRecords, selectPulledChanges, toRecordSet, type RejectedRecords } from './recordSets';
import { markAllPending } from './rewriteRecords';

interface SyncRunOptions {
  store: LedgerStore;
  api: ApiClient;
  clock: Clock;
  batchSize: number;
  isRejected: (record: StoredRecord) => boolean;
  onRejected: (records: RejectedRecords) => void;
}

/** One push of the pending records and one pull, for the ledger and account at the time of construction. */
export class SyncRun {
  private readonly ledger: Ledger;
  private readonly account: SyncMetadata['account'];
  private readonly yieldThread = createThreadYielder();

  constructor(private readonly options: SyncRunOptions) {
    this.ledger = options.store.ledger;
    this.account = this.metadata.account;
  }

  /** True once the ledger has been wiped, or a sign-in has bound it again. */
  get isObsolete(): boolean {
    return this.options.store.ledger !== this.ledger || this.metadata.account !== this.account;
  }

  async execute(token: string): Promise<void> {
    try {
      await this.exchangeRecords(token);
    } catch (error) {
      if (!hasApiErrorCode(error, 'unknown_cursor')) throw error;
      await this.restartFullSync();
      await this.exchangeRecords(token);
    }
  }

  private get metadata(): SyncMetadata {
    return this.options.store.state.getState().sync;
  }

  private async exchangeRecords(token: string): Promise<void> {
    if (this.ledger.pendingCount > 0) await this.pushPendingRecords(token);
    await this.pullPages(token);
  }

  /** The cursor goes last, so that the server reports it as unknown again after an interruption. */
  private async restartFullSync(): Promise<void> {
    this.assertCurrent();
    await markAllPending(this.options.store);
    await this.commit({ cursor: null }, () => ({}));
  }

  private async pushPendingRecords(token: string): Promise<void> {
    const { api, batchSize, isRejected, onRejected } = this.options;
    const predicate = (record: StoredRecord): boolean =>
      record.syncState === 'Pending' && !isRejected(record);
    await visitBatches(
      this.ledger,
      { predicate, batchSize, yieldThread: this.yieldThread },
      async (batch) => {
        this.assertCurrent();
        const response = await api.pushRecords(token, {
          since: this.metadata.cursor,
          records: toRecordSet(batch),
        });
        await this.commit(this.readMetadata(response), () => {
          const { changes, rejectedRecords } = resolvePushedRecords(
            selectCurrentRecords(this.ledger, batch),
            response,
          );
          if (rejectedRecords.size > 0) onRejected(rejectedRecords);
          return changes;
        });
      },
    );
  }

  private async pullPages(token: string): Promise<void> {
    const { api, batchSize, clock } = this.options;
    let hasMore = true;
    while (hasMore) {
      this.assertCurrent();
      const page = await api.pullRecords(token, this.metadata.cursor, batchSize);
      hasMore = page.hasMore;
      const lastSyncedAt = hasMore ? this.metadata.lastSyncedAt : clock.getTime();
      await this.commit({ ...this.readMetadata(page), lastSyncedAt }, () =>
        selectPulledChanges(this.ledger, page.records),
      );
    }
  }

  private readMetadata(response: { cursor: string; serverTime: number }): Partial<SyncMetadata> {
    return { cursor: response.cursor, clockOffset: response.serverTime - this.options.clock.getTime() };
  }

  /** `selectChanges` runs in the store's write queue, where no other change can intervene. */
  private async commit(metadata: Partial<SyncMetadata>, selectChanges: () => ChangeSet): Promise<void> {
    await this.yieldThread();
    await this.options.store.commitUnstamped(({ sync }) => {
      this.assertCurrent();
      return { changes: selectChanges(), sync: { ...sync, ...metadata } };
    });
    await this.yieldThread();
  }

  private assertCurrent(): void {
    if (this.isObsolete) throw new Error('The ledger was wiped or bound again during the sync run');
  }
}
