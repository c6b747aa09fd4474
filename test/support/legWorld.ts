import { hopBetween, type Leg, type RouteHop, scheduleOf, type Stop, travelOf } from '@wayhuddle/domain';
import { LegScheduler } from '../../app/data/legScheduler';
import { leg } from './stops';

export interface LegRequest {
  route: RouteHop;
  afresh: boolean;
  /** The stops as they were when it was made. */
  stops: Stop[];
  /** Null means that there is no route. */
  answer(seconds: number | null): void;
  fail(error?: Error): void;
}

/** The real scheduler on a device whose server answers only when the test says so. It needs Jest's fake timers. */
export function legWorld(firstStops: Stop[]) {
  let stops = firstStops;
  let schedule = scheduleOf(stops);
  let isOnline = true;
  const legs = new Map<string, Leg>();
  const requests: LegRequest[] = [];
  const open = new Set<LegRequest>();

  const scheduler = new LegScheduler({
    schedule: () => schedule,
    isStored: (legId) => legs.has(legId),
    isOnline: () => isOnline,
    random: () => 0,
    onChange: () => undefined,
    ask: (route, afresh) =>
      new Promise((resolve, reject) => {
        const request: LegRequest = {
          route,
          afresh,
          stops,
          answer(seconds) {
            open.delete(request);
            legs.set(route.legId, leg(seconds));
            resolve();
          },
          fail(error = new Error('The router gave no answer')) {
            open.delete(request);
            reject(error);
          },
        };
        requests.push(request);
        open.add(request);
      }),
  });

  return {
    scheduler,
    requests,
    stops: () => stops,
    open: () => [...open],

    setStops(next: Stop[]) {
      [stops, schedule] = [next, scheduleOf(next)];
      scheduler.wake();
    },

    setOnline(next: boolean) {
      isOnline = next;
      if (isOnline) scheduler.startOver();
    },

    /** Lets time pass, and hands `reply` each request within a second of its being made. */
    async run(seconds: number, reply: (request: LegRequest) => void) {
      for (let second = 0; second < seconds; second += 1) {
        [...open].forEach(reply);
        await jest.advanceTimersByTimeAsync(1000);
      }
    },

    chips: () =>
      schedule.flatMap(({ previous, stop }) => {
        if (!previous) return [];
        const hop = hopBetween(previous, stop);
        const legId = hop.kind === 'route' ? hop.legId : '';
        const known = { stored: legs.get(legId), request: scheduler.requestFor(legId), isOnline };
        return { previous, stop, travel: travelOf(hop, known) };
      }),
  };
}
