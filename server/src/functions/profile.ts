import { onDocumentUpdated } from 'firebase-functions/firestore';
import { nextRev, profileDoc, transact, tripDoc } from '../store/documents';
import { profileIn } from '../store/profiles';
import { tripIdsNaming, tripIn, updateRoster } from '../store/trips';

/** Finishing Profile setup, which sets the first name, is what accepts the terms. */
const stampTerms = (userId: string, acceptedAt: number) =>
  transact(async (transaction) => {
    const profile = profileIn(await transaction.get(profileDoc(userId)));
    if (!profile || profile.termsAcceptedAt) return;
    transaction.update(profileDoc(userId), { termsAcceptedAt: acceptedAt, ...nextRev });
  });

/** Events come late, twice and out of order, so the name is read from the profile as it is now. */
const copyName = (userId: string, tripId: string) =>
  transact(async (transaction) => {
    const [profileSnapshot, tripSnapshot] = await transaction.getAll(profileDoc(userId), tripDoc(tripId));
    const profile = profileIn(profileSnapshot);
    const trip = tripIn(tripSnapshot);
    if (!trip || !profile?.displayName || profile.closing || trip.people[userId] === profile.displayName)
      return;
    updateRoster(transaction, trip, { people: { ...trip.people, [userId]: profile.displayName } });
  });

export const spreadDisplayName = () =>
  onDocumentUpdated(
    { document: 'users/{userId}', retry: true },
    async ({ data, params: { userId }, time }) => {
      const formerName = profileIn(data?.before)?.displayName;
      if (formerName === profileIn(data?.after)?.displayName) return;
      if (!formerName) await stampTerms(userId, Date.parse(time));
      await Promise.all((await tripIdsNaming(userId)).map((tripId) => copyName(userId, tripId)));
    },
  );
