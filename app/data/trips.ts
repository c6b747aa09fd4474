import {
  addDays,
  changesBetween,
  maxCount,
  tooManyTrips,
  type Trip,
  tripCollections,
  type TripDetails,
  tripSchema,
} from '@wayhuddle/domain';
import { useState } from 'react';
import { whenIdle } from '../components/whenIdle';
import { newId } from '../services/ids';
import { pathOf, profileScope, tripsScope } from '../sync/ports';
import type { View } from '../sync/replica';
import { orStorageFull } from './errors';
import { whileGivingUp } from './notices';
import { updateRecords } from './records';
import { account, accountIfAny } from './runtime';
import { callServer } from './server';
import { useViews } from './stores';
import { useView, useViewOf, withoutDeleted } from './views';

export const useTrips = (): View<'trips'> => useView('trips', '');

export const watchTrips = (onChange: (trips: readonly Trip[]) => void): (() => void) =>
  useViews.subscribe((views, earlier) => {
    const view = views[pathOf(tripsScope)];
    if (view && view !== earlier[pathOf(tripsScope)]) onChange(view.records as Trip[]);
  });

export const useTripIfAny = (tripId: string | undefined): Trip | undefined =>
  useViewOf('trips', '', ({ records }) => records.find(({ id }) => id === tripId));

/** Keeps the last version of a trip that is lost, for as long as its screens take to close. */
export function useTrip(tripId: string): Trip {
  const trip = useTripIfAny(tripId);
  const [lastSeen, setLastSeen] = useState(trip);
  if (trip && trip !== lastSeen) setLastSeen(trip);
  const shown = trip ?? lastSeen;
  if (!shown) throw new Error('A screen was opened for a trip that is not on this device');
  return shown;
}

/** Follows the trip on screen, and reads its other tabs from storage before they are asked for. */
export async function setOpenTrip(tripId: string | null): Promise<void> {
  const engine = accountIfAny()?.engine;
  await whenIdle();
  engine?.setOpenTrip(tripId);
  if (!tripId) return;
  for (const collection of tripCollections) {
    await engine?.show({ collection, tripId });
    await whenIdle();
  }
}

/** Works offline. Resolves with the new trip's id. */
export async function createTrip(details: TripDetails): Promise<string> {
  const { engine, userId } = account();
  if (engine.view(tripsScope).records.length >= maxCount.trips) throw tooManyTrips();
  const tripId = newId();
  const initial: Omit<Trip, 'id' | 'rev' | 'updatedAt' | 'fieldTimes'> = {
    ...details,
    formerRates: {},
    ownerId: userId,
    memberIds: [userId],
    people: { [userId]: engine.find(profileScope, userId)?.displayName ?? '' },
    deleted: false,
    createdAt: engine.clock.now(),
  };
  await orStorageFull(engine.submit([{ collection: 'trips', tripId, recordId: tripId, initial }]));
  return tripId;
}

export async function updateTrip(
  before: Trip,
  after: TripDetails & Pick<Trip, 'formerRates'>,
): Promise<void> {
  const changes = changesBetween('trips', before, after);
  if (Object.keys(changes).length === 0) return;
  await orStorageFull(
    account().engine.submit([{ collection: 'trips', tripId: before.id, recordId: before.id, changes }]),
  );
}

export function moveStops(tripId: string, days: number): Promise<void> {
  const { records } = withoutDeleted(account().engine.view({ collection: 'stops', tripId }));
  const moves = records.map((stop) => ({ before: stop, after: { date: addDays(stop.date, days) } }));
  return updateRecords('stops', tripId, moves);
}

/** Resolves with the trip's id. */
export async function joinTrip(code: string): Promise<string> {
  const { trip } = await callServer('joinTrip', { code });
  await account().engine.adopt(tripsScope, tripSchema.parse(trip));
  return trip.id;
}

export function giveUpTrip(how: 'leaveTrip' | 'deleteTrip', tripId: string): Promise<void> {
  return whileGivingUp([tripId], async () => {
    await callServer(how, { tripId });
    await account().engine.forgetTrip(tripId);
  });
}
