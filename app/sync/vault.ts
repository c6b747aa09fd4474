import type { KeyValueStorage } from './ports';

export const STORAGE_ROOT = 'wayhuddle/1';

/** One user's corner of the device's storage. */
export class Vault {
  private closed = false;

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly root: string,
    private readonly known: Set<string>,
  ) {}

  static async open(storage: KeyValueStorage, userId: string): Promise<Vault> {
    const root = `${STORAGE_ROOT}/${userId}/`;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(root));
    return new Vault(storage, root, new Set(keys.map((key) => key.slice(root.length))));
  }

  /** Frees some storage, and says whether there was any to free. */
  makeRoom: () => Promise<boolean> = () => Promise.resolve(false);

  keys(prefix: string): string[] {
    return [...this.known].filter((key) => key.startsWith(prefix)).sort();
  }

  async read(keys: string[]): Promise<(string | null)[]> {
    if (keys.length === 0) return [];
    const values = new Map(await this.storage.multiGet(keys.map((key) => this.root + key)));
    return keys.map((key) => values.get(this.root + key) ?? null);
  }

  async writeIfRoom(pairs: [key: string, value: string][]): Promise<void> {
    if (this.closed) throw new Error('The account is closed on this device');
    if (pairs.length === 0) return;
    for (const [key] of pairs) this.known.add(key);
    await this.storage.multiSet(pairs.map(([key, value]) => [this.root + key, value]));
  }

  /** Makes room as needed. `pairs` is asked again for each try, since making room can change what is to be kept. */
  async write(pairs: () => [key: string, value: string][]): Promise<void> {
    try {
      await this.writeIfRoom(pairs());
    } catch (error) {
      if (this.closed || !(await this.makeRoom())) throw error;
      await this.write(pairs);
    }
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    for (const key of keys) this.known.delete(key);
    await this.storage.multiRemove(keys.map((key) => this.root + key));
  }

  /** Cursors go first, so that an interrupted erase never leaves one that vouches for missing records. */
  async erase(prefix: string): Promise<void> {
    const keys = this.keys(prefix);
    for (const key of keys) this.known.delete(key);
    await this.remove(keys.filter((key) => key.endsWith('/cursor')));
    await this.remove(keys);
  }

  close(): void {
    this.closed = true;
  }
}
