import { appendToGroup } from '../collections';
import { isTombstone, type RecordMetadata, type Tombstone } from './records';

/** Small enough to index in a few milliseconds. */
const INDEXED_ROWS_PER_SLICE = 500;

interface SecondaryIndex {
  rowIndexesByKey: Map<string, number[]>;
  /** The index covers the first `rowCount` rows. */
  rowCount: number;
}

/**
 * The records of one entity, in insertion order, with indexes that are built on first use or by
 * `buildIndexes`. A record keeps its array index for good, and storage shards are ranges of that index.
 */
export class Table<Row extends RecordMetadata, IndexName extends string = never> {
  /** Increases with every write, so that a cache can depend on one table alone. */
  revision = 0;
  private readonly rows: (Row | Tombstone)[] = [];
  private readonly rowIndexById = new Map<string, number>();
  private idIndexRowCount = 0;
  private readonly secondaryIndexes = new Map<IndexName, SecondaryIndex>();

  constructor(private readonly keyGetters: Record<IndexName, (row: Row) => string>) {}

  /** Every record, including deleted ones and tombstones. */
  get stored(): readonly (Row | Tombstone)[] {
    return this.rows;
  }

  getRowIndex(id: string): number | undefined {
    if (this.idIndexRowCount < this.rows.length) this.extendIdIndex(this.rows.length);
    return this.rowIndexById.get(id);
  }

  /** The record with `id`, even if it is deleted. */
  getStored(id: string): Row | Tombstone | undefined {
    const rowIndex = this.getRowIndex(id);
    return rowIndex === undefined ? undefined : this.rows[rowIndex];
  }

  /** The record with `id`, unless it is deleted. */
  get(id: string): Row | undefined {
    const row = this.getStored(id);
    return row?.deleted === false ? row : undefined;
  }

  /** A new array of the records that are not deleted. Their order differs between phones. */
  list(): Row[] {
    return this.rows.filter((row): row is Row => !row.deleted);
  }

  /** A new array of the records that are not deleted and have `key` in the index `indexName`. */
  listBy(indexName: IndexName, key: string): Row[] {
    const rows: Row[] = [];
    for (const rowIndex of this.extendSecondaryIndex(indexName, this.rows.length).get(key) ?? []) {
      const row = this.rows[rowIndex];
      if (row?.deleted === false) rows.push(row);
    }
    return rows;
  }

  /** Inserts or replaces `row` and returns the previous version. Only `applyChanges` calls this. */
  put(row: Row | Tombstone): Row | Tombstone | undefined {
    const rowIndex = this.getRowIndex(row.id) ?? this.rows.length;
    const previous = this.rows[rowIndex];
    this.rows[rowIndex] = row;
    if (!previous) this.extendIdIndex(this.rows.length);
    this.revision += 1;
    if (this.secondaryIndexes.size > 0) this.updateSecondaryIndexes(rowIndex, previous, row);
    return previous;
  }

  /** Adds `rows` without indexing them, so their ids must be new. Only `loadRecords` calls this. */
  append(rows: readonly (Row | Tombstone)[]): void {
    this.rows.push(...rows);
    this.revision += 1;
  }

  /** Builds every index in slices, so that no later read has to. The table may change meanwhile. */
  async buildIndexes(yieldThread: () => Promise<void>): Promise<void> {
    for (let start = 0; start < this.rows.length; start += INDEXED_ROWS_PER_SLICE) {
      const rowCount = Math.min(start + INDEXED_ROWS_PER_SLICE, this.rows.length);
      this.extendIdIndex(rowCount);
      for (const indexName in this.keyGetters) this.extendSecondaryIndex(indexName, rowCount);
      await yieldThread();
    }
  }

  private extendIdIndex(rowCount: number): void {
    const { rows, rowIndexById } = this;
    for (let rowIndex = this.idIndexRowCount; rowIndex < rowCount; rowIndex += 1) {
      rowIndexById.set(rows[rowIndex]!.id, rowIndex);
    }
    this.idIndexRowCount = Math.max(this.idIndexRowCount, rowCount);
  }

  private getKey(indexName: IndexName, row: Row | Tombstone | undefined): string | undefined {
    return row && !isTombstone(row) ? this.keyGetters[indexName](row) : undefined;
  }

  private extendSecondaryIndex(indexName: IndexName, rowCount: number): Map<string, number[]> {
    let index = this.secondaryIndexes.get(indexName);
    if (!index) {
      index = { rowIndexesByKey: new Map(), rowCount: 0 };
      this.secondaryIndexes.set(indexName, index);
    }
    const getKey = this.keyGetters[indexName];
    for (; index.rowCount < rowCount; index.rowCount += 1) {
      const row = this.rows[index.rowCount]!;
      if (!isTombstone(row)) appendToGroup(index.rowIndexesByKey, getKey(row), index.rowCount);
    }
    return index.rowIndexesByKey;
  }

  private updateSecondaryIndexes(
    rowIndex: number,
    previous: Row | Tombstone | undefined,
    row: Row | Tombstone,
  ): void {
    this.secondaryIndexes.forEach((index, indexName) => {
      if (!previous && rowIndex === index.rowCount) index.rowCount += 1;
      if (rowIndex >= index.rowCount) return;
      const previousKey = this.getKey(indexName, previous);
      const key = this.getKey(indexName, row);
      if (previousKey === key) return;
      const previousGroup = previousKey === undefined ? undefined : index.rowIndexesByKey.get(previousKey);
      previousGroup?.splice(previousGroup.indexOf(rowIndex), 1);
      if (key !== undefined) appendToGroup(index.rowIndexesByKey, key, rowIndex);
    });
  }
}
