import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Emulators } from '../backend/addresses';

/** Access to the emulators that bypasses the rules. */
export function connectAdmin({ host, projectId, authPort, firestorePort }: Emulators) {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${authPort}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${firestorePort}`;
  const app = initializeApp({ projectId }, 'seed');
  return { auth: getAuth(app), db: getFirestore(app) };
}
export type Admin = ReturnType<typeof connectAdmin>;
