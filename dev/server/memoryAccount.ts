import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { TABLE_NAMES, type TableName } from '@/domain/ledger/records';
import { compareVersions, type RecordVersion } from '@/domain/sync/ranking';
import type { Schemas } from '@/services/api/apiClient';

import { listInvalidFields } from './recordValidation';
import { ServerError } from './serverError';

const MAXIMUM_PUSH_RECORD_COUNT = 1000;
const MAXIMUM_CLOCK_SKEW_MILLISECONDS = 60_000;

type ApiRecord = RecordVersion & { id: string };

interface Change {
  tableName: TableName;
  record: ApiRecord;
}

function toRecordSet(changes: Change[]): Schemas['RecordSet'] {
  const recordSet: Partial<Record<TableName, ApiRecord[]>> = {};
  for (const { tableName, record } of changes) (recordSet[tableName] ??= []).push(record);
  return recordSet as Schemas['RecordSet'];
}

function getKey({ tableName, record }: Change): string {
  return `${tableName}/${record.id}`;
}

/** One merchant's records, under the push, pull and cursor rules of docs/server.md. */
export class MemoryAccount {
  /** Every version that was stored. A change's version number is its index + 1. */
  private changes: Change[] = [];
  private latestChanges = new Map<string, Change>();
  private checkpoints = ['0'];

  constructor(
    readonly id: string,
    readonly identity: string,
  ) {}

  get hasData(): boolean {
    return this.changes.length > 0;
  }

  clone(): MemoryAccount {
    const copy = new MemoryAccount(this.id, this.identity);
    copy.changes = [...this.changes];
    copy.latestChanges = new Map(this.latestChanges);
    copy.checkpoints = [...this.checkpoints];
    return copy;
  }

  push({ since, records }: Schemas['PushRequest'], serverTime: number): Schemas['PushResponse'] {
    const pushedChanges = TABLE_NAMES.flatMap((tableName) =>
      (records[tableName] ?? []).map((record) => ({ tableName, record })),
    );
    if (pushedChanges.length > MAXIMUM_PUSH_RECORD_COUNT) throw new ServerError(413, 'request_too_large');
    const position = this.resolvePosition(since);
    const previousVersion = this.changes.length;
    const returnedChanges: Change[] = [];

    const results = pushedChanges.map((change): Schemas['PushResult'] => {
      const result = { table: change.tableName, id: change.record.id };
      const invalidFields = listInvalidFields(change.tableName, change.record);
      if (invalidFields.length > 0) return { ...result, status: 'rejected', invalidFields };
      const { status, winner } = this.storeChange(change, serverTime);
      if (status !== 'accepted') returnedChanges.push(winner);
      return { ...result, status };
    });

    if (this.changes.length > previousVersion) this.checkpoints.push(randomUUID().slice(0, 8));
    const cursor = this.formatCursor(position === previousVersion ? this.changes.length : position);
    return { results, records: toRecordSet(returnedChanges), cursor, serverTime };
  }

  pull(since: string | null, limit: number, serverTime: number): Schemas['PullResponse'] {
    const page: Change[] = [];
    let position = this.resolvePosition(since);
    for (; position < this.changes.length; position += 1) {
      const change = this.changes[position];
      if (!change || this.latestChanges.get(getKey(change)) !== change) continue;
      if (page.length === limit) break;
      page.push(change);
    }
    const hasMore = position < this.changes.length;
    return { records: toRecordSet(page), cursor: this.formatCursor(position), hasMore, serverTime };
  }

  private storeChange(
    pushed: Change,
    serverTime: number,
  ): { status: Schemas['PushResult']['status']; winner: Change } {
    const stored = this.latestChanges.get(getKey(pushed));
    if (stored && isDeepStrictEqual(stored.record, pushed.record)) return { status: 'accepted', winner: stored };
    const isClamped = pushed.record.updatedAt > serverTime + MAXIMUM_CLOCK_SKEW_MILLISECONDS;
    const updatedAt = Math.max(serverTime, (stored?.record.updatedAt ?? 0) + 1);
    const candidate = isClamped ? { ...pushed, record: { ...pushed.record, updatedAt } } : pushed;
    if (stored && compareVersions(candidate.record, stored.record) <= 0) {
      return { status: 'superseded', winner: stored };
    }
    this.changes.push(candidate);
    this.latestChanges.set(getKey(candidate), candidate);
    return { status: isClamped ? 'clamped' : 'accepted', winner: candidate };
  }

  private formatCursor(position: number): string {
    return `${position}.${this.checkpoints.at(-1)}`;
  }

  private resolvePosition(cursor: string | null): number {
    if (cursor === null) return 0;
    const [position, checkpoint = ''] = cursor.split('.');
    if (!this.checkpoints.includes(checkpoint)) throw new ServerError(409, 'unknown_cursor');
    return Number(position);
  }
}
