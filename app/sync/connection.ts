import { Refusal } from '@wayhuddle/domain';
import pLimit from 'p-limit';
import { ChatHistory } from './chatHistory';
import type { ServerClock } from './clock';
import type { Entry } from './outbox';
import type { Remote } from './ports';
import { Pull } from './pull';
import { Push } from './push';
import type { Replica } from './replica';
import { sendHead } from './send';
import { timedRemote } from './timedRemote';

interface ConnectionPorts {
  userId: string;
  replica: Replica;
  clock: ServerClock;
  isOnline: () => boolean;
  isOpen: (tripId: string) => boolean;
  failed: (tripId: string) => void;
  recovered: () => void;
}

/** Ties a replica to the server, in both directions. */
export class Connection {
  readonly remote: Remote;
  readonly push: Push;
  readonly pull: Pull;
  readonly history: ChatHistory;
  private readonly oneRenewal = pLimit(1);
  private isStopped = false;

  constructor(
    server: Remote,
    private readonly ports: ConnectionPorts,
  ) {
    const { userId, replica, clock, isOnline, isOpen, failed, recovered } = ports;
    const remote = (this.remote = timedRemote(server, clock));
    this.history = new ChatHistory(remote, replica.local, (scope, page) => replica.settleEchoes(scope, page));
    this.push = new Push({
      unsent: () => (this.isStopped ? [] : replica.waiting().filter(({ held }) => !held)),
      deliver: (lane) => this.deliver(lane),
      isOnline,
      failed,
      recovered,
    });
    this.pull = new Pull({
      remote,
      userId,
      local: replica.local,
      history: this.history,
      now: () => clock.now(),
      isInUse: (tripId) => isOpen(tripId) || replica.outbox.entries.some((entry) => entry.tripId === tripId),
      accept: (scope, records) => replica.accept(scope, records),
      loseTrip: (tripId) => replica.loseTrip(tripId),
      eraseLeftovers: () => replica.eraseLeftovers(),
    });
  }

  /** Sends what is waiting and listens afresh. Left alone, a phone's listeners take up to half a minute to resume. */
  renew(): Promise<void> {
    this.push.restart();
    return this.oneRenewal(async () => {
      this.pull.stop();
      // Without a new connection the listeners still resume, only later.
      await this.remote.reconnect().catch(() => undefined);
      if (!this.isStopped) this.pull.restart();
    });
  }

  stop(): void {
    this.isStopped = true;
    this.push.stop();
    this.pull.stop();
  }

  private async deliver(lane: [Entry, ...Entry[]]): Promise<void> {
    const { replica, userId, clock } = this.ports;
    try {
      const outcomes = await sendHead({ remote: this.remote, userId, clock }, lane);
      if (!this.isStopped) await replica.settle(outcomes);
    } catch (error) {
      if (!(error instanceof Refusal) || this.isStopped) throw error;
      // Otherwise this is old news, and the trip may have been joined again since.
      if (replica.outbox.entries.includes(lane[0])) await replica.loseTrip(lane[0].tripId);
    }
  }
}
