import { Refusal, type Trip } from '@wayhuddle/domain';
import { type DocumentSnapshot, FieldPath, type Transaction } from 'firebase-admin/firestore';
import { collection, nextRev, recordIn, tripDoc } from './documents';

/** Undefined for a trip that never existed or was deleted. */
export function tripIn(snapshot?: DocumentSnapshot): Trip | undefined {
  const trip = recordIn<'trips'>(snapshot);
  return trip?.deleted ? undefined : trip;
}

export const readTrip = async (transaction: Transaction, tripId: string) =>
  tripIn(await transaction.get(tripDoc(tripId)));

export function asMember(trip: Trip | undefined, userId: string): Trip {
  if (trip?.memberIds.includes(userId)) return trip;
  throw new Refusal('not-member', 'You are no longer a member of this trip.');
}

export function requireOwner(trip: Trip, userId: string): void {
  if (trip.ownerId !== userId) throw new Refusal('not-owner', 'Only the owner of the trip can do that.');
}

/** The trips that a person is in or has been in. */
export async function tripIdsNaming(userId: string): Promise<string[]> {
  const trips = await collection('trips').orderBy(new FieldPath('people', userId)).select().get();
  return trips.docs.map(({ id }) => id);
}

/** The query takes no lock: a code made meanwhile is a new one, and `joinTrip` checks that its trip lives. */
export async function revokeInvites(transaction: Transaction, tripId: string): Promise<void> {
  const live = collection('invites').where('tripId', '==', tripId).where('revoked', '==', false);
  for (const { ref } of (await live.get()).docs) transaction.update(ref, { revoked: true });
}

/**
 * Ends everyone's access at once, and leaves the records to `purgeDeletedTrip`.
 * The emptied document stays, so that a replayed `createTrip` cannot revive the trip.
 */
export async function emptyTrip(transaction: Transaction, trip: Trip): Promise<void> {
  await revokeInvites(transaction, trip.id);
  transaction.set(tripDoc(trip.id), { deleted: true, memberIds: [], people: {}, rev: trip.rev + 1 });
}

export type Roster = Pick<Trip, 'ownerId' | 'memberIds' | 'people'>;

/** The server's only kind of change to a live trip. `updatedAt` and `fieldTimes` belong to the owner's edits. */
export function updateRoster(transaction: Transaction, trip: Trip, changes: Partial<Roster>): Trip {
  transaction.update(tripDoc(trip.id), { ...changes, ...nextRev });
  return { ...trip, ...changes, rev: trip.rev + 1 };
}
