import type { Trip } from '@wayhuddle/domain';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { recordIn, transact, tripDoc } from '../store/documents';
import { admit, createMembership } from '../store/memberships';
import { asMember, emptyTrip, readTrip, requireOwner, tripIn } from '../store/trips';
import { signedInCall } from './callable';

export const createTrip = () =>
  signedInCall('createTrip', ({ tripId, details, at }, callerId) =>
    transact(async (transaction) => {
      const existing = await transaction.get(tripDoc(tripId));
      if (existing.exists) return { trip: asMember(tripIn(existing), callerId) };

      const name = await admit(transaction, callerId);
      const now = Date.now();
      const fields: Omit<Trip, 'id' | 'createdAt'> = {
        ...details,
        formerRates: {},
        ownerId: callerId,
        memberIds: [callerId],
        people: { [callerId]: name },
        deleted: false,
        updatedAt: Math.min(at, now),
        fieldTimes: {},
        rev: 1,
      };
      transaction.create(tripDoc(tripId), { ...fields, createdAt: Timestamp.fromMillis(now) });
      createMembership(transaction, tripId, callerId, 'owner');
      return { trip: { ...fields, id: tripId, createdAt: now } };
    }),
  );

export const deleteTrip = () =>
  signedInCall('deleteTrip', ({ tripId }, callerId) =>
    transact(async (transaction) => {
      const trip = await readTrip(transaction, tripId);
      if (!trip) return {};
      requireOwner(asMember(trip, callerId), callerId);
      await emptyTrip(transaction, trip);
      return {};
    }),
  );

/** A trigger, since it is retried until it succeeds, while no device would repeat a call for a trip that is gone. */
export const purgeDeletedTrip = () =>
  onDocumentUpdated(
    { document: 'trips/{tripId}', retry: true, timeoutSeconds: 540 },
    async ({ data, params }) => {
      if (!recordIn<'trips'>(data?.after)?.deleted) return;
      for (const records of await tripDoc(params.tripId).listCollections()) {
        await getFirestore().recursiveDelete(records);
      }
    },
  );
