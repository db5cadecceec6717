import type { KeyValueStorage } from '@/services/adapters/types';

/** Android writes a larger value, and then cannot read it. */
const READABLE_VALUE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory, with Android's value limit, iOS's non-atomic `multiSet`, and faults. */
export class MemoryStorage implements KeyValueStorage {
  /** Counts each key that was set or removed. */
  writeCount = 0;
  /** Every write fails once `writeCount` reaches this, as after a kill or on a full disk. */
  writeLimit = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  /** A copy with no faults, as the app finds storage after a restart. */
  clone(): MemoryStorage {
    return new MemoryStorage(new Map(this.values));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => {
      const value = this.values.get(key) ?? null;
      // A UTF-16 code unit takes at most three bytes, so only long values need measuring.
      if (value && value.length * 3 > READABLE_VALUE_BYTES && new Blob([value]).size > READABLE_VALUE_BYTES) {
        throw new Error(`Value of ${key} exceeds ${READABLE_VALUE_BYTES} bytes`);
      }
      return [key, value];
    });
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      this.countWrite(key);
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite(key);
      this.values.delete(key);
    }
  }

  private countWrite(key: string): void {
    if (this.writeCount >= this.writeLimit)
      throw new Error(`Write of ${key} exceeds writeLimit ${this.writeLimit}`);
    this.writeCount += 1;
  }
}
