import { compareText, FORMER_MEMBER_NAME, retraction } from '@wayhuddle/domain';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, GrpcStatus, type Query, type Transaction } from 'firebase-admin/firestore';
import { ignoring, inTrip, nextRev, profileDoc, recordIn, synced, transact } from '../store/documents';
import { endMembership, memberDoc, setRole } from '../store/memberships';
import { emptyTrip, readTrip, tripIdsNaming } from '../store/trips';
import { signedInCall } from './callable';

const emptyMark = { choices: [], reactions: [], pinned: false };

async function earliestJoined(transaction: Transaction, tripId: string, userIds: string[]) {
  if (userIds.length === 0) return undefined;
  const snapshots = await transaction.getAll(...userIds.map((userId) => memberDoc(tripId, userId)));
  const members = snapshots.flatMap((snapshot) => recordIn<'members'>(snapshot) ?? []);
  return members.sort((a, b) => a.joinedAt - b.joinedAt || compareText(a.id, b.id))[0]?.id;
}

const withdraw = (tripId: string, userId: string) =>
  transact(async (transaction) => {
    const trip = await readTrip(transaction, tripId);
    if (!trip) return;
    const others = trip.memberIds.filter((id) => id !== userId);
    const ownerId =
      trip.ownerId === userId ? await earliestJoined(transaction, tripId, others) : trip.ownerId;
    if (!ownerId) return emptyTrip(transaction, trip);

    if (ownerId !== trip.ownerId) setRole(transaction, tripId, ownerId, 'owner');
    endMembership(transaction, trip, userId, {
      ownerId,
      people: { ...trip.people, [userId]: FORMER_MEMBER_NAME },
    });
  });

/** Overwrites and never deletes, since devices learn only of documents whose `syncedAt` moves. */
async function overwrite(query: Query, fields: object) {
  const { docs } = await query.select().get();
  const writer = getFirestore().bulkWriter();
  const writes = docs.map(({ ref }) =>
    writer.update(ref, { ...fields, ...nextRev, ...synced }).catch(ignoring(GrpcStatus.NOT_FOUND)),
  );
  await Promise.all([...writes, writer.close()]);
}

async function eraseFromTrip(tripId: string, userId: string) {
  // Leaving comes first, so that no message can land behind the erasing.
  await withdraw(tripId, userId);
  const messages = inTrip(tripId, 'messages').where('senderId', '==', userId).where('retracted', '==', false);
  await overwrite(messages, retraction);
  await overwrite(inTrip(tripId, 'marks').where('userId', '==', userId), emptyMark);
  await overwrite(inTrip(tripId, 'guests').where('claimedBy', '==', userId), { name: FORMER_MEMBER_NAME });
}

/** Every step can be repeated, and the sign-in goes last, so an interrupted deletion can be run again. */
export const deleteAccount = () =>
  signedInCall(
    'deleteAccount',
    async (_input, callerId) => {
      const profile = profileDoc(callerId);
      await profile.update({ closing: true, ...nextRev }).catch(ignoring(GrpcStatus.NOT_FOUND));
      await Promise.all((await tripIdsNaming(callerId)).map((tripId) => eraseFromTrip(tripId, callerId)));
      await profile.delete();
      await getAuth().deleteUser(callerId).catch(ignoring('auth/user-not-found'));
      return {};
    },
    { timeoutSeconds: 540, memory: '512MiB' },
  );
