import { INVITE_LIFE_MS } from '@wayhuddle/domain';
import {
  collection,
  doc,
  type Firestore,
  getDocsFromServer,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import type { Invites } from '../services';
import { Unreachable } from '../Unreachable';
import { plainFields, toTimestamp } from './documents';

function unreachable(cause: unknown): never {
  throw new Unreachable(cause);
}

export function firebaseInvites(firestore: Firestore): Invites {
  const invites = collection(firestore, 'invites');
  const unrevoked = (tripId: string) =>
    getDocsFromServer(query(invites, where('tripId', '==', tripId), where('revoked', '==', false))).then(
      ({ docs }) => docs,
      unreachable,
    );

  return {
    async current(tripId) {
      const [document] = await unrevoked(tripId);
      if (!document) return null;
      const { createdBy, createdAt, expiresAt } = plainFields(document);
      return {
        code: document.id,
        tripId,
        createdBy: String(createdBy),
        expiresAt: Math.min(Number(expiresAt), Number(createdAt) + INVITE_LIFE_MS),
        revoked: false,
      };
    },

    async replace(tripId, next) {
      const earlier = await unrevoked(tripId);
      await runTransaction(
        firestore,
        (transaction) => {
          for (const { ref } of earlier) transaction.update(ref, { revoked: true });
          if (next) {
            const { code, expiresAt, ...fields } = next;
            const times = { createdAt: serverTimestamp(), expiresAt: toTimestamp(expiresAt) };
            transaction.set(doc(invites, code), { ...fields, ...times });
          }
          return Promise.resolve();
        },
        { maxAttempts: 1 },
      ).catch(unreachable);
    },
  };
}
