import type { CallInput, CallName } from '@wayhuddle/domain';
import { pathOf, type Remote, type Snapshot } from '../../app/sync/ports';
import type { Dice } from './dice';
import { denial, type Document, type Server, snapshotOf } from './server';

/** A `deaf` link lands requests and loses their answers. A `slow` one lands or answers them after any time-out. */
export type LinkState = 'open' | 'cut' | 'stalled' | 'deaf' | 'slow';

export const after = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));
export const never = () => new Promise<never>(() => undefined);

const unavailable = new Error('unavailable');
const asDenial = (error: Error) => (error === denial ? ('denied' as const) : Promise.reject(error));

/** One device's way to the server. */
export class Network {
  private state: LinkState = 'open';
  private readonly interrupted = new Set<() => void>();

  constructor(
    private readonly server: Server,
    private readonly dice: Dice,
    private readonly userId: string,
  ) {}

  set(state: LinkState) {
    this.state = state;
    // Left alone, a phone's listeners take their time to resume.
    for (const resume of this.interrupted) setTimeout(resume, this.dice.below(30_000));
    this.interrupted.clear();
  }

  /** For one run of the app. What a killed run has sent can still land. */
  remote(isAlive = () => true): Remote {
    const { server, userId } = this;
    const request = <Result>(commit: (time: number) => Result | Promise<Result>) =>
      isAlive() ? this.request(commit).finally(() => (isAlive() ? undefined : never())) : never();
    return {
      call: (name, input) =>
        request(
          async (time) => ({ ...(await this.call(name, input, time)), serverTime: Date.now() }) as never,
        ),
      createMessages: (tripId, messages) =>
        request((time) => server.createMessages(userId, tripId, messages, time)).catch(asDenial),
      read: (scope, ids) => request(() => server.read(userId, scope, ids)).catch(asDenial),
      update: (scope, id, change) =>
        request(() => server.read(userId, scope, [id]))
          .then(async ([current]) => {
            const next = change(current);
            if (next && next !== current) await request((time) => server.write(userId, scope, next, time));
            return next;
          })
          .catch(asDenial),
      olderMessages: (tripId, before, count) =>
        request(() => server.olderMessages(userId, tripId, before, count)),
      listen: this.listen,
      reconnect: () => after(1),
    };
  }

  /** A trip's id serves as its invite code. */
  private call(name: CallName, input: unknown, time: number) {
    const { server, userId } = this;
    if (name === 'applyEdits') return server.applyEdits(input as CallInput<'applyEdits'>, time);
    if (name === 'createTrip') return server.createTrip(input as CallInput<'createTrip'>);
    if (name === 'joinTrip') return server.join(userId, (input as CallInput<'joinTrip'>).code);
    return server.leave(userId, (input as CallInput<'leaveTrip'>).tripId);
  }

  private delay() {
    return 1 + this.dice.below(this.state === 'slow' && this.dice.chance(0.4) ? 40_000 : 150);
  }

  private get hears() {
    return this.state === 'open' || this.state === 'slow';
  }

  private async request<Result>(commit: (time: number) => Result | Promise<Result>): Promise<Result> {
    const fail = () =>
      this.state === 'cut' || this.dice.chance(0.3) ? Promise.reject(unavailable) : never();
    if (this.state === 'cut' || this.state === 'stalled') return fail();
    const wayThere = this.delay();
    const time = Date.now() + wayThere;
    await after(wayThere + this.delay());
    try {
      return await commit(time);
    } finally {
      await after(this.delay());
      if (!this.hears) await fail();
    }
  }

  private readonly listen: Remote['listen'] = (scope, since, onSnapshot, onError) => {
    const { server, userId } = this;
    const watchers = server.watchers.get(pathOf(scope)) ?? new Set();
    server.watchers.set(pathOf(scope), watchers);
    const changed = new Map<string, Document>();
    let isFirst = true;
    let isDue = false;
    let isStreaming = false;

    const take = (): Snapshot => {
      const changes = [...changed.values()];
      changed.clear();
      return isFirst || since === null ? server.query(userId, scope, since) : snapshotOf(changes);
    };
    const stream = async () => {
      isStreaming = true;
      // Lets the commit finish, so that its writes share a snapshot.
      await Promise.resolve();
      for (; isDue && watchers.has(watcher); isFirst = false) {
        isDue = false;
        const snapshot = server.mayRead(userId, scope) ? take() : undefined;
        // Someone who is removed while listening is told nothing.
        if (!snapshot && !isFirst) break;
        await after(this.delay());
        while (!this.hears && watchers.has(watcher))
          await new Promise<void>((go) => this.interrupted.add(go));
        if (!watchers.has(watcher)) break;
        if (snapshot && !(this.state === 'slow' && this.dice.chance(0.1))) onSnapshot(snapshot);
        else if (watchers.delete(watcher)) onError(unavailable);
      }
      isStreaming = false;
    };
    const watcher = (document?: Document) => {
      if (document && document.syncedAt > (since ?? Infinity)) changed.set(document.record.id, document);
      isDue = true;
      if (!isStreaming) void stream();
    };
    const onRejoin = () => changed.size > 0 && watcher();

    watchers.add(watcher);
    server.onJoin.add(onRejoin);
    watcher();
    return () => {
      watchers.delete(watcher);
      server.onJoin.delete(onRejoin);
    };
  };
}
