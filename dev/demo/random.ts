import { deriveIdFromHash } from '@/domain/ledger/ids';

/** A seeded generator (xorshift32): the same seed gives the same data on every machine. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed + 1, 0x9e3779b1);
  }

  /** From 0 up to, but not including, 1. */
  getFraction(): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
  }

  /** Both ends are inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  drawChance(probability: number): boolean {
    return this.getFraction() < probability;
  }

  /** With a `skew` above 1, the first items are picked more often. */
  pickItem<Item>(items: readonly Item[], skew = 1): Item {
    return items[Math.floor(this.getFraction() ** skew * items.length)] as Item;
  }

  getHex(length: number): string {
    const words = Array.from({ length: length / 8 }, () => this.getInteger(0, 0xffffffff));
    return words.map((word) => word.toString(16).padStart(8, '0')).join('');
  }

  createId(): string {
    return deriveIdFromHash(this.getHex(32));
  }
}
