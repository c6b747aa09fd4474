import { INVITE_LIFE_MS } from '@wayhuddle/domain';
import { collection, doc, getDocsFromServer, query, serverTimestamp, where } from 'firebase/firestore';
import type { Invites } from '../services';
import { Unreachable } from '../Unreachable';
import type { FirebaseClients } from './clients';
import { plainFields, toTimestamp } from './documents';
import { transactOnce } from './transactions';

function unreachable(cause: unknown): never {
  throw new Unreachable(cause);
}

export function firebaseInvites(clients: FirebaseClients): Invites {
  const invites = collection(clients.firestore, 'invites');
  const writable = (code: string) => doc(clients.writer.firestore, 'invites', code);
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
      await transactOnce(clients, (transaction) => {
        for (const { id } of earlier) transaction.update(writable(id), { revoked: true });
        if (next) {
          const { code, expiresAt, ...fields } = next;
          const times = { createdAt: serverTimestamp(), expiresAt: toTimestamp(expiresAt) };
          transaction.set(writable(code), { ...fields, ...times });
        }
      }).catch(unreachable);
    },
  };
}
