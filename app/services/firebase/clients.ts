import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

declare module 'firebase/auth' {
  // Exported by the React Native build alone, which the package's typings leave out.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createClients(
  options: FirebaseOptions,
  persistence: Persistence,
  region?: string,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
  };
}
