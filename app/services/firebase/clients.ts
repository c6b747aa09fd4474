import type { FirebaseApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

declare module 'firebase/auth' {
  // Exported by the React Native build alone, which the package's typings leave out.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

// It would log every request that fails offline, with the text of its messages.
lite.setLogLevel('silent');

export interface FirebaseClients {
  auth: Auth;
  /** For listeners alone: one commit left unanswered here would hold back every snapshot and every other commit. */
  firestore: Firestore;
  /** For requests, each of which stands alone, fails at once when offline and leaves nothing queued. */
  firestoreLite: lite.Firestore;
  functions: Functions;
}

export const createClients = (
  app: FirebaseApp,
  persistence: Persistence,
  region?: string,
): FirebaseClients => ({
  auth: initializeAuth(app, { persistence }),
  firestore: getFirestore(app),
  firestoreLite: lite.getFirestore(app),
  functions: getFunctions(app, region),
});
