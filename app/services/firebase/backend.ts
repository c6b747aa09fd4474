import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { Backend } from '../services';
import { callOn } from './calls';
import type { FirebaseClients } from './clients';
import { firebaseInvites } from './invites';
import { firebaseRemote } from './remote';

export const firebaseBackend = (clients: FirebaseClients, reportError: (error: Error) => void): Backend => ({
  call: callOn(clients.functions),
  remoteFor: (userId) => firebaseRemote(clients, userId, reportError),
  invites: firebaseInvites(clients.firestore),
  async signIn(token) {
    await signInWithCustomToken(clients.auth, token);
  },
  signOut: () => signOut(clients.auth),
  watchUser: (onUser) => onAuthStateChanged(clients.auth, (user) => onUser(user?.uid ?? null)),
});
