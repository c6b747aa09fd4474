import { addDays, isAccountCollection, localDay, MINUTE_MS, tripCollections } from '@wayhuddle/domain';
import pLimit from 'p-limit';
import type { ChatHistory } from './chatHistory';
import { keepTrying } from './keepTrying';
import type { LocalCopy } from './localCopy';
import { pathOf, profileScope, type Remote, type Scope, type Snapshot, tripsScope } from './ports';
import { isShutOut } from './send';

/** A server timestamp is the time of the request, not of the commit, so a record can appear behind the cursor. */
const OVERLAP_MS = 5 * MINUTE_MS;
const FOLLOW_DAYS_AFTER_END = 30;

const isListenedInFull = ({ collection }: Scope) =>
  isAccountCollection(collection) || collection === 'members';

interface PullPorts {
  remote: Remote;
  userId: string;
  local: LocalCopy;
  history: ChatHistory;
  now(): number;
  /** Whether a trip is open or has changes waiting. */
  isInUse(tripId: string): boolean;
  accept(scope: Scope, records: Snapshot['records']): Promise<unknown>;
  loseTrip(tripId: string): Promise<void>;
  eraseLeftovers(): Promise<void>;
}

interface Subscription {
  scope: Scope;
  /** False for a trip long past, which is brought up to date once and then left alone. */
  isLive: boolean;
  isDone: boolean;
  stop(): void;
}

/** Keeps the confirmed copy up to date, with one listener for each collection of each followed trip. */
export class Pull {
  private readonly subscriptions = new Map<string, Subscription>();

  constructor(private readonly ports: PullPorts) {}

  /** Starts and stops listeners to match the trips that the server has confirmed. */
  reconcile(): void {
    const lastEndFollowed = addDays(localDay(this.ports.now()), -FOLLOW_DAYS_AFTER_END);
    const wanted = new Map<string, { scope: Scope; isLive: boolean }>();
    const want = (scope: Scope, isLive: boolean) => wanted.set(pathOf(scope), { scope, isLive });
    want(profileScope, true);
    want(tripsScope, true);
    for (const { id: tripId, endDate } of this.ports.local.trips()) {
      const isLive = endDate >= lastEndFollowed || this.ports.isInUse(tripId);
      for (const collection of tripCollections) want({ collection, tripId }, isLive);
    }

    for (const [path, subscription] of this.subscriptions) {
      if (wanted.get(path)?.isLive === subscription.isLive) continue;
      subscription.stop();
      this.subscriptions.delete(path);
    }
    for (const [path, { scope, isLive }] of wanted) {
      if (!this.subscriptions.has(path)) this.subscribe(scope, isLive);
    }
  }

  /** Listens afresh from the current cursors. */
  restart(): void {
    for (const { scope, isLive, isDone } of this.subscriptions.values()) {
      if (!isDone) this.subscribe(scope, isLive);
    }
  }

  /** For a collection whose cursor was wound back. */
  refetch(scope: Scope): void {
    const subscription = this.subscriptions.get(pathOf(scope));
    if (subscription) this.subscribe(scope, subscription.isLive);
  }

  stop(): void {
    for (const subscription of this.subscriptions.values()) subscription.stop();
  }

  private subscribe(scope: Scope, isLive: boolean): void {
    this.subscriptions.get(pathOf(scope))?.stop();
    const stop = keepTrying(async (signal) => {
      await this.follow(scope, isLive, signal).catch(async (error: unknown) => {
        // A trip can be adopted just after the trips listener has reported it gone.
        if (scope.collection === 'members') await this.loseIfShutOut(scope.tripId, signal);
        throw error;
      });
      subscription.isDone = !signal.aborted;
    });
    const subscription: Subscription = { scope, isLive, isDone: false, stop };
    this.subscriptions.set(pathOf(scope), subscription);
  }

  private async follow(scope: Scope, isLive: boolean, signal: AbortSignal): Promise<void> {
    const { local, history } = this.ports;
    const shelf = local.shelf(scope);
    const isChat = scope.collection === 'messages';
    if (isChat && (await shelf.readCursor()) === null) await history.begin(scope.tripId, signal);
    const cursor = await shelf.readCursor();
    if (signal.aborted) return;
    if (isListenedInFull(scope)) return this.listen(scope, null, isLive, signal);
    if (!isLive && !isChat && cursor !== null) return;

    const stopFilling = isChat && isLive ? history.fill(scope.tripId) : undefined;
    await this.listen(scope, Math.max(0, (cursor ?? 0) - OVERLAP_MS), isLive, signal).finally(stopFilling);
  }

  /** Rejects when the listener fails, since a failed one stays dead. */
  private listen(scope: Scope, since: number | null, isLive: boolean, signal: AbortSignal): Promise<void> {
    const inOrder = pLimit(1);
    const listener = new AbortController();
    return new Promise((resolve, reject) => {
      const end = (error?: Error) => {
        listener.abort();
        unsubscribe();
        signal.removeEventListener('abort', finish);
        if (error) reject(error);
        else resolve();
      };
      const finish = () => end();
      const onSnapshot = (snapshot: Snapshot) =>
        void inOrder(() =>
          this.store(scope, snapshot, listener.signal).then(isLive ? undefined : finish, end),
        );
      const unsubscribe = this.ports.remote.listen(scope, since, onSnapshot, end);
      signal.addEventListener('abort', finish);
    });
  }

  private async store(scope: Scope, { records, syncedAt }: Snapshot, listener: AbortSignal): Promise<void> {
    if (listener.aborted) return;
    const { local } = this.ports;
    const shelf = local.shelf(scope);
    const isFirst = shelf.cursor === null;
    await this.ports.accept(scope, records);
    await shelf.advance(isListenedInFull(scope) ? 0 : syncedAt, listener);

    const listed = new Set(records.map(({ id }) => id));
    if (scope.collection === 'members') await shelf.remove(({ id }) => !listed.has(id));
    if (scope.collection !== 'trips') return;
    if (isFirst) await this.ports.eraseLeftovers();
    // The snapshot may predate a trip that was just created or joined, so absence alone proves nothing.
    for (const { id } of local.trips()) if (!listed.has(id)) await this.loseIfShutOut(id, listener);
  }

  private async loseIfShutOut(tripId: string, signal: AbortSignal): Promise<void> {
    if ((await isShutOut(this.ports, tripId)) && !signal.aborted) await this.ports.loseTrip(tripId);
  }
}
