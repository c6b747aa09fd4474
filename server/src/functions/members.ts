import { Refusal } from '@wayhuddle/domain';
import { transact } from '../store/documents';
import { endMembership, setRole } from '../store/memberships';
import { asMember, readTrip, requireOwner, revokeInvites, updateRoster } from '../store/trips';
import { signedInCall } from './callable';

const ownerMustTransfer = () =>
  new Refusal('owner-must-transfer', 'Make another member the owner before you leave, or delete the trip.');

export const leaveTrip = () =>
  signedInCall('leaveTrip', ({ tripId }, callerId) =>
    transact(async (transaction) => {
      const trip = await readTrip(transaction, tripId);
      if (trip?.ownerId === callerId) throw ownerMustTransfer();
      if (trip?.memberIds.includes(callerId)) endMembership(transaction, trip, callerId);
      return {};
    }),
  );

export const removeMember = () =>
  signedInCall('removeMember', ({ tripId, userId }, callerId) =>
    transact(async (transaction) => {
      const trip = asMember(await readTrip(transaction, tripId), callerId);
      requireOwner(trip, callerId);
      if (userId === callerId) throw ownerMustTransfer();
      if (!trip.memberIds.includes(userId)) return {};

      // They know the code, and could walk straight back in.
      await revokeInvites(transaction, tripId);
      endMembership(transaction, trip, userId);
      return {};
    }),
  );

export const transferOwnership = () =>
  signedInCall('transferOwnership', ({ tripId, userId }, callerId) =>
    transact(async (transaction) => {
      const trip = asMember(await readTrip(transaction, tripId), callerId);
      if (trip.ownerId === userId) return {};
      requireOwner(trip, callerId);
      // Not `not-member`, which speaks of the caller and takes the trip off their device.
      if (!trip.memberIds.includes(userId)) {
        throw new Refusal('invalid', 'That person is no longer in this trip. Choose another member.');
      }

      setRole(transaction, tripId, callerId, 'member');
      setRole(transaction, tripId, userId, 'owner');
      updateRoster(transaction, trip, { ownerId: userId });
      return {};
    }),
  );
