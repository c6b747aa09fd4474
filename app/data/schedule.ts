import { scheduleOf, type Slot, type Trip } from '@wayhuddle/domain';
import { tripsScope } from '../sync/ports';
import type { View } from '../sync/replica';
import { account, accountIfAny } from './runtime';
import { useViewOf } from './views';

const schedules = new WeakMap<View<'stops'>, readonly Slot[]>();

function scheduleIn(view: View<'stops'>): readonly Slot[] {
  const schedule = schedules.get(view) ?? scheduleOf(view.records);
  schedules.set(view, schedule);
  return schedule;
}

/** A trip's stops in order, sorted once for all who read them. */
export const useSchedule = (tripId: string): readonly Slot[] => useViewOf('stops', tripId, scheduleIn);

export const tripSchedule = (tripId: string): readonly Slot[] =>
  scheduleIn(account().engine.view({ collection: 'stops', tripId }));

/** There is no trip while the screens of one that has left the device are closing. */
export function tripAndSchedule(tripId: string): { trip: Trip | undefined; schedule: readonly Slot[] } {
  const trip = accountIfAny()?.engine.find(tripsScope, tripId);
  return { trip, schedule: trip ? tripSchedule(tripId) : [] };
}
