import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  Timestamp,
  type Transaction,
  writeBatch,
} from 'firebase/firestore/lite';
import type { Denied, Remote, Scope } from '../../sync/ports';
import { Unreachable } from '../Unreachable';
import { callOn } from './calls';
import type { FirebaseClients } from './clients';
import {
  collectionPath,
  type DocumentSnapshot,
  fieldsToWrite,
  plainFields,
  readDocuments,
  timeParts,
} from './documents';
import { firebaseListeners } from './listeners';

export function firebaseRemote(
  { auth, firestore, firestoreLite, functions }: FirebaseClients,
  userId: string,
  reportError: (error: Error) => void,
): Remote {
  const collectionOf = (scope: Scope) => collection(firestoreLite, collectionPath(scope));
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

  return {
    ...firebaseListeners(firestore, userId, reportError),

    call: (name, input) => asUser(() => callOn(functions)(name, input)),

    createMessages: (tripId, messages) =>
      asUser(() => {
        const chat = collectionOf({ collection: 'messages', tripId });
        const batch = writeBatch(firestoreLite);
        for (const message of messages) batch.set(doc(chat, message.id), fieldsToWrite('messages', message));
        return batch.commit();
      }).catch(asDenial),

    read: (scope, ids) =>
      asUser(async () => {
        const documents = await Promise.all(ids.map((id) => getDoc(doc(collectionOf(scope), id))));
        return read(scope, documents).records;
      }).catch(asDenial),

    update(scope, id, change) {
      const reference = doc(collectionOf(scope), id);
      async function readAndWrite(transaction: Transaction) {
        const [current] = read(scope, [await transaction.get(reference)]).records;
        const next = change(current);
        if (!next || next === current) return next;
        const fields = fieldsToWrite(scope.collection, next, current);
        if (current) transaction.update(reference, fields);
        else transaction.set(reference, fields);
        return next;
      }
      return asUser(() => runTransaction(firestoreLite, readAndWrite, { maxAttempts: 1 })).catch(asDenial);
    },

    async olderMessages(tripId, before, count) {
      const scope: Scope = { collection: 'messages', tripId };
      const newestFirst = query(
        collectionOf(scope),
        orderBy('sentAt', 'desc'),
        orderBy(documentId(), 'desc'),
        limit(count),
      );
      const page = before
        ? query(newestFirst, startAfter(new Timestamp(...timeParts(before.sentAt)), before.id))
        : newestFirst;
      const { docs } = await asUser(() => getDocs(page));
      const last = docs[count - 1];
      const next = last ? { id: last.id, sentAt: Number(plainFields(last).sentAt) } : null;
      return { ...read(scope, docs), next };
    },
  };
}
