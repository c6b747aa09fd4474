import type { AnyRecord, Collection, Fields, Message, RecordOf } from '@wayhuddle/domain';
import { ServerClock } from './clock';
import { Connection } from './connection';
import type { Notice } from './notices';
import { type Entry, isSameRecord, type NewEntry, type RecordRef } from './outbox';
import { chatScope, type Remote, type Scope } from './ports';
import { Replica, type View } from './replica';
import { isNewMessage } from './send';
import type { Vault } from './vault';

export const UNDO_MS = 5000;

/** `initial` makes the record if it does not exist, and `changes` then apply to it. */
export interface Change extends RecordRef {
  initial?: Fields;
  changes?: Fields;
}

export interface SyncStatus {
  isOnline: boolean;
  /** What the server is not known to have. A stalled entry has been failing for a while, and is still being retried. */
  waiting: readonly (RecordRef & {
    held: boolean;
    isNewMessage: boolean;
    isStalled: boolean;
  })[];
}

export interface EngineOptions {
  vault: Vault;
  userId: string;
  /** New for every run of the app, so that no restart or restored backup can reuse a sequence number. */
  writerId: string;
  deviceNow: () => number;
  onView: (scope: Scope, view: View) => void;
  onStatus: (status: SyncStatus) => void;
  onNotice: (notice: Notice) => void;
}

/** One signed-in user's data. It works from storage alone until `connect` hands it a server. */
export class SyncEngine {
  readonly clock: ServerClock;
  private readonly replica: Replica;
  private connection: Connection | undefined;
  private isOnline = true;
  private isStopped = false;
  private openTripId: string | null = null;
  private readonly holdTimers = new Set<ReturnType<typeof setTimeout>>();
  private readonly flushes = new Set<(failedTripId?: string) => void>();

  constructor(private readonly options: EngineOptions) {
    const { vault, userId, writerId, deviceNow, onView, onNotice } = options;
    this.clock = new ServerClock(vault, deviceNow);
    this.replica = new Replica(vault, userId, writerId, {
      changed: (scope) => {
        if (this.isStopped) return;
        onView(scope, this.view(scope));
        if (scope.collection === 'trips') this.connection?.pull.reconcile();
      },
      outdated: (scope) => this.connection?.pull.refetch(scope),
      outboxChanged: () => this.report(),
      notice: onNotice,
    });
  }

  async load(): Promise<void> {
    await Promise.all([this.clock.load(), this.replica.load()]);
    this.report();
  }

  /** Starts syncing. Returns the server with time-outs, for requests that are not queued. */
  connect(server: Remote): Remote {
    const connection = new Connection(server, {
      userId: this.options.userId,
      replica: this.replica,
      clock: this.clock,
      isOnline: () => this.isOnline,
      isOpen: (tripId) => tripId === this.openTripId,
      failed: (tripId) => this.report(tripId),
      recovered: () => this.setOnline(true),
    });
    if (this.isStopped) return connection.remote;
    this.connection = connection;
    connection.pull.reconcile();
    connection.push.restart();
    return connection.remote;
  }

  stop(): void {
    this.isStopped = true;
    this.connection?.stop();
    this.connection = undefined;
    this.holdTimers.forEach((timer) => clearTimeout(timer));
    this.flushes.forEach((check) => check());
    this.options.vault.close();
  }

  /** Call when the device's connection changes, and again on returning to the foreground. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (isOnline) void this.connection?.renew();
    this.report();
  }

  /** An open trip is followed however long ago it ended. */
  setOpenTrip(tripId: string | null): void {
    this.openTripId = tripId;
    this.connection?.pull.reconcile();
  }

  view<C extends Collection>(scope: Scope<C>): View<C> {
    return this.replica.view(scope);
  }

  find<C extends Collection>(scope: Scope<C>, recordId: string): RecordOf<C> | undefined {
    return this.replica.find(scope, recordId);
  }

  show(scope: Scope): Promise<void> {
    return this.replica.show(scope);
  }

  /** Reaches back in a chat, through storage and then the server, until there are `enough` or no more can be had. */
  async showMessages(tripId: string, enough: (oldestFirst: readonly Message[]) => boolean): Promise<void> {
    const shelf = this.replica.local.shelf(chatScope(tripId));
    const suffice = (records: AnyRecord[]) => enough(records as Message[]);
    await shelf.show(suffice);
    if (shelf.isWhole || !this.connection || suffice(shelf.records())) return;
    await this.connection.history.fetchOlder(tripId).then(
      () => this.showMessages(tripId, enough),
      () => undefined,
    );
  }

  /** A message in the chat's view, or an older one that was sought. */
  findMessage(tripId: string, messageId: string): Message | undefined {
    return this.replica.findHeld(chatScope(tripId), messageId);
  }

  /** Gets hold of messages of any age, leaving the view as short as it is. Rejects while they are out of reach. */
  async seekMessages(tripId: string, ids: readonly string[]): Promise<void> {
    const shelf = this.replica.local.shelf(chatScope(tripId));
    for (let isComplete = false; !isComplete;) {
      isComplete = shelf.historyCursor === null;
      if (await shelf.seek(ids)) return;
      if (!this.connection) throw new Error('Not connected yet');
      await this.connection.history.fetchOlder(tripId);
    }
  }

  /** Takes in a record that a function returned. */
  adopt(scope: Scope, record: AnyRecord): Promise<void> {
    return this.replica.accept(scope, [record]);
  }

  /** Resolves once the changes are stored and shown. Rejects, with nothing changed, when storage is full. */
  async submit(changes: Change[]): Promise<void> {
    this.send(await this.replica.outbox.add(() => changes.map((change) => this.stamp(change))));
  }

  /** Submits a retraction or a read marker in place of whatever is waiting for its record. */
  async supersede(change: Change): Promise<void> {
    this.send(await this.replica.outbox.supersede(() => this.stamp(change)));
  }

  /** Submits a change that is sent only after `UNDO_MS`, or after a restart. */
  async hold(change: Change): Promise<void> {
    const [held] = await this.replica.outbox.add(() => [{ ...this.stamp(change), held: true }]);
    const timer = setTimeout(() => {
      this.holdTimers.delete(timer);
      void this.release((entry) => entry.key === held?.key);
    }, UNDO_MS);
    this.holdTimers.add(timer);
  }

  /** Takes back a record's held change. Resolves with false when it is too late. */
  async undo(record: RecordRef): Promise<boolean> {
    const dropped = await this.replica.outbox.drop((entry) => entry.held && isSameRecord(entry, record));
    return dropped.length > 0;
  }

  retry(tripId: string): void {
    this.send(this.replica.waiting().filter((entry) => entry.tripId === tripId));
  }

  /** Sends everything now, or one trip's part, held changes too. Resolves with false at the first failure. */
  async flush(tripId?: string): Promise<boolean> {
    const concerns = (other: string) => tripId === undefined || other === tripId;
    await this.release((entry) => concerns(entry.tripId));
    return new Promise((resolve) => {
      const check = (failedTripId?: string) => {
        const isSent = !this.replica.waiting().some((entry) => concerns(entry.tripId));
        const hasFailed = !this.connection || (failedTripId !== undefined && concerns(failedTripId));
        if (!isSent && !hasFailed) return;
        this.flushes.delete(check);
        resolve(isSent);
      };
      this.flushes.add(check);
      check();
    });
  }

  /** Clears a trip from the device, without a notice. */
  forgetTrip(tripId: string): Promise<void> {
    return this.replica.forgetTrip(tripId);
  }

  private stamp({ collection, tripId, recordId, initial, changes = {} }: Change): NewEntry {
    const record = this.find({ collection, tripId }, recordId);
    // An edit has seen whatever its author's earlier ones saw, or a clock that jumped could let those beat it.
    const earlier = this.replica.outbox.entries.findLast(
      (entry) => entry.recordId === recordId && entry.collection === collection,
    );
    const seen = Math.max(record && 'updatedAt' in record ? record.updatedAt : 0, earlier?.seen ?? 0);
    return {
      collection,
      tripId,
      recordId,
      initial: initial ?? null,
      changes,
      at: this.clock.now(),
      seen,
      held: false,
    };
  }

  private async release(isDue: (entry: Entry) => boolean): Promise<void> {
    await this.replica.outbox.release(isDue);
    this.send(this.replica.waiting().filter(isDue));
  }

  private send(entries: Entry[]): void {
    this.connection?.push.wake(entries);
    this.report();
  }

  private report(failedTripId?: string): void {
    if (this.isStopped) return;
    const waiting = this.replica.waiting().map((entry) => {
      const { collection, tripId, recordId, held } = entry;
      const isStalled = this.isOnline && !held && (this.connection?.push.isStalled(entry) ?? false);
      return {
        collection,
        tripId,
        recordId,
        held,
        isNewMessage: isNewMessage(entry),
        isStalled,
      };
    });
    this.options.onStatus({ isOnline: this.isOnline, waiting });
    this.flushes.forEach((check) => check(failedTripId));
  }
}
