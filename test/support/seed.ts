import { randomInt } from 'node:crypto';
import type { Profile, RecordOf, Trip, TripCollection } from '@wayhuddle/domain';
import { connectAdmin } from '../../dev/seed/admin';
import { at } from '../../dev/seed/defaults';
import { fromDocument } from '../../dev/seed/documents';
import { createSeeder } from '../../dev/seed/seeder';
import type { LandmarkName } from '../../dev/stand-ins/landmarks';
import { backend } from './backend';

export { at, newEmail, newId } from '../../dev/seed/defaults';

export const admin = connectAdmin(backend);
export const seed = createSeeder(admin);

/** Like `at`, but up to 100 m away, so that `match` picks this place's requests out of the router's log. */
export function near(landmark: LandmarkName) {
  const place = at(landmark);
  const shifted = (degrees: number) => (degrees + randomInt(1, 700) / 1e6).toFixed(6);
  const [lat, lng] = [shifted(place.lat), shifted(place.lng)];
  return { ...place, lat: Number(lat), lng: Number(lng), match: `${lng},${lat}` };
}

async function document(path: string) {
  const snapshot = await admin.db.doc(path).get();
  return snapshot.exists ? fromDocument(snapshot) : undefined;
}

/** What the server holds now, with times in milliseconds. */
export const stored = {
  document,
  profile: (user: { id: string }) => document(`users/${user.id}`) as Promise<Profile | undefined>,
  trip: (trip: { id: string }) => document(`trips/${trip.id}`) as Promise<Trip | undefined>,

  async tripsOf(user: { id: string }) {
    const { docs } = await admin.db.collection('trips').where('memberIds', 'array-contains', user.id).get();
    return docs.map(fromDocument) as Trip[];
  },

  /** Deleted records are among them, in no particular order. */
  async records<C extends TripCollection>(trip: { id: string }, collection: C) {
    const { docs } = await admin.db.collection(`trips/${trip.id}/${collection}`).get();
    return docs.map(fromDocument) as RecordOf<C>[];
  },
};
