import { hopBetween, type Leg, type Stop, type Travel, travelOf } from '@wayhuddle/domain';
import { useMemo } from 'react';
import { create } from 'zustand';
import { whenIdle } from '../components/whenIdle';
import { pathOf, tripsScope } from '../sync/ports';
import type { View } from '../sync/replica';
import { LegScheduler } from './legScheduler';
import { account, accountIfAny } from './runtime';
import { tripSchedule } from './schedule';
import { callServer } from './server';
import { useSyncStatus, useViews } from './stores';
import { useViewOf } from './views';

/** By trip. The state is set anew whenever a request changes, which is how chips hear of it. */
const useSchedulers = create<Partial<Record<string, LegScheduler>>>(() => ({}));

const indexes = new WeakMap<View<'legs'>, Map<string, Leg>>();

function legIn(view: View<'legs'>, legId: string): Leg | undefined {
  const index = indexes.get(view) ?? new Map(view.records.map((leg) => [leg.id, leg]));
  indexes.set(view, index);
  return index.get(legId);
}

/** Runs until the trip or the account leaves the device, whichever screen is open. */
function startScheduler(tripId: string): LegScheduler {
  const { engine } = account();
  const stops = { collection: 'stops', tripId } as const;
  const legs = { collection: 'legs', tripId } as const;
  const trip = () => (accountIfAny()?.engine === engine ? engine.find(tripsScope, tripId) : undefined);

  const scheduler = new LegScheduler({
    // The server would refuse a trip that was made offline and has not reached it yet.
    schedule: () => (trip()?.rev && engine.view(legs).state === 'ready' ? tripSchedule(tripId) : []),
    isStored: (legId) => legIn(engine.view(legs), legId) !== undefined,
    isOnline: () => useSyncStatus.getState().isOnline,
    async ask({ from, to }, afresh) {
      const { leg } = await callServer('travelTime', { tripId, from, to, afresh });
      if (leg && trip()) await engine.adopt(legs, leg);
    },
    random: () => Math.random(),
    onChange: () => useSchedulers.setState({}),
  });

  const paths = [stops, legs, tripsScope].map(pathOf);
  const stopWatchingStatus = useSyncStatus.subscribe(({ isOnline }, earlier) => {
    if (isOnline && !earlier.isOnline) scheduler.startOver();
  });
  const stopWatchingViews = useViews.subscribe((views, earlier) => {
    if (paths.every((path) => views[path] === earlier[path])) return;
    if (trip()) return void whenIdle().then(() => scheduler.wake());
    scheduler.stop();
    stopWatchingStatus();
    stopWatchingViews();
    useSchedulers.setState({ [tripId]: undefined });
  });

  useSchedulers.setState({ [tripId]: scheduler });
  void Promise.all([engine.show(legs), whenIdle()]).then(() => scheduler.wake());
  return scheduler;
}

/** Sees to it that the trip's missing legs are asked for, from this day outwards. */
export function fillInLegs(tripId: string, day: string): void {
  if (accountIfAny()) (useSchedulers.getState()[tripId] ?? startScheduler(tripId)).lookAt(day);
}

export function retryLeg(tripId: string, legId: string): void {
  useSchedulers.getState()[tripId]?.retry(legId);
}

/** The way to a stop. Only the component that shows it draws again when its leg arrives. */
export function useTravel(tripId: string, previous: Stop | undefined, stop: Stop): Travel {
  const hop = useMemo(() => hopBetween(previous, stop), [previous, stop]);
  const legId = hop.kind === 'route' ? hop.legId : undefined;
  const stored = useViewOf('legs', tripId, (view) => (legId ? legIn(view, legId) : undefined));
  const isUnread = useViewOf('legs', tripId, ({ state }) => state === 'unread');
  const request = useSchedulers((all) => (legId ? all[tripId]?.requestFor(legId) : undefined));
  // Nothing is asked for a trip that has yet to reach the server, so no failing request would end the wait.
  const isOnline = useSyncStatus(
    (status) =>
      status.isOnline && !status.waiting.some(({ recordId, isStalled }) => isStalled && recordId === tripId),
  );
  return legId && isUnread ? { kind: 'pending' } : travelOf(hop, { stored, request, isOnline });
}

/** The way to a stop, as far as it is stored on this device. */
export function storedTravel(tripId: string, previous: Stop | undefined, stop: Stop): Travel {
  const hop = hopBetween(previous, stop);
  const view = account().engine.view({ collection: 'legs', tripId });
  const stored = hop.kind === 'route' ? legIn(view, hop.legId) : undefined;
  return travelOf(hop, { stored, request: undefined, isOnline: true });
}
