import type { KeyValueStorage } from '../../app/sync/ports';

const sizeOf = (key: string, value: string | undefined) =>
  value === undefined ? 0 : key.length + Buffer.byteLength(value);

/** A phone's storage. Like iOS's, it writes one key at a time, and it can run out of room. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  capacity = Infinity;
  hasOverflowed = false;
  bytesWritten = 0;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  get size() {
    return [...this.values].reduce((sum, [key, value]) => sum + sizeOf(key, value), 0);
  }

  keysWith(part: string) {
    return [...this.values.keys()].filter((key) => key.includes(part)).sort();
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(pairs: [string, string][]) {
    for (const [key, value] of pairs) {
      const growth = sizeOf(key, value) - sizeOf(key, this.values.get(key));
      if (this.capacity < Infinity && growth > 0 && this.size + growth > this.capacity) {
        this.hasOverflowed = true;
        throw new Error('database or disk is full');
      }
      this.values.set(key, value);
      this.bytesWritten += sizeOf(key, value);
    }
  }

  async multiRemove(keys: string[]) {
    for (const key of keys) this.values.delete(key);
  }
}
