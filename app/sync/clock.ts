import { z } from 'zod';
import { readStored } from './stored';
import type { Vault } from './vault';

const KEY = 'clock-offset';
const WORTH_STORING_MS = 1000;

/** The server's time as well as this device knows it, since a phone's own clock can be a day off. */
export class ServerClock {
  private offset = 0;
  private storedOffset = 0;

  constructor(
    private readonly vault: Vault,
    private readonly deviceNow: () => number,
  ) {}

  async load(): Promise<void> {
    const [stored] = await this.vault.read([KEY]);
    this.offset = this.storedOffset = readStored(z.int(), stored) ?? 0;
  }

  now(): number {
    return this.deviceNow() + this.offset;
  }

  async learn(serverTime: number): Promise<void> {
    this.offset = Math.round(serverTime - this.deviceNow());
    if (Math.abs(this.offset - this.storedOffset) < WORTH_STORING_MS) return;
    this.storedOffset = this.offset;
    // The next reply teaches it again, so failing to store it loses nothing.
    await this.vault.write(() => [[KEY, String(this.offset)]]).catch(() => undefined);
  }
}
