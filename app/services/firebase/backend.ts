import { Refusal } from '@wayhuddle/domain';
import {
  type AuthError,
  AuthErrorCodes,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type { Backend } from '../services';
import { Unreachable } from '../Unreachable';
import { callOn } from './calls';
import type { FirebaseClients } from './clients';
import { firebaseInvites } from './invites';
import { firebaseRemote } from './remote';

function failSignIn(error: AuthError): never {
  if (error.code === AuthErrorCodes.USER_DISABLED) throw new Refusal('invalid', 'This account is suspended.');
  throw error.code === AuthErrorCodes.NETWORK_REQUEST_FAILED ? new Unreachable(error) : error;
}

export const firebaseBackend = (clients: FirebaseClients, reportError: (error: Error) => void): Backend => ({
  call: callOn(clients.functions),
  remoteFor: (userId) => firebaseRemote(clients, userId, reportError),
  invites: firebaseInvites(clients.firestoreLite),
  async signIn(token) {
    await signInWithCustomToken(clients.auth, token).catch(failSignIn);
  },
  signOut: () => signOut(clients.auth),
  watchUser: (onUser) => onAuthStateChanged(clients.auth, (user) => onUser(user?.uid ?? null)),
});
