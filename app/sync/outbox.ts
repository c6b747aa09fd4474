import { type Collection, recordKinds } from '@wayhuddle/domain';
import pLimit from 'p-limit';
import { z } from 'zod';
import { pathOf } from './ports';
import { readStored } from './stored';
import type { Vault } from './vault';

const fields = z.record(z.string(), z.unknown());

const entrySchema = z.object({
  key: z.string(),
  /** The run of the app that gave the entry its sequence number. The pair names the edit to the server. */
  writerId: z.string(),
  sequence: z.int(),
  collection: z.enum(Object.keys(recordKinds) as Collection[]),
  tripId: z.string(),
  recordId: z.string(),
  initial: fields.nullable(),
  changes: fields,
  at: z.int(),
  seen: z.int(),
  /** Stored and shown, but not sent while it can be undone. */
  held: z.boolean(),
});

export type Entry = z.infer<typeof entrySchema>;
export type NewEntry = Omit<Entry, 'key' | 'writerId' | 'sequence'>;
export type RecordRef = Pick<Entry, 'collection' | 'tripId' | 'recordId'>;

export const isSameRecord = (a: RecordRef, b: RecordRef): boolean =>
  a.recordId === b.recordId && pathOf(a) === pathOf(b);

export const createsTrip = (entry: Entry): boolean => entry.collection === 'trips' && entry.initial !== null;

/** Changes that the confirmed copy does not hold yet, in the order they were made. Each is stored before it shows. */
export class Outbox {
  entries: readonly Entry[] = [];
  private lastSequence = 0;
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly vault: Vault,
    private readonly writerId: string,
    private readonly onChange: (touched: readonly Entry[]) => void,
  ) {}

  /** Resolves with the number of entries that were too damaged to read. */
  async load(): Promise<number> {
    const keys = this.vault.keys('outbox/');
    const stored = (await this.vault.read(keys)).map((text) => readStored(entrySchema, text));
    this.entries = stored.filter((entry) => entry !== undefined).sort((a, b) => a.sequence - b.sequence);
    this.lastSequence = this.entries.at(-1)?.sequence ?? 0;
    await this.vault.remove(keys.filter((_, index) => !stored[index]));
    return keys.length - this.entries.length;
  }

  /** Rejects, and keeps none of them, when they cannot be stored. */
  add(make: () => NewEntry[]): Promise<Entry[]> {
    return this.inTurn(() => this.append(make()));
  }

  /** Takes the place in the queue of whatever is waiting for the same record. */
  supersede(make: () => NewEntry): Promise<Entry[]> {
    return this.inTurn(async () => {
      const next = make();
      const [first, ...others] = this.entries.filter((entry) => isSameRecord(entry, next));
      if (!first) return this.append([next]);
      const entry = { ...first, ...next, initial: next.initial ?? first.initial };
      await this.store([entry]);
      await this.vault.remove(others.map(({ key }) => key));
      this.swap([first, ...others], [entry]);
      return [entry];
    });
  }

  /** A released entry is numbered afresh, or the server would take it for a replay of what overtook it. */
  release(isDue: (entry: Entry) => boolean): Promise<void> {
    return this.inTurn(async () => {
      const due = this.entries.filter((entry) => entry.held && isDue(entry));
      const released = due.map((entry) => ({ ...entry, ...this.nextNumber(), held: false }));
      // The held version is safely stored, so a full disk need not keep this one from being sent.
      await this.store(released).catch(() => undefined);
      this.swap(due, released);
    });
  }

  /** Resolves with those that were still waiting. `tell` runs when no more can join them, before they go. */
  drop(unwanted: (entry: Entry) => boolean, tell?: () => void): Promise<Entry[]> {
    return this.inTurn(async () => {
      tell?.();
      const dropped = this.entries.filter(unwanted);
      await this.vault.remove(dropped.map(({ key }) => key));
      this.swap(dropped, []);
      return dropped;
    });
  }

  private nextNumber() {
    this.lastSequence += 1;
    return { writerId: this.writerId, sequence: this.lastSequence };
  }

  private async append(drafts: NewEntry[]): Promise<Entry[]> {
    const added = drafts.map((draft) => {
      const number = this.nextNumber();
      return { ...draft, ...number, key: `outbox/${number.writerId}-${number.sequence}` };
    });
    try {
      await this.store(added);
    } catch (error) {
      await this.vault.remove(added.map(({ key }) => key));
      throw error;
    }
    this.swap([], added);
    return added;
  }

  private store(entries: Entry[]): Promise<void> {
    return this.vault.write(() => entries.map((entry) => [entry.key, JSON.stringify(entry)]));
  }

  private swap(removed: Entry[], added: Entry[]): void {
    if (removed.length + added.length === 0) return;
    const gone = new Set(removed);
    this.entries = [...this.entries.filter((entry) => !gone.has(entry)), ...added].sort(
      (a, b) => a.sequence - b.sequence,
    );
    this.onChange([...removed, ...added]);
  }
}
