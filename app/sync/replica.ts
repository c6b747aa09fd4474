import { type AnyRecord, type Collection, isShared, type RecordOf, tripCollections } from '@wayhuddle/domain';
import pLimit from 'p-limit';
import { LocalCopy } from './localCopy';
import type { Notice } from './notices';
import { createsTrip, type Entry, isSameRecord, Outbox } from './outbox';
import { applyEntry, overlay } from './overlay';
import { pathOf, profileScope, type Scope, tripsScope } from './ports';
import type { Outcome } from './send';
import type { ShelfEvents } from './shelf';
import type { Vault } from './vault';

export interface View<C extends Collection = Collection> {
  records: readonly RecordOf<C>[];
  /** `unread` until it is read from storage; `unfetched` while the server's copy has not arrived, or was damaged. */
  state: 'unread' | 'unfetched' | 'ready';
  /** False for a chat with older messages still in storage or on the server. */
  isWhole: boolean;
}

interface ReplicaEvents extends ShelfEvents {
  outboxChanged(): void;
  notice(notice: Notice): void;
}

/** Whether an entry can be sent again after later ones. Any other write could undo them. */
const isRepeatable = (entry: Entry) =>
  isShared(entry.collection) || entry.collection === 'messages' || createsTrip(entry);

/** This device's data: the confirmed copy and the outbox, and what the server's answers do to them. */
export class Replica {
  readonly local: LocalCopy;
  readonly outbox: Outbox;
  /** On the server, but kept in the outbox until their records are safely in the confirmed copy. */
  private readonly landed = new WeakSet<Entry>();
  /** Landed, with their records in the confirmed copy, if only in memory. */
  private readonly confirmed = new WeakSet<Entry>();
  private readonly views = new Map<string, View>();
  private readonly oneErasure = pLimit(1);

  constructor(
    vault: Vault,
    private readonly userId: string,
    writerId: string,
    private readonly events: ReplicaEvents,
  ) {
    this.local = new LocalCopy(vault, {
      changed: (scope) => this.touch([scope]),
      outdated: (scope) => events.outdated(scope),
    });
    this.outbox = new Outbox(vault, writerId, (entries) => this.outboxChanged(entries));
  }

  async load(): Promise<void> {
    const [count] = await Promise.all([this.outbox.load(), this.show(profileScope), this.show(tripsScope)]);
    if (count > 0) this.events.notice({ type: 'damaged', count });
    this.touch([profileScope, tripsScope]);
    await this.outbox.release(() => true);
    await this.eraseLeftovers();
  }

  /** Finishes erasing trips where a kill cut that short. Only a complete list of trips can tell which they are. */
  async eraseLeftovers(): Promise<void> {
    if (this.local.shelf(tripsScope).cursor === null) return;
    for (const tripId of this.local.storedTripIds()) {
      if (!this.find(tripsScope, tripId)) await this.local.eraseTrip(tripId);
    }
  }

  /** Reads a collection from storage; of a chat, only its end. */
  show(scope: Scope): Promise<void> {
    return this.local.shelf(scope).show(scope.collection === 'messages' ? () => true : undefined);
  }

  view<C extends Collection>(scope: Scope<C>): View<C> {
    const view = this.views.get(pathOf(scope)) ?? this.buildView(scope);
    this.views.set(pathOf(scope), view);
    return view;
  }

  find<C extends Collection>(scope: Scope<C>, recordId: string): RecordOf<C> | undefined {
    return this.view(scope).records.findLast(({ id }) => id === recordId);
  }

  /** Like `find`, but also among the older messages that were sought. */
  findHeld<C extends Collection>(scope: Scope<C>, recordId: string): RecordOf<C> | undefined {
    const record = this.local.shelf(scope).held(recordId);
    const entries = this.entriesIn(scope).filter((entry) => entry.recordId === recordId);
    return overlay(scope, record ? [record] : [], entries, this.userId)[0] as RecordOf<C> | undefined;
  }

  /** Entries that the server is not known to have, held ones included. */
  waiting(): Entry[] {
    return this.outbox.entries.filter((entry) => !this.landed.has(entry));
  }

  /** Takes in records from the server. */
  async accept(scope: Scope, records: AnyRecord[]): Promise<void> {
    await this.local.shelf(scope).put(records);
    await this.settleEchoes(scope, records);
  }

  /** A message that comes back from the server is sent, whether or not its acknowledgement did. */
  async settleEchoes(scope: Scope, records: AnyRecord[]): Promise<void> {
    if (scope.collection !== 'messages') return;
    const arrived = new Map(records.map((record) => [record.id, record]));
    const echoed = this.entriesIn(scope).filter((entry) => {
      const record = arrived.get(entry.recordId);
      return record && applyEntry(record, entry, this.userId) === record;
    });
    await this.finish(echoed);
  }

  /** Stores the returned records, and only then drops their entries. */
  async settle(outcomes: Outcome[]): Promise<void> {
    const current = outcomes
      .filter(({ entry }) => this.outbox.entries.includes(entry))
      .map((outcome) => (this.isEarly(outcome.entry) ? { ...outcome, record: undefined } : outcome));
    for (const scope of new Map(current.map(({ entry }) => [entry.collection, entry])).values()) {
      if (createsTrip(scope)) await this.markEmpty(scope.tripId);
      const inScope = current.filter(({ entry }) => entry.collection === scope.collection);
      await this.local.shelf(scope).put(inScope.flatMap(({ record }) => record ?? []));
    }

    const accepted = current.filter(({ refusal }) => !refusal);
    for (const { entry } of accepted) this.landed.add(entry);
    await this.rollBack(current);
    const awaitsEcho = ({ entry, record }: Outcome) => entry.collection === 'messages' && !record;
    await this.finish(accepted.filter((outcome) => !awaitsEcho(outcome)).map(({ entry }) => entry));
    this.events.outboxChanged();
  }

  /** Clears a trip that the user was shut out of, and says so. */
  loseTrip(tripId: string): Promise<void> {
    return this.forgetTrip(tripId, () => {
      const trip = this.find(tripsScope, tripId);
      const entries = this.waiting().filter((entry) => entry.tripId === tripId);
      if (trip || entries.length > 0) this.events.notice({ type: 'trip-lost', tripId, trip, entries });
    });
  }

  forgetTrip(tripId: string, tell?: () => void): Promise<void> {
    return this.oneErasure(async () => {
      await this.outbox.drop((entry) => entry.tripId === tripId, tell);
      await this.local.eraseTrip(tripId);
      // A snapshot on its way may still list the trip, or the trip may have been joined again.
      this.events.outdated(tripsScope);
      this.touch(tripCollections.map((collection) => ({ collection, tripId })));
    });
  }

  private async rollBack(outcomes: Outcome[]): Promise<void> {
    // A notice holds the record as it was typed, even where no screen has read its collection yet.
    for (const { entry, refusal } of outcomes) if (refusal) await this.show(entry);
    const doomed = new Set<Entry>();
    for (const { entry, refusal } of outcomes) {
      if (!refusal || doomed.has(entry)) continue;
      // Later changes to a record, or a trip, that was never created go with it, under the one notice.
      const dependents = this.outbox.entries.filter((other) => {
        if (other.sequence <= entry.sequence || !entry.initial) return false;
        return createsTrip(entry)
          ? other.tripId === entry.tripId
          : !other.initial && isSameRecord(other, entry);
      });
      const draft = this.find(entry, entry.recordId);
      this.events.notice({ type: 'refused', entries: [entry, ...dependents], draft, reason: refusal });
      for (const each of [entry, ...dependents]) doomed.add(each);
    }
    await this.outbox.drop((entry) => doomed.has(entry));
  }

  /**
   * A new message that a request returned is left to its echo if it would show above an earlier one that still awaits its own,
   * or be stored in a chat that its first page is about to replace.
   */
  private isEarly(entry: Entry): boolean {
    if (entry.collection !== 'messages') return false;
    const shown = this.find(entry, entry.recordId);
    if (shown ? shown.rev > 0 : !entry.initial) return false;
    const isAhead = (other: Entry) => other.sequence < entry.sequence && this.landed.has(other);
    return this.local.shelf(entry).cursor === null || this.entriesIn(entry).some(isAhead);
  }

  /** An entry whose record could not be stored stays, so that a restart still shows the change. */
  private async finish(entries: Entry[]): Promise<void> {
    if (entries.length === 0) return;
    for (const entry of entries) {
      this.landed.add(entry);
      this.confirmed.add(entry);
    }
    const unstored = entries.filter((entry) => isRepeatable(entry) && !this.local.shelf(entry).isWritable);
    await this.outbox.drop((entry) => entries.includes(entry) && !unstored.includes(entry));
    if (unstored.length > 0) this.outboxChanged(unstored);
  }

  private outboxChanged(entries: readonly Entry[]): void {
    this.events.outboxChanged();
    this.touch(entries);
  }

  /** A new trip has nothing to wait for, so its tabs must not show as loading. */
  private async markEmpty(tripId: string): Promise<void> {
    await Promise.all(
      tripCollections.map((collection) => this.local.shelf({ collection, tripId }).advance(0)),
    );
  }

  private entriesIn(scope: Scope): Entry[] {
    const path = pathOf(scope);
    return this.outbox.entries.filter((entry) => pathOf(entry) === path && !this.confirmed.has(entry));
  }

  private buildView(scope: Scope): View {
    const shelf = this.local.shelf(scope);
    if (!shelf.isShown) return { records: [], state: 'unread', isWhole: false };
    const isNewTrip = this.outbox.entries.some(
      (entry) => createsTrip(entry) && entry.tripId === scope.tripId,
    );
    return {
      records: overlay(scope, shelf.records(), this.entriesIn(scope), this.userId),
      state: shelf.cursor === null && !isNewTrip ? 'unfetched' : 'ready',
      isWhole: shelf.isWhole,
    };
  }

  private touch(scopes: readonly Scope[]): void {
    const byPath = new Map(scopes.map((scope) => [pathOf(scope), scope]));
    for (const path of byPath.keys()) this.views.delete(path);
    for (const scope of byPath.values()) this.events.changed(scope);
  }
}
