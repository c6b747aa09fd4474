import type { Collection, RecordOf, TripCollection } from '@wayhuddle/domain';
import {
  type DocumentSnapshot,
  FieldValue,
  getFirestore,
  type GrpcStatus,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

type TopCollection = 'users' | 'trips' | 'invites' | 'signInCodes' | 'rateLimits' | 'reports';
type PrivateTripCollection = 'replayMarks' | 'counts' | 'legClaims';

export const collection = (name: TopCollection) => getFirestore().collection(name);

export const profileDoc = (userId: string) => collection('users').doc(userId);

export const tripDoc = (tripId: string) => collection('trips').doc(tripId);

export const inTrip = (tripId: string, name: TripCollection | PrivateTripCollection) =>
  tripDoc(tripId).collection(name);

/** Twice the usual attempts, since a whole group may join or leave in the same second. */
export const transact = <Result>(work: (transaction: Transaction) => Promise<Result>) =>
  getFirestore().runTransaction(work, { maxAttempts: 10 });

/** A document as the domain sees it: with its id, with times in milliseconds, and without `syncedAt`. */
export function recordIn<C extends Collection>(snapshot?: DocumentSnapshot): RecordOf<C> | undefined {
  if (!snapshot?.exists) return undefined;
  const fields = Object.entries({ ...snapshot.data(), id: snapshot.id })
    .filter(([name]) => name !== 'syncedAt')
    .map(([name, value]: [string, unknown]) => [name, value instanceof Timestamp ? value.toMillis() : value]);
  return Object.fromEntries(fields) as RecordOf<C>;
}

/** Devices ignore a record whose `rev` has not risen, so every update carries this. */
export const nextRev = { rev: FieldValue.increment(1) };

/** Devices find what changed under a trip by `syncedAt`, so every write there carries this. */
export const synced = { syncedAt: FieldValue.serverTimestamp() };

/** The document for a record under a trip. */
export function documentOf({ id: _id, ...fields }: { id: string }) {
  return { ...fields, ...synced };
}

/** Has Firestore's time-to-live policy remove a private document once it is of no more use. */
export const keptFor = (lifeMs: number) => ({ deleteAt: Timestamp.fromMillis(Date.now() + lifeMs) });

/** A `catch` handler that lets the named failures pass, as undefined. */
export const ignoring =
  (...codes: (GrpcStatus | string)[]) =>
  (error: Error & { code: GrpcStatus | string }) => {
    if (!codes.includes(error.code)) throw error;
    return undefined;
  };
