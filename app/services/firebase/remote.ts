import { isAccountCollection } from '@wayhuddle/domain';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  disableNetwork,
  doc,
  documentId,
  type DocumentSnapshot,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  startAfter,
  type Transaction,
  where,
} from 'firebase/firestore';
import type { Denied, Remote, Scope } from '../../sync/ports';
import { Unreachable } from '../Unreachable';
import { callOn } from './calls';
import type { FirebaseClients } from './clients';
import { fieldsToWrite, plainFields, readDocuments, toTimestamp } from './documents';

const withMetadata = { includeMetadataChanges: true };

export function firebaseRemote(
  { auth, firestore, functions }: FirebaseClients,
  userId: string,
  reportError: (error: Error) => void,
): Remote {
  const collectionOf = ({ collection: name, tripId }: Scope) =>
    collection(firestore, isAccountCollection(name) ? name : `trips/${tripId}/${name}`);
  const read = (scope: Scope, documents: DocumentSnapshot[]) =>
    readDocuments(scope.collection, documents, reportError);
  const isSignedIn = () => auth.currentUser?.uid === userId;

  async function asUser<Result>(request: () => Promise<Result>): Promise<Result> {
    await auth.authStateReady();
    if (!isSignedIn()) throw new Unreachable('Not signed in');
    return request();
  }

  function asDenial(error: unknown): Denied {
    if (error instanceof FirebaseError && error.code === 'permission-denied' && isSignedIn()) return 'denied';
    throw error;
  }

  // Unlike `setDoc`, a transaction fails at once when offline and leaves nothing queued inside the SDK.
  const transact = <Result>(work: (transaction: Transaction) => Result | Promise<Result>) =>
    asUser(() =>
      runTransaction(firestore, async (transaction) => work(transaction), { maxAttempts: 1 }),
    ).catch(asDenial);

  function listened(scope: Scope, since: number | null) {
    if (scope.collection === 'trips')
      return query(collectionOf(scope), where('memberIds', 'array-contains', userId));
    return since === null
      ? collectionOf(scope)
      : query(collectionOf(scope), where('syncedAt', '>', toTimestamp(since)));
  }

  return {
    call: (name, input) => asUser(() => callOn(functions)(name, input)),

    createMessages: (tripId, messages) =>
      transact((transaction) => {
        for (const message of messages) {
          transaction.set(
            doc(collectionOf({ collection: 'messages', tripId }), message.id),
            fieldsToWrite('messages', message),
          );
        }
      }),

    read: (scope, ids) =>
      transact(async (transaction) => {
        const documents = await Promise.all(ids.map((id) => transaction.get(doc(collectionOf(scope), id))));
        return read(scope, documents).records;
      }),

    update: (scope, id, change) =>
      transact(async (transaction) => {
        const reference = doc(collectionOf(scope), id);
        const [current] = read(scope, [await transaction.get(reference)]).records;
        const next = change(current);
        if (!next || next === current) return next;
        const fields = fieldsToWrite(scope.collection, next, current);
        if (current) transaction.update(reference, fields);
        else transaction.set(reference, fields);
        return next;
      }),

    async olderMessages(tripId, before, count) {
      const scope: Scope = { collection: 'messages', tripId };
      const newestFirst = query(
        collectionOf(scope),
        orderBy('sentAt', 'desc'),
        orderBy(documentId(), 'desc'),
        limit(count),
      );
      const page = before
        ? query(newestFirst, startAfter(toTimestamp(before.sentAt), before.id))
        : newestFirst;
      const { docs } = await asUser(() => getDocsFromServer(page));
      const last = docs[count - 1];
      const next = last ? { id: last.id, sentAt: Number(plainFields(last).sentAt) } : null;
      return { ...read(scope, docs), next };
    },

    listen(scope, since, onRecords, onError) {
      if (scope.collection === 'users') {
        const onProfile = (profile: DocumentSnapshot) => {
          if (!profile.metadata.fromCache) onRecords(read(scope, [profile]));
        };
        return onSnapshot(doc(collectionOf(scope), userId), withMetadata, onProfile, onError);
      }
      // A snapshot from the cache may be partial, and the next one will not repeat its changes.
      const unreported = new Map<string, DocumentSnapshot>();
      return onSnapshot(
        listened(scope, since),
        withMetadata,
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.type === 'removed') unreported.delete(change.doc.id);
            else unreported.set(change.doc.id, change.doc);
          }
          if (snapshot.metadata.fromCache) return;
          onRecords(read(scope, since === null ? snapshot.docs : [...unreported.values()]));
          unreported.clear();
        },
        onError,
      );
    },

    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
