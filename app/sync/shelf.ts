import type { AnyRecord } from '@wayhuddle/domain';
import pLimit from 'p-limit';
import { z } from 'zod';
import { decodeChunk, encodeChunk, historyCursorAt, sortKey, splitToFit, withNewer } from './chunks';
import { type HistoryCursor, type HistoryPage, pathOf, type Scope } from './ports';
import { readStored } from './stored';
import type { Vault } from './vault';

/** The records from the sort key `from` up to the next chunk's. `records` is absent until the chunk is read. */
interface Chunk {
  from: string;
  records?: AnyRecord[];
}

export interface ShelfEvents {
  changed(scope: Scope): void;
  /** The collection has to be fetched again. */
  outdated(scope: Scope): void;
}

const chunksOf = (from: string, records: AnyRecord[]): Required<Chunk>[] =>
  splitToFit(records).map((piece, index) => ({
    from: index > 0 && piece[0] ? sortKey(piece[0]) : from,
    records: piece,
  }));

/**
 * The confirmed copy of one collection. Each chunk's storage key names where its range starts, so there is no index
 * to keep in step, and a chat's lowest chunk is also its history cursor.
 */
export class Shelf {
  /** The latest `syncedAt` up to which everything is stored: null while it must be fetched, undefined until read. */
  cursor: number | null | undefined;
  /** False once a write has failed. The stored copy then stays as it was, and the next launch catches up. */
  isWritable = true;
  private chunks: Chunk[];
  /** Screens see the chunks from here up; null until one asks. */
  private shownFrom: string | null = null;
  /** Chunks below this are kept in memory only, for want of room. */
  private storedFrom = '';
  /** Changes to messages older than any chunk. A history page in flight may hold their earlier versions. */
  private readonly belowFloor: AnyRecord[] = [];
  private readonly inTurn = pLimit(1);
  private readonly path: string;

  constructor(
    private readonly vault: Vault,
    private readonly scope: Scope,
    private readonly events: ShelfEvents,
  ) {
    this.path = pathOf(scope);
    const prefix = this.keyOf({ from: '' });
    this.chunks = vault.keys(prefix).map((key) => ({ from: key.slice(prefix.length) }));
    const mayLackHistory = scope.collection === 'messages' && this.chunks.length > 0;
    if (!mayLackHistory && this.chunks[0]?.from !== '') this.chunks.unshift({ from: '', records: [] });
  }

  get isShown(): boolean {
    return this.shownFrom !== null;
  }

  get isWhole(): boolean {
    return this.shownFrom === '';
  }

  /** Where to go on fetching a chat's history, or null when it is all here. */
  get historyCursor(): HistoryCursor | null {
    return this.floor === '' ? null : historyCursorAt(this.floor);
  }

  records(): AnyRecord[] {
    const shown = this.chunks.slice(this.hidden().length);
    return ([] as AnyRecord[]).concat(...shown.map((chunk) => chunk.records ?? []));
  }

  readCursor(): Promise<number | null> {
    return this.queue(() => this.cursor ?? null);
  }

  /** Reads chunks, newest first, until there are `enough` records; all of them by default. */
  show(enough?: (records: AnyRecord[]) => boolean): Promise<void> {
    return this.queue(async () => {
      const before = this.shownFrom;
      for (let step = enough ? 1 : Infinity; !(this.isShown && enough?.(this.records())); step *= 2) {
        const next = this.hidden().slice(-step);
        if (!next[0]) break;
        await this.read(next);
        this.shownFrom = next[0].from < this.floor ? this.floor : next[0].from;
      }
      if (this.shownFrom !== before) this.events.changed(this.scope);
    });
  }

  /** A record from any chunk that has been read, shown or not. */
  held(recordId: string): AnyRecord | undefined {
    return this.chunks.reduceRight<AnyRecord | undefined>(
      (found, { records }) => found ?? records?.find(({ id }) => id === recordId),
      undefined,
    );
  }

  /** Reads only the chunks that name these records, and shows none of them. Says whether all are now held. */
  seek(ids: readonly string[]): Promise<boolean> {
    return this.queue(async () => {
      let missing = ids.filter((id) => !this.held(id));
      for (const chunk of this.chunks.filter(({ records }) => !records).reverse()) {
        if (missing.length === 0) break;
        const [text] = await this.vault.read([this.keyOf(chunk)]);
        if (text && !missing.some((id) => text.includes(id))) continue;
        await this.read([chunk]);
        missing = missing.filter((id) => !chunk.records?.some((record) => record.id === id));
      }
      if (missing.length < ids.length) this.events.changed(this.scope);
      return missing.length === 0;
    });
  }

  /** Keeps each record unless a newer version is here. */
  put(records: readonly AnyRecord[]): Promise<void> {
    return this.queue(async () => {
      const arrivals = new Map<Chunk, AnyRecord[]>();
      for (const record of records) {
        const key = sortKey(record);
        const chunk = this.chunks.findLast(({ from }) => from <= key);
        if (!chunk) this.belowFloor.push(record);
        else if (!arrivals.get(chunk)?.push(record)) arrivals.set(chunk, [record]);
      }
      await this.rewrite([...arrivals.keys()], (held, chunk) => withNewer(held, arrivals.get(chunk) ?? []));
    });
  }

  remove(unwanted: (record: AnyRecord) => boolean): Promise<void> {
    return this.queue(() =>
      this.rewrite([...this.chunks], (held) =>
        held.some(unwanted) ? held.filter((each) => !unwanted(each)) : held,
      ),
    );
  }

  /** Moves the cursor forward, unless the listener that vouched for it has been stopped meanwhile. */
  advance(syncedAt: number, listener?: AbortSignal): Promise<void> {
    return this.queue(async () => {
      const before = this.cursor;
      if (listener?.aborted || syncedAt <= (before ?? -1)) return;
      await this.setCursor(syncedAt);
      if (before === null) this.events.changed(this.scope);
    });
  }

  /** Begins a chat from its newest page. */
  startFrom(page: HistoryPage): Promise<void> {
    return this.queue(async () => {
      await this.vault.erase(`${this.path}/`);
      const held = this.chunks.flatMap((chunk) => chunk.records ?? []);
      const chunks = this.chunksOfPage(page, held);
      this.chunks = [...chunks];
      this.storedFrom = '';
      if (this.isShown) this.shownFrom = this.floor;
      for (const chunk of chunks.reverse()) await this.write(chunk);
      await this.setCursor(page.syncedAt);
      this.events.changed(this.scope);
    });
  }

  /** Adds the page that was fetched from `before`. Says whether there was room to store it. */
  addHistory(before: HistoryCursor, page: HistoryPage): Promise<boolean> {
    return this.queue(async () => {
      if (sortKey(before) !== this.floor) return true;
      const newer = this.belowFloor.filter((record) => sortKey(record) < this.floor);
      for (const chunk of this.chunksOfPage(page, newer).reverse()) {
        if (this.isStorable(chunk)) {
          await this.vault.writeIfRoom([this.pairOf(chunk)]).catch(() => this.storeOnlyFrom(this.floor));
        }
        this.chunks.unshift(this.isStorable(chunk) ? { from: chunk.from } : chunk);
      }
      return this.storedFrom === '';
    });
  }

  /** How many old chunks could be given up for room. The newest always stays. */
  get spareChunks(): number {
    return this.chunks.filter((chunk) => this.isStorable(chunk)).length - 1;
  }

  /** Runs out of turn, because the write that needs the room may be this shelf's own. */
  async giveUpOldestChunk(): Promise<void> {
    const [oldest, next] = this.chunks.filter((chunk) => this.isStorable(chunk));
    if (!oldest || !next) return;
    // It stays in memory. Once it is read, the caller asks again, since it may no longer be the oldest.
    if (!oldest.records) return this.read([oldest]);
    this.storeOnlyFrom(next.from);
    // Lowest first, so that a kill leaves no gap in the chat.
    for (const key of this.vault.keys(this.keyOf({ from: '' }))) {
      if (key < this.keyOf(next)) await this.vault.remove([key]);
    }
  }

  /** Stops writing, for good. */
  close(): void {
    this.isWritable = false;
  }

  private get floor(): string {
    return this.chunks[0]?.from ?? '';
  }

  private keyOf({ from }: Chunk): string {
    return `${this.path}/chunk/${from}`;
  }

  private pairOf(chunk: Required<Chunk>): [string, string] {
    return [this.keyOf(chunk), encodeChunk(chunk.records)];
  }

  private isStorable({ from }: Chunk): boolean {
    return this.isWritable && from >= this.storedFrom;
  }

  private storeOnlyFrom(from: string): void {
    if (from > this.storedFrom) this.storedFrom = from;
  }

  private hidden(): Chunk[] {
    return this.chunks.filter(({ from }) => this.shownFrom === null || from < this.shownFrom);
  }

  private chunksOfPage({ records, next }: HistoryPage, alsoKnown: AnyRecord[]): Required<Chunk>[] {
    const from = next ? sortKey(next) : '';
    return chunksOf(
      from,
      withNewer([], [...records, ...alsoKnown.filter((record) => sortKey(record) >= from)]),
    );
  }

  private queue<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    return this.inTurn(async () => {
      if (this.cursor === undefined) {
        const [stored] = await this.vault.read(this.vault.keys(`${this.path}/cursor`));
        if (this.cursor === undefined) this.cursor = readStored(z.number(), stored) ?? null;
      }
      return task();
    });
  }

  private async read(chunks: Chunk[]): Promise<void> {
    const unread = chunks.filter((chunk) => !chunk.records);
    const texts = await this.vault.read(unread.map((chunk) => this.keyOf(chunk)));
    for (const [index, chunk] of unread.entries()) {
      if (chunk.records) continue;
      const records = decodeChunk(texts[index]);
      const end = this.chunks[this.chunks.indexOf(chunk) + 1]?.from;
      // An interrupted split leaves records behind that the next chunk holds too.
      const count = records?.findLastIndex((record) => end === undefined || sortKey(record) < end) ?? -1;
      chunk.records = records?.slice(0, count + 1) ?? [];
      if (!records) await this.fetchAgain(chunk);
    }
  }

  private async fetchAgain({ from }: Chunk): Promise<void> {
    this.cursor = null;
    this.events.outdated(this.scope);
    await this.vault.remove([`${this.path}/cursor`]);
    await this.write({ from, records: [] });
  }

  private async rewrite(
    chunks: Chunk[],
    change: (held: AnyRecord[], chunk: Chunk) => AnyRecord[],
  ): Promise<void> {
    await this.read(chunks);
    let changed = false;
    for (const chunk of chunks) {
      const records = change(chunk.records ?? [], chunk);
      if (records === chunk.records) continue;
      const pieces = chunksOf(chunk.from, records);
      // Highest first, so that the old chunk covers every record until its new home is stored.
      for (const piece of [...pieces].reverse()) await this.write(piece);
      this.chunks.splice(this.chunks.indexOf(chunk), 1, ...pieces);
      changed = true;
    }
    if (changed) this.events.changed(this.scope);
  }

  private setCursor(cursor: number): Promise<void> {
    this.cursor = cursor;
    return this.store(() => (this.isWritable ? [[`${this.path}/cursor`, String(this.cursor)]] : []));
  }

  private write(chunk: Required<Chunk>): Promise<void> {
    return this.store(() => (this.isStorable(chunk) ? [this.pairOf(chunk)] : []));
  }

  private async store(pairs: () => [string, string][]): Promise<void> {
    await this.vault.write(pairs).catch(() => (this.isWritable = false));
  }
}
