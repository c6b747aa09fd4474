import type { Profile, RecordOf, Trip, TripCollection } from '@wayhuddle/domain';
import { connectAdmin } from '../../dev/seed/admin';
import { fromDocument } from '../../dev/seed/documents';
import { createSeeder } from '../../dev/seed/seeder';
import { backend } from './backend';

export { at, newEmail, newId } from '../../dev/seed/defaults';

export const admin = connectAdmin(backend);
export const seed = createSeeder(admin);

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
