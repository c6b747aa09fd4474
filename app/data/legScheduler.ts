import {
  hopBetween,
  type LegKnowledge,
  Refusal,
  type RouteHop,
  type Slot,
  type Stop,
} from '@wayhuddle/domain';
import pTimeout from 'p-timeout';

/** Whoever waits for a place or a travel time hears within ten seconds that there is none. */
export const PATIENCE = { milliseconds: 9000 };

const AT_ONCE = 3;
/** This many failures in a row mean that the router is down, and not that one pair is at fault. */
const OUTAGE_STREAK = 3;
const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 120_000;

interface LegWorld {
  /** Empty until it is known which legs are stored. */
  schedule(): readonly Slot[];
  isStored(legId: string): boolean;
  isOnline(): boolean;
  /** Resolves once the answer is stored. */
  ask(route: RouteHop, afresh: boolean): Promise<void>;
  random(): number;
  /** What `requestFor` returns may have changed. */
  onChange(): void;
}

type DatedRoute = RouteHop & { dayMs: number };

/**
 * Asks for a trip's missing legs, a few at a time and the days in sight first. A pair that fails rests, longer each
 * time. While the router is down, every missing leg counts as failed, and one request now and then tests it.
 */
export class LegScheduler {
  private readonly pairs = new WeakMap<Stop, { previous?: Stop; route?: DatedRoute }>();
  private readonly inFlight = new Set<string>();
  private readonly retrying = new Set<string>();
  private readonly failures = new Map<string, number>();
  private readonly rests = new Map<string, ReturnType<typeof setTimeout>>();
  private pause: ReturnType<typeof setTimeout> | undefined;
  private pauseCount = 0;
  private failureStreak = 0;
  private dayInSightMs = 0;
  private isStopped = false;

  constructor(private readonly world: LegWorld) {}

  requestFor(legId: string): LegKnowledge['request'] {
    if (this.retrying.has(legId)) return 'retrying';
    return this.isRouterDown || this.failures.has(legId) ? 'failed' : undefined;
  }

  lookAt(day: string): void {
    this.dayInSightMs = Date.parse(day);
  }

  /** Call when the stops or the stored legs have changed. */
  wake(): void {
    const room = (this.isRouterDown ? 1 : AT_ONCE) - this.inFlight.size;
    if (room <= 0 || this.pause !== undefined || !this.canAsk) return;

    const missing = this.routes().filter(({ legId }) => !this.world.isStored(legId));
    // With nothing left to ask for, no request would ever show that an outage is over.
    if (missing.length === 0) return this.forgetFailures();

    // In an outage the least tried go first, or a few bad pairs could keep it from ever ending.
    const tries = ({ legId }: DatedRoute) => (this.isRouterDown ? (this.failures.get(legId) ?? 0) : 0);
    // The day in sight is at the top of the screen, so those after it are in sight too.
    const distance = ({ dayMs }: DatedRoute) =>
      (dayMs - this.dayInSightMs) * (dayMs < this.dayInSightMs ? -4 : 1);
    missing
      .filter(({ legId }) => !this.inFlight.has(legId) && !this.rests.has(legId))
      .sort((a, b) => tries(a) - tries(b) || distance(a) - distance(b))
      .slice(0, room)
      .forEach((route) => void this.request(route, false));
  }

  /** Asks at once, and past a stored "no route". */
  retry(legId: string): void {
    const route = this.routes().find((each) => each.legId === legId);
    if (!route || !this.canAsk) return;
    this.retrying.add(legId);
    if (!this.inFlight.has(legId)) void this.request(route, true);
    this.world.onChange();
  }

  /** Call on reconnecting: what failed before says nothing about the router. */
  startOver(): void {
    this.forgetFailures();
    this.world.onChange();
    this.wake();
  }

  stop(): void {
    this.isStopped = true;
    this.forgetFailures();
  }

  private get isRouterDown(): boolean {
    return this.failureStreak >= OUTAGE_STREAK;
  }

  private get canAsk(): boolean {
    return !this.isStopped && this.world.isOnline();
  }

  private routes(): DatedRoute[] {
    return this.world.schedule().flatMap((slot) => this.routeTo(slot) ?? []);
  }

  /** Worked out once for a pair, so that a change to one stop costs only the pairs around it. */
  private routeTo({ previous, stop }: Slot): DatedRoute | undefined {
    const known = this.pairs.get(stop);
    if (known && known.previous === previous) return known.route;
    const hop = hopBetween(previous, stop);
    const route = hop.kind === 'route' ? { ...hop, dayMs: Date.parse(stop.date) } : undefined;
    this.pairs.set(stop, { previous, route });
    return route;
  }

  private async request(route: RouteHop, afresh: boolean): Promise<void> {
    const { legId } = route;
    this.inFlight.add(legId);
    try {
      await pTimeout(this.world.ask(route, afresh), PATIENCE);
      // Counting this as a success would ask for the same leg again without end.
      if (!this.world.isStored(legId)) throw new Error('The answer held no leg');
      this.failures.delete(legId);
      this.endOutage();
    } catch (error) {
      if (this.canAsk) this.backOff(legId, error);
    }
    this.inFlight.delete(legId);
    this.retrying.delete(legId);
    this.world.onChange();
    this.wake();
  }

  private backOff(legId: string, error: unknown): void {
    const tries = (this.failures.get(legId) ?? 0) + 1;
    this.failures.set(legId, tries);
    clearTimeout(this.rests.get(legId));
    this.rests.set(
      legId,
      this.wakeAfter(this.waitFor(tries), () => this.rests.delete(legId)),
    );

    const imposedMs = error instanceof Refusal ? (error.retryAfterSec ?? 0) * 1000 : 0;
    this.failureStreak += imposedMs > 0 ? OUTAGE_STREAK : 1;
    if (!this.isRouterDown || this.pause !== undefined) return;
    this.pauseCount += 1;
    this.pause = this.wakeAfter(Math.max(imposedMs, this.waitFor(this.pauseCount)), () => {
      this.pause = undefined;
    });
  }

  /** Spread at random, so that a group's phones do not all come back together. */
  private waitFor(tries: number): number {
    return Math.min(FIRST_WAIT_MS * 2 ** (tries - 1), LONGEST_WAIT_MS) * (1 + this.world.random() / 2);
  }

  private wakeAfter(milliseconds: number, release: () => void) {
    return setTimeout(() => {
      release();
      this.wake();
    }, milliseconds);
  }

  private endOutage(): void {
    clearTimeout(this.pause);
    this.pause = undefined;
    this.pauseCount = 0;
    this.failureStreak = 0;
  }

  private forgetFailures(): void {
    this.endOutage();
    this.rests.forEach((timer) => clearTimeout(timer));
    this.rests.clear();
    this.failures.clear();
  }
}
