import { DAY_MS, maxCount, type Member, Refusal, tooManyTrips, type Trip } from '@wayhuddle/domain';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { collection, inTrip, keptFor, nextRev, profileDoc, synced } from './documents';
import { accountIn } from './profiles';
import { type Roster, updateRoster } from './trips';

/** Stands in when a trip reaches the server ahead of its member's name. */
const UNNAMED = 'New member';

export const memberDoc = (tripId: string, userId: string) => inTrip(tripId, 'members').doc(userId);

/**
 * The name under which a person enters one more trip, or a refusal if they may not.
 * It reads and then writes, so it comes between the transaction's other reads and its other writes.
 */
export async function admit(transaction: Transaction, userId: string): Promise<string> {
  // One person's admissions take turns on this document, so their trips can be counted without being locked.
  const turn = collection('rateLimits').doc(`admissions_${userId}`);
  const [profileSnapshot] = await transaction.getAll(profileDoc(userId), turn);
  transaction.set(turn, keptFor(DAY_MS));

  const profile = accountIn(profileSnapshot);
  if (profile.closing) {
    throw new Refusal('invalid', 'Your account is partly deleted. Finish deleting it in Settings.');
  }
  const trips = await collection('trips').where('memberIds', 'array-contains', userId).count().get();
  if (trips.data().count >= maxCount.trips) throw tooManyTrips();
  return profile.displayName ?? UNNAMED;
}

export function createMembership(
  transaction: Transaction,
  tripId: string,
  userId: string,
  role: Member['role'],
) {
  const now = FieldValue.serverTimestamp();
  // Starting `rev` at the time lets a rejoin outrank the earlier membership that devices may still hold.
  transaction.set(memberDoc(tripId, userId), {
    role,
    joinedAt: now,
    lastReadAt: now,
    rev: Date.now(),
    ...synced,
  });
}

export function setRole(transaction: Transaction, tripId: string, userId: string, role: Member['role']) {
  transaction.update(memberDoc(tripId, userId), { role, ...nextRev, ...synced });
}

export function endMembership(transaction: Transaction, trip: Trip, userId: string, also?: Partial<Roster>) {
  transaction.delete(memberDoc(trip.id, userId));
  updateRoster(transaction, trip, { ...also, memberIds: trip.memberIds.filter((id) => id !== userId) });
}
