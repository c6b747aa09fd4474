import {
  collection,
  disableNetwork,
  doc,
  type DocumentSnapshot,
  enableNetwork,
  type Firestore,
  onSnapshot,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';
import type { Remote, Scope } from '../../sync/ports';
import { collectionPath, readDocuments, timeParts } from './documents';

const withMetadata = { includeMetadataChanges: true };

export function firebaseListeners(
  firestore: Firestore,
  userId: string,
  reportError: (error: Error) => void,
): Pick<Remote, 'listen' | 'reconnect'> {
  function listened(scope: Scope, since: number | null) {
    const all = collection(firestore, collectionPath(scope));
    if (scope.collection === 'trips') return query(all, where('memberIds', 'array-contains', userId));
    return since === null ? all : query(all, where('syncedAt', '>', new Timestamp(...timeParts(since))));
  }

  return {
    listen(scope, since, onRecords, onError) {
      const report = (documents: DocumentSnapshot[]) =>
        onRecords(readDocuments(scope.collection, documents, reportError));
      if (scope.collection === 'users') {
        const onProfile = (profile: DocumentSnapshot) => {
          if (!profile.metadata.fromCache) report([profile]);
        };
        return onSnapshot(doc(firestore, collectionPath(scope), userId), withMetadata, onProfile, onError);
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
          report(since === null ? snapshot.docs : [...unreported.values()]);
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
