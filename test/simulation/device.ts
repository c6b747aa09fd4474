import { tripCollections } from '@wayhuddle/domain';
import type { Notice } from '../../app/sync/notices';
import type { KeyValueStorage, Remote } from '../../app/sync/ports';
import type { Dice } from './dice';
import { after, Network, never } from './network';
import { type Run, startRun } from './run';
import type { Server } from './server';
import { MemoryStorage } from './storage';

/** A simulated phone, which can be killed between the writes of any two keys. */
export class Device {
  readonly storage = new MemoryStorage();
  readonly network: Network;
  readonly notices: Notice[] = [];
  readonly clock = { skew: 0 };
  /** Undefined while the app is dead or starting. */
  run: (Run & { remote: Remote }) | undefined;
  writesUntilKill = Infinity;
  wasDamaged = false;
  private claimsOnline = true;
  private process: object | undefined;

  constructor(
    readonly name: string,
    readonly userId: string,
    server: Server,
    private readonly dice: Dice,
  ) {
    this.network = new Network(server, dice, userId);
  }

  async launch() {
    if (this.process) return;
    const process = (this.process = {});
    const isAlive = () => this.process === process;
    const { userId, clock, notices } = this;
    const storage = this.storageWhile(isAlive);
    const run = await startRun({ storage, userId, clock, notices, writerId: this.dice.id() });
    if (!isAlive()) return;
    run.engine.setOnline(this.claimsOnline);
    this.run = { ...run, remote: run.engine.connect(this.network.remote(isAlive)) };
  }

  kill() {
    this.process = undefined;
    this.writesUntilKill = Infinity;
    this.run?.engine.stop();
    this.run = undefined;
  }

  claimOnline(isOnline: boolean) {
    if (isOnline !== this.claimsOnline) this.run?.engine.setOnline(isOnline);
    this.claimsOnline = isOnline;
  }

  /** Reads what is still unread of a trip, as its screens do. */
  look(tripId: string) {
    for (const collection of tripCollections) {
      const state = this.run?.view(collection, tripId)?.state ?? 'unread';
      if (state === 'unread') void this.run?.engine.show({ collection, tripId });
    }
  }

  /** Calls run in turn and take their time. The keys of one call are written in any order. */
  private storageWhile(isAlive: () => boolean): KeyValueStorage {
    const { storage, dice } = this;
    let last: Promise<unknown> = Promise.resolve();
    const inTurn = <Result>(call: () => Promise<Result>) => {
      const result = last.then(async () => {
        if (dice.chance(0.15)) await after(dice.below(100));
        return isAlive() ? call() : never();
      });
      last = result.catch(() => undefined);
      return result;
    };
    const oneByOne = <Item>(items: Item[], write: (item: Item) => Promise<void>) =>
      inTurn(async () => {
        for (const item of dice.shuffled(items)) {
          if (this.writesUntilKill-- === 0) this.kill();
          await (isAlive() ? write(item) : never());
        }
      });
    return {
      getAllKeys: () => inTurn(() => storage.getAllKeys()),
      multiGet: (keys) => inTurn(() => storage.multiGet(keys)),
      multiSet: (pairs) => oneByOne(pairs, (pair) => storage.multiSet([pair])),
      multiRemove: (keys) => oneByOne(keys, (key) => storage.multiRemove([key])),
    };
  }
}
