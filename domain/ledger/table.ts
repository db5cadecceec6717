import { appendToGroup } from '../collections';
import { isTombstone, type RecordMetadata, type Tombstone } from './records';

/**
 * The records of one entity, in insertion order, with secondary indexes that are built on first
 * use. A record keeps its array index for good, and storage shards are ranges of that index.
 */
export class Table<Row extends RecordMetadata, IndexName extends string = never> {
  /** Increases with every write, so that a cache can depend on one table alone. */
  revision = 0;
  private readonly rows: (Row | Tombstone)[] = [];
  private readonly rowIndexById = new Map<string, number>();
  private readonly secondaryIndexes = new Map<IndexName, Map<string, number[]>>();

  constructor(private readonly keyGetters: Record<IndexName, (row: Row) => string>) {}

  /** Every record, including deleted ones and tombstones. */
  get stored(): readonly (Row | Tombstone)[] {
    return this.rows;
  }

  getRowIndex(id: string): number | undefined {
    return this.rowIndexById.get(id);
  }

  /** The record with `id`, even if it is deleted. */
  getStored(id: string): Row | Tombstone | undefined {
    const rowIndex = this.rowIndexById.get(id);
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
    for (const rowIndex of this.getSecondaryIndex(indexName).get(key) ?? []) {
      const row = this.rows[rowIndex];
      if (row?.deleted === false) rows.push(row);
    }
    return rows;
  }

  /** Inserts or replaces `row` and returns the previous version. Only `applyChanges` calls this. */
  put(row: Row | Tombstone): Row | Tombstone | undefined {
    const rowIndex = this.rowIndexById.get(row.id) ?? this.rows.length;
    const previous = this.rows[rowIndex];
    if (!previous) this.rowIndexById.set(row.id, rowIndex);
    this.rows[rowIndex] = row;
    this.revision += 1;
    if (this.secondaryIndexes.size > 0) this.updateSecondaryIndexes(rowIndex, previous, row);
    return previous;
  }

  private getKey(indexName: IndexName, row: Row | Tombstone | undefined): string | undefined {
    return row && !isTombstone(row) ? this.keyGetters[indexName](row) : undefined;
  }

  private getSecondaryIndex(indexName: IndexName): Map<string, number[]> {
    const existingIndex = this.secondaryIndexes.get(indexName);
    if (existingIndex) return existingIndex;
    const index = new Map<string, number[]>();
    const getKey = this.keyGetters[indexName];
    this.rows.forEach((row, rowIndex) => {
      if (!isTombstone(row)) appendToGroup(index, getKey(row), rowIndex);
    });
    this.secondaryIndexes.set(indexName, index);
    return index;
  }

  private updateSecondaryIndexes(
    rowIndex: number,
    previous: Row | Tombstone | undefined,
    row: Row | Tombstone,
  ): void {
    this.secondaryIndexes.forEach((index, indexName) => {
      const previousKey = this.getKey(indexName, previous);
      const key = this.getKey(indexName, row);
      if (previousKey === key) return;
      const previousGroup = previousKey === undefined ? undefined : index.get(previousKey);
      previousGroup?.splice(previousGroup.indexOf(rowIndex), 1);
      if (key !== undefined) appendToGroup(index, key, rowIndex);
    });
  }
}
