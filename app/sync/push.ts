import { isShared } from '@wayhuddle/domain';
import pLimit from 'p-limit';
import { keepTrying } from './keepTrying';
import { createsTrip, type Entry } from './outbox';

/** How long a lane fails, while the device says that it is online, before its messages show as failed. */
const PATIENCE_MS = 12_000;

/** Direct writes and `applyEdits` queue apart, so that a cold or failing function never holds up the chat. */
const laneOf = ({ tripId, collection }: Entry) => `${tripId}/${isShared(collection) ? 'edits' : 'direct'}`;

class Lane {
  readonly oneAtATime = pLimit(1);
  stop: () => void = () => undefined;
  hasFailed = false;
  isStalled = false;
}

interface PushPorts {
  /** Released entries that are not known to have landed. */
  unsent(): Entry[];
  /** Sends and settles the head of a lane. */
  deliver(lane: [Entry, ...Entry[]]): Promise<void>;
  isOnline(): boolean;
  failed(tripId: string): void;
  /** A request got through where the last one failed, or where the device claimed to be offline. */
  recovered(): void;
}

/** Drains the outbox, with one request in flight on each lane. It never gives up, whatever the device claims. */
export class Push {
  private readonly lanes = new Map<string, Lane>();

  constructor(private readonly ports: PushPorts) {}

  isStalled(entry: Entry): boolean {
    return this.lanes.get(laneOf(entry))?.isStalled ?? false;
  }

  /** Tries the lanes of these entries now, with fresh patience. */
  wake(entries: readonly Entry[]): void {
    for (const [name, { tripId }] of new Map(entries.map((entry) => [laneOf(entry), entry]))) {
      const lane = this.lanes.get(name) ?? new Lane();
      this.lanes.set(name, lane);
      lane.stop();
      lane.isStalled = false;
      const startedAt = performance.now();
      lane.stop = keepTrying(
        (signal) => lane.oneAtATime(() => this.drain(name, lane, signal)),
        () => {
          lane.isStalled = this.ports.isOnline() && performance.now() - startedAt >= PATIENCE_MS;
          this.ports.failed(tripId);
        },
      );
    }
  }

  /** For a new connection: what failed on the old one says nothing about it. */
  restart(): void {
    for (const lane of this.lanes.values()) lane.hasFailed = false;
    this.wake(this.ports.unsent());
  }

  stop(): void {
    for (const lane of this.lanes.values()) lane.stop();
  }

  private async drain(name: string, lane: Lane, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const unsent = this.ports.unsent();
      const [first, ...rest] = unsent.filter((entry) => laneOf(entry) === name);
      const creation = unsent.find((entry) => createsTrip(entry) && entry.tripId === first?.tripId);
      if (!first || (creation && creation !== first)) return;

      const wasOnline = this.ports.isOnline();
      await this.ports.deliver([first, ...rest]).catch((error: unknown) => {
        lane.hasFailed = true;
        throw error;
      });
      if (lane.hasFailed || !(wasOnline || this.ports.isOnline())) this.ports.recovered();
      if (creation) this.wake(this.ports.unsent().filter(({ tripId }) => tripId === creation.tripId));
    }
  }
}
