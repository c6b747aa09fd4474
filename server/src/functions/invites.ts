import { HOUR_MS, INVITE_LIFE_MS, maxCount, Refusal, type Trip } from '@wayhuddle/domain';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { collection, transact } from '../store/documents';
import { admit, createMembership } from '../store/memberships';
import { checkQuota } from '../store/rateLimits';
import { readTrip, updateRoster } from '../store/trips';
import { signedInCall } from './callable';

const wrongInvites = {
  name: 'wrongInvites',
  complaint: 'Too many codes did not work.',
  allowances: [{ count: 10, perMs: HOUR_MS }],
};

interface StoredInvite {
  tripId: string;
  createdAt: Timestamp;
  expiresAt: Timestamp;
  revoked: boolean;
}

/** `expiresAt` comes from a phone's clock, so it can shorten an invite's life but not lengthen it. */
const hasExpired = ({ createdAt, expiresAt }: StoredInvite) =>
  Math.min(expiresAt.toMillis(), createdAt.toMillis() + INVITE_LIFE_MS) <= Date.now();

async function tripBehind(transaction: Transaction, code: string, userId: string): Promise<Trip | Refusal> {
  const invite = (await transaction.get(collection('invites').doc(code))).data() as StoredInvite | undefined;
  if (!invite) return new Refusal('unknown-invite', 'No trip has that code. Check it and try again.');

  const trip = await readTrip(transaction, invite.tripId);
  if (trip?.memberIds.includes(userId)) return trip;
  if (!trip || invite.revoked) {
    return new Refusal('revoked-invite', 'That code no longer works. Ask the trip’s owner for a new one.');
  }
  if (!hasExpired(invite)) return trip;
  return new Refusal('expired-invite', 'That code has expired. Ask the trip’s owner for a new one.');
}

async function join(transaction: Transaction, trip: Trip, userId: string): Promise<Trip> {
  if (trip.memberIds.includes(userId)) return trip;
  const name = await admit(transaction, userId);
  if (trip.memberIds.length >= maxCount.members) {
    throw new Refusal(
      'limit-reached',
      `This trip is full. A trip can have at most ${maxCount.members} members.`,
    );
  }
  createMembership(transaction, trip.id, userId, 'member');
  return updateRoster(transaction, trip, {
    memberIds: [...trip.memberIds, userId],
    people: { ...trip.people, [userId]: name },
  });
}

export const joinTrip = () =>
  signedInCall('joinTrip', async ({ code }, callerId) => {
    const outcome = await transact(async (transaction) => {
      const guesses = await checkQuota(transaction, wrongInvites, callerId);
      const found = await tripBehind(transaction, code, callerId);
      if (!(found instanceof Refusal)) return join(transaction, found, callerId);
      // Throwing here would roll the count of guesses back.
      guesses.spend();
      return found;
    });
    if (outcome instanceof Refusal) throw outcome;
    return { trip: outcome };
  });
