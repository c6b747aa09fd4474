import { isAccountCollection } from '@wayhuddle/domain';
import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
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
  startAfter,
  type Transaction,
  where,
} from 'firebase/firestore';
import type { Denied, Remote, Scope } from '../../sync/ports';
import { Unreachable } from '../Unreachable';
import { callOn } from './calls';
import type { FirebaseClients } from './clients';
import { fieldsToWrite, plainFields, readDocuments, toTimestamp } from './documents';
import { transactOnce } from './transactions';

const withMetadata = { includeMetadataChanges: true };

const collectionPath = ({ collection: name, tripId }: Scope) =>
  isAccountCollection(name) ? name : `trips/${tripId}/${name}`;

export function firebaseRemote(
  clients: FirebaseClients,
  userId: string,
  reportError: (error: Error) => void,
): Remote {
  const { auth, firestore, functions, writer } = clients;
  const collectionOf = (scope: Scope) => collection(firestore, collectionPath(scope));
  const inTransaction = (scope: Scope, id: string) => doc(writer.firestore, collectionPath(scope), id);
  const read = (scope: Scope, documents: DocumentSnapshot[]) =>
    readDocuments(scope.collection, documents, reportError);
  const isSignedIn = ({ currentUser }: Auth) => currentUser?.uid === userId;

  async function asUser<Result>(request: () => Promise<Result>): Promise<Result> {
    await auth.authStateReady();
    if (!isSignedIn(auth)) throw new Unreachable('Not signed in');
    return request();
  }

  function asDenial(error: unknown): Denied {
    const isDenied = error instanceof FirebaseError && error.code === 'permission-denied';
    if (isDenied && isSignedIn(auth) && isSignedIn(writer.auth)) return 'denied';
    throw error;
  }

  const transact = <Result>(work: (transaction: Transaction) => Result | Promise<Result>) =>
    asUser(() => transactOnce(clients, work)).catch(asDenial);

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
            inTransaction({ collection: 'messages', tripId }, message.id),
            fieldsToWrite('messages', message),
          );
        }
      }),

    read: (scope, ids) =>
      transact(async (transaction) => {
        const documents = await Promise.all(ids.map((id) => transaction.get(inTransaction(scope, id))));
        return read(scope, documents).records;
      }),

    update: (scope, id, change) =>
      transact(async (transaction) => {
        const reference = inTransaction(scope, id);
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
