import { type FirebaseApp, initializeApp } from 'firebase/app';
import {
  type Auth,
  initializeAuth,
  inMemoryPersistence,
  onAuthStateChanged,
  type Persistence,
  type ReactNativeAsyncStorage,
  signOut,
} from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

declare module 'firebase/auth' {
  // Exported by the React Native build alone, which the package's typings leave out.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

interface Database {
  auth: Auth;
  firestore: Firestore;
}

export interface FirebaseClients extends Database {
  functions: Functions;
  /** For transactions. A client holds back every snapshot until its commit is answered, so the one that listens makes none. */
  writer: Database;
}

const databaseOf = (app: FirebaseApp, persistence: Persistence): Database => ({
  auth: initializeAuth(app, { persistence }),
  firestore: getFirestore(app),
});

export function createClients(app: FirebaseApp, persistence: Persistence, region?: string): FirebaseClients {
  const { auth, firestore } = databaseOf(app, persistence);
  const writer = databaseOf(initializeApp(app.options, `${app.name} writer`), inMemoryPersistence);
  onAuthStateChanged(auth, (user) => {
    if (!user) void signOut(writer.auth);
  });
  return { auth, firestore, functions: getFunctions(app, region), writer };
}
