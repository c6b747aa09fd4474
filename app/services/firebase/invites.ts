import { INVITE_LIFE_MS } from '@wayhuddle/domain';
import {
  collection,
  doc,
  type Firestore,
  getDocs,
  query,
  serverTimestamp,
  Timestamp,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import type { Invites } from '../services';
import { Unreachable } from '../Unreachable';
import { plainFields } from './documents';

function unreachable(cause: unknown): never {
  throw new Unreachable(cause);
}

export function firebaseInvites(firestore: Firestore): Invites {
  const invites = collection(firestore, 'invites');
  const unrevoked = (tripId: string) =>
    getDocs(query(invites, where('tripId', '==', tripId), where('revoked', '==', false))).then(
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
      const batch = writeBatch(firestore);
      for (const { ref } of earlier) batch.update(ref, { revoked: true });
      if (next) {
        const { code, expiresAt, ...fields } = next;
        const times = { createdAt: serverTimestamp(), expiresAt: Timestamp.fromMillis(expiresAt) };
        batch.set(doc(invites, code), { ...fields, ...times });
      }
      await batch.commit().catch(unreachable);
    },
  };
}
